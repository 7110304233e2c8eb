import {DEFAULT_FONT_FAMILY} from '@/data/fonts';
import type {Payload} from '@/engine/film/model';
import type {TextProps} from '@/engine/film/payloads/text';
import {memoizeByIdentity} from '@/utils/memoizeByIdentity';

export const DEFAULT_TEXT_PROPS: TextProps = {
  text: '',
  fontFamily: DEFAULT_FONT_FAMILY,
  sizePt: 120,
  colors: ['#FFFFFF'],
  presetId: null,
  revealUnit: 'none',
  staggerMs: 60,
};

/** Fills the fields that a text clip's payload omits. */
export const resolveTextProps = memoizeByIdentity(
  (payload: Payload): TextProps => ({...DEFAULT_TEXT_PROPS, ...payload}),
);
