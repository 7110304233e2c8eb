import {coversRect, facesLens} from '@/engine/geometry/coversRect';
import {transformPoint} from '@/engine/geometry/matrix3';
import {
  createCenteredRect,
  getBoundingBox,
  getCorners,
  intersectRects,
  type Rect,
  type Size,
} from '@/engine/geometry/rect';
import {isNeutralGrade} from './effects/grade';
import {getMediaPlacement} from './mediaPlacement';
import type {PlannedItem, PlannedLayer} from './types';

/** An unblurred picture that faces the camera, whose outline is exactly its transformed bounds. */
function isSharpMediaLayer(item: PlannedItem): item is PlannedLayer {
  return (
    item.type === 'layer' &&
    item.clip.kind === 'media' &&
    item.blur === 0 &&
    facesLens(item.matrix)
  );
}

function isAdjustmentLayer(item: PlannedItem): boolean {
  return item.type === 'layer' && item.clip.kind === 'adjustment';
}

function hasNoEffect(item: PlannedItem): boolean {
  if (item.type !== 'layer') {
    return false;
  }
  const {clip} = item;
  return (
    item.opacity === 0 ||
    (isAdjustmentLayer(item) &&
      item.blur === 0 &&
      clip.blendMode === 'normal' &&
      isNeutralGrade(clip.grade))
  );
}

/** Only video is known to be opaque: a still may have alpha. */
export function isOpaque({
  asset,
  opacity,
  blur,
  clip,
  mask,
}: PlannedLayer): boolean {
  return (
    asset?.type === 'video' &&
    opacity === 1 &&
    blur === 0 &&
    !mask &&
    clip.blendMode === 'normal'
  );
}

/** The part of the frame that `item` may touch; null when it lies outside. */
function getAffectedRect(item: PlannedItem, frameSize: Size): Rect | null {
  const frame = createCenteredRect(frameSize);
  if (!isSharpMediaLayer(item)) {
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
  const {bounds} = getMediaPlacement(occluder.clip, occluder.asset, frameSize);
  return !affectedRect || coversRect(bounds, occluder.matrix, affectedRect);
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

    if (
      hasNoEffect(item) ||
      occluders.some(occluder => coversItem(occluder, item, frameSize))
    ) {
      continue;
    }
    visibleItems.push(item);
    if (isAdjustmentLayer(item)) {
      // Its blur can spread a covered layer out from under the cover.
      occluders.length = 0;
    } else if (isSharpMediaLayer(item) && isOpaque(item)) {
      occluders.push(item);
    }
  }
  return visibleItems.reverse();
}
