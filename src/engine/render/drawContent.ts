import type {SkCanvas, SkShader} from '@shopify/react-native-skia';
import {
  invertMatrix3,
  isAxisAligned,
  multiplyMatrix3,
  type Matrix3,
} from '@/engine/geometry/matrix3';
import {projectBounds} from '@/engine/geometry/projectBounds';
import {intersectRects, type Rect} from '@/engine/geometry/rect';
import {isNearlyInteger} from '@/utils/math';
import {createShaderPaint} from './effects/blend';
import {applyGrade} from './effects/grade';
import {transformShader} from './shaders';
import {BlendMode, FilterMode} from './skiaEnums';
import type {
  DrawContext,
  LayerPainter,
  PlacedFrame,
  PlannedLayer,
  ShaderPainter,
  SourceFrame,
} from './types';

export interface ContentStyle {
  opacity: number;
  blendMode: BlendMode;
  /** Whether the canvas has the output's own pixel grid, as opposed to a reduced one. */
  isDirect: boolean;
  /** Wraps the graded shader of a `ShaderPainter`, in the layer's plane. */
  wrapShader?: (shader: SkShader) => SkShader;
}

/** A shader over `bounds`, both in the space that `matrix` maps to output pixels. */
interface ShadedRect {
  shader: SkShader;
  bounds: Rect;
  matrix: Matrix3;
  isOpaque: boolean;
}

/** From the layer's plane to output pixels. */
export function getOutputMatrix(
  layer: PlannedLayer,
  context: DrawContext,
): Matrix3 {
  return multiplyMatrix3(context.outputMatrix, layer.matrix);
}

export function getInkBounds(
  layer: PlannedLayer,
  painter: LayerPainter,
  context: DrawContext,
): Rect {
  return (
    painter.getInkBounds?.(layer, context) ??
    painter.getContentBounds(layer, context)
  );
}

/** Whether the rectangle's edges fall between output pixels or outside the output, and so need no anti-aliasing. */
function hasPixelAlignedEdges(
  rect: Rect,
  matrix: Matrix3,
  {outputBounds}: DrawContext,
): boolean {
  const projected = isAxisAligned(matrix) && projectBounds(rect, matrix);
  const visible = projected && intersectRects(projected, outputBounds);
  return visible ? Object.values(visible).every(isNearlyInteger) : false;
}

function mapsPixelsOneToOne(matrix: Matrix3): boolean {
  const determinant = matrix[0] * matrix[4] - matrix[1] * matrix[3];
  return (
    isAxisAligned(matrix) &&
    matrix[8] === 1 &&
    matrix.every(isNearlyInteger) &&
    Math.abs(Math.round(determinant)) === 1
  );
}

/** `matrix` maps the frame's pixels to the pixels at which the shader is evaluated. */
export function chooseFrameShader(
  frame: SourceFrame,
  matrix: Matrix3,
): SkShader {
  return frame.getShader(
    mapsPixelsOneToOne(matrix) ? FilterMode.Nearest : FilterMode.Linear,
  );
}

function shadeFrame(
  {frame, matrix: toLayerPlane}: PlacedFrame,
  layer: PlannedLayer,
  layerBounds: Rect,
  isDirect: boolean,
  context: DrawContext,
): ShadedRect | null {
  const matrix = multiplyMatrix3(getOutputMatrix(layer, context), toLayerPlane);
  const toFramePixels = invertMatrix3(toLayerPlane);
  const bounds = toFramePixels && projectBounds(layerBounds, toFramePixels);
  const source = isDirect
    ? chooseFrameShader(frame, matrix)
    : frame.getShader();
  return (
    toFramePixels &&
    bounds && {
      shader: applyGrade(
        source,
        layer.clip.grade,
        layerBounds,
        context.resources,
        toFramePixels,
      ),
      bounds,
      matrix,
      isOpaque: layer.asset?.type === 'video',
    }
  );
}

function shadeLayer(
  layer: PlannedLayer,
  painter: ShaderPainter,
  {isDirect, wrapShader}: Pick<ContentStyle, 'isDirect' | 'wrapShader'>,
  context: DrawContext,
): ShadedRect | null {
  const contentBounds = painter.getContentBounds(layer, context);
  const placedFrame = !wrapShader && painter.findPlacedFrame?.(layer, context);
  if (placedFrame) {
    return shadeFrame(placedFrame, layer, contentBounds, isDirect, context);
  }
  const graded = applyGrade(
    painter.createShader(layer, context),
    layer.clip.grade,
    contentBounds,
    context.resources,
  );
  return {
    shader: wrapShader?.(graded) ?? graded,
    bounds: getInkBounds(layer, painter, context),
    matrix: getOutputMatrix(layer, context),
    isOpaque: false,
  };
}

/** The graded layer as a shader in output pixels. It has no edges, so it suits a layer that covers the output. */
export function createOutputShader(
  layer: PlannedLayer,
  painter: ShaderPainter,
  context: DrawContext,
): SkShader | undefined {
  const shaded = shadeLayer(layer, painter, {isDirect: true}, context);
  return shaded
    ? transformShader(shaded.shader, shaded.matrix, context.resources)
    : undefined;
}

function drawShadedRect(
  canvas: SkCanvas,
  {shader, bounds, matrix, isOpaque}: ShadedRect,
  {opacity, blendMode, isDirect}: ContentStyle,
  context: DrawContext,
): void {
  const hasHardEdges =
    isDirect && hasPixelAlignedEdges(bounds, matrix, context);
  // Without blending, a GPU need not read what is below, and can skip drawing it.
  const replacesPixels =
    hasHardEdges &&
    isOpaque &&
    opacity === 1 &&
    blendMode === BlendMode.SrcOver;
  const paint = createShaderPaint(
    shader,
    opacity,
    replacesPixels ? BlendMode.Src : blendMode,
    context.resources,
  );
  if (hasHardEdges) {
    paint.setAntiAlias(false);
  }
  canvas.concat(matrix);
  canvas.drawRect(bounds, paint);
}

/** Draws with no offscreen pass. A `CanvasPainter` takes only the opacity, and is not graded. */
export function drawContent(
  canvas: SkCanvas,
  layer: PlannedLayer,
  painter: LayerPainter,
  style: ContentStyle,
  context: DrawContext,
): void {
  canvas.save();
  if ('createShader' in painter) {
    const shadedRect = shadeLayer(layer, painter, style, context);
    if (shadedRect) {
      drawShadedRect(canvas, shadedRect, style, context);
    }
  } else {
    canvas.concat(getOutputMatrix(layer, context));
    painter.drawContent(canvas, layer, style.opacity, context);
  }
  canvas.restore();
}
