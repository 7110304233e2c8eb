import {evaluateProperty} from '@/engine/film/animation';
import type {Clip} from '@/engine/film/model';
import {invertMatrix3, transformPoint} from '@/engine/geometry/matrix3';
import {addPoints, getDistance, subtractPoints} from '@/engine/geometry/point';
import {getBoundingBox, type Point} from '@/engine/geometry/rect';
import type {PropertyValues} from './keyframes';
import type {LayerOutline} from './layerOutline';
import {SNAP_DISTANCE_PT, findSnap} from './snapping';

// Turns canvas gestures into property values. Points are in the frame, in project pixels.

const AXES = ['x', 'y'] as const;
type Axis = (typeof AXES)[number];

const MIN_SCALE = 0.02;
const ROTATION_STEP_DEGREES = 45;
const ROTATION_SNAP_DEGREES = 3;

export interface CanvasSnapping {
  targets: Record<Axis, number[]>;
  pointsPerPixel: number;
}

export interface LayerTransform {
  values: PropertyValues;
  /** The lines and the angle that the gesture has snapped to. */
  snapped: Partial<Record<Axis | 'rotation', number>>;
}

/** Both edges and the centre of the bounding box of `corners`. */
function listAlignments(corners: readonly Point[], axis: Axis): number[] {
  const box = getBoundingBox(corners);
  const length = axis === 'x' ? box.width : box.height;
  return [0.5, 0, 1].map(fraction => box[axis] + length * fraction);
}

/** `polygons` are the frame and the other layers. */
export function createCanvasSnapping(
  polygons: readonly Point[][],
  pointsPerPixel: number,
): CanvasSnapping {
  const [x, y] = AXES.map(axis =>
    polygons.flatMap(corners => listAlignments(corners, axis)),
  );
  return {targets: {x, y}, pointsPerPixel};
}

export function getPosition(clip: Clip, clipFrame: number): Point {
  return {
    x: evaluateProperty(clip, 'posX', clipFrame),
    y: evaluateProperty(clip, 'posY', clipFrame),
  };
}

/** The point around which the layer scales and rotates. */
export function getAnchor({layer}: LayerOutline): Point {
  return transformPoint(layer.matrix, {x: 0, y: 0});
}

export function unprojectPoint(
  {planeMatrix}: LayerOutline,
  point: Point,
): Point {
  const inverse = invertMatrix3(planeMatrix);
  return inverse ? transformPoint(inverse, point) : point;
}

/** Moves the layer so that its point at `from` arrives at `to`. */
export function resolveMove(
  outline: LayerOutline,
  from: Point,
  to: Point,
  snapping: CanvasSnapping | null,
): LayerTransform {
  const getPlaneOffset = (point: Point): Point =>
    subtractPoints(
      unprojectPoint(outline, point),
      unprojectPoint(outline, from),
    );
  const rawOffset = getPlaneOffset(to);
  const corners = outline.corners.map(corner =>
    transformPoint(
      outline.planeMatrix,
      addPoints(unprojectPoint(outline, corner), rawOffset),
    ),
  );
  const [snapX, snapY] = AXES.map(
    axis =>
      snapping &&
      findSnap(
        listAlignments(corners, axis),
        snapping.targets[axis],
        snapping.pointsPerPixel,
      ),
  );
  const position = addPoints(
    getPosition(outline.layer.clip, outline.layer.clipFrame),
    getPlaneOffset(
      addPoints(to, {x: snapX?.offset ?? 0, y: snapY?.offset ?? 0}),
    ),
  );
  return {
    values: {posX: roundValue(position.x), posY: roundValue(position.y)},
    snapped: {x: snapX?.target, y: snapY?.target},
  };
}

/** The factor by which the distance between two points has grown, measured in the layer's plane. */
export function getScaleFactor(
  outline: LayerOutline,
  from: readonly [Point, Point],
  to: readonly [Point, Point],
): number {
  const [fromDistance, toDistance] = [from, to].map(([a, b]) =>
    getDistance(unprojectPoint(outline, a), unprojectPoint(outline, b)),
  );
  return toDistance / Math.max(1, fromDistance);
}

/** Scales the layer by about `factor`, so that its nearest edge snaps. */
export function resolveScale(
  outline: LayerOutline,
  factor: number,
  snapping: CanvasSnapping | null,
): LayerTransform {
  const anchor = getAnchor(outline);
  const candidates = AXES.flatMap(axis =>
    listAlignments(outline.corners, axis)
      .slice(1)
      .flatMap(edge => {
        const extent = edge - anchor[axis];
        const snap =
          snapping &&
          findSnap(
            [anchor[axis] + extent * factor],
            snapping.targets[axis],
            snapping.pointsPerPixel,
          );
        return snap
          ? {axis, target: snap.target, change: snap.offset / extent}
          : [];
      }),
  );
  // The edge of a very small layer would otherwise snap onto its own centre.
  const [nearest] = candidates
    .filter(({change}) => Math.abs(change) < factor / 2)
    .sort((a, b) => Math.abs(a.change) - Math.abs(b.change));
  const scale = evaluateProperty(
    outline.layer.clip,
    'scale',
    outline.layer.clipFrame,
  );
  return {
    values: {
      scale: Math.max(
        MIN_SCALE,
        roundValue(scale * (factor + (nearest?.change ?? 0))),
      ),
    },
    snapped: nearest ? {[nearest.axis]: nearest.target} : {},
  };
}

/** Turns the layer by about `degrees`, snapping to multiples of 45°. */
export function resolveRotation(
  {layer}: LayerOutline,
  degrees: number,
  snapping: CanvasSnapping | null,
): LayerTransform {
  const rotation =
    evaluateProperty(layer.clip, 'rotation', layer.clipFrame) + degrees;
  const nearestStep =
    Math.round(rotation / ROTATION_STEP_DEGREES) * ROTATION_STEP_DEGREES;
  const snap =
    snapping &&
    findSnap(
      [rotation],
      [nearestStep],
      SNAP_DISTANCE_PT / ROTATION_SNAP_DEGREES,
    );
  return {
    values: {rotation: roundValue(snap?.target ?? rotation)},
    snapped: {rotation: snap?.target},
  };
}

/** Removes floating-point noise, so that a snapped value is exact. */
function roundValue(value: number): number {
  // Adding 0 converts -0 to 0.
  return Math.round(value * 1e6) / 1e6 + 0;
}
