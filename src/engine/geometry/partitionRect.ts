import type {Rect} from './rect';

export interface Partition {
  /** Covers the union of the patches. */
  inside: Rect[];
  /** Covers the rest. */
  outside: Rect[];
}

/** Cuts `bounds` into rectangles that do not overlap. `patches` lie within it, and may overlap. */
export function partitionRect(
  bounds: Rect,
  patches: readonly Rect[],
): Partition {
  const partition: Partition = {inside: [], outside: []};
  const leftToRight = [...patches].sort((a, b) => a.x - b.x);
  const rowEdges = [
    ...new Set([bounds, ...patches].flatMap(({y, height}) => [y, y + height])),
  ].sort((a, b) => a - b);

  rowEdges.slice(1).forEach((bottom, index) => {
    const y = rowEdges[index];
    let x = bounds.x;
    function extendTo(right: number, rects: Rect[]): void {
      if (right > x) {
        rects.push({x, y, width: right - x, height: bottom - y});
        x = right;
      }
    }
    for (const patch of leftToRight) {
      if (patch.y <= y && patch.y + patch.height >= bottom) {
        extendTo(patch.x, partition.outside);
        extendTo(patch.x + patch.width, partition.inside);
      }
    }
    extendTo(bounds.x + bounds.width, partition.outside);
  });
  return partition;
}
