import {
  buildCamera,
  buildGrade,
  buildMask,
  buildShape,
  findBrightPixels,
} from '../compositing/builders';
import {CASES_BY_GROUP} from '../compositing/cases';
import {buildClip, buildProject} from '../helpers/films';
import {downscaleImage, getMeanError} from '../helpers/pixels';
import {expect, test} from './support/fixtures';

for (const [group, cases] of Object.entries(CASES_BY_GROUP)) {
  test(`${group} on WebGL`, async ({film}) => {
    const backend = {
      importAsset: async fileName => (await film.importAssets([fileName]))[0],
      renderImage: (project, timeMs = 0, shortSide = 108) =>
        film.renderImage(project, timeMs, shortSide),
    };
    for (const [name, runCase] of Object.entries(cases)) {
      await test.step(name, () => runCase(backend));
    }
  });
}

test('a composite agrees at 360, 1080 and 2160', async ({film}) => {
  const assets = await film.importAssets(['quad.png']);
  const layers = [
    buildClip('backdrop', {assetId: assets[0].id, z: 900, scale: 1.6}),
    buildClip('picture', {
      assetId: assets[0].id,
      rotation: 180,
      blur: 12,
      clipMaskId: 'mask-star',
      grade: buildGrade({contrast: -40}),
    }),
    buildShape('star', {shape: 'star', width: 900, height: 900}),
    buildClip('title', {
      kind: 'text',
      blendMode: 'difference',
      payload: {text: 'Kinoply', sizePt: 260},
    }),
    buildCamera({orbit: 15}, {aperture: 2}),
    buildClip('grade', {kind: 'adjustment', grade: buildGrade({vignette: 60})}),
  ];
  const project = buildProject(layers, {
    assets,
    masks: [buildMask('star', {feather: 10})],
  });
  const smallImage = await film.renderImage(project, 0, 360);
  for (const shortSide of [1080, 2160]) {
    expect(
      getMeanError(
        downscaleImage(
          await film.renderImage(project, 0, shortSide),
          shortSide / 360,
        ),
        smallImage,
      ),
    ).toBeLessThan(1.5);
  }
});

test('blurred text wraps and scales the same at 720p and 4K', async ({
  film,
}) => {
  const project = buildProject(
    [
      buildClip('a', {
        kind: 'text',
        blur: 20,
        payload: {text: 'Several words that wrap onto more lines', sizePt: 200},
      }),
    ],
    {aspect: '1:1'},
  );
  const smallImage = await film.renderImage(project, 0, 720);
  expect(findBrightPixels(smallImage).count).toBeGreaterThan(20_000);
  expect(
    getMeanError(
      downscaleImage(await film.renderImage(project, 0, 2160), 3),
      smallImage,
    ),
  ).toBeLessThan(2);
});
