import {clamp} from '@/utils/math';
import type {Point} from './rect';

export function addPoints(a: Point, b: Point): Point {
  return {x: a.x + b.x, y: a.y + b.y};
}

export function subtractPoints(a: Point, b: Point): Point {
  return {x: a.x - b.x, y: a.y - b.y};
}

export function scalePoint({x, y}: Point, factor: number): Point {
  return {x: x * factor, y: y * factor};
}

export function getMidpoint(a: Point, b: Point): Point {
  return scalePoint(addPoints(a, b), 0.5);
}

export function getDistance(a: Point, b: Point): number {
  return Math.hypot(b.x - a.x, b.y - a.y);
}

/** The direction from `from` to `to`, in degrees clockwise from the x axis. */
export function getDirectionDegrees(from: Point, to: Point): number {
  return (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
}

/** The distance from `point` to a convex polygon of either winding; 0 inside it. */
export function getDistanceToPolygon(
  point: Point,
  corners: readonly Point[],
): number {
  let distance = Infinity;
  let sideSum = 0;
  corners.forEach((corner, index) => {
    const edge = subtractPoints(corners[(index + 1) % corners.length], corner);
    const offset = subtractPoints(point, corner);
    const progress =
      (offset.x * edge.x + offset.y * edge.y) /
      (edge.x ** 2 + edge.y ** 2 || 1);
    distance = Math.min(
      distance,
      getDistance(offset, scalePoint(edge, clamp(progress, 0, 1))),
    );
    sideSum += Math.sign(edge.x * offset.y - edge.y * offset.x);
  });
  return Math.abs(sideSum) === corners.length ? 0 : distance;
}
