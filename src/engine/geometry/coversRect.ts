import {invertMatrix3, transformPoint, type Matrix3} from './matrix3';
import {NEAR_PLANE_W} from './projectBounds';
import {getCorners, outsetRect, type Rect} from './rect';

const COVERAGE_TOLERANCE = 0.01;

/** Whether `matrix` has no perspective, and leaves its plane in front of the lens. */
export function facesLens(matrix: Matrix3): boolean {
  return matrix[6] === 0 && matrix[7] === 0 && matrix[8] > NEAR_PLANE_W;
}

/** Whether `cover`, transformed by a `matrix` that faces the lens, holds the whole of `target`. */
export function coversRect(
  cover: Rect,
  matrix: Matrix3,
  target: Rect,
): boolean {
  const toCover = facesLens(matrix) && invertMatrix3(matrix);
  if (!toCover) {
    return false;
  }
  const {
    x: left,
    y: top,
    width,
    height,
  } = outsetRect(cover, COVERAGE_TOLERANCE);
  return getCorners(target).every(corner => {
    const {x, y} = transformPoint(toCover, corner);
    return x >= left && x <= left + width && y >= top && y <= top + height;
  });
}
