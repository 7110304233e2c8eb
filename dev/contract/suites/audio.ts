import {
  BYTES_PER_PCM_FRAME,
  CHANNEL_COUNT,
  SAMPLE_RATE,
} from '@/engine/sound/pcmFormat';
import type {AudioOutput} from '@/services/ports/media';
import {assertEqual, assertNear} from '../assertions';
import type {FixtureName} from '../fixturePaths';
import {
  CLICK_TIMES_MS,
  createTone,
  extractOnsetsMs,
  extractPcmFile,
  findOnsetsMs,
  measureFrequencyHz,
  readChannel,
} from '../samples';
import type {ContractSuite, ContractTest} from '../types';

const SPEEDS = [0.25, 0.7, 1, 2, 4];
const BLOCK_US = 100_000;
const PLAYBACK_TIMEOUT_MS = 10_000;

function expectOnsets(name: FixtureName, expectedMs: number[]): ContractTest {
  return async context =>
    assertNear(
      await extractOnsetsMs(context, await context.loadFixture(name)),
      expectedMs,
      2,
    );
}

function waitForMs(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/** Enqueues one block of silence, and returns the clock some time after it has run out. */
async function playBlock(output: AudioOutput): Promise<number> {
  const endUs = output.getPlayedUs() + BLOCK_US;
  const deadlineMs = Date.now() + PLAYBACK_TIMEOUT_MS;
  output.enqueueSamples(
    new Int16Array((BLOCK_US * SAMPLE_RATE * CHANNEL_COUNT) / 1e6),
  );
  while (output.getPlayedUs() < endUs && Date.now() < deadlineMs) {
    await waitForMs(10);
  }
  await waitForMs(100);
  return output.getPlayedUs();
}

export const audioSuite: ContractSuite = {
  async 'a sound probes with its duration'({decoder, loadFixture}) {
    const {type, width, durationUs, hasAudio} = await decoder.probeMedia(
      await loadFixture('click.wav'),
    );
    assertEqual(
      [type, width, durationUs, hasAudio],
      ['sound', 0, 4_000_000, true],
    );
  },

  'WAV keeps its times': expectOnsets('click.wav', CLICK_TIMES_MS),
  'AAC at 22.05 kHz loses its priming': expectOnsets(
    'click-22k.m4a',
    CLICK_TIMES_MS,
  ),
  "a video's sound at 44.1 kHz is in step": expectOnsets(
    'variable-rate.mp4',
    [0, 1000, 2000, 3000, 4000, 5000],
  ),
  'an edit list hides samples': expectOnsets('trimmed.mp4', [500, 1500]),
  'sound before the first frame is dropped': expectOnsets(
    'late-picture.mp4',
    [500, 1500],
  ),
  'silence precedes a late sound': expectOnsets('late-sound.mp4', [500, 1500]),

  async 'MP3 keeps its intervals'(context) {
    const onsetsMs = await extractOnsetsMs(
      context,
      await context.loadFixture('click.mp3'),
    );
    assertNear(
      onsetsMs.map(timeMs => timeMs - onsetsMs[0]),
      CLICK_TIMES_MS,
      2,
    );
  },

  async 'mono reaches the right channel too'(context) {
    const pcmPath = await extractPcmFile(
      context,
      await context.loadFixture('click.wav'),
    );
    assertNear(
      findOnsetsMs(await readChannel(context.files, pcmPath, 1)),
      CLICK_TIMES_MS,
      2,
    );
  },

  async 'a resampled tone has no discontinuity'(context) {
    const pcmPath = await extractPcmFile(
      context,
      await context.loadFixture('long-sound.mp4'),
    );
    const tone = (await readChannel(context.files, pcmPath)).subarray(
      SAMPLE_RATE / 2,
      3 * SAMPLE_RATE,
    );
    // The fixture's 440 Hz sine moves by at most 240 per sample.
    assertEqual(
      tone.filter((sample, index) => Math.abs(sample - tone[index - 1]) > 400)
        .length,
      0,
    );
    assertNear([measureFrequencyHz(tone)], [440], 1);
  },

  async 'a video with no sound gives an empty file'(context) {
    const pcmPath = await extractPcmFile(
      context,
      await context.loadFixture('rot90.mp4'),
    );
    assertEqual(await context.files.getSize(pcmPath), 0);
  },

  async 'a stretched sound has the exact length'({audio, files, directory}) {
    for (const frameCount of [0, 10_001]) {
      const inputPath = `${directory}/${frameCount}.pcm`;
      await files.appendBytes(inputPath, createTone(440, frameCount));
      for (const speed of SPEEDS) {
        await audio.stretchPcm(inputPath, `${directory}/output.pcm`, speed);
        assertEqual(
          await files.getSize(`${directory}/output.pcm`),
          Math.round(frameCount / speed) * BYTES_PER_PCM_FRAME,
        );
      }
    }
  },

  async 'a stretched sound keeps its pitch'({audio, files, directory}) {
    await files.appendBytes(
      `${directory}/tone.pcm`,
      createTone(440, 2 * SAMPLE_RATE),
    );
    for (const speed of SPEEDS) {
      await audio.stretchPcm(
        `${directory}/tone.pcm`,
        `${directory}/output.pcm`,
        speed,
      );
      assertNear(
        [
          measureFrequencyHz(
            await readChannel(files, `${directory}/output.pcm`),
          ),
        ],
        [440],
        5,
      );
    }
  },

  async 'a stretched sound stays in step'(context) {
    const {audio, files, directory} = context;
    const pcmPath = await extractPcmFile(
      context,
      await context.loadFixture('variable-rate.mp4'),
    );
    for (const speed of [0.5, 1.5]) {
      await audio.stretchPcm(pcmPath, `${directory}/output.pcm`, speed);
      const expectedMs = [0, 1, 2, 3, 4, 5].map(
        second => (second * 1000) / speed,
      );
      assertNear(
        findOnsetsMs(await readChannel(files, `${directory}/output.pcm`)),
        expectedMs,
        30,
      );
    }
  },

  async "the output's clock stands still during an underrun"({audio}) {
    const output = audio.openOutput();
    try {
      const timesUs = [
        output.getPlayedUs(),
        await playBlock(output),
        await playBlock(output),
      ];
      assertNear(timesUs, [0, BLOCK_US, 2 * BLOCK_US], 1000);
    } finally {
      output.close();
    }
  },
};
