import type {Clip, Project} from '@/engine/film/model';
import {getEndFrame, getSourceOutMs} from '@/engine/film/time';
import {UserError} from '@/utils/UserError';
import {setClipSpan} from './clipSpan';
import {copyClip} from './duplicate';
import {locateEditableClip, updateLane} from './update';

/** Cuts a clip in two at film frame `frame`, changing no rendered frame. The left piece keeps the id. */
export function splitClip(
  project: Project,
  clipId: string,
  frame: number,
  rightClipId: string,
): Project {
  const location = locateEditableClip(project, clipId);
  if (!location || location.clip.kind === 'camera') {
    return project;
  }
  const {clip, clipIndex, lane} = location;
  const {fps} = project;
  if (frame < clip.startFrame + 1 || frame > getEndFrame(clip) - 1) {
    throw new UserError('Move the playhead inside the clip to split it.');
  }
  const whole: Clip = {
    ...clip,
    groupId: clip.groupId ?? clip.id,
    contentDurationMs:
      clip.contentDurationMs ??
      (clip.kind === 'text' ? getSourceOutMs(clip, fps) : null),
  };
  const left = setClipSpan(whole, clip.startFrame, frame, fps);
  const right = setClipSpan(whole, frame, getEndFrame(clip), fps);
  const clips = lane.clips.slice();
  clips.splice(
    clipIndex,
    1,
    {...left, fadeOutMs: 0},
    {...copyClip(right, rightClipId), fadeInMs: 0},
  );
  const transitions = lane.transitions.map(transition =>
    transition.leftClipId === clipId
      ? {...transition, leftClipId: rightClipId}
      : transition,
  );
  return updateLane(project, lane.id, () => ({...lane, clips, transitions}));
}
