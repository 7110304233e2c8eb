import type {Clip, Lane, Project, Transition} from '@/engine/film/model';
import {findById, locateClip} from '@/engine/film/queries';
import {FRAME_EPSILON, getEndFrame, getSourceOutMs} from '@/engine/film/time';
import {setClipSpan} from './clipSpan';
import {removeTransition} from './transitions';
import {assertUnlocked, updateLane} from './update';

export const MIN_TRANSITION_SECONDS = 0.1;
export const DEFAULT_TRANSITION_SECONDS = 0.5;
export const MAX_TRANSITION_SECONDS = 3;
const MIN_REMAINING_CLIP_SECONDS = 0.2;

export function getMinTransitionFrameCount(fps: number): number {
  return Math.ceil(MIN_TRANSITION_SECONDS * fps - FRAME_EPSILON);
}

/** The whole frames that a clip can give up to transitions. */
export function getSpareFrameCount(clip: Clip, fps: number): number {
  return (
    Math.floor(clip.frameCount + FRAME_EPSILON) -
    Math.ceil(MIN_REMAINING_CLIP_SECONDS * fps - FRAME_EPSILON)
  );
}

/** The left clip gives half of the frames, rounded down, and the right clip the rest. */
export function getMaxTransitionFrameCount(
  leftSpareFrames: number,
  rightSpareFrames: number,
): number {
  return Math.min(2 * leftSpareFrames + 1, 2 * rightSpareFrames);
}

/** Whether the clips meet in a plain cut. Stored times may be up to 1 ms apart. */
export function areAdjacent(left: Clip, right: Clip): boolean {
  return Math.abs(right.startFrame - getEndFrame(left)) < 0.1;
}

/**
 * Puts `transition` on the plain cut between its clips, capped to what they can give.
 * Returns null when they do not meet in a cut, or are too short.
 */
export function insertTransition(
  project: Project,
  transition: Transition,
): Project | null {
  const {fps} = project;
  const location = locateClip(project, transition.leftClipId);
  const right = location?.lane.clips[location.clipIndex + 1];
  if (
    !location ||
    right?.id !== transition.rightClipId ||
    !areAdjacent(location.clip, right)
  ) {
    return null;
  }
  const {clip: left, lane, clipIndex} = location;
  assertUnlocked(lane);
  const frameCount = Math.min(
    transition.frameCount,
    getMaxTransitionFrameCount(
      getSpareFrameCount(left, fps),
      getSpareFrameCount(right, fps),
    ),
  );
  if (frameCount < getMinTransitionFrameCount(fps)) {
    return null;
  }
  const startFrame = getEndFrame(left) - Math.floor(frameCount / 2);
  // A transition does not refit a text's out phase.
  const contentDurationMs =
    left.contentDurationMs ??
    (left.kind === 'text' ? getSourceOutMs(left, fps) : null);
  const clips = lane.clips.slice();
  clips[clipIndex] = {
    ...setClipSpan(left, left.startFrame, startFrame, fps),
    contentDurationMs,
  };
  clips[clipIndex + 1] = setClipSpan(
    right,
    startFrame + frameCount,
    getEndFrame(right),
    fps,
  );
  const getCutFrame = ({leftClipId}: Transition): number =>
    findById(lane.clips, leftClipId)?.startFrame ?? 0;
  const transitions = [...lane.transitions, {...transition, frameCount}].sort(
    (a, b) => getCutFrame(a) - getCutFrame(b),
  );
  return updateLane(project, lane.id, () => ({...lane, clips, transitions}));
}

/** Runs `retimeClips` on the lane with plain cuts, then restores each transition whose clips still allow it. */
export function retimeLane(
  project: Project,
  lane: Lane,
  retimeClips: (clips: readonly Clip[]) => Clip[],
): Project {
  assertUnlocked(lane);
  const plain = lane.transitions.reduce(
    (edited, {id}) => removeTransition(edited, id),
    project,
  );
  const retimed = updateLane(plain, lane.id, plainLane => ({
    ...plainLane,
    clips: retimeClips(plainLane.clips),
  }));
  return lane.transitions.reduce(
    (edited, transition) => insertTransition(edited, transition) ?? edited,
    retimed,
  );
}
