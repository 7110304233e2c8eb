import {readFileSync} from 'node:fs';
import {buildClip, buildProject, getFixturePath} from '../helpers/films';
import {readFrameCounter} from '../helpers/pixels';
import {expect, test} from './support/fixtures';

async function openExportSheet(
  app,
  project = buildProject([buildClip('a', {kind: 'shape', frameCount: 3})]),
) {
  await app.openProject(project);
  await app.tapButton('Export');
  await app.tapRadio('720p');
}

async function waitForPercent(app, percent) {
  const bar = app.getControl('progressbar', 'Export progress');
  await expect
    .poll(async () => Number(await bar.getAttribute('aria-valuenow')), {
      intervals: [20],
      timeout: 90_000,
    })
    .toBeGreaterThan(percent);
}

test('an export that is backgrounded says so and holds each frame once', async ({
  app,
  page,
  film,
}) => {
  await openExportSheet(
    app,
    await film.createProject(['count60.mp4'], {fps: 60}),
  );
  const download = app.downloadFile('Export film');
  await waitForPercent(app, 30);
  await app.simulateConditions({isInBackground: true});
  await expect(page.getByText('Paused', {exact: true})).toBeVisible();
  await app.simulateConditions({isInBackground: false});
  await expect(
    page.getByText(/paused while Kinoply was in the background/),
  ).toBeVisible();
  const {images} = await film.decodeVideo(await (await download).path());
  expect(images.map(readFrameCounter)).toEqual([...Array(240).keys()]);
});

test('HEVC falls back to H.264 and says so', async ({app, page, film}) => {
  await openExportSheet(app);
  await page.evaluate(() => {
    window.kinoply.services.ports.encoder.supportsFormat = async format =>
      format.codec === 'h264';
  });
  await app.tapRadio('HEVC');
  await expect(
    page.getByText(
      "This device can't encode HEVC, so the film is exported in H.264.",
    ),
  ).toBeVisible();
  expect(
    (
      await film.decodeVideo(
        await (await app.downloadFile('Export film')).path(),
      )
    ).codec,
  ).toBe('avc');
});

test('short storage is reported before the export starts', async ({
  app,
  page,
}) => {
  await openExportSheet(app);
  await app.simulateConditions({isStorageFull: true});
  await app.tapRadio('4K');
  await expect(page.getByText(/^Not enough storage\./)).toBeVisible();
});

test('cancelling an export leaves no file', async ({app, page}) => {
  await openExportSheet(
    app,
    buildProject([buildClip('a', {kind: 'shape', frameCount: 9000})]),
  );
  await app.tapButton('Export film');
  await expect(page.getByText(/About \d+ (s|min) left/)).toBeVisible();
  await app.tapButton('Cancel');
  await expect(app.getControl('button', 'Export film')).toBeVisible();
  expect(
    await page.evaluate(() =>
      window.kinoply.services.ports.files.listDirectory('/cache/staging'),
    ),
  ).toEqual([]);
});

test('when Photos refuses, the finished file can be shared', async ({
  app,
  page,
}) => {
  await openExportSheet(app);
  await app.simulateConditions({deniesPhotos: true});
  await app.tapButton('Export film');
  await expect(
    page.getByText("Your film is ready, but it isn't in Photos."),
  ).toBeVisible();
  expect((await app.downloadFile('Share')).suggestedFilename()).toBe(
    'Film.mp4',
  );
});

test('an export carries no location from its footage', async ({film}) => {
  const location = '+48.8584+002.2945/';
  expect(readFileSync(getFixturePath('located.mov')).includes(location)).toBe(
    true,
  );
  expect(
    readFileSync(
      await film.exportVideo(await film.createProject(['located.mov'])),
    ).includes(location),
  ).toBe(false);
});
