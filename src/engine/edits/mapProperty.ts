import {getBaseValue, setBaseValue} from '@/engine/film/animation';
import type {KeyframeProperty} from '@/engine/film/constants';
import type {Clip} from '@/engine/film/model';

/** Applies `mapValue` to a property's base value and to all of its keyframes. */
export function mapProperty(
  clip: Clip,
  property: KeyframeProperty,
  mapValue: (value: number) => number,
): Clip {
  const keyframes = clip.keyframes.map(keyframe =>
    keyframe.property === property
      ? {...keyframe, value: mapValue(keyframe.value)}
      : keyframe,
  );
  return setBaseValue(
    {...clip, keyframes},
    property,
    mapValue(getBaseValue(clip, property)),
  );
}
