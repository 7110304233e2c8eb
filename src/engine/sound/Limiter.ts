import {CHANNEL_COUNT} from './pcmFormat';

/** The limiter looks this far ahead, and moves its gain linearly over as many samples: 5 ms. */
export const LOOK_AHEAD_SAMPLE_COUNT = 240;

const CHUNK_LENGTH = LOOK_AHEAD_SAMPLE_COUNT * CHANNEL_COUNT;
/** -1 dBFS, which leaves room for the overshoot of AAC. */
const CEILING = 29_204;
/** The gain recovers by this factor per chunk: 6 dB in about 0.4 s. */
const RELEASE_FACTOR = 1.008;

/** The largest gain at which the chunk at `offset` stays under the ceiling. */
function getSafeGain(mix: Int32Array, offset: number): number {
  let max = CEILING;
  let min = -CEILING;
  for (let index = offset, end = offset + CHUNK_LENGTH; index < end; index++) {
    const value = mix[index];
    if (value > max) {
      max = value;
    } else if (value < min) {
      min = value;
    }
  }
  return CEILING / Math.max(max, -min);
}

function scaleChunk(
  mix: Int32Array,
  offset: number,
  startGain: number,
  endGain: number,
): void {
  const gainStep = (endGain - startGain) / LOOK_AHEAD_SAMPLE_COUNT;
  for (
    let index = offset, end = offset + CHUNK_LENGTH, gain = startGain;
    index < end;
    index += CHANNEL_COUNT, gain += gainStep
  ) {
    mix[index] *= gain;
    mix[index + 1] *= gain;
  }
}

/** Turns a sum that is too loud down smoothly, so that it never clips. It is given consecutive blocks. */
export class Limiter {
  private gain = 1;

  /** `mix` holds whole chunks. Its last is only looked at, and starts the next block. */
  limitBlock(mix: Int32Array): Int16Array {
    const outputLength = mix.length - CHUNK_LENGTH;
    let safeGain = getSafeGain(mix, 0);
    for (let offset = 0; offset < outputLength; offset += CHUNK_LENGTH) {
      const nextSafeGain = getSafeGain(mix, offset + CHUNK_LENGTH);
      const startGain = Math.min(this.gain, safeGain);
      this.gain = Math.min(startGain * RELEASE_FACTOR, safeGain, nextSafeGain);
      if (startGain < 1 || this.gain < 1) {
        scaleChunk(mix, offset, startGain, this.gain);
      }
      safeGain = nextSafeGain;
    }
    return new Int16Array(mix.subarray(0, outputLength));
  }
}
