import {beforeAll, describe, expect, test} from '@jest/globals';
import {TRANSITION_PRESETS} from '@/data/transitions';
import {ASPECTS} from '@/engine/film/constants';
import {getOutputSize} from '@/engine/film/frameSize';
import {createTransitionPreview} from '@/services/render/sceneryPreviews';
import {listPairs} from '../helpers/catalog';
import {findPixels, getMaxError, getMeanError} from '../helpers/pixels';
import {createCpuSurface, readSurface} from '../helpers/skia';
import {createTestApp} from '../helpers/testApp';
import {addTransition, buildSequence, getTimeAtProgress} from './builders';

const SHORT_SIDES = {'9:16': 18, '16:9': 18, '1:1': 20, '4:5': 16};
/** The transition's last instant: at 1 the incoming clip has taken over. */
const END_PROGRESS = 0.99999;

/** A linear dissolve between the two landscapes moves by a mean of about 1 in 1% of its length. */
const MAX_END_STEP = 1.25;

let renderer;

beforeAll(async () => {
  const {renderResources} = await createTestApp();
  ({renderer} = createTransitionPreview(
    renderResources,
    TRANSITION_PRESETS[0],
  ));
});

/** As `getMeanError(a, b) >= minError` for opaque RGBA data. It stops early, because there are 11,175 pairs. */
function reachesMeanError(a, b, minError) {
  let remaining = minError * a.length * 0.75;
  for (let offset = 0; offset < a.length && remaining > 0; offset++) {
    remaining -=
      a[offset] > b[offset] ? a[offset] - b[offset] : b[offset] - a[offset];
  }
  return remaining <= 0;
}

function countVariantsByShader() {
  const counts = new Map();
  TRANSITION_PRESETS.forEach(({shader}) =>
    counts.set(shader, (counts.get(shader) ?? 0) + 1),
  );
  return [...counts.values()];
}

test('at least 90 transitions have a shader of their own', () => {
  expect(countVariantsByShader().length).toBeGreaterThanOrEqual(90);
});

test('no shader has more than four variants', () => {
  expect(Math.max(...countVariantsByShader())).toBeLessThanOrEqual(4);
});

describe.each(ASPECTS)('every transition in %s', aspect => {
  async function renderTransition(
    presetId,
    progress,
    {opacity = 1, background = '#000000'} = {},
  ) {
    const project = addTransition(
      buildSequence(
        [
          {id: 'night', opacity},
          {id: 'dawn', opacity},
        ],
        {aspect, background},
      ),
      {presetId},
    );
    const surface = createCpuSurface(
      getOutputSize(aspect, SHORT_SIDES[aspect]),
    );
    await renderer.render(project, getTimeAtProgress(progress), surface);
    const image = readSurface(surface);
    surface.dispose();
    return image;
  }

  /** The presets for which `measureError` exceeds `maxError`, each with its error. */
  async function listFailures(maxError, measureError) {
    const failures = [];
    for (const {id} of TRANSITION_PRESETS) {
      const error = await measureError(id);
      if (!(error <= maxError)) {
        failures.push(`${id}: ${error}`);
      }
    }
    return failures;
  }

  describe.each([
    ['outgoing', -1, 0, 0.01],
    ['incoming', 2, END_PROGRESS, 0.99],
  ])('at the %s end', (_name, plainProgress, endProgress, nearProgress) => {
    test('shows only that clip', async () => {
      const expected = await renderTransition('dissolve', plainProgress);
      expect(
        await listFailures(2, async id =>
          getMaxError(await renderTransition(id, endProgress), expected),
        ),
      ).toEqual([]);
    });

    test('does not jump', async () => {
      const expected = await renderTransition('dissolve', plainProgress);
      expect(
        await listFailures(MAX_END_STEP, async id =>
          getMeanError(await renderTransition(id, nearProgress), expected),
        ),
      ).toEqual([]);
    });
  });

  test('is nowhere more opaque than its inputs', async () => {
    // Inputs at 25% opacity move no channel of the background by more than 64.
    const countCoveredPixels = async id =>
      findPixels(
        await renderTransition(id, 0.45, {
          opacity: 0.25,
          background: '#FF00FF',
        }),
        ([red, green, blue]) => Math.min(red, blue) < 190 || green > 65,
      ).count;
    expect(await listFailures(0, countCoveredPixels)).toEqual([]);
  });

  test.each([0.3, 0.5, 0.7])(
    'differs from every other by a mean of 3/255 at progress %d',
    async progress => {
      const renders = [];
      for (const {id} of TRANSITION_PRESETS) {
        renders.push({id, image: await renderTransition(id, progress)});
      }
      const similarPairs = listPairs(renders)
        .filter(([a, b]) => !reachesMeanError(a.image.data, b.image.data, 3))
        .map(
          ([a, b]) =>
            `${a.id} and ${b.id}: ${getMeanError(a.image, b.image).toFixed(1)}`,
        );
      expect(similarPairs).toEqual([]);
    },
  );
});
