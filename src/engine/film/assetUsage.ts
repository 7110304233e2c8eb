import {memoizeByIdentity} from '@/utils/memoizeByIdentity';
import type {Asset, Clip, Lane, Project} from './model';

const listLaneAssetIds = memoizeByIdentity((lane: Lane) =>
  lane.clips.map(clip => clip.assetId),
);

/** The parts of a clip that can hold data from another program. */
const serializeOpenFields = memoizeByIdentity(
  ({unknownFields, payload, grade, crop, keyframes}: Clip) =>
    JSON.stringify([
      unknownFields,
      payload,
      grade,
      crop,
      keyframes.map(keyframe => keyframe.unknownFields),
    ]),
);

function serializeUnknownData({
  unknownFields,
  unknownRecords,
  lanes,
  masks,
  assets,
}: Project): string {
  const records = [
    ...lanes,
    ...lanes.flatMap(lane => lane.transitions),
    ...masks,
    ...assets,
  ];
  const clipTexts = lanes.flatMap(lane => lane.clips.map(serializeOpenFields));
  return (
    JSON.stringify([
      unknownFields,
      unknownRecords,
      records.map(record => record.unknownFields),
    ]) + clipTexts.join('')
  );
}

/** The assets that no clip uses. */
export function listUnplacedAssets(project: Project): Asset[] {
  const placedIds = new Set(project.lanes.flatMap(listLaneAssetIds));
  return project.assets.filter(asset => !placedIds.has(asset.id));
}

/** Drops the assets that no clip uses and no unknown data names, except those in `keptIds`. */
export function dropUnusedAssets(
  project: Project,
  keptIds: ReadonlySet<string>,
): Project {
  const candidates = listUnplacedAssets(project).filter(
    asset => !keptIds.has(asset.id),
  );
  if (candidates.length === 0) {
    return project;
  }
  const unknownData = serializeUnknownData(project);
  const unusedAssets = candidates.filter(
    ({id, localPath, hash}) =>
      ![id, localPath, hash].some(
        name => name !== '' && unknownData.includes(JSON.stringify(name)),
      ),
  );
  return {
    ...project,
    assets: project.assets.filter(asset => !unusedAssets.includes(asset)),
  };
}
