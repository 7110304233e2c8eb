import type {PanGesture} from 'react-native-gesture-handler';
import {resolveCameraProps} from '@/engine/camera/cameraProps';
import {getRestDistance} from '@/engine/camera/lens';
import type {Clip} from '@/engine/film/model';
import {getDistance} from '@/engine/geometry/point';
import {useDocument} from '@/hooks/editor/useEditorSession';
import {
  useTwoFingerDrag,
  type PointPair,
} from '@/hooks/editor/useTwoFingerDrag';
import {filterByMovement, useCameraDrag} from './useCameraDrag';

/** A pinch dollies, so that the plane z = 0 grows by as much as the fingers spread. */
export function useCameraDollyGesture(camera: Clip | null): PanGesture {
  const startCameraDrag = useCameraDrag();
  const aspect = useDocument(state => state.project.aspect);
  return useTwoFingerDrag(origins => {
    if (!camera) {
      return null;
    }
    const restDistance = getRestDistance(
      aspect,
      resolveCameraProps(camera.payload).focalMm,
    );
    const getDolly = (points: PointPair, startDolly: number): number =>
      restDistance -
      ((restDistance - startDolly) * getDistance(...origins)) /
        Math.max(1, getDistance(...points));
    return filterByMovement(
      'pinch',
      origins,
      startCameraDrag(camera, 'dolly', getDolly),
    );
  });
}
