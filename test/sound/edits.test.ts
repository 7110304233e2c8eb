import {expect, test} from '@jest/globals';
import {insertTransition} from '@/engine/edits/addTransition';
import {cutToBeat} from '@/engine/edits/cutToBeat';
import {setClipSpeed} from '@/engine/edits/speed';
import {
  buildClip,
  buildKeyframes,
  buildLane,
  buildProject,
} from '../helpers/films';

const VIDEO = {
  id: 'video',
  type: 'video',
  durationMs: 3000,
  width: 16,
  height: 9,
};
/** A beat on every 14th frame. */
const BEAT_FRAMES = Array.from({length: 30}, (_, index) => index * 14);

function buildSequence(frameCounts, clipFields = {}) {
  let startFrame = 0;
  const clips = frameCounts.map((frameCount, index) =>
    buildClip(`clip${index}`, {
      assetId: 'video',
      frameCount,
      startFrame: (startFrame += frameCount) - frameCount,
      ...clipFields,
    }),
  );
  return buildProject(
    [
      buildLane(clips, {id: 'lane'}),
      buildClip('music', {kind: 'sound', frameCount: startFrame}),
    ],
    {assets: [VIDEO]},
  );
}

function addDissolve(project) {
  return insertTransition(project, {
    id: 't',
    leftClipId: 'clip0',
    rightClipId: 'clip1',
    presetId: 'dissolve',
    frameCount: 10,
  });
}

function listSpans(project, laneIndex = 0) {
  return project.lanes[laneIndex].clips.map(clip => [
    clip.startFrame,
    clip.startFrame + clip.frameCount,
  ]);
}

test('each cut moves to its nearest beat', () => {
  expect(
    listSpans(cutToBeat(buildSequence([40, 48, 40]), 'lane', BEAT_FRAMES)),
  ).toEqual([
    [0, 42],
    [42, 84],
    [84, 128],
  ]);
});

test('a cut moves to an earlier beat where the footage ends before the nearest', () => {
  expect(
    listSpans(
      cutToBeat(
        buildSequence([81, 30], {sourceInMs: 300}),
        'lane',
        BEAT_FRAMES,
      ),
    )[0],
  ).toEqual([0, 70]);
});

test('music that ended with the lane still ends with it', () => {
  expect(
    listSpans(cutToBeat(buildSequence([90, 90]), 'lane', BEAT_FRAMES), 1),
  ).toEqual([[0, 174]]);
});

test('a transition stays centred on its moved cut', () => {
  expect(
    listSpans(
      cutToBeat(addDissolve(buildSequence([40, 40])), 'lane', BEAT_FRAMES),
    ),
  ).toEqual([
    [0, 37],
    [47, 80],
  ]);
});

test('double speed halves the clip and pulls the next one in', () => {
  expect(listSpans(setClipSpeed(buildSequence([60, 30]), 'clip0', 2))).toEqual([
    [0, 30],
    [30, 60],
  ]);
});

test('a speed change keeps the transition', () => {
  expect(
    listSpans(setClipSpeed(addDissolve(buildSequence([40, 40])), 'clip0', 0.5)),
  ).toEqual([
    [0, 75],
    [85, 120],
  ]);
});

test('keyframes stay on their footage at another speed', () => {
  const project = setClipSpeed(
    buildSequence([60], {keyframes: buildKeyframes('scale', {10: 1, 40: 2})}),
    'clip0',
    0.25,
  );
  expect(
    project.lanes[0].clips[0].keyframes.map(keyframe => keyframe.frame),
  ).toEqual([40, 160]);
});
