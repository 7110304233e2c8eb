import {
  createPlacementMatrix,
  multiplyMatrix3,
  type Matrix3,
} from '@/engine/geometry/matrix3';
import type {Rect} from '@/engine/geometry/rect';
import {getMediaPlacement} from '@/engine/render/mediaPlacement';
import {createEffectShader, transformShader} from '@/engine/render/shaders';
import type {
  DrawContext,
  PlacedFrame,
  PlannedLayer,
  ShaderPainter,
  SourceFrame,
} from '@/engine/render/types';

/** Grey diagonal stripes behind a slashed circle. */
const MISSING_MEDIA_SKSL = `
half4 main(float2 point) {
  float stripe = smoothstep(0.23, 0.27, abs(fract((point.x + point.y) / 120.0) - 0.5));
  float ringDistance = abs(length(point) - 110.0);
  float slashDistance = max(abs(point.x - point.y) * 0.7071, length(point) - 105.0);
  float symbol = 1.0 - smoothstep(8.0, 11.0, min(ringDistance, slashDistance));
  return half4(half3(mix(0.17 + 0.04 * stripe, 0.6, symbol)), 1.0);
}`;

/** Maps the frame's stored pixels onto `target`, upright, through a centred unit square. */
function createSourceMatrix(frame: SourceFrame, target: Rect): Matrix3 {
  const toUnitSquare = createPlacementMatrix(
    -0.5,
    -0.5,
    1 / frame.width,
    1 / frame.height,
    0,
  );
  const toUpright = createPlacementMatrix(0, 0, 1, 1, frame.rotation).map(
    Math.round,
  );
  const toTarget = createPlacementMatrix(
    target.x + target.width / 2,
    target.y + target.height / 2,
    frame.mirrored ? -target.width : target.width,
    target.height,
    0,
  );
  return multiplyMatrix3(toTarget, multiplyMatrix3(toUpright, toUnitSquare));
}

function findPlacedFrame(
  {clip, asset}: PlannedLayer,
  {frameSize, sourceFrames}: DrawContext,
): PlacedFrame | undefined {
  const frame = sourceFrames.get(clip.id);
  return (
    frame && {
      frame,
      matrix: createSourceMatrix(
        frame,
        getMediaPlacement(clip, asset, frameSize).sourceBounds,
      ),
    }
  );
}

export const mediaPainter: ShaderPainter = {
  getContentBounds: ({clip, asset}, {frameSize}) =>
    getMediaPlacement(clip, asset, frameSize).bounds,

  findPlacedFrame,

  createShader(layer, context) {
    const placed = findPlacedFrame(layer, context);
    return placed
      ? transformShader(
          placed.frame.getShader(),
          placed.matrix,
          context.resources,
        )
      : createEffectShader(MISSING_MEDIA_SKSL, [], [], context.resources);
  },
};
