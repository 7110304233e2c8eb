import type {SkCanvas} from '@shopify/react-native-skia';
import {invertMatrix3} from '@/engine/geometry/matrix3';
import {projectBounds} from '@/engine/geometry/projectBounds';
import {outsetRect, type Rect} from '@/engine/geometry/rect';
import {
  drawContent,
  getInkBounds,
  getOutputMatrix,
  type ContentStyle,
} from './drawContent';
import {fillWithShader} from './effects/blend';
import {getBlurRadius, getBlurSigma, renderBlurred} from './effects/blur';
import {applyGrade, isNeutralGrade} from './effects/grade';
import {alignBounds, type Region} from './effects/region';
import {BlendMode} from './skiaEnums';
import type {DrawContext, LayerPainter, PlannedLayer} from './types';

// The first stages of a layer: source, grade, transform and blur.

/** Keeps an anti-aliased edge, and a transparent border after downsampling, inside the region. */
const REGION_MARGIN_PX = 2;

const PLAIN_STYLE: ContentStyle = {
  opacity: 1,
  blendMode: BlendMode.SrcOver,
  isDirect: false,
};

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
  const outputMatrix = getOutputMatrix(layer, context);
  if (!bounds || !invertMatrix3(outputMatrix)) {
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
    outputMatrix,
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
