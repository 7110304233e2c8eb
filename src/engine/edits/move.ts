import type {Clip, Project} from '@/engine/film/model';
import {findById, type ClipLocation} from '@/engine/film/queries';
import {getEndFrame} from '@/engine/film/time';
import {clamp} from '@/utils/math';
import {UserError} from '@/utils/UserError';
import {shiftClip} from './clipSpan';
import {insertClipOnNewLane} from './insert';
import {moveLane} from './lanes';
import {dropReleasedMasks} from './references';
import {extractClip} from './remove';
import {detachClip, findTransitionAtEdge} from './transitions';
import {assertUnlocked, locateEditableClip, updateLane} from './update';

/** Where a clip lands among `others`, and how far it displaces each of them. */
interface Placement {
  startFrame: number;
  getOffset(otherIndex: number): number;
}

/** `index` is the clip's new position among `others`, and `previousIndex` its old one on the same lane. */
function planPlacement(
  others: readonly Clip[],
  clip: Clip,
  startFrame: number,
  index: number,
  previousIndex: number,
): Placement {
  const {frameCount} = clip;
  const gapStart = index > 0 ? getEndFrame(others[index - 1]) : 0;
  const gapEnd = others[index]?.startFrame ?? Infinity;
  const excessFrames = Math.max(0, frameCount - (gapEnd - gapStart));

  // Dropped on clips that it passed, it changes places with them.
  if (index > previousIndex && (excessFrames > 0 || startFrame < gapStart)) {
    return {
      startFrame: gapStart - frameCount,
      getOffset: at => (at >= previousIndex && at < index ? -frameCount : 0),
    };
  }
  if (index < previousIndex && excessFrames > 0) {
    return {
      startFrame: gapEnd,
      getOffset: at => (at >= index && at < previousIndex ? frameCount : 0),
    };
  }
  return {
    startFrame: clamp(startFrame, gapStart, gapEnd + excessFrames - frameCount),
    getOffset: at => (at >= index ? excessFrames : 0),
  };
}

function listOtherClips(
  project: Project,
  laneId: string,
  clipId: string,
): Clip[] {
  const clips = findById(project.lanes, laneId)?.clips ?? [];
  return clips.filter(({id}) => id !== clipId);
}

/**
 * Moves a clip to `startFrame` on its own lane or on another of its kind. It stops
 * at a neighbour until their centres cross; where it does not fit, it displaces clips.
 * `startFrame` is the start that the clip has without its transitions.
 */
export function moveClip(
  project: Project,
  clipId: string,
  startFrame: number,
  laneId?: string,
): Project {
  const detached = detachClip(project, clipId);
  const source = locateEditableClip(detached, clipId);
  const target = source && findById(detached.lanes, laneId ?? source.lane.id);
  if (!target) {
    return project;
  }
  assertUnlocked(target);
  const {clip} = source;
  if (target.kind !== clip.kind) {
    throw new UserError('A clip can only move to a lane of its own kind.');
  }

  const centerFrame = startFrame + clip.frameCount / 2;
  const earlierClips = listOtherClips(detached, target.id, clipId).filter(
    other => other.startFrame + other.frameCount / 2 <= centerFrame,
  );
  const index = earlierClips.length;
  const opened =
    index > 0
      ? detachClip(detached, earlierClips[index - 1].id, ['end'])
      : detached;
  const others = listOtherClips(opened, target.id, clipId);
  const isSameLane = target === source.lane;
  const previousIndex = isSameLane ? source.clipIndex : index;
  const placement = planPlacement(
    others,
    clip,
    startFrame,
    index,
    previousIndex,
  );
  if (isSameLane && placement.startFrame === clip.startFrame) {
    return project;
  }

  const clips = others.map((other, at) =>
    shiftClip(other, placement.getOffset(at)),
  );
  clips.splice(index, 0, {
    ...clip,
    startFrame: placement.startFrame,
    followsFilm: false,
  });
  const vacated = isSameLane ? opened : extractClip(opened, clipId);
  return dropReleasedMasks(
    project,
    updateLane(vacated, target.id, lane => ({...lane, clips})),
  );
}

/** Gives a clip a lane of its own, below the lane now at `laneIndex`. A lane's only clip takes its lane along. */
export function moveClipToNewLane(
  project: Project,
  clipId: string,
  startFrame: number,
  laneIndex: number,
): Project {
  const source = locateEditableClip(detachClip(project, clipId), clipId);
  if (!source) {
    return project;
  }
  const separated =
    source.lane.clips.length === 1
      ? moveLane(
          project,
          source.lane.id,
          laneIndex > source.laneIndex ? laneIndex - 1 : laneIndex,
        )
      : insertClipOnNewLane(
          extractClip(project, clipId),
          source.clip,
          laneIndex,
          {laneMaskId: source.lane.laneMaskId},
        );
  return moveClip(separated, clipId, startFrame);
}

/** The empty frames between a clip and the previous clip, or the start of the film. */
export function getGapBefore({clip, clipIndex, lane}: ClipLocation): number {
  if (findTransitionAtEdge(lane, clip.id, 'start')) {
    return 0;
  }
  const gapStart = clipIndex > 0 ? getEndFrame(lane.clips[clipIndex - 1]) : 0;
  return Math.max(0, clip.startFrame - gapStart);
}

/** Pulls the clip, and all later clips of its lane, back over the gap before it. */
export function closeGap(project: Project, clipId: string): Project {
  const location = locateEditableClip(project, clipId);
  const gapFrames = location ? getGapBefore(location) : 0;
  if (!location || gapFrames === 0) {
    return project;
  }
  return updateLane(project, location.lane.id, lane => ({
    ...lane,
    clips: lane.clips.map((clip, index) =>
      index < location.clipIndex ? clip : shiftClip(clip, -gapFrames),
    ),
  }));
}
