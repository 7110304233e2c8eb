import {splitGraphemes} from 'unicode-segmenter/grapheme';

/** Whether `text` has more than `maxCount` graphemes. Stops counting at the limit. */
export function exceedsLetterCount(text: string, maxCount: number): boolean {
  if (text.length <= maxCount) {
    return false;
  }
  const graphemes = splitGraphemes(text);
  for (let count = 0; count <= maxCount; count++) {
    if (graphemes.next().done) {
      return false;
    }
  }
  return true;
}

const LAM_PATTERN = /^\u0644/;
const ALEF_PATTERN = /^[\u0622\u0623\u0625\u0627]/;
const BLANK_PATTERN = /^[\s\u200B\u200E\u200F]+$/;
export const IDEOGRAPH_PATTERN = /[\u3000-\u30FF\u3400-\u9FFF\uFF01-\uFF60]/;
export const EMOJI_PATTERN =
  /[\u{1F000}-\u{1FAFF}\u2300-\u23FF\u2600-\u27BF\u2B50]|\uFE0F/u;
const RTL_LETTER_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const LTR_LETTER_PATTERN = /[A-Za-z\u00C0-\u058F\u0904-\u1FFF\u3040-\uD7FF]/;

/** Graphemes, except that the Arabic lam-alef ligature is one letter. */
export function splitLetters(text: string): string[] {
  const letters: string[] = [];
  let previous = '';
  for (const grapheme of splitGraphemes(text)) {
    if (LAM_PATTERN.test(previous) && ALEF_PATTERN.test(grapheme)) {
      letters[letters.length - 1] += grapheme;
    } else {
      letters.push(grapheme);
    }
    previous = grapheme;
  }
  return letters;
}

export function isBlank(letter: string): boolean {
  return BLANK_PATTERN.test(letter);
}

export function isEmoji(letter: string): boolean {
  return EMOJI_PATTERN.test(letter);
}

/** Whether the first strongly directional letter of `text` reads right to left. */
export function isRightToLeft(text: string): boolean {
  const rtlIndex = text.search(RTL_LETTER_PATTERN);
  return rtlIndex >= 0 && !LTR_LETTER_PATTERN.test(text.slice(0, rtlIndex));
}
