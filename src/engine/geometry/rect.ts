export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

export function createCenteredRect({width, height}: Size): Rect {
  return {x: -width / 2, y: -height / 2, width, height};
}

/** Clockwise from the top left. */
export function getCorners({x, y, width, height}: Rect): Point[] {
  return [
    {x, y},
    {x: x + width, y},
    {x: x + width, y: y + height},
    {x, y: y + height},
  ];
}

/** The largest factor at which `content` fits whole inside `container`. */
export function getFitScale(content: Size, container: Size): number {
  return Math.min(
    container.width / content.width,
    container.height / content.height,
  );
}

export function getBoundingBox(points: readonly Point[]): Rect {
  const xs = points.map(point => point.x);
  const ys = points.map(point => point.y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return {x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y};
}

/** Returns null when the rectangles share no area. */
export function intersectRects(a: Rect, b: Rect): Rect | null {
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  const width = Math.min(a.x + a.width, b.x + b.width) - x;
  const height = Math.min(a.y + a.height, b.y + b.height) - y;
  return width > 0 && height > 0 ? {x, y, width, height} : null;
}

export function outsetRect({x, y, width, height}: Rect, margin: number): Rect {
  return {
    x: x - margin,
    y: y - margin,
    width: width + 2 * margin,
    height: height + 2 * margin,
  };
}

/** Scales about the origin. */
export function scaleRect({x, y, width, height}: Rect, factor: number): Rect {
  return {
    x: x * factor,
    y: y * factor,
    width: width * factor,
    height: height * factor,
  };
}
