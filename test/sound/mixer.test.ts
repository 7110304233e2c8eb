import {expect, test} from '@jest/globals';
import {insertTransition} from '@/engine/edits/addTransition';
import {splitClip} from '@/engine/edits/split';
import {Mixer} from '@/engine/sound/Mixer';
import {buildClip, buildLane, buildProject} from '../helpers/films';
import {SAMPLE_RATE, synthesizeSignal, synthesizeTone} from './signals';
import {createPcmSource} from '../../dev/samples/pcmSource';

const SAMPLES_BY_ASSET_ID = {
  high: synthesizeSignal(3, () => 0.4),
  low: synthesizeSignal(3, () => -0.2),
  short: synthesizeSignal(0.5, () => 0.4),
  /** Its value is a quarter of its time in seconds. */
  ramp: synthesizeSignal(3, time => time / 4),
  tone: synthesizeTone(3, 440, 0.8),
};
const ASSETS = Object.keys(SAMPLES_BY_ASSET_ID).map(id => ({
  id,
  type: 'sound',
  hash: id,
}));

function buildSound(assetId, fields = {}) {
  return buildClip(`${assetId}${fields.startFrame ?? ''}`, {
    kind: 'sound',
    assetId,
    frameCount: 60,
    ...fields,
  });
}

function buildSoundProject(layers) {
  return buildProject(layers, {assets: ASSETS});
}

/** The left channel of the first two seconds, from -1 to 1. */
async function mixProject(project, blockSampleCount = 9600) {
  const mixer = new Mixer(
    async asset => createPcmSource(SAMPLES_BY_ASSET_ID[asset.id]),
    0,
  );
  const values = [];
  while (values.length < 2 * SAMPLE_RATE) {
    (await mixer.mixNextBlock(project, blockSampleCount)).forEach(
      (value, index) => index % 2 === 0 && values.push(value / 32_767),
    );
  }
  return values;
}

async function getMixValue(layers, seconds) {
  return (await mixProject(buildSoundProject(layers)))[seconds * SAMPLE_RATE];
}

function getMaxStep(values) {
  return values.reduce(
    (max, value, index) =>
      Math.max(max, Math.abs(value - (values[index - 1] ?? 0))),
    0,
  );
}

const CUT_LANE = buildLane([
  buildSound('high', {frameCount: 30}),
  buildSound('low', {startFrame: 30, sourceInMs: 1000}),
]);

test('lanes add, each at its volume', async () => {
  expect(
    await getMixValue(
      [buildSound('high', {volume: 1.5}), buildSound('low', {volume: 0.5})],
      1,
    ),
  ).toBeCloseTo(0.5, 3);
});

test('a clip plays from its in point at its start', async () => {
  expect(
    await getMixValue(
      [buildSound('ramp', {startFrame: 15, sourceInMs: 1200})],
      1,
    ),
  ).toBeCloseTo(1.7 / 4, 4);
});

test('a muted clip is silent', async () => {
  expect(await getMixValue([buildSound('high', {muted: true})], 1)).toBe(0);
});

test('a hidden lane is silent', async () => {
  expect(
    await getMixValue([buildLane([buildSound('high')], {hidden: true})], 1),
  ).toBe(0);
});

test.each([0.2, 1.8])('a fade is a quarter sine at %f s', async seconds => {
  expect(
    await getMixValue(
      [buildSound('high', {fadeInMs: 600, fadeOutMs: 600})],
      seconds,
    ),
  ).toBeCloseTo(0.4 * Math.sin(Math.PI / 6), 3);
});

test('a transition cross-fades at equal power', async () => {
  const project = insertTransition(buildSoundProject([CUT_LANE]), {
    id: 't',
    leftClipId: 'high',
    rightClipId: 'low30',
    presetId: 'dissolve',
    frameCount: 30,
  });
  expect((await mixProject(project))[SAMPLE_RATE]).toBeCloseTo(
    (0.4 - 0.2) * Math.SQRT1_2,
    3,
  );
});

test('a cut does not click', async () => {
  expect(
    getMaxStep(await mixProject(buildSoundProject([CUT_LANE]))),
  ).toBeLessThan(0.005);
});

test('a sound that is shorter than its clip ends without a click', async () => {
  expect(
    getMaxStep(await mixProject(buildSoundProject([buildSound('short')]))),
  ).toBeLessThan(0.005);
});

test('the pieces of a split clip sound as the whole', async () => {
  const pieces = [
    buildSound('tone', {frameCount: 22}),
    buildSound('tone', {
      startFrame: 22,
      frameCount: 38,
      sourceInMs: 22_000 / 30,
    }),
  ];
  expect(
    (await mixProject(buildSoundProject([buildLane(pieces)]))).join(),
  ).toBe((await mixProject(buildSoundProject([buildSound('tone')]))).join());
});

test('a sum above full scale is turned down, not clipped', async () => {
  const values = await mixProject(
    buildSoundProject(['a', 'b', 'c'].map(id => buildSound('tone', {id}))),
  );
  const ceiling = 10 ** (-1 / 20);
  const errors = values
    .slice(4800, 48_000)
    .map((value, index) =>
      Math.abs(
        value -
          ceiling *
            Math.sin((2 * Math.PI * 440 * (index + 4800)) / SAMPLE_RATE),
      ),
    );
  expect(Math.max(...errors)).toBeLessThan(0.002);
});

test.each([
  ['in', 3, 0.2],
  ['out', 57, 1.8],
])(
  'a split inside a fade %s does not change it',
  async (_edge, frame, seconds) => {
    const whole = buildSoundProject([
      buildSound('high', {fadeInMs: 600, fadeOutMs: 600}),
    ]);
    const values = await mixProject(splitClip(whole, 'high', frame, 'right'));
    expect(values[seconds * SAMPLE_RATE]).toBeCloseTo(
      0.4 * Math.sin(Math.PI / 6),
      3,
    );
  },
);
