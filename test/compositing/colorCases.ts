import assert from 'node:assert/strict';
import {buildClip, buildLane, buildProject} from '../helpers/films';
import {
  assertColor,
  findPixels,
  getMaxError,
  getPixel,
  samplePixel,
} from '../helpers/pixels';
import {BLEND_FORMULAS, blendColors} from './blendFormulas';
import {
  applyExposure,
  assertNear,
  buildGrade,
  buildShape,
  measureEdgeSigma,
  toHex,
} from './builders';

const BACKDROP = [200, 110, 50];
const SOURCE = [40, 150, 220];
const GREY = [128, 128, 128];

async function gradeColor({renderImage}, color, values) {
  return samplePixel(
    await renderImage(
      buildProject([
        buildShape('a', {fill: toHex(color)}, {grade: buildGrade(values)}),
      ]),
      0,
      36,
    ),
  );
}

function averageColors(a, b) {
  return a.map((value, channel) => (value + b[channel]) / 2);
}

const blendCases = Object.keys(BLEND_FORMULAS).map(blendMode => [
  `${blendMode} follows the W3C formula`,
  async ({renderImage}) => {
    const project = buildProject(
      [buildShape('a', {fill: toHex(SOURCE)}, {blendMode})],
      {background: toHex(BACKDROP)},
    );
    assertColor(
      samplePixel(await renderImage(project, 0, 36)),
      blendColors(blendMode, BACKDROP, SOURCE),
    );
  },
]);

export const colorCases = {
  ...Object.fromEntries(blendCases),

  async 'opacity mixes the blended colour with the backdrop in sRGB'({
    renderImage,
  }) {
    const project = buildProject(
      [
        buildShape(
          'a',
          {fill: toHex(SOURCE)},
          {blendMode: 'multiply', opacity: 0.5},
        ),
      ],
      {background: toHex(BACKDROP)},
    );
    assertColor(
      samplePixel(await renderImage(project)),
      averageColors(BACKDROP, blendColors('multiply', BACKDROP, SOURCE)),
    );
  },

  async 'a transition between two blend modes mixes both composites'({
    renderImage,
  }) {
    const clips = [
      buildShape(
        'a',
        {fill: toHex(SOURCE)},
        {blendMode: 'multiply', frameCount: 30},
      ),
      buildShape(
        'b',
        {fill: toHex(SOURCE)},
        {blendMode: 'screen', startFrame: 60},
      ),
    ];
    const transitions = [
      {
        id: 't',
        leftClipId: 'a',
        rightClipId: 'b',
        presetId: 'dissolve',
        frameCount: 30,
      },
    ];
    const image = await renderImage(
      buildProject([buildLane(clips, {transitions})], {
        background: toHex(BACKDROP),
      }),
      1500,
    );
    assertColor(
      samplePixel(image),
      averageColors(
        blendColors('multiply', BACKDROP, SOURCE),
        blendColors('screen', BACKDROP, SOURCE),
      ),
    );
  },

  async 'exposure is one stop per 50 in linear light'(backend) {
    for (const exposure of [-100, -50, 50, 100]) {
      for (const color of [SOURCE, [2, 5, 8], [12, 18, 25]]) {
        assertColor(
          await gradeColor(backend, color, {exposure}),
          color.map(value => applyExposure(value, exposure / 50)),
          1,
        );
      }
    }
  },

  async 'saturation -100 gives BT.709 luma'(backend) {
    const luma = 0.2126 * SOURCE[0] + 0.7152 * SOURCE[1] + 0.0722 * SOURCE[2];
    assertColor(
      await gradeColor(backend, SOURCE, {saturation: -100}),
      [luma, luma, luma],
      1,
    );
  },

  async 'contrast spreads values around mid grey without clipping'(backend) {
    const [dark, middle, bright] = await gradeColor(backend, [50, 128, 205], {
      contrast: 100,
    });
    assert(dark > 0 && dark < 30 && bright > 225 && bright < 255);
    assertNear(middle, 128, 1);
  },

  async 'shadows lift dark values more than bright ones'(backend) {
    assert((await gradeColor(backend, [50, 50, 50], {shadows: 100}))[0] > 80);
    assertNear(
      (await gradeColor(backend, [230, 230, 230], {shadows: 100}))[0],
      230,
      2,
    );
  },

  async 'highlights lower bright values more than dark ones'(backend) {
    assert(
      (await gradeColor(backend, [230, 230, 230], {highlights: -100}))[0] < 200,
    );
    assertNear(
      (await gradeColor(backend, [50, 50, 50], {highlights: -100}))[0],
      50,
      2,
    );
  },

  async 'a positive temperature is warm'(backend) {
    const [red, green, blue] = await gradeColor(backend, GREY, {
      temperature: 100,
    });
    assert(red > green + 15 && green > blue + 15);
  },

  async 'a positive tint is magenta'(backend) {
    const [red, green, blue] = await gradeColor(backend, GREY, {tint: 100});
    assert(red === blue && red > green + 10);
  },

  async 'a vignette darkens the corners and not the centre'({renderImage}) {
    const image = await renderImage(
      buildProject([buildShape('a', {}, {grade: buildGrade({vignette: 100})})]),
    );
    assert.equal(samplePixel(image)[0], 255);
    assert(getPixel(image, 0, 0)[0] < 40);
  },

  async 'an adjustment layer with a zero grade changes no pixel'({
    renderImage,
    importAsset,
  }) {
    const asset = await importAsset('quad.png');
    const picture = buildClip('a', {assetId: asset.id, rotation: 10});
    const adjusted = await renderImage(
      buildProject(
        [picture, buildClip('b', {kind: 'adjustment', grade: buildGrade({})})],
        {assets: [asset]},
      ),
    );
    assert.equal(
      getMaxError(
        adjusted,
        await renderImage(buildProject([picture], {assets: [asset]})),
      ),
      0,
    );
  },

  async 'an adjustment layer grades the lanes below it at its opacity, and none above'({
    renderImage,
  }) {
    const adjustment = buildClip('b', {
      kind: 'adjustment',
      grade: buildGrade({exposure: -50}),
      opacity: 0.5,
    });
    const image = await renderImage(
      buildProject([
        buildShape('a', {fill: toHex(SOURCE)}),
        adjustment,
        buildShape('c', {fill: toHex(SOURCE), width: 400}),
      ]),
    );
    assertColor(
      samplePixel(image, 0.1),
      averageColors(
        SOURCE,
        SOURCE.map(value => applyExposure(value, -1)),
      ),
    );
    assertColor(samplePixel(image), SOURCE, 0);
  },

  async 'stacked adjustment layers accumulate'({renderImage}) {
    const adjustments = ['a', 'b', 'c'].map(id =>
      buildClip(id, {kind: 'adjustment', grade: buildGrade({exposure: -50})}),
    );
    assertColor(
      samplePixel(
        await renderImage(
          buildProject(adjustments, {background: toHex(SOURCE)}),
          0,
          36,
        ),
      ),
      SOURCE.map(value => applyExposure(value, -3)),
    );
  },

  async "a blur's sigma is half the slider"({renderImage}) {
    for (const blur of [12, 20, 45, 100]) {
      const image = await renderImage(
        buildProject([buildShape('a', {width: 960}, {blur})]),
        0,
        270,
      );
      assertNear(measureEdgeSigma(image), blur / 2, blur * 0.03);
    }
  },

  async 'a blurred full-frame picture keeps solid edges'({
    renderImage,
    importAsset,
  }) {
    const asset = await importAsset('quad.png');
    const image = await renderImage(
      buildProject([buildClip('a', {assetId: asset.id, blur: 100})], {
        assets: [asset],
      }),
    );
    assertColor(getPixel(image, 0, 0), [255, 0, 0], 1);
    assertColor(
      getPixel(image, image.width - 1, image.height - 1),
      [255, 255, 0],
      1,
    );
  },

  async 'a scaled and blurred transparent picture has no dark rim'({
    renderImage,
    importAsset,
  }) {
    const asset = await importAsset('disc.png');
    const project = buildProject(
      [buildClip('a', {assetId: asset.id, scale: 0.77, blur: 30})],
      {assets: [asset], background: '#FFFFFF'},
    );
    assert.equal(
      findPixels(
        await renderImage(project, 0, 270),
        color => Math.min(...color) < 253,
      ).count,
      0,
    );
  },
};
