import {evaluateProperty} from '@/engine/film/animation';
import {findGroupKey, getGroupKey} from '@/engine/film/clipGroups';
import type {Clip, Project} from '@/engine/film/model';
import {NEAR_PLANE_W} from '@/engine/geometry/projectBounds';
import type {PlannedLayer} from '@/engine/render/types';
import {SUBJECT_KINDS, resolveCameraProps} from './cameraProps';
import {getLayerDistance, type CameraView} from './cameraView';

const TIE_TOLERANCE_PX = 0.01;

function getOffsetFromCenter({matrix}: PlannedLayer): number {
  return Math.hypot(matrix[2], matrix[5]) / matrix[8];
}

/** The stored focus clip while it is active, or else the layer nearest the frame's centre. The top lane wins ties. */
function findFocusLayer(
  project: Project,
  focusClipId: string | null,
  layers: readonly PlannedLayer[],
): PlannedLayer | undefined {
  const candidates = layers.filter(
    layer =>
      layer.projection &&
      layer.matrix[8] > NEAR_PLANE_W &&
      SUBJECT_KINDS.includes(layer.clip.kind),
  );
  const focusKey = findGroupKey(project, focusClipId);
  const minOffset = Math.min(...candidates.map(getOffsetFromCenter));
  return (
    candidates.find(layer => getGroupKey(layer.clip) === focusKey) ??
    candidates
      .reverse()
      .find(layer => getOffsetFromCenter(layer) <= minOffset + TIE_TOLERANCE_PX)
  );
}

/** The distance in focus, in project pixels. `layers` are projected and in lane order. */
export function getFocusDistance(
  project: Project,
  camera: Clip,
  clipFrame: number,
  view: CameraView,
  layers: readonly PlannedLayer[],
): number {
  const {focusFollow, focusClipId} = resolveCameraProps(camera.payload);
  const focusLayer =
    focusFollow && findFocusLayer(project, focusClipId, layers);
  if (focusLayer) {
    return getLayerDistance(focusLayer, view);
  }
  const manualDistance = evaluateProperty(camera, 'focusDistance', clipFrame);
  return manualDistance > 0 && !focusFollow
    ? manualDistance
    : view.matrix[15] * view.restDistance;
}
