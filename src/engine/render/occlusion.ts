import {invertMatrix3, transformPoint} from '@/engine/geometry/matrix3';
import {
  createCenteredRect,
  getBoundingBox,
  getCorners,
  intersectRects,
  type Rect,
  type Size,
} from '@/engine/geometry/rect';
import {getMediaPlacement} from './mediaPlacement';
import type {PlannedItem, PlannedLayer} from './types';

const COVERAGE_TOLERANCE_PX = 0.01;

function isMediaLayer(item: PlannedItem): item is PlannedLayer {
  return item.type === 'layer' && item.clip.kind === 'media';
}

/** Only video is known to be opaque: a still may have alpha. */
function isOpaque({asset, opacity, clip}: PlannedLayer): boolean {
  return (
    asset?.type === 'video' && opacity === 1 && clip.blendMode === 'normal'
  );
}

/** The part of the frame that `item` may touch; null when it lies outside. */
function getAffectedRect(item: PlannedItem, frameSize: Size): Rect | null {
  const frame = createCenteredRect(frameSize);
  if (!isMediaLayer(item)) {
    return frame;
  }
  const {bounds} = getMediaPlacement(item.clip, item.asset, frameSize);
  return intersectRects(
    frame,
    getBoundingBox(
      getCorners(bounds).map(corner => transformPoint(item.matrix, corner)),
    ),
  );
}

function coversItem(
  occluder: PlannedLayer,
  item: PlannedItem,
  frameSize: Size,
): boolean {
  const affectedRect = getAffectedRect(item, frameSize);
  const toOccluder = invertMatrix3(occluder.matrix);
  if (!affectedRect || !toOccluder) {
    return !affectedRect;
  }
  const {width, height} = getMediaPlacement(
    occluder.clip,
    occluder.asset,
    frameSize,
  ).bounds;
  return getCorners(affectedRect).every(corner => {
    const {x, y} = transformPoint(toOccluder, corner);
    return (
      Math.abs(x) <= width / 2 + COVERAGE_TOLERANCE_PX &&
      Math.abs(y) <= height / 2 + COVERAGE_TOLERANCE_PX
    );
  });
}

/** Removes the items that are transparent or wholly covered, so that they need no decoder. */
export function dropInvisibleItems(
  items: readonly PlannedItem[],
  frameSize: Size,
): PlannedItem[] {
  const visibleItems: PlannedItem[] = [];
  const occluders: PlannedLayer[] = [];
  for (let index = items.length - 1; index >= 0; index--) {
    const item = items[index];
    const isTransparent = item.type === 'layer' && item.opacity === 0;
    if (
      isTransparent ||
      occluders.some(occluder => coversItem(occluder, item, frameSize))
    ) {
      continue;
    }
    visibleItems.push(item);
    if (isMediaLayer(item) && isOpaque(item)) {
      occluders.push(item);
    }
  }
  return visibleItems.reverse();
}
