import {buildProject} from '../helpers/films';
import {BLACK, samplePixel} from '../helpers/pixels';
import {expect, test} from './support/fixtures';

test('a tapped overlay gets a lane, and its settings reach the canvas', async ({
  app,
  page,
}) => {
  await app.openProject(buildProject());
  await app.openPanel('Overlays');
  await app.tapTab('Leaks');
  await app.tapButton('Amber Leak');
  await expect(page.getByTestId('clip')).toContainText('Amber Leak');
  await expect
    .poll(async () => samplePixel(await app.screenshotCanvas(), 0.02)[0])
    .toBeGreaterThan(200);

  await app.dragSlider('Tempo', 1);
  await app.dragSlider('Size', 0);
  await app.dragSlider('Intensity', 0);
  await app.expectCanvasColor(0.02, 0.5, BLACK, 0);
  await app.tapButton('Colour');
  await app.tapRadio('White');
  expect((await app.getSavedProject()).lanes[0].clips[0].payload).toEqual({
    overlayId: 'amber-leak',
    color: '#FFFFFF',
    intensity: 0,
    tempo: 4,
    size: 25,
  });
});
