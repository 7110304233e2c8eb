import {setClipSpeed} from '@/engine/edits/speed';
import {INITIAL_POINTS_PER_SECOND} from '@/hooks/editor/timeline/timelineMetrics';
import {buildClip, buildLane, buildProject} from '../helpers/films';
import {samplePixel} from '../helpers/pixels';
import {expect, test} from './support/fixtures';
import {
  getClip,
  getPlayheadSeconds,
  moveByLongPress,
} from './support/timelineDriver';

const CLICK_PERIOD_MS = 468.75;

function expectTimes(actualTimesMs, expectedTimesMs, toleranceMs) {
  expect(actualTimesMs).toHaveLength(expectedTimesMs.length);
  expect(
    Math.max(
      ...actualTimesMs.map((timeMs, index) =>
        Math.abs(timeMs - expectedTimesMs[index]),
      ),
    ),
  ).toBeLessThan(toleranceMs);
}

function listClickTimesMs(count) {
  return Array.from({length: count}, (_, index) => index * CLICK_PERIOD_MS);
}

/** Opens three stills that cut at frames 25 and 50 and end at 90, and adds the click track by touch. */
async function openStillsWithClicks(app, film) {
  const assets = await film.importAssets(['quad.png']);
  const clips = [
    [0, 25],
    [25, 25],
    [50, 40],
  ].map(([startFrame, frameCount]) =>
    buildClip(`clip${startFrame}`, {
      assetId: assets[0].id,
      startFrame,
      frameCount,
    }),
  );
  await app.openProject(
    buildProject(
      [
        buildLane(clips),
        buildClip('Mark', {
          kind: 'text',
          frameCount: 21,
          payload: {text: 'Mark'},
        }),
      ],
      {assets},
    ),
  );
  await app.importMedia(['click.wav'], 'Sound');
  await expect(app.page.getByTestId('beat').first()).toBeAttached();
}

async function getSavedStartFrames(app, laneIndex) {
  return (await app.getSavedProject()).lanes[laneIndex].clips.map(
    clip => clip.startFrame,
  );
}

test('clicks are exported within 5 ms as 48 kHz stereo AAC', async ({film}) => {
  const sound = await film.inspectSound(
    await film.exportVideo(
      await film.createProject(['click.wav'], {aspect: '1:1', fps: 24}),
    ),
  );
  expect(sound).toMatchObject({
    codec: 'aac',
    sampleRate: 48_000,
    channelCount: 2,
  });
  expectTimes(sound.onsetTimesMs, listClickTimesMs(9), 5);
});

test('a variable-rate picture stays within one frame of its sound', async ({
  film,
}) => {
  const videoPath = await film.exportVideo(
    await film.createProject(['variable-rate.mp4'], {aspect: '1:1'}),
  );
  const isBright = (
    await film.decodeVideo(videoPath, {outputWidth: 16})
  ).images.map(image => samplePixel(image)[0] > 127);
  const flashTimesMs = isBright.flatMap((value, frame) =>
    value && !isBright[frame - 1] ? (frame * 1000) / 30 : [],
  );
  expect(flashTimesMs).toHaveLength(6);
  expectTimes(
    (await film.inspectSound(videoPath)).onsetTimesMs,
    flashTimesMs,
    1000 / 30,
  );
});

test('mono, stereo, other rates and a silent clip stay in step', async ({
  film,
}) => {
  const assets = await film.importAssets([
    'red.mp4',
    'click-mono-22k.mp3',
    'click-stereo-44k.m4a',
  ]);
  const clips = assets.map(({id, type}, index) =>
    buildClip(id, {
      assetId: id,
      kind: type === 'sound' ? 'sound' : 'media',
      startFrame: index * 21,
      frameCount: 21,
    }),
  );
  const {onsetTimesMs} = await film.inspectSound(
    await film.exportVideo(buildProject(clips, {assets, aspect: '1:1'})),
  );
  expectTimes(
    onsetTimesMs,
    [700, 700 + CLICK_PERIOD_MS, 1400, 1400 + CLICK_PERIOD_MS],
    5,
  );
});

test('double speed keeps the pitch and halves the times', async ({film}) => {
  const project = await film.createProject(['click.wav'], {
    aspect: '1:1',
    fps: 24,
  });
  const sound = await film.inspectSound(
    await film.exportVideo(
      setClipSpeed(project, project.lanes[0].clips[0].id, 2),
    ),
  );
  expect(Math.abs(sound.frequencyHz - 1000)).toBeLessThan(25);
  expectTimes(
    sound.onsetTimesMs,
    listClickTimesMs(9).map(timeMs => timeMs / 2),
    1000 / 24,
  );
});

test('an added sound is trimmed to the film', async ({app, page, film}) => {
  await openStillsWithClicks(app, film);
  await expect(getClip(page, 'click.wav')).toHaveAccessibleName(
    'click.wav, 0:00.00 to 0:03.00',
  );
});

test('"Cut to the beat" moves the cuts in one undo step', async ({
  app,
  film,
}) => {
  await openStillsWithClicks(app, film);
  await app.tapButton('Cut to the beat');
  // The beats nearest the cuts are at 937.5 and 1875 ms.
  expect(await getSavedStartFrames(app, 0)).toEqual([0, 28, 56]);
  await app.tapButton('Undo');
  expect(await getSavedStartFrames(app, 0)).toEqual([0, 25, 50]);
});

test('a moved clip snaps to a beat', async ({app, page, film}) => {
  await openStillsWithClicks(app, film);
  await moveByLongPress(
    app,
    getClip(page, 'Mark'),
    (40 / 30) * INITIAL_POINTS_PER_SECOND,
  );
  // The fourth beat is at 1406 ms.
  expect(await getSavedStartFrames(app, 1)).toEqual([42]);
});

test("playback follows the sound's clock", async ({app, page, film}) => {
  await openStillsWithClicks(app, film);
  await page.evaluate(() => {
    const {audio} = window.kinoply.services.ports;
    const output = audio.openOutput();
    audio.openOutput = () => ({
      ...output,
      getPlayedUs: () => Math.min(output.getPlayedUs(), 500_000),
    });
  });
  await app.tapButton('Play');
  await expect.poll(() => getPlayheadSeconds(page)).toBe(0.5);
  await page.waitForTimeout(400);
  expect(await getPlayheadSeconds(page)).toBe(0.5);
});
