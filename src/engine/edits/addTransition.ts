import type {Clip, Lane, Project, Transition} from '@/engine/film/model';
import {findIndexById, locateClip} from '@/engine/film/queries';
import {FRAME_EPSILON, getEndFrame, getSourceOutMs} from '@/engine/film/time';
import {setClipSpan} from './clipSpan';
import {getLeftShare, removeLaneTransitions} from './transitions';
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

/** The two clips, shortened to leave `frameCount` frames around their cut. */
function openGap(
  left: Clip,
  right: Clip,
  frameCount: number,
  fps: number,
): [Clip, Clip] {
  const startFrame = getEndFrame(left) - getLeftShare(frameCount);
  // A transition does not refit a text's out phase.
  const contentDurationMs =
    left.contentDurationMs ??
    (left.kind === 'text' ? getSourceOutMs(left, fps) : null);
  return [
    {...setClipSpan(left, left.startFrame, startFrame, fps), contentDurationMs},
    setClipSpan(right, startFrame + frameCount, getEndFrame(right), fps),
  ];
}

/**
 * Puts each of `transitions` on the plain cut between its clips, capped to what they can give. It skips
 * those whose clips do not meet in a cut or are too short, and returns `lane` itself when it skips all.
 */
export function insertLaneTransitions(
  lane: Lane,
  transitions: readonly Transition[],
  fps: number,
): Lane {
  assertUnlocked(lane);
  const clips = lane.clips.slice();
  const getIndex = ({leftClipId}: Transition): number =>
    findIndexById(lane.clips, leftClipId) ?? clips.length;
  const inserted: Transition[] = [];
  for (const transition of transitions) {
    const index = getIndex(transition);
    const left = clips[index];
    const right: Clip | undefined = clips[index + 1];
    if (right?.id !== transition.rightClipId || !areAdjacent(left, right)) {
      continue;
    }
    const frameCount = Math.min(
      transition.frameCount,
      getMaxTransitionFrameCount(
        getSpareFrameCount(left, fps),
        getSpareFrameCount(right, fps),
      ),
    );
    if (frameCount >= getMinTransitionFrameCount(fps)) {
      [clips[index], clips[index + 1]] = openGap(left, right, frameCount, fps);
      inserted.push({...transition, frameCount});
    }
  }
  return inserted.length === 0
    ? lane
    : {
        ...lane,
        clips,
        transitions: [...lane.transitions, ...inserted].sort(
          (a, b) => getIndex(a) - getIndex(b),
        ),
      };
}

/** As `insertLaneTransitions`, for one transition. Returns null when it is skipped. */
export function insertTransition(
  project: Project,
  transition: Transition,
): Project | null {
  const lane = locateClip(project, transition.leftClipId)?.lane;
  const edited =
    lane &&
    updateLane(project, lane.id, () =>
      insertLaneTransitions(lane, [transition], project.fps),
    );
  return edited && edited !== project ? edited : null;
}

/** Runs `retimeClips` with plain cuts in place of `transitions`, then restores each one whose clips still allow it. */
export function retimeLane(
  project: Project,
  lane: Lane,
  retimeClips: (clips: readonly Clip[]) => Clip[],
  transitions = lane.transitions,
): Project {
  const {fps} = project;
  const plain = removeLaneTransitions(lane, transitions, fps);
  return updateLane(project, lane.id, () =>
    insertLaneTransitions(
      {...plain, clips: retimeClips(plain.clips)},
      transitions,
      fps,
    ),
  );
}
