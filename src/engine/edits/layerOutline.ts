import type {Project} from '@/engine/film/model';
import {framesToMs} from '@/engine/film/time';
import {
  createPlacementMatrix,
  invertMatrix3,
  multiplyMatrix3,
  transformPoint,
  type Matrix3,
} from '@/engine/geometry/matrix3';
import {getDistanceToPolygon} from '@/engine/geometry/point';
import {getCorners, type Point} from '@/engine/geometry/rect';
import {findPainter} from '@/engine/render/layers/painters';
import {planLayer} from '@/engine/render/planLayer';
import type {MeasureContext, PlannedLayer} from '@/engine/render/types';

/** Where a layer is in the frame, in project pixels from the centre. */
export interface LayerOutline {
  layer: PlannedLayer;
  /** The content box, which the camera can make any convex quadrilateral. */
  corners: Point[];
  /** From the plane in which the clip's position is measured to the frame. The identity for a flat layer. */
  planeMatrix: Matrix3;
}

/** Returns null for a layer that has no picture, or that reaches behind the lens. */
export function measureOutline(
  project: Project,
  layer: PlannedLayer,
  context: MeasureContext,
): LayerOutline | null {
  const {clip, lane, clipFrame, matrix} = layer;
  const painter = findPainter(clip.kind);
  if (!painter) {
    return null;
  }
  const corners = getCorners(
    context.resources.runInScope(() =>
      painter.getContentBounds(layer, context),
    ),
  );
  if (
    corners.some(({x, y}) => matrix[6] * x + matrix[7] * y + matrix[8] <= 0)
  ) {
    return null;
  }
  const timeMs = framesToMs(clip.startFrame + clipFrame, project.fps);
  const flatInverse = invertMatrix3(
    planLayer(project, lane, clip, timeMs).matrix,
  );
  return {
    layer,
    corners: corners.map(corner => transformPoint(matrix, corner)),
    planeMatrix: flatInverse
      ? multiplyMatrix3(matrix, flatInverse)
      : createPlacementMatrix(0, 0, 1, 1, 0),
  };
}

/** The top unlocked layer within `tolerance` of `point`. Overlays and transparent layers yield to any other. */
export function findOutlineAt(
  outlines: readonly LayerOutline[],
  point: Point,
  tolerance: number,
): LayerOutline | undefined {
  const hits = outlines
    .filter(
      ({layer, corners}) =>
        !layer.lane.locked && getDistanceToPolygon(point, corners) <= tolerance,
    )
    .reverse();
  return (
    hits.find(
      ({layer}) => layer.clip.kind !== 'overlay' && layer.opacity > 0,
    ) ?? hits[0]
  );
}
