import type {FontRegistry} from '@/engine/text/FontRegistry';
import {
  IDEOGRAPH_PATTERN,
  isBlank,
  splitLetters,
} from '@/engine/text/graphemes';
import {groupAdjacent} from './groupAdjacent';
import {shapeLine, type LineStyle} from './shapeLine';

const CLOSING_PUNCTUATION_PATTERN =
  /[.,!?)\u3001\u3002\u300D\u300F\u30FC\uFF01\uFF09\uFF0C\uFF1F]/;
const NO_BREAK_SPACE_PATTERN = /[\u00A0\u2007\u202F]/;
/** A longer word may break at any letter, as Thai and web addresses need. */
const MAX_UNBROKEN_LETTER_COUNT = 24;
const MAX_BALANCED_LINE_COUNT = 6;
const BALANCE_STEP_COUNT = 8;

/** Letters between two break opportunities. */
export interface Token {
  letters: string[];
  widthEm: number;
  isSpace: boolean;
}

function canBreakBetween(previous: string, next: string): boolean {
  if (NO_BREAK_SPACE_PATTERN.test(previous + next)) {
    return previous === ' ' || next === ' ';
  }
  if (isBlank(previous) || isBlank(next)) {
    return true;
  }
  return (
    (previous === '-' || IDEOGRAPH_PATTERN.test(previous + next)) &&
    !CLOSING_PUNCTUATION_PATTERN.test(next)
  );
}

/** Splits one paragraph into measured tokens. A word wider than `maxWordEm` becomes one token per letter. */
export function measureTokens(
  text: string,
  style: LineStyle,
  maxWordEm: number,
  fonts: FontRegistry,
): Token[] {
  const tokensByText = new Map<string, Token>();
  function measureToken(letters: string[]): Token {
    const tokenText = letters.join('');
    const token = tokensByText.get(tokenText) ?? {
      letters,
      widthEm: shapeLine(letters, style, fonts).widthEm + style.trackingEm,
      isSpace: isBlank(tokenText),
    };
    tokensByText.set(tokenText, token);
    return token;
  }

  return groupAdjacent(
    splitLetters(text),
    (a, b) => !canBreakBetween(a, b),
  ).flatMap(letters => {
    const word =
      letters.length <= MAX_UNBROKEN_LETTER_COUNT && measureToken(letters);
    return word && word.widthEm <= maxWordEm
      ? word
      : letters.map(letter => measureToken([letter]));
  });
}

export interface WrappedLine {
  /** The token range, without the spaces at a break. */
  startIndex: number;
  endIndex: number;
  widthEm: number;
}

/** Fills each line in turn. There is always at least one line. */
export function wrapTokens(
  tokens: readonly Token[],
  maxWidthEm: number,
): WrappedLine[] {
  let line: WrappedLine = {startIndex: 0, endIndex: 0, widthEm: 0};
  const lines = [line];
  let spaceEm = 0;
  tokens.forEach(({widthEm, isSpace}, index) => {
    if (isSpace) {
      spaceEm += widthEm;
      return;
    }
    if (line.endIndex > 0 && line.widthEm + spaceEm + widthEm > maxWidthEm) {
      line = {startIndex: index, endIndex: index, widthEm: 0};
      lines.push(line);
      spaceEm = 0;
    }
    line.endIndex = index + 1;
    line.widthEm += spaceEm + widthEm;
    spaceEm = 0;
  });
  return lines;
}

/** As many lines as `wrapTokens` gives, at the narrowest width that holds them, so that no word is left alone. */
export function wrapBalanced(
  tokens: readonly Token[],
  maxWidthEm: number,
): WrappedLine[] {
  let lines = wrapTokens(tokens, maxWidthEm);
  if (lines.length === 1 || lines.length > MAX_BALANCED_LINE_COUNT) {
    return lines;
  }
  let lowEm = 0;
  let highEm = maxWidthEm;
  for (let step = 0; step < BALANCE_STEP_COUNT; step++) {
    const middleEm = (lowEm + highEm) / 2;
    const candidate = wrapTokens(tokens, middleEm);
    if (candidate.length === lines.length) {
      lines = candidate;
      highEm = middleEm;
    } else {
      lowEm = middleEm;
    }
  }
  return lines;
}
