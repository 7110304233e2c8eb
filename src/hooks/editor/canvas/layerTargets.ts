import {findOutlineAt, type LayerOutline} from '@/engine/edits/layerOutline';
import type {Point} from '@/engine/geometry/rect';
import {toFramePoint} from './canvasLayout';
import type {CanvasScene} from './useLayerOutlines';

/** Lets a finger hit a thin line or a small word. */
const HIT_SLOP_PT = 10;

export function findLayerAt(
  scene: CanvasScene,
  point: Point,
  outlines = scene.listOutlines(),
): LayerOutline | undefined {
  const {layout} = scene;
  return findOutlineAt(
    outlines,
    toFramePoint(layout, point),
    HIT_SLOP_PT / layout.pointsPerPixel,
  );
}

export function findEditableSelection(
  scene: CanvasScene,
): LayerOutline | undefined {
  const selected = scene.findSelectedOutline();
  return selected?.layer.lane.locked ? undefined : selected;
}
