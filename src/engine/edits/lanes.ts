import type {Lane, Project} from '@/engine/film/model';
import {getEndFrame} from '@/engine/film/time';
import {clamp} from '@/utils/math';
import {updateLane} from './update';

export function getLaneEndFrame({clips}: Lane): number {
  return clips.length > 0 ? getEndFrame(clips[clips.length - 1]) : 0;
}

/** Afterwards the lane is at `laneIndex`, counted from the bottom. */
export function moveLane(
  project: Project,
  laneId: string,
  laneIndex: number,
): Project {
  const fromIndex = project.lanes.findIndex(lane => lane.id === laneId);
  const toIndex = clamp(laneIndex, 0, project.lanes.length - 1);
  if (fromIndex < 0 || fromIndex === toIndex) {
    return project;
  }
  const lanes = project.lanes.slice();
  lanes.splice(toIndex, 0, ...lanes.splice(fromIndex, 1));
  return {...project, lanes};
}

export function toggleLaneFlag(
  project: Project,
  laneId: string,
  flag: 'locked' | 'hidden',
): Project {
  return updateLane(project, laneId, lane => ({...lane, [flag]: !lane[flag]}));
}
