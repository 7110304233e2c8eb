import type {ShapeProps} from '@/engine/film/payloads/shape';
import type {Point} from '@/engine/geometry/rect';
import {lerp} from '@/utils/math';

/** Alternating tips and notches, clockwise from the top, on the ellipse that fits the shape's box. */
function listStarVertices({
  width,
  height,
  points,
  innerRatio,
}: ShapeProps): Point[] {
  return Array.from({length: points * 2}, (_, index) => {
    const angle = (index * Math.PI) / points;
    const radius = index % 2 === 0 ? 0.5 : innerRatio / 2;
    return {
      x: Math.sin(angle) * radius * width,
      y: -Math.cos(angle) * radius * height,
    };
  });
}

/** The point `distance` from `vertex` toward `neighbor`, and at most halfway. */
function moveToward(vertex: Point, neighbor: Point, distance: number): Point {
  const edgeLength = Math.hypot(neighbor.x - vertex.x, neighbor.y - vertex.y);
  const progress = edgeLength === 0 ? 0 : Math.min(0.5, distance / edgeLength);
  return {
    x: lerp(vertex.x, neighbor.x, progress),
    y: lerp(vertex.y, neighbor.y, progress),
  };
}

function formatPoint({x, y}: Point): string {
  return `${x.toFixed(3)} ${y.toFixed(3)}`;
}

/** SVG path data of a star with rounded corners. */
export function createStarPathData(props: ShapeProps): string {
  const vertices = listStarVertices(props);
  const segments = vertices.map((vertex, index) => {
    const entry = moveToward(
      vertex,
      vertices[(index + vertices.length - 1) % vertices.length],
      props.cornerRadius,
    );
    const exit = moveToward(
      vertex,
      vertices[(index + 1) % vertices.length],
      props.cornerRadius,
    );
    const corner =
      props.cornerRadius > 0
        ? `Q${formatPoint(vertex)} ${formatPoint(exit)}`
        : '';
    return `${index === 0 ? 'M' : 'L'}${formatPoint(entry)}${corner}`;
  });
  return `${segments.join('')}Z`;
}
