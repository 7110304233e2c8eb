import {countLeading} from '@/utils/countLeading';
import {memoizeByIdentity} from '@/utils/memoizeByIdentity';
import type {Asset, Clip, Lane, Project} from './model';

export interface ClipLocation {
  clip: Clip;
  clipIndex: number;
  lane: Lane;
  laneIndex: number;
}

const getIndexesById = memoizeByIdentity((records: readonly {id: string}[]) => {
  const indexes = new Map<string, number>();
  records.forEach((record, index) => indexes.set(record.id, index));
  return indexes;
});

export function findIndexById(
  records: readonly {id: string}[],
  id: string | null,
): number | undefined {
  return id === null ? undefined : getIndexesById(records).get(id);
}

export function findById<Item extends {id: string}>(
  records: readonly Item[],
  id: string | null,
): Item | undefined {
  const index = findIndexById(records, id);
  return index === undefined ? undefined : records[index];
}

export function findAsset(
  project: Project,
  assetId: string | null,
): Asset | undefined {
  return findById(project.assets, assetId);
}

export function locateClip(
  project: Project,
  clipId: string | null,
): ClipLocation | undefined {
  if (clipId === null) {
    return undefined;
  }
  for (let laneIndex = 0; laneIndex < project.lanes.length; laneIndex++) {
    const lane = project.lanes[laneIndex];
    const clipIndex = getIndexesById(lane.clips).get(clipId);
    if (clipIndex !== undefined) {
      return {clip: lane.clips[clipIndex], clipIndex, lane, laneIndex};
    }
  }
  return undefined;
}

export function findClip(
  project: Project,
  clipId: string | null,
): Clip | undefined {
  return locateClip(project, clipId)?.clip;
}

/** The index of the last clip that starts at or before `frame`, or -1. */
export function findClipIndexAtOrBefore(lane: Lane, frame: number): number {
  return countLeading(lane.clips, clip => clip.startFrame <= frame) - 1;
}

export function countClips(project: Project): number {
  return project.lanes.reduce((count, lane) => count + lane.clips.length, 0);
}

/** For each lane, top first, the last clip that starts at or before `frame`, or else its first. */
export function listNearestClips(
  lanes: readonly Lane[],
  frame: number,
): Clip[] {
  return lanes
    .flatMap(
      lane =>
        lane.clips[Math.max(0, findClipIndexAtOrBefore(lane, frame))] ?? [],
    )
    .reverse();
}
