import {expect, test} from '@jest/globals';
import {analyzeSound} from '@/services/sound/analyzeSound';
import {DRUM_PATTERNS, synthesizeDrums} from '../../dev/samples/drumPattern';
import {synthesizeSignal, synthesizeTone} from './signals';
import {createPcmSource} from '../../dev/samples/pcmSource';

const SECONDS = 12;
const OFFSET_MS = 337;

async function detectBeats(samples) {
  return (await analyzeSound(createPcmSource(samples))).beatTimesMs;
}

const drumCases = Object.keys(DRUM_PATTERNS).flatMap(name =>
  [70, 83, 96, 110, 128, 143, 157, 170].map(bpm => [name, bpm]),
);

test.each(drumCases)(
  'the beats of %s at %i BPM are found within 30 ms',
  async (name, bpm) => {
    const periodMs = 60_000 / bpm;
    const beatTimesMs = await detectBeats(
      synthesizeDrums(DRUM_PATTERNS[name], bpm, SECONDS, OFFSET_MS / 1000),
    );
    const beatIndexes = beatTimesMs.map(
      timeMs => (timeMs - OFFSET_MS) / periodMs,
    );
    expect(
      Math.max(
        ...beatIndexes.map(
          index => Math.abs(index - Math.round(index)) * periodMs,
        ),
      ),
    ).toBeLessThan(30);
    // A beat at either end may be cut off.
    expect(
      Math.abs(beatTimesMs.length - (SECONDS * 1000 - OFFSET_MS) / periodMs),
    ).toBeLessThan(2);
  },
);

test.each([41, 55, 440, 1001, 9000])(
  'a steady %i Hz tone has no beats',
  async frequency => {
    expect(await detectBeats(synthesizeTone(6, frequency, 0.7))).toEqual([]);
  },
);

test('silence has no beats', async () => {
  expect(await detectBeats(synthesizeSignal(6, () => 0))).toEqual([]);
});

test('steady noise has no beats', async () => {
  let seed = 7;
  expect(
    await detectBeats(
      synthesizeSignal(
        8,
        () => (seed = (seed * 48_271) % 2_147_483_647) / 2 ** 31 - 0.5,
      ),
    ),
  ).toEqual([]);
});
