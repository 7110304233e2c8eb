import {createClip} from '@/engine/film/defaults';
import type {Asset, Project} from '@/engine/film/model';
import {getFilmFrameCount} from '@/engine/film/time';
import {
  getAssetFrameCount,
  insertClipOnNewLane,
  insertMedia,
  registerAsset,
} from './insert';

/** Adds a sound, or a video's sound, trimmed to end with the film. From the film's end, it starts at 0 instead. */
export function insertSound(
  project: Project,
  clipId: string,
  asset: Asset,
  playheadFrame: number,
): Project {
  const hasPicture = project.lanes.some(
    lane => lane.kind !== 'sound' && lane.clips.some(clip => !clip.followsFilm),
  );
  const endFrame = hasPicture ? getFilmFrameCount(project) : Infinity;
  const startFrame = playheadFrame < endFrame ? playheadFrame : 0;
  const frameCount = Math.min(
    getAssetFrameCount(asset, project.fps),
    endFrame - startFrame,
  );
  const registered = registerAsset(project, asset);
  return insertClipOnNewLane(
    registered.project,
    createClip({
      id: clipId,
      kind: 'sound',
      assetId: registered.assetId,
      startFrame,
      frameCount,
    }),
  );
}

export interface ImportedClip {
  clipId: string;
  asset: Asset;
  isSound: boolean;
}

/** Gives each import a lane. Sounds come last, so that they are trimmed to the pictures of the same pick. */
export function insertImports(
  project: Project,
  imports: readonly ImportedClip[],
  playheadFrame: number,
): Project {
  return [
    ...imports.filter(({isSound}) => !isSound),
    ...imports.filter(({isSound}) => isSound),
  ].reduce(
    (edited, {clipId, asset, isSound}) =>
      (isSound ? insertSound : insertMedia)(
        edited,
        clipId,
        asset,
        playheadFrame,
      ),
    project,
  );
}
