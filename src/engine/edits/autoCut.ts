import type {Clip, Project} from '@/engine/film/model';
import {findById} from '@/engine/film/queries';
import {roundToFrame} from '@/engine/film/time';
import {clamp} from '@/utils/math';
import {UserError} from '@/utils/UserError';
import {findFootageSpan} from './clipSpan';
import {
  findNearestFrame,
  listLastSounds,
  MIN_CLIP_MS,
  retimeLaneWithMusic,
} from './cutToBeat';
import {getLaneEndFrame} from './lanes';
import {MIN_SPEED} from './speed';
import {trimClip} from './trim';

/** The first clip's part of `frameCount`. Parts are equal, except that short footage leaves its rest to the others. */
function getFirstShare(
  firstFootageCount: number,
  ascendingFootageCounts: readonly number[],
  frameCount: number,
): number {
  let remainingFrames = frameCount;
  let remainingClips = ascendingFootageCounts.length;
  for (const footageCount of ascendingFootageCounts) {
    const equalShare = remainingFrames / remainingClips;
    if (footageCount >= equalShare) {
      return Math.min(firstFootageCount, equalShare);
    }
    remainingFrames -= footageCount;
    remainingClips--;
  }
  // All the footage together is too short, so each clip stretches by the same ratio.
  return (firstFootageCount * frameCount) / (frameCount - remainingFrames);
}

function distributeClips(
  project: Project,
  clips: readonly Clip[],
  laneEndFrame: number,
  beatFrames: readonly number[],
): Clip[] {
  const minFrameCount = roundToFrame(MIN_CLIP_MS, project.fps);
  const footageCounts = clips.map(clip =>
    Math.max(
      1,
      (findFootageSpan(project, clip)?.endFrame ?? Infinity) - clip.startFrame,
    ),
  );

  const remainingCounts = [...footageCounts].sort((a, b) => a - b);

  /** Call once for each clip, in order. */
  function placeCut(index: number, startFrame: number): number {
    const minFrame = startFrame + minFrameCount;
    const maxFrame = laneEndFrame - (clips.length - 1 - index) * minFrameCount;
    const share = getFirstShare(
      footageCounts[index],
      remainingCounts,
      laneEndFrame - startFrame,
    );
    remainingCounts.splice(remainingCounts.indexOf(footageCounts[index]), 1);
    const evenFrame = clamp(Math.round(startFrame + share), minFrame, maxFrame);
    const findBeatUpTo = (lastFrame: number): number | undefined =>
      findNearestFrame(
        beatFrames,
        evenFrame,
        Math.max(minFrame, evenFrame - project.fps),
        Math.min(lastFrame, maxFrame, evenFrame + project.fps),
      );
    const reachableBeat =
      share <= footageCounts[index]
        ? findBeatUpTo(startFrame + footageCounts[index])
        : undefined;
    return reachableBeat ?? findBeatUpTo(Infinity) ?? evenFrame;
  }

  let endFrame = clips[0].startFrame;
  return clips.map((clip, index) => {
    const startFrame = endFrame;
    endFrame =
      index === clips.length - 1 ? laneEndFrame : placeCut(index, startFrame);
    const frameCount = endFrame - startFrame;
    const fillingSpeed =
      Math.floor((100 * clip.speed * footageCounts[index]) / frameCount) / 100;
    const speed = Math.min(clip.speed, Math.max(MIN_SPEED, fillingSpeed));
    return {...clip, startFrame, frameCount, speed};
  });
}

/**
 * Trims a lane's clips to last `frameCount` together, with no gaps and with each cut on one of
 * `beatFrames` where there are any. Clips keep their in points, and footage that is too short slows down.
 */
export function autoCutLane(
  project: Project,
  laneId: string,
  frameCount: number,
  beatFrames: readonly number[],
): Project {
  const lane = findById(project.lanes, laneId);
  if (!lane?.clips.length) {
    return project;
  }
  if (lane.clips.length * roundToFrame(MIN_CLIP_MS, project.fps) > frameCount) {
    throw new UserError('That is too short for this many clips.');
  }
  const endFrame = lane.clips[0].startFrame + frameCount;
  return retimeLaneWithMusic(
    project,
    lane,
    clips => distributeClips(project, clips, endFrame, beatFrames),
    soundEndFrame => soundEndFrame >= Math.min(endFrame, getLaneEndFrame(lane)),
  );
}

/** The film with its music running on to the end of each file, whose beats a longer cut can use. */
export function untrimMusic(project: Project): Project {
  return listLastSounds(project).reduce(
    (edited, sound) => trimClip(edited, sound.id, 'end', Infinity),
    project,
  );
}
