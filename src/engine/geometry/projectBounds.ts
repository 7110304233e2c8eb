import {lerp} from '@/utils/math';
import {transformPoint, type Matrix3} from './matrix3';
import {getBoundingBox, getCorners, type Point, type Rect} from './rect';

/** The homogeneous w below which a point counts as behind the lens. */
export const NEAR_PLANE_W = 0.01;

/** The bounding box of `rect` under `matrix`, without the part behind the lens. Null when none of it is in front. */
export function projectBounds(rect: Rect, matrix: Matrix3): Rect | null {
  const corners = getCorners(rect);
  const distances = corners.map(
    ({x, y}) => matrix[6] * x + matrix[7] * y + matrix[8] - NEAR_PLANE_W,
  );
  const vertices: Point[] = [];
  corners.forEach((corner, index) => {
    const nextIndex = (index + 1) % corners.length;
    if (distances[index] >= 0) {
      vertices.push(corner);
    }
    if (distances[index] * distances[nextIndex] < 0) {
      const progress =
        distances[index] / (distances[index] - distances[nextIndex]);
      vertices.push({
        x: lerp(corner.x, corners[nextIndex].x, progress),
        y: lerp(corner.y, corners[nextIndex].y, progress),
      });
    }
  });
  return vertices.length === 0
    ? null
    : getBoundingBox(vertices.map(vertex => transformPoint(matrix, vertex)));
}
