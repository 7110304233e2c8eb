import {splitGraphemes} from 'unicode-segmenter/grapheme';
import {exceedsLetterCount} from '@/engine/text/graphemes';
import {LIMITS} from './constants';

/** Returns the reason that `name` is refused, worded for the user, or null. */
export function validateProjectName(name: string): string | null {
  if (name.trim() === '') {
    return 'Give your film a name.';
  }
  return exceedsLetterCount(name.trim(), LIMITS.nameLength)
    ? `Use ${LIMITS.nameLength} characters or fewer.`
    : null;
}

/** Returns "Untitled N" with the lowest N that is not in `existingNames`. */
export function suggestProjectName(existingNames: readonly string[]): string {
  const takenNames = new Set(existingNames);
  let number = 1;
  while (takenNames.has(`Untitled ${number}`)) {
    number++;
  }
  return `Untitled ${number}`;
}

/** Appends " copy", shortening `name` where the result would be too long. */
export function createCopyName(name: string): string {
  const suffix = ' copy';
  const letters = [...splitGraphemes(name)].slice(
    0,
    LIMITS.nameLength - suffix.length,
  );
  return letters.join('').trimEnd() + suffix;
}
