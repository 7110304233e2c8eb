import path from 'node:path';
import {createClip, createLane, createProject} from '@/engine/film/defaults';

export function getFixturePath(fileName) {
  return path.join(__dirname, '../fixtures', fileName);
}

/** A 3 s clip at 30 fps. */
export function buildClip(id, fields = {}) {
  return createClip({
    id,
    kind: 'media',
    startFrame: 0,
    frameCount: 90,
    ...fields,
  });
}

export function buildLane(clips, fields = {}) {
  return createLane({
    id: `lane-${clips[0].id}`,
    kind: clips[0].kind,
    clips,
    ...fields,
  });
}

/** Each of `layers` is a lane, or a clip that gets its own lane. The first is at the bottom. */
export function buildProject(layers = [], fields = {}) {
  return {
    ...createProject({
      id: 'film',
      name: 'Film',
      aspect: '16:9',
      fps: 30,
      createdAt: '2027-01-07T12:00:00Z',
    }),
    lanes: layers.map(layer => (layer.clips ? layer : buildLane([layer]))),
    ...fields,
  };
}

let keyframeCount = 0;

/** `valuesByFrame` maps clip frames to values. */
export function buildKeyframes(property, valuesByFrame, easing = 'linear') {
  return Object.entries(valuesByFrame).map(([frame, value]) => ({
    id: `keyframe-${keyframeCount++}`,
    property,
    frame: Number(frame),
    value,
    easing,
  }));
}
