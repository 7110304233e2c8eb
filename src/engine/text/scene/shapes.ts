import type {TextProps} from '@/engine/film/payloads/text';
import type {Rect} from '@/engine/geometry/rect';
import {getPointInRect, padRect, uniteRects} from '@/engine/text/boxes';
import {
  getAlignFraction,
  type Letter,
  type TextLayout,
} from '@/engine/text/layout/layOutText';
import type {Subject} from '@/engine/text/motion/evaluateMotion';
import type {ShapeTemplate, Template} from '@/engine/text/template';
import {getLetterCue, getSide, groupByUnit, type Piece} from './pieces';

/** One rule, box or stroke, fitted to some letters. */
export interface Shape extends Subject {
  rect: Rect;
  em: number;
  isRtl: boolean;
  /** The piece that the shape moves with. */
  piece: Piece | undefined;
}

export interface ShapeGroup {
  template: ShapeTemplate;
  shapes: Shape[];
}

function listTargets(
  {per, role}: ShapeTemplate,
  layout: TextLayout,
  pieces: readonly Piece[],
  props: TextProps,
): {letters: Letter[]; piece?: Piece}[] {
  if (per === 'piece') {
    return pieces
      .filter(piece => !role || piece.line.role === role)
      .map(piece => ({letters: piece.letters, piece}));
  }
  const unit = {
    text: 'none',
    line: 'line',
    word: 'word',
    lastWord: 'word',
    current: props.revealUnit,
  }[per];
  const groups = groupByUnit(
    layout.letters.filter(letter => !role || letter.line.role === role),
    unit,
  );
  return groups.slice(per === 'lastWord' ? -1 : 0).map(letters => ({letters}));
}

function getCellBox({box, line}: Letter): Rect {
  const cellWidth = line.isRespaced ? line.style.cellEm * line.fontSize : 0;
  return cellWidth > 0 ? padRect(box, (cellWidth - box.width) / 2, 0) : box;
}

/** The square of the circle through the corners of `rect`. */
function circumscribeRect(rect: Rect): Rect {
  const diameter = Math.hypot(rect.width, rect.height);
  return padRect(
    rect,
    (diameter - rect.width) / 2,
    (diameter - rect.height) / 2,
  );
}

function placeRects(
  template: ShapeTemplate,
  box: Rect,
  em: number,
  alignFraction: number,
): Rect[] {
  const paddedBox = padRect(box, template.pad[0] * em, template.pad[1] * em);
  const area =
    template.side === 'circle' ? circumscribeRect(paddedBox) : paddedBox;
  const size = template.size * em;
  const length = template.length && template.length * em;
  if (template.at) {
    return template.at.map(([xFraction, yFraction]) =>
      padRect(
        {...getPointInRect(area, xFraction, yFraction), width: 0, height: 0},
        (length ?? size) / 2,
        size / 2,
      ),
    );
  }
  if (template.side === 'around' || template.side === 'circle') {
    return [area];
  }
  if (template.side === 'left' || template.side === 'right') {
    const height = length ?? area.height;
    const x = template.side === 'left' ? area.x - size : area.x + area.width;
    return [{x, y: area.y + (area.height - height) / 2, width: size, height}];
  }
  const width = length ?? area.width;
  const offsetY = {
    top: -size,
    middle: (area.height - size) / 2,
    bottom: area.height,
  }[template.side];
  return [
    {
      x: area.x + (area.width - width) * alignFraction,
      y: area.y + offsetY,
      width,
      height: size,
    },
  ];
}

export function createShapeGroups(
  layout: TextLayout,
  pieces: readonly Piece[],
  props: TextProps,
  textTemplate: Template,
): ShapeGroup[] {
  return textTemplate.shapes.map(template => {
    const shapes: Shape[] = [];
    for (const {letters, piece} of listTargets(
      template,
      layout,
      pieces,
      props,
    )) {
      const [{line}] = letters;
      const em = template.per === 'text' ? layout.fontSize : line.fontSize;
      const [firstCue, lastCue] = [letters[0], letters[letters.length - 1]].map(
        letter => getLetterCue(letter, layout, props, textTemplate),
      );
      for (const rect of placeRects(
        template,
        uniteRects(letters.map(getCellBox)),
        em,
        getAlignFraction(props),
      )) {
        shapes.push({
          index: shapes.length,
          lineIndex: line.index,
          side: getSide(rect, layout),
          startMs: (template.cue === 'first' ? firstCue : lastCue).startMs,
          outDelayMs: lastCue.outDelayMs,
          rect,
          em,
          isRtl: line.style.isRtl,
          piece,
        });
      }
    }
    return {template, shapes};
  });
}
