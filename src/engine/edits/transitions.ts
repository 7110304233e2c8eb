import type {Clip, Lane, Project, Transition} from '@/engine/film/model';
import {findById, locateClip} from '@/engine/film/queries';
import {TIME_EPSILON_MS, getEndFrame, getSourceOutMs} from '@/engine/film/time';
import {setClipSpan, type ClipEdge} from './clipSpan';
import {assertUnlocked, updateLane} from './update';

export function findTransitionAtEdge(
  lane: Lane,
  clipId: string,
  edge: ClipEdge,
): Transition | undefined {
  return lane.transitions.find(
    ({leftClipId, rightClipId}) =>
      (edge === 'start' ? rightClipId : leftClipId) === clipId,
  );
}

/** The frames that the clip gave up for the transition at `edge`; 0 where there is none. */
export function getYieldedFrameCount(
  lane: Lane,
  clipId: string,
  edge: ClipEdge,
): number {
  const frameCount = findTransitionAtEdge(lane, clipId, edge)?.frameCount ?? 0;
  const leftShare = Math.floor(frameCount / 2);
  return edge === 'end' ? leftShare : frameCount - leftShare;
}

/** An unsplit text needs `contentDurationMs` only while a transition shortens it. */
function clearRedundantDuration(clip: Clip, fps: number): Clip {
  const isRedundant =
    clip.groupId === null &&
    clip.contentDurationMs !== null &&
    Math.abs(clip.contentDurationMs - getSourceOutMs(clip, fps)) <
      TIME_EPSILON_MS;
  return isRedundant ? {...clip, contentDurationMs: null} : clip;
}

/** Removes the transition, and extends both clips back to their cut. */
export function removeTransition(
  project: Project,
  transitionId: string,
): Project {
  const {fps} = project;
  const lane = project.lanes.find(({transitions}) =>
    findById(transitions, transitionId),
  );
  const transition = lane && findById(lane.transitions, transitionId);
  const left = transition && findById(lane.clips, transition.leftClipId);
  if (!left) {
    return project;
  }
  assertUnlocked(lane);
  const cutFrame =
    getEndFrame(left) + getYieldedFrameCount(lane, left.id, 'end');
  const clips = lane.clips.map(clip => {
    if (clip === left) {
      const restored = setClipSpan(clip, clip.startFrame, cutFrame, fps);
      return clearRedundantDuration(restored, fps);
    }
    return clip.id === transition.rightClipId
      ? setClipSpan(clip, cutFrame, getEndFrame(clip), fps)
      : clip;
  });
  return updateLane(project, lane.id, () => ({
    ...lane,
    clips,
    transitions: lane.transitions.filter(other => other !== transition),
  }));
}

/** Removes the transitions at the given edges of a clip. */
export function detachClip(
  project: Project,
  clipId: string,
  edges: readonly ClipEdge[] = ['start', 'end'],
): Project {
  const lane = locateClip(project, clipId)?.lane;
  return edges.reduce((edited, edge) => {
    const transition = lane && findTransitionAtEdge(lane, clipId, edge);
    return transition ? removeTransition(edited, transition.id) : edited;
  }, project);
}
