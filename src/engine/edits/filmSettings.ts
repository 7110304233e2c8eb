import type {Aspect} from '@/engine/film/constants';
import {getFrameSize} from '@/engine/film/frameSize';
import type {Clip, Project} from '@/engine/film/model';

/** Changes the ratio. Positions scale with the frame, so that no layer is left outside it. */
export function setAspect(project: Project, aspect: Aspect): Project {
  if (aspect === project.aspect) {
    return project;
  }
  const from = getFrameSize(project.aspect);
  const to = getFrameSize(aspect);

  function convertValue(property: string, value: number): number {
    if (property === 'posX') {
      return (value * to.width) / from.width;
    }
    return property === 'posY' ? (value * to.height) / from.height : value;
  }

  const convertClip = (clip: Clip): Clip => ({
    ...clip,
    posX: convertValue('posX', clip.posX),
    posY: convertValue('posY', clip.posY),
    keyframes: clip.keyframes.map(keyframe => ({
      ...keyframe,
      value: convertValue(keyframe.property, keyframe.value),
    })),
  });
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
