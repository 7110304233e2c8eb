import {expect, test} from '@jest/globals';
import {deleteClip} from '@/engine/edits/remove';
import {dropUnusedAssets} from '@/engine/film/assetUsage';
import {readDocument} from '@/engine/film/readDocument';
import {getFilmDurationMs} from '@/engine/film/time';
import {writeDocument} from '@/engine/film/writeDocument';
import {planFrame} from '@/engine/render/planFrame';
import {getExportFrameCount} from '@/services/export/exportFormat';
import sample from '../fixtures/project.json';

const [sampleClip] = sample.clips;
const [sampleKeyframe] = sample.keyframes;

function readSample(changes = {}) {
  return readDocument(JSON.stringify({...sample, ...changes}));
}

/** Reads the sample with `records` appended to its lists. */
function readWithRecords(records, formatVersion = 1) {
  const lists = Object.entries(records).map(([listName, list]) => [
    listName,
    [...(sample[listName] ?? []), ...list],
  ]);
  return readSample({formatVersion, ...Object.fromEntries(lists)});
}

test('a null in a known field means that it is omitted', () => {
  const clip = {
    ...sampleClip,
    grade: null,
    blur: null,
    crop: {left: null},
    payload: {...sampleClip.payload, fontFamily: null},
  };
  expect(readSample({durationMs: null, masks: null, clips: [clip]})).toEqual(
    readSample(),
  );
});

test('a null in an unknown or nullable field is written back', () => {
  const changes = {
    thumbnailPath: null,
    clips: [{...sampleClip, payload: {presetId: null, extrusion: null}}],
  };
  expect(JSON.parse(writeDocument(readSample(changes)))).toMatchObject(changes);
});

test('a clip that follows the film needs no length', () => {
  const project = readWithRecords({
    lanes: [{id: 'top', order: 1, kind: 'camera'}],
    clips: [{id: 'camera', laneId: 'top', followsFilm: true}],
  });
  expect(project.lanes[1].clips[0].frameCount).toBe(91);
});

test('followsFilm on a shared lane does not cut the film short', () => {
  const project = readWithRecords({
    clips: [{...sampleClip, id: 'd', startMs: 4000, followsFilm: true}],
  });
  expect(getFilmDurationMs(project)).toBe(7000);
});

test('the lanes of a copy name the copy as their project', () => {
  const original = readSample({
    lanes: [{...sample.lanes[0], projectId: sample.id}],
  });
  const stored = JSON.parse(writeDocument({...original, id: 'copy'}));
  expect(stored.lanes[0].projectId).toBe('copy');
});

test('no frame is empty at a cut between frames', () => {
  // 634 and 884 ms mean 38 and 53 frames, but their sum is past frame 91.
  const project = readSample({
    fps: 60,
    clips: [
      {...sampleClip, startMs: 634, durationMs: 884},
      {...sampleClip, id: 'd', startMs: 1518},
    ],
  });
  expect(planFrame(project, 91_000 / 60).items).toHaveLength(1);
});

test('an export has no frame after a last clip that ends between frames', () => {
  const project = readSample({
    clips: [{...sampleClip, startMs: 0, durationMs: 1010}],
  });
  expect(getExportFrameCount(project, 60)).toBe(61);
});

const AUDIO_LANE = {id: 'audio', order: 1, kind: 'audio'};
const NEWER_CLIP = {
  ...sampleClip,
  id: 'd',
  startMs: 4000,
  payload: {colors: [{stops: []}]},
};

const UNREADABLE_CASES = [
  [
    'overlapping clips on an unknown lane',
    1,
    {
      lanes: [AUDIO_LANE],
      clips: [
        {id: 'x', laneId: 'audio', durationMs: 2000},
        {id: 'y', laneId: 'audio', startMs: 1500, durationMs: 2000},
      ],
      keyframes: [{...sampleKeyframe, id: 'k', clipId: 'x'}],
      transitions: [{id: 't', leftClipId: 'x', rightClipId: 'y'}],
    },
  ],
  [
    'an unknown clip with no length',
    1,
    {lanes: [AUDIO_LANE], clips: [{id: 'x', laneId: 'audio', payload: [1]}]},
  ],
  [
    'an unknown property that is not a number',
    1,
    {keyframes: [{...sampleKeyframe, id: 'k', property: 'fill', value: 'red'}]},
  ],
  ['an unknown asset with no file', 1, {assets: [{id: 'a', type: 'lut'}]}],
  ['a payload that a newer version changed', 2, {clips: [NEWER_CLIP]}],
];

test.each(UNREADABLE_CASES)(
  'the rest of the film opens beside %s',
  (_description, formatVersion, records) => {
    expect(readWithRecords(records, formatVersion).lanes).toEqual(
      readSample().lanes,
    );
  },
);

test.each(UNREADABLE_CASES)(
  'two saves keep %s',
  (_description, formatVersion, records) => {
    const reopened = readDocument(
      writeDocument(readWithRecords(records, formatVersion)),
    );
    const stored = JSON.parse(writeDocument(reopened));
    for (const [listName, list] of Object.entries(records)) {
      expect(stored[listName].slice(sample[listName]?.length)).toEqual(list);
    }
  },
);

test('an unknown lane does not excuse damage to a known one', () => {
  expect(() =>
    readWithRecords({lanes: [AUDIO_LANE], clips: [NEWER_CLIP]}),
  ).toThrow(
    expect.objectContaining({detail: expect.stringMatching(/clip "d"/)}),
  );
});

test('an asset that only an unreadable clip names counts as used', () => {
  const project = readWithRecords(
    {
      assets: [{id: 'a', type: 'image', localPath: 'a.png'}],
      clips: [{...NEWER_CLIP, assetId: 'a'}],
    },
    2,
  );
  expect(
    dropUnusedAssets(deleteClip(project, 'c'), new Set()).assets,
  ).toHaveLength(1);
});
