import type {Clip, Project} from '@/engine/film/model';
import {findById, locateClip} from '@/engine/film/queries';
import {getLaneEndFrame} from './lanes';
import {moveClip} from './move';

/** Moves clips from other lanes to the end of a lane, in order and with no gaps. */
export function appendToLane(
  project: Project,
  laneId: string,
  clipIds: readonly string[],
): Project {
  return clipIds.reduce((edited, clipId) => {
    const lane = findById(edited.lanes, laneId);
    return !lane || findById(lane.clips, clipId)
      ? edited
      : moveClip(edited, clipId, getLaneEndFrame(lane), laneId);
  }, project);
}

/** Lines the clips up on the lane of the first. */
export function putInSequence(
  project: Project,
  clipIds: readonly string[],
): Project {
  const lane = locateClip(project, clipIds[0] ?? null)?.lane;
  return lane ? appendToLane(project, lane.id, clipIds) : project;
}

/** The media clips that start with `clip`, each alone on an unlocked lane, as a multi-import leaves them. */
export function listStackedClipIds(project: Project, clip: Clip): string[] {
  const clipIds = project.lanes
    .filter(
      ({kind, locked, clips}) =>
        kind === 'media' &&
        !locked &&
        clips.length === 1 &&
        clips[0].startFrame === clip.startFrame,
    )
    .map(lane => lane.clips[0].id);
  return clipIds.includes(clip.id) ? clipIds : [];
}
