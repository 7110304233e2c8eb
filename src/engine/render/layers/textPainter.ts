import type {
  CanvasPainter,
  DrawContext,
  PlannedLayer,
} from '@/engine/render/types';
import {animateText, type TextFrame} from '@/engine/text/animate/animateText';
import {drawTextFrame, getFrameBounds} from '@/engine/text/draw/drawTextFrame';
import {getTextScene, type TextScene} from '@/engine/text/scene/textScene';

/** A layer belongs to one frame at one size. Some are measured before they are drawn. */
const measuredFrames = new WeakMap<PlannedLayer, TextFrame>();

function getTextFrame(
  layer: PlannedLayer,
  scene: TextScene,
  {frameSize, outputScale}: DrawContext,
): TextFrame {
  return (
    measuredFrames.get(layer) ??
    animateText(scene, layer, frameSize, outputScale)
  );
}

export const textPainter: CanvasPainter = {
  getContentBounds(layer, context) {
    return getTextScene(layer.clip.payload, context).bounds;
  },

  getInkBounds(layer, context) {
    const frame = getTextFrame(
      layer,
      getTextScene(layer.clip.payload, context),
      context,
    );
    measuredFrames.set(layer, frame);
    return getFrameBounds(frame);
  },

  drawContent(canvas, layer, opacity, context) {
    const scene = getTextScene(layer.clip.payload, context);
    drawTextFrame(
      canvas,
      getTextFrame(layer, scene, context),
      opacity,
      scene,
      context.resources,
    );
  },
};
