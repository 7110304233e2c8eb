import type {
  SkFont,
  SkParagraph,
  SkParagraphBuilder,
  SkTypeface,
} from '@shopify/react-native-skia';
import {DEFAULT_FONT_FAMILY, FILM_FONTS, SCRIPT_FONTS} from '@/data/fonts';
import type {TextProps} from '@/engine/film/payloads/text';
import {scaleRect, type Rect} from '@/engine/geometry/rect';
import type {RenderResources} from '@/engine/render/RenderResources';
import {TextAlign, TextDirection} from '@/engine/render/skiaEnums';
import {memoizeByIdentity} from '@/utils/memoizeByIdentity';
import {getTemplate, getTextLook} from './presets';

/** All text is shaped at this size, so wrapping depends on neither the font size's rounding nor the output. */
export const SHAPING_SIZE = 200;
const UNWRAPPED_WIDTH = 1e6;
/** `FontHinting.None`. */
const NO_HINTING = 0;

export interface FallbackFamily {
  family: string;
  pattern: RegExp;
}

/** In em, from the glyph's origin on the baseline. */
export interface Glyph {
  id: number;
  family: string;
  advance: number;
  ink: Rect;
}

interface RegisteredFamily {
  typeface: SkTypeface;
  measuringFont: SkFont;
  glyphs: Map<string, Glyph | null>;
}

/** The loaded typefaces, their glyph metrics, and the paragraph builders that shape with them. */
export class FontRegistry {
  /** System fonts that the platform hands in. */
  deviceFallbacks: readonly FallbackFamily[] = [];
  private readonly families = new Map<string, RegisteredFamily>();
  /** By direction. `ParagraphBuilder.Make` leaks in CanvasKit, so builders are reused. */
  private readonly builders = new Map<boolean, SkParagraphBuilder>();

  constructor(private readonly resources: RenderResources) {}

  registerTypeface(family: string, typeface: SkTypeface): void {
    this.resources.fontProvider.registerFont(typeface, family);
    this.families.set(family, {
      typeface,
      measuringFont: this.createUnhintedFont(typeface, SHAPING_SIZE),
      glyphs: new Map(),
    });
  }

  hasFamily(family: string): boolean {
    return this.families.has(family);
  }

  /** The families to try, in order, for a glyph of `text`. It does not depend on what is loaded. */
  listFamilyStack(fontFamily: string, text: string): string[] {
    const fallbacks = [...SCRIPT_FONTS, ...this.deviceFallbacks].filter(
      ({pattern}) => pattern.test(text),
    );
    return [
      ...FILM_FONTS.filter(({family}) => family === fontFamily),
      {family: DEFAULT_FONT_FAMILY},
      ...fallbacks,
    ].map(({family}) => family);
  }

  listRequiredFamilies(props: TextProps): string[] {
    const subtitleFamily = getTemplate(getTextLook(props)).layout.subtitle
      ?.fontFamily;
    return this.listFamilyStack(props.fontFamily, props.text).concat(
      subtitleFamily ?? [],
    );
  }

  /** The glyph of one code point, from the first family of `familyStack` that has it. */
  findGlyph(familyStack: readonly string[], character: string): Glyph | null {
    for (const family of familyStack) {
      const glyph = this.measureGlyph(family, character);
      if (glyph) {
        return glyph;
      }
    }
    return null;
  }

  /** The caller disposes the font. */
  createFont(family: string, size: number): SkFont {
    return this.createUnhintedFont(this.families.get(family)?.typeface, size);
  }

  /** Shapes one unwrapped line. The caller disposes the paragraph. */
  buildParagraph(
    isRtl: boolean,
    addSpans: (builder: SkParagraphBuilder) => void,
  ): SkParagraph {
    const {skia, fontProvider} = this.resources;
    const builder =
      this.builders.get(isRtl) ??
      skia.ParagraphBuilder.Make(
        {
          textAlign: TextAlign.Left,
          textDirection: isRtl ? TextDirection.RTL : TextDirection.LTR,
        },
        fontProvider,
      );
    this.builders.set(isRtl, builder);
    builder.reset();
    addSpans(builder);
    const paragraph = builder.build();
    paragraph.layout(UNWRAPPED_WIDTH);
    return paragraph;
  }

  private createUnhintedFont(
    typeface: SkTypeface | undefined,
    size: number,
  ): SkFont {
    const font = this.resources.skia.Font(typeface, size);
    font.setHinting(NO_HINTING);
    font.setSubpixel(true);
    font.setLinearMetrics(true);
    return font;
  }

  private measureGlyph(family: string, character: string): Glyph | null {
    const registered = this.families.get(family);
    if (!registered) {
      return null;
    }
    const {measuringFont, glyphs} = registered;
    let glyph = glyphs.get(character);
    if (glyph === undefined) {
      const [id] = measuringFont.getGlyphIDs(character);
      glyph = id
        ? {
            id,
            family,
            advance: measuringFont.getGlyphWidths([id])[0] / SHAPING_SIZE,
            ink: toEmRect(measuringFont.measureText(character)),
          }
        : null;
      glyphs.set(character, glyph);
    }
    return glyph;
  }
}

export function toEmRect(rect: Rect): Rect {
  return scaleRect(rect, 1 / SHAPING_SIZE);
}

export const getFontRegistry = memoizeByIdentity(
  (resources: RenderResources) => new FontRegistry(resources),
);
