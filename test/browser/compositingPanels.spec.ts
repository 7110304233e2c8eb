import {
  applyExposure,
  buildShape,
  findBrightPixels,
} from '../compositing/builders';
import {buildClip, buildProject} from '../helpers/films';
import {
  BLACK,
  RED,
  assertColor,
  findPixels,
  getColorDistance,
  samplePixel,
} from '../helpers/pixels';
import {expect, test} from './support/fixtures';
import {getCenter} from './support/Touchscreen';

const TITLE = buildClip('title', {
  kind: 'text',
  payload: {text: 'MASK', sizePt: 500},
});

function findColor(image, expectedColor) {
  return findPixels(
    image,
    color => getColorDistance(color, expectedColor) < 40,
  );
}

/** The number of pixels that the title's letters cover at the size of `screenshot`. */
async function countTitlePixels(film, screenshot) {
  const image = await film.renderImage(
    buildProject([TITLE], {id: 'title'}),
    0,
    screenshot.height,
  );
  return findPixels(image, ([red]) => red > 215).count;
}

async function openGreyShape(app) {
  await app.openProject(buildProject([buildShape('a', {fill: '#606060'})]));
  await app.page.getByTestId('clip').tap();
}

test('acceptance check 8: mask', async ({app, page, film}) => {
  const assets = await film.importAssets(['quad.png']);
  const picture = buildClip('picture', {
    assetId: assets[0].id,
    crop: {left: 0, top: 0, right: 0.51, bottom: 0.51},
  });
  await app.openProject(buildProject([picture, TITLE], {assets}));
  await page.getByTestId('clip').last().tap();
  await app.openPanel('Mask');
  await app.tapRadio('MASK');
  await app.tapRadio('Inside');
  const screenshot = await app.captureCanvas();
  assertColor(samplePixel(screenshot, 0.25, 0.15), BLACK);
  expect(
    findColor(screenshot, RED).count /
      (await countTitlePixels(film, screenshot)),
  ).toBeCloseTo(1, 1);
});

test('"Fill with video" shows footage inside the letters', async ({
  app,
  page,
  film,
}) => {
  await app.openProject(buildProject([TITLE]));
  await page.getByTestId('clip').tap();
  await app.openPanel('Mask');
  await app.pickFiles('Fill with video', ['red.mp4']);
  await expect(
    page.getByText('This layer is the mask of red.mp4.'),
  ).toBeVisible();
  const screenshot = await app.captureCanvas();
  expect(
    findColor(screenshot, RED).count /
      (await countTitlePixels(film, screenshot)),
  ).toBeCloseTo(1, 1);
});

test('the exposure slider grades the selected clip', async ({app}) => {
  await openGreyShape(app);
  await app.openPanel('Adjust');
  await app.dragSlider('Exposure', 1);
  assertColor(
    samplePixel(await app.captureCanvas(), 0.3),
    Array(3).fill(applyExposure(0x60, 2)),
  );
});

test('holding "compare" shows the clip ungraded until the release', async ({
  app,
}) => {
  await openGreyShape(app);
  await app.openPanel('Adjust');
  await app.dragSlider('Exposure', 1);
  await app.touch.pressPoints([
    await getCenter(app.getControl('button', 'Hold to compare')),
  ]);
  assertColor(samplePixel(await app.captureCanvas(), 0.3), [0x60, 0x60, 0x60]);
  await app.touch.releasePoints();
  assertColor(
    samplePixel(await app.captureCanvas(), 0.3),
    Array(3).fill(applyExposure(0x60, 2)),
  );
});

test('a new shape takes the colour of a swatch', async ({app}) => {
  await app.createFilm();
  await app.openPanel('Add');
  await app.tapButton('Ellipse');
  await app.tapTab('Fill');
  await app.tapRadio('Blue');
  assertColor(samplePixel(await app.captureCanvas(), 0.4), [0x2f, 0x6b, 0xff]);
});

test('dragging to the corner of the spectrum picks the pure hue', async ({
  app,
  page,
}) => {
  await app.createFilm();
  await app.openPanel('Add');
  await app.tapButton('Rectangle');
  await app.tapTab('Fill');
  const {x, y, width, height} = await page
    .getByLabel(/^Saturation and brightness/)
    .boundingBox();
  await app.touch.dragPoints(
    [{x: x + width / 2, y: y + height / 2}],
    [{x: x + width, y}],
  );
  assertColor(samplePixel(await app.captureCanvas(), 0.4), RED);
});

test('three taps make a parallax shot', async ({app, film}) => {
  const cards = [
    buildShape('far', {width: 300, height: 200}, {posY: -300}),
    buildShape('near', {width: 300, height: 200, fill: '#000070'}, {posY: 300}),
  ];
  await app.openProject(buildProject(cards));
  await app.openPanel('Camera');
  await app.tapButton('Spread in depth');
  await app.tapButton('Arc right');
  const [first, last] = await film.renderImages(
    await app.getSavedProject(),
    [0, 2999],
    108,
  );
  // A layer 1333 px behind the pivot crosses 2 × 1333 × sin 7° × 2/3 = 217 px; the one on the pivot stays.
  expect(
    Math.abs(findBrightPixels(last).left - findBrightPixels(first).left - 21.7),
  ).toBeLessThan(1.5);
  expect(findColor(last, [0, 0, 0x70]).left).toBe(
    findColor(first, [0, 0, 0x70]).left,
  );
});
