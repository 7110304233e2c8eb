/** Everything that a template can animate. Lengths are in em and angles in degrees. */
export interface Pose {
  x: number;
  y: number;
  z: number;
  scale: number;
  scaleX: number;
  scaleY: number;
  rotate: number;
  /** Positive moves the top edge away from the viewer. */
  rotateX: number;
  /** Positive moves the right edge away from the viewer. */
  rotateY: number;
  skew: number;
  opacity: number;
  /** The Gaussian sigma. */
  blur: number;
  tracking: number;
  /** Multiplies a piece's distance from the centre of the text. */
  spread: number;
  /** Mixes the face toward the template's `tint` colour. */
  tint: number;
  /** The hidden fraction, from the side on which reading starts. */
  clipStart: number;
  clipEnd: number;
  clipTop: number;
  clipBottom: number;
  /** Above 0, letters are replaced by random characters. */
  scramble: number;
  /** Multiplies the numbers in the text. */
  count: number;
  /** The drawn fraction of a stroked shape. */
  trim: number;
  /** Multiplies the transform of the passes. */
  amount: number;
}

export type Channel = keyof Pose;

export function createNeutralPose(): Pose {
  return {
    x: 0,
    y: 0,
    z: 0,
    scale: 1,
    scaleX: 1,
    scaleY: 1,
    rotate: 0,
    rotateX: 0,
    rotateY: 0,
    skew: 0,
    opacity: 1,
    blur: 0,
    tracking: 0,
    spread: 1,
    tint: 0,
    clipStart: 0,
    clipEnd: 0,
    clipTop: 0,
    clipBottom: 0,
    scramble: 0,
    count: 1,
    trim: 1,
    amount: 1,
  };
}

export const NEUTRAL_POSE: Readonly<Pose> = createNeutralPose();

export const CHANNELS = Object.keys(NEUTRAL_POSE) as Channel[];
