import {buildClip} from '../../helpers/films';

/** A text clip whose id is also its words, and so its name on the timeline. */
export function buildTitle(id, startFrame, frameCount, fields = {}) {
  return buildClip(id, {
    kind: 'text',
    startFrame,
    frameCount,
    payload: {text: id},
    ...fields,
  });
}

export function buildRectangle(id, fill, width, height, fields = {}) {
  return buildClip(id, {
    kind: 'shape',
    payload: {shape: 'rectangle', fill, width, height},
    ...fields,
  });
}
