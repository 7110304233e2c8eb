import type {SkCanvas} from '@shopify/react-native-skia';
import {getPictureAtlas} from '@/engine/render/PictureAtlas';
import type {RenderResources} from '@/engine/render/RenderResources';
import type {TextFrame} from '@/engine/text/animate/animateText';
import {getLocalBounds, type DrawOp} from '@/engine/text/animate/drawOps';
import type {GlyphSet, GlyphStore} from '@/engine/text/layout/GlyphStore';
import {isOnlyMoved} from '@/engine/text/motion/space';
import {memoizeByIdentity} from '@/utils/memoizeByIdentity';
import {drawGlyphSet} from './drawGlyphSet';
import {createPicture, type LetterPicture} from './letterPicture';
import {getTextPaint} from './TextPaint';

// A blurred letter has no fine detail, so one small picture of it serves every size and angle.

const PICTURE_SIGMA_PX = 2.5;
/** In project pixels. A finer blur would need a picture much larger than its letters. */
const MIN_SIGMA = 1;

const getEntries = memoizeByIdentity<
  GlyphSet,
  {op: DrawOp; picture?: LetterPicture | null}[]
>(() => []);

export function suitsBlurPicture(op: DrawOp, frame: TextFrame): boolean {
  return (
    op.hasSteadyBlur &&
    op.blurSigma >= MIN_SIGMA &&
    !frame.isInsidePicture &&
    (frame.prefersPicture || !isOnlyMoved(op.matrix))
  );
}

/**
 * Draws the blurred `glyphs` of `op` from a kept picture.
 * Returns false, and draws nothing, when that picture would be too large.
 */
export function drawBlurPicture(
  canvas: SkCanvas,
  op: DrawOp,
  glyphs: GlyphSet,
  groupOpacity: number,
  store: GlyphStore,
  resources: RenderResources,
): boolean {
  const entries = getEntries(glyphs);
  let entry = entries.find(
    ({op: {color, blurSigma, strokeWidth}}) =>
      color === op.color &&
      blurSigma === op.blurSigma &&
      strokeWidth === op.strokeWidth,
  );
  if (!entry) {
    entry = {op};
    entries.push(entry);
  }
  if (entry.picture === undefined || entry.picture?.page.isDisposed) {
    entry.picture = createPicture(
      getLocalBounds(op),
      PICTURE_SIGMA_PX / op.blurSigma,
      resources,
      target =>
        drawGlyphSet(
          target,
          {...op, opacity: 1},
          glyphs,
          1,
          getTextPaint(resources),
          store,
          resources,
        ),
      glyphs.runs[0]?.positions[0].y,
    );
  }
  const {picture} = entry;
  if (picture) {
    getPictureAtlas(resources).drawPicture(
      canvas,
      picture,
      picture.bounds,
      Math.min(1, op.opacity) * groupOpacity,
    );
  }
  return picture !== null;
}
