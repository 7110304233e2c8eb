import {uniteRects} from '@/engine/text/boxes';
import {
  SHAPING_SIZE,
  toEmRect,
  type FontRegistry,
  type Glyph,
} from '@/engine/text/FontRegistry';
import {groupAdjacent} from './groupAdjacent';

/** One code point of a script whose glyphs do not depend on their neighbours. */
const SIMPLE_LETTER_PATTERN =
  /^[\u0020-\u00AC\u00AE-\u02FF\u0370-\u0482\u048A-\u052F\u1E00-\u1FFF\u2010-\u2027\u2030-\u205E\u2070-\u20BF\u2100-\u22FF\u25A0-\u25FF\u2605\u2606\u2713]$/;
/** Arabic and the Indic scripts, whose joins tracking would break. */
const JOINING_SCRIPT_PATTERN = /[\u0600-\u0DFF]/;
/** With these off, a simple letter is exactly the glyph that the font maps it to. */
const NO_SUBSTITUTIONS = ['liga', 'clig', 'calt', 'rlig'].map(name => ({
  name,
  value: 0,
}));

export interface LineStyle {
  familyStack: string[];
  isRtl: boolean;
  trackingEm: number;
  /** A fixed advance for every letter; 0 keeps the font's own. */
  cellEm: number;
}

/** In em, from the line's left edge. */
export interface ShapedLetter {
  text: string;
  /** Null for a letter that only a paragraph can draw. */
  glyph: Glyph | null;
  x: number;
  width: number;
  /** The position from the left, which differs from reading order in bidirectional text. */
  column: number;
}

export interface ShapedLine {
  /** In reading order, with spaces. */
  letters: ShapedLetter[];
  widthEm: number;
  /** Whether tracking or cells moved the letters from their shaped positions. */
  isRespaced: boolean;
}

/** Shapes `letters` as one line, so that kerning, joining and bidirectional order hold. */
export function shapeLine(
  letterTexts: readonly string[],
  style: LineStyle,
  fonts: FontRegistry,
): ShapedLine {
  const letters = letterTexts.map((text): ShapedLetter => ({
    text,
    glyph: SIMPLE_LETTER_PATTERN.test(text)
      ? fonts.findGlyph(style.familyStack, text)
      : null,
    x: 0,
    width: 0,
    column: 0,
  }));
  const paragraph = fonts.buildParagraph(style.isRtl, builder => {
    for (const span of groupAdjacent(
      letters,
      (a, b) => !a.glyph === !b.glyph,
    )) {
      builder.pushStyle({
        fontFamilies: style.familyStack,
        fontSize: SHAPING_SIZE,
        fontFeatures: span[0].glyph ? NO_SUBSTITUTIONS : [],
      });
      builder.addText(joinLetters(span));
      builder.pop();
    }
  });
  let offset = 0;
  for (const letter of letters) {
    const {x, width} = toEmRect(
      uniteRects(
        paragraph.getRectsForRange(offset, offset + letter.text.length),
      ),
    );
    letter.x = x;
    letter.width = width;
    offset += letter.text.length;
  }
  paragraph.dispose();

  const isRespaced =
    (style.trackingEm !== 0 || style.cellEm > 0) &&
    !JOINING_SCRIPT_PATTERN.test(letterTexts.join(''));
  let widthEm = 0;
  [...letters]
    .sort((a, b) => a.x - b.x)
    .forEach((letter, column) => {
      letter.column = column;
      if (isRespaced && style.cellEm > 0) {
        letter.width = letter.glyph?.advance ?? letter.width;
        letter.x = (column + 0.5) * style.cellEm - letter.width / 2;
        widthEm = (column + 1) * style.cellEm + column * style.trackingEm;
      }
      letter.x += isRespaced ? column * style.trackingEm : 0;
      widthEm = Math.max(widthEm, letter.x + letter.width);
    });
  return {letters, widthEm, isRespaced};
}

export function joinLetters(letters: readonly {text: string}[]): string {
  return letters.map(letter => letter.text).join('');
}
