import {
  addPoints,
  getDistance,
  getMidpoint,
  scalePoint,
  subtractPoints,
} from '@/engine/geometry/point';
import {
  getFitScale,
  type Point,
  type Rect,
  type Size,
} from '@/engine/geometry/rect';

const ROTATION_STEM_PT = 26;
export const ROTATION_HANDLE_RADIUS_PT = 9;

/** Lengths are in points, from the top left of the area around the canvas. */
export interface CanvasLayout {
  area: Size;
  frame: Rect;
  pointsPerPixel: number;
}

export function getCanvasLayout(
  area: Size,
  frameSize: Size,
  marginPt: number,
): CanvasLayout {
  const pointsPerPixel = Math.max(
    0,
    getFitScale(frameSize, {
      width: area.width - 2 * marginPt,
      height: area.height - 2 * marginPt,
    }),
  );
  const width = Math.round(frameSize.width * pointsPerPixel);
  const height = Math.round(frameSize.height * pointsPerPixel);
  const x = Math.round((area.width - width) / 2);
  const y = Math.round((area.height - height) / 2);
  return {area, frame: {x, y, width, height}, pointsPerPixel};
}

function getFrameCenter({frame}: CanvasLayout): Point {
  return {x: frame.x + frame.width / 2, y: frame.y + frame.height / 2};
}

export function toAreaPoint(layout: CanvasLayout, framePoint: Point): Point {
  return addPoints(
    getFrameCenter(layout),
    scalePoint(framePoint, layout.pointsPerPixel),
  );
}

export function toFramePoint(layout: CanvasLayout, areaPoint: Point): Point {
  return scalePoint(
    subtractPoints(areaPoint, getFrameCenter(layout)),
    1 / layout.pointsPerPixel,
  );
}

/** The stem of the rotation handle, on the first side of the box where the handle is on screen. */
export function findRotationStem(
  {area}: CanvasLayout,
  corners: readonly Point[],
): {base: Point; tip: Point} | undefined {
  const center = getMidpoint(corners[0], corners[2]);
  return corners
    .map((corner, index) => {
      const base = getMidpoint(corner, corners[(index + 1) % corners.length]);
      const stem = scalePoint(
        subtractPoints(base, center),
        ROTATION_STEM_PT / getDistance(base, center),
      );
      return {base, tip: addPoints(base, stem)};
    })
    .find(
      ({tip: {x, y}}) =>
        Math.min(x, y, area.width - x, area.height - y) >=
        ROTATION_HANDLE_RADIUS_PT,
    );
}
