import type {PanGesture} from 'react-native-gesture-handler';
import type {LayerOutline} from '@/engine/edits/layerOutline';
import {
  getAnchor,
  getScaleFactor,
  resolveMove,
  resolveRotation,
  resolveScale,
} from '@/engine/edits/layerTransform';
import {getDistance, getDistanceToPolygon} from '@/engine/geometry/point';
import type {Point} from '@/engine/geometry/rect';
import {usePointerDrag} from '@/hooks/editor/usePointerDrag';
import {TOUCH_TARGET_PT} from '@/theme/metrics';
import {
  findRotationStem,
  toAreaPoint,
  toFramePoint,
  type CanvasLayout,
} from './canvasLayout';
import {findEditableSelection, findLayerAt} from './layerTargets';
import type {CanvasScene} from './useLayerOutlines';
import {trackTurn, type StartLayerTransform} from './useLayerTransform';

const HANDLE_REACH_PT = TOUCH_TARGET_PT / 2;

function findHandleAt(
  layout: CanvasLayout,
  outline: LayerOutline,
  point: Point,
): 'rotation' | 'corner' | null {
  const corners = outline.corners.map(corner => toAreaPoint(layout, corner));
  const stem = findRotationStem(layout, corners);
  const cornerDistance = Math.min(
    ...corners.map(corner => getDistance(corner, point)),
  );
  if (
    stem &&
    getDistance(stem.tip, point) <= Math.min(HANDLE_REACH_PT, cornerDistance)
  ) {
    return 'rotation';
  }
  // Inside a small box the corners reach less far, so that its middle still moves it.
  const innerReach = Math.min(
    HANDLE_REACH_PT,
    getDistance(corners[0], corners[2]) / 6,
  );
  const isInside = getDistanceToPolygon(point, corners) === 0;
  return cornerDistance <= (isInside ? innerReach : HANDLE_REACH_PT)
    ? 'corner'
    : null;
}

/** One finger scales by a corner, rotates by the rotation handle, and otherwise moves a layer. */
export function useLayerDragGesture(
  scene: CanvasScene,
  startTransform: StartLayerTransform,
  isEnabled: boolean,
): PanGesture {
  const {layout} = scene;

  return usePointerDrag(origin => {
    if (!isEnabled) {
      return null;
    }
    const from = toFramePoint(layout, origin);
    const selected = findEditableSelection(scene);
    const handle = selected && findHandleAt(layout, selected, origin);
    if (handle) {
      const anchor = getAnchor(selected);
      const getTurn = trackTurn(selected, [anchor, from]);
      return startTransform<Point>(selected, (point, snapping) => {
        const line = [anchor, toFramePoint(layout, point)] as const;
        return handle === 'rotation'
          ? resolveRotation(selected, getTurn(line), snapping)
          : resolveScale(
              selected,
              getScaleFactor(selected, [anchor, from], line),
              snapping,
            );
      });
    }
    // The selected layer can be moved also where it is covered, and from outside every layer.
    const outline =
      (selected && findLayerAt(scene, origin, [selected])) ??
      findLayerAt(scene, origin) ??
      selected;
    return outline
      ? startTransform<Point>(outline, (point, snapping) =>
          resolveMove(outline, from, toFramePoint(layout, point), snapping),
        )
      : null;
  });
}
