import {expect, test} from '@jest/globals';
import {createCameraScene} from '@/engine/camera/applyCamera';
import {planFlatItems} from '@/engine/render/planFrame';
import {buildClip, buildLane, buildProject} from '../helpers/films';

/** At 36 mm the camera rests one long side from z = 0. */
const REST_DISTANCE = 1920;

/** A transition from z = 0 to z = 1000 fills the second from 1 s to 2 s. */
function getFocusDistanceAt(timeMs, focusClipId) {
  const lane = buildLane(
    [
      buildClip('near', {kind: 'shape', frameCount: 30}),
      buildClip('far', {kind: 'shape', startFrame: 60, z: 1000}),
    ],
    {
      transitions: [
        {id: 't', leftClipId: 'near', rightClipId: 'far', frameCount: 30},
      ],
    },
  );
  const camera = buildClip('camera', {
    kind: 'camera',
    payload: {focalMm: 36, focusFollow: true, focusClipId},
  });
  const project = buildProject([lane, camera]);
  return createCameraScene(project, planFlatItems(project, timeMs))
    .focusDistance;
}

test('the focus follows a centred transition at its interpolated depth', () => {
  expect(getFocusDistanceAt(1250, null)).toBeCloseTo(REST_DISTANCE + 250);
});

test('the focus stays on a stored clip through its transition', () => {
  expect(getFocusDistanceAt(1250, 'near')).toBeCloseTo(REST_DISTANCE);
});
