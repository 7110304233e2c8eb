import {expect} from '@playwright/test';
import {INITIAL_POINTS_PER_SECOND} from '@/hooks/editor/timeline/timelineMetrics';
import {getCenter} from './Touchscreen';

const MAX_DRAG_PT = 150;
/** Moving this far first makes the scrub gesture activate, however short the drag. */
const ACTIVATION_PT = 20;

export async function getPlayheadSeconds(page) {
  const [, minutes, seconds] = /^(\d+):([\d.]+)/.exec(
    await page.getByLabel('Time', {exact: true}).inputValue(),
  );
  return Number(minutes) * 60 + Number(seconds);
}

/** Drags the ruler until the playhead is at `seconds`. The timeline must be at its initial zoom. */
export async function scrubTo({page, touch}, seconds) {
  const box = await page.getByTestId('timeline').boundingBox();
  const origin = {x: box.x + box.width / 2, y: box.y + 12};
  let remainingPt =
    ((await getPlayheadSeconds(page)) - seconds) * INITIAL_POINTS_PER_SECOND;
  while (Math.abs(remainingPt) > 0.1) {
    const deltaX = Math.max(-MAX_DRAG_PT, Math.min(MAX_DRAG_PT, remainingPt));
    await touch.pressPoints([origin]);
    await touch.movePoints(
      [{...origin, x: origin.x + Math.sign(deltaX) * ACTIVATION_PT}],
      2,
    );
    await touch.movePoints([{...origin, x: origin.x + deltaX}], 4);
    await touch.releasePoints();
    remainingPt -= deltaX;
  }
  await expect.poll(() => getPlayheadSeconds(page)).toBeCloseTo(seconds, 2);
}

/** A clip on the timeline, by its words or file name. */
export function getClip(page, name) {
  return page.getByTestId('clip').filter({hasText: name});
}

/** The accessible names of the mounted clips, by lane from the top, such as "Title, 0:00.00 to 0:03.00". */
function readLanes(page) {
  return page
    .getByTestId('lane')
    .evaluateAll(lanes =>
      lanes.map(lane =>
        [...lane.querySelectorAll('[data-testid=clip]')].map(
          clip => clip.ariaLabel,
        ),
      ),
    );
}

export async function expectLanes(page, expectedLanes) {
  await expect.poll(() => readLanes(page)).toEqual(expectedLanes);
}

/** Presses `locator` until the long press picks it up, and returns the touch point. */
export async function pickUp(app, locator) {
  const tickCount = await app.getHapticTickCount();
  const origin = await getCenter(locator);
  await app.touch.pressPoints([origin]);
  await expect.poll(() => app.getHapticTickCount()).toBeGreaterThan(tickCount);
  return origin;
}

export async function moveByLongPress(app, locator, deltaX, deltaY = 0) {
  const {x, y} = await pickUp(app, locator);
  await app.touch.movePoints([{x: x + deltaX, y: y + deltaY}]);
  await app.touch.releasePoints(0);
}

/** Changes the distance between two fingers from `fromPt` to `toPt`. */
export async function pinchTimeline({page, touch}, fromPt, toPt) {
  const {x, y} = await getCenter(page.getByTestId('timeline'));
  const getPoints = distance => [
    {x: x - distance / 2, y},
    {x: x + distance / 2, y},
  ];
  await touch.dragPoints(getPoints(fromPt), getPoints(toPt));
}
