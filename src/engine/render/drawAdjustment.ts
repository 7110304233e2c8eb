import type {SkCanvas, SkShader} from '@shopify/react-native-skia';
import {compositeRegion} from './drawLayer';
import {fillWithShader, toSkiaBlendMode} from './effects/blend';
import {getBlurSigma, renderBlurred} from './effects/blur';
import {applyGrade} from './effects/grade';
import {BlendMode} from './skiaEnums';
import type {DrawContext, PlannedLayer} from './types';

/** Whether none of the unadjusted picture shows through an adjustment layer. */
export function replacesBackdrop({opacity, mask, clip}: PlannedLayer): boolean {
  return (
    opacity === 1 &&
    !mask &&
    toSkiaBlendMode(clip.blendMode) === BlendMode.SrcOver
  );
}

/** Replaces the canvas with `backdrop`, the picture of all lanes below, under an adjustment layer. */
export function drawAdjustment(
  canvas: SkCanvas,
  layer: PlannedLayer,
  backdrop: SkShader,
  context: DrawContext,
): void {
  const {resources, outputBounds: bounds} = context;
  const sigma = getBlurSigma(layer.blur, context.outputScale);
  const blendMode = toSkiaBlendMode(layer.clip.blendMode);
  const graded = applyGrade(backdrop, layer.clip.grade, bounds, resources);
  const shader =
    sigma === 0
      ? graded
      : renderBlurred(bounds, sigma, resources, offscreen =>
          fillWithShader(offscreen, graded, resources),
        );

  if (replacesBackdrop(layer)) {
    fillWithShader(canvas, shader, resources);
  } else {
    fillWithShader(canvas, backdrop, resources);
    compositeRegion(canvas, {shader, bounds}, layer, blendMode, context);
  }
}
