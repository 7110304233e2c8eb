import type {Matrix3} from './matrix3';

/**
 * A row-major 4×4 matrix. Skia's canvas keeps only 3×3 of it on the phone, so
 * 3D transforms are composed here and flattened once.
 */
export type Matrix4 = number[];

/** The result applies `b` first, then `a`. */
export function multiplyMatrix4(a: Matrix4, b: Matrix4): Matrix4 {
  const product: Matrix4 = [];
  for (let row = 0; row < 16; row += 4) {
    for (let column = 0; column < 4; column++) {
      product.push(
        a[row] * b[column] +
          a[row + 1] * b[column + 4] +
          a[row + 2] * b[column + 8] +
          a[row + 3] * b[column + 12],
      );
    }
  }
  return product;
}

/** The homography that `m` applies to the plane z = 0. */
export function flattenMatrix4(m: Matrix4): Matrix3 {
  return [m[0], m[1], m[3], m[4], m[5], m[7], m[12], m[13], m[15]];
}
