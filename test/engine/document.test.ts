import {expect, test} from '@jest/globals';
import fc from 'fast-check';
import {readDocument} from '@/engine/film/readDocument';
import {getFilmDurationMs} from '@/engine/film/time';
import {writeDocument} from '@/engine/film/writeDocument';
import sample from '../fixtures/project.json';
import {buildClip, buildKeyframes, buildProject} from '../helpers/films';

const [sampleClip] = sample.clips;

function readSample(changes = {}) {
  return readDocument(JSON.stringify({...sample, ...changes}));
}

function rewriteSample(changes) {
  return JSON.parse(writeDocument(readSample(changes)));
}

test('omitted clip fields take neutral defaults', () => {
  expect(readSample().lanes[0].clips[0]).toMatchObject({
    scale: 1,
    opacity: 1,
    blendMode: 'normal',
    is3D: true,
    grade: {exposure: 0},
  });
});

test('a stored time within 1 ms of a frame means that frame', () => {
  expect(readSample().lanes[0].clips[0].startFrame).toBe(1);
});

test('an off-grid stored time is written back unchanged', () => {
  expect(
    rewriteSample({clips: [{...sampleClip, startMs: 50}]}).clips[0].startMs,
  ).toBe(50);
});

test('saving and opening preserves every frame value', () => {
  const frames = fc.integer({min: 1, max: 40_000});
  fc.assert(
    fc.property(
      fc.constantFrom(24, 25, 30, 60),
      frames,
      frames,
      frames,
      (fps, startFrame, frameCount, keyFrame) => {
        const keyframes = buildKeyframes('scale', {[-keyFrame]: 2});
        const project = buildProject(
          [
            buildClip('a', {
              startFrame,
              frameCount,
              keyframes,
              sourceInMs: (keyFrame * 1000) / fps,
            }),
          ],
          {fps},
        );
        expect(readDocument(writeDocument(project))).toEqual(project);
      },
    ),
    {seed: 1, numRuns: 300},
  );
});

test('sourceInExactMs is ignored when it disagrees with sourceInMs', () => {
  const project = readSample({
    clips: [{...sampleClip, sourceInMs: 500, sourceInExactMs: 33.333}],
  });
  expect(project.lanes[0].clips[0].sourceInMs).toBe(500);
});

test('unknown fields and enum values are written back', () => {
  const changes = {
    audio: [{gain: 2}],
    lanes: [{id: 'l', order: 0, kind: 'captions', clips: 'unrelated'}],
    clips: [
      {
        ...sampleClip,
        kind: 'cue',
        startFrame: 'x',
        blendMode: 'glow',
        grade: {lut: 'a'},
        payload: {extrusion: {depth: 3}},
      },
    ],
    keyframes: [
      {
        ...sample.keyframes[0],
        property: 'constructor',
        easing: 'bounce',
        tension: 1,
      },
    ],
  };
  expect(rewriteSample(changes)).toMatchObject(changes);
});

test.each(['2027-01-07 12:00:00Z', '2027-01-07T17:30:00+0530'])(
  'the date %s is accepted and kept as typed',
  createdAt => {
    expect(rewriteSample({createdAt}).createdAt).toBe(createdAt);
  },
);

test('a lane of an unknown kind does not lengthen the film', () => {
  const project = readSample({
    lanes: [{id: 'l', kind: 'captions'}],
    clips: [{...sampleClip, durationMs: 9000}],
  });
  expect(getFilmDurationMs(project)).toBe(3000);
});

test.each([
  ['a frame rate above 60', {fps: 120}, /fps/],
  ['a clip on a missing lane', {lanes: []}, /lane that does not exist/],
  ['duplicate ids', {clips: [sampleClip, sampleClip]}, /same id/],
  [
    'overlapping clips',
    {clips: [sampleClip, {...sampleClip, id: 'd'}]},
    /overlap/,
  ],
  [
    'a mistyped payload',
    {clips: [{...sampleClip, payload: {text: 4}}]},
    /payload of clip "c", text/,
  ],
  [
    'a film over 60 minutes',
    {clips: [{...sampleClip, durationMs: 3_600_001}]},
    /60 minutes/,
  ],
])('%s is refused with its cause', (_description, changes, causePattern) => {
  expect(() => readSample(changes)).toThrow(
    expect.objectContaining({detail: expect.stringMatching(causePattern)}),
  );
});
