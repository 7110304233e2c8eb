import {evaluateProperty, getPropertyRate} from '@/engine/film/animation';
import type {Aspect} from '@/engine/film/constants';
import type {Clip} from '@/engine/film/model';
import {
  flattenMatrix4,
  multiplyMatrix4,
  type Matrix4,
} from '@/engine/geometry/matrix4';
import type {PlannedLayer} from '@/engine/render/types';
import {toRadians} from '@/utils/math';
import {resolveCameraProps} from './cameraProps';
import {getRestDistance} from './lens';

export interface CameraView {
  /** From the scene to homogeneous frame coordinates. w is the distance along the axis over `restDistance`. */
  matrix: Matrix4;
  restDistance: number;
  /** The camera's own z in the scene. */
  z: number;
  /** In project pixels per frame. */
  dollyRate: number;
}

/** A positive orbit moves the camera to the right, and a positive tilt moves it up. */
export function createCameraView(
  aspect: Aspect,
  camera: Clip,
  clipFrame: number,
): CameraView {
  const restDistance = getRestDistance(
    aspect,
    resolveCameraProps(camera.payload).focalMm,
  );
  const orbit = toRadians(evaluateProperty(camera, 'orbit', clipFrame));
  const tilt = toRadians(evaluateProperty(camera, 'tilt', clipFrame));
  const slideX = evaluateProperty(camera, 'posX', clipFrame);
  const slideY = evaluateProperty(camera, 'posY', clipFrame);
  const originDistance =
    restDistance - evaluateProperty(camera, 'dolly', clipFrame);

  const right = [Math.cos(orbit), 0, Math.sin(orbit)];
  const down = [
    Math.sin(tilt) * Math.sin(orbit),
    Math.cos(tilt),
    -Math.sin(tilt) * Math.cos(orbit),
  ];
  const forward = [
    -Math.cos(tilt) * Math.sin(orbit),
    Math.sin(tilt),
    Math.cos(tilt) * Math.cos(orbit),
  ];
  const depthRow = [...forward, originDistance];
  return {
    matrix: [
      ...right,
      -slideX,
      ...down,
      -slideY,
      ...depthRow,
      ...depthRow.map(value => value / restDistance),
    ],
    restDistance,
    z: slideX * right[2] + slideY * down[2] - originDistance * forward[2],
    dollyRate: getPropertyRate(camera, 'dolly', clipFrame),
  };
}

export function getLayerZ({clip, clipFrame}: PlannedLayer): number {
  return evaluateProperty(clip, 'posZ', clipFrame);
}

/** Places a flat layer at its depth in the camera's space. */
export function projectLayer(
  layer: PlannedLayer,
  view: CameraView,
): PlannedLayer {
  const [a, b, x, c, d, y] = layer.matrix;
  // prettier-ignore
  const projection = multiplyMatrix4(view.matrix, [
    a, b, 0, x,
    c, d, 0, y,
    0, 0, Math.hypot(a, c), getLayerZ(layer),
    0, 0, 0, 1,
  ]);
  const matrix = flattenMatrix4(projection);
  const approachRate =
    (view.dollyRate - getPropertyRate(layer.clip, 'posZ', layer.clipFrame)) /
    (matrix[8] * view.restDistance);
  return {...layer, projection, matrix, approachRate};
}

/** The distance of a projected layer's centre along the lens's axis. */
export function getLayerDistance(
  layer: PlannedLayer,
  view: CameraView,
): number {
  return layer.matrix[8] * view.restDistance;
}
