import type {SkShader} from '@shopify/react-native-skia';
import {getTransitionPreset, type TransitionPreset} from '@/data/transitions';
import type {BlurKernel} from '@/data/transitions/design';
import {createPlacementMatrix} from '@/engine/geometry/matrix3';
import type {Rect, Size} from '@/engine/geometry/rect';
import {fillWithShader} from '@/engine/render/effects/blend';
import {
  limitShortSide,
  renderAtSize,
} from '@/engine/render/effects/reducedPass';
import {createEffectShader, transformShader} from '@/engine/render/shaders';
import type {DrawContext, PlannedTransition} from '@/engine/render/types';
import {toRadians} from '@/utils/math';
import {createInputShader, getUnitBounds} from './inputShader';

/** A blurred frame is drawn at this short side at most, in pixels, and enlarged. */
const BLURRED_SHORT_SIDE = 432;
/** Within this much progress of either end the blur is negligible, and the frame is drawn at full size. */
const SHARP_MARGINS: Record<BlurKernel, number> = {streak: 0.14, disc: 0.06};

/** The uniforms `tapsAlong` and `tapsAcross` for four taps, evenly spaced over `length`. */
function createLineTaps(length: number): number[] {
  return [-3, -1, 1, 3, 0, 0, 0, 0].map(eighths => (eighths * length) / 8);
}

/** The same for four taps on a circle. */
function createRingTaps(radius: number, degrees: number): number[] {
  const cos = radius * Math.cos(toRadians(degrees));
  const sin = radius * Math.sin(toRadians(degrees));
  return [cos, -sin, -cos, sin, sin, cos, -sin, -cos];
}

/** Each pass fills the gaps of the one before, so that 12 samples act as 64. */
const BLUR_PASSES: Record<BlurKernel, number[][]> = {
  streak: [1, 1 / 4, 1 / 16].map(createLineTaps),
  disc: [
    createRingTaps(0.65, 45),
    createRingTaps(0.4, 0),
    createRingTaps(0.2, 30),
  ],
};

/** `size` is that of the surface over which `bounds` is drawn. */
function getTransitionUniforms(
  preset: TransitionPreset,
  progress: number,
  bounds: Rect,
  size: Size,
): number[] {
  const eased = progress ** 3 * (10 - 15 * progress + 6 * progress ** 2);
  const brisk = 1 - ((1 - progress) ** 2 * (1 + 2 * progress)) ** 1.5;
  const peak = (4 * progress * (1 - progress)) ** 2;
  return [
    progress,
    eased,
    brisk,
    peak,
    bounds.width / 2,
    bounds.height / 2,
    1 / Math.min(size.width, size.height),
    ...preset.parameters,
  ];
}

/** The transition's picture, in output pixels. Its inputs draw in normal blend. */
export function createTransitionShader(
  {transition, progress, from, to}: PlannedTransition,
  context: DrawContext,
): SkShader {
  const {resources, outputSize} = context;
  const preset = getTransitionPreset(transition.presetId);
  const blur =
    preset.blur &&
    Math.min(progress, 1 - progress) > SHARP_MARGINS[preset.blur.kernel]
      ? preset.blur
      : undefined;
  const size = blur
    ? limitShortSide(outputSize, BLURRED_SHORT_SIDE)
    : outputSize;
  const bounds = getUnitBounds(context);
  const uniforms = getTransitionUniforms(preset, progress, bounds, size);
  const rasterizeShader = (source: SkShader): SkShader =>
    renderAtSize(bounds, size, resources, canvas =>
      fillWithShader(canvas, source, resources),
    );

  const inputs = [from, to].map(layer =>
    createInputShader(layer, preset.isStationary, context),
  );
  let shader = createEffectShader(
    preset.shader,
    uniforms,
    [...inputs, inputs[Math.round(progress)]],
    resources,
  );
  if (blur) {
    shader = rasterizeShader(shader);
    for (const taps of BLUR_PASSES[blur.kernel]) {
      shader = rasterizeShader(
        createEffectShader(
          blur.shader,
          [...uniforms, ...taps],
          [shader],
          resources,
        ),
      );
    }
  }
  const {width, height} = outputSize;
  return transformShader(
    shader,
    createPlacementMatrix(
      width / 2,
      height / 2,
      width / bounds.width,
      height / bounds.height,
      0,
    ),
    resources,
  );
}
