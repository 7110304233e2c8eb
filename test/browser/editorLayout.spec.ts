import {intersectRects} from '@/engine/geometry/rect';
import {buildProject} from '../helpers/films';
import {expect, test} from './support/fixtures';
import {buildTitle} from './support/layers';
import {getPlayheadSeconds} from './support/timelineDriver';

async function expectCanvasUncovered(page) {
  const screen = {x: 0, y: 0, ...page.viewportSize()};
  await expect(async () => {
    const [canvas, area, panel, timeline] = await Promise.all(
      ['canvas', 'canvas-area', 'panel', 'timeline'].map(id =>
        page.getByTestId(id).boundingBox(),
      ),
    );
    expect(intersectRects(canvas, area)).toEqual(canvas);
    expect(area.height).toBeGreaterThanOrEqual(Math.floor(screen.height / 3));
    for (const region of [panel, timeline]) {
      expect(intersectRects(canvas, region)).toBeNull();
      expect(intersectRects(region, screen).height).toBeCloseTo(region.height);
    }
  }).toPass({timeout: 20_000});
}

for (const viewport of [
  {width: 360, height: 640},
  {width: 390, height: 844},
  {width: 844, height: 390},
]) {
  test.describe(`at ${viewport.width}×${viewport.height}`, () => {
    test.use({viewport});

    test('no panel covers the canvas', async ({app, page, film}) => {
      await app.openProject(
        await film.createProject(['quad.png'], {aspect: '9:16'}),
      );
      async function checkActionPanels(actions) {
        for (const action of actions) {
          await app.tapButton(action);
          await expectCanvasUncovered(page);
          await app.tapButton('Done');
        }
      }
      await checkActionPanels(['Ratio', 'Background']);
      await page.getByTestId('clip').tap();
      await checkActionPanels(['Crop', 'Replace']);

      const tabs = await app
        .getControl('tablist', 'Tools')
        .getByRole('tab')
        .all();
      expect(tabs.length).toBeGreaterThan(0);
      for (const tab of tabs) {
        await tab.tap();
        await expectCanvasUncovered(page);
      }
    });
  });
}

test('the step buttons move one frame', async ({app, page}) => {
  await app.openProject(buildProject([], {fps: 25}));
  for (const [button, expectedSeconds] of [
    ['Next frame', 0.04],
    ['Next frame', 0.08],
    ['Previous frame', 0.04],
  ]) {
    await app.tapButton(button);
    await expect.poll(() => getPlayheadSeconds(page)).toBe(expectedSeconds);
  }
});

test('the full-screen preview loops, and shows no guides', async ({
  app,
  page,
}) => {
  await app.openProject(
    buildProject([buildTitle('A', 0, 90)], {aspect: '9:16'}),
  );
  await app.tapSwitch('Loop');
  await app.tapSwitch('Safe zones');
  await app.scrubTo(2.8);
  await app.tapButton('Full screen');
  await expect.poll(() => getPlayheadSeconds(page)).toBeLessThan(2.8);
  expect((await page.getByTestId('canvas').boundingBox()).width).toBe(390);
  await expect(page.getByTestId('safe-zones')).toBeHidden();
  await app.tapButton('Exit full screen');
  await expect(page.getByTestId('safe-zones')).toBeVisible();
});
