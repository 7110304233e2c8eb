import {expect, test} from '@jest/globals';
import fc from 'fast-check';
import {partitionRect} from '@/engine/geometry/partitionRect';

const SIDE = 8;
const BOUNDS = {x: 0, y: 0, width: SIDE, height: SIDE};

const span = fc
  .uniqueArray(fc.nat(SIDE), {minLength: 2, maxLength: 2})
  .map(([a, b]) => [Math.min(a, b), Math.abs(a - b)]);
const patch = fc
  .tuple(span, span)
  .map(([[x, width], [y, height]]) => ({x, y, width, height}));

/** For each cell, the number of rectangles that hold it. */
function countCovers(rects) {
  return Array.from({length: SIDE * SIDE}, (_, index) => {
    const [column, row] = [index % SIDE, Math.floor(index / SIDE)];
    return rects.filter(
      ({x, y, width, height}) =>
        column >= x && column < x + width && row >= y && row < y + height,
    ).length;
  });
}

test('each cell lies in exactly one rectangle, on the side that the patches decide', () => {
  fc.assert(
    fc.property(fc.array(patch, {maxLength: 5}), patches => {
      const {inside, outside} = partitionRect(BOUNDS, patches);
      const patched = countCovers(patches).map(Math.sign);
      expect(countCovers(inside)).toEqual(patched);
      expect(countCovers(outside)).toEqual(patched.map(count => 1 - count));
    }),
    {seed: 1},
  );
});
