import {REST_DISTANCE, buildCamera, buildShape} from '../compositing/builders';
import {buildProject} from '../helpers/films';
import {findPixels, getMaxError} from '../helpers/pixels';
import {expect, test} from './support/fixtures';
import {getClip} from './support/timelineDriver';
import {getCenter} from './support/Touchscreen';

const RED_CARD = buildShape('card', {width: 800, height: 600, fill: '#FF0000'});
const BLUE_DOT = buildShape(
  'dot',
  {shape: 'ellipse', width: 200, height: 200, fill: '#0000FF'},
  {posX: 700},
);

async function addCamera(app) {
  await app.openPanel('Add');
  await app.tapButton('3D camera');
  await expect(app.getControl('tab', 'Moves')).toBeVisible();
  return getCenter(app.page.getByTestId('canvas'));
}

async function getSavedCamera(app) {
  return (await app.getSavedProject()).lanes.find(
    lane => lane.kind === 'camera',
  ).clips[0];
}

test('acceptance check 9: camera', async ({app, page}) => {
  await app.openProject(buildProject([RED_CARD, BLUE_DOT]));
  await addCamera(app);
  await app.tapTab('Camera');
  await page
    .getByTestId('lane')
    .first()
    .getByRole('button', {name: /lane/})
    .tap();
  await app.tapButton('Move down');

  // Adding it again selects the existing camera, so the drag orbits.
  const center = await addCamera(app);
  const before = await app.captureCanvas();
  await app.touch.dragBy(center, -120);
  const after = await app.captureCanvas();

  const findChannel = (image, channel) =>
    findPixels(image, color => color[channel] > 127);
  const getCardHeight = image =>
    findChannel(image, 0).bottom - findChannel(image, 0).top;
  // At 30°, the card's right edge is 200 px nearer.
  expect(getCardHeight(after) / getCardHeight(before)).toBeCloseTo(
    REST_DISTANCE / (REST_DISTANCE - 200),
    1,
  );
  expect(findChannel(after, 2)).toEqual(findChannel(before, 2));
  expect((await app.getSavedProject()).lanes.map(lane => lane.kind)).toEqual([
    'shape',
    'camera',
    'shape',
  ]);
});

test('two fingers dragged down tilt the camera', async ({app}) => {
  await app.openProject(buildProject([RED_CARD]));
  const {x, y} = await addCamera(app);
  const getPoints = offsetY =>
    [-40, 40].map(offsetX => ({x: x + offsetX, y: y + offsetY}));
  await app.touch.dragPoints(getPoints(-40), getPoints(40));
  expect(await getSavedCamera(app)).toMatchObject({
    orbit: 0,
    tilt: expect.closeTo(20, 1),
    dolly: 0,
  });
});

test('a pinch to twice the distance dollies halfway in', async ({app}) => {
  await app.openProject(buildProject([RED_CARD]));
  const {x, y} = await addCamera(app);
  const getPoints = radius =>
    [-radius, radius].map(offsetX => ({x: x + offsetX, y}));
  await app.touch.dragPoints(getPoints(40), getPoints(80));
  expect(await getSavedCamera(app)).toMatchObject({
    orbit: 0,
    tilt: 0,
    dolly: expect.closeTo(REST_DISTANCE / 2, 0),
  });
});

test('a change of selection changes no pixel', async ({app, page}) => {
  await app.openProject(
    buildProject([
      RED_CARD,
      {...BLUE_DOT, z: 900},
      buildCamera({}, {aperture: 1.4, focusFollow: true}),
    ]),
  );
  await getClip(page, 'Rectangle').tap();
  const before = await app.captureCanvas();
  await getClip(page, 'Ellipse').tap();
  await app.scrubTo(1);
  expect(getMaxError(await app.captureCanvas(), before)).toBe(0);
});
