import {beforeAll, expect, jest, test} from '@jest/globals';
import {buildClip, buildProject} from '../helpers/films';
import {createTestApp} from '../helpers/testApp';
import {buildCamera, buildGrade, buildMask, buildShape} from './builders';

let app;
let quad;

beforeAll(async () => {
  app = await createTestApp();
  quad = await app.importFile('quad.png');
});

/** The sizes of the offscreen passes of one 480×270 frame. */
async function listPassSizes(layers, masks = []) {
  const leaseSpy = jest
    .spyOn(app.renderResources.surfaces, 'leaseSurface')
    .mockClear();
  await app.renderImage(buildProject(layers, {assets: [quad], masks}), 0, {
    shortSide: 270,
  });
  return leaseSpy.mock.calls.map(([{width, height}]) => [width, height]);
}

test('layers with no effect cost no offscreen pass', async () => {
  const layers = [
    buildClip('a', {assetId: quad.id, opacity: 0.5}),
    buildShape('b', {}, {opacity: 0.5, rotation: 5}),
    buildCamera({orbit: 20}),
  ];
  expect(await listPassSizes(layers)).toEqual([]);
});

test('a graded and blended picture costs no offscreen pass', async () => {
  const grade = buildGrade({
    exposure: 9,
    contrast: 9,
    highlights: 9,
    shadows: 9,
    saturation: 9,
    temperature: 9,
    tint: 9,
    vignette: 9,
  });
  expect(
    await listPassSizes([
      buildClip('a', {assetId: quad.id, grade, blendMode: 'screen'}),
    ]),
  ).toEqual([]);
});

test("a blur's passes cover only the layer's bounds", async () => {
  // 40 output pixels, plus three sigmas on each side, rounded up to a multiple of 32.
  expect(
    await listPassSizes([
      buildShape('a', {width: 160, height: 160}, {blur: 16}),
    ]),
  ).toEqual(Array(3).fill([64, 64]));
});

test("a masked picture costs one pass, over the source's bounds", async () => {
  const layers = [
    buildClip('a', {assetId: quad.id, clipMaskId: 'mask-b'}),
    buildShape('b', {width: 200, height: 80}),
  ];
  expect(await listPassSizes(layers, [buildMask('b')])).toEqual([[64, 32]]);
});

test('a blurred still that does not move is blurred once', async () => {
  const layers = [buildClip('a', {assetId: quad.id, blur: 60})];
  await listPassSizes(layers);
  expect(await listPassSizes(layers)).toEqual([]);
});

test('an adjustment layer over a full-frame picture costs no offscreen pass', async () => {
  const layers = [
    buildClip('a', {assetId: quad.id, scale: 2}),
    buildClip('b', {kind: 'adjustment', grade: buildGrade({contrast: 30})}),
  ];
  expect(await listPassSizes(layers)).toEqual([]);
});
