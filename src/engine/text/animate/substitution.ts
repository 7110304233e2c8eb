import type {GlyphSet} from '@/engine/text/layout/GlyphStore';
import {groupAdjacent} from '@/engine/text/layout/groupAdjacent';
import type {Letter, Line} from '@/engine/text/layout/layOutText';
import {joinLetters} from '@/engine/text/layout/shapeLine';
import {getSignedRandom} from '@/engine/text/motion/curves';
import type {MotionClock} from '@/engine/text/motion/evaluateMotion';
import type {Piece} from '@/engine/text/scene/pieces';
import type {TextScene} from '@/engine/text/scene/textScene';
import {memoizeByIdentity} from '@/utils/memoizeByIdentity';

const SCRAMBLE_INTERVAL_MS = 60;
const DIGIT_PATTERN = /^\d$/;
const NUMBER_PART_PATTERN = /^[\d.,]$/;
const MAX_EXACT_DIGIT_COUNT = 15;

/** Each substitute is centred on the letter that it replaces, so nothing reflows. An empty one hides the letter. */
function substituteGlyphs(
  piece: Piece,
  {store}: TextScene,
  getSubstitute: (letter: Letter) => string,
): GlyphSet {
  const placedGlyphs = piece.letters.flatMap(letter => {
    const character = getSubstitute(letter);
    const glyph =
      letter.glyph && character
        ? store.findGlyph(letter.line, character)
        : null;
    if (!glyph || !letter.glyph) {
      return [];
    }
    const {fontSize, baseline} = letter.line;
    return {
      glyph,
      fontSize,
      x: letter.box.x + (letter.glyph.advance - glyph.advance) / 2,
      y: baseline,
    };
  });
  return {
    runs: store.createRuns(placedGlyphs),
    paragraphRuns: piece.glyphs.paragraphRuns,
  };
}

export function scrambleGlyphs(
  piece: Piece,
  scene: TextScene,
  clock: MotionClock,
): GlyphSet {
  const characters = scene.template.scrambleCharacters;
  const seed = clock.seed + Math.floor(clock.timeMs / SCRAMBLE_INTERVAL_MS);
  return substituteGlyphs(piece, scene, ({index}) =>
    characters.charAt(
      ((getSignedRandom(seed, index) + 1) / 2) * characters.length,
    ),
  );
}

const listNumbers = memoizeByIdentity((line: Line) =>
  groupAdjacent(
    line.letters.filter(letter => NUMBER_PART_PATTERN.test(letter.text)),
    (a, b) => a.index + 1 === b.index && a.wordIndex === b.wordIndex,
  ),
);

/** Shows each number of a title at `fraction` of its value, without leading zeros. */
export function countGlyphs(
  piece: Piece,
  scene: TextScene,
  fraction: number,
): GlyphSet {
  const substitutes = new Map<Letter, string>();
  for (const letters of listNumbers(piece.line)) {
    const digits = letters
      .filter(letter => DIGIT_PATTERN.test(letter.text))
      .slice(0, MAX_EXACT_DIGIT_COUNT);
    const value = Math.round(
      Number(joinLetters(digits)) * Math.max(0, fraction),
    );
    const shownDigits = String(value).padStart(digits.length, '0');
    digits.forEach((letter, index) =>
      substitutes.set(letter, shownDigits[index]),
    );
    const firstShownIndex = letters.findIndex(
      (letter, index) =>
        (substitutes.get(letter) ?? '0') !== '0' ||
        letter === digits[digits.length - 1] ||
        letters[index + 1]?.text === '.',
    );
    letters
      .slice(0, Math.max(0, firstShownIndex))
      .forEach(letter => substitutes.set(letter, ''));
  }
  return substituteGlyphs(
    piece,
    scene,
    letter => substitutes.get(letter) ?? letter.text,
  );
}
