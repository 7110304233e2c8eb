import type {Clip, Lane, Project} from '@/engine/film/model';
import {findById} from '@/engine/film/queries';
import {getEndFrame, roundToFrame} from '@/engine/film/time';
import {UserError} from '@/utils/UserError';
import {areAdjacent, retimeLane} from './addTransition';
import {findFootageSpan, setClipSpan, shiftClip} from './clipSpan';
import {trimClip} from './trim';

const MIN_CLIP_MS = 200;
/** A cut farther than this from any beat lies outside the music, and stays where it is. */
const MAX_BEAT_DISTANCE_MS = 1100;

export const NO_CUT_ON_LANE = 'Place two clips next to each other first.';

function findNearestFrame(
  frames: readonly number[],
  target: number,
): number | undefined {
  return frames.length === 0
    ? undefined
    : frames.reduce((nearest, frame) =>
        Math.abs(frame - target) < Math.abs(nearest - target) ? frame : nearest,
      );
}

/** Each clip keeps its in point, starts where the one before it now ends, and ends on a beat that its footage reaches. */
function alignCuts(
  project: Project,
  clips: readonly Clip[],
  beatFrames: readonly number[],
): Clip[] {
  const {fps} = project;
  const minFrameCount = roundToFrame(MIN_CLIP_MS, fps);
  const aligned: Clip[] = [];
  clips.forEach((original, index) => {
    const followsCut = index > 0 && areAdjacent(clips[index - 1], original);
    const clip = followsCut
      ? shiftClip(
          original,
          getEndFrame(aligned[index - 1]) - original.startFrame,
        )
      : original;
    const footageEnd = Math.max(
      getEndFrame(clip),
      findFootageSpan(project, clip)?.endFrame ?? Infinity,
    );
    let endFrame = Math.min(getEndFrame(original), footageEnd);

    const next: Clip | undefined = clips[index + 1];
    if (next && areAdjacent(original, next)) {
      const maxFrame = Math.min(footageEnd, getEndFrame(next) - minFrameCount);
      const beatFrame = findNearestFrame(
        beatFrames.filter(
          frame =>
            frame >= clip.startFrame + minFrameCount && frame <= maxFrame,
        ),
        endFrame,
      );
      if (
        beatFrame !== undefined &&
        Math.abs(beatFrame - endFrame) <=
          roundToFrame(MAX_BEAT_DISTANCE_MS, fps)
      ) {
        endFrame = beatFrame;
      }
    }
    aligned.push(setClipSpan(clip, clip.startFrame, endFrame, fps));
  });
  return aligned;
}

function getLaneEndFrame({clips}: Lane): number {
  return clips.length === 0 ? 0 : getEndFrame(clips[clips.length - 1]);
}

/** Moves the lane's cuts onto `beatFrames`. Music that ended with the lane still does. */
export function cutToBeat(
  project: Project,
  laneId: string,
  beatFrames: readonly number[],
): Project {
  const lane = findById(project.lanes, laneId);
  const hasCut =
    lane &&
    (lane.transitions.length > 0 ||
      lane.clips
        .slice(1)
        .some((clip, index) => areAdjacent(lane.clips[index], clip)));
  if (!hasCut) {
    throw new UserError(NO_CUT_ON_LANE);
  }
  if (beatFrames.length === 0) {
    throw new UserError('No beat was found in this film’s sound.');
  }
  const aligned = retimeLane(project, lane, clips =>
    alignCuts(project, clips, beatFrames),
  );
  const newEndFrame = getLaneEndFrame(findById(aligned.lanes, laneId) ?? lane);
  return aligned.lanes
    .filter(
      other =>
        other.kind === 'sound' &&
        !other.locked &&
        getLaneEndFrame(other) === getLaneEndFrame(lane),
    )
    .reduce(
      (edited, {clips}) =>
        trimClip(edited, clips[clips.length - 1].id, 'end', newEndFrame),
      aligned,
    );
}
