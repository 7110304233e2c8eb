import type {Project} from '@/engine/film/model';
import {mapItemLayers} from '@/engine/render/plannedItems';
import type {PlannedItem, PlannedLayer} from '@/engine/render/types';
import {lerp} from '@/utils/math';
import {resolveCameraProps} from './cameraProps';
import {
  createCameraView,
  getLayerDistance,
  getLayerZ,
  projectLayer,
  type CameraView,
} from './cameraView';
import {getFocusDistance} from './focus';
import {getDefocusBlur} from './lens';

export interface CameraScene {
  camera: PlannedLayer;
  view: CameraView;
  /** The items below the camera's lane, in lane order, with their 3D layers projected. */
  items: PlannedItem[];
  focusDistance: number;
}

function isCameraLayer(item: PlannedItem): item is PlannedLayer {
  return item.type === 'layer' && item.clip.kind === 'camera';
}

/** `flatItems` are in lane order. Returns null when no camera is active among them. */
export function createCameraScene(
  project: Project,
  flatItems: readonly PlannedItem[],
): CameraScene | null {
  const camera = flatItems.find(isCameraLayer);
  if (!camera) {
    return null;
  }
  const view = createCameraView(project.aspect, camera.clip, camera.clipFrame);
  const items = flatItems
    .slice(0, flatItems.indexOf(camera))
    .map(item =>
      mapItemLayers(item, layer =>
        layer.clip.is3D && layer.clip.kind !== 'adjustment'
          ? projectLayer(layer, view)
          : layer,
      ),
    );
  return {
    camera,
    view,
    items,
    focusDistance: getFocusDistance(
      project,
      camera.clip,
      camera.clipFrame,
      view,
      items,
    ),
  };
}

/** Returns null for a flat item. */
function getItemZ(item: PlannedItem): number | null {
  if (item.type === 'layer') {
    return item.projection && getLayerZ(item);
  }
  return (
    item.from.projection &&
    item.to.projection &&
    lerp(getLayerZ(item.from), getLayerZ(item.to), item.progress)
  );
}

/** Orders each run of 3D items farthest first, then by lane. A flat item ends a run. */
function sortByDepth(
  items: readonly PlannedItem[],
  cameraZ: number,
): PlannedItem[] {
  let barrierCount = 0;
  const entries = items.map((item, laneOrder) => {
    const z = getItemZ(item);
    barrierCount += z === null ? 1 : 0;
    // A barrier sorts first in the run that it starts.
    return {
      item,
      laneOrder,
      runIndex: barrierCount,
      distance: z === null ? Infinity : Math.abs(z - cameraZ),
    };
  });
  entries.sort(
    (a, b) =>
      a.runIndex - b.runIndex ||
      b.distance - a.distance ||
      a.laneOrder - b.laneOrder,
  );
  return entries.map(entry => entry.item);
}

/** Gives the items below an active camera their perspective, depth of field and drawing order. */
export function applyCamera(
  project: Project,
  flatItems: PlannedItem[],
): PlannedItem[] {
  const scene = createCameraScene(project, flatItems);
  if (!scene) {
    return flatItems;
  }
  const {view, focusDistance} = scene;
  const props = resolveCameraProps(scene.camera.clip.payload);

  function addDefocus(layer: PlannedLayer): PlannedLayer {
    const defocus = layer.projection
      ? getDefocusBlur(
          project.aspect,
          props,
          focusDistance,
          getLayerDistance(layer, view),
        )
      : 0;
    // The variances of two Gaussian blurs add.
    return defocus === 0
      ? layer
      : {...layer, blur: Math.hypot(layer.blur, defocus)};
  }

  const defocusedItems = scene.items.map(item =>
    mapItemLayers(item, addDefocus),
  );
  return [
    ...sortByDepth(defocusedItems, view.z),
    ...flatItems.slice(scene.items.length),
  ];
}
