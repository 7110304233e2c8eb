import type {Clip} from '@/engine/film/model';
import {getEndFrame, getSourceOutMs, msToFrames} from '@/engine/film/time';
import type {Subject} from '@/engine/text/motion/evaluateMotion';
import type {Motion, Track} from '@/engine/text/motion/motionSchema';
import {roundStaggerDown} from '@/engine/text/textProps';
import {clamp} from '@/utils/math';

/** In a clip too short for both phases, the out phase speeds up to fit this share of it. */
const MIN_OUT_SHARE = 0.2;
/** A fitted reveal leaves a hold of this length, or this share of a short clip. */
const FITTED_HOLD_MS = 1000;
const FITTED_HOLD_SHARE = 0.25;

export interface TextTiming {
  /** The number of stagger steps from the first unit to the last. */
  stepCount: number;
  staggerMs: number;
  /** The content time at which everything has arrived. */
  inEndMs: number;
  /** The natural length of the out phase. */
  outMs: number;
}

export interface MovedSubjects {
  motion: Motion;
  /** In order of their start. */
  subjects: readonly Subject[];
}

function getTracksEndMs(tracks: readonly Track[]): number {
  return Math.max(0, ...tracks.map(track => track.delayMs + track.ms));
}

export function measurePhases(
  moved: readonly MovedSubjects[],
): Pick<TextTiming, 'inEndMs' | 'outMs'> {
  let inEndMs = 0;
  let outMs = 0;
  for (const {motion, subjects} of moved) {
    const last = subjects[subjects.length - 1];
    if (last) {
      inEndMs = Math.max(
        inEndMs,
        last.startMs + getTracksEndMs([...motion.in, ...motion.after]),
      );
      outMs = Math.max(outMs, last.outDelayMs + getTracksEndMs(motion.out));
    }
  }
  return {inEndMs, outMs};
}

/** The content time at which the out phase ends, rounded to 1 ns like `contentTimeMs`. */
export function getTextEndMs(clip: Clip, fps: number): number {
  return (
    Math.round((clip.contentDurationMs ?? getSourceOutMs(clip, fps)) * 1e6) /
    1e6
  );
}

export function getOutStartMs(
  {inEndMs, outMs}: TextTiming,
  endMs: number,
): number {
  return (
    endMs - Math.min(outMs, Math.max(endMs - inEndMs, endMs * MIN_OUT_SHARE))
  );
}

/** The clip's film frame nearest to `frame` at which the words stand complete, or as complete as they get. */
export function findLegibleFrame(
  timing: TextTiming,
  clip: Clip,
  fps: number,
  frame: number,
): number {
  const toFilmFrame = (contentTimeMs: number): number =>
    clip.startFrame +
    msToFrames((contentTimeMs - clip.sourceInMs) / clip.speed, fps);
  const holdStartFrame = Math.ceil(toFilmFrame(timing.inEndMs));
  const holdEndFrame = Math.floor(
    toFilmFrame(getOutStartMs(timing, getTextEndMs(clip, fps))),
  );
  return clamp(
    Math.min(Math.max(frame, holdStartFrame), holdEndFrame),
    Math.ceil(clip.startFrame),
    Math.ceil(getEndFrame(clip)) - 1,
  );
}

/** The stagger at which an overrunning reveal leaves a hold, or null when the reveal ends in time or cannot shrink. */
export function findFittedStaggerMs(
  timing: TextTiming,
  clip: Clip,
  fps: number,
): number | null {
  const endMs = getTextEndMs(clip, fps);
  const {inEndMs, staggerMs, stepCount} = timing;
  const overrunMs = inEndMs - (endMs - timing.outMs);
  if (overrunMs <= 0 || staggerMs * stepCount === 0) {
    return null;
  }
  const holdMs = Math.min(FITTED_HOLD_MS, endMs * FITTED_HOLD_SHARE);
  return Math.max(
    0,
    roundStaggerDown(staggerMs - (overrunMs + holdMs) / stepCount),
  );
}
