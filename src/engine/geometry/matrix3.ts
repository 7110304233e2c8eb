import {toRadians} from '@/utils/math';
import type {Point} from './rect';

/** A row-major 3×3 homography, as `SkCanvas.concat` takes it. */
export type Matrix3 = number[];

/** Scales, then rotates clockwise by `degrees`, then translates. */
export function createPlacementMatrix(
  x: number,
  y: number,
  scaleX: number,
  scaleY: number,
  degrees: number,
): Matrix3 {
  const radians = toRadians(degrees);
  const cos = Math.cos(radians);
  const sin = Math.sin(radians);
  // prettier-ignore
  return [
    cos * scaleX, -sin * scaleY, x,
    sin * scaleX, cos * scaleY, y,
    0, 0, 1,
  ];
}

/** The result applies `b` first, then `a`. */
export function multiplyMatrix3(a: Matrix3, b: Matrix3): Matrix3 {
  const product: Matrix3 = [];
  for (let row = 0; row < 9; row += 3) {
    for (let column = 0; column < 3; column++) {
      product.push(
        a[row] * b[column] +
          a[row + 1] * b[column + 3] +
          a[row + 2] * b[column + 6],
      );
    }
  }
  return product;
}

/** Returns null for a singular matrix. */
export function invertMatrix3(m: Matrix3): Matrix3 | null {
  const adjugate = [
    m[4] * m[8] - m[5] * m[7],
    m[2] * m[7] - m[1] * m[8],
    m[1] * m[5] - m[2] * m[4],
    m[5] * m[6] - m[3] * m[8],
    m[0] * m[8] - m[2] * m[6],
    m[2] * m[3] - m[0] * m[5],
    m[3] * m[7] - m[4] * m[6],
    m[1] * m[6] - m[0] * m[7],
    m[0] * m[4] - m[1] * m[3],
  ];
  const determinant =
    m[0] * adjugate[0] + m[1] * adjugate[3] + m[2] * adjugate[6];
  return Math.abs(determinant) < 1e-12
    ? null
    : adjugate.map(value => value / determinant);
}

export function transformPoint(m: Matrix3, {x, y}: Point): Point {
  const w = m[6] * x + m[7] * y + m[8];
  return {
    x: (m[0] * x + m[1] * y + m[2]) / w,
    y: (m[3] * x + m[4] * y + m[5]) / w,
  };
}

export function hasPerspective(m: Matrix3): boolean {
  return m[6] !== 0 || m[7] !== 0;
}

/** How much `m` enlarges the longer of its two axes, at the origin. */
export function getMaxScale(m: Matrix3): number {
  return (
    Math.max(Math.hypot(m[0], m[3]), Math.hypot(m[1], m[4])) / Math.abs(m[8])
  );
}

/** Whether `m` maps every upright rectangle to an upright rectangle. */
export function isAxisAligned(m: Matrix3): boolean {
  return (
    !hasPerspective(m) &&
    ((m[1] === 0 && m[3] === 0) || (m[0] === 0 && m[4] === 0))
  );
}
