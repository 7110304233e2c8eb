import type {SkCanvas, SkShader} from '@shopify/react-native-skia';
import {
  invertMatrix3,
  isAxisAligned,
  multiplyMatrix3,
  type Matrix3,
} from '@/engine/geometry/matrix3';
import {projectBounds} from '@/engine/geometry/projectBounds';
import {intersectRects, outsetRect, type Rect} from '@/engine/geometry/rect';
import {isNearlyInteger} from '@/utils/math';
import {createShaderPaint, fillWithShader} from './effects/blend';
import {getBlurRadius, getBlurSigma, renderBlurred} from './effects/blur';
import {applyGrade, isNeutralGrade} from './effects/grade';
import {alignBounds, type Region} from './effects/region';
import {BlendMode} from './skiaEnums';
import type {
  DrawContext,
  LayerPainter,
  PlannedLayer,
  ShaderPainter,
} from './types';

// The first stages of a layer: source, grade, transform and blur.

/** Keeps an anti-aliased edge, and a transparent border after downsampling, inside the region. */
const REGION_MARGIN_PX = 2;

export interface ContentStyle {
  opacity: number;
  blendMode: BlendMode;
  /** Whether the canvas has the output's own pixel grid, as opposed to a reduced one. */
  isDirect: boolean;
  /** Wraps the graded shader of a `ShaderPainter`, in the layer's plane. */
  wrapShader?: (shader: SkShader) => SkShader;
}

const PLAIN_STYLE: ContentStyle = {
  opacity: 1,
  blendMode: BlendMode.SrcOver,
  isDirect: false,
};

/** From the layer's plane to output pixels. */
export function getOutputMatrix(
  layer: PlannedLayer,
  context: DrawContext,
): Matrix3 {
  return multiplyMatrix3(context.outputMatrix, layer.matrix);
}

function getInkBounds(
  layer: PlannedLayer,
  painter: LayerPainter,
  context: DrawContext,
): Rect {
  return (
    painter.getInkBounds?.(layer, context) ??
    painter.getContentBounds(layer, context)
  );
}

/** The output pixels that the layer may touch under a blur of `sigma`; null when there are none. */
export function getRegionBounds(
  layer: PlannedLayer,
  painter: LayerPainter,
  sigma: number,
  context: DrawContext,
): Rect | null {
  const bounds = projectBounds(
    getInkBounds(layer, painter, context),
    getOutputMatrix(layer, context),
  );
  const radius = getBlurRadius(sigma);
  // A picture's region ends with the frame, where the blur repeats its pixels, so a full-frame clip
  // keeps solid edges. Text and shapes also blur in from just outside the frame.
  const overscan =
    'createShader' in painter
      ? 0
      : Math.min(radius, context.outputBounds.width >> 2);
  return (
    bounds &&
    alignBounds(
      outsetRect(bounds, radius + REGION_MARGIN_PX),
      outsetRect(context.outputBounds, overscan),
    )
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

function drawShaderContent(
  canvas: SkCanvas,
  layer: PlannedLayer,
  painter: ShaderPainter,
  style: ContentStyle,
  context: DrawContext,
): void {
  const {resources} = context;
  const {opacity, isDirect, wrapShader} = style;
  const bounds = getInkBounds(layer, painter, context);
  const graded = applyGrade(
    painter.createShader(layer, context, isDirect),
    layer.clip.grade,
    painter.getContentBounds(layer, context),
    resources,
  );
  const hasHardEdges =
    isDirect &&
    hasPixelAlignedEdges(bounds, getOutputMatrix(layer, context), context);
  // Opaque video replaces what is below it, so the GPU need not read that.
  const isOpaque =
    hasHardEdges &&
    opacity === 1 &&
    !wrapShader &&
    layer.asset?.type === 'video';
  const blendMode =
    isOpaque && style.blendMode === BlendMode.SrcOver
      ? BlendMode.Src
      : style.blendMode;
  const paint = createShaderPaint(
    wrapShader?.(graded) ?? graded,
    opacity,
    blendMode,
    resources,
  );
  if (hasHardEdges) {
    paint.setAntiAlias(false);
  }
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
  canvas.concat(getOutputMatrix(layer, context));
  if ('createShader' in painter) {
    drawShaderContent(canvas, layer, painter, style, context);
  } else {
    painter.drawContent(canvas, layer, style.opacity, context);
  }
  canvas.restore();
}

/** Everything that determines the blurred picture of a still that does not move; undefined for any other layer. */
function getStillCacheKey(
  {clip, asset, matrix, blur, projection}: PlannedLayer,
  context: DrawContext,
): string | undefined {
  const frame = context.sourceFrames.get(clip.id);
  const isStatic =
    asset?.type === 'image' &&
    !projection &&
    clip.keyframes.every(({property}) => property === 'opacity');
  return frame && isStatic
    ? JSON.stringify([
        asset.hash,
        asset.width,
        asset.height,
        frame.width,
        clip.crop,
        clip.grade,
        matrix,
        blur,
        context.outputSize,
      ])
    : undefined;
}

/** Renders the graded and blurred layer offscreen, over its own bounds only. */
export function renderContent(
  layer: PlannedLayer,
  painter: LayerPainter,
  context: DrawContext,
): Region | null {
  const {resources} = context;
  const sigma = getBlurSigma(layer.blur, context.outputScale);
  const bounds = getRegionBounds(layer, painter, sigma, context);
  const toLayerPlane = invertMatrix3(getOutputMatrix(layer, context));
  if (!bounds || !toLayerPlane) {
    return null;
  }
  const drawPlain = (canvas: SkCanvas): void =>
    drawContent(canvas, layer, painter, PLAIN_STYLE, context);
  if ('createShader' in painter || isNeutralGrade(layer.clip.grade)) {
    return {
      bounds,
      shader: renderBlurred(
        bounds,
        sigma,
        resources,
        drawPlain,
        getStillCacheKey(layer, context),
      ),
    };
  }
  const ungraded = renderBlurred(bounds, 0, resources, drawPlain);
  const graded = applyGrade(
    ungraded,
    layer.clip.grade,
    painter.getContentBounds(layer, context),
    resources,
    toLayerPlane,
  );
  const drawGraded = (canvas: SkCanvas): void =>
    fillWithShader(canvas, graded, resources);
  return {
    bounds,
    shader:
      sigma === 0
        ? graded
        : renderBlurred(bounds, sigma, resources, drawGraded),
  };
}
