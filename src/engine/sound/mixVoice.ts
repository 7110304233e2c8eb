import {CHANNEL_COUNT} from './pcmFormat';
import {findNextRampSample, getVoiceGain, type Voice} from './voices';

// Gains are fixed-point, because an interpreter runs small integers much faster than doubles.

const GAIN_BITS = 13;
/** Extra precision for a gain that is stepped once per sample. */
const STEP_BITS = 8;
const MAX_GAIN = 4;
/** A ramp is linear between points that are this many samples apart. */
const RAMP_SEGMENT_SAMPLE_COUNT = 72;

function getFixedGain(voice: Voice, sample: number): number {
  return Math.round(
    Math.min(getVoiceGain(voice, sample), MAX_GAIN) *
      2 ** (GAIN_BITS + STEP_BITS),
  );
}

function addAtConstantGain(
  mix: Int32Array,
  source: Int16Array,
  gain: number,
): void {
  const valueCount = source.length;
  for (let index = 0; index < valueCount; index++) {
    mix[index] += (source[index] * gain) >> GAIN_BITS;
  }
}

function addAtRampedGain(
  mix: Int32Array,
  source: Int16Array,
  startGain: number,
  endGain: number,
): void {
  const valueCount = source.length;
  const gainStep = (((endGain - startGain) * CHANNEL_COUNT) / valueCount) | 0;
  for (
    let index = 0, fineGain = startGain;
    index < valueCount;
    index += CHANNEL_COUNT, fineGain += gainStep
  ) {
    const gain = fineGain >> STEP_BITS;
    mix[index] += (source[index] * gain) >> GAIN_BITS;
    mix[index + 1] += (source[index + 1] * gain) >> GAIN_BITS;
  }
}

/** Adds `source` to `mix` at the voice's gain. Both are interleaved and start at film sample `firstSample`. */
export function mixVoice(
  mix: Int32Array,
  source: Int16Array,
  voice: Voice,
  firstSample: number,
): void {
  const endSample = firstSample + source.length / CHANNEL_COUNT;
  for (let sample = firstSample; sample < endSample;) {
    const nextRampSample = findNextRampSample(voice, sample);
    const isRamping = nextRampSample === sample;
    const segmentEnd = Math.min(
      endSample,
      isRamping ? sample + RAMP_SEGMENT_SAMPLE_COUNT : nextRampSample,
    );
    const offset = (sample - firstSample) * CHANNEL_COUNT;
    const segment = source.subarray(
      offset,
      (segmentEnd - firstSample) * CHANNEL_COUNT,
    );
    if (isRamping) {
      addAtRampedGain(
        mix.subarray(offset),
        segment,
        getFixedGain(voice, sample),
        getFixedGain(voice, segmentEnd),
      );
    } else {
      addAtConstantGain(
        mix.subarray(offset),
        segment,
        getFixedGain(voice, sample) >> STEP_BITS,
      );
    }
    sample = segmentEnd;
  }
}
