import {beforeAll, expect, test} from '@jest/globals';
import {FILM_FONTS} from '@/data/fonts';
import {TEXT_FAMILIES, TEXT_PRESETS} from '@/data/textPresets';
import {ASPECTS} from '@/engine/film/constants';
import {textPainter} from '@/engine/render/layers/textPainter';
import {drawTextFrame} from '@/engine/text/draw/drawTextFrame';
import {getTemplate} from '@/engine/text/presets';
import {getOutStartMs} from '@/engine/text/scene/timing';
import {getMaxError} from '../helpers/pixels';
import {readSurface} from '../helpers/skia';
import {createTestApp} from '../helpers/testApp';
import {
  TITLE_MS,
  animateEachLetter,
  buildTitleFilm,
  findInk,
  prepareTitle,
} from '../helpers/text';

const SIXTY_LETTERS =
  'The quick brown fox jumps over the lazy dog and runs back into the forest.';
const FIT_TEXTS = ['Hello', 'First line\nSecond line\nThird', SIXTY_LETTERS];
const MOMENTS_MS = [150, 400, 800, 2300, 3850];
const MAGENTA = Float32Array.of(1, 0, 1, 1);

let app;

beforeAll(async () => {
  app = await createTestApp();
});

/** The messages that `findFaults` returns for any preset, each under the preset's id. */
async function collectFaults(findFaults) {
  const faults = [];
  for (const preset of TEXT_PRESETS) {
    const messages = [await findFaults(preset)].flat().filter(Boolean);
    if (messages.length > 0) {
      faults.push(`${preset.id}: ${messages.join('; ')}`);
    }
  }
  return faults;
}

function listHoldTimes({timing}, count) {
  const lengthMs = getOutStartMs(timing, TITLE_MS) - timing.inEndMs;
  return Array.from(
    {length: count},
    (_, index) => timing.inEndMs + (lengthMs * index) / (count - 1),
  );
}

/** How far `bounds` reach past the frame, in project pixels. */
function getOverhang({x, y, width, height}, frameSize) {
  return Math.max(
    Math.max(-x, x + width) - frameSize.width / 2,
    Math.max(-y, y + height) - frameSize.height / 2,
  );
}

/** The centres of the outermost inked pixels, in the layer's plane. Null for a black image. */
function toLayerBounds(image, threshold, pixelsPerUnit) {
  const {count, left, top, right, bottom} = findInk(image, threshold);
  return count === 0
    ? null
    : {
        x: (left + 0.5 - image.width / 2) / pixelsPerUnit,
        y: (top + 0.5 - image.height / 2) / pixelsPerUnit,
        width: (right - left - 1) / pixelsPerUnit,
        height: (bottom - top - 1) / pixelsPerUnit,
      };
}

test('the catalogue holds 128 presets in 11 families', () => {
  expect(
    Object.fromEntries(
      TEXT_FAMILIES.map(({name, presets}) => [name, presets.length]),
    ),
  ).toEqual({
    'Titles for films': 12,
    'Camera and depth': 12,
    'Real 3D': 12,
    'Editorial and luxury': 12,
    'Brutal and Swiss': 12,
    'Retro and handmade': 12,
    Kinetic: 12,
    'Social and captions': 11,
    'Lower thirds': 11,
    'Glitch and tech': 11,
    'Light and neon': 11,
  });
  expect(new Set(TEXT_PRESETS.map(preset => preset.id)).size).toBe(128);
  expect(new Set(TEXT_PRESETS.map(preset => preset.name)).size).toBe(128);
});

test('every preset uses only bundled fonts', async () => {
  const families = FILM_FONTS.map(font => font.family);
  const faults = await collectFaults(preset =>
    [
      preset.props.fontFamily,
      getTemplate(preset).layout.subtitle?.fontFamily,
    ].filter(family => !families.includes(family)),
  );
  expect(faults).toEqual([]);
});

test('every preset holds for a second inside the frame, in four ratios, with one word, three lines and 60 letters', async () => {
  const clipScale = 0.8;
  const shortSide = 90;
  const faults = await collectFaults(async ({id}) => {
    const messages = [];
    for (const aspect of ASPECTS) {
      for (const text of FIT_TEXTS) {
        const project = buildTitleFilm(
          {presetId: id, text, colors: Array(5).fill('#FFFFFF')},
          {scale: clipScale},
          {aspect},
        );
        const {scene, context, planAt} = await prepareTitle(app, project);
        const timesMs = listHoldTimes(scene, 4);
        if (timesMs[3] - timesMs[0] < 1000) {
          return `holds "${text.slice(0, 5)}" for ${timesMs[3] - timesMs[0]} ms`;
        }
        // The ink bounds include faint glow, so pixels decide at the moment when they reach farthest.
        const overhangs = timesMs.map(timeMs =>
          getOverhang(
            textPainter.getInkBounds(planAt(timeMs), context),
            context.frameSize,
          ),
        );
        if (Math.max(...overhangs) > 0) {
          const image = await app.renderImage(
            project,
            timesMs[overhangs.indexOf(Math.max(...overhangs))],
            {shortSide},
          );
          const overhang = getOverhang(
            toLayerBounds(image, 48, (clipScale * shortSide) / 1080),
            context.frameSize,
          );
          messages.push(
            overhang > 0 && `${aspect} "${text.slice(0, 5)}" by ${overhang} px`,
          );
        }
      }
    }
    app.renderResources.trimCaches();
    return messages;
  });
  expect(faults).toEqual([]);
});

test('every preset shows all its words sharp and unhidden during the hold', async () => {
  const surface = app.ports.gpu.createSurface({width: 240, height: 240});
  const resources = app.renderResources;

  /** How magenta each pixel is, with the title enlarged to fill the surface. */
  function drawCoverage(ops, opacity, scene) {
    const {x, y, width, height} = scene.store.layout.ink;
    const scale = 200 / Math.max(width, height);
    const canvas = surface.getCanvas();
    canvas.clear(Float32Array.of(0, 0, 0, 1));
    canvas.save();
    canvas.concat([
      scale,
      0,
      120 - (x + width / 2) * scale,
      0,
      scale,
      120 - (y + height / 2) * scale,
      0,
      0,
      1,
    ]);
    resources.runInScope(() =>
      drawTextFrame(canvas, {ops, opacity}, 1, scene, resources),
    );
    canvas.restore();
    const {data} = readSurface(surface);
    const coverage = new Int16Array(data.length / 4);
    for (let index = 0; index < coverage.length; index++) {
      coverage[index] = data[4 * index + 2] - data[4 * index + 1];
    }
    return coverage;
  }

  const faults = await collectFaults(async ({id}) => {
    const {scene, context, planAt} = await prepareTitle(
      app,
      buildTitleFilm({presetId: id}),
    );
    return listHoldTimes(scene, 3).map(timeMs => {
      const frame = animateEachLetter(scene, planAt(timeMs), context);
      const faces = frame.ops
        .filter(op => op.isFace)
        .map(op => ({...op, color: MAGENTA, gradient: null}));
      if (
        !scene.pieces.every(
          (piece, index) => faces[index]?.content === piece.glyphs,
        )
      ) {
        return `letters are missing at ${timeMs} ms`;
      }
      const frontShapes = frame.ops.filter(op => op.content.template?.front);
      const actual = drawCoverage(
        [...faces, ...frontShapes],
        frame.opacity,
        scene,
      );
      const unclipped = faces.map(op => ({
        ...op,
        opacity: 1,
        blurSigma: 0,
        clips: op.clips.filter(clip => !clip.isAntiAliased),
      }));
      let expectedSum = 0;
      let lostSum = 0;
      drawCoverage(unclipped, 1, scene).forEach((expected, index) => {
        expectedSum += expected;
        lostSum += actual[index] < 0.6 * expected ? expected : 0;
      });
      return (
        !(lostSum < 0.08 * expectedSum) &&
        `${lostSum / expectedSum} of the ink is lost at ${timeMs} ms`
      );
    });
  });
  surface.dispose();
  expect(faults).toEqual([]);
});

test('every preset moves, stays inside its ink bounds, and has left when its out phase ends', async () => {
  const shortSide = 108;
  const faults = await collectFaults(async ({id}) => {
    const project = buildTitleFilm(
      {presetId: id},
      {frameCount: 150, contentDurationMs: TITLE_MS},
    );
    const {context, planAt} = await prepareTitle(app, project);
    const images = [];
    const messages = [];
    for (const timeMs of [250, 2300, TITLE_MS]) {
      images.push(await app.renderImage(project, timeMs, {shortSide}));
      const ink = toLayerBounds(images.at(-1), 2, shortSide / 1080);
      const bounds = textPainter.getInkBounds(planAt(timeMs), context);
      const centered = ink && {
        ...ink,
        x: ink.x - bounds.x - bounds.width / 2,
        y: ink.y - bounds.y - bounds.height / 2,
      };
      messages.push(
        ink &&
          getOverhang(centered, bounds) > 0 &&
          `exceeds its bounds at ${timeMs} ms`,
      );
    }
    return [
      ...messages,
      getMaxError(images[0], images[1]) < 64 && 'does not move',
      findInk(images[2]).count > 0 && 'does not leave',
    ];
  });
  expect(faults).toEqual([]);
});

test('every colour slot of every preset is drawn', async () => {
  const faults = await collectFaults(async ({id, colors}) => {
    const names = Object.keys(colors);
    const project = buildTitleFilm({presetId: id});
    const listPaints = async film => {
      const {scene, context, planAt} = await prepareTitle(app, film);
      return [...MOMENTS_MS, 1400]
        .flatMap(
          timeMs => animateEachLetter(scene, planAt(timeMs), context).ops,
        )
        .map(op => op.gradient?.colors ?? op.color)
        .join();
    };
    const original = await listPaints(project);
    const unused = [];
    for (const name of names) {
      const recolored = buildTitleFilm({
        presetId: id,
        colors: Object.values({...colors, [name]: '#123456'}),
      });
      unused.push((await listPaints(recolored)) === original && name);
    }
    return unused;
  });
  expect(faults).toEqual([]);
});

test('with equal words, font, size and colours, any two presets differ in a fifth of their inked pixels', async () => {
  const signatures = [];
  for (const {id} of TEXT_PRESETS) {
    const project = buildTitleFilm({
      presetId: id,
      text: 'NEW TITLE',
      fontFamily: 'Inter',
      sizePt: 130,
      colors: Array(5).fill('#FFFFFF'),
    });
    const signature = new Uint8Array(MOMENTS_MS.length * 64 * 64);
    for (const [index, timeMs] of MOMENTS_MS.entries()) {
      const {data} = await app.renderImage(project, timeMs, {shortSide: 64});
      signature.set(
        data.filter((_, offset) => offset % 4 === 1),
        index * 64 * 64,
      );
    }
    signatures.push(signature);
  }
  function getDifferingShare(a, b) {
    let inkedCount = 0;
    let differingCount = 0;
    for (let index = 0; index < a.length; index++) {
      if (a[index] > 24 || b[index] > 24) {
        inkedCount++;
        differingCount +=
          a[index] - b[index] > 64 || b[index] - a[index] > 64 ? 1 : 0;
      }
    }
    return differingCount / inkedCount;
  }
  const faults = await collectFaults(preset => {
    const index = TEXT_PRESETS.indexOf(preset);
    return TEXT_PRESETS.slice(0, index).map(
      ({id}, other) =>
        !(getDifferingShare(signatures[index], signatures[other]) >= 0.2) && id,
    );
  });
  expect(faults).toEqual([]);
});

test('a clip that names only a preset and its words takes everything else from the preset', async () => {
  const preset = TEXT_PRESETS.find(({id}) => id === 'groovy');
  const [implicit, explicit] = await Promise.all(
    [{}, {...preset.props, colors: Object.values(preset.colors)}].map(fields =>
      app.renderImage(
        buildTitleFilm({...fields, presetId: preset.id, text: 'Hello'}),
        400,
      ),
    ),
  );
  expect(findInk(implicit).count).toBeGreaterThan(100);
  expect(getMaxError(implicit, explicit)).toBe(0);
});
