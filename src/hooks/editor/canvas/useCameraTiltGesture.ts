import type {PanGesture} from 'react-native-gesture-handler';
import type {Clip} from '@/engine/film/model';
import {getMidpoint} from '@/engine/geometry/point';
import {
  useTwoFingerDrag,
  type PointPair,
} from '@/hooks/editor/useTwoFingerDrag';
import {filterByMovement, useCameraDrag} from './useCameraDrag';

const DEGREES_PER_PT = 0.25;

/** Two fingers dragged down raise the camera. */
export function useCameraTiltGesture(camera: Clip | null): PanGesture {
  const startCameraDrag = useCameraDrag();
  return useTwoFingerDrag(origins => {
    const getTilt = (points: PointPair, startTilt: number): number =>
      startTilt +
      (getMidpoint(...points).y - getMidpoint(...origins).y) * DEGREES_PER_PT;
    return (
      camera &&
      filterByMovement(
        'vertical',
        origins,
        startCameraDrag(camera, 'tilt', getTilt),
      )
    );
  });
}
