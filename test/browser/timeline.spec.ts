import {
  INITIAL_POINTS_PER_SECOND as SECOND_PT,
  MAX_POINTS_PER_FRAME,
  ROW_HEIGHT_PT,
} from '@/hooks/editor/timeline/timelineMetrics';
import {createLargeFilm} from '../../dev/bench/largeFilm';
import {buildKeyframes, buildLane, buildProject} from '../helpers/films';
import {readFrameCounter} from '../helpers/pixels';
import {expect, test} from './support/fixtures';
import {buildTitle} from './support/layers';
import {
  expectLanes,
  getClip,
  getPlayheadSeconds,
  moveByLongPress,
  pickUp,
  pinchTimeline,
} from './support/timelineDriver';
import {getCenter} from './support/Touchscreen';

async function getWidth(locator) {
  return (await locator.boundingBox()).width;
}

async function getRightEdge(locator) {
  const {x, width} = await locator.boundingBox();
  return x + width;
}

/** Starts trimming the selected clip's end, and returns a function that moves that edge to an x. */
async function grabEndHandle(app) {
  const handle = await getCenter(app.getControl('button', 'Trim end'));
  const offsetX =
    handle.x - (await getRightEdge(app.page.getByTestId('clip-selection')));
  await app.touch.pressPoints([handle]);
  return x => app.touch.movePoints([{x: x + offsetX, y: handle.y}], 3);
}

test('a fling keeps scrubbing after the finger lifts', async ({app, page}) => {
  await app.openProject(buildProject([buildTitle('A', 0, 1800)]));
  await app.touch.flingBy(
    await getCenter(page.getByTestId('timeline')),
    -3 * SECOND_PT,
  );
  await expect.poll(() => getPlayheadSeconds(page)).toBeGreaterThan(5);
});

test('a scrub back over seen footage ends on the exact frame', async ({
  app,
  film,
}) => {
  await app.openProject(await film.createProject(['count60.mp4']));
  await app.scrubTo(2);
  await app.scrubTo(1.1);
  expect(readFrameCounter(await app.captureCanvas())).toBe(66);
});

test('a pinch zooms from the whole film down to single frames', async ({
  app,
  page,
}) => {
  await app.openProject(
    buildProject([buildTitle('Film', 0, 300), buildTitle('Frame', 0, 1)]),
  );
  await pinchTimeline(app, 340, 30);
  expect(await getRightEdge(getClip(page, 'Film'))).toBeLessThan(390);
  for (let count = 0; count < 3; count++) {
    await pinchTimeline(app, 20, 360);
  }
  expect(await getWidth(getClip(page, 'Frame'))).toBe(MAX_POINTS_PER_FRAME);
  await expect(page.getByTestId('ruler')).toContainText('0:001f2f3f');
});

test('the handles trim both ends, each in one undo step', async ({
  app,
  page,
}) => {
  await app.openProject(buildProject([buildTitle('A', 0, 90)]));
  await getClip(page, 'A').tap();
  await app.touch.dragBy(
    await getCenter(app.getControl('button', 'Trim end')),
    -SECOND_PT / 2,
  );
  await app.touch.dragBy(
    await getCenter(app.getControl('button', 'Trim start')),
    SECOND_PT,
  );
  await expectLanes(page, [['A, 0:01.00 to 0:02.50']]);
  await app.tapButton('Undo');
  await expectLanes(page, [['A, 0:00.00 to 0:02.50']]);
});

test('a long press moves a clip along its lane, onto another and onto a new one', async ({
  app,
  page,
}) => {
  await app.openProject(
    buildProject([buildTitle('A', 0, 60), buildTitle('B', 0, 30)]),
  );
  await moveByLongPress(app, getClip(page, 'B'), 1.5 * SECOND_PT);
  await expectLanes(page, [
    ['B, 0:01.50 to 0:02.50'],
    ['A, 0:00.00 to 0:02.00'],
  ]);
  await moveByLongPress(app, getClip(page, 'B'), 0, ROW_HEIGHT_PT);
  await expectLanes(page, [['A, 0:00.00 to 0:02.00', 'B, 0:02.00 to 0:03.00']]);
  await moveByLongPress(app, getClip(page, 'B'), 0, ROW_HEIGHT_PT);
  await expectLanes(page, [
    ['A, 0:00.00 to 0:02.00'],
    ['B, 0:02.00 to 0:03.00'],
  ]);
});

test('a clip held at the edge scrolls the timeline and stays under the finger', async ({
  app,
  page,
}) => {
  await app.openProject(buildProject([buildTitle('A', 0, 30)]));
  const {y} = await pickUp(app, getClip(page, 'A'));
  await app.touch.movePoints([{x: 388, y}]);
  await expect.poll(() => getPlayheadSeconds(page)).toBeGreaterThan(12);
  await app.touch.movePoints([{x: 300, y}]);
  await app.touch.releasePoints();
  await expect(getClip(page, 'A')).toHaveAccessibleName(/^A, 0:[1-5]\d/);
  expect(Math.abs((await getCenter(getClip(page, 'A'))).x - 300)).toBeLessThan(
    1,
  );
});

test('a diamond drags its keyframe, and a tap goes to it', async ({
  app,
  page,
}) => {
  await app.openProject(
    buildProject([
      buildTitle('A', 0, 90, {
        keyframes: buildKeyframes('scale', {0: 1, 30: 2}),
      }),
    ]),
  );
  await getClip(page, 'A').tap();
  await app.touch.dragBy(
    await getCenter(app.getControl('button', 'Keyframe at 0:01.00')),
    SECOND_PT,
  );
  await app.tapButton('Keyframe at 0:02.00');
  await expect.poll(() => getPlayheadSeconds(page)).toBe(2);
});

test.describe('snapping', () => {
  const project = buildProject([
    buildTitle('Long', 0, 900, {keyframes: buildKeyframes('scale', {170: 1})}),
    buildTitle('Edge', 0, 130),
    buildTitle('Trimmed', 90, 95),
  ]);

  async function openWithSelection(app) {
    await app.openProject(project);
    await app.scrubTo(5);
    await getClip(app.page, 'Trimmed').tap();
  }

  for (const [zoomName, fromPt, toPt] of [
    ['out', 200, 130],
    ['in', 100, 280],
  ]) {
    test(`takes at 8 pt and not at 9, zoomed ${zoomName}`, async ({
      app,
      page,
    }) => {
      await openWithSelection(app);
      await pinchTimeline(app, fromPt, toPt);
      const clip = getClip(page, 'Trimmed');
      const guide = page.getByTestId('timeline-snap-guide');
      const {x: startX, width} = await clip.boundingBox();
      const moveEdgeTo = await grabEndHandle(app);
      // A clip edge, the playhead and a keyframe.
      for (const targetFrame of [130, 150, 170]) {
        const targetX = startX + ((targetFrame - 90) * width) / 95;
        await moveEdgeTo(targetX - 9);
        await expect(guide).toHaveCSS('opacity', '0');
        await expect
          .poll(async () => Math.abs(targetX - 9 - (await getRightEdge(clip))))
          .toBeLessThan(3);
        const tickCount = await app.getHapticTickCount();
        await moveEdgeTo(targetX - 8);
        await expect(guide).toHaveCSS('opacity', '1');
        expect(await getRightEdge(clip)).toBeCloseTo(targetX, 1);
        expect(await app.getHapticTickCount()).toBe(tickCount + 1);
      }
    });
  }

  test('obeys the stored setting', async ({app, page}) => {
    await app.storeSettings({snapTimeline: false});
    await openWithSelection(app);
    const moveEdgeTo = await grabEndHandle(app);
    await moveEdgeTo(390 / 2 + SECOND_PT / 10);
    await app.touch.releasePoints(0);
    await expect(getClip(page, 'Trimmed')).toHaveAccessibleName(
      'Trimmed, 0:03.00 to 0:05.10',
    );
  });
});

test('a long press on its header reorders a lane', async ({app, page}) => {
  await app.openProject(
    buildProject(['A', 'B', 'C'].map(id => buildTitle(id, 0, 30))),
  );
  await moveByLongPress(
    app,
    app.getControl('button', 'Text lane').first(),
    0,
    2 * ROW_HEIGHT_PT,
  );
  await expect(page.getByTestId('clip')).toHaveText(['B', 'A', 'C']);
});

test('a transition is selected by a tap and removed from the action bar', async ({
  app,
  page,
}) => {
  const transitions = [
    {
      id: 't',
      leftClipId: 'A',
      rightClipId: 'B',
      presetId: 'dissolve',
      frameCount: 30,
    },
  ];
  await app.openProject(
    buildProject([
      buildLane(
        [buildTitle('A', 0, 30), buildTitle('B', 60, 30, {sourceInMs: 500})],
        {transitions},
      ),
    ]),
  );
  await page.getByTestId('transition').tap();
  await app.tapButton('Remove');
  await expectLanes(page, [['A, 0:00.00 to 0:01.50', 'B, 0:01.50 to 0:03.00']]);
});

test('of 1,000 clips on 50 lanes, only those near the screen are mounted', async ({
  app,
  page,
}) => {
  await app.openProject(createLargeFilm(50, 20));
  const center = await getCenter(page.getByTestId('timeline'));
  await app.touch.dragBy(center, 0, -10 * ROW_HEIGHT_PT);
  await expect(getClip(page, 'clip-39-0')).toBeInViewport();
  await expect(getClip(page, 'clip-49-0')).toHaveCount(0);
  expect(await page.getByTestId('clip').count()).toBeLessThan(100);
});
