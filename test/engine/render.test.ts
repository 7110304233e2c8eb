import {beforeAll, expect, test} from '@jest/globals';
import {
  buildClip,
  buildKeyframes,
  buildLane,
  buildProject,
} from '../helpers/films';
import {
  BLACK,
  BLUE,
  GREEN,
  RED,
  YELLOW,
  assertColor,
  findPixels,
  samplePixel,
} from '../helpers/pixels';
import {createTestApp} from '../helpers/testApp';

let app;
let quad;

beforeAll(async () => {
  app = await createTestApp();
  quad = await app.importFile('quad.png');
});

function renderQuad(clipFields, projectFields = {}, timeMs = 0) {
  return app.renderImage(
    buildProject([buildClip('a', {assetId: quad.id, ...clipFields})], {
      assets: [quad],
      ...projectFields,
    }),
    timeMs,
  );
}

function findInk(image) {
  return findPixels(image, color => Math.max(...color) > 127);
}

test('a picture fits whole inside the frame', async () => {
  // 1080 × 607.5 project pixels, centred in 1080 × 1920.
  expect(findInk(await renderQuad({}, {aspect: '9:16'}))).toMatchObject({
    left: 0,
    right: 108,
    top: 66,
    bottom: 126,
  });
});

test('position and scale are in project pixels from the centre', async () => {
  expect(
    findInk(await renderQuad({scale: 0.5, posX: 200, posY: -100})),
  ).toMatchObject({left: 68, right: 164, top: 17, bottom: 71});
});

test('rotation is clockwise', async () => {
  assertColor(samplePixel(await renderQuad({rotation: 90}), 0.4, 0.25), BLUE);
});

test('flipX mirrors the picture', async () => {
  assertColor(samplePixel(await renderQuad({flipX: true}), 0.25, 0.25), GREEN);
});

test('a cropped picture is fitted to the frame', async () => {
  assertColor(
    samplePixel(
      await renderQuad({crop: {left: 0.5, top: 0.5, right: 0, bottom: 0}}),
      0.05,
      0.05,
    ),
    YELLOW,
  );
});

test('opacity is interpolated between keyframes', async () => {
  const image = await renderQuad(
    {keyframes: buildKeyframes('opacity', {0: 0, 30: 1})},
    {},
    500,
  );
  assertColor(samplePixel(image, 0.25, 0.25), [127.5, 0, 0], 1);
});

test.each([
  [0, BLACK],
  [1, RED],
  [2, BLACK],
])(
  'a one-frame clip at frame 1 gives frame %i the colour %j',
  async (frame, expectedColor) => {
    const image = await renderQuad(
      {startFrame: 1, frameCount: 1},
      {},
      (frame * 1000) / 30,
    );
    assertColor(samplePixel(image, 0.25, 0.25), expectedColor);
  },
);

test('a hidden lane shows the background', async () => {
  const lane = buildLane([buildClip('a', {assetId: quad.id})], {hidden: true});
  assertColor(
    samplePixel(
      await app.renderImage(
        buildProject([lane], {assets: [quad], background: '#14213D'}),
      ),
    ),
    [0x14, 0x21, 0x3d],
    0,
  );
});

test('missing media draws a grey placeholder over its bounds', async () => {
  const image = await renderQuad({}, {assets: [{...quad, hash: 'missing'}]});
  expect(
    findPixels(
      image,
      ([red, green, blue]) => red > 30 && red === green && green === blue,
    ).count,
  ).toBe(192 * 108);
});

test('plain text is centred and has the cap height of its font', async () => {
  const clip = buildClip('a', {
    kind: 'text',
    payload: {text: 'HHH', sizePt: 400},
  });
  const ink = findInk(
    await app.renderImage(buildProject([clip]), 0, {shortSide: 270}),
  );
  // Inter's cap height is 0.727 em, and 400 project pixels are 100 output pixels.
  expect(Math.abs(ink.bottom - ink.top - 72.7)).toBeLessThan(1.5);
  expect(Math.abs((ink.left + ink.right) / 2 - 240)).toBeLessThan(1.5);
});
