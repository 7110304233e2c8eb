import type {Point, Rect} from '@/engine/geometry/rect';

/** The bounding box of `rects`, or an empty rectangle at the origin. */
export function uniteRects(rects: readonly Rect[]): Rect {
  if (rects.length === 0) {
    return {x: 0, y: 0, width: 0, height: 0};
  }
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const {x, y, width, height} of rects) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x + width);
    bottom = Math.max(bottom, y + height);
  }
  return {x: left, y: top, width: right - left, height: bottom - top};
}

export function padRect(rect: Rect, padX: number, padY: number): Rect {
  return {
    x: rect.x - padX,
    y: rect.y - padY,
    width: rect.width + 2 * padX,
    height: rect.height + 2 * padY,
  };
}

export function getPointInRect(
  rect: Rect,
  xFraction = 0.5,
  yFraction = 0.5,
): Point {
  return {
    x: rect.x + rect.width * xFraction,
    y: rect.y + rect.height * yFraction,
  };
}
