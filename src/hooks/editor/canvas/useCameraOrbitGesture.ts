import type {PanGesture} from 'react-native-gesture-handler';
import type {Clip} from '@/engine/film/model';
import type {Point} from '@/engine/geometry/rect';
import {usePointerDrag} from '@/hooks/editor/usePointerDrag';
import {useCameraDrag} from './useCameraDrag';

const DEGREES_PER_PT = 0.25;

/** One finger orbits. The front of the scene follows it, so the camera moves the other way. */
export function useCameraOrbitGesture(camera: Clip | null): PanGesture {
  const startCameraDrag = useCameraDrag();
  return usePointerDrag(
    origin =>
      camera &&
      startCameraDrag<Point>(
        camera,
        'orbit',
        ({x}, startOrbit) => startOrbit - (x - origin.x) * DEGREES_PER_PT,
      ),
  );
}
