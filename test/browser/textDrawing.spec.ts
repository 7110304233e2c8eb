import {insertTextPreset} from '@/engine/edits/text';
import {buildClip, buildKeyframes, buildProject} from '../helpers/films';
import {downscaleImage, getMaxError, getMeanError} from '../helpers/pixels';
import {expect, test} from './support/fixtures';

const ALPHABET = 'ABCDEFGHI\nJKLMNOPQR\nSTUVWXYZ';

test('a title in perspective does not depend on what was drawn before it', async ({
  film,
}) => {
  const title = insertTextPreset(buildProject(), 'a', 'corridor', 0);
  // Each size adds its letters to Skia's glyph atlas. The title's land on one of its middle pages.
  async function fillAtlas(firstSizePt, sizeCount) {
    const clips = Array.from({length: sizeCount}, (_, index) =>
      buildClip(`size${index}`, {
        kind: 'text',
        payload: {text: ALPHABET, sizePt: firstSizePt + index},
      }),
    );
    await film.renderImage(buildProject(clips), 0, 1080);
  }
  await fillAtlas(140, 16);
  const expected = await film.renderImage(title, 1700, 1080);
  await fillAtlas(110, 28);
  expect(
    getMaxError(await film.renderImage(title, 1700, 1080), expected),
  ).toBeLessThan(24);
});

test('a glow that is drawn reduced in the export agrees with a small preview', async ({
  film,
}) => {
  const title = insertTextPreset(buildProject(), 'a', 'aurora', 0);
  const exported = downscaleImage(await film.renderImage(title, 1700, 1080), 3);
  expect(
    getMeanError(exported, await film.renderImage(title, 1700, 360)),
  ).toBeLessThan(0.6);
});

test('thirty turning titles look like still ones at the same angle', async ({
  film,
}) => {
  const render = createFields => {
    const clips = Array.from({length: 30}, (_, index) =>
      buildClip(`title${index}`, {
        kind: 'text',
        payload: {text: `Title ${index}`, sizePt: 80},
        posX: 360 * (index % 5) - 720,
        posY: 160 * Math.floor(index / 5) - 400,
        ...createFields(),
      }),
    );
    return film.renderImage(buildProject(clips), 1000, 1080);
  };
  const turning = await render(() => ({
    keyframes: buildKeyframes('rotation', {0: 0, 60: 20}),
  }));
  const still = await render(() => ({rotation: 10}));
  // Only the anti-aliasing of the edges may differ, which averaging removes.
  expect(
    getMaxError(downscaleImage(turning, 6), downscaleImage(still, 6)),
  ).toBeLessThan(40);
});
