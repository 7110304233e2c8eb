import {
  evaluateProperty,
  getTrack,
  setBaseValue,
} from '@/engine/film/animation';
import type {KeyframeProperty} from '@/engine/film/constants';
import type {Clip, Keyframe} from '@/engine/film/model';
import {deriveUnusedId} from './insert';

// Every `clipFrame` counts from the clip's start.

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

export function updateKeyframe(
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
