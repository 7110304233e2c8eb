import {clamp} from '@/utils/math';
import {EASINGS, WAVES, getSignedRandom} from './curves';
import type {Motion, Track} from './motionSchema';
import {NEUTRAL_POSE, createNeutralPose, type Pose} from './pose';

/** What a motion moves: the whole text, a piece of it, or a shape. */
export interface Subject {
  index: number;
  lineIndex: number;
  /** From -1 at the left edge of the text to 1 at its right edge. */
  side: number;
  startMs: number;
  outDelayMs: number;
}

export interface MotionClock {
  /** The clip's content time. */
  timeMs: number;
  endMs: number;
  /** The time into the out phase; negative before it. */
  outElapsedMs: number;
  staggerMs: number;
  seed: number;
}

/** Keeps the random values of a track's channels independent. */
const SEEDS_PER_CLIP = 32;

function getProgress(
  track: Track,
  elapsedMs: number,
  defaultEase: keyof typeof EASINGS,
): number {
  const linear = (elapsedMs - track.delayMs) / track.ms;
  if (linear <= 0 || linear >= 1) {
    return linear <= 0 ? 0 : 1;
  }
  const {steps} = track;
  return EASINGS[track.ease ?? defaultEase](
    steps > 0 ? Math.floor(linear * steps) / steps : linear,
  );
}

function getWaveValue(
  track: Track,
  subject: Subject,
  clock: MotionClock,
  seed: number,
): number {
  if (track.wave === 'drift') {
    return clamp((2 * clock.timeMs) / clock.endMs - 1, -1, 1);
  }
  if (track.wave === 'current') {
    const elapsedMs = clock.timeMs - subject.startMs;
    return (
      getProgress(track, elapsedMs, 'out') -
      getProgress(track, elapsedMs - clock.staggerMs, 'out')
    );
  }
  return WAVES[track.wave](
    (clock.timeMs - track.delayMs) / track.ms - subject.index * track.phase,
    seed,
  );
}

function getVariation(track: Track, subject: Subject, seed: number): number {
  switch (track.vary) {
    case undefined:
      return 1;
    case 'alternate':
      return subject.index % 2 === 0 ? 1 : -1;
    case 'rows':
      return subject.lineIndex % 2 === 0 ? 1 : -1;
    case 'outward':
      return subject.side;
    case 'random':
      return getSignedRandom(seed, subject.index);
  }
}

/** `distance` is 0 at the neutral pose and 1 at the track's farthest value; null reads the track's wave. */
function applyTrack(
  pose: Pose,
  track: Track,
  distance: number | null,
  subject: Subject,
  clock: MotionClock,
): Pose {
  const {curves} = track;
  for (let index = 0; index < curves.length; index++) {
    const {channel, isFactor, deltas} = curves[index];
    const seed = clock.seed * SEEDS_PER_CLIP + index;
    const position =
      (distance ?? getWaveValue(track, subject, clock, seed)) *
      (deltas.length - 1);
    // The end segments extrapolate, so a spring overshoots.
    const segment =
      deltas.length === 2
        ? 0
        : clamp(Math.floor(position), 0, deltas.length - 2);
    const delta =
      (deltas[segment] +
        (deltas[segment + 1] - deltas[segment]) * (position - segment)) *
      getVariation(track, subject, seed);
    if (isFactor) {
      pose[channel] *= 1 + delta;
    } else {
      pose[channel] += delta;
    }
  }
  return pose;
}

/**
 * Returns `NEUTRAL_POSE` itself when no track is active. This runs per letter
 * per frame with no JIT, where indexed loops cost much less than iterators.
 */
export function evaluateMotion(
  motion: Motion,
  subject: Subject,
  clock: MotionClock,
): Readonly<Pose> {
  const {rest, in: entrance, after, hold, out} = motion;
  const elapsedMs = clock.timeMs - subject.startMs;
  let pose: Pose | null = null;
  for (let index = 0; index < rest.length; index++) {
    pose = applyTrack(
      pose ?? createNeutralPose(),
      rest[index],
      1,
      subject,
      clock,
    );
  }
  for (let index = 0; index < entrance.length; index++) {
    const distance = 1 - getProgress(entrance[index], elapsedMs, 'expo');
    if (distance !== 0) {
      pose = applyTrack(
        pose ?? createNeutralPose(),
        entrance[index],
        distance,
        subject,
        clock,
      );
    }
  }
  for (let index = 0; index < after.length; index++) {
    const distance = getProgress(after[index], elapsedMs, 'smooth');
    pose = applyTrack(
      pose ?? createNeutralPose(),
      after[index],
      distance,
      subject,
      clock,
    );
  }
  for (let index = 0; index < hold.length; index++) {
    pose = applyTrack(
      pose ?? createNeutralPose(),
      hold[index],
      null,
      subject,
      clock,
    );
  }
  const outElapsedMs = clock.outElapsedMs - subject.outDelayMs;
  for (let index = 0; outElapsedMs > 0 && index < out.length; index++) {
    const distance = getProgress(out[index], outElapsedMs, 'in');
    pose = applyTrack(
      pose ?? createNeutralPose(),
      out[index],
      distance,
      subject,
      clock,
    );
  }
  return pose ?? NEUTRAL_POSE;
}
