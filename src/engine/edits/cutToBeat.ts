import type {Clip, Lane, Project} from '@/engine/film/model';
import {findById} from '@/engine/film/queries';
import {getEndFrame, roundToFrame} from '@/engine/film/time';
import {countLeading} from '@/utils/countLeading';
import {clamp} from '@/utils/math';
import {UserError} from '@/utils/UserError';
import {areAdjacent, retimeLane} from './addTransition';
import {findFootageSpan, setClipSpan, shiftClip} from './clipSpan';
import {listCuts} from './cuts';
import {getLaneEndFrame} from './lanes';
import {trimClip} from './trim';

export const MIN_CLIP_MS = 200;
/** A cut farther than this from any beat lies outside the music, and stays where it is. */
const MAX_BEAT_DISTANCE_MS = 1100;

export const NO_CUT_ON_LANE = 'Place two clips next to each other first.';

/** The one of the ascending `frames` that is nearest `target`, from `minFrame` to `maxFrame`. The earlier wins a tie. */
export function findNearestFrame(
  frames: readonly number[],
  target: number,
  minFrame: number,
  maxFrame: number,
): number | undefined {
  const limitedTarget = clamp(target, minFrame, maxFrame);
  const index = countLeading(frames, frame => frame < limitedTarget);
  return frames
    .slice(Math.max(0, index - 1), index + 1)
    .filter(frame => frame >= minFrame && frame <= maxFrame)
    .sort((a, b) => Math.abs(a - target) - Math.abs(b - target))[0];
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
        beatFrames,
        endFrame,
        clip.startFrame + minFrameCount,
        maxFrame,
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

/** The last clip of each unlocked sound lane. */
export function listLastSounds({lanes}: Project): Clip[] {
  return lanes
    .filter(lane => lane.kind === 'sound' && !lane.locked)
    .flatMap(lane => lane.clips.slice(-1));
}

/** Retimes the lane, and makes each sound lane whose end frame passes `followsLane` end with it. */
export function retimeLaneWithMusic(
  project: Project,
  lane: Lane,
  retimeClips: (clips: readonly Clip[]) => Clip[],
  followsLane: (soundEndFrame: number) => boolean,
): Project {
  const retimed = retimeLane(project, lane, retimeClips);
  const endFrame = getLaneEndFrame(findById(retimed.lanes, lane.id) ?? lane);
  return listLastSounds(retimed)
    .filter(
      sound => sound.startFrame < endFrame && followsLane(getEndFrame(sound)),
    )
    .reduce(
      (edited, sound) => trimClip(edited, sound.id, 'end', endFrame),
      retimed,
    );
}

/** Moves the lane's cuts onto the ascending `beatFrames`. Music that ended with the lane still does. */
export function cutToBeat(
  project: Project,
  laneId: string,
  beatFrames: readonly number[],
): Project {
  const lane = findById(project.lanes, laneId);
  if (!lane || listCuts(lane).length === 0) {
    throw new UserError(NO_CUT_ON_LANE);
  }
  if (beatFrames.length === 0) {
    throw new UserError('No beat was found in this film’s sound.');
  }
  return retimeLaneWithMusic(
    project,
    lane,
    clips => alignCuts(project, clips, beatFrames),
    endFrame => endFrame === getLaneEndFrame(lane),
  );
}

/** `selectedLane` or, for a sound lane, the picture lane with the most clips. Undefined when it has only one. */
export function findLaneToCut(
  {lanes}: Project,
  selectedLane: Lane,
): Lane | undefined {
  const candidates =
    selectedLane.kind === 'sound'
      ? lanes.filter(lane => lane.kind === 'media')
      : [selectedLane];
  return candidates
    .filter(lane => lane.clips.length > 1)
    .sort((a, b) => b.clips.length - a.clips.length)[0];
}
