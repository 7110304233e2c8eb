import type {SkCanvas} from '@shopify/react-native-skia';
import {outsetRect, scaleRect, type Rect} from '@/engine/geometry/rect';
import {getPictureAtlas, type AtlasPicture} from '@/engine/render/PictureAtlas';
import type {RenderResources} from '@/engine/render/RenderResources';
import type {DrawOp} from '@/engine/text/animate/drawOps';
import {memoizeByIdentity} from '@/utils/memoizeByIdentity';

// Skia rasterises glyphs on the CPU, again for each new size or angle. A picture of them is only resampled.

/** From this many picture pixels per output pixel, resampled edges are about as sharp as rasterised ones. */
const MIN_OVERSAMPLING = 1.6;
const SCALES_PER_OCTAVE = 2;
/** Keeps the anti-aliased edges inside a transparent border. */
const BORDER_PX = 3;
const MAX_SIDE_PX = 4096;
const MAX_PIXEL_COUNT = 4_000_000;

export interface LetterPicture extends AtlasPicture {
  /** In the letters' own coordinates. */
  bounds: Rect;
}

type DrawLetters = (target: SkCanvas, pixelScale: number) => void;

const getPicturesByScale = memoizeByIdentity<
  DrawOp['content'],
  Map<number, LetterPicture | null>
>(() => new Map());

/** The picture pixels per unit for letters that are shown at `pixelScale`. */
function getPictureScale(pixelScale: number): number {
  const step = Math.ceil(SCALES_PER_OCTAVE * Math.log2(pixelScale) - 1e-6);
  return MIN_OVERSAMPLING * 2 ** (step / SCALES_PER_OCTAVE);
}

/** Returns null when it would be empty or too large. Skia rounds baselines to whole pixels, so `baseline` is put on one. */
export function createPicture(
  ink: Rect,
  scale: number,
  resources: RenderResources,
  drawLetters: DrawLetters,
  baseline = 0,
): LetterPicture | null {
  const {x, ...area} = outsetRect(scaleRect(ink, scale), BORDER_PX);
  const y = baseline * scale - Math.round(baseline * scale - area.y);
  const [width, height] = [area.width, area.height].map(Math.ceil);
  if (
    scale === 0 ||
    Math.max(width, height) > MAX_SIDE_PX ||
    width * height > MAX_PIXEL_COUNT
  ) {
    return null;
  }
  const picture = getPictureAtlas(resources).addPicture(
    {width, height},
    target => {
      target.translate(-x, -y);
      target.scale(scale, scale);
      drawLetters(target, scale);
    },
  );
  return {...picture, bounds: scaleRect({x, y, width, height}, 1 / scale)};
}

/**
 * Draws the resting letters of `op` from a kept picture, which `drawLetters` paints when there is none.
 * Returns false, and draws nothing, when that picture would be empty or too large.
 */
export function drawLetterPicture(
  canvas: SkCanvas,
  op: DrawOp,
  opacity: number,
  pixelScale: number,
  baseline: number,
  resources: RenderResources,
  drawLetters: DrawLetters,
): boolean {
  const scale = getPictureScale(pixelScale);
  const pictures = getPicturesByScale(op.content);
  let picture = pictures.get(scale);
  if (picture === undefined || picture?.page.isDisposed) {
    picture = createPicture(op.rect, scale, resources, drawLetters, baseline);
    pictures.set(scale, picture);
  }
  if (picture) {
    getPictureAtlas(resources).drawPicture(
      canvas,
      picture,
      picture.bounds,
      opacity,
    );
  }
  return picture !== null;
}
