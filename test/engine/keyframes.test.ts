import {expect, test} from '@jest/globals';
import {
  deleteKeyframe,
  setKeyframe,
  setPropertyValue,
} from '@/engine/edits/keyframes';
import {evaluateProperty} from '@/engine/film/animation';
import {buildClip, buildKeyframes} from '../helpers/films';

function buildScaleRamp(easing) {
  return buildClip('a', {
    keyframes: buildKeyframes('scale', {10: 1, 110: 3}, easing),
  });
}

/** One coordinate of a cubic Bézier curve from 0 to 1. */
function evaluateBezier(control1, control2, t) {
  return (
    3 * (1 - t) ** 2 * t * control1 + 3 * (1 - t) * t ** 2 * control2 + t ** 3
  );
}

test.each([
  ['linear', [0.25, 0.25, 0.75, 0.75]],
  ['easeIn', [0.42, 0, 1, 1]],
  ['easeOut', [0, 0, 0.58, 1]],
  ['easeInOut', [0.42, 0, 0.58, 1]],
])('%s follows the CSS curve', (easing, [x1, y1, x2, y2]) => {
  for (const t of [0.1, 0.3, 0.5, 0.9]) {
    const value = evaluateProperty(
      buildScaleRamp(easing),
      'scale',
      10 + 100 * evaluateBezier(x1, x2, t),
    );
    expect(value).toBeCloseTo(1 + 2 * evaluateBezier(y1, y2, t), 4);
  }
});

test('hold keeps the left value until the next keyframe', () => {
  expect(
    [109.9, 110].map(frame =>
      evaluateProperty(buildScaleRamp('hold'), 'scale', frame),
    ),
  ).toEqual([1, 3]);
});

test('the value holds before the first and after the last keyframe', () => {
  expect(
    [0, 500].map(frame =>
      evaluateProperty(buildScaleRamp('linear'), 'scale', frame),
    ),
  ).toEqual([1, 3]);
});

test('a property with no keyframes is edited in its base value', () => {
  expect(setPropertyValue(buildClip('a'), 'posZ', 5, 300)).toMatchObject({
    z: 300,
    keyframes: [],
  });
});

test('a property with a keyframe is edited by a keyframe at the playhead', () => {
  const clip = setPropertyValue(
    setKeyframe(buildClip('a'), 'opacity', 30),
    'opacity',
    0,
    0,
  );
  expect(clip.keyframes).toMatchObject([
    {frame: 0, value: 0},
    {frame: 30, value: 1},
  ]);
});

test('deleting the last keyframe keeps its value', () => {
  const clip = deleteKeyframe(
    setKeyframe(buildClip('a'), 'rotation', 3, 720),
    'rotation',
    3,
  );
  expect(clip).toMatchObject({rotation: 720, keyframes: []});
});
