import type {Clip, Lane, Transition} from '@/engine/film/model';
import {getEndFrame} from '@/engine/film/time';
import {memoizeByIdentity} from '@/utils/memoizeByIdentity';
import {areAdjacent} from './addTransition';
import {getYieldedFrameCount} from './transitions';

/** Two clips that meet on a lane, in a plain cut or through a transition. */
export interface Cut {
  lane: Lane;
  left: Clip;
  right: Clip;
  transition: Transition | undefined;
}

/** Where the clips would meet with no transition. */
export function getCutFrame({lane, left}: Cut): number {
  return getEndFrame(left) + getYieldedFrameCount(lane, left.id, 'end');
}

/** In time order. */
export const listCuts = memoizeByIdentity((lane: Lane): readonly Cut[] => {
  const transitions = new Map(
    lane.transitions.map(transition => [transition.leftClipId, transition]),
  );
  return lane.clips.slice(1).flatMap((right, index) => {
    const left = lane.clips[index];
    const transition = transitions.get(left.id);
    return transition || areAdjacent(left, right)
      ? {lane, left, right, transition}
      : [];
  });
});

/** The distance to a transition is that to its nearer end. The earlier cut and the upper lane win ties. */
export function findNearestCut(
  lanes: readonly Lane[],
  frame: number,
): Cut | undefined {
  let nearest: Cut | undefined;
  let minDistance = Infinity;
  for (let index = lanes.length - 1; index >= 0; index--) {
    for (const cut of listCuts(lanes[index])) {
      const distance = Math.max(
        0,
        getEndFrame(cut.left) - frame,
        frame - cut.right.startFrame,
      );
      if (distance < minDistance) {
        nearest = cut;
        minDistance = distance;
      }
    }
  }
  return nearest;
}

export function findTransitionCut(
  lanes: readonly Lane[],
  transitionId: string,
): Cut | undefined {
  return lanes
    .flatMap(lane => (lane.transitions.length > 0 ? listCuts(lane) : []))
    .find(({transition}) => transition?.id === transitionId);
}
