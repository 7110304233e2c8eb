import type {Project} from '@/engine/film/model';
import {findById} from '@/engine/film/queries';
import {dropReleasedMasks, redirectReferences} from './references';
import {detachClip} from './transitions';
import {assertUnlocked, locateEditableClip, updateLane} from './update';

function omitLane(project: Project, laneId: string): Project {
  return {...project, lanes: project.lanes.filter(({id}) => id !== laneId)};
}

/** Takes a clip and its transitions off its lane, and drops the lane once it holds no data. References to the clip remain. */
export function extractClip(project: Project, clipId: string): Project {
  const detached = detachClip(project, clipId);
  const lane = locateEditableClip(detached, clipId)?.lane;
  if (!lane) {
    return project;
  }
  const clips = lane.clips.filter(({id}) => id !== clipId);
  return clips.length === 0 &&
    Object.keys(lane.unknownFields ?? {}).length === 0
    ? omitLane(detached, lane.id)
    : updateLane(detached, lane.id, () => ({...lane, clips}));
}

export function deleteClip(project: Project, clipId: string): Project {
  const clip = locateEditableClip(project, clipId)?.clip;
  return clip
    ? dropReleasedMasks(
        project,
        redirectReferences(extractClip(project, clipId), clip),
      )
    : project;
}

export function deleteLane(project: Project, laneId: string): Project {
  const lane = findById(project.lanes, laneId);
  if (!lane) {
    return project;
  }
  assertUnlocked(lane);
  return dropReleasedMasks(
    project,
    lane.clips.reduce(redirectReferences, omitLane(project, laneId)),
  );
}
