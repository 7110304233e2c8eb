import {writeFileSync} from 'node:fs';
import {getFixturePath} from '../helpers/films';
import {
  assertColor,
  getMeanError,
  readFrameCounter,
  samplePixel,
} from '../helpers/pixels';
import {expect, test} from './support/fixtures';
import {getPlayheadSeconds} from './support/timelineDriver';

/** Keys the selected clip's opacity from 0 at 0 s to 1 at 1 s, and closes the panel. */
async function addFadeIn(app) {
  await app.openPanel('Animate');
  await app.tapTab('Opacity');
  await app.tapButton('Set keyframe');
  await app.dragSlider('Opacity', 0);
  await app.tapRadio('Linear');
  await app.scrubTo(1);
  await app.dragSlider('Opacity', 1);
  await app.tapTab('Animate');
}

async function reopenFilm(app) {
  await app.getSavedProject();
  await app.launch();
  await app.page.getByText('Untitled 1').tap();
  await expect(app.page.getByTestId('canvas')).toBeVisible();
}

test('acceptance check 1: fresh install', async ({app, page}) => {
  const requestedUrls = [];
  page.on('request', request => requestedUrls.push(request.url()));
  await app.launch();
  await expect(page.getByText('No films yet')).toBeVisible();
  expect(
    requestedUrls.filter(url => !url.startsWith(process.env.KINOPLY_URL)),
  ).toEqual([]);
});

test('acceptance check 2: new project', async ({app, page}) => {
  await app.createFilm({aspect: '9:16', fps: 30});
  await expect(page.getByText('Your timeline is empty')).toBeVisible();
  await expect(page.getByTestId('canvas')).toHaveAccessibleName(
    'Canvas, 1080×1920',
  );
  const {width, height} = await app.captureCanvas();
  expect(width / height).toBeCloseTo(9 / 16, 2);
});

test('acceptance check 3: import', async ({app, page}) => {
  await app.createFilm();
  await app.scrubTo(1);
  await app.importMedia(['red.mp4', 'lime.mp4']);
  await expect(page.getByTestId('lane')).toHaveCount(2);
  const clip = {startFrame: 30, frameCount: 90};
  expect((await app.getSavedProject()).lanes).toMatchObject([
    {clips: [clip]},
    {clips: [clip]},
  ]);
});

test('acceptance check 7: keyframes', async ({app}) => {
  await app.createFilm();
  await app.importMedia(['red.mp4']);
  await addFadeIn(app);
  await app.scrubTo(0.5);
  assertColor(samplePixel(await app.captureCanvas(), 0.3, 0.45), [127.5, 0, 0]);
});

test.describe('on a high-density screen', () => {
  test.use({deviceScaleFactor: 3});

  test('acceptance check 10: export', async ({app, page, film}) => {
    await app.createFilm({aspect: '16:9', fps: 60});
    await app.importMedia(['motion60.mp4']);
    await app.addText(
      'KINOPLY MOTION TITLE\nFADES IN OVER THE VIDEO\nFRAME BY FRAME',
    );
    await addFadeIn(app);
    // A reopened film has no selection box on its canvas.
    await reopenFilm(app);
    const frameIndexes = [30, 45, 72];
    const screenshots = [];
    for (const frameIndex of frameIndexes) {
      await app.scrubTo(frameIndex / 60);
      screenshots.push(await app.captureCanvas());
    }

    await app.tapButton('Export');
    for (const option of ['1080p', '60', 'H.264', 'Photos']) {
      await app.tapRadio(option);
    }
    const videoPath = await (await app.downloadFile('Export film')).path();
    await expect(page.getByText('Saved to Photos')).toBeVisible();

    const {width, height} = screenshots[0];
    const video = await film.decodeVideo(videoPath, {
      frameIndexes: frameIndexes.flatMap(index => [
        index - 1,
        index,
        index + 1,
      ]),
      outputWidth: width,
      outputHeight: height,
    });
    expect(video).toMatchObject({
      codec: 'avc',
      width: 1920,
      height: 1080,
      frameCount: 180,
      colorSpace: {
        primaries: 'bt709',
        transfer: 'bt709',
        matrix: 'bt709',
        fullRange: false,
      },
    });
    const untitled = await film.decodeVideo(getFixturePath('motion60.mp4'), {
      frameIndexes,
      outputWidth: width,
      outputHeight: height,
    });
    screenshots.forEach((screenshot, index) => {
      const [before, exact, after] = video.images.slice(index * 3);
      expect(getMeanError(exact, screenshot)).toBeLessThan(3);
      for (const wrongFrame of [before, after, untitled.images[index]]) {
        expect(getMeanError(wrongFrame, screenshot)).toBeGreaterThan(3);
      }
    });
  });
});

test('playback advances the picture and stops at the end', async ({
  app,
  page,
}) => {
  await app.createFilm({aspect: '16:9', fps: 60});
  await app.importMedia(['count60.mp4']);
  await app.scrubTo(3);
  await app.tapButton('Play');
  await expect.poll(() => getPlayheadSeconds(page)).toBe(4);
  expect(readFrameCounter(await app.captureCanvas())).toBe(239);
});

test('a reload finds the film as it was', async ({app, page}) => {
  await app.createFilm();
  await app.importMedia(['patch.mp4']);
  await app.addText('Hi');
  await reopenFilm(app);
  await expect(page.getByTestId('clip')).toHaveText([/Hi/, /patch\.mp4/]);
  assertColor(
    samplePixel(await app.captureCanvas(), 0.2, 0.45),
    [229, 24, 24],
    4,
  );
});

test('an unusable file is named with its cause, and the rest of the pick is imported', async ({
  app,
  page,
}, testInfo) => {
  const brokenPath = testInfo.outputPath('broken.mp4');
  writeFileSync(brokenPath, 'not a video');
  await app.createFilm();
  await app.importMedia([brokenPath, 'red.mp4'], 'Files');
  await expect(page.getByRole('alert')).toHaveText(
    /This file can't be used\..*broken\.mp4: It is damaged/,
  );
  await expect(page.getByTestId('lane')).toHaveCount(1);
});
