import {beforeAll, expect, jest, test} from '@jest/globals';
import {buildGrade} from '../compositing/builders';
import {
  BLUE,
  RED,
  assertColor,
  createImage,
  getMaxError,
  getMeanError,
  findPixels,
  samplePixel,
} from '../helpers/pixels';
import {createTestApp} from '../helpers/testApp';
import {addTransition, buildSequence, getTimeAtProgress} from './builders';

let app;
let assets;
let red;
let blue;
let quad;

beforeAll(async () => {
  app = await createTestApp();
  assets = [
    await app.importImage(createImage(16, 9, () => RED)),
    await app.importImage(createImage(16, 9, () => BLUE)),
    await app.importFile('quad.png'),
  ];
  [red, blue, quad] = assets.map(({id}) => ({assetId: id}));
});

function renderTransition(
  clipFields,
  progress,
  {presetId = 'dissolve', background = '#000000', shortSide = 36} = {},
) {
  const project = addTransition(
    buildSequence(clipFields, {assets, background}),
    {presetId},
  );
  return app.renderImage(project, getTimeAtProgress(progress), {shortSide});
}

test('a dissolve mixes linearly', async () => {
  assertColor(
    samplePixel(await renderTransition([red, blue], 0.2)),
    [204, 0, 51],
  );
});

test('an unknown preset draws as a dissolve', async () => {
  assertColor(
    samplePixel(
      await renderTransition([red, blue], 0.2, {presetId: 'desktop-only'}),
    ),
    [204, 0, 51],
  );
});

test.each([0.1, 0.5, 0.9])(
  'a dissolve between desaturated clips is grey at progress %d',
  async progress => {
    const grade = buildGrade({saturation: -100});
    const image = await renderTransition(
      [
        {...quad, grade},
        {...red, grade},
      ],
      progress,
    );
    const isGrey = color =>
      Math.max(...color) - Math.min(...color) <= 1 && color[0] > 0;
    expect(findPixels(image, isGrey).count).toBe(image.width * image.height);
  },
);

test('a dissolve between graded pictures takes no offscreen pass', async () => {
  const leaseSpy = jest.spyOn(app.renderResources.surfaces, 'leaseSurface');
  await renderTransition(
    [{...quad, grade: buildGrade({contrast: 20})}, red],
    0.5,
  );
  expect(leaseSpy).not.toHaveBeenCalled();
});

test('a transformed picture enters a transition as it was drawn', async () => {
  const crop = {left: 0.2, top: 0, right: 0, bottom: 0.1};
  const clips = [
    {
      ...quad,
      crop,
      scale: 0.6,
      rotation: 20,
      posX: 200,
      opacity: 0.7,
      flipX: true,
    },
    red,
  ];
  const options = {background: '#406080', shortSide: 108};
  expect(
    getMeanError(
      await renderTransition(clips, 0, options),
      await renderTransition(clips, -1, options),
    ),
  ).toBeLessThan(0.3);
});

test('a blurred picture enters a transition as it was drawn', async () => {
  const clips = [{...quad, scale: 0.6, blur: 80}, red];
  expect(
    getMaxError(
      await renderTransition(clips, 0),
      await renderTransition(clips, -1),
    ),
  ).toBeLessThanOrEqual(1);
});

test('a dip to white leaves the background around small shapes', async () => {
  const shape = {kind: 'shape', payload: {fill: '#FF0000'}};
  const image = await renderTransition([shape, shape], 0.5, {
    presetId: 'dip-to-white',
    background: '#0000FF',
  });
  assertColor(samplePixel(image), [255, 255, 255]);
  assertColor(samplePixel(image, 0.1), BLUE);
});

test("the result takes the clips' blend mode", async () => {
  const clips = [red, blue].map(clip => ({...clip, blendMode: 'screen'}));
  assertColor(
    samplePixel(await renderTransition(clips, 0.2, {background: '#00FF00'})),
    [204, 255, 51],
  );
});

test('a push is blurred over the length of its streak', async () => {
  const shortSide = 400;
  const image = await renderTransition([red, blue], 0.5, {
    presetId: 'push-left',
    shortSide,
  });
  const {left, right} = findPixels(
    image,
    color => color[0] > 5 && color[2] > 5,
  );
  expect(Math.abs(right - left - 0.035 * shortSide)).toBeLessThanOrEqual(3);
});
