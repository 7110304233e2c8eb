import {locateCamera} from '@/engine/camera/cameraProps';
import type {Clip, Lane, Project} from '@/engine/film/model';

// Keeps masks and the camera's focus consistent when clips or lanes are removed.

function collectUsedMaskIds({lanes}: Project): Set<string | null> {
  return new Set(
    lanes.flatMap(lane => [
      lane.laneMaskId,
      ...lane.clips.map(clip => clip.clipMaskId),
    ]),
  );
}

/** Drops the masks that `original` used and `edited` does not. */
export function dropReleasedMasks(original: Project, edited: Project): Project {
  if (edited.masks.length === 0) {
    return edited;
  }
  const usedBefore = collectUsedMaskIds(original);
  const usedAfter = collectUsedMaskIds(edited);
  const masks = edited.masks.filter(
    ({id}) => usedAfter.has(id) || !usedBefore.has(id),
  );
  return masks.length === edited.masks.length ? edited : {...edited, masks};
}

/** Keeps the identity of a lane in which no clip matches. */
function updateMatchingClips(
  lane: Lane,
  isMatch: (clip: Clip) => boolean,
  update: (clip: Clip) => Clip,
): Lane {
  return lane.clips.some(isMatch)
    ? {
        ...lane,
        clips: lane.clips.map(clip => (isMatch(clip) ? update(clip) : clip)),
      }
    : lane;
}

function removeMasksOfSource(project: Project, sourceClipId: string): Project {
  const removedIds = new Set<string | null>(
    project.masks
      .filter(mask => mask.sourceClipId === sourceClipId)
      .map(mask => mask.id),
  );
  return {
    ...project,
    masks: project.masks.filter(mask => !removedIds.has(mask.id)),
    lanes: project.lanes.map(lane =>
      updateMatchingClips(
        removedIds.has(lane.laneMaskId) ? {...lane, laneMaskId: null} : lane,
        clip => removedIds.has(clip.clipMaskId),
        clip => ({...clip, clipMaskId: null}),
      ),
    ),
  };
}

function isReferenced(project: Project, clipId: string): boolean {
  return (
    project.masks.some(mask => mask.sourceClipId === clipId) ||
    locateCamera(project)?.clip.payload.focusClipId === clipId
  );
}

/** Moves references to `deleted` to a surviving piece of its group, or removes them with the last piece. */
export function redirectReferences(project: Project, deleted: Clip): Project {
  if (!isReferenced(project, deleted.id)) {
    return project;
  }
  const survivor = project.lanes
    .flatMap(lane => lane.clips)
    .find(({groupId}) => groupId !== null && groupId === deleted.groupId);
  const lanes = project.lanes.map(lane =>
    updateMatchingClips(
      lane,
      clip => clip.kind === 'camera' && clip.payload.focusClipId === deleted.id,
      clip => ({
        ...clip,
        payload: {...clip.payload, focusClipId: survivor?.id ?? null},
      }),
    ),
  );
  if (!survivor) {
    return removeMasksOfSource({...project, lanes}, deleted.id);
  }
  const masks = project.masks.map(mask =>
    mask.sourceClipId === deleted.id
      ? {...mask, sourceClipId: survivor.id}
      : mask,
  );
  return {...project, lanes, masks};
}
