import type {CanvasPainter} from '@/engine/render/types';
import {animateText} from '@/engine/text/animate/animateText';
import {drawTextFrame, getFrameBounds} from '@/engine/text/draw/drawTextFrame';
import {getTextScene} from '@/engine/text/scene/textScene';

export const textPainter: CanvasPainter = {
  getContentBounds(layer, context) {
    return getTextScene(layer.clip.payload, context).bounds;
  },

  getInkBounds(layer, context) {
    const scene = getTextScene(layer.clip.payload, context);
    // At output scale 0 a solid has only its farthest copies, which bound the others.
    return getFrameBounds(animateText(scene, layer, context.frameSize, 0));
  },

  drawContent(canvas, layer, opacity, context) {
    const scene = getTextScene(layer.clip.payload, context);
    const frame = animateText(
      scene,
      layer,
      context.frameSize,
      context.outputScale,
    );
    drawTextFrame(canvas, frame, opacity, scene, context.resources);
  },
};
