import {lerp} from '@/utils/math';
import {memoizeByIdentity} from '@/utils/memoizeByIdentity';
import type {KeyframeProperty} from './constants';
import {applyEasing} from './easing';
import type {Clip, Keyframe} from './model';
import {FRAME_EPSILON} from './time';

const EMPTY_TRACK: readonly Keyframe[] = [];
const RATE_STEP_FRAMES = 0.1;

const groupByProperty = memoizeByIdentity((keyframes: readonly Keyframe[]) => {
  const tracks = new Map<string, Keyframe[]>();
  for (const keyframe of keyframes) {
    const track = tracks.get(keyframe.property) ?? [];
    track.push(keyframe);
    tracks.set(keyframe.property, track);
  }
  return tracks;
});

/** The keyframes of one property, sorted by frame. */
export function getTrack(
  clip: Clip,
  property: KeyframeProperty,
): readonly Keyframe[] {
  return clip.keyframes.length === 0
    ? EMPTY_TRACK
    : (groupByProperty(clip.keyframes).get(property) ?? EMPTY_TRACK);
}

export function getBaseValue(clip: Clip, property: KeyframeProperty): number {
  if (property === 'focusDistance') {
    return Number(clip.payload.focusDistance ?? 0);
  }
  return clip[property === 'posZ' ? 'z' : property];
}

export function setBaseValue(
  clip: Clip,
  property: KeyframeProperty,
  value: number,
): Clip {
  if (property === 'focusDistance') {
    return {...clip, payload: {...clip.payload, focusDistance: value}};
  }
  return {...clip, [property === 'posZ' ? 'z' : property]: value};
}

/** The value of `property` at `clipFrame`, which counts from the clip's start. */
export function evaluateProperty(
  clip: Clip,
  property: KeyframeProperty,
  clipFrame: number,
): number {
  const track = getTrack(clip, property);
  if (track.length === 0) {
    return getBaseValue(clip, property);
  }
  let nextIndex = 0;
  while (
    nextIndex < track.length &&
    track[nextIndex].frame <= clipFrame + FRAME_EPSILON
  ) {
    nextIndex++;
  }
  if (nextIndex === 0) {
    return track[0].value;
  }
  const left = track[nextIndex - 1];
  if (nextIndex === track.length) {
    return left.value;
  }
  const right = track[nextIndex];
  const progress = Math.max(
    0,
    (clipFrame - left.frame) / (right.frame - left.frame),
  );
  return lerp(left.value, right.value, applyEasing(left, progress));
}

/** The change of `property` per frame, just after `clipFrame`. */
export function getPropertyRate(
  clip: Clip,
  property: KeyframeProperty,
  clipFrame: number,
): number {
  return getTrack(clip, property).length < 2
    ? 0
    : (evaluateProperty(clip, property, clipFrame + RATE_STEP_FRAMES) -
        evaluateProperty(clip, property, clipFrame)) /
        RATE_STEP_FRAMES;
}
