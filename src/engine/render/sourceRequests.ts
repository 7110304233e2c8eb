import {getTrack} from '@/engine/film/animation';
import {getFrameSize} from '@/engine/film/frameSize';
import type {Asset, Project} from '@/engine/film/model';
import {findClipIndexAtOrBefore, locateClip} from '@/engine/film/queries';
import {
  FRAME_EPSILON,
  framesToMs,
  getEndFrame,
  getSourceOutMs,
  msToFrames,
} from '@/engine/film/time';
import {NEAR_PLANE_W} from '@/engine/geometry/projectBounds';
import {getMediaPlacement} from './mediaPlacement';
import {planFrame} from './planFrame';
import {planLayer} from './planLayer';
import {listDrawnLayers} from './plannedItems';
import type {FramePlan, PlannedLayer} from './types';

/** The largest texture side that every supported GPU accepts. */
const MAX_DECODED_SIDE = 4096;
const MIN_DECODED_SIDE = 128;
const LOOK_AHEAD_MS = 600;
/** Absorbs the rounding of timestamps in containers. */
const TIMESTAMP_TOLERANCE_MS = 1;

export interface SourceRequest {
  clipId: string;
  asset: Asset;
  /** Counted from the file's first frame. */
  sourceUs: number;
  /** The long side, in pixels, at which to decode. */
  maxSide: number;
}

function getSourceUs(
  {clip, clipFrame, contentTimeMs}: PlannedLayer,
  fps: number,
): number {
  const isPastOutPoint = clipFrame >= clip.frameCount - FRAME_EPSILON;
  const limitMs = isPastOutPoint
    ? Infinity
    : getSourceOutMs(clip, fps) - TIMESTAMP_TOLERANCE_MS;
  return Math.max(
    0,
    Math.round(
      Math.min(contentTimeMs + TIMESTAMP_TOLERANCE_MS, limitMs) * 1000,
    ),
  );
}

/**
 * Halves the source for as long as it still covers the clip at its largest scale.
 * Only a camera move can change the result within a clip, and reopen its decoder.
 */
function getMaxSide(
  {clip, matrix}: PlannedLayer,
  asset: Asset,
  project: Project,
  outputScale: number,
): number {
  const scaleTrack = getTrack(clip, 'scale');
  const peakScale = scaleTrack.reduce(
    (peak, keyframe) => Math.max(peak, Math.abs(keyframe.value)),
    scaleTrack.length > 0 ? 0 : Math.abs(clip.scale),
  );
  const {sourceBounds} = getMediaPlacement(
    clip,
    asset,
    getFrameSize(project.aspect),
  );
  const shownSide =
    (Math.max(sourceBounds.width, sourceBounds.height) *
      peakScale *
      outputScale) /
    Math.max(matrix[8], NEAR_PLANE_W);
  let side = Math.max(asset.width, asset.height) || MAX_DECODED_SIDE;
  while (side / 2 >= Math.max(Math.round(shownSide), MIN_DECODED_SIDE)) {
    side /= 2;
  }
  return Math.min(Math.ceil(side), MAX_DECODED_SIDE);
}

/** The stills and video frames that `plan` draws. */
export function listSourceRequests(
  {project, items}: FramePlan,
  outputScale: number,
): SourceRequest[] {
  const requests: SourceRequest[] = [];
  for (const layer of listDrawnLayers(items)) {
    const {clip, asset} = layer;
    if (
      clip.kind === 'media' &&
      (asset?.type === 'image' || asset?.type === 'video')
    ) {
      requests.push({
        clipId: clip.id,
        asset,
        sourceUs: getSourceUs(layer, project.fps),
        maxSide: getMaxSide(layer, asset, project, outputScale),
      });
    }
  }
  return requests;
}

/** The source time that a clip asks for at `timeMs`; undefined after the clip and its transition. */
export function findSourceUs(
  project: Project,
  clipId: string,
  timeMs: number,
): number | undefined {
  const location = locateClip(project, clipId);
  if (!location) {
    return undefined;
  }
  const {lane, clip} = location;
  const layer = planLayer(project, lane, clip, timeMs);
  const overrunFrames = layer.clipFrame + FRAME_EPSILON - clip.frameCount;
  const isActive =
    overrunFrames < 0 ||
    lane.transitions.some(
      ({leftClipId, frameCount}) =>
        leftClipId === clipId && overrunFrames < frameCount,
    );
  return isActive ? getSourceUs(layer, project.fps) : undefined;
}

function findNextCutFrame(project: Project, frame: number): number {
  let cutFrame = Infinity;
  for (const lane of project.lanes) {
    if (lane.kind === 'media' && !lane.hidden) {
      const index = findClipIndexAtOrBefore(lane, frame);
      const endFrame = index < 0 ? -Infinity : getEndFrame(lane.clips[index]);
      const nextStartFrame = lane.clips[index + 1]?.startFrame ?? Infinity;
      cutFrame = Math.min(
        cutFrame,
        endFrame > frame ? endFrame : nextStartFrame,
      );
    }
  }
  return cutFrame;
}

/** The sources of the first frame after the next cut, when that cut is near. */
export function listUpcomingRequests(
  project: Project,
  timeMs: number,
  outputScale: number,
): SourceRequest[] {
  const frame = msToFrames(timeMs, project.fps) + FRAME_EPSILON;
  const cutMs = framesToMs(findNextCutFrame(project, frame), project.fps);
  return cutMs - timeMs > LOOK_AHEAD_MS
    ? []
    : listSourceRequests(planFrame(project, cutMs), outputScale);
}
