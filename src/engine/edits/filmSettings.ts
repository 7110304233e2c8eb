import type {Aspect} from '@/engine/film/constants';
import {getFrameSize} from '@/engine/film/frameSize';
import type {Clip, Project} from '@/engine/film/model';
import {mapProperty} from './mapProperty';

/** Changes the ratio. Positions scale with the frame, so that no layer is left outside it. */
export function setAspect(project: Project, aspect: Aspect): Project {
  if (aspect === project.aspect) {
    return project;
  }
  const from = getFrameSize(project.aspect);
  const to = getFrameSize(aspect);
  const convertClip = (clip: Clip): Clip =>
    mapProperty(
      mapProperty(clip, 'posX', x => (x * to.width) / from.width),
      'posY',
      y => (y * to.height) / from.height,
    );
  return {
    ...project,
    aspect,
    lanes: project.lanes.map(lane => ({
      ...lane,
      clips: lane.clips.map(convertClip),
    })),
  };
}

export function setBackground(project: Project, background: string): Project {
  return background === project.background ? project : {...project, background};
}
