import type {TextProps} from '@/engine/film/payloads/text';
import type {FontRegistry} from '@/engine/text/FontRegistry';
import {isRightToLeft} from '@/engine/text/graphemes';
import type {LineRole, Template} from '@/engine/text/template';
import type {LineStyle} from './shapeLine';
import {measureTokens, type Token} from './wrapping';

const DEFAULT_CAP_HEIGHT_EM = 0.72;
/** Arabic, Indic, Thai, CJK and emoji reach well past the Latin cap line and baseline. */
const TALL_SCRIPT_PATTERN = /[\u0600-\u0E7F\u3040-\uD83E]/;
const TALL_SCRIPT_OVERHANG_EM = 0.14;

/** The text between two typed line breaks. */
export interface Paragraph {
  role: LineRole;
  style: LineStyle;
  /** The font size, as a multiple of the title's. */
  scale: number;
  capHeightEm: number;
  /** Extra space above and below each line. */
  overhangEm: number;
  tokens: Token[];
}

export function measureParagraphs(
  props: TextProps,
  {subtitle, cell}: Template['layout'],
  maxWordEm: number,
  fonts: FontRegistry,
): Paragraph[] {
  const texts = props.text
    .normalize('NFC')
    .replace(/\t/g, ' ')
    .trimEnd()
    .split(/\r\n|[\n\r\v\f\u2028\u2029]/);
  const subtitleIndex = subtitle?.line === 'first' ? 0 : texts.length - 1;
  return texts.map((text, index) => {
    const override =
      texts.length > 1 && index === subtitleIndex ? subtitle : undefined;
    const style: LineStyle = {
      // Skia caches a failed lookup, so a family is never named before it has loaded.
      familyStack: fonts
        .listFamilyStack(override?.fontFamily ?? props.fontFamily, text)
        .filter(family => fonts.hasFamily(family)),
      isRtl: isRightToLeft(text),
      trackingEm: override?.tracking ?? props.trackingEm,
      cellEm: override ? 0 : cell,
    };
    const isUppercase = override?.uppercase ?? props.uppercase;
    const capital = fonts.findGlyph(style.familyStack, 'H');
    return {
      role: override ? 'subtitle' : 'title',
      style,
      scale: override?.scale ?? 1,
      capHeightEm: capital ? -capital.ink.y : DEFAULT_CAP_HEIGHT_EM,
      overhangEm: TALL_SCRIPT_PATTERN.test(text) ? TALL_SCRIPT_OVERHANG_EM : 0,
      tokens: measureTokens(
        isUppercase ? text.toUpperCase() : text,
        style,
        maxWordEm,
        fonts,
      ),
    };
  });
}
