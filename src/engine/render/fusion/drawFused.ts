import type {SkCanvas, SkColor, SkShader} from '@shopify/react-native-skia';
import {partitionRect} from '@/engine/geometry/partitionRect';
import type {Rect} from '@/engine/geometry/rect';
import {createOutputShader} from '@/engine/render/drawContent';
import {drawLayer} from '@/engine/render/drawLayer';
import {
  createShaderPaint,
  toSkiaBlendMode,
} from '@/engine/render/effects/blend';
import {getBlurSigma} from '@/engine/render/effects/blur';
import {applyGrade} from '@/engine/render/effects/grade';
import {renderContent} from '@/engine/render/layerContent';
import {findPainter} from '@/engine/render/layers/painters';
import {isOpaque} from '@/engine/render/occlusion';
import {BlendMode} from '@/engine/render/skiaEnums';
import type {
  DrawContext,
  PlannedLayer,
  ShaderPainter,
} from '@/engine/render/types';
import {blendShaders} from './blendShaders';
import type {FusionStep} from './planFusion';

function createFillShader(
  layer: PlannedLayer,
  context: DrawContext,
): SkShader | undefined {
  const painter = findPainter(layer.clip.kind) as ShaderPainter;
  return getBlurSigma(layer.blur, context.outputScale) === 0
    ? createOutputShader(layer, painter, context)
    : renderContent(layer, painter, context)?.shader;
}

/**
 * Replaces the canvas with the layers of `steps` over `background`. Outside the patches they are
 * one shader, so each pixel is written once and never read. Inside, they are drawn in turn.
 */
export function drawFused(
  canvas: SkCanvas,
  steps: readonly FusionStep[],
  background: SkColor,
  context: DrawContext,
): void {
  const {resources, outputBounds} = context;
  const {inside, outside} = partitionRect(
    outputBounds,
    steps.flatMap(step => step.bounds ?? []),
  );
  const firstPatch = steps.find(step => step.bounds);

  function fillRects(
    rects: Rect[],
    shader: SkShader,
    opacity = 1,
    blendMode = BlendMode.Src,
  ): void {
    const paint = createShaderPaint(shader, opacity, blendMode, resources);
    paint.setAntiAlias(false);
    rects.forEach(rect => canvas.drawRect(rect, paint));
  }

  let fused = resources.addToScope(resources.skia.Shader.MakeColor(background));
  let isAbovePatch = false;

  function addFill(layer: PlannedLayer): void {
    const shader = createFillShader(layer, context);
    if (!shader) {
      return;
    }
    const blendMode = toSkiaBlendMode(layer.clip.blendMode);
    fused = isOpaque(layer)
      ? shader
      : blendShaders(fused, shader, layer.opacity, blendMode, resources);
    if (isAbovePatch) {
      fillRects(inside, shader, layer.opacity, blendMode);
    }
  }

  for (const step of steps) {
    const {layer, role} = step;
    if (step === firstPatch) {
      fillRects(inside, fused);
      isAbovePatch = true;
    }
    if (role === 'fill') {
      addFill(layer);
    } else if (role === 'grade') {
      fused = applyGrade(fused, layer.clip.grade, outputBounds, resources);
    } else {
      resources.runInScope(() => drawLayer(canvas, layer, context));
    }
  }
  fillRects(outside, fused);
}
