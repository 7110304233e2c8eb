import {beforeEach, expect, jest, test} from '@jest/globals';
import {writeFileSync} from 'node:fs';
import {buildShape} from '../compositing/builders';
import {readEncodedColors} from '../fakes/FakeEncoder';
import {listFilesRecursively} from '../fakes/nodeFiles';
import {buildClip, buildKeyframes, buildProject} from '../helpers/films';
import {RED} from '../helpers/pixels';
import {createTestApp} from '../helpers/testApp';

const PROJECT = buildProject([buildClip('a', {kind: 'text', frameCount: 3})], {
  background: '#FF0000',
  name: 'Café 100% #1/2',
});

let app;

beforeEach(async () => {
  app = await createTestApp();
});

function startExport(
  options = {},
  onEvent = () => undefined,
  project = PROJECT,
) {
  return app.exporter.start(
    project,
    {resolution: 720, fps: 30, codec: 'h264', destination: 'share', ...options},
    onEvent,
  );
}

test('the export rate sets the frame count', async () => {
  expect(readEncodedColors((await startExport({fps: 60}).result).path)).toEqual(
    Array(6).fill(RED),
  );
});

test('each frame reaches the encoder once, in order', async () => {
  const keyframes = buildKeyframes('opacity', {0: 0, 5: 1});
  const project = buildProject([
    buildShape('a', {}, {frameCount: 5, keyframes}),
  ]);
  const {path} = await startExport({}, undefined, project).result;
  expect(readEncodedColors(path).map(([red]) => red)).toEqual([
    0, 51, 102, 153, 204,
  ]);
});

test('the sound is encoded while the picture is still being written', async () => {
  const {encoder} = app.ports;
  const asset = {...(await app.importFile('quad.png')), type: 'sound'};
  app.ports.audio = {
    extractPcm: async (_path, pcmPath) =>
      writeFileSync(pcmPath, Buffer.alloc(400)),
  };
  const encodingSound = new Promise(resolve => {
    encoder.encodeSound = async () => resolve();
  });
  const openPart = encoder.openPart.bind(encoder);
  encoder.openPart = async path => {
    const writer = await openPart(path);
    return {...writer, finish: () => encodingSound.then(writer.finish)};
  };
  const project = buildProject(
    [buildClip('a', {kind: 'sound', assetId: asset.id, frameCount: 3})],
    {assets: [asset]},
  );
  const {path} = await startExport({}, undefined, project).result;
  expect(readEncodedColors(path)).toHaveLength(3);
});

test('a still is freed a few seconds after its clip', async () => {
  const {decoder} = app.ports;
  const asset = await app.importFile('quad.png');
  const frame = await decoder.decodeImage(
    await app.mediaStore.findPath(asset.hash),
  );
  const releaseSpy = jest.spyOn(frame, 'release');
  decoder.decodeImage = async () => frame;
  const clips = [
    buildClip('a', {assetId: asset.id, frameCount: 1}),
    buildShape('b', {}, {startFrame: 99, frameCount: 1}),
  ];
  await startExport(
    {fps: 24},
    undefined,
    buildProject(clips, {assets: [asset]}),
  ).result;
  expect(releaseSpy).toHaveBeenCalledTimes(1);
});

test('the file is named after the film', async () => {
  expect((await startExport().result).path).toMatch(/\/Café 100% #1-2\.mp4$/);
});

test('HEVC falls back to H.264 where it is unsupported', async () => {
  app.ports.encoder.supportsFormat = async format => format.codec === 'h264';
  expect((await startExport({codec: 'hevc'}).result).format).toMatchObject({
    codec: 'h264',
    width: 1280,
    height: 720,
  });
});

test('a frame rate above 60 is refused', async () => {
  await expect(startExport({fps: 61}).result).rejects.toThrow('from 24 to 60');
});

test('too little free space is reported before the export starts', async () => {
  app.ports.files.getFreeBytes = async () => 1000;
  await expect(startExport().result).rejects.toThrow('Not enough storage.');
});

test('cancelling leaves no file', async () => {
  const job = startExport(
    {},
    event => event.type === 'progress' && job.cancel(),
  );
  await expect(job.result).rejects.toMatchObject({code: 'cancelled'});
  expect(listFilesRecursively(app.rootDirectory)).toEqual([]);
});
