import {invertMatrix3, type Matrix3} from '@/engine/geometry/matrix3';
import type {Rect, Size} from '@/engine/geometry/rect';
import type {PlannedLayer} from '@/engine/render/types';
import {getPointInRect} from '@/engine/text/boxes';
import type {Pose} from './pose';

const RADIANS_PER_DEGREE = Math.PI / 180;
/** A 50 mm lens on a 36 mm gate, as the resting default camera has. */
const LENS_DISTANCE_RATIO = 50 / 36;
/** Content nearer to the lens than this share of its distance is dropped. */
const NEAR_PLANE_W = 0.08;

export const IDENTITY_MATRIX: Matrix3 = [1, 0, 0, 0, 1, 0, 0, 0, 1];

/**
 * Maps (x, y, z, 1) to homogeneous coordinates in the layer's plane, as a 3×4
 * matrix: `matrix` holds the x, y and translation columns, and `depthAxis` the z column.
 */
export interface Space {
  matrix: Matrix3;
  depthAxis: number[];
}

/** The point about which a subject turns and scales, and the size of its em. */
export interface Pivot {
  x: number;
  y: number;
  z: number;
  em: number;
}

export function createPivot(
  box: Rect,
  [xFraction, yFraction, depthEm = 0]: readonly number[],
  em: number,
): Pivot {
  const {x, y} = getPointInRect(box, xFraction, yFraction);
  return {x, y, z: depthEm * em, em};
}

/** The layer's own space: seen by the film's camera, or else by a lens on the layer's axis. */
export function createLayerSpace(
  {projection, matrix}: PlannedLayer,
  frameSize: Size,
): Space {
  const inverse = projection && invertMatrix3(matrix);
  if (!projection || !inverse) {
    const distance =
      Math.max(frameSize.width, frameSize.height) * LENS_DISTANCE_RATIO;
    return {matrix: IDENTITY_MATRIX, depthAxis: [0, 0, 1 / distance]};
  }
  return {
    matrix: IDENTITY_MATRIX,
    depthAxis: [0, 3, 6].map(
      row =>
        inverse[row] * projection[2] +
        inverse[row + 1] * projection[6] +
        inverse[row + 2] * projection[14],
    ),
  };
}

/** Returns `space` itself for a zero offset. */
export function translateSpace(
  space: Space,
  x: number,
  y: number,
  z: number,
): Space {
  if (x === 0 && y === 0 && z === 0) {
    return space;
  }
  const {matrix: m, depthAxis} = space;
  // prettier-ignore
  const matrix = [
    m[0], m[1], m[0] * x + m[1] * y + depthAxis[0] * z + m[2],
    m[3], m[4], m[3] * x + m[4] * y + depthAxis[1] * z + m[5],
    m[6], m[7], m[6] * x + m[7] * y + depthAxis[2] * z + m[8],
  ];
  return {matrix, depthAxis};
}

/** Scales, skews, rotates about z, y and x, then moves, each by `amount` of `pose`. */
export function applyPose(
  parent: Space,
  pose: Readonly<Pose>,
  pivot: Pivot,
  amount = 1,
): Space {
  const offsetScale = pivot.em * amount;
  const moved = translateSpace(
    parent,
    pose.x * offsetScale,
    pose.y * offsetScale,
    pose.z * offsetScale,
  );
  const isPlanar = pose.rotateX === 0 && pose.rotateY === 0;
  const isUpright = pose.rotate === 0 && pose.skew === 0;
  if (
    isPlanar &&
    isUpright &&
    pose.scale === 1 &&
    pose.scaleX === 1 &&
    pose.scaleY === 1
  ) {
    return moved;
  }

  const angleScale = RADIANS_PER_DEGREE * amount;
  const scale = 1 + (pose.scale - 1) * amount;
  const scaleX = scale * (1 + (pose.scaleX - 1) * amount);
  const scaleY = scale * (1 + (pose.scaleY - 1) * amount);
  const cos = isUpright ? 1 : Math.cos(pose.rotate * angleScale);
  const sin = isUpright ? 0 : Math.sin(pose.rotate * angleScale);
  const shear = isUpright ? 0 : -Math.tan(pose.skew * angleScale);
  const cosX = isPlanar ? 1 : Math.cos(pose.rotateX * angleScale);
  const sinX = isPlanar ? 0 : Math.sin(pose.rotateX * angleScale);
  const cosY = isPlanar ? 1 : Math.cos(pose.rotateY * angleScale);
  const sinY = isPlanar ? 0 : Math.sin(pose.rotateY * angleScale);

  // Each row of the parent is multiplied by the factors in turn, outermost first.
  const matrix = moved.matrix.slice();
  const depthAxis = moved.depthAxis.slice();
  for (let row = 0, offset = 0; row < 3; row++, offset += 3) {
    const x = matrix[offset];
    const y = matrix[offset + 1];
    const z = depthAxis[row];
    const tiltedY = y * cosX - z * sinX;
    const tiltedZ = y * sinX + z * cosX;
    const turnedX = x * cosY + tiltedZ * sinY;
    const rolledX = turnedX * cos + tiltedY * sin;
    const finalX = rolledX * scaleX;
    const finalY = (tiltedY * cos - turnedX * sin + rolledX * shear) * scaleY;
    const finalZ = (tiltedZ * cosY - x * sinY) * scale;
    matrix[offset] = finalX;
    matrix[offset + 1] = finalY;
    matrix[offset + 2] +=
      (x - finalX) * pivot.x + (y - finalY) * pivot.y + (z - finalZ) * pivot.z;
    depthAxis[row] = finalZ;
  }
  return {matrix, depthAxis};
}

export function isOnlyMoved(m: Matrix3): boolean {
  return m[0] === 1 && m[1] === 0 && m[4] === 1 && m[8] === 1;
}

export function isInFrontOfLens(
  m: Matrix3,
  {x, y, width, height}: Rect,
): boolean {
  const nearestX = m[6] > 0 ? x : x + width;
  const nearestY = m[7] > 0 ? y : y + height;
  return m[6] * nearestX + m[7] * nearestY + m[8] > NEAR_PLANE_W;
}

/** Whether `m` shows its plane from behind. */
export function isMirrored(m: Matrix3): boolean {
  return (
    m[0] * (m[4] * m[8] - m[5] * m[7]) -
      m[1] * (m[3] * m[8] - m[5] * m[6]) +
      m[2] * (m[3] * m[7] - m[4] * m[6]) <
    0
  );
}
