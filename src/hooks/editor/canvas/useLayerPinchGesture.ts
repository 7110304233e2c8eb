import type {PanGesture} from 'react-native-gesture-handler';
import {
  getAnchor,
  getScaleFactor,
  resolveMove,
  resolveRotation,
  resolveScale,
} from '@/engine/edits/layerTransform';
import {SNAP_DISTANCE_PT} from '@/engine/edits/snapping';
import {getDistance, getMidpoint} from '@/engine/geometry/point';
import {
  useTwoFingerDrag,
  type PointPair,
} from '@/hooks/editor/useTwoFingerDrag';
import {toFramePoint} from './canvasLayout';
import {findEditableSelection, findLayerAt} from './layerTargets';
import type {CanvasScene} from './useLayerOutlines';
import {trackTurn, type StartLayerTransform} from './useLayerTransform';

/** Two fingers, anywhere on the canvas, scale, rotate and move the selected layer. */
export function useLayerPinchGesture(
  scene: CanvasScene,
  startTransform: StartLayerTransform,
  isEnabled: boolean,
): PanGesture {
  const {layout} = scene;
  const toFramePair = ([a, b]: PointPair): PointPair => [
    toFramePoint(layout, a),
    toFramePoint(layout, b),
  ];

  return useTwoFingerDrag(origins => {
    const outline =
      isEnabled &&
      (findEditableSelection(scene) ??
        findLayerAt(scene, getMidpoint(...origins)));
    if (!outline) {
      return null;
    }
    const from = toFramePair(origins);
    const getTurn = trackTurn(outline, from);
    // The edges change with the scale, so only the centre snaps.
    const centerOnly = {...outline, corners: [getAnchor(outline)]};

    return startTransform<PointPair>(outline, (points, snapping) => {
      const to = toFramePair(points);
      const transforms = [
        resolveScale(outline, getScaleFactor(outline, from, to), null),
        resolveRotation(outline, getTurn(to), snapping),
      ];
      // Fingers drift during any pinch, which must not key the position.
      if (
        getDistance(getMidpoint(...origins), getMidpoint(...points)) >
        SNAP_DISTANCE_PT
      ) {
        transforms.push(
          resolveMove(
            centerOnly,
            getMidpoint(...from),
            getMidpoint(...to),
            snapping,
          ),
        );
      }
      return transforms.reduce((merged, {values, snapped}) => ({
        values: {...merged.values, ...values},
        snapped: {...merged.snapped, ...snapped},
      }));
    });
  });
}
