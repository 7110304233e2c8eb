import {evaluateProperty} from '@/engine/film/animation';
import {getFrameSize} from '@/engine/film/frameSize';
import type {Asset, Clip, Crop, Project} from '@/engine/film/model';
import {findAsset} from '@/engine/film/queries';
import {getEndFrame} from '@/engine/film/time';
import type {Size} from '@/engine/geometry/rect';
import {getMediaPlacement} from '@/engine/render/mediaPlacement';
import {clamp, toRadians} from '@/utils/math';
import {UserError} from '@/utils/UserError';
import {findFootageSpan} from './clipSpan';
import {registerAsset} from './insert';
import {setChangedValues} from './keyframes';
import {trimClip} from './trim';
import {locateEditableClip, updateClip, updateLane} from './update';

/** The fraction of each dimension that a crop must leave. */
export const MIN_CROPPED_FRACTION = 0.05;

const OPPOSITE_SIDES = {
  left: 'right',
  right: 'left',
  top: 'bottom',
  bottom: 'top',
} as const;

/** Swaps the clip's file and keeps its effects. Footage too short for the trim restarts, and may shorten the clip. */
export function replaceMedia(
  project: Project,
  clipId: string,
  asset: Asset,
): Project {
  const original = locateEditableClip(project, clipId)?.clip;
  if (!original) {
    return project;
  }
  // A video can stand in for either.
  if (
    asset.type === (original.kind === 'sound' ? 'image' : 'sound') ||
    !['media', 'sound'].includes(original.kind)
  ) {
    throw new UserError("This file can't replace this kind of clip.");
  }
  const {project: registered, assetId} = registerAsset(project, asset);
  const getAvailableEnd = (clip: Clip): number =>
    Math.min(
      getEndFrame(clip),
      findFootageSpan(registered, clip)?.endFrame ?? Infinity,
    );
  const swapped = {...original, assetId};
  const replaced =
    getAvailableEnd(swapped) < getEndFrame(swapped)
      ? {...swapped, sourceInMs: 0}
      : swapped;
  return trimClip(
    updateClip(registered, clipId, () => replaced),
    clipId,
    'end',
    getAvailableEnd(replaced),
  );
}

export type Framing = 'fit' | 'fill';

/** The scale at which the centred clip, at its rotation, fits whole inside the frame or covers it. */
function getFramingScale(
  project: Project,
  clip: Clip,
  clipFrame: number,
  framing: Framing,
): number {
  const frame = getFrameSize(project.aspect);
  const {bounds} = getMediaPlacement(
    clip,
    findAsset(project, clip.assetId),
    frame,
  );
  const radians = toRadians(evaluateProperty(clip, 'rotation', clipFrame));
  const cos = Math.abs(Math.cos(radians));
  const sin = Math.abs(Math.sin(radians));
  const getCoverRatio = (inner: Size, outer: Size): number =>
    Math.max(
      (inner.width * cos + inner.height * sin) / outer.width,
      (inner.width * sin + inner.height * cos) / outer.height,
    );
  return framing === 'fill'
    ? getCoverRatio(frame, bounds)
    : 1 / getCoverRatio(bounds, frame);
}

function applyFraming(
  project: Project,
  clip: Clip,
  clipFrame: number,
  framing: Framing,
): Clip {
  return setChangedValues(clip, clipFrame, {
    posX: 0,
    posY: 0,
    scale: getFramingScale(project, clip, clipFrame, framing),
  });
}

export function setFraming(
  project: Project,
  clipId: string,
  clipFrame: number,
  framing: Framing,
): Project {
  return updateClip(project, clipId, clip =>
    applyFraming(project, clip, clipFrame, framing),
  );
}

export function flipClip(
  project: Project,
  clipId: string,
  axis: 'flipX' | 'flipY',
): Project {
  return updateClip(project, clipId, clip => ({...clip, [axis]: !clip[axis]}));
}

/** The side of the source that the clip shows at `side`, after its flips. */
export function getSourceSide(clip: Clip, side: keyof Crop): keyof Crop {
  const isFlipped =
    side === 'left' || side === 'right' ? clip.flipX : clip.flipY;
  return isFlipped ? OPPOSITE_SIDES[side] : side;
}

export function setCrop(
  project: Project,
  clipId: string,
  insets: Partial<Crop>,
): Project {
  return updateClip(project, clipId, clip => {
    const crop = {...clip.crop, ...insets};
    for (const side of Object.keys(insets) as (keyof Crop)[]) {
      const maxInset = 1 - MIN_CROPPED_FRACTION - crop[OPPOSITE_SIDES[side]];
      crop[side] = clamp(crop[side], 0, Math.max(0, maxInset));
    }
    return {...clip, crop};
  });
}

/** The largest centred crop of `source` that has the proportions of `shape`. */
export function getCenteredCrop(source: Size, shape: Size): Crop {
  const ratio = (shape.width * source.height) / (shape.height * source.width);
  const insetX = (1 - Math.min(1, ratio)) / 2;
  const insetY = (1 - Math.min(1, 1 / ratio)) / 2;
  return {left: insetX, right: insetX, top: insetY, bottom: insetY};
}

/** Makes each picture on the clip's lane cover the frame, except those that have been placed or animated by hand. */
export function fillLane(project: Project, clipId: string): Project {
  const lane = locateEditableClip(project, clipId)?.lane;
  if (!lane) {
    return project;
  }
  const clips = lane.clips.map(clip =>
    hasDefaultFraming(clip) ? applyFraming(project, clip, 0, 'fill') : clip,
  );
  return clips.every((clip, index) => clip === lane.clips[index])
    ? project
    : updateLane(project, lane.id, () => ({...lane, clips}));
}

function hasDefaultFraming({
  kind,
  scale,
  posX,
  posY,
  keyframes,
}: Clip): boolean {
  return (
    kind === 'media' &&
    scale === 1 &&
    posX === 0 &&
    posY === 0 &&
    keyframes.every(({property}) => property === 'opacity')
  );
}
