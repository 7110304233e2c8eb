import type {SkCanvas} from '@shopify/react-native-skia';
import type {Mask} from '@/engine/film/model';
import {invertMatrix3} from '@/engine/geometry/matrix3';
import {intersectRects, type Rect} from '@/engine/geometry/rect';
import {drawContent, getOutputMatrix, type ContentStyle} from './drawContent';
import {createShaderPaint, toSkiaBlendMode} from './effects/blend';
import {getBlurSigma, renderBlurred} from './effects/blur';
import {isNeutralGrade} from './effects/grade';
import {applyMask, isMaskInverted} from './effects/mask';
import type {Region} from './effects/region';
import {getRegionBounds, renderContent} from './layerContent';
import {findPainter} from './layers/painters';
import {transformShader} from './shaders';
import {BlendMode, ClipOp} from './skiaEnums';
import type {
  DrawContext,
  PlannedLayer,
  PlannedMask,
  ShaderPainter,
} from './types';

// The last stages of a layer: mask, opacity and blend.

const EMPTY_BOUNDS: Rect = {x: 0, y: 0, width: 0, height: 0};

/** The picture of a mask's source. `bounds` holds all that the mask lets through. */
interface RenderedMask extends Region {
  settings: Mask;
}

function renderMaskSource(
  {settings, source}: PlannedMask,
  context: DrawContext,
): Region | null {
  const painter = source && findPainter(source.clip.kind);
  if (!source || !painter) {
    return null;
  }
  const {outputScale, resources} = context;
  const featherSigma = getBlurSigma(settings.feather, outputScale);
  const bounds = getRegionBounds(
    source,
    painter,
    featherSigma + getBlurSigma(source.blur, outputScale),
    context,
  );
  return (
    bounds && {
      bounds,
      shader: renderBlurred(bounds, featherSigma, resources, canvas =>
        drawLayer(canvas, source, context, BlendMode.SrcOver),
      ),
    }
  );
}

function renderMask(mask: PlannedMask, context: DrawContext): RenderedMask {
  const {resources} = context;
  const source = renderMaskSource(mask, context);
  return {
    settings: mask.settings,
    // Beyond its bounds a source repeats its transparent border.
    shader:
      source?.shader ??
      resources.addToScope(
        resources.skia.Shader.MakeColor(new Float32Array(4)),
      ),
    bounds: isMaskInverted(mask.settings)
      ? context.outputBounds
      : (source?.bounds ?? EMPTY_BOUNDS),
  };
}

/** Draws `content` through the layer's mask, at the layer's opacity. */
export function compositeRegion(
  canvas: SkCanvas,
  content: Region,
  layer: PlannedLayer,
  blendMode: BlendMode,
  context: DrawContext,
): void {
  const {resources} = context;
  const mask = layer.mask && renderMask(layer.mask, context);
  const bounds = mask
    ? intersectRects(content.bounds, mask.bounds)
    : content.bounds;
  if (bounds) {
    const shader = mask
      ? applyMask(content.shader, mask.shader, mask.settings, resources)
      : content.shader;
    canvas.drawRect(
      bounds,
      createShaderPaint(shader, layer.opacity, blendMode, resources),
    );
  }
}

/** Masks a sharp picture inside its own shader, so that only the mask's source needs a pass. */
function drawMaskedShader(
  canvas: SkCanvas,
  layer: PlannedLayer,
  painter: ShaderPainter,
  mask: RenderedMask,
  style: ContentStyle,
  context: DrawContext,
): void {
  const {resources} = context;
  const toLayerPlane = invertMatrix3(getOutputMatrix(layer, context));
  if (!toLayerPlane) {
    return;
  }
  const maskShader = transformShader(mask.shader, toLayerPlane, resources);
  canvas.save();
  canvas.clipRect(mask.bounds, ClipOp.Intersect, false);
  drawContent(
    canvas,
    layer,
    painter,
    {
      ...style,
      wrapShader: shader =>
        applyMask(shader, maskShader, mask.settings, resources),
    },
    context,
  );
  canvas.restore();
}

/** Draws one layer, with an offscreen pass only where an effect needs one. `canvas` is in output pixels. */
export function drawLayer(
  canvas: SkCanvas,
  layer: PlannedLayer,
  context: DrawContext,
  blendMode = toSkiaBlendMode(layer.clip.blendMode),
): void {
  const painter = findPainter(layer.clip.kind);
  if (
    !painter ||
    (layer.projection &&
      !getRegionBounds(
        layer,
        painter,
        getBlurSigma(layer.blur, context.outputScale),
        context,
      ))
  ) {
    return;
  }
  const style = {opacity: layer.opacity, blendMode, isDirect: true};
  const isSharp = getBlurSigma(layer.blur, context.outputScale) === 0;
  const isShader = 'createShader' in painter;
  const needsNoColorPass =
    isShader ||
    (blendMode === BlendMode.SrcOver && isNeutralGrade(layer.clip.grade));

  if (isSharp && !layer.mask && needsNoColorPass) {
    drawContent(canvas, layer, painter, style, context);
  } else if (isSharp && layer.mask && isShader) {
    drawMaskedShader(
      canvas,
      layer,
      painter,
      renderMask(layer.mask, context),
      style,
      context,
    );
  } else {
    const content = renderContent(layer, painter, context);
    if (content) {
      compositeRegion(canvas, content, layer, blendMode, context);
    }
  }
}
