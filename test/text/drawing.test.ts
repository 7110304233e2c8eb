import {afterEach, beforeAll, expect, jest, test} from '@jest/globals';
import {JsiSkCanvas} from '@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas';
import {JsiSkParagraphBuilder} from '@shopify/react-native-skia/lib/module/skia/web/JsiSkParagraphBuilder';
import {FILM_FONTS} from '@/data/fonts';
import {TEXT_FAMILIES} from '@/data/textPresets';
import {changeTextPreset} from '@/engine/edits/text';
import {getFrameSize} from '@/engine/film/frameSize';
import {getTextScene} from '@/engine/text/scene/textScene';
import {buildClip, buildLane} from '../helpers/films';
import {
  findPixels,
  getColorDistance,
  getMaxError,
  getMeanError,
} from '../helpers/pixels';
import {readSurface} from '../helpers/skia';
import {createTestApp} from '../helpers/testApp';
import {buildTitleFilm, findInk, prepareTitle} from '../helpers/text';

let app;

beforeAll(async () => {
  app = await createTestApp();
});

afterEach(() => {
  jest.restoreAllMocks();
});

/** One pixel is four project pixels. */
function renderTitle(payload, clipFields, timeMs = 0) {
  return app.renderImage(buildTitleFilm(payload, clipFields), timeMs, {
    shortSide: 270,
  });
}

function measureInk(image) {
  const ink = findInk(image, 100);
  return {...ink, width: ink.right - ink.left, height: ink.bottom - ink.top};
}

function addCamera(project, fields) {
  const camera = buildClip('camera', {
    kind: 'camera',
    frameCount: 120,
    ...fields,
  });
  return {...project, lanes: [...project.lanes, buildLane([camera])]};
}

function findRed(image) {
  return findPixels(image, ([red, green]) => red > 60 && green < 20);
}

test.each(FILM_FONTS.map(font => font.family))(
  '%s is kerned as wide as a Skia paragraph of it',
  async fontFamily => {
    const text = 'AVATAR To';
    const actual = measureInk(
      await renderTitle({text, fontFamily, sizePt: 80}),
    );
    const {skia, fontProvider} = app.renderResources;
    const paragraph = skia.ParagraphBuilder.Make({}, fontProvider)
      .pushStyle({
        fontFamilies: [fontFamily],
        fontSize: 400,
        fontFeatures: [{name: 'calt', value: 0}],
        color: skia.Color('white'),
      })
      .addText(text)
      .build();
    paragraph.layout(10_000);
    const surface = skia.Surface.Make(270, 60);
    surface.getCanvas().scale(0.05, 0.05);
    paragraph.paint(surface.getCanvas(), 200, 0);
    const expected = measureInk(readSurface(surface));
    [paragraph, surface].forEach(object => object.dispose());
    expect(Math.abs(actual.width - expected.width)).toBeLessThanOrEqual(2);
  },
);

test('a text wraps the same and has the same proportions at 360, 1080 and 2160', async () => {
  const project = buildTitleFilm({
    text: 'Motion design on a phone',
    sizePt: 200,
  });
  const [small, ...larger] = await Promise.all(
    [360, 1080, 2160].map(async shortSide => {
      const {left, top, right, bottom} = findInk(
        await app.renderImage(project, 0, {shortSide}),
        127,
      );
      return [left, top, right, bottom].map(edge => (edge * 360) / shortSide);
    }),
  );
  larger.forEach(edges =>
    expect(getColorDistance(edges, small)).toBeLessThanOrEqual(1),
  );
});

test('a text scaled twenty times keeps edges one pixel wide', async () => {
  const image = await renderTitle({text: 'I', sizePt: 40}, {scale: 20});
  const {width, height} = measureInk(image);
  // Inter's capitals are 0.727 em high.
  expect(Math.abs(height - (0.727 * 40 * 20) / 4)).toBeLessThanOrEqual(1);
  expect(
    findPixels(image, ([red]) => red > 8 && red < 247).count,
  ).toBeLessThanOrEqual(2 * (width + height + 2));
});

test('tracking and line height are multiples of the font size', async () => {
  const payload = {text: 'HHH\nHHH', sizePt: 200};
  const base = measureInk(await renderTitle(payload));
  const spaced = measureInk(
    await renderTitle({...payload, trackingEm: 0.2, lineHeightEm: 1.6}),
  );
  expect(spaced.width - base.width).toBe((2 * 0.2 * 200) / 4);
  expect(spaced.height - base.height).toBe(20);
});

test.each(['left', 'right'])(
  '%s alignment lines up that edge of a short line',
  async align => {
    const payload = {
      text: 'H\nHHHH',
      align,
      revealUnit: 'line',
      staggerMs: 1000,
    };
    const firstLine = measureInk(await renderTitle(payload, {}, 900));
    const bothLines = measureInk(await renderTitle(payload, {}, 1900));
    expect(firstLine[align]).toBe(bothLines[align]);
    expect(firstLine.width).toBeLessThan(bothLines.width / 3);
  },
);

test('a word wider than the frame breaks instead of leaving it', async () => {
  const {left, right, height} = measureInk(
    await renderTitle({text: 'W'.repeat(16)}),
  );
  expect([left > 0, right < 270, height > 50]).toEqual([true, true, true]);
});

test('an outline grows outward by its thickness', async () => {
  const payload = {text: 'H', sizePt: 400};
  const face = measureInk(await renderTitle(payload));
  const outline = findRed(
    await renderTitle({...payload, outlineEm: 0.1, outlineColor: '#FF0000'}),
  );
  expect(Math.abs(face.left - outline.left - 10)).toBeLessThanOrEqual(1);
});

test('a shadow lies its distance below the words', async () => {
  const payload = {text: 'H', sizePt: 400};
  const face = measureInk(await renderTitle(payload));
  const shadow = findRed(
    await renderTitle({
      ...payload,
      shadowOpacity: 1,
      shadowBlurEm: 0,
      shadowOffsetEm: 0.2,
      shadowColor: '#FF0000',
    }),
  );
  expect(shadow.bottom - face.bottom).toBe(20);
});

test('a half-transparent, rotated plain text is mid grey and opens no layer', async () => {
  const saveLayer = jest.spyOn(JsiSkCanvas.prototype, 'saveLayer');
  const image = await renderTitle(
    {text: 'Plain', sizePt: 300},
    {opacity: 0.5, rotation: 30},
  );
  expect(findInk(image, 126).count).toBeGreaterThan(1000);
  expect(findInk(image, 129).count).toBe(0);
  expect(saveLayer).not.toHaveBeenCalled();
});

test('an outline does not show through a half-transparent face', async () => {
  const image = await renderTitle(
    {text: 'H', sizePt: 400, outlineEm: 0.1, outlineColor: '#FF0000'},
    {opacity: 0.5},
  );
  expect(findInk(image, 126).count).toBeGreaterThan(1000);
  expect(findInk(image, 129).count).toBe(0);
});

test('a new frame or colour shapes nothing', async () => {
  const payload = {presetId: 'decrypt', text: 'Shaped once'};
  const build = jest.spyOn(JsiSkParagraphBuilder.prototype, 'build');
  await renderTitle(payload);
  const shapingCount = build.mock.calls.length;
  for (const timeMs of [300, 900, 3900]) {
    await renderTitle({...payload, colors: ['#FF0000']}, {}, timeMs);
  }
  expect(shapingCount).toBeGreaterThan(0);
  expect(build).toHaveBeenCalledTimes(shapingCount);
});

test('a text measured before its font has loaded is laid out again afterwards', async () => {
  const project = buildTitleFilm({text: 'Early', fontFamily: 'Anton'});
  const freshApp = await createTestApp();
  getTextScene(project.lanes[0].clips[0].payload, {
    resources: freshApp.renderResources,
    frameSize: getFrameSize('1:1'),
  });
  expect((await prepareTitle(freshApp, project)).scene.bounds).toEqual(
    (await prepareTitle(app, project)).scene.bounds,
  );
});

test('an unknown preset, font and reveal unit draw as plain text', async () => {
  const unknown = await renderTitle({
    text: 'Hello',
    presetId: 'future',
    fontFamily: 'Future Sans',
    revealUnit: 'syllable',
  });
  expect(findInk(unknown).count).toBeGreaterThan(100);
  expect(getMaxError(unknown, await renderTitle({text: 'Hello'}))).toBe(0);
});

test.each(['', ' \n '])(
  'the blank text %j draws nothing, also with a preset',
  async text => {
    for (const presetId of [null, 'marquee']) {
      expect(findInk(await renderTitle({text, presetId}, {}, 2000)).count).toBe(
        0,
      );
    }
  },
);

test('changing the preset keeps the words and unknown fields, and drops the old look', () => {
  const project = buildTitleFilm({
    presetId: 'epic',
    text: 'Mine',
    sizePt: 50,
    extrusion: {depth: 3},
  });
  expect(
    changeTextPreset(project, 'title', 'noir').lanes[0].clips[0].payload,
  ).toEqual({presetId: 'noir', text: 'Mine', extrusion: {depth: 3}});
});

test.each(TEXT_FAMILIES.find(family => family.id === 'real3d').presets)(
  '$name shows thickness, and a resting camera changes nothing',
  async ({id, colors, template}) => {
    const sideNames = [template.under[0].color].flat();
    const project = buildTitleFilm({
      presetId: id,
      colors: Object.keys(colors).map(name =>
        sideNames.includes(name) ? '#FF0000' : '#FFFFFF',
      ),
    });
    const image = await app.renderImage(project, 2300);
    expect(findRed(image).count).toBeGreaterThan(0.08 * findInk(image).count);
    expect(
      getMeanError(await app.renderImage(addCamera(project), 2300), image),
    ).toBeLessThan(0.05);
  },
);

test('an orbiting camera sees the side of a solid that it moves toward', async () => {
  const project = buildTitleFilm({
    presetId: 'monument',
    text: 'I',
    colors: ['#FFFFFF', '#FF0000'],
  });
  async function getSideOffset(orbit) {
    const image = await app.renderImage(addCamera(project, {orbit}), 2000);
    const face = findPixels(image, ([, green]) => green > 200);
    const side = findRed(image);
    return (side.left + side.right - face.left - face.right) / 2;
  }
  // The solid is 180 px deep, so its middle shifts by about 90 × sin 40° = 58 px, or 5.8 here.
  expect(await getSideOffset(40)).toBeGreaterThan(3);
  expect(await getSideOffset(-40)).toBeLessThan(-3);
});
