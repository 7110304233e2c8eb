import {evaluateProperty} from '@/engine/film/animation';
import {findGroupKey, getGroupKey} from '@/engine/film/clipGroups';
import type {Clip, Project} from '@/engine/film/model';
import {NEAR_PLANE_W} from '@/engine/geometry/projectBounds';
import {listLayers} from '@/engine/render/plannedItems';
import type {PlannedItem, PlannedLayer} from '@/engine/render/types';
import {lerp} from '@/utils/math';
import {SUBJECT_KINDS, resolveCameraProps} from './cameraProps';
import {getLayerDistance, type CameraView} from './cameraView';

const TIE_TOLERANCE_PX = 0.01;

function getOffsetFromCenter({matrix}: PlannedLayer): number {
  return Math.hypot(matrix[2], matrix[5]) / matrix[8];
}

function isFocusable({projection, matrix, clip}: PlannedLayer): boolean {
  return (
    projection !== null &&
    matrix[8] > NEAR_PLANE_W &&
    SUBJECT_KINDS.includes(clip.kind)
  );
}

/** The top lane wins ties. */
function findCenteredLayer(
  layers: readonly PlannedLayer[],
): PlannedLayer | undefined {
  const minOffset = Math.min(...layers.map(getOffsetFromCenter));
  return [...layers]
    .reverse()
    .find(layer => getOffsetFromCenter(layer) <= minOffset + TIE_TOLERANCE_PX);
}

/** The distance of the stored focus clip while it is active, or else of the item nearest the frame's centre. */
function findFollowedDistance(
  focusKey: string | undefined,
  view: CameraView,
  items: readonly PlannedItem[],
): number | undefined {
  const layers = listLayers(items).filter(isFocusable);
  const storedLayer = layers.find(
    layer => getGroupKey(layer.clip) === focusKey,
  );
  const layer = storedLayer ?? findCenteredLayer(layers);
  const item = items.find(
    candidate =>
      candidate.type === 'transition' && candidate.from.lane === layer?.lane,
  );
  if (
    !storedLayer &&
    item?.type === 'transition' &&
    isFocusable(item.from) &&
    isFocusable(item.to)
  ) {
    return lerp(
      getLayerDistance(item.from, view),
      getLayerDistance(item.to, view),
      item.progress,
    );
  }
  return layer && getLayerDistance(layer, view);
}

/** The distance in focus, in project pixels. `items` are projected and in lane order. */
export function getFocusDistance(
  project: Project,
  camera: Clip,
  clipFrame: number,
  view: CameraView,
  items: readonly PlannedItem[],
): number {
  const {focusFollow, focusClipId} = resolveCameraProps(camera.payload);
  const originDistance = view.matrix[15] * view.restDistance;
  if (focusFollow) {
    return (
      findFollowedDistance(findGroupKey(project, focusClipId), view, items) ??
      originDistance
    );
  }
  const manualDistance = evaluateProperty(camera, 'focusDistance', clipFrame);
  return manualDistance > 0 ? manualDistance : originDistance;
}
