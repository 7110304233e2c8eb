import {afterEach, beforeAll, expect, jest, test} from '@jest/globals';
import {JsiSkCanvas} from '@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas';
import {TEXT_PRESETS} from '@/data/textPresets';
import {animateText} from '@/engine/text/animate/animateText';
import {drawTextFrame} from '@/engine/text/draw/drawTextFrame';
import {buildClip, buildKeyframes, buildProject} from '../helpers/films';
import {
  downscaleImage,
  findPixels,
  getColorDistance,
  getMaxError,
  getMeanError,
} from '../helpers/pixels';
import {createCpuSurface, readSurface} from '../helpers/skia';
import {createTestApp} from '../helpers/testApp';
import {
  animateEachLetter,
  buildTitleFilm,
  findInk,
  prepareTitle,
} from '../helpers/text';

const OUTLINED = {
  text: 'Zoom',
  sizePt: 240,
  outlineEm: 0.05,
  outlineColor: '#FF0000',
};
const ZOOM = {keyframes: buildKeyframes('scale', {0: 1.05, 120: 1.35})};

const TURN = {keyframes: buildKeyframes('rotation', {0: 0, 120: 720})};

let app;

beforeAll(async () => {
  app = await createTestApp();
});

afterEach(() => {
  jest.restoreAllMocks();
});

function buildTitle(id, fields) {
  return buildClip(id, {
    kind: 'text',
    frameCount: 120,
    payload: {...OUTLINED},
    ...fields,
  });
}

/** The title in the middle of its zoom, and the same title standing still at that size. */
async function renderZoomingAndStill(payload, fields, shortSide = 270) {
  const render = scaleFields =>
    app.renderImage(
      buildTitleFilm(payload, {rotation: 10, ...fields, ...scaleFields}),
      2000,
      {shortSide},
    );
  return [await render(ZOOM), await render({scale: 1.2})];
}

/** The glyph draws of the frame after the one at 2 s. */
async function countGlyphDraws(clips, shortSide = 108) {
  const project = buildProject(clips, {aspect: '1:1'});
  await app.renderImage(project, 2000, {shortSide});
  const drawGlyphs = jest.spyOn(JsiSkCanvas.prototype, 'drawGlyphs');
  await app.renderImage(project, 2033, {shortSide});
  return drawGlyphs.mock.calls.length;
}

test('in its hold, every preset looks as if each letter were animated', async () => {
  const resources = app.renderResources;
  const surface = createCpuSurface({width: 108, height: 108});
  const canvas = surface.getCanvas();
  canvas.concat([0.1, 0, 54, 0, 0.1, 54, 0, 0, 1]);
  function draw(frame, scene) {
    canvas.clear(resources.skia.Color('black'));
    resources.runInScope(() =>
      drawTextFrame(
        canvas,
        {...frame, prefersPicture: false, isInsidePicture: true},
        1,
        scene,
        resources,
      ),
    );
    return readSurface(surface);
  }

  const differingIds = [];
  for (const {id} of TEXT_PRESETS) {
    const {scene, context, planAt} = await prepareTitle(
      app,
      buildTitleFilm({presetId: id}, {seed: 5}),
    );
    const layer = planAt(2900);
    const actual = draw(animateText(scene, layer, context.frameSize, 0), scene);
    if (
      getMaxError(
        actual,
        draw(animateEachLetter(scene, layer, context), scene),
      ) > 2
    ) {
      differingIds.push(id);
    }
  }
  surface.dispose();
  expect(differingIds).toEqual([]);
});

test.each([
  ['a zoom', [buildTitle('a', ZOOM)]],
  ['a turn', [buildTitle('a', TURN)]],
  [
    'a dolly',
    [
      buildTitle('a'),
      buildClip('camera', {
        kind: 'camera',
        frameCount: 120,
        keyframes: buildKeyframes('dolly', {0: 100, 120: 300}),
      }),
    ],
  ],
])(
  '%s rasterises no letter of an outlined title again',
  async (_name, clips) => {
    expect(await countGlyphDraws(clips)).toBe(0);
  },
);

test('every preset looks the same while it turns as when it stands at that angle', async () => {
  const differingIds = [];
  for (const {id} of TEXT_PRESETS) {
    const render = async fields =>
      downscaleImage(
        await app.renderImage(buildTitleFilm({presetId: id}, fields), 2100, {
          shortSide: 216,
        }),
        6,
      );
    // Skia thickens the edges of small letters, and less so in an oversampled picture.
    if (getMaxError(await render(TURN), await render({rotation: 18})) > 36) {
      differingIds.push(id);
    }
  }
  expect(differingIds).toEqual([]);
});

test('moving rays blur no letter again', async () => {
  const payload = {presetId: 'god-rays', text: 'Rays'};
  // Four letters, each with a shade, an edge and a face, but none of its twelve rays.
  expect(await countGlyphDraws([buildTitle('a', {payload})])).toBe(4 * 3);
});

test('a fast zoom makes no picture', async () => {
  const keyframes = buildKeyframes('scale', {59: 1.02, 62: 1.38});
  // One call for the outline, and one for the face.
  expect(await countGlyphDraws([buildTitle('a', {keyframes})])).toBe(2);
});

test('pictures on screen are kept beyond the budget of the cache', async () => {
  // Each picture takes over 8 MB, of 24.
  const clips = ['a', 'b', 'c', 'd'].map(id =>
    buildTitle(id, {...ZOOM, payload: {...OUTLINED, text: 'WWW\nWWW\nWWW'}}),
  );
  expect(await countGlyphDraws(clips, 1080)).toBe(0);
});

test('a zooming title looks the same among other pictures, and after its own was evicted', async () => {
  const render = clips =>
    app.renderImage(buildProject(clips, {aspect: '1:1'}), 2000, {
      shortSide: 270,
    });
  const title = buildTitle('title', ZOOM);
  const expected = await render([title]);
  app.renderResources.trimCaches(0);
  // More than one page of the atlas holds.
  await render(
    Array.from({length: 26}, (_, index) =>
      buildTitle(`other${index}`, {
        ...ZOOM,
        payload: {...OUTLINED, text: `Way ${index}`},
      }),
    ),
  );
  expect(getMaxError(await render([title]), expected)).toBeLessThanOrEqual(2);
});

test.each([
  ['an outline', OUTLINED],
  ['a shadow', {...OUTLINED, shadowOpacity: 1, shadowColor: '#00FF00'}],
  ['swashes', {...OUTLINED, text: 'Ǻjfy', fontFamily: 'Pacifico'}],
  ['Arabic', {...OUTLINED, text: 'إِلَى غَدٍ'}],
  ['Thai', {...OUTLINED, text: 'ที่ปู่'}],
])(
  'a zooming title with %s covers what a still one does',
  async (_name, payload) => {
    const images = await renderZoomingAndStill(payload);
    const [actual, expected] = images.map(image => {
      const {left, top, right, bottom} = findInk(image);
      return [left, top, right, bottom];
    });
    expect(getColorDistance(actual, expected)).toBeLessThanOrEqual(1);
  },
);

test('a zooming title is as close to a supersampled one as a still title is', async () => {
  const [zooming, still] = await renderZoomingAndStill(OUTLINED);
  const [, large] = await renderZoomingAndStill(OUTLINED, {}, 1080);
  const expected = downscaleImage(large, 4);
  expect(getMeanError(zooming, expected)).toBeLessThanOrEqual(
    getMeanError(still, expected),
  );
});

test('a title that turns at scale 0 draws nothing', async () => {
  const project = buildTitleFilm(OUTLINED, {...TURN, scale: 0});
  expect(findInk(await app.renderImage(project, 2000)).count).toBe(0);
});

test('the edges of a zooming title are about as sharp as those of a still one', async () => {
  const [actual, expected] = (await renderZoomingAndStill(OUTLINED)).map(
    image => findPixels(image, ([, green]) => green > 25 && green < 230).count,
  );
  expect(actual / expected).toBeLessThan(1.15);
});

test('a shadow does not show through a half-transparent face, zooming or still', async () => {
  const images = await renderZoomingAndStill(
    {text: 'H', sizePt: 400, shadowOpacity: 1, shadowColor: '#FF0000'},
    {opacity: 0.5},
  );
  for (const image of images) {
    expect(findInk(image, 126).count).toBeGreaterThan(1000);
    expect(findInk(image, 129).count).toBe(0);
  }
});
