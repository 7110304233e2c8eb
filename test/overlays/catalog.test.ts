import {beforeAll, describe, expect, test} from '@jest/globals';
import {OVERLAY_PRESETS} from '@/data/overlays';
import {listPairs} from '../helpers/catalog';
import {buildClip, buildProject} from '../helpers/films';
import {getMaxError, getMeanError} from '../helpers/pixels';
import {createTestApp} from '../helpers/testApp';

const SHORT_SIDE = 27;
const TIME_MS = 1310;
/** The smallest channel difference that is not rounding. */
const MIN_CHANGE = 2;

let app;
let background;

function renderOverlay(payload, timeMs = TIME_MS) {
  const project = buildProject(
    [buildClip('overlay', {kind: 'overlay', frameCount: 900, payload})],
    {background: '#505050'},
  );
  return app.renderImage(project, timeMs, {shortSide: SHORT_SIDE});
}

/** The indexes of the pixels that differ between two images. */
function listChangedPixels(a, b) {
  const indexes = new Set();
  a.data.forEach((value, offset) => {
    if ((value - b.data[offset]) ** 2 >= MIN_CHANGE ** 2) {
      indexes.add(offset >> 2);
    }
  });
  return [...indexes];
}

/** The fraction of the pixels that either image touches, in which the two differ. */
function getDifferingShare(a, b) {
  const touched = new Set(
    [a, b].flatMap(image => listChangedPixels(image, background)),
  );
  return listChangedPixels(a, b).length / touched.size;
}

beforeAll(async () => {
  app = await createTestApp();
  background = await app.renderImage(
    buildProject([], {background: '#505050'}),
    0,
    {shortSide: SHORT_SIDE},
  );
});

describe.each(OVERLAY_PRESETS)('$name', ({id: overlayId, loopMs}) => {
  test('closes its loop with no seam', async () => {
    const first = await renderOverlay({overlayId}, 0);
    const last = await renderOverlay({overlayId}, loopMs - 0.01);
    expect(getMeanError(first, last)).toBeLessThan(0.02);
  });

  test('changes no pixel at intensity 0', async () => {
    expect(
      getMaxError(await renderOverlay({overlayId, intensity: 0}), background),
    ).toBe(0);
  });

  test.each([
    ['color', '#FF2000', '#0060FF'],
    ['intensity', 50, 100],
    ['tempo', 1, 1.5],
    ['size', 25, 100],
    ['size', 100, 400],
  ])('shows a change of %s from %s to %s', async (setting, first, second) => {
    const before = await renderOverlay({overlayId, [setting]: first});
    const after = await renderOverlay({overlayId, [setting]: second});
    expect(getMaxError(before, after)).toBeGreaterThanOrEqual(12);
  });
});

test('any two overlays in one colour differ in half of the pixels that they touch', async () => {
  const renders = [];
  for (const {id} of OVERLAY_PRESETS) {
    renders.push({
      id,
      image: await renderOverlay({overlayId: id, color: '#FFFFFF'}),
    });
  }
  const similarPairs = listPairs(renders)
    .filter(([a, b]) => !(getDifferingShare(a.image, b.image) >= 0.5))
    .map(([a, b]) => `${a.id} and ${b.id}`);
  expect(similarPairs).toEqual([]);
});
