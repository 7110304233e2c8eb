import {
  evaluateProperty,
  getTrack,
  setBaseValue,
} from '@/engine/film/animation';
import type {KeyframeProperty} from '@/engine/film/constants';
import type {Clip, Keyframe} from '@/engine/film/model';
import {clamp} from '@/utils/math';
import {deriveUnusedId} from './insert';

// Every `clipFrame` counts from the clip's start.

const VALUE_EPSILON = 1e-6;

/** The keyframe that rounds to `clipFrame`, so that off-grid keyframes are editable too. */
export function findKeyframe(
  clip: Clip,
  property: KeyframeProperty,
  clipFrame: number,
): Keyframe | undefined {
  return getTrack(clip, property).find(
    keyframe => Math.round(keyframe.frame - clipFrame) === 0,
  );
}

function updateKeyframe(
  clip: Clip,
  keyframeId: string,
  fields: Partial<Keyframe>,
): Clip {
  const keyframes = clip.keyframes.map(keyframe =>
    keyframe.id === keyframeId ? {...keyframe, ...fields} : keyframe,
  );
  return {...clip, keyframes: keyframes.sort((a, b) => a.frame - b.frame)};
}

/** Adds or changes a keyframe. `value` defaults to the property's current value. */
export function setKeyframe(
  clip: Clip,
  property: KeyframeProperty,
  clipFrame: number,
  value = evaluateProperty(clip, property, clipFrame),
): Clip {
  const existing = findKeyframe(clip, property, clipFrame);
  if (existing) {
    return updateKeyframe(clip, existing.id, {value});
  }
  const id = deriveUnusedId(`${clip.id}-key`, clip.keyframes);
  const keyframes = [
    ...clip.keyframes,
    {id, property, frame: clipFrame, value, easing: 'linear'},
  ];
  return {...clip, keyframes: keyframes.sort((a, b) => a.frame - b.frame)};
}

/** Deleting a property's last keyframe keeps its value as the base value. */
export function deleteKeyframe(
  clip: Clip,
  property: KeyframeProperty,
  clipFrame: number,
): Clip {
  const deleted = findKeyframe(clip, property, clipFrame);
  if (!deleted) {
    return clip;
  }
  const result = {
    ...clip,
    keyframes: clip.keyframes.filter(keyframe => keyframe !== deleted),
  };
  return getTrack(result, property).length > 0
    ? result
    : setBaseValue(result, property, deleted.value);
}

/** Edits the base value, or sets a keyframe once the property has one. */
export function setPropertyValue(
  clip: Clip,
  property: KeyframeProperty,
  clipFrame: number,
  value: number,
): Clip {
  return getTrack(clip, property).length > 0
    ? setKeyframe(clip, property, clipFrame, value)
    : setBaseValue(clip, property, value);
}

export type PropertyValues = Partial<Record<KeyframeProperty, number>>;

/** Sets those of `values` that differ from the current ones, so that a gesture keys only what it changed. */
export function setChangedValues(
  clip: Clip,
  clipFrame: number,
  values: PropertyValues,
): Clip {
  const entries = Object.entries(values) as [KeyframeProperty, number][];
  // Both axes of the position are keyed together.
  const getGroup = (property: KeyframeProperty): KeyframeProperty =>
    property === 'posY' ? 'posX' : property;
  const changedGroups = entries
    .filter(
      ([property, value]) =>
        Math.abs(value - evaluateProperty(clip, property, clipFrame)) >
        VALUE_EPSILON,
    )
    .map(([property]) => getGroup(property));
  return entries
    .filter(([property]) => changedGroups.includes(getGroup(property)))
    .reduce(
      (edited, [property, value]) =>
        setPropertyValue(edited, property, clipFrame, value),
      clip,
    );
}

/** The clip frame nearest to film frame `frame`, so that no keyframe is set where the timeline cannot show it. */
export function toClipFrame(clip: Clip, frame: number): number {
  return clamp(frame - clip.startFrame, 0, clip.frameCount);
}

/** The whole frames inside the clip that hold one of `keyframes`, each with its first keyframe. */
export function indexKeyedFrames(
  clip: Clip,
  keyframes = clip.keyframes,
): Map<number, Keyframe> {
  const keyedFrames = new Map<number, Keyframe>();
  for (const keyframe of keyframes) {
    const frame = Math.round(keyframe.frame);
    if (frame >= 0 && frame <= clip.frameCount && !keyedFrames.has(frame)) {
      keyedFrames.set(frame, keyframe);
    }
  }
  return keyedFrames;
}

/** Moves every keyframe at `fromFrame`. They stay inside the clip and between their neighbours. */
export function moveKeyframes(
  clip: Clip,
  fromFrame: number,
  toFrame: number,
): Clip {
  const moved = clip.keyframes.filter(
    keyframe => Math.round(keyframe.frame) === fromFrame,
  );
  const siblingFrames = clip.keyframes
    .filter(({property}) => moved.some(other => other.property === property))
    .map(keyframe => Math.round(keyframe.frame));
  const frame = clamp(
    toFrame,
    Math.max(-1, ...siblingFrames.filter(other => other < fromFrame)) + 1,
    Math.min(
      Math.floor(clip.frameCount) + 1,
      ...siblingFrames.filter(other => other > fromFrame),
    ) - 1,
  );
  return frame === fromFrame
    ? clip
    : moved.reduce((edited, {id}) => updateKeyframe(edited, id, {frame}), clip);
}

export interface Segment {
  /** The keyframe that holds the segment's easing. */
  left: Keyframe;
  /** Undefined while the property has one keyframe. */
  right: Keyframe | undefined;
}

/** The two consecutive keyframes around `clipFrame`; outside the track, its first or last two. */
export function findSegment(
  clip: Clip,
  property: KeyframeProperty,
  clipFrame: number,
): Segment | undefined {
  const track = getTrack(clip, property);
  if (track.length === 0) {
    return undefined;
  }
  const reachedCount = track.filter(
    keyframe => Math.round(keyframe.frame - clipFrame) <= 0,
  ).length;
  const index = Math.max(0, Math.min(reachedCount, track.length - 1) - 1);
  return {left: track[index], right: track[index + 1]};
}

export function setSegmentEasing(
  clip: Clip,
  properties: readonly KeyframeProperty[],
  clipFrame: number,
  {easing, curve}: Pick<Keyframe, 'easing' | 'curve'>,
): Clip {
  return properties.reduce((edited, property) => {
    const left = findSegment(edited, property, clipFrame)?.left;
    return !left || (left.easing === easing && left.curve === curve)
      ? edited
      : updateKeyframe(edited, left.id, {easing, curve});
  }, clip);
}
