import type {SkCanvas} from '@shopify/react-native-skia';
import {
  hasPerspective,
  invertMatrix3,
  multiplyMatrix3,
  type Matrix3,
} from '@/engine/geometry/matrix3';
import {ClipOp} from '@/engine/render/skiaEnums';
import type {DrawOp} from '@/engine/text/animate/drawOps';
import {IDENTITY_MATRIX} from '@/engine/text/motion/space';

/** Skia takes its slow perspective path for any matrix whose last row is not (0, 0, 1). */
function normalizeMatrix(matrix: Matrix3): Matrix3 {
  const w = matrix[8];
  return w !== 1 && !hasPerspective(matrix)
    ? matrix.map(value => value / w)
    : matrix;
}

/** Replaces `from`, the last matrix concatenated to the canvas, with `to`. */
function changeMatrix(canvas: SkCanvas, from: Matrix3, to: Matrix3): void {
  if (from === to) {
    return;
  }
  // A singular `from` has already emptied the clip.
  const inverse = from === IDENTITY_MATRIX ? null : invertMatrix3(from);
  canvas.concat(normalizeMatrix(inverse ? multiplyMatrix3(inverse, to) : to));
}

export function applyClipsAndMatrix(
  canvas: SkCanvas,
  {clips, matrix}: DrawOp,
): void {
  let currentMatrix = IDENTITY_MATRIX;
  for (let index = 0; index < clips.length; index++) {
    const clip = clips[index];
    changeMatrix(canvas, currentMatrix, clip.matrix);
    canvas.clipRect(clip.rect, ClipOp.Intersect, clip.isAntiAliased);
    currentMatrix = clip.matrix;
  }
  changeMatrix(canvas, currentMatrix, matrix);
}
