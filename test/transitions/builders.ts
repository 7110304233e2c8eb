import {applyTransition} from '@/engine/edits/applyTransition';
import {buildClip, buildLane, buildProject} from '../helpers/films';

export const LANE_ID = 'sequence';

/** Clips a, b, c… end to end on one lane. Each entry of `clipFields` may set `frameCount`; the default is 90. */
export function buildSequence(clipFields, projectFields = {}) {
  let startFrame = 0;
  const clips = clipFields.map((fields, index) => {
    const clip = buildClip(String.fromCharCode(97 + index), {
      startFrame,
      ...fields,
    });
    startFrame += clip.frameCount;
    return clip;
  });
  return buildProject([buildLane(clips, {id: LANE_ID})], projectFields);
}

/** On the cut nearest `frame`. Between two 3 s clips, the default fills 2.5 s to 3.5 s. */
export function addTransition(
  project,
  {presetId = 'dissolve', frameCount = 30, frame = 0, id = 'transition'} = {},
) {
  return applyTransition(project, LANE_ID, frame, {id, presetId, frameCount});
}

/** The film time at `progress` of the default transition. */
export function getTimeAtProgress(progress) {
  return 2500 + 1000 * progress;
}
