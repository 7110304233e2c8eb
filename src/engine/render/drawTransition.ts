import type {SkCanvas} from '@shopify/react-native-skia';
import {drawLayer} from './drawLayer';
import {createEffectShader, renderOffscreen} from './shaders';
import type {DrawContext, PlannedTransition} from './types';

const CROSS_DISSOLVE_SKSL = `
uniform shader from;
uniform shader to;
uniform float progress;
half4 main(float2 point) { return mix(from.eval(point), to.eval(point), progress); }`;

/** Draws both clips offscreen and mixes them. `canvas` is in output pixels. */
export function drawTransition(
  canvas: SkCanvas,
  item: PlannedTransition,
  context: DrawContext,
): void {
  const {resources, outputSize} = context;
  const inputs = [item.from, item.to].map(layer =>
    renderOffscreen(outputSize, resources, offscreen =>
      drawLayer(offscreen, layer, context),
    ),
  );
  const paint = resources.createPaint();
  paint.setShader(
    createEffectShader(CROSS_DISSOLVE_SKSL, [item.progress], inputs, resources),
  );
  canvas.drawRect({x: 0, y: 0, ...outputSize}, paint);
}
