import type {SkColor, SkFont, SkParagraph} from '@shopify/react-native-skia';
import type {Point} from '@/engine/geometry/rect';
import type {RenderResources} from '@/engine/render/RenderResources';
import {TRANSPARENT} from '@/engine/render/shaders';
import {PaintStyle, StrokeJoin} from '@/engine/render/skiaEnums';
import {uniteRects} from '@/engine/text/boxes';
import {
  SHAPING_SIZE,
  getFontRegistry,
  type Glyph,
} from '@/engine/text/FontRegistry';
import {isEmoji} from '@/engine/text/graphemes';
import {groupAdjacent} from './groupAdjacent';
import type {Letter, Line, TextLayout} from './layOutText';
import {joinLetters} from './shapeLine';

/** Bounds the context of a letter, so that the cost stays linear in a text with no spaces. */
const MAX_CONTEXT_LETTER_COUNT = 6;

/** Glyphs of one font, which any paint can draw. */
export interface GlyphRun {
  font: SkFont;
  glyphIds: number[];
  positions: Point[];
}

/** Letters that need the shaper or a system font. Their neighbours are shaped too, but transparent. */
export interface ParagraphRun {
  line: Line;
  left: number;
  isEmoji: boolean;
  /** The context before, the letters, and the context after. */
  spans: [string, string, string];
}

export interface GlyphSet {
  runs: GlyphRun[];
  paragraphRuns: ParagraphRun[];
}

export interface PlacedGlyph extends Point {
  glyph: Glyph;
  fontSize: number;
}

export interface ColoredParagraph {
  paragraph: SkParagraph;
  /** Where the run's left edge meets the baseline, at `SHAPING_SIZE`. */
  origin: Point;
}

function createParagraphRun(letters: readonly Letter[]): ParagraphRun {
  const [{line, index, wordIndex, text}] = letters;
  const startIndex = index - line.letters[0].index;
  const endIndex = startIndex + letters.length;
  // A transparent style does not hide a colour glyph, so emoji are never context.
  const getContext = (from: number, to: number): string =>
    joinLetters(
      line.letters
        .slice(Math.max(0, from), to)
        .filter(
          letter =>
            letter.wordIndex === wordIndex && !isEmoji(letter.text + text),
        ),
    );
  return {
    line,
    left: uniteRects(letters.map(letter => letter.box)).x,
    isEmoji: isEmoji(text),
    spans: [
      getContext(startIndex - MAX_CONTEXT_LETTER_COUNT, startIndex),
      joinLetters(letters),
      getContext(endIndex, endIndex + MAX_CONTEXT_LETTER_COUNT),
    ],
  };
}

/** A layout, with the Skia objects that draw it. */
export class GlyphStore {
  private readonly fonts = new Map<string, SkFont>();
  private readonly paragraphs = new Map<string, ColoredParagraph>();

  constructor(
    readonly layout: TextLayout,
    private readonly resources: RenderResources,
  ) {}

  createGlyphSet(letters: readonly Letter[]): GlyphSet {
    const complexGroups = groupAdjacent(
      letters.filter(letter => !letter.glyph),
      (a, b) =>
        a.index + 1 === b.index &&
        a.wordIndex === b.wordIndex &&
        !a.line.isRespaced &&
        isEmoji(a.text) === isEmoji(b.text),
    );
    return {
      runs: this.createRuns(
        letters.flatMap(({glyph, box, line}) =>
          glyph
            ? {glyph, fontSize: line.fontSize, x: box.x, y: line.baseline}
            : [],
        ),
      ),
      paragraphRuns: complexGroups.map(createParagraphRun),
    };
  }

  createRuns(glyphs: readonly PlacedGlyph[]): GlyphRun[] {
    return groupAdjacent(
      glyphs,
      (a, b) => a.glyph.family === b.glyph.family && a.fontSize === b.fontSize,
    ).map(group => ({
      font: this.getFont(group[0].glyph.family, group[0].fontSize),
      glyphIds: group.map(({glyph}) => glyph.id),
      positions: group.map(({x, y}) => ({x, y})),
    }));
  }

  findGlyph(line: Line, character: string): Glyph | null {
    return getFontRegistry(this.resources).findGlyph(
      line.style.familyStack,
      character,
    );
  }

  /** A paragraph fixes its paint when it is built, so there is one per colour and stroke. */
  getParagraph(
    {line, spans}: ParagraphRun,
    color: SkColor,
    strokeWidth: number,
  ): ColoredParagraph {
    const stroke = (strokeWidth * SHAPING_SIZE) / line.fontSize;
    const {familyStack, isRtl} = line.style;
    const key = [familyStack, isRtl, color, stroke, ...spans].join('|');
    let colored = this.paragraphs.get(key);
    if (!colored) {
      const {resources} = this;
      const paint = resources.createPaint();
      paint.setColor(color);
      paint.setStyle(stroke > 0 ? PaintStyle.Stroke : PaintStyle.Fill);
      paint.setStrokeWidth(stroke);
      paint.setStrokeJoin(StrokeJoin.Round);
      const backgroundPaint = resources.createPaint();
      backgroundPaint.setColor(TRANSPARENT);
      const style = {
        fontFamilies: familyStack,
        fontSize: SHAPING_SIZE,
        color: TRANSPARENT,
      };
      const [before, text, after] = spans;
      const paragraph = getFontRegistry(resources).buildParagraph(
        isRtl,
        builder => {
          builder.pushStyle(style).addText(before);
          builder.pushStyle(style, paint, backgroundPaint).addText(text).pop();
          builder.addText(after);
        },
      );
      const origin = {
        x: uniteRects(
          paragraph.getRectsForRange(
            before.length,
            before.length + text.length,
          ),
        ).x,
        y: paragraph.getLineMetrics()[0]?.baseline ?? 0,
      };
      colored = {paragraph, origin};
      this.paragraphs.set(key, colored);
    }
    return colored;
  }

  dispose(): void {
    this.fonts.forEach(font => font.dispose());
    this.paragraphs.forEach(({paragraph}) => paragraph.dispose());
  }

  private getFont(family: string, size: number): SkFont {
    const key = `${family}|${size}`;
    const font =
      this.fonts.get(key) ??
      getFontRegistry(this.resources).createFont(family, size);
    this.fonts.set(key, font);
    return font;
  }
}
