import type {Clip, Project} from '@/engine/film/model';
import {locateClip} from '@/engine/film/queries';
import {FRAME_EPSILON} from '@/engine/film/time';
import {clamp} from '@/utils/math';
import {retimeLane} from './addTransition';
import {shiftClip} from './clipSpan';

export const MIN_SPEED = 0.25;
export const MAX_SPEED = 4;

/** Keeps the clip's footage, with each keyframe on its moment of that footage. */
function retimeClip(clip: Clip, speed: number): Clip {
  const ratio = clip.speed / speed;
  const scaled = clip.keyframes.map(keyframe => ({
    ...keyframe,
    frame: Math.round(keyframe.frame * ratio) + 0,
  }));
  // Of the keyframes that land on one frame, the last stays.
  const keyframes = [
    ...new Map(
      scaled.map(keyframe => [
        `${keyframe.property}:${keyframe.frame}`,
        keyframe,
      ]),
    ).values(),
  ];
  return {
    ...clip,
    speed,
    keyframes,
    frameCount: Math.max(
      1,
      Math.floor(clip.frameCount * ratio + FRAME_EPSILON),
    ),
  };
}

/** Changes a clip's speed, and so its length. Later clips on its lane move by the difference. */
export function setClipSpeed(
  project: Project,
  clipId: string,
  speed: number,
): Project {
  const location = locateClip(project, clipId);
  if (!location || location.clip.speed === speed) {
    return project;
  }
  const {lane, clipIndex} = location;
  function retimeClips(clips: readonly Clip[]): Clip[] {
    const retimed = retimeClip(
      clips[clipIndex],
      clamp(speed, MIN_SPEED, MAX_SPEED),
    );
    const frameOffset = retimed.frameCount - clips[clipIndex].frameCount;
    return [
      ...clips.slice(0, clipIndex),
      retimed,
      ...clips.slice(clipIndex + 1).map(clip => shiftClip(clip, frameOffset)),
    ];
  }
  const ownTransitions = lane.transitions.filter(
    ({leftClipId, rightClipId}) =>
      leftClipId === clipId || rightClipId === clipId,
  );
  return retimeLane(project, lane, retimeClips, ownTransitions);
}
