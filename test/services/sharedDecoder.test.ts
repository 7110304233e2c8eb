import {beforeEach, expect, test} from '@jest/globals';
import fc from 'fast-check';
import {PortError} from '@/services/ports/PortError';
import {buildClip, buildProject} from '../helpers/films';
import {samplePixel} from '../helpers/pixels';
import {createCpuSurface, readSurface} from '../helpers/skia';
import {createTestApp} from '../helpers/testApp';

/** Three columns that play one counting video, each from its own frame and at its own speed. */
const COLUMNS = [
  {firstFrame: 0, speed: 1},
  {firstFrame: 30, speed: 2},
  {firstFrame: 60, speed: 0.5},
];

let app;
let decoder;
let renderer;
let project;

beforeEach(async () => {
  app = await createTestApp();
  decoder = app.ports.decoder;
  renderer = app.createRenderer();
  const asset = await app.importVideo({width: 16, height: 9, durationMs: 8000});
  decoder.totalOpenCount = 0;
  project = buildProject(
    COLUMNS.map(({firstFrame, speed}, index) =>
      buildClip(`column${index}`, {
        assetId: asset.id,
        sourceInMs: (firstFrame * 1000) / 30,
        speed,
        scale: 0.3,
        posX: 640 * (index - 1),
      }),
    ),
    {assets: [asset]},
  );
});

/** The source frame that each column shows. */
async function renderColumns(frame, fps, options) {
  const surface = createCpuSurface({width: 32, height: 18});
  await renderer.render(project, (frame * 1000) / fps, surface, {
    decoderCapacity: 2,
    fps,
    rejectsUnusableMedia: true,
    ...options,
  });
  const image = readSurface(surface);
  return [1, 3, 5].map(sixths => samplePixel(image, sixths / 6)[0]);
}

async function expectExactFrame(frame, fps = 30, looksAhead = true) {
  expect(await renderColumns(frame, fps, {looksAhead})).toEqual(
    COLUMNS.map(
      ({firstFrame, speed}) =>
        firstFrame + Math.floor((frame * speed * 30) / fps),
    ),
  );
}

async function playFrames(frameCount, fps) {
  for (let frame = 0; frame < frameCount; frame++) {
    await expectExactFrame(frame, fps);
  }
}

function waitForReadAhead() {
  return new Promise(resolve => setTimeout(resolve));
}

/** Plays from frame 21 in real time, while the shared decoder delivers one frame per film frame for its two clips. Returns the pictures by frame. */
async function playOnSlowDecoder(endFrame) {
  await expectExactFrame(21, 30, false);
  const openFrameSource = decoder.openFrameSource.bind(decoder);
  let isSlow = true;
  let deliverFrame;
  decoder.openFrameSource = async path => {
    const source = await openFrameSource(path);
    return {
      ...source,
      async getFrameAt(sourceUs) {
        await (isSlow && new Promise(resolve => (deliverFrame = resolve)));
        return source.getFrameAt(sourceUs);
      },
    };
  };
  const pictures = [];
  for (let frame = 21; frame < endFrame; frame++) {
    pictures[frame] = await renderColumns(frame, 30, {
      looksAhead: true,
      isRealTime: true,
    });
    await waitForReadAhead();
    deliverFrame();
  }
  isSlow = false;
  return pictures;
}

test.each([24, 30, 60])(
  '3 s at %i fps are exact, with at most five turns per clip',
  async fps => {
    await playFrames(3 * fps, fps);
    expect(decoder.totalOpenCount).toBeLessThanOrEqual(1 + 2 * 5);
  },
);

test('any order of playing and seeking gives exact frames within the capacity', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(89), fc.boolean(), (frame, looksAhead) =>
      expectExactFrame(frame, 30, looksAhead),
    ),
    {seed: 1},
  );
  expect(decoder.peakOpenCount).toBe(2);
});

test('drawing a resting frame again opens no decoder', async () => {
  await expectExactFrame(10, 30, false);
  await expectExactFrame(10, 30, false);
  expect(decoder.totalOpenCount).toBe(3);
});

test('closing during the read-ahead frees every decoder and copy', async () => {
  await expectExactFrame(0);
  await renderer.closeDecoders();
  await waitForReadAhead();
  app.renderResources.surfaces.trimToBytes(0);
  expect(decoder).toMatchObject({openCount: 0, liveFrameCount: 0});
  expect(app.renderResources.surfaces.getByteCount()).toBe(0);
});

test('a frame that fails in the read-ahead is reported only when it is due', async () => {
  const openFrameSource = decoder.openFrameSource.bind(decoder);
  decoder.openFrameSource = async path => {
    const source = await openFrameSource(path);
    return {
      ...source,
      // The second column reaches 3 s first, at frame 30.
      getFrameAt: sourceUs =>
        sourceUs < 3e6
          ? source.getFrameAt(sourceUs)
          : Promise.reject(new PortError('unsupportedMedia', 'It is damaged.')),
    };
  };
  await playFrames(30);
  await expect(expectExactFrame(30)).rejects.toThrow(
    "This file can't be used.",
  );
});

test('a slow shared decoder delays no frame in real time, and each of its clips gets a turn', async () => {
  const pictures = await playOnSlowDecoder(90);
  // A turn lasts 60 frames: the second column plays until then, and then the third, two frames late.
  expect(pictures[50]).toEqual([50, 30 + 2 * 50, 60 + 10]);
  expect(pictures[88]).toEqual([88, 30 + 2 * 81, 60 + 86 / 2]);
});

test('pausing after a slow playback shows the exact frame, and closing frees every copy', async () => {
  await playOnSlowDecoder(40);
  await expectExactFrame(39, 30, false);
  await renderer.closeDecoders();
  app.renderResources.surfaces.trimToBytes(0);
  expect(app.renderResources.surfaces.getByteCount()).toBe(0);
});
