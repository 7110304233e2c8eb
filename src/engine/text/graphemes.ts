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
