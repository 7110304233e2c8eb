import {beforeEach, expect, test} from '@jest/globals';
import {readEncodedColors} from '../fakes/FakeEncoder';
import {listFilesRecursively} from '../fakes/nodeFiles';
import {buildClip, buildProject} from '../helpers/films';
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

function startExport(options = {}, onEvent = () => undefined) {
  return app.exporter.start(
    PROJECT,
    {resolution: 720, fps: 30, codec: 'h264', destination: 'share', ...options},
    onEvent,
  );
}

test('the export rate sets the frame count', async () => {
  expect(readEncodedColors((await startExport({fps: 60}).result).path)).toEqual(
    Array(6).fill(RED),
  );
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
