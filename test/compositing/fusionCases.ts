import assert from 'node:assert/strict';
import {buildClip, buildProject} from '../helpers/films';
import {assertColor, getMaxError, samplePixel} from '../helpers/pixels';
import {blendColors} from './blendFormulas';
import {
  applyExposure,
  buildGrade,
  buildMask,
  buildShape,
  toHex,
} from './builders';

const BACKGROUND = [200, 110, 50];
const PATCH = [30, 180, 90];
const FUSED_BLEND_MODES = ['normal', 'multiply', 'screen', 'add', 'overlay'];

/** quad.png over the whole frame. Its top left quarter is red. */
function buildFill(id, asset, fields) {
  return buildClip(id, {assetId: asset.id, scale: 2, ...fields});
}

function mixColors(a, b, share) {
  return a.map((value, channel) => value + (b[channel] - value) * share);
}

const blendCases = FUSED_BLEND_MODES.map(blendMode => [
  `${blendMode} follows the W3C formula, beside a smaller layer and over it`,
  async ({renderImage, importAsset}) => {
    const asset = await importAsset('quad.png');
    const layers = [
      buildFill('low', asset, {opacity: 0.25}),
      buildShape(
        'patch',
        {fill: toHex(PATCH), width: 200, height: 200},
        {posX: -480, posY: -270},
      ),
      buildFill('high', asset, {
        blendMode,
        opacity: 0.6,
        grade: buildGrade({exposure: -50}),
      }),
    ];
    const image = await renderImage(
      buildProject(layers, {assets: [asset], background: toHex(BACKGROUND)}),
    );
    const source = [applyExposure(255, -1), 0, 0];
    // Add is a Porter-Duff operator: it clips after the opacity.
    const compositeOver = backdrop =>
      blendMode === 'add'
        ? blendColors(
            'add',
            backdrop,
            source.map(value => value * 0.6),
          )
        : mixColors(backdrop, blendColors(blendMode, backdrop, source), 0.6);
    assertColor(
      samplePixel(image, 0.05, 0.05),
      compositeOver(mixColors(BACKGROUND, [255, 0, 0], 0.25)),
    );
    assertColor(samplePixel(image, 0.25, 0.25), compositeOver(PATCH));
  },
]);

export const fusionCases = {
  ...Object.fromEntries(blendCases),

  async 'a fused stack equals its layers drawn one by one'({
    renderImage,
    importAsset,
  }) {
    const assets = [
      await importAsset('quad.png'),
      await importAsset('disc.png'),
    ];
    const layers = [
      buildFill('low', assets[0], {
        opacity: 0.8,
        rotation: 4,
        grade: buildGrade({vignette: 80}),
      }),
      buildClip('grade', {
        kind: 'adjustment',
        grade: buildGrade({saturation: -50}),
      }),
      buildClip('title', {
        kind: 'text',
        posX: 900,
        rotation: 20,
        payload: {text: 'Edge', sizePt: 200},
      }),
      buildFill('soft', assets[1], {
        blur: 60,
        blendMode: 'screen',
        opacity: 0.5,
      }),
      buildClip('small', {
        assetId: assets[0].id,
        scale: 0.3,
        blendMode: 'difference',
        clipMaskId: 'mask-star',
      }),
      buildShape('star', {shape: 'star', width: 300, height: 300}),
      buildShape('blurred', {width: 200, height: 100}, {posX: -200, blur: 30}),
      buildFill('high', assets[0], {
        blendMode: 'overlay',
        opacity: 0.3,
        rotation: 180,
      }),
    ];
    const fields = {
      assets,
      masks: [buildMask('star')],
      background: toHex(BACKGROUND),
    };
    // A shape of the frame's size at the bottom prevents fusion.
    const floor = buildShape('floor', {fill: toHex(BACKGROUND)});
    const error = getMaxError(
      await renderImage(buildProject(layers, fields), 0, 180),
      await renderImage(buildProject([floor, ...layers], fields), 0, 180),
    );
    assert(error <= 2, `the largest difference is ${error}`);
  },
};
