import type {Clip, Project} from '@/engine/film/model';
import {findAsset} from '@/engine/film/queries';
import {
  FRAME_EPSILON,
  framesToMs,
  msToFrames,
  storedMsToFrames,
} from '@/engine/film/time';

export type ClipEdge = 'start' | 'end';

const SOURCE_STEPS_PER_FRAME = 1e9;

/** Changes the clip's span, and leaves its content and keyframes at the same film time. */
export function setClipSpan(
  clip: Clip,
  startFrame: number,
  endFrame: number,
  fps: number,
): Clip {
  const resized = {
    ...clip,
    startFrame,
    frameCount: endFrame - startFrame,
    followsFilm: false,
  };
  const headFrames = startFrame - clip.startFrame;
  if (headFrames === 0) {
    return resized;
  }
  // Quantized in frames, so that the opposite change restores `sourceInMs` exactly.
  const sourceSteps = Math.round(
    (msToFrames(clip.sourceInMs, fps) + headFrames * clip.speed) *
      SOURCE_STEPS_PER_FRAME,
  );
  return {
    ...resized,
    // Adding 0 converts -0 to 0.
    sourceInMs: framesToMs(sourceSteps / SOURCE_STEPS_PER_FRAME, fps) + 0,
    keyframes: clip.keyframes.map(keyframe => ({
      ...keyframe,
      frame: keyframe.frame - headFrames,
    })),
  };
}

/** Moves the clip with its content and keyframes. */
export function shiftClip(clip: Clip, frameOffset: number): Clip {
  return frameOffset === 0 && !clip.followsFilm
    ? clip
    : {...clip, startFrame: clip.startFrame + frameOffset, followsFilm: false};
}

/** The film frame at which the clip's content time is 0. */
export function getContentOriginFrame(clip: Clip, fps: number): number {
  return clip.startFrame - msToFrames(clip.sourceInMs, fps) / clip.speed;
}

/** The whole film frames between which the clip's video or sound exists; null for content with no length. */
export function findFootageSpan(
  project: Project,
  clip: Clip,
): {startFrame: number; endFrame: number} | null {
  const asset = findAsset(project, clip.assetId);
  if (!asset?.durationMs || asset.type === 'image') {
    return null;
  }
  const originFrame = getContentOriginFrame(clip, project.fps);
  const frameCount =
    storedMsToFrames(asset.durationMs, project.fps) / clip.speed;
  return {
    startFrame: Math.ceil(originFrame - FRAME_EPSILON),
    endFrame: Math.floor(originFrame + frameCount + FRAME_EPSILON),
  };
}
