import type {TextProps} from '@/engine/film/payloads/text';
import {outsetRect, type Rect} from '@/engine/geometry/rect';
import {getPointInRect, padRect, uniteRects} from '@/engine/text/boxes';
import type {GlyphSet, GlyphStore} from '@/engine/text/layout/GlyphStore';
import {groupAdjacent} from '@/engine/text/layout/groupAdjacent';
import type {Letter, Line, TextLayout} from '@/engine/text/layout/layOutText';
import type {Subject} from '@/engine/text/motion/evaluateMotion';
import {createNeutralPose, type Pose} from '@/engine/text/motion/pose';
import {createPivot, type Pivot} from '@/engine/text/motion/space';
import {getTextLook} from '@/engine/text/presets';
import type {Template} from '@/engine/text/template';
import {getLookProps} from '@/engine/text/textProps';
import {toRadians} from '@/utils/math';

const UNITS_FINEST_FIRST = ['letter', 'word', 'line'];
/** The out phase staggers at most this share of the in phase, and over at most this time. */
const OUT_STAGGER_RATIO = 0.5;
const MAX_OUT_SPREAD_MS = 240;
const MASK_MARGIN_EM = 0.04;

/** The letters that move as one: a letter, a word or a line, or one band of it. */
export interface Piece extends Subject {
  letters: Letter[];
  line: Line;
  glyphs: GlyphSet;
  box: Rect;
  ink: Rect;
  pivot: Pivot;
  columnOffset: number;
  /** From the centre of the text to the piece's centre. */
  offsetX: number;
  offsetY: number;
  /** The piece's place on the layout's arc. */
  placement: Pose | null;
  /** The part of the letters that this piece shows; null for all. */
  band: Rect | null;
  /** The fixed window through which the moving piece is seen. */
  mask: Rect | null;
}

/** The position of `letter` among units of the given kind; 0 for `none`. */
export function getUnitIndex(letter: Letter, unit: string): number {
  switch (unit) {
    case 'letter':
      return letter.index;
    case 'word':
      return letter.wordIndex;
    case 'line':
      return letter.line.index;
    default:
      return 0;
  }
}

export function groupByUnit(
  letters: readonly Letter[],
  unit: string,
): Letter[][] {
  return groupAdjacent(
    letters,
    (a, b) => getUnitIndex(a, unit) === getUnitIndex(b, unit),
  );
}

/** When the reveal unit of `letter` starts, and how late it leaves. */
export function getLetterCue(
  letter: Letter,
  {letters}: TextLayout,
  {revealUnit, staggerMs}: TextProps,
  template: Template,
): Pick<Subject, 'startMs' | 'outDelayMs'> {
  const stepCount = Math.max(
    1,
    getUnitIndex(letters[letters.length - 1], revealUnit),
  );
  const outStaggerMs =
    template.piece.out.length > 0
      ? Math.min(staggerMs * OUT_STAGGER_RATIO, MAX_OUT_SPREAD_MS / stepCount)
      : 0;
  const unitIndex = getUnitIndex(letter, revealUnit);
  return {startMs: unitIndex * staggerMs, outDelayMs: unitIndex * outStaggerMs};
}

export function getSide(box: Rect, {box: textBox}: TextLayout): number {
  return (
    (2 * (getPointInRect(box).x - textBox.x)) / Math.max(1, textBox.width) - 1
  );
}

/** Bends the text's width over `arcDegrees`, keeping its vertical centre. */
function placeOnArc(
  offsetX: number,
  em: number,
  textWidth: number,
  arcDegrees: number,
): Pose | null {
  if (arcDegrees === 0 || textWidth <= 0) {
    return null;
  }
  const radius = textWidth / toRadians(arcDegrees);
  const angle = offsetX / radius;
  const sagitta = radius * (1 - Math.cos(toRadians(arcDegrees) / 2));
  const pose = createNeutralPose();
  pose.x = (radius * Math.sin(angle) - offsetX) / em;
  pose.y = (radius * (1 - Math.cos(angle)) - sagitta / 2) / em;
  pose.rotate = (offsetX / textWidth) * arcDegrees;
  return pose;
}

function listBands(
  area: Rect,
  {rows, columns}: Template['piece']['bands'],
  isRtl: boolean,
): (Rect | null)[] {
  if (rows * columns === 1) {
    return [null];
  }
  return Array.from({length: rows * columns}, (_, index) => {
    const column = isRtl ? columns - 1 - (index % columns) : index % columns;
    return {
      ...getPointInRect(
        area,
        column / columns,
        Math.floor(index / columns) / rows,
      ),
      width: area.width / columns,
      height: area.height / rows,
    };
  });
}

/** A piece is the finest of the template's unit, the preset's reveal unit and the clip's. */
export function createPieces(
  store: GlyphStore,
  props: TextProps,
  template: Template,
): Piece[] {
  const {layout} = store;
  const {by, pivot, pivotOn, mask, bands} = template.piece;
  const requestedUnits = [
    by,
    getLookProps(getTextLook(props)).revealUnit,
    props.revealUnit,
  ];
  const unit =
    UNITS_FINEST_FIRST.find(candidate => requestedUnits.includes(candidate)) ??
    'line';

  const pieces: Piece[] = [];
  for (const letters of groupByUnit(layout.letters, unit)) {
    const [{line}] = letters;
    const box = uniteRects(letters.map(letter => letter.box));
    const ink = uniteRects(letters.map(letter => letter.ink));
    const margin = (MASK_MARGIN_EM + props.outlineEm) * line.fontSize;
    const cell = outsetRect({...line.ink, x: ink.x, width: ink.width}, margin);
    const maskArea =
      mask === 'piece' ? cell : padRect(line.ink, 4 * margin, margin);
    const offsetX = getPointInRect(box).x - getPointInRect(layout.box).x;
    const cue = getLetterCue(letters[0], layout, props, template);
    const glyphs = store.createGlyphSet(letters);
    listBands(cell, bands, line.style.isRtl).forEach((band, bandIndex) =>
      pieces.push({
        index: pieces.length,
        lineIndex: line.index,
        side: getSide(band ?? box, layout),
        startMs: cue.startMs + bandIndex * bands.stepMs,
        outDelayMs:
          cue.outDelayMs + bandIndex * bands.stepMs * OUT_STAGGER_RATIO,
        letters,
        line,
        glyphs,
        box,
        ink,
        pivot: createPivot(
          pivotOn === 'text' ? layout.box : (band ?? box),
          pivot,
          line.fontSize,
        ),
        columnOffset:
          (letters[0].columnOffset + letters[letters.length - 1].columnOffset) /
          2,
        offsetX,
        offsetY: getPointInRect(box).y - getPointInRect(layout.box).y,
        placement: placeOnArc(
          offsetX,
          line.fontSize,
          layout.box.width,
          line.role === 'title' ? template.layout.arc : 0,
        ),
        band,
        mask: mask ? maskArea : null,
      }),
    );
  }
  return pieces;
}
