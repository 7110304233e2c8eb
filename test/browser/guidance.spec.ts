import {buildProject} from '../helpers/films';
import {expect, test} from './support/fixtures';
import {buildTitle} from './support/layers';
import {getPlayheadSeconds} from './support/timelineDriver';
import {getCenter} from './support/Touchscreen';

const READING_MS = 1100;

async function openSelectedTitle(app, fields) {
  await app.openProject(buildProject([buildTitle('A', 0, 90, fields)]));
  await app.page.getByTestId('clip').tap();
}

test('a hint that has been read does not return after a restart', async ({
  app,
  page,
}) => {
  await openSelectedTitle(app);
  await expect(page.getByTestId('hint')).toHaveText(
    'Touch and hold a clip to move it',
  );
  await page.waitForTimeout(READING_MS);
  await app.tapButton('Deselect');

  await openSelectedTitle(app);

  await expect(page.getByTestId('clip-selection')).toBeVisible();
  expect(await page.getByText('Touch and hold').count()).toBe(0);
});

test('a touch passes through a hint to the ruler', async ({app, page}) => {
  await openSelectedTitle(app);
  const {x, y} = await getCenter(page.getByTestId('hint'));

  await page.touchscreen.tap(x + 48, y);

  await expect.poll(() => getPlayheadSeconds(page)).toBe(1);
});

test('a slider shows its value during a drag, and how to reset it afterwards', async ({
  app,
  page,
}) => {
  await openSelectedTitle(app);
  await app.openPanel('Adjust');
  const origin = await getCenter(app.getControl('slider', 'Exposure'));

  await app.touch.pressPoints([origin]);
  await app.touch.movePoints([{...origin, x: 385}], 3);
  await expect(page.getByLabel('Exposure value')).toHaveValue('+100');
  await app.touch.releasePoints(0);

  await expect(page.getByTestId('hint')).toHaveText(
    'Double-tap a slider to reset it',
  );
});

test('a row of chips opens on the selected one', async ({app}) => {
  await openSelectedTitle(app, {blendMode: 'luminosity'});
  await app.openPanel('Adjust');
  await app.tapTab('Blend');

  await expect(app.getControl('radio', 'Luminosity')).toBeInViewport({
    ratio: 1,
  });
});
