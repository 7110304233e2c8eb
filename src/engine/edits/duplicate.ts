import type {Clip, Project} from '@/engine/film/model';
import {getEndFrame} from '@/engine/film/time';
import {shiftClip} from './clipSpan';
import {insertClipOnNewLane} from './insert';
import {detachClip} from './transitions';
import {locateEditableClip, updateLane} from './update';

/** A copy with its own clip id and keyframe ids. */
export function copyClip(clip: Clip, id: string): Clip {
  return {
    ...clip,
    id,
    keyframes: clip.keyframes.map((keyframe, index) => ({
      ...keyframe,
      id: `${id}-key${index + 1}`,
    })),
  };
}

/** Media and sound repeat after the original where there is room. Any other copy gets a lane above it. */
export function duplicateClip(
  project: Project,
  clipId: string,
  copyId: string,
): Project {
  // The copy has no transitions, so it takes the length that the original has without them.
  const location = locateEditableClip(detachClip(project, clipId), clipId);
  if (!location || location.clip.kind === 'camera') {
    return project;
  }
  const {clip, clipIndex, lane, laneIndex} = location;
  const copy = {...copyClip(clip, copyId), groupId: null};
  const repeat = shiftClip(copy, clip.frameCount);
  const hasRoom =
    getEndFrame(repeat) <= (lane.clips[clipIndex + 1]?.startFrame ?? Infinity);
  if (clip.assetId === null || !hasRoom) {
    return insertClipOnNewLane(project, copy, laneIndex + 1, {
      laneMaskId: lane.laneMaskId,
    });
  }
  return updateLane(project, lane.id, current => ({
    ...current,
    clips: [
      ...current.clips.slice(0, clipIndex + 1),
      repeat,
      ...current.clips.slice(clipIndex + 1),
    ],
  }));
}
