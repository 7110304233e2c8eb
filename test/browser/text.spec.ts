import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {decodePng, findPixels, getMaxError} from '../helpers/pixels';
import {expect, test} from './support/fixtures';

function measureWords(image) {
  return findPixels(image, color => Math.max(...color) > 120);
}

async function captureTile(app, name) {
  return decodePng(await app.getControl('button', name).screenshot());
}

function runFilmTool(...args) {
  return execFileSync('npm', ['run', '-s', 'film', '--', ...args], {
    encoding: 'utf8',
  }).trim();
}

test('acceptance check 4: a preset starts at the playhead, and its words show on the canvas as they are typed', async ({
  app,
}) => {
  await app.createFilm();
  await app.scrubTo(2);
  await app.openPanel('Text');
  await app.tapButton('Epic');
  await expect(app.getControl('button', 'Edit words')).toContainText(
    'Kingdom of Ash',
  );
  expect(measureWords(await app.captureCanvas()).count).toBeGreaterThan(500);

  await app.tapButton('Edit words');
  const widths = [];
  for (const words of ['I', 'IIIIII']) {
    await app.getControl('textbox', 'Words').fill(words);
    const {left, right} = measureWords(await app.captureCanvas());
    widths.push(right - left);
  }
  expect(widths[0]).toBeGreaterThan(0);
  expect(widths[1]).toBeGreaterThan(5 * widths[0]);

  await app.tapButton('Done');
  const {lanes} = await app.getSavedProject();
  expect(lanes.map(lane => lane.clips)).toMatchObject([
    [
      {
        kind: 'text',
        startFrame: 60,
        payload: {presetId: 'epic', text: 'IIIIII'},
      },
    ],
  ]);
});

test('each control of the inspector reaches the film', async ({app}) => {
  await app.createFilm();
  await app.addText('A long line of words');
  await app.tapRadio('Left');
  await app.dragSlider('Size', 0.55);
  await app.tapTab('Font');
  await app.tapRadio('Montserrat');
  await app.tapTab('Spacing');
  await app.dragSlider('Tracking', 0);
  await app.tapTab('Outline');
  await app.dragSlider('Thickness', 0.5);
  await app.tapButton('Outline colour');
  await app.tapButton('Outline colour hex code');
  await app.getControl('textbox', 'Outline colour hex code').fill('00FF00');
  await app.tapButton('Done');
  await app.tapButton('Back to settings');
  const green = findPixels(
    await app.captureCanvas(),
    color => color[1] > 200 && color[0] < 60,
  );
  expect(green.count).toBeGreaterThan(300);

  await app.tapTab('Reveal');
  await app.tapRadio('Letter');
  await app.dragSlider('Stagger', 0.9);
  await app.tapButton('Fit to clip');
  const {payload} = (await app.getSavedProject()).lanes[0].clips[0];
  // 16 letters in 3 s, less a quarter of it as hold and the last letter's 160 ms fade.
  const staggerMs = Math.floor((2250 - 160) / 15);
  expect(payload).toMatchObject({
    align: 'left',
    fontFamily: 'Montserrat',
    outlineColor: '#00FF00',
    revealUnit: 'letter',
    staggerMs,
  });
  expect(payload.sizePt).toBeGreaterThan(150);
  expect(payload.trackingEm).toBeLessThan(0);
});

test('"Change preset" keeps the words, and a tap in the catalogue always adds a lane', async ({
  app,
}) => {
  await app.createFilm();
  await app.addText('Mine');
  await app.tapButton('Change preset');
  await app.tapTab('Kinetic');
  await app.tapButton('Bounce');
  await app.tapButton('Back to settings');
  await app.tapButton('Add text');
  await app.tapButton('Wave Rider');
  const {lanes} = await app.getSavedProject();
  expect(lanes.map(lane => lane.clips[0].payload)).toEqual([
    {presetId: 'bounce', text: 'Mine'},
    {presetId: 'wave-rider', text: 'Good energy'},
  ]);
});

test('previews move, and rest while the app is in the background', async ({
  app,
  page,
}) => {
  await app.createFilm();
  await app.openPanel('Text');
  await app.tapTab('Kinetic');
  async function measureChange() {
    await page.waitForTimeout(300);
    const before = await captureTile(app, 'Wave Rider');
    await page.waitForTimeout(300);
    return getMaxError(before, await captureTile(app, 'Wave Rider'));
  }
  await app.simulateConditions({isInBackground: true});
  await expect.poll(measureChange).toBe(0);
  await app.simulateConditions({isInBackground: false});
  await expect.poll(measureChange).toBeGreaterThan(64);
});

test('film catalog lists 128 presets in 11 families', () => {
  const {text} = JSON.parse(runFilmTool('catalog'));
  expect(text).toHaveLength(128);
  expect(new Set(text.map(entry => entry.family)).size).toBe(11);
  expect(text).toContainEqual({id: 'epic', family: 'film', name: 'Epic'});
});

test('film sheet draws a row for each preset of a family', () => {
  const sheet = decodePng(
    readFileSync(
      runFilmTool(
        'sheet',
        'text',
        test.info().outputPath(),
        '--only',
        'social',
        '--short-side',
        '45',
      ),
    ),
  );
  // Eleven rows, each a 45 px picture under a 20 px label. The sixth is the red Subscribe button.
  expect(sheet.height).toBe(11 * 65);
  const red = findPixels(
    sheet,
    color => color[0] > 240 && color[1] < 40 && color[2] < 50,
  );
  expect([red.top, red.bottom].map(y => Math.floor(y / 65))).toEqual([5, 5]);
});
