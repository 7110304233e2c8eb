import type {Lane, Project} from './model';
import {getFilmFrameCount, isFollowingFilm} from './time';

/** Resizes each `followsFilm` clip that is alone on its lane to span the film. */
export function syncFollowingClips(project: Project): Project {
  const frameCount = getFilmFrameCount(project);
  const isOutdated = (lane: Lane): boolean =>
    isFollowingFilm(lane) &&
    (lane.clips[0].startFrame !== 0 || lane.clips[0].frameCount !== frameCount);
  if (!project.lanes.some(isOutdated)) {
    return project;
  }
  return {
    ...project,
    lanes: project.lanes.map(lane =>
      isOutdated(lane)
        ? {...lane, clips: [{...lane.clips[0], startFrame: 0, frameCount}]}
        : lane,
    ),
  };
}
