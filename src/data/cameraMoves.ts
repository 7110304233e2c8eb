export const CAMERA_POSE_PROPERTIES = [
  'orbit',
  'tilt',
  'dolly',
  'posX',
  'posY',
] as const;
export type CameraPoseProperty = (typeof CAMERA_POSE_PROPERTIES)[number];

export interface CameraMove {
  name: string;
  /** First and last values. Angles are degrees; lengths are fractions of the camera's rest distance. */
  ranges: Partial<Record<CameraPoseProperty, [number, number]>>;
}

export const CAMERA_MOVES: readonly CameraMove[] = [
  {name: 'Push in', ranges: {dolly: [-0.08, 0.16]}},
  {name: 'Pull out', ranges: {dolly: [0.25, -0.04]}},
  {name: 'Arc left', ranges: {orbit: [7, -7]}},
  {name: 'Arc right', ranges: {orbit: [-7, 7]}},
  {name: 'Slide', ranges: {posX: [-0.05, 0.05], dolly: [-0.04, -0.04]}},
  {name: 'Crane up', ranges: {tilt: [-6, 6], dolly: [0, 0.08]}},
];
