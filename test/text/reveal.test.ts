import {afterAll, beforeAll, expect, test} from '@jest/globals';
import {readFileSync} from 'node:fs';
import {splitClip} from '@/engine/edits/split';
import {trimClip} from '@/engine/edits/trim';
import {EMOJI_PATTERN, splitLetters} from '@/engine/text/graphemes';
import {findFittedStaggerMs} from '@/engine/text/scene/timing';
import {findPixels, getMaxError} from '../helpers/pixels';
import {createTestApp} from '../helpers/testApp';
import {buildTitleFilm, findInk, prepareTitle} from '../helpers/text';

const EMOJI_FONT_PATH =
  require.resolve('@expo-google-fonts/noto-color-emoji/400Regular/NotoColorEmoji_400Regular.ttf');
const STAGGER_MS = 300;
const {Segmenter} = Intl;

let app;

beforeAll(async () => {
  // Hermes has no Intl.Segmenter.
  delete Intl.Segmenter;
  const {fonts, gpu} = (await createTestApp()).ports;
  const loadData = async () =>
    gpu.skia.Data.fromBytes(readFileSync(EMOJI_FONT_PATH));
  app = await createTestApp({
    fonts: {
      ...fonts,
      fallbackFonts: [{family: 'Emoji', pattern: EMOJI_PATTERN, loadData}],
    },
  });
});

afterAll(() => {
  Intl.Segmenter = Segmenter;
});

function buildReveal(text, revealUnit, clipFields) {
  return buildTitleFilm({text, revealUnit, staggerMs: STAGGER_MS}, clipFields);
}

/** The picture at the end of each stagger step that changed it. */
async function renderSteps(project) {
  const steps = [];
  for (let step = 1; step <= 12; step++) {
    const image = await app.renderImage(project, step * STAGGER_MS - 1, {
      shortSide: 216,
    });
    if (steps.length === 0 || getMaxError(steps.at(-1), image) > 0) {
      steps.push(image);
    }
  }
  return steps;
}

test.each([
  ['letter', 'A B  C'],
  ['word', 'one two\nthree'],
  ['line', 'one two\n\nthree\nfour'],
])(
  'by %s, unit i starts exactly at clipStart + i × staggerMs',
  async (revealUnit, text) => {
    const project = buildReveal(text, revealUnit, {startFrame: 15});
    for (const index of [0, 1, 2]) {
      const [before, atStart, after] = await Promise.all(
        [-100, 0, 1].map(offsetMs =>
          app.renderImage(project, 500 + index * STAGGER_MS + offsetMs),
        ),
      );
      expect(getMaxError(before, atStart)).toBe(0);
      expect(getMaxError(atStart, after)).toBeGreaterThan(0);
    }
  },
);

test('a reveal by line follows the wrapped lines downward', async () => {
  const steps = await renderSteps(
    buildReveal('wonderful mountain landscape', 'line'),
  );
  const bottoms = steps.map(image => findInk(image).bottom);
  expect(bottoms).toHaveLength(3);
  expect(bottoms).toEqual([...bottoms].sort((a, b) => a - b));
});

test('a family, a flag and a toned thumb are one step each, in colour', async () => {
  const steps = await renderSteps(buildReveal('Go 👨‍👩‍👧‍👦🇯🇵👍🏽', 'letter'));
  const countRed = image =>
    findPixels(image, ([red, green]) => red > 150 && green < 60).count;
  expect(steps).toHaveLength(5);
  expect(countRed(steps[2])).toBe(0);
  expect(countRed(steps[3])).toBeGreaterThan(20);
});

test('Arabic by letter starts at the right and ends identical to the still text', async () => {
  const text = 'مرحبا بكم';
  const steps = await renderSteps(buildReveal(text, 'letter'));
  const [still] = await renderSteps(buildTitleFilm({text}));
  expect(steps).toHaveLength(8);
  expect(findInk(steps[0]).right).toBe(findInk(still).right);
  expect(findInk(steps[0]).left).toBeGreaterThan(still.width * 0.6);
  expect(getMaxError(steps[7], still)).toBe(0);
});

test('Arabic letters keep their joined forms while the reveal runs', async () => {
  const text = 'مرحبا بكم';
  const partial = (await renderSteps(buildReveal(text, 'letter')))[4];
  const [still] = await renderSteps(buildTitleFilm({text}));
  const {left} = findInk(partial);
  const firstWord = {
    ...still,
    data: still.data.map((value, offset) =>
      (offset >> 2) % still.width >= left - 1 ? value : 0,
    ),
  };
  expect(getMaxError(partial, firstWord)).toBeLessThan(72);
});

test('lam-alef and a letter with its accents are one letter each', () => {
  expect(splitLetters('سلام')).toEqual(['س', 'لا', 'م']);
  expect(splitLetters('e\u0301\u0323x')).toHaveLength(2);
});

test.each(['decrypt', 'zero-gravity', 'shatter', 'milestone'])(
  'a split changes no frame of %s',
  async presetId => {
    const whole = buildTitleFilm({presetId}, {seed: 7});
    const split = splitClip(
      splitClip(whole, 'title', 11, 'middle'),
      'middle',
      112,
      'tail',
    );
    for (const frame of [5, 10, 11, 20, 70, 111, 112, 117]) {
      const [expected, actual] = await Promise.all(
        [whole, split].map(project =>
          app.renderImage(project, (frame * 1000) / 30),
        ),
      );
      expect(getMaxError(actual, expected)).toBe(0);
    }
  },
);

test('the seed, and nothing drawn earlier, decides the jitter', async () => {
  const render = (seed, timeMs) =>
    app.renderImage(buildTitleFilm({presetId: 'ransom-note'}, {seed}), timeMs);
  const first = await render(1, 2000);
  expect(getMaxError(await render(2, 2000), first)).toBeGreaterThan(64);
  expect(getMaxError(await render(1, 2000), first)).toBe(0);
});

test('a trim moves the out phase to the new end and keeps its length', async () => {
  const original = buildTitleFilm({presetId: 'whirlpool'});
  const extended = trimClip(original, 'title', 'end', 180);
  const leaving = await app.renderImage(original, 3800);
  expect(getMaxError(await app.renderImage(extended, 5800), leaving)).toBe(0);
  expect(
    getMaxError(await app.renderImage(extended, 3800), leaving),
  ).toBeGreaterThan(64);
});

test('an overrunning reveal is offered the stagger that leaves a second of hold', async () => {
  async function findOffer(text) {
    const project = buildReveal(text, 'letter');
    const {scene} = await prepareTitle(app, project);
    return findFittedStaggerMs(scene.timing, project.lanes[0].clips[0], 30);
  }
  // 4,000 ms less the hold and the last letter's 160 ms fade, over 20 steps.
  expect(await findOffer('a'.repeat(21))).toBe((4000 - 1000 - 160) / 20);
  expect(await findOffer('short')).toBeNull();
});

test('a line does not wrap at a no-break space', async () => {
  const {scene} = await prepareTitle(
    app,
    buildTitleFilm({text: 'HH HH\u00A0HHHH', sizePt: 180}),
  );
  expect(scene.store.layout.lines.map(line => line.letters.length)).toEqual([
    2, 6,
  ]);
});
