import {buildKeyframes, buildLane, buildProject} from '../helpers/films';
import {BLACK, RED, WHITE, assertColor, samplePixel} from '../helpers/pixels';
import {
  assertNear,
  buildMask,
  buildShape,
  findBrightPixels,
  measureEdgeSigma,
} from './builders';

function buildMaskedProject(maskFields, sourcePayload = {}, sourceFields = {}) {
  const source = buildShape(
    'source',
    {width: 960, height: 400, ...sourcePayload},
    sourceFields,
  );
  return buildProject(
    [buildShape('a', {fill: '#FF0000'}, {clipMaskId: 'mask-source'}), source],
    {masks: [buildMask('source', maskFields)]},
  );
}

const modeCases = [
  ['inside', false, 255, 0],
  ['inside', true, 0, 255],
  ['cutout', false, 0, 255],
  ['cutout', true, 255, 0],
  ['luma', false, 64, 0],
  ['luma', true, 191, 255],
].map(([mode, invert, redInside, redOutside]) => [
  `a ${mode} mask with invert ${invert} passes ${redInside} inside a grey source and ${redOutside} outside`,
  async ({renderImage}) => {
    const image = await renderImage(
      buildMaskedProject({mode, invert}, {fill: '#404040'}),
    );
    assertColor(samplePixel(image), [redInside, 0, 0], 1);
    assertColor(samplePixel(image, 0.02, 0.02), [redOutside, 0, 0], 1);
  },
]);

export const maskCases = {
  ...Object.fromEntries(modeCases),

  async 'a mask source keeps its animation'({renderImage}) {
    const image = await renderImage(
      buildMaskedProject(
        {},
        {},
        {keyframes: buildKeyframes('posX', {0: 0, 30: 400})},
      ),
      500,
    );
    assertNear(findBrightPixels(image).left, (960 + 200 - 480) / 10, 0);
  },

  async "a mask is empty outside its source's span"({renderImage}) {
    assertNear(
      findBrightPixels(
        await renderImage(buildMaskedProject({}, {}, {frameCount: 30}), 2000),
      ).count,
      0,
      0,
    );
  },

  async 'a mask follows the active piece of a split source'({renderImage}) {
    const pieces = [
      buildShape('source', {}, {frameCount: 30, groupId: 'g'}),
      buildShape('piece', {width: 400}, {startFrame: 30, groupId: 'g'}),
    ];
    const project = buildMaskedProject({});
    const image = await renderImage(
      {...project, lanes: [project.lanes[0], buildLane(pieces)]},
      2000,
    );
    assertColor(samplePixel(image), RED);
    assertColor(samplePixel(image, 0.2), BLACK);
  },

  async 'feather blurs the edge of a mask'({renderImage}) {
    assertNear(
      measureEdgeSigma(
        await renderImage(buildMaskedProject({feather: 60}), 0, 216),
      ),
      30,
      2,
    );
  },

  async 'a clip mask overrides a lane mask'({renderImage}) {
    const lane = buildLane(
      [
        buildShape('a', {}, {frameCount: 30}),
        buildShape('b', {}, {startFrame: 30, clipMaskId: 'mask-narrow'}),
      ],
      {laneMaskId: 'mask-wide'},
    );
    const project = buildProject(
      [
        lane,
        buildShape('wide', {width: 1000}),
        buildShape('narrow', {width: 200}),
      ],
      {masks: [buildMask('wide'), buildMask('narrow')]},
    );
    assertNear(findBrightPixels(await renderImage(project, 0)).left, 46, 0);
    assertNear(findBrightPixels(await renderImage(project, 2000)).left, 86, 0);
  },

  async 'the source of an overridden lane mask stays hidden'({renderImage}) {
    const project = buildProject(
      [
        buildLane([buildShape('a', {}, {clipMaskId: 'mask-narrow'})], {
          laneMaskId: 'mask-wide',
        }),
        buildShape('wide', {width: 1000}),
        buildShape('narrow', {width: 200}),
      ],
      {masks: [buildMask('wide'), buildMask('narrow')]},
    );
    assertNear(findBrightPixels(await renderImage(project, 0)).left, 86, 0);
  },

  async 'chained masks intersect'({renderImage}) {
    const layers = [
      buildShape('a', {}, {clipMaskId: 'mask-row'}),
      buildShape('row', {height: 200}, {clipMaskId: 'mask-column'}),
      buildShape('column', {width: 400}),
    ];
    assertNear(
      findBrightPixels(
        await renderImage(
          buildProject(layers, {
            masks: [buildMask('row'), buildMask('column')],
          }),
        ),
      ).count,
      40 * 20,
      0,
    );
  },

  async 'each shape covers its geometric area'({renderImage}) {
    for (const [payload, expectedArea] of [
      [{shape: 'ellipse', width: 800, height: 400}, Math.PI * 400 * 200],
      [
        {shape: 'rectangle', width: 800, height: 400, cornerRadius: 200},
        400 * 400 + Math.PI * 200 * 200,
      ],
      [{shape: 'line', width: 800, height: 40}, 800 * 40],
      [
        {shape: 'star', width: 800, height: 800, points: 6, innerRatio: 0.5},
        6 * 400 * 200 * Math.sin(Math.PI / 6),
      ],
    ]) {
      const {count} = findBrightPixels(
        await renderImage(buildProject([buildShape('a', payload)]), 0, 540),
      );
      assertNear((count * 4) / expectedArea, 1, 0.01);
    }
  },

  async 'a linear gradient runs from the fill to its end colour'({
    renderImage,
  }) {
    const image = await renderImage(
      buildProject([
        buildShape('a', {
          fill: '#FF0000',
          gradient: 'linear',
          gradientColor: '#0000FF',
          gradientAngle: 0,
        }),
      ]),
    );
    assertColor(samplePixel(image, 0.25), [191, 0, 64]);
  },

  async 'a half-transparent shape shows no fill through its stroke'({
    renderImage,
  }) {
    const image = await renderImage(
      buildProject([
        buildShape(
          'a',
          {width: 960, stroke: '#FF0000', strokeWidth: 200},
          {opacity: 0.5},
        ),
      ]),
    );
    assertColor(samplePixel(image, 0.27), [127.5, 0, 0]);
  },

  async 'a shape stays sharp at 40 times its size'({renderImage}) {
    const image = await renderImage(
      buildProject([
        buildShape(
          'a',
          {width: 24, height: 24},
          {scale: 40, blendMode: 'screen'},
        ),
      ]),
    );
    assertColor(samplePixel(image, 47.5 / 192), BLACK, 0);
    assertColor(samplePixel(image, 48.5 / 192), WHITE, 0);
  },
};
