import assert from 'node:assert/strict';
import {ensureCamera} from '@/engine/edits/compositingLayers';
import {buildClip, buildKeyframes, buildProject} from '../helpers/films';
import {
  BLACK,
  BLUE,
  RED,
  WHITE,
  assertColor,
  getMaxError,
  getPixel,
  samplePixel,
} from '../helpers/pixels';
import {
  REST_DISTANCE,
  applyExposure,
  assertNear,
  buildCamera,
  buildGrade,
  buildMask,
  buildShape,
  findBrightPixels,
  measureEdgeSigma,
} from './builders';

const SQUARE = {width: 800, height: 800};
const SIN_30 = 0.5;
const COS_30 = Math.sqrt(3) / 2;

/** The bright area's edges in project pixels from the centre. */
async function measureEdges(renderImage, layers) {
  const {left, right, top, bottom} = findBrightPixels(
    await renderImage(buildProject(layers), 0, 540),
  );
  return {
    left: left * 2 - 960,
    right: right * 2 - 960,
    top: top * 2 - 540,
    bottom: bottom * 2 - 540,
  };
}

function projectLength(length, z) {
  return (length * REST_DISTANCE) / (REST_DISTANCE + z);
}

/** The thin-lens circle of confusion of a 50 mm lens focused on z = 0, in project pixels. */
function getConfusionPx(aperture, z) {
  const focusMm = REST_DISTANCE / 4;
  return (
    (((50 * 50) / (aperture * (focusMm - 50))) *
      (z / (REST_DISTANCE + z)) *
      1920) /
    36
  );
}

export const cameraCases = {
  async 'adding a camera changes no pixel'({renderImage, importAsset}) {
    const asset = await importAsset('quad.png');
    const layers = [
      buildClip('a', {assetId: asset.id, rotation: 20, scale: 0.7}),
      buildShape('b', {shape: 'star', ...SQUARE}, {posX: 333}),
      buildClip('c', {kind: 'text', payload: {text: 'Still', sizePt: 300}}),
    ];
    const project = buildProject(layers, {assets: [asset]});
    assert.equal(
      getMaxError(
        await renderImage(ensureCamera(project, 'camera')),
        await renderImage(project),
      ),
      0,
    );
  },

  async 'depth, dolly and sideways position follow the pinhole model'({
    renderImage,
  }) {
    const edges = await measureEdges(renderImage, [
      buildShape('a', SQUARE, {z: 1000}),
      buildCamera({dolly: 400, posX: 200}),
    ]);
    assertNear(edges.left, projectLength(-600, 600), 2);
    assertNear(edges.bottom, projectLength(400, 600), 2);
  },

  async 'an orbit projects the corners in perspective'({renderImage}) {
    const edges = await measureEdges(renderImage, [
      buildShape('a', SQUARE),
      buildCamera({orbit: 30}),
    ]);
    assertNear(edges.right, projectLength(400 * COS_30, -400 * SIN_30), 2);
    assertNear(edges.left, projectLength(-400 * COS_30, 400 * SIN_30), 2);
    assertNear(edges.bottom, projectLength(400, -400 * SIN_30), 2);
  },

  async 'a tilt projects the corners in perspective'({renderImage}) {
    const edges = await measureEdges(renderImage, [
      buildShape('a', SQUARE),
      buildCamera({tilt: 30}),
    ]);
    assertNear(edges.top, projectLength(-400 * COS_30, -400 * SIN_30), 2);
    assertNear(edges.bottom, projectLength(400 * COS_30, 400 * SIN_30), 2);
  },

  async 'a lane above the camera stays flat'({renderImage}) {
    assertNear(
      (
        await measureEdges(renderImage, [
          buildCamera({orbit: 30}),
          buildShape('a', SQUARE, {z: 900}),
        ])
      ).right,
      400,
      0,
    );
  },

  async 'a clip with is3D off stays flat'({renderImage}) {
    assertNear(
      (
        await measureEdges(renderImage, [
          buildShape('a', SQUARE, {is3D: false}),
          buildCamera({orbit: 30}),
        ])
      ).right,
      400,
      0,
    );
  },

  async 'a nearer layer covers a farther one on a higher lane'({renderImage}) {
    const layers = [
      buildShape('near', {fill: '#FF0000'}),
      buildShape('far', {fill: '#0000FF'}, {z: 500}),
      buildCamera(),
    ];
    assertColor(samplePixel(await renderImage(buildProject(layers))), RED);
  },

  async 'a flat clip is a barrier to depth sorting'({renderImage}) {
    const layers = [
      buildShape('near', {fill: '#FF0000'}),
      buildShape('flat', {}, {is3D: false}),
      buildShape('far', {fill: '#0000FF'}, {z: 500}),
      buildCamera(),
    ];
    assertColor(samplePixel(await renderImage(buildProject(layers))), BLUE);
  },

  async 'a layer behind the lens is not drawn'({renderImage}) {
    assert.equal(
      findBrightPixels(
        await renderImage(
          buildProject([buildShape('a', {}, {z: -4000}), buildCamera()]),
        ),
      ).count,
      0,
    );
  },

  async 'a plane that passes the lens ends at its horizon'({renderImage}) {
    const image = await renderImage(
      buildProject([
        buildShape('a', {width: 40_000, height: 40_000}),
        buildCamera({orbit: 80}),
      ]),
    );
    // The horizon is at x = -REST_DISTANCE / tan 80° = -470.
    assertColor(samplePixel(image, 0.2), BLACK);
    assertColor(samplePixel(image, 0.95), WHITE);
  },

  async 'defocus grows with aperture and distance as for a thin lens'({
    renderImage,
  }) {
    for (const [aperture, z] of [
      [1.4, 1000],
      [2.8, 1000],
      [2.8, 3000],
    ]) {
      const image = await renderImage(
        buildProject([
          buildShape('a', SQUARE, {z}),
          buildCamera({}, {aperture}),
        ]),
        0,
        360,
      );
      assertNear(measureEdgeSigma(image), getConfusionPx(aperture, z) / 2, 1.2);
    }
  },

  async 'focus-follow keeps the stored layer sharp during a dolly'({
    renderImage,
  }) {
    const camera = buildCamera(
      {keyframes: buildKeyframes('dolly', {0: 0, 90: 1200})},
      {aperture: 1.4, focusFollow: true, focusClipId: 'a'},
    );
    const project = buildProject([
      buildShape('a', SQUARE, {z: 1000, posY: 350}),
      buildShape('b', {width: 10, height: 10}, {posX: 150, posY: -100}),
      camera,
    ]);
    for (const timeMs of [0, 2500]) {
      assertNear(
        measureEdgeSigma(await renderImage(project, timeMs, 270)),
        0,
        2.1,
      );
    }
  },

  async 'with no stored layer, focus is on the one nearest the centre'({
    renderImage,
  }) {
    const layers = [
      buildShape('a', SQUARE, {z: 1000}),
      buildShape('b', {width: 50, height: 50}, {posX: 700}),
      buildCamera({}, {aperture: 1.4, focusFollow: true}),
    ];
    assertNear(
      measureEdgeSigma(await renderImage(buildProject(layers), 0, 270)),
      0,
      2.1,
    );
  },

  async 'a sharp masked picture keeps its mask in perspective'({
    renderImage,
    importAsset,
  }) {
    const asset = await importAsset('quad.png');
    const layers = [
      buildClip('a', {assetId: asset.id, clipMaskId: 'mask-b', z: 100}),
      buildShape('b', SQUARE),
      buildCamera({orbit: 30}),
    ];
    const image = await renderImage(
      buildProject(layers, {assets: [asset], masks: [buildMask('b')]}),
    );
    assertNear(
      findBrightPixels(image).right,
      (960 + projectLength(400 * COS_30, -400 * SIN_30)) / 10,
      1,
    );
  },

  async 'a masked, graded, blurred clip in 3D composes under an adjustment layer'({
    renderImage,
    importAsset,
  }) {
    const asset = await importAsset('quad.png');
    const layers = [
      buildClip('a', {
        assetId: asset.id,
        z: REST_DISTANCE,
        grade: buildGrade({exposure: -50}),
        blur: 20,
        clipMaskId: 'mask-b',
      }),
      buildShape('b', SQUARE, {z: REST_DISTANCE}),
      buildCamera(),
      buildClip('c', {
        kind: 'adjustment',
        grade: buildGrade({saturation: -100}),
      }),
    ];
    const image = await renderImage(
      buildProject(layers, {assets: [asset], masks: [buildMask('b')]}),
      0,
      270,
    );
    const getGrey = (x, y) => getPixel(image, (960 + x) / 4, (540 + y) / 4)[0];
    const level = applyExposure(255, -1);
    // At twice the distance the mask reaches 200 px from the centre, and its edge is not blurred.
    assertNear(getGrey(-198, -150), 0.2126 * level, 2);
    assertNear(getGrey(198, -150), 0.7152 * level, 2);
    assertNear(getGrey(202, -150), 0, 1);
    // One sigma into the green half, a Gaussian edge is 84% green.
    assertNear(
      getGrey(10, -150),
      (0.8413 * 0.7152 + 0.1587 * 0.2126) * level,
      3,
    );
  },
};
