import {memoizeByIdentity} from '@/utils/memoizeByIdentity';
import {DEFAULT_CLIP_MS, LANE_KINDS} from './constants';
import type {Clip, Lane, Project} from './model';

/** Times are compared within 1 µs. */
export const TIME_EPSILON_MS = 0.001;
/** Absorbs floating-point error in sums of off-grid frame values. */
export const FRAME_EPSILON = 1e-6;

const KNOWN_LANE_KINDS = new Set<string>(LANE_KINDS);

export function framesToMs(frames: number, fps: number): number {
  'worklet';
  return (frames * 1000) / fps;
}

export function msToFrames(timeMs: number, fps: number): number {
  'worklet';
  return (timeMs * fps) / 1000;
}

export function roundToFrame(timeMs: number, fps: number): number {
  'worklet';
  // Adding 0 converts -0 to 0.
  return Math.round(msToFrames(timeMs, fps)) + 0;
}

/** A stored time less than 1 ms from a frame means exactly that frame. */
export function storedMsToFrames(storedMs: number, fps: number): number {
  const nearestFrame = roundToFrame(storedMs, fps);
  const distanceMs = Math.abs(framesToMs(nearestFrame, fps) - storedMs);
  return distanceMs < 1 - TIME_EPSILON_MS
    ? nearestFrame
    : msToFrames(storedMs, fps);
}

export function floorToWholeMs(timeMs: number): number {
  return Math.floor(timeMs + TIME_EPSILON_MS);
}

export function framesToStoredMs(frames: number, fps: number): number {
  return floorToWholeMs(framesToMs(frames, fps));
}

export function getEndFrame(clip: Clip): number {
  return clip.startFrame + clip.frameCount;
}

/** The time on which the clip's footage, reveal or loop runs, at film time `timeMs`. */
export function getContentTimeMs(
  clip: Clip,
  timeMs: number,
  fps: number,
): number {
  return (
    clip.sourceInMs + (timeMs - framesToMs(clip.startFrame, fps)) * clip.speed
  );
}

/** The content time at the clip's out point. */
export function getSourceOutMs(clip: Clip, fps: number): number {
  return clip.sourceInMs + framesToMs(clip.frameCount, fps) * clip.speed;
}

/** `followsFilm` applies only to a clip that is alone on its lane. */
export function isFollowingFilm({clips}: Lane): boolean {
  return clips.length === 1 && clips[0].followsFilm;
}

/** The film ends with its last clip of a known kind that does not follow the film. */
export const getFilmEndFrame = memoizeByIdentity((project: Project): number => {
  let endFrame = 0;
  for (const lane of project.lanes) {
    const lastClip = lane.clips[lane.clips.length - 1];
    if (lastClip && !isFollowingFilm(lane) && KNOWN_LANE_KINDS.has(lane.kind)) {
      endFrame = Math.max(endFrame, getEndFrame(lastClip));
    }
  }
  return endFrame > 0 ? endFrame : roundToFrame(DEFAULT_CLIP_MS, project.fps);
});

export function getFilmFrameCount(project: Project): number {
  return Math.ceil(getFilmEndFrame(project) - FRAME_EPSILON);
}

export function getFilmDurationMs(project: Project): number {
  return framesToMs(getFilmFrameCount(project), project.fps);
}
