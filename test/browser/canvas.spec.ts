import {buildKeyframes, buildProject} from '../helpers/films';
import {BLACK, RED, findPixels} from '../helpers/pixels';
import {expect, test} from './support/fixtures';
import {buildRectangle} from './support/layers';
import {getPlayheadSeconds} from './support/timelineDriver';
import {getCenter} from './support/Touchscreen';

// At this width the 16:9 canvas is 384 pt wide, so one point is five project pixels.
test.use({viewport: {width: 400, height: 844}});

/** Opens a 100×60 pt red rectangle above `lowerLayers`, and returns a function from canvas offsets to page points. */
async function openRectangle(app, fields = {}, lowerLayers = []) {
  await app.openProject(
    buildProject([
      ...lowerLayers,
      buildRectangle('red', '#FF0000', 500, 300, fields),
    ]),
  );
  const center = await getCenter(app.page.getByTestId('canvas'));
  return (x, y) => ({x: center.x + x, y: center.y + y});
}

/** Waits until the red pixels have the given centre offset and size, in points. */
async function expectRectangle(app, expected) {
  await expect(async () => {
    const image = await app.screenshotCanvas();
    const {left, top, right, bottom} = findPixels(image, ([red]) => red > 127);
    expect({
      x: (left + right - image.width) / 2,
      y: (top + bottom - image.height) / 2,
      width: right - left,
      height: bottom - top,
    }).toMatchObject(expected);
  }).toPass({timeout: 20_000});
}

test('a tap selects the top layer under it, or nothing', async ({
  app,
  page,
}) => {
  const getPoint = await openRectangle(app, {}, [
    buildRectangle('blue', '#0000FF', 1000, 300),
  ]);
  const getBoxWidth = () =>
    page.getByTestId('selection-box').evaluate(path => path.getBBox().width);
  for (const [offsetX, expectedWidth] of [
    [0, 100],
    [80, 200],
    [160, 0],
  ]) {
    const {x, y} = getPoint(offsetX, 0);
    await page.touchscreen.tap(x, y);
    await expect.poll(getBoxWidth).toBe(expectedWidth);
  }
});

test('a drag snaps at 8 pt and not at 9, to the centre, an edge and another layer', async ({
  app,
  page,
}) => {
  const getPoint = await openRectangle(app, {posX: 400, posY: 250}, [
    buildRectangle('blue', '#0000FF', 100, 200, {posX: -800, posY: -400}),
  ]);
  const guides = page.getByTestId('canvas-snap-guides');
  await app.touch.pressPoints([getPoint(80, 50)]);
  for (const snappedX of [0, 192 - 50, -170 + 50]) {
    await app.touch.movePoints([getPoint(snappedX - 9, 50)], 3);
    await expectRectangle(app, {x: snappedX - 9});
    await expect(guides).not.toHaveAttribute('d', /L/);
    const tickCount = await app.getHapticTickCount();
    await app.touch.movePoints([getPoint(snappedX - 8, 50)], 1);
    await expectRectangle(app, {x: snappedX});
    await expect(guides).toHaveAttribute('d', /L/);
    expect(await app.getHapticTickCount()).toBe(tickCount + 1);
  }
});

test('canvas snapping obeys the stored setting', async ({app}) => {
  await app.storeSettings({snapCanvas: false});
  const getPoint = await openRectangle(app, {posX: 400});
  await app.touch.dragPoints([getPoint(80, 0)], [getPoint(3, 2)]);
  await expectRectangle(app, {x: 3, y: 2});
});

test('two fingers scale and rotate in one undo step', async ({app}) => {
  const getPoint = await openRectangle(app);
  await app.touch.dragPoints(
    [getPoint(-30, 0), getPoint(30, 0)],
    [getPoint(0, -60), getPoint(0, 60)],
  );
  await expectRectangle(app, {x: 0, y: 0, width: 120, height: 200});
  await app.tapButton('Undo');
  await expectRectangle(app, {width: 100, height: 60});
  await expect(app.getControl('button', 'Undo')).toBeDisabled();
});

test('the handles of the selection box scale and rotate', async ({
  app,
  page,
}) => {
  const getPoint = await openRectangle(app);
  await page.getByTestId('canvas').tap();
  await app.touch.dragPoints([getPoint(50, 30)], [getPoint(100, 60)]);
  await expectRectangle(app, {x: 0, width: 200, height: 120});
  await app.touch.dragPoints([getPoint(0, -86)], [getPoint(86, 2)]);
  await expectRectangle(app, {x: 0, width: 120, height: 200});
});

test.describe('the Animate panel', () => {
  async function openAnimatePanel(app, fields) {
    await openRectangle(app, fields);
    await app.page.getByTestId('canvas').tap();
    await app.openPanel('Animate');
  }

  test('keys a dragged position, draws its path, and steps between its keyframes', async ({
    app,
    page,
  }) => {
    await openAnimatePanel(app);
    await app.tapButton('Set keyframe');
    await app.scrubTo(2);
    await app.touch.dragBy(await getCenter(page.getByTestId('canvas')), 100);
    await expect
      .poll(() =>
        page.getByTestId('motion-path').evaluate(path => path.getTotalLength()),
      )
      .toBeCloseTo(100);
    await app.scrubTo(1);
    await expectRectangle(app, {x: 50});
    await app.tapButton('Next keyframe');
    await expect.poll(() => getPlayheadSeconds(page)).toBe(2);
    await app.tapButton('Previous keyframe');
    await expectRectangle(app, {x: 0});
    await app.tapButton('Delete keyframe');
    await expectRectangle(app, {x: 100});
  });

  test('takes a typed value, and refuses one that is not a number', async ({
    app,
    page,
  }) => {
    await openAnimatePanel(app);
    await app.tapTab('Scale');
    await app.tapButton('Scale, 100%');
    const field = app.getControl('textbox', 'Scale (%)');
    await field.fill('big');
    await expect(page.getByRole('alert')).toHaveText(
      'Enter a number from 0 to 10000.',
    );
    await field.fill('160');
    await app.tapButton('Done');
    await expectRectangle(app, {width: 160});
  });

  test('eases by a named easing, or by a curve that overshoots', async ({
    app,
    page,
  }) => {
    await openAnimatePanel(app, {
      keyframes: buildKeyframes('posX', {0: 0, 60: 500}),
    });
    await app.scrubTo(1);
    await app.tapRadio('Hold');
    await expectRectangle(app, {x: 0});

    await app.tapButton('Curve');
    for (const index of [1, 0]) {
      await app.touch.dragBy(
        await getCenter(page.getByTestId('curve-handle').nth(index)),
        0,
        -200,
      );
    }
    // Both handles stop at 1.6, so halfway the progress is 2 · 3/8 · 1.6 + 1/8 = 1.325.
    await app.expectCanvasColor(0.5 + (132.5 + 48) / 384, 0.5, RED);
    await app.expectCanvasColor(0.5 + (132.5 + 52) / 384, 0.5, BLACK);
  });
});
