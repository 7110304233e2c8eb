import {getGroupKey} from '@/engine/film/clipGroups';
import {getMaskGraph} from '@/engine/film/maskGraph';
import type {Lane, Project, Transition} from '@/engine/film/model';
import {findById} from '@/engine/film/queries';
import {clamp} from '@/utils/math';
import {UserError} from '@/utils/UserError';
import {
  MAX_TRANSITION_SECONDS,
  getMaxTransitionFrameCount,
  getMinTransitionFrameCount,
  getSpareFrameCount,
  insertLaneTransitions,
  insertTransition,
} from './addTransition';
import {findNearestCut, findTransitionCut, listCuts, type Cut} from './cuts';
import {NO_CUT_ON_LANE} from './cutToBeat';
import {removeLaneTransitions, removeTransition} from './transitions';
import {updateLane} from './update';

const CLIPS_TOO_SHORT = 'Clips too short for this transition.';
const TRANSITION_LANE_KINDS = new Set([
  'media',
  'text',
  'shape',
  'overlay',
  'sound',
]);

/** `id` names a new transition; a replaced one keeps its own. `frameCount` may be capped. */
export type TransitionRequest = Pick<
  Transition,
  'id' | 'presetId' | 'frameCount'
>;

export function acceptsTransitions(lane: Lane): boolean {
  return TRANSITION_LANE_KINDS.has(lane.kind);
}

/** The reason that `cut` takes no transition, worded for the user, or null. */
function findRefusal(
  project: Project,
  {lane, left, right}: Cut,
): string | null {
  if (!acceptsTransitions(lane)) {
    return "This kind of layer can't have transitions.";
  }
  const {sourceKeys} = getMaskGraph(project);
  return [left, right].some(clip => sourceKeys.has(getGroupKey(clip)))
    ? "A layer used as a mask can't have transitions."
    : null;
}

function clampFrameCount(frameCount: number, fps: number): number {
  return clamp(
    Math.round(frameCount),
    getMinTransitionFrameCount(fps),
    Math.round(MAX_TRANSITION_SECONDS * fps),
  );
}

/** Keeps the id and the unknown keys of a transition that the cut already has. */
function createTransition(
  {left, right, transition}: Cut,
  request: TransitionRequest,
  fps: number,
): Transition {
  return {
    id: request.id,
    leftClipId: left.id,
    rightClipId: right.id,
    ...transition,
    presetId: request.presetId,
    frameCount: clampFrameCount(request.frameCount, fps),
  };
}

function setCutTransition(
  project: Project,
  cut: Cut,
  request: TransitionRequest,
): Project {
  const previous = cut.transition;
  const transition = createTransition(cut, request, project.fps);
  const edited = insertTransition(
    previous ? removeTransition(project, previous.id) : project,
    transition,
  );
  if (!edited) {
    throw new UserError(CLIPS_TOO_SHORT);
  }
  const isUnchanged =
    previous?.presetId === transition.presetId &&
    previous.frameCount ===
      findTransitionCut(edited.lanes, transition.id)?.transition?.frameCount;
  return isUnchanged ? project : edited;
}

/** Puts a transition on the lane's cut nearest `frame`, in place of any that is there. */
export function applyTransition(
  project: Project,
  laneId: string | null,
  frame: number,
  request: TransitionRequest,
): Project {
  const lane = findById(project.lanes, laneId);
  const cut = lane && findNearestCut([lane], frame);
  const refusal = cut && findRefusal(project, cut);
  if (!cut || refusal) {
    throw new UserError(refusal ?? NO_CUT_ON_LANE);
  }
  return setCutTransition(project, cut, request);
}

/** Changes the transition's length around its cut, within the limits of the clips. */
export function resizeTransition(
  project: Project,
  transitionId: string,
  frameCount: number,
): Project {
  const cut = findTransitionCut(project.lanes, transitionId);
  return cut?.transition
    ? setCutTransition(project, cut, {...cut.transition, frameCount})
    : project;
}

/** The cap of each of `plainCuts` that leaves half of its right clip's spare frames for the next cut. */
function listSharedCaps(plainCuts: readonly Cut[], fps: number): number[] {
  return plainCuts.map(({right}, index) =>
    plainCuts[index + 1]?.left === right
      ? getMaxTransitionFrameCount(
          Infinity,
          Math.ceil(getSpareFrameCount(right, fps) / 2),
        )
      : Infinity,
  );
}

/** Puts the transition on every cut of the lane that has room. New ids start with `request.id`. */
export function applyTransitionToAllCuts(
  project: Project,
  laneId: string | null,
  request: TransitionRequest,
): Project {
  const lane = findById(project.lanes, laneId);
  const [firstCut] = lane ? listCuts(lane) : [];
  if (!lane || !firstCut) {
    throw new UserError(NO_CUT_ON_LANE);
  }
  const {fps} = project;
  const listEligibleCuts = (source: Lane): Cut[] =>
    listCuts(source).filter(cut => !findRefusal(project, cut));
  const plain = removeLaneTransitions(lane, lane.transitions, fps);
  const caps = listSharedCaps(listEligibleCuts(plain), fps);
  const transitions = listEligibleCuts(lane).map((cut, index) => {
    const transition = createTransition(
      cut,
      {...request, id: `${request.id}-${index}`},
      fps,
    );
    return {
      ...transition,
      frameCount: Math.min(transition.frameCount, caps[index]),
    };
  });
  const edited = insertLaneTransitions(plain, transitions, fps);
  if (edited === plain) {
    throw new UserError(findRefusal(project, firstCut) ?? CLIPS_TOO_SHORT);
  }
  return updateLane(project, lane.id, () => edited);
}
