import {DEFAULT_FONT_FAMILY} from '@/data/fonts';
import type {Payload} from '@/engine/film/model';
import {textPropsSchema, type TextProps} from '@/engine/film/payloads/text';
import {memoizeByIdentity} from '@/utils/memoizeByIdentity';
import {isBlank, splitLetters} from './graphemes';
import {findTextPreset, getTextLook, type TextLook} from './presets';

const DEFAULT_TEXT_PROPS: TextProps = {
  text: '',
  fontFamily: DEFAULT_FONT_FAMILY,
  sizePt: 120,
  colors: ['#FFFFFF'],
  presetId: null,
  revealUnit: 'none',
  staggerMs: 60,
  align: 'center',
  uppercase: false,
  trackingEm: 0,
  lineHeightEm: 1.2,
  outlineEm: 0,
  outlineColor: '#000000',
  shadowOpacity: 0,
  shadowBlurEm: 0.06,
  shadowOffsetEm: 0.03,
  shadowColor: '#000000',
};

/** A preset's own stagger shrinks so that the last unit of a long text starts by this time. */
const MAX_PRESET_REVEAL_MS = 1200;
const MIN_LETTERS_PER_LINE = 5;

const presetPropsSchema = textPropsSchema.strict();

/** The props of `look` before a clip overrides any. */
export const getLookProps = memoizeByIdentity((look: TextLook): TextProps =>
  presetPropsSchema.parse({
    ...DEFAULT_TEXT_PROPS,
    ...look.props,
    colors: Object.values(look.colors),
  }),
);

/** Wrapping needs fonts, so the count of lines is a high estimate. */
function estimateUnitCount({text, revealUnit}: TextProps): number {
  const letterCount = splitLetters(text).filter(
    letter => !isBlank(letter),
  ).length;
  const wordCount = text.trim().split(/\s+/).length;
  if (revealUnit === 'line') {
    return Math.max(
      text.split('\n').length,
      Math.min(wordCount, letterCount / MIN_LETTERS_PER_LINE),
    );
  }
  return revealUnit === 'letter' ? letterCount : wordCount;
}

/** Fills the fields that a text clip's payload omits: from its preset, or else from the defaults. */
export const resolveTextProps = memoizeByIdentity(
  (payload: Payload): TextProps => {
    const lookProps = getLookProps(getTextLook(payload));
    const props: TextProps = {...lookProps, ...payload};
    props.colors = [
      ...props.colors,
      ...lookProps.colors.slice(props.colors.length),
    ];
    if (payload.staggerMs === undefined && findTextPreset(props.presetId)) {
      const stepCount = Math.max(1, estimateUnitCount(props) - 1);
      const fittedMs = MAX_PRESET_REVEAL_MS / stepCount;
      props.staggerMs = Math.min(props.staggerMs, roundStaggerDown(fittedMs));
    }
    return props;
  },
);

/** Whole milliseconds, or hundredths below 1 ms. */
export function roundStaggerDown(staggerMs: number): number {
  return staggerMs < 1
    ? Math.floor(staggerMs * 100) / 100
    : Math.floor(staggerMs);
}
