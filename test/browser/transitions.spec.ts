import {INITIAL_POINTS_PER_SECOND} from '@/hooks/editor/timeline/timelineMetrics';
import {describeLanes} from '../helpers/lanes';
import {addTransition, buildSequence} from '../transitions/builders';
import {expect, test} from './support/fixtures';
import {getPlayheadSeconds} from './support/timelineDriver';
import {getCenter} from './support/Touchscreen';

/** Frame-filling rectangles, red and blue in turn. */
function buildColorClips(...frameCounts) {
  return buildSequence(
    frameCounts.map((frameCount, index) => ({
      kind: 'shape',
      frameCount,
      payload: {
        width: 1920,
        height: 1080,
        fill: index % 2 ? '#0000FF' : '#FF0000',
      },
    })),
  );
}

async function tapFirst(app, testId) {
  const {x, y, height} = await app.page
    .getByTestId(testId)
    .first()
    .boundingBox();
  await app.page.touchscreen.tap(x + 10, y + height / 2);
}

test('acceptance check 5: a 1 s transition takes 0.5 s from each clip, sits on the cut and plays once', async ({
  app,
  page,
}) => {
  await app.openProject(buildColorClips(90, 90));
  await tapFirst(app, 'clip');
  await app.openPanel('Transitions');
  await app.dragSlider('Duration', (1 - 0.1) / (3 - 0.1));
  await app.tapButton('Dissolve');
  await expect.poll(() => getPlayheadSeconds(page)).toBe(3.5);
  expect(describeLanes(await app.getSavedProject())).toEqual([
    'a 0-75, b 105-180',
  ]);
  await app.scrubTo(3);
  await app.expectCanvasColor(0.5, 0.5, [128, 0, 128]);
});

test('acceptance check 6: a lane with one clip asks for two', async ({
  app,
  page,
}) => {
  await app.openProject(buildColorClips(90));
  await tapFirst(app, 'clip');
  await app.openPanel('Transitions');
  await app.tapButton('Dissolve');
  await expect(
    page.getByText('Place two clips next to each other first.'),
  ).toBeVisible();
});

test('a cut between short clips is refused by a tap, and skipped by "Apply to all cuts"', async ({
  app,
  page,
}) => {
  await app.openProject(buildColorClips(7, 7, 90, 90));
  await app.openPanel('Transitions');
  await app.tapButton('Dissolve');
  await expect(
    page.getByText('Clips too short for this transition.'),
  ).toBeVisible();
  await app.tapButton('Apply to all cuts');
  await expect(page.getByText('Dissolve is on 2 cuts.')).toBeVisible();
});

test('a transition on the timeline is selected, resized, replaced and removed', async ({
  app,
  page,
}) => {
  await app.openProject(addTransition(buildColorClips(45, 90)));
  await tapFirst(app, 'transition');
  await app.touch.dragBy(
    await getCenter(app.getControl('button', 'Resize start')),
    -0.5 * INITIAL_POINTS_PER_SECOND,
  );
  await app.tapButton('Replace');
  await app.tapButton('Dip to White');
  await expect(
    app.getControl('button', 'Dip to White transition at 0:00.50'),
  ).toBeVisible();
  await app.tapTab('Transitions');
  await app.tapButton('Remove');
  await expect(page.getByTestId('transition')).toHaveCount(0);
  expect(describeLanes(await app.getSavedProject())).toEqual([
    'a 0-45, b 45-135',
  ]);
});
