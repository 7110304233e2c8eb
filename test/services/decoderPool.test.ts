import {beforeEach, expect, test} from '@jest/globals';
import {buildClip, buildLane, buildProject} from '../helpers/films';
import {assertColor, samplePixel} from '../helpers/pixels';
import {createTestApp} from '../helpers/testApp';

let app;
let decoder;

beforeEach(async () => {
  app = await createTestApp();
  decoder = app.ports.decoder;
});

function getVideoColor(index) {
  return [(index * 83) % 256, (index * 151) % 256, 255 - index * 10];
}

async function importVideos(count) {
  const assets = [];
  for (let index = 0; index < count; index++) {
    assets.push(await app.importVideo({color: `rgb(${getVideoColor(index)})`}));
  }
  Object.assign(decoder, {totalOpenCount: 0, requestedTimesUs: []});
  return assets;
}

function buildStack(assets, clipFields) {
  return buildProject(
    assets.map(({id}) => buildClip(id, {assetId: id, ...clipFields})),
    {assets},
  );
}

async function playSequence(assets) {
  const clips = assets.map(({id}, index) =>
    buildClip(id, {assetId: id, startFrame: index * 3, frameCount: 3}),
  );
  const project = buildProject([buildLane(clips)], {assets});
  for (let frame = 0; frame < assets.length * 3; frame++) {
    const image = await app.renderImage(project, (frame * 1000) / 30, {
      looksAhead: true,
      shortSide: 18,
    });
    assertColor(samplePixel(image), getVideoColor(Math.floor(frame / 3)));
  }
}

test('24 clips in sequence keep at most three decoders open', async () => {
  await playSequence(await importVideos(24));
  expect(decoder.peakOpenCount).toBeLessThanOrEqual(3);
});

test('a decoder opened by the look-ahead is reused at the cut', async () => {
  await playSequence(await importVideos(4));
  expect(decoder.totalOpenCount).toBe(4);
});

test('a decoder that moves on to a later clip of its file seeks before the cut', async () => {
  const assets = await importVideos(1);
  const clips = [0, 2000, 1000].map((sourceInMs, index) =>
    buildClip(`cut${index}`, {
      assetId: assets[0].id,
      sourceInMs,
      startFrame: index * 3,
      frameCount: 3,
    }),
  );
  const project = buildProject([buildLane(clips)], {assets});
  for (const timeMs of [0, 100]) {
    await app.renderImage(project, timeMs, {looksAhead: true});
  }
  expect(decoder.requestedTimesUs).toContain(1_001_000);
});

test('twelve half-transparent videos composite correctly with two decoders', async () => {
  const assets = await importVideos(12);
  const image = await app.renderImage(buildStack(assets, {opacity: 0.5}), 0, {
    decoderCapacity: 2,
  });
  const expectedColor = assets.reduce(
    (below, _asset, index) =>
      below.map(
        (value, channel) => (value + getVideoColor(index)[channel]) / 2,
      ),
    [0, 0, 0],
  );
  assertColor(samplePixel(image), expectedColor);
  expect(decoder.peakOpenCount).toBe(2);
});

test('every decoded frame is released', async () => {
  await app.renderImage(buildStack(await importVideos(6), {opacity: 0.5}));
  expect(decoder.liveFrameCount).toBe(0);
});

test('two clips that show the same frame share a decoder', async () => {
  const assets = await importVideos(1);
  const clips = ['a', 'b'].map(id =>
    buildClip(id, {assetId: assets[0].id, opacity: 0.5}),
  );
  const image = await app.renderImage(buildProject(clips, {assets}));
  assertColor(
    samplePixel(image),
    getVideoColor(0).map(value => 0.75 * value),
  );
  expect(decoder).toMatchObject({totalOpenCount: 1, liveFrameCount: 0});
});

test('covered videos open no decoder', async () => {
  await app.renderImage(buildStack(await importVideos(8)));
  expect(decoder.totalOpenCount).toBe(1);
});

test('videos covered by a letterboxed video open no decoder', async () => {
  await app.renderImage({...buildStack(await importVideos(8)), aspect: '9:16'});
  expect(decoder.totalOpenCount).toBe(1);
});

test('the source time is the content time plus 1 ms', async () => {
  await app.renderImage(
    buildStack(await importVideos(1), {sourceInMs: 200, speed: 2}),
    500,
  );
  expect(decoder.requestedTimesUs).toEqual([1_201_000]);
});

test('the source time stays short of the out point', async () => {
  await app.renderImage(
    buildStack(await importVideos(1), {frameCount: 30}),
    999.5,
  );
  expect(decoder.requestedTimesUs).toEqual([999_000]);
});

/** Rests at 2.5 s until the frames behind the playhead are cached, and clears the decoder's log. */
async function restBeforeScrubbing(project) {
  await app.renderImage(project, 2500, {scrubbing: 'possible'});
  await new Promise(resolve => setTimeout(resolve));
  decoder.requestedTimesUs = [];
}

test('scrubbing backward draws without decoding', async () => {
  const project = buildStack(await importVideos(1));
  await restBeforeScrubbing(project);
  assertColor(
    samplePixel(await app.renderImage(project, 1230, {scrubbing: 'active'})),
    getVideoColor(0),
  );
  expect(decoder.requestedTimesUs).toEqual([]);
});

test('a resting playhead gets the exact frame despite the scrub cache', async () => {
  const project = buildStack(await importVideos(1));
  await restBeforeScrubbing(project);
  await app.renderImage(project, 1230, {scrubbing: 'possible'});
  expect(decoder.requestedTimesUs).toEqual([1_231_000]);
});
