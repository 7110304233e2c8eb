import type {SkColor, SkPaint, SkShader} from '@shopify/react-native-skia';
import type {RenderResources} from '@/engine/render/RenderResources';
import {
  BlurStyle,
  PaintStyle,
  StrokeCap,
  StrokeJoin,
  TileMode,
} from '@/engine/render/skiaEnums';
import type {DrawOp, GradientFill} from '@/engine/text/animate/drawOps';
import {memoizeByIdentity} from '@/utils/memoizeByIdentity';

const MIN_BLUR_SIGMA = 0.3;

/** The shader lives until the end of the scope. */
export function createGradientShader(
  {start, end, colors, stops, repeats}: GradientFill,
  resources: RenderResources,
): SkShader {
  return resources.addToScope(
    resources.skia.Shader.MakeLinearGradient(
      start,
      end,
      colors,
      stops,
      repeats ? TileMode.Repeat : TileMode.Clamp,
    ),
  );
}

/** The one paint of all text. It calls Skia only for the settings that differ from the previous op's. */
export class TextPaint {
  private readonly paint: SkPaint;
  private readonly blendedColor = new Float32Array(4);
  private color: SkColor | null = null;
  private alpha = 1;
  private strokeWidth = 0;
  private blurSigma = 0;
  private gradient: GradientFill | null = null;

  constructor(private readonly resources: RenderResources) {
    this.paint = resources.skia.Paint();
    this.paint.setStrokeJoin(StrokeJoin.Round);
    this.paint.setStrokeCap(StrokeCap.Round);
  }

  configure(
    {color, opacity, strokeWidth, blurSigma, gradient}: DrawOp,
    groupOpacity: number,
  ): SkPaint {
    const {paint, resources} = this;
    const alpha =
      (opacity < 1 ? opacity : 1) * groupOpacity * (gradient ? 1 : color[3]);
    if (color !== this.color) {
      this.blendedColor.set(color);
      this.blendedColor[3] = alpha;
      paint.setColor(this.blendedColor);
    } else if (alpha !== this.alpha) {
      paint.setAlphaf(alpha);
    }
    this.color = color;
    this.alpha = alpha;
    if (strokeWidth !== this.strokeWidth) {
      this.strokeWidth = strokeWidth;
      paint.setStyle(strokeWidth > 0 ? PaintStyle.Stroke : PaintStyle.Fill);
      paint.setStrokeWidth(strokeWidth);
    }
    // A mask filter needs no layer, and Skia caches the blurred glyphs.
    if (blurSigma !== this.blurSigma) {
      this.blurSigma = blurSigma;
      paint.setMaskFilter(
        blurSigma > MIN_BLUR_SIGMA
          ? resources.addToScope(
              resources.skia.MaskFilter.MakeBlur(
                BlurStyle.Normal,
                blurSigma,
                true,
              ),
            )
          : null,
      );
    }
    if (gradient !== this.gradient) {
      this.gradient = gradient;
      paint.setShader(gradient && createGradientShader(gradient, resources));
    }
    return paint;
  }
}

export const getTextPaint = memoizeByIdentity(
  (resources: RenderResources) => new TextPaint(resources),
);
