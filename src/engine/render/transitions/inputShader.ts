import type {SkShader} from '@shopify/react-native-skia';
import {PROJECT_SHORT_SIDE} from '@/engine/film/frameSize';
import {coversRect} from '@/engine/geometry/coversRect';
import {
  createPlacementMatrix,
  invertMatrix3,
  multiplyMatrix3,
} from '@/engine/geometry/matrix3';
import {createCenteredRect, type Rect} from '@/engine/geometry/rect';
import {chooseFrameShader, getOutputMatrix} from '@/engine/render/drawContent';
import {drawLayer} from '@/engine/render/drawLayer';
import {applyGrade} from '@/engine/render/effects/grade';
import {placeOverBounds} from '@/engine/render/effects/region';
import {mediaPainter} from '@/engine/render/layers/mediaPainter';
import {
  createEffectShader,
  renderOffscreen,
  transformShader,
} from '@/engine/render/shaders';
import {BlendMode} from '@/engine/render/skiaEnums';
import type {DrawContext, PlannedLayer} from '@/engine/render/types';

// Transitions work in frame units: the origin is the frame's centre, and its short side is 1.

const TO_FRAME_UNITS = createPlacementMatrix(
  0,
  0,
  1 / PROJECT_SHORT_SIDE,
  1 / PROJECT_SHORT_SIDE,
  0,
);

/** What `drawRect` and the paint's alpha do for a layer that is drawn directly. */
const CLIP_TO_BOUNDS_SKSL = `
uniform shader source;
uniform float2 halfSize;
uniform float pixelsPerUnit;
uniform float opacity;
half4 main(float2 point) {
  float2 coverage = saturate((halfSize - abs(point)) * pixelsPerUnit + 0.5);
  return source.eval(point) * (coverage.x * coverage.y * opacity);
}`;

/** The frame, in frame units. */
export function getUnitBounds({frameSize}: DrawContext): Rect {
  return createCenteredRect({
    width: frameSize.width / PROJECT_SHORT_SIDE,
    height: frameSize.height / PROJECT_SHORT_SIDE,
  });
}

function getLayerScale({matrix}: PlannedLayer): number {
  return Math.hypot(matrix[0], matrix[3]);
}

function isPlainPicture(layer: PlannedLayer): boolean {
  return (
    layer.clip.kind === 'media' &&
    layer.blur === 0 &&
    !layer.mask &&
    !layer.projection &&
    getLayerScale(layer) > 0
  );
}

function createPictureShader(
  layer: PlannedLayer,
  isStationary: boolean,
  context: DrawContext,
): SkShader {
  const {resources, outputScale} = context;
  const bounds = mediaPainter.getContentBounds(layer, context);
  const placed = mediaPainter.findPlacedFrame?.(layer, context);
  if (
    placed &&
    layer.opacity === 1 &&
    coversRect(bounds, layer.matrix, createCenteredRect(context.frameSize))
  ) {
    // Each nested transform costs a matrix product per sample, so this case uses only one.
    const source = isStationary
      ? chooseFrameShader(
          placed.frame,
          multiplyMatrix3(getOutputMatrix(layer, context), placed.matrix),
        )
      : placed.frame.getShader();
    const toFrameUnits = multiplyMatrix3(
      TO_FRAME_UNITS,
      multiplyMatrix3(layer.matrix, placed.matrix),
    );
    return transformShader(
      applyGrade(
        source,
        layer.clip.grade,
        bounds,
        resources,
        invertMatrix3(placed.matrix) ?? undefined,
      ),
      toFrameUnits,
      resources,
    );
  }
  const graded = applyGrade(
    mediaPainter.createShader(layer, context),
    layer.clip.grade,
    bounds,
    resources,
  );
  const clipped = createEffectShader(
    CLIP_TO_BOUNDS_SKSL,
    [
      bounds.width / 2,
      bounds.height / 2,
      getLayerScale(layer) * outputScale,
      layer.opacity,
    ],
    [graded],
    resources,
  );
  return transformShader(
    clipped,
    multiplyMatrix3(TO_FRAME_UNITS, layer.matrix),
    resources,
  );
}

/** The layer in normal blend and in frame units. A flat, sharp, unmasked picture takes no offscreen pass. */
export function createInputShader(
  layer: PlannedLayer,
  isStationary: boolean,
  context: DrawContext,
): SkShader {
  if (isPlainPicture(layer)) {
    return createPictureShader(layer, isStationary, context);
  }
  const {resources, outputSize} = context;
  const captured = renderOffscreen(outputSize, resources, canvas =>
    drawLayer(canvas, layer, context, BlendMode.SrcOver),
  );
  return placeOverBounds(
    captured,
    outputSize,
    getUnitBounds(context),
    resources,
  );
}
