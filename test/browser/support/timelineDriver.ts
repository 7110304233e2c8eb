import {expect} from '@playwright/test';
import {INITIAL_POINTS_PER_SECOND} from '@/hooks/editor/timeline/timelineMetrics';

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
