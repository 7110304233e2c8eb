import {CHANNEL_COUNT, SAMPLE_RATE} from '@/engine/sound/pcmFormat';
import type {FilesPort} from '@/services/ports/storage';
import {createRange} from './frames';
import type {ContractContext} from './types';

const ONSET_LEVEL = 6000;
const MIN_SILENCE_FRAME_COUNT = SAMPLE_RATE / 20;

/** The clicks of the click fixtures: 128 beats a minute for four seconds. */
export const CLICK_TIMES_MS = createRange(9).map(beat => beat * 468.75);

export async function readChannel(
  files: FilesPort,
  pcmPath: string,
  channel = 0,
): Promise<Int16Array> {
  const bytes = await files.readBytes(pcmPath, 0, await files.getSize(pcmPath));
  return new Int16Array(
    bytes.buffer,
    bytes.byteOffset,
    bytes.length / 2,
  ).filter((_sample, index) => index % CHANNEL_COUNT === channel);
}

/** The times at which a sound starts after silence. */
export function findOnsetsMs(samples: Int16Array): number[] {
  const onsetsMs: number[] = [];
  let lastLoudIndex = -Infinity;
  samples.forEach((sample, index) => {
    if (Math.abs(sample) > ONSET_LEVEL) {
      if (index - lastLoudIndex > MIN_SILENCE_FRAME_COUNT) {
        onsetsMs.push((index * 1000) / SAMPLE_RATE);
      }
      lastLoudIndex = index;
    }
  });
  return onsetsMs;
}

/** Returns the path of the PCM file. */
export async function extractPcmFile(
  {audio}: ContractContext,
  path: string,
): Promise<string> {
  await audio.extractPcm(path, `${path}.pcm`);
  return `${path}.pcm`;
}

export async function extractOnsetsMs(
  context: ContractContext,
  path: string,
): Promise<number[]> {
  return findOnsetsMs(
    await readChannel(context.files, await extractPcmFile(context, path)),
  );
}

export function createTone(
  frequencyHz: number,
  frameCount: number,
): Uint8Array {
  const samples = new Int16Array(frameCount * CHANNEL_COUNT).map(
    (_sample, index) =>
      16_000 *
      Math.sin(
        (2 * Math.PI * frequencyHz * Math.floor(index / CHANNEL_COUNT)) /
          SAMPLE_RATE,
      ),
  );
  return new Uint8Array(samples.buffer);
}

/** Counts the rising zero crossings in the middle half of `samples`. */
export function measureFrequencyHz(samples: Int16Array): number {
  const middle = samples.subarray(samples.length / 4, (samples.length * 3) / 4);
  const crossings = middle.filter(
    (sample, index) => sample >= 0 && middle[index - 1] < 0,
  );
  return (crossings.length * SAMPLE_RATE) / middle.length;
}
