import {invertMatrix3, transformPoint} from '@/engine/geometry/matrix3';
import {NEAR_PLANE_W} from '@/engine/geometry/projectBounds';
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

const COVERAGE_TOLERANCE_PX = 0.01;

/** An unblurred picture that faces the camera, whose outline is exactly its transformed bounds. */
function isSharpMediaLayer(item: PlannedItem): item is PlannedLayer {
  if (item.type !== 'layer' || item.clip.kind !== 'media') {
    return false;
  }
  const {matrix} = item;
  return (
    item.blur === 0 &&
    matrix[6] === 0 &&
    matrix[7] === 0 &&
    matrix[8] > NEAR_PLANE_W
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
function isOpaque({asset, opacity, clip, mask}: PlannedLayer): boolean {
  return (
    asset?.type === 'video' &&
    opacity === 1 &&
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
