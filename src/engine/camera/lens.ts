import type {Aspect} from '@/engine/film/constants';
import {getFrameSize} from '@/engine/film/frameSize';
import type {CameraProps} from '@/engine/film/payloads/camera';

/** The long side of the sensor. */
const GATE_MM = 36;
/** The physical size of the scene, which sets how shallow the depth of field is. */
const SCENE_MM_PER_PIXEL = 0.25;
const MAX_DEFOCUS_PX = 150;

function getLongSide(aspect: Aspect): number {
  const {width, height} = getFrameSize(aspect);
  return Math.max(width, height);
}

/** The distance, in project pixels, at which the plane z = 0 fills the frame exactly. */
export function getRestDistance(aspect: Aspect, focalMm: number): number {
  return (getLongSide(aspect) * focalMm) / GATE_MM;
}

/** The thin-lens circle of confusion in project pixels. Both distances are in pixels along the lens's axis. */
export function getDefocusBlur(
  aspect: Aspect,
  {focalMm, aperture}: CameraProps,
  focusDistance: number,
  distance: number,
): number {
  // A lens cannot focus nearer than its focal length.
  const extensionMm = Math.max(focusDistance * SCENE_MM_PER_PIXEL - focalMm, 1);
  const circleMm =
    ((focalMm * focalMm) / (aperture * extensionMm)) *
    (Math.abs(distance - focusDistance) / Math.max(distance, 1));
  return Math.min((circleMm / GATE_MM) * getLongSide(aspect), MAX_DEFOCUS_PX);
}
