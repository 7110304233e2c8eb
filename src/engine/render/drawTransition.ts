import type {SkCanvas, SkShader} from '@shopify/react-native-skia';
import {
  createShaderPaint,
  fillWithShader,
  toSkiaBlendMode,
} from './effects/blend';
import {createEffectShader} from './shaders';
import {createTransitionShader} from './transitions/transitionShader';
import type {DrawContext, PlannedTransition} from './types';

const MIX_SKSL = `
uniform shader from;
uniform shader to;
uniform float progress;
half4 main(float2 point) { return mix(from.eval(point), to.eval(point), progress); }`;

/** Draws a transition between two clips of one blend mode. `canvas` is in output pixels. */
export function drawTransition(
  canvas: SkCanvas,
  item: PlannedTransition,
  context: DrawContext,
): void {
  const blendMode = toSkiaBlendMode(item.from.clip.blendMode);
  canvas.drawPaint(
    createShaderPaint(
      createTransitionShader(item, context),
      1,
      blendMode,
      context.resources,
    ),
  );
}

/** For clips of different blend modes: composites over `backdrop` in each mode, and mixes the two by progress. */
export function drawMixedBlendTransition(
  canvas: SkCanvas,
  item: PlannedTransition,
  backdrop: SkShader,
  context: DrawContext,
): void {
  const {resources} = context;
  const picture = createTransitionShader(item, context);
  const composites = [item.from, item.to].map(({clip}) =>
    resources.addToScope(
      resources.skia.Shader.MakeBlend(
        toSkiaBlendMode(clip.blendMode),
        backdrop,
        picture,
      ),
    ),
  );
  fillWithShader(
    canvas,
    createEffectShader(MIX_SKSL, [item.progress], composites, resources),
    resources,
  );
}
