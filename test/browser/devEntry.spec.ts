import {buildCamera} from '../compositing/builders';
import {buildProject} from '../helpers/films';
import {findPixels} from '../helpers/pixels';
import {expect, test} from './support/fixtures';
import {buildTitle} from './support/layers';
import {getClip, getPlayheadSeconds} from './support/timelineDriver';
import {getCenter} from './support/Touchscreen';

test.use({
  viewport: {width: 1200, height: 900},
  isMobile: false,
  hasTouch: false,
});

// One launch serves all the steps.
test('a mouse and a keyboard work the editor', async ({app, page, film}) => {
  await film.commands.saveProject(
    buildProject([buildTitle('Title', 0, 60), buildCamera({frameCount: 60})]),
  );
  await app.launch();
  await page.getByTestId('project-card').click();
  const title = getClip(page, 'Title');

  await test.step('the wheel dollies the selected camera', async () => {
    await getClip(page, '3D camera').click();
    await page.getByTestId('canvas').hover();
    await page.mouse.wheel(0, -120);
    expect(
      (await app.getSavedProject()).lanes[1].clips[0].dolly,
    ).toBeGreaterThan(200);
  });

  await test.step('the wheel zooms the timeline', async () => {
    const getClipWidth = async () => (await title.boundingBox()).width;
    const initialWidth = await getClipWidth();
    await title.hover();
    await page.mouse.wheel(0, -120);
    await expect.poll(getClipWidth).toBeGreaterThan(1.1 * initialWidth);
  });

  await test.step('the usual keys undo and redo', async () => {
    await title.click();
    await app.getControl('button', 'Delete').click();
    await page.keyboard.press('Control+z');
    await expect(title).toBeVisible();
    await page.keyboard.press('Control+Shift+z');
    await expect(title).toBeHidden();
  });

  await test.step('space plays, and does not press the focused tab', async () => {
    await app.getControl('tab', 'Camera').click();
    await page.keyboard.press('Space');
    await expect.poll(() => getPlayheadSeconds(page)).toBeGreaterThan(0);
    await expect(page.getByTestId('panel')).toBeVisible();
  });

  await test.step('a drag scrolls a chip row, and presses no chip', async () => {
    const {x, y} = await getCenter(app.getControl('tab', 'Lens'));
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x - 200, y, {steps: 3});
    await page.mouse.up();
    const panel = await page.getByTestId('panel').boundingBox();
    expect((await getCenter(app.getControl('tab', 'Dolly'))).x).toBeLessThan(
      panel.x + panel.width,
    );
    await expect(app.getControl('button', 'Push in')).toBeVisible();
  });
});

test('the preview tools load three sample films', async ({app, page}) => {
  await app.launch();
  await expect(page.getByText('No films yet')).toBeVisible();

  await app.getControl('button', 'Load sample films').click();
  await expect(page.getByTestId('poster')).toHaveCount(3);
  await page.getByText('Wild North').click();

  const isSunset = ([red, , blue]) => red > 200 && blue < 160;
  await expect
    .poll(async () => findPixels(await app.screenshotCanvas(), isSunset).count)
    .toBeGreaterThan(1000);
});
