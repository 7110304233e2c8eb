import type {Clip, Lane, Project} from '@/engine/film/model';
import {locateClip, type ClipLocation} from '@/engine/film/queries';
import {UserError} from '@/utils/UserError';

function replaceAtIndex<Item>(
  items: readonly Item[],
  index: number,
  item: Item,
): Item[] {
  const copy = items.slice();
  copy[index] = item;
  return copy;
}

export function createLockedLaneError(): UserError {
  return new UserError('This lane is locked.', 'Unlock it to make changes.');
}

export function assertUnlocked(lane: Lane): void {
  if (lane.locked) {
    throw createLockedLaneError();
  }
}

export function updateLane(
  project: Project,
  laneId: string,
  update: (lane: Lane) => Lane,
): Project {
  const laneIndex = project.lanes.findIndex(lane => lane.id === laneId);
  if (laneIndex < 0) {
    return project;
  }
  const updated = update(project.lanes[laneIndex]);
  return updated === project.lanes[laneIndex]
    ? project
    : {...project, lanes: replaceAtIndex(project.lanes, laneIndex, updated)};
}

/** Locates a clip that is about to change, and refuses when its lane is locked. */
export function locateEditableClip(
  project: Project,
  clipId: string,
): ClipLocation | undefined {
  const location = locateClip(project, clipId);
  if (location) {
    assertUnlocked(location.lane);
  }
  return location;
}

/** Replaces a clip in place. `update` must keep the lane's clips in order. */
export function updateClip(
  project: Project,
  clipId: string,
  update: (clip: Clip) => Clip,
): Project {
  const location = locateEditableClip(project, clipId);
  if (!location) {
    return project;
  }
  const updated = update(location.clip);
  if (updated === location.clip) {
    return project;
  }
  return updateLane(project, location.lane.id, lane => ({
    ...lane,
    clips: replaceAtIndex(lane.clips, location.clipIndex, updated),
  }));
}

export function setClipFields(
  project: Project,
  clipId: string,
  fields: Partial<Clip>,
): Project {
  return updateClip(project, clipId, clip => ({...clip, ...fields}));
}

export function setPayloadFields<Props>(
  project: Project,
  clipId: string,
  fields: Partial<Props>,
): Project {
  return updateClip(project, clipId, clip => ({
    ...clip,
    payload: {...clip.payload, ...fields},
  }));
}
