import {beforeEach, expect, jest, test} from '@jest/globals';
import {statSync, writeFileSync} from 'node:fs';
import {createStore} from 'zustand';
import {PortError} from '@/services/ports/PortError';
import {readEncodedColors} from '../fakes/FakeEncoder';
import {buildClip, buildLane, buildProject} from '../helpers/films';
import {createTestApp} from '../helpers/testApp';

const OPTIONS = {resolution: 720, fps: 30, codec: 'h264', destination: 'share'};
const FRAME_INDEXES = [0, 1, 2, 3, 4, 5];
/** The red value at the centre of each frame is its index. */
const COUNTING_PROJECT = buildProject([
  buildLane(
    FRAME_INDEXES.map(index =>
      buildClip(`clip${index}`, {
        kind: 'shape',
        startFrame: index,
        frameCount: 1,
        payload: {fill: `#0${index}0000`},
      }),
    ),
  ),
]);

let app;
let activity;

beforeEach(async () => {
  activity = createStore(() => true);
  app = await createTestApp({
    appState: {isActive: activity.getState, subscribe: activity.subscribe},
  });
});

/** Exports with one stay in the background, halfway through. */
async function exportWithPause() {
  const eventTypes = [];
  const job = app.exporter.start(COUNTING_PROJECT, OPTIONS, event => {
    eventTypes.push(event.type);
    if (event.fraction === 0.5 && !eventTypes.includes('paused')) {
      activity.setState(false);
      setTimeout(() => activity.setState(true), 20);
    }
  });
  return {
    frameIndexes: readEncodedColors((await job.result).path).map(
      ([red]) => red,
    ),
    eventTypes,
  };
}

test('no frame is encoded in the background', async () => {
  const {eventTypes} = await exportWithPause();
  expect(eventTypes[eventTypes.indexOf('paused') + 1]).toBe('resumed');
});

test('a paused export holds each frame once', async () => {
  expect((await exportWithPause()).frameIndexes).toEqual(FRAME_INDEXES);
});

test('a part whose writer dies in the background is encoded again', async () => {
  jest.spyOn(app.ports.encoder, 'openPart').mockResolvedValueOnce({
    addFrame: async () => undefined,
    finish: () =>
      Promise.reject(new PortError('failed', 'the writer was interrupted')),
    abort: async () => undefined,
  });
  expect((await exportWithPause()).frameIndexes).toEqual(FRAME_INDEXES);
});

test('a sound whose decoder dies in the background is decoded again', async () => {
  const asset = await app.importFile('quad.png');
  app.ports.audio = {
    extractPcm: jest
      .fn(async (_mediaPath, pcmPath) =>
        writeFileSync(pcmPath, Buffer.alloc(4000)),
      )
      .mockImplementationOnce(async () => {
        activity.setState(false);
        setTimeout(() => activity.setState(true), 20);
        throw new PortError('failed', 'the reader was interrupted');
      }),
  };
  let mixByteCount;
  app.ports.encoder.assembleParts = async (_partPaths, soundPath) => {
    mixByteCount = statSync(soundPath).size;
  };
  const project = buildProject(
    [buildClip('a', {kind: 'sound', assetId: asset.id, frameCount: 3})],
    {assets: [{...asset, type: 'sound'}]},
  );
  await app.exporter.start(project, OPTIONS, () => undefined).result;
  // 0.1 s of 16-bit stereo at 48 kHz.
  expect(mixByteCount).toBe(4800 * 4);
});

test('an encoder that refuses its claimed format falls back to the next', async () => {
  jest
    .spyOn(app.ports.encoder, 'openPart')
    .mockRejectedValueOnce(
      new PortError('unsupportedFormat', 'configure failed'),
    );
  const {format} = await app.exporter.start(
    COUNTING_PROJECT,
    {...OPTIONS, codec: 'hevc'},
    () => undefined,
  ).result;
  expect(format.codec).toBe('h264');
});

test('media that does not decode stops the export and is named', async () => {
  const asset = await app.importFile('quad.png');
  writeFileSync(await app.mediaStore.findPath(asset.hash), 'damaged');
  const job = app.exporter.start(
    buildProject([buildClip('a', {assetId: asset.id})], {assets: [asset]}),
    OPTIONS,
    () => undefined,
  );
  await expect(job.result).rejects.toMatchObject({
    message: "This file can't be used.",
    detail: expect.stringContaining('quad.png'),
  });
});

test('missing media stops the export and is named', async () => {
  const asset = {...(await app.importFile('quad.png')), hash: 'missing'};
  const job = app.exporter.start(
    buildProject([buildClip('a', {assetId: asset.id})], {assets: [asset]}),
    OPTIONS,
    () => undefined,
  );
  await expect(job.result).rejects.toMatchObject({
    detail: 'quad.png: It is missing. Replace or delete its clip.',
  });
});
