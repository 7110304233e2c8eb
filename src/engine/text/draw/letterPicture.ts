import type {SkCanvas, SkPaint} from '@shopify/react-native-skia';
import {createPlacementMatrix} from '@/engine/geometry/matrix3';
import {
  outsetRect,
  scaleRect,
  type Rect,
  type Size,
} from '@/engine/geometry/rect';
import {alignRect} from '@/engine/render/effects/region';
import type {RenderResources} from '@/engine/render/RenderResources';
import {captureOffscreen} from '@/engine/render/shaders';
import {FilterMode, MipmapMode, TileMode} from '@/engine/render/skiaEnums';
import type {Disposable} from '@/engine/render/types';
import type {DrawOp, RestingLetters} from '@/engine/text/animate/drawOps';

// Skia rasterises glyphs on the CPU, again for each new size or angle. A picture of them is only resampled.

/** From this many picture pixels per output pixel, resampled edges are as sharp as rasterised ones. */
const MIN_OVERSAMPLING = 1.6;
const SCALES_PER_OCTAVE = 2;
/** Keeps the anti-aliased edges inside a transparent border. */
const BORDER_PX = 3;
const MAX_SIDE_PX = 4096;
const MAX_PIXEL_COUNT = 4_000_000;

/** The picture pixels per unit for letters that are shown at `pixelScale`. */
export function getPictureScale(pixelScale: number): number {
  const step = Math.ceil(SCALES_PER_OCTAVE * Math.log2(pixelScale) - 1e-6);
  return MIN_OVERSAMPLING * 2 ** (step / SCALES_PER_OCTAVE);
}

/** The paint shows the picture in the letters' own coordinates. */
function createPicture(
  ink: Rect,
  size: Size,
  scale: number,
  resources: RenderResources,
  drawLetters: (target: SkCanvas) => void,
): {paint: SkPaint} & Disposable {
  const capture = captureOffscreen(size, resources, target => {
    target.scale(scale, scale);
    target.translate(-ink.x, -ink.y);
    drawLetters(target);
  });
  const {skia} = resources;
  const matrix = resources.addToScope(
    skia.Matrix(createPlacementMatrix(ink.x, ink.y, 1 / scale, 1 / scale, 0)),
  );
  const paint = skia.Paint();
  paint.setAntiAlias(false);
  paint.setShader(
    resources.addToScope(
      capture.image.makeShaderOptions(
        TileMode.Clamp,
        TileMode.Clamp,
        FilterMode.Linear,
        MipmapMode.None,
        matrix,
      ),
    ),
  );
  return {
    paint,
    dispose() {
      paint.dispose();
      capture.dispose();
    },
  };
}

/**
 * Draws the resting letters of `op` from a kept picture of `scale` pixels per unit, which `drawLetters` paints
 * when there is none. Returns false, and draws nothing, when that picture would be empty or too large.
 */
export function drawLetterPicture(
  canvas: SkCanvas,
  {content, rect}: DrawOp,
  opacity: number,
  scale: number,
  resources: RenderResources,
  drawLetters: (target: SkCanvas) => void,
): boolean {
  const ink = outsetRect(rect, BORDER_PX / scale);
  const size = alignRect(scaleRect(ink, scale));
  if (
    scale === 0 ||
    Math.max(size.width, size.height) > MAX_SIDE_PX ||
    size.width * size.height > MAX_PIXEL_COUNT
  ) {
    return false;
  }
  const {paint} = resources.getCachedCapture(
    `letters ${(content as RestingLetters).id} ${scale}`,
    size,
    () => createPicture(ink, size, scale, resources, drawLetters),
  );
  paint.setAlphaf(opacity);
  canvas.drawRect(ink, paint);
  return true;
}
