import type {CameraPoseProperty} from '@/data/cameraMoves';
import type {Aspect} from '@/engine/film/constants';
import type {Clip} from '@/engine/film/model';
import {resolveCameraProps} from './cameraProps';
import {getRestDistance} from './lens';

const SYMMETRIC_LIMITS = {orbit: 180, tilt: 85, posX: 1500, posY: 1500};
/** The camera stops short of the origin. */
const MAX_DOLLY_RATIO = 0.9;

/** The values that sliders and gestures may give a camera's property. */
export function getPoseRange(
  aspect: Aspect,
  camera: Clip,
  property: CameraPoseProperty,
): {min: number; max: number} {
  if (property !== 'dolly') {
    return {min: -SYMMETRIC_LIMITS[property], max: SYMMETRIC_LIMITS[property]};
  }
  const restDistance = getRestDistance(
    aspect,
    resolveCameraProps(camera.payload).focalMm,
  );
  return {
    min: -Math.round(restDistance),
    max: Math.round(restDistance * MAX_DOLLY_RATIO),
  };
}
