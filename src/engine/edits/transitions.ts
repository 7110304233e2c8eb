import type {Clip, Lane, Project, Transition} from '@/engine/film/model';
import {findById, findIndexById, locateClip} from '@/engine/film/queries';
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

/** The frames of a transition that its left clip gives. */
export function getLeftShare(frameCount: number): number {
  return Math.floor(frameCount / 2);
}

/** The frames that the clip gave up for the transition at `edge`; 0 where there is none. */
export function getYieldedFrameCount(
  lane: Lane,
  clipId: string,
  edge: ClipEdge,
): number {
  const frameCount = findTransitionAtEdge(lane, clipId, edge)?.frameCount ?? 0;
  const leftShare = getLeftShare(frameCount);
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

/** Removes `transitions`, which are the lane's, and extends their clips back to the cuts. */
export function removeLaneTransitions(
  lane: Lane,
  transitions: readonly Transition[],
  fps: number,
): Lane {
  assertUnlocked(lane);
  if (transitions.length === 0) {
    return lane;
  }
  const clips = lane.clips.slice();
  for (const {leftClipId, frameCount} of transitions) {
    const index = findIndexById(lane.clips, leftClipId);
    if (index !== undefined) {
      const [left, right] = [clips[index], clips[index + 1]];
      const cutFrame = getEndFrame(left) + getLeftShare(frameCount);
      clips[index] = clearRedundantDuration(
        setClipSpan(left, left.startFrame, cutFrame, fps),
        fps,
      );
      clips[index + 1] = setClipSpan(right, cutFrame, getEndFrame(right), fps);
    }
  }
  const removed = new Set(transitions);
  return {
    ...lane,
    clips,
    transitions: lane.transitions.filter(other => !removed.has(other)),
  };
}

export function removeTransition(
  project: Project,
  transitionId: string,
): Project {
  for (const lane of project.lanes) {
    const transition = findById(lane.transitions, transitionId);
    if (transition) {
      return updateLane(project, lane.id, () =>
        removeLaneTransitions(lane, [transition], project.fps),
      );
    }
  }
  return project;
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
