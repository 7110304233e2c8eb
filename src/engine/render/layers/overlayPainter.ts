import type {SkShader} from '@shopify/react-native-skia';
import type {OverlayPreset} from '@/data/overlays';
import {PROJECT_SHORT_SIDE} from '@/engine/film/frameSize';
import {createPlacementMatrix, invertMatrix3} from '@/engine/geometry/matrix3';
import {NEAR_PLANE_W, projectBounds} from '@/engine/geometry/projectBounds';
import {
  createCenteredRect,
  outsetRect,
  type Rect,
} from '@/engine/geometry/rect';
import {
  findOverlayPreset,
  resolveOverlayProps,
} from '@/engine/overlays/overlayProps';
import {createShaderPaint} from '@/engine/render/effects/blend';
import {
  limitShortSide,
  renderAtSize,
} from '@/engine/render/effects/reducedPass';
import {createEffectShader, transformShader} from '@/engine/render/shaders';
import {BlendMode} from '@/engine/render/skiaEnums';
import type {
  MeasureContext,
  PlannedLayer,
  ShaderPainter,
} from '@/engine/render/types';

/** Keeps the anti-aliased edge outside the frame, in the smallest thumbnail too. In project pixels. */
const OVERSCAN_PX = 64;

/** An overlay is an endless plane. This is the part of it that the frame shows. */
function getVisibleBounds(
  {matrix}: PlannedLayer,
  {frameSize}: MeasureContext,
): Rect {
  const frame = outsetRect(createCenteredRect(frameSize), OVERSCAN_PX);
  const toLayerPlane = invertMatrix3(matrix);
  return (toLayerPlane && projectBounds(frame, toLayerPlane)) ?? frame;
}

/** The loop in the layer's plane, for a surface of `surfaceScale` pixels per project pixel. */
function createLoopShader(
  preset: OverlayPreset,
  {clip, contentTimeMs, matrix}: PlannedLayer,
  surfaceScale: number,
  {resources, frameSize}: MeasureContext,
): SkShader {
  const {color, intensity, tempo, size} = resolveOverlayProps(clip.payload);
  // Wrapped in double precision, so that the shader's time is exact an hour into the film.
  const loopCount = (contentTimeMs * tempo) / preset.loopMs;
  const unitLength = (PROJECT_SHORT_SIDE * size) / 100;
  const layerScale =
    Math.hypot(matrix[0], matrix[3]) / Math.max(matrix[8], NEAR_PLANE_W);
  const [red, green, blue, alpha] = resources.skia.Color(color);
  const uniforms = [
    loopCount - Math.floor(loopCount),
    red,
    green,
    blue,
    (alpha * intensity) / 100,
    frameSize.width / 2 / unitLength,
    frameSize.height / 2 / unitLength,
    1 / Math.max(1, unitLength * layerScale * surfaceScale),
  ];
  return transformShader(
    createEffectShader(preset.loopFile, uniforms, [], resources),
    createPlacementMatrix(0, 0, unitLength, unitLength, 0),
    resources,
  );
}

export const overlayPainter: ShaderPainter = {
  getContentBounds: (_layer, {frameSize}) => createCenteredRect(frameSize),

  getInkBounds: getVisibleBounds,

  createShader(layer, context) {
    const {resources, frameSize, outputSize} = context;
    const preset = findOverlayPreset(layer.clip.payload.overlayId);
    const toLayerPlane = invertMatrix3(layer.matrix);
    if (!preset || !toLayerPlane) {
      return resources.addToScope(
        resources.skia.Shader.MakeColor(new Float32Array(4)),
      );
    }
    const size = limitShortSide(outputSize, preset.maxShortSide ?? Infinity);
    const loop = createLoopShader(
      preset,
      layer,
      size.width / frameSize.width,
      context,
    );
    if (size.width === outputSize.width) {
      return loop;
    }
    const reduced = renderAtSize(
      createCenteredRect(frameSize),
      size,
      resources,
      canvas => {
        canvas.concat(layer.matrix);
        canvas.drawRect(
          getVisibleBounds(layer, context),
          createShaderPaint(loop, 1, BlendMode.SrcOver, resources),
        );
      },
    );
    return transformShader(reduced, toLayerPlane, resources);
  },
};
