import type {TextProps} from '@/engine/film/payloads/text';
import type {Rect, Size} from '@/engine/geometry/rect';
import {uniteRects} from '@/engine/text/boxes';
import type {FontRegistry, Glyph} from '@/engine/text/FontRegistry';
import {isBlank} from '@/engine/text/graphemes';
import {findTextPreset, getTemplate, getTextLook} from '@/engine/text/presets';
import type {LineRole, Template} from '@/engine/text/template';
import {getLookProps} from '@/engine/text/textProps';
import {measureParagraphs, type Paragraph} from './paragraphs';
import {shapeLine, type LineStyle, type ShapedLine} from './shapeLine';
import {stackLines} from './stackLines';
import {wrapBalanced, wrapTokens, type WrappedLine} from './wrapping';

const PLAIN_WRAP_FRACTION = 0.9;
const FIT_STEP_RATIO = 0.95;
const MAX_FIT_STEP_COUNT = 120;
/** A preset shrinks this far to keep the typed lines whole before it wraps them. */
const MIN_UNWRAPPED_RATIO = 0.72;

// Lengths are in project pixels, in the layer's plane. A `box` runs from the cap
// line to the baseline over the advance; `ink` is what the glyphs cover.

export interface Letter {
  text: string;
  glyph: Glyph | null;
  line: Line;
  /** In reading order; spaces are not letters. */
  index: number;
  wordIndex: number;
  /** Letters from the line's alignment point, negative to its left. */
  columnOffset: number;
  box: Rect;
  ink: Rect;
}

export interface Line {
  index: number;
  role: LineRole;
  style: LineStyle;
  isRespaced: boolean;
  fontSize: number;
  baseline: number;
  letters: Letter[];
  box: Rect;
  ink: Rect;
}

export interface TextLayout {
  fontSize: number;
  /** Without the empty ones. */
  lines: Line[];
  letters: Letter[];
  box: Rect;
  ink: Rect;
}

export function getAlignFraction({align}: TextProps): number {
  return align === 'left' ? 0 : align === 'right' ? 1 : 0.5;
}

function wrapParagraphs(
  paragraphs: readonly Paragraph[],
  maxWidthEm: number,
  layout: Template['layout'],
  wrap: typeof wrapTokens,
): (WrappedLine & {paragraph: Paragraph})[] {
  return paragraphs.flatMap(paragraph => {
    const {tokens, scale, role} = paragraph;
    let widthEm = maxWidthEm / scale;
    if (layout.stack && role === 'title') {
      // The widest word sets the column, unless the text is so long that a square block is wider.
      const widths = tokens.map(token => token.widthEm);
      const squareSideEm = Math.sqrt(
        widths.reduce((sum, width) => sum + Math.abs(width), 0),
      );
      widthEm = Math.min(widthEm, Math.max(squareSideEm, ...widths));
    }
    return wrap(tokens, widthEm).map(line => ({...line, paragraph}));
  });
}

/** The factor at which the words, at the preset's own size, fit the template's share of the frame. */
function findFitRatio(
  paragraphs: readonly Paragraph[],
  props: TextProps,
  layout: Template['layout'],
  frameSize: Size,
): number {
  const presetSize = getLookProps(getTextLook(props)).sizePt;
  const maxWidthEm = (frameSize.width * layout.fit[0]) / presetSize;
  const maxHeightEm = (frameSize.height * layout.fit[1]) / presetSize;
  const measureStack = (wrapWidthEm: number): Size =>
    stackLines(
      wrapParagraphs(paragraphs, wrapWidthEm, layout, wrapTokens),
      props,
      layout,
    );

  // The margin keeps rounding from wrapping the widest line.
  const unwrappedRatio = (0.999 * maxWidthEm) / measureStack(Infinity).width;
  let ratio =
    unwrappedRatio < MIN_UNWRAPPED_RATIO
      ? MIN_UNWRAPPED_RATIO
      : Math.min(1, unwrappedRatio);
  for (let step = 0; step < MAX_FIT_STEP_COUNT; step++) {
    const {width, height} = measureStack(maxWidthEm / ratio);
    if (width * ratio <= maxWidthEm && height * ratio <= maxHeightEm) {
      break;
    }
    ratio *= FIT_STEP_RATIO;
  }
  return ratio;
}

function placeBox(
  {width, height}: Size,
  {anchor}: Template['layout'],
  frameSize: Size,
): Rect {
  const [left, bottom] = anchor;
  return {
    x: left === null ? -width / 2 : (left - 0.5) * frameSize.width,
    y:
      bottom === null
        ? -height / 2
        : (0.5 - bottom) * frameSize.height - height,
    width,
    height,
  };
}

/** Appends the letters of `shaped` to `line` and to `letters`. */
function placeLetters(
  shaped: ShapedLine,
  line: Line,
  letters: Letter[],
  alignFraction: number,
): void {
  const {fontSize, baseline, box} = line;
  let startsWord = true;
  for (const {text, glyph, x, width, column} of shaped.letters) {
    if (isBlank(text)) {
      startsWord = true;
      continue;
    }
    const left = box.x + x * fontSize;
    // A paragraph does not report its ink, so the estimate is generous.
    const ink = glyph?.ink ?? {
      x: -0.15,
      y: -1.15,
      width: width + 0.3,
      height: 1.7,
    };
    const letter: Letter = {
      text,
      glyph,
      line,
      index: letters.length,
      wordIndex:
        (letters[letters.length - 1]?.wordIndex ?? -1) + Number(startsWord),
      columnOffset: column - (shaped.letters.length - 1) * alignFraction,
      box: {x: left, y: box.y, width: width * fontSize, height: box.height},
      ink: {
        x: left + ink.x * fontSize,
        y: baseline + ink.y * fontSize,
        width: ink.width * fontSize,
        height: ink.height * fontSize,
      },
    };
    startsWord = false;
    letters.push(letter);
    line.letters.push(letter);
  }
  line.ink = uniteRects(line.letters.map(letter => letter.ink));
}

/** Wraps, shapes and places a text. A preset's words shrink to fit the frame; a plain text keeps its size. */
export function layOutText(
  props: TextProps,
  frameSize: Size,
  fonts: FontRegistry,
): TextLayout {
  const {layout} = getTemplate(getTextLook(props));
  const hasPreset = findTextPreset(props.presetId) !== undefined;
  const shortSide = Math.min(frameSize.width, frameSize.height);
  const area = layout.square
    ? {width: shortSide, height: shortSide}
    : frameSize;
  const wrapWidth =
    area.width * (hasPreset ? layout.fit[0] : PLAIN_WRAP_FRACTION);
  const paragraphs = measureParagraphs(
    props,
    layout,
    hasPreset ? Infinity : wrapWidth / props.sizePt,
    fonts,
  );
  const fontSize =
    props.sizePt *
    (hasPreset ? findFitRatio(paragraphs, props, layout, area) : 1);

  const shapedLines = wrapParagraphs(
    paragraphs,
    wrapWidth / fontSize,
    layout,
    wrapBalanced,
  ).map(({paragraph, startIndex, endIndex}) => {
    const letterTexts = paragraph.tokens
      .slice(startIndex, endIndex)
      .flatMap(token => token.letters);
    return {paragraph, ...shapeLine(letterTexts, paragraph.style, fonts)};
  });
  const stack = stackLines(shapedLines, props, layout);
  const box = placeBox(
    {width: stack.width * fontSize, height: stack.height * fontSize},
    layout,
    frameSize,
  );
  const alignFraction = getAlignFraction(props);
  const lines: Line[] = [];
  const letters: Letter[] = [];
  shapedLines.forEach((shaped, rowIndex) => {
    const {role, style, capHeightEm} = shaped.paragraph;
    const row = stack.rows[rowIndex];
    const lineSize = fontSize * row.scale;
    const width = shaped.widthEm * lineSize;
    const height = capHeightEm * lineSize;
    const indent = row.indent * fontSize;
    const baseline = box.y + row.baseline * fontSize;
    const x = box.x + indent + (box.width - indent - width) * alignFraction;
    const lineBox = {x, y: baseline - height, width, height};
    const line: Line = {
      index: lines.length,
      role,
      style,
      isRespaced: shaped.isRespaced,
      fontSize: lineSize,
      baseline,
      letters: [],
      box: lineBox,
      ink: lineBox,
    };
    placeLetters(shaped, line, letters, alignFraction);
    if (line.letters.length > 0) {
      lines.push(line);
    }
  });
  return {
    fontSize,
    lines,
    letters,
    box,
    ink: uniteRects(lines.map(line => line.ink)),
  };
}
