import type {PcmSource} from '@/engine/sound/Mixer';
import {CHANNEL_COUNT} from '@/engine/sound/pcmFormat';

export function createPcmSource(samples: Int16Array): PcmSource {
  return {
    sampleCount: samples.length / CHANNEL_COUNT,
    readSamples: async (firstSample, sampleCount) =>
      samples.subarray(
        firstSample * CHANNEL_COUNT,
        (firstSample + sampleCount) * CHANNEL_COUNT,
      ),
  };
}
