import {exceedsLetterCount} from '@/engine/text/graphemes';
import {memoizeByIdentity} from '@/utils/memoizeByIdentity';
import {LIMITS} from './constants';
import {findMaskViolation} from './maskGraph';
import type {Clip, Lane, Project, Transition} from './model';
import {countClips, findById, findClipIndexAtOrBefore} from './queries';
import {getEndFrame, getFilmDurationMs} from './time';

export const TOO_MANY_CLIPS = 'A film can hold at most 10,000 clips.';
export const IMAGE_TOO_LARGE = 'A picture can have at most 250 megapixels.';

/** Two stored times, each rounded by up to 1 ms, differ by at most this at 60 fps. */
const ROUNDING_TOLERANCE_FRAMES = 0.125;

function hasOverlongText({payload}: Clip): boolean {
  return (
    typeof payload.text === 'string' &&
    exceedsLetterCount(payload.text, LIMITS.textLetterCount)
  );
}

function fillsGap(lane: Lane, transition: Transition): boolean {
  const left = findById(lane.clips, transition.leftClipId);
  const right =
    left && lane.clips[findClipIndexAtOrBefore(lane, left.startFrame) + 1];
  if (!left || right?.id !== transition.rightClipId) {
    return false;
  }
  const gapFrames = right.startFrame - getEndFrame(left);
  return (
    Math.abs(gapFrames - transition.frameCount) <= 2 * ROUNDING_TOLERANCE_FRAMES
  );
}

const findLaneViolation = memoizeByIdentity((lane: Lane): string | null => {
  const {clips} = lane;
  for (let index = 1; index < clips.length; index++) {
    if (
      getEndFrame(clips[index - 1]) - clips[index].startFrame >
      ROUNDING_TOLERANCE_FRAMES
    ) {
      return `Clips "${clips[index - 1].id}" and "${clips[index].id}" overlap on one lane.`;
    }
  }
  if (lane.kind === 'text' && clips.some(hasOverlongText)) {
    return 'A text can hold at most 2,000 letters.';
  }
  const detached = lane.transitions.find(
    transition => !fillsGap(lane, transition),
  );
  return detached
    ? `Transition "${detached.id}" does not fill the gap between two neighbouring clips.`
    : null;
});

/** Returns the first limit or invariant that `project` breaks, worded for the user, or null. */
export function findViolation(project: Project): string | null {
  const unknownClipCount = project.unknownRecords?.clips?.length ?? 0;
  if (countClips(project) + unknownClipCount > LIMITS.clipCount) {
    return TOO_MANY_CLIPS;
  }
  if (getFilmDurationMs(project) > LIMITS.filmDurationMs) {
    return 'A film can last at most 60 minutes.';
  }
  if (
    project.assets.some(
      asset => asset.width * asset.height > LIMITS.imagePixelCount,
    )
  ) {
    return IMAGE_TOO_LARGE;
  }
  if (
    project.lanes
      .filter(lane => lane.kind === 'camera')
      .flatMap(lane => lane.clips).length > 1
  ) {
    return 'A film can have only one camera.';
  }
  for (const lane of project.lanes) {
    const violation = findLaneViolation(lane);
    if (violation) {
      return violation;
    }
  }
  return findMaskViolation(project);
}
