import {DEFAULT_CLIP_MS} from '@/engine/film/constants';
import {createClip, createLane} from '@/engine/film/defaults';
import type {Asset, Clip, Lane, Project} from '@/engine/film/model';
import type {TextProps} from '@/engine/film/payloads/text';
import {
  getFilmFrameCount,
  roundToFrame,
  storedMsToFrames,
} from '@/engine/film/time';

/** A new lane goes on top, but beneath the camera and the topmost adjustment lanes. */
function getDefaultLaneIndex({lanes}: Project): number {
  const kinds = lanes.map(lane => lane.kind);
  const topIndex = kinds.includes('camera')
    ? kinds.indexOf('camera')
    : kinds.length;
  const adjustmentIndex = kinds.slice(0, topIndex).lastIndexOf('adjustment');
  let index = adjustmentIndex < 0 ? topIndex : adjustmentIndex;
  while (kinds[index - 1] === 'adjustment') {
    index--;
  }
  return index;
}

/** A clip that spans the film, and keeps doing so. */
export function createFollowingClip(
  project: Project,
  fields: Pick<Clip, 'id' | 'kind'> & Partial<Clip>,
): Clip {
  return createClip({
    startFrame: 0,
    frameCount: getFilmFrameCount(project),
    followsFilm: true,
    ...fields,
  });
}

/** Returns `prefix` followed by the lowest number that no record uses. */
export function deriveUnusedId(
  prefix: string,
  records: readonly {id: string}[],
): string {
  const usedIds = new Set(records.map(record => record.id));
  let number = 1;
  while (usedIds.has(`${prefix}${number}`)) {
    number++;
  }
  return `${prefix}${number}`;
}

export function insertClipOnNewLane(
  project: Project,
  clip: Clip,
  laneIndex = getDefaultLaneIndex(project),
  laneFields: Partial<Lane> = {},
): Project {
  const id = deriveUnusedId(`${clip.id}-lane`, project.lanes);
  const lanes = project.lanes.slice();
  lanes.splice(
    laneIndex,
    0,
    createLane({...laneFields, id, kind: clip.kind, clips: [clip]}),
  );
  return {...project, lanes};
}

/** Adds `asset`, unless the film already has one with the same content and type. */
export function registerAsset(
  project: Project,
  asset: Asset,
): {project: Project; assetId: string} {
  const existing = project.assets.find(
    ({hash, type}) => hash === asset.hash && type === asset.type,
  );
  return existing
    ? {project, assetId: existing.id}
    : {
        project: {...project, assets: [...project.assets, asset]},
        assetId: asset.id,
      };
}

/** The whole frames that the asset's footage fills, or the default length for a still. */
export function getAssetFrameCount(asset: Asset, fps: number): number {
  return Math.max(
    1,
    Math.floor(storedMsToFrames(asset.durationMs ?? DEFAULT_CLIP_MS, fps)),
  );
}

export function insertMedia(
  project: Project,
  clipId: string,
  asset: Asset,
  startFrame: number,
): Project {
  const registered = registerAsset(project, asset);
  const clip = createClip({
    id: clipId,
    kind: asset.type === 'sound' ? 'sound' : 'media',
    assetId: registered.assetId,
    startFrame,
    frameCount: getAssetFrameCount(asset, project.fps),
  });
  return insertClipOnNewLane(registered.project, clip);
}

export function insertText(
  project: Project,
  clipId: string,
  payload: Partial<TextProps>,
  startFrame: number,
): Project {
  const frameCount = roundToFrame(DEFAULT_CLIP_MS, project.fps);
  return insertClipOnNewLane(
    project,
    createClip({id: clipId, kind: 'text', startFrame, frameCount, payload}),
  );
}
