import type {SoundAnalysis} from '@/engine/sound/analysis';
import {findBeats} from '@/engine/sound/beats';
import {HOP_SAMPLE_COUNT, LevelMeter} from '@/engine/sound/LevelMeter';
import type {PcmSource} from '@/engine/sound/Mixer';
import {runInSlices} from '@/utils/runInSlices';

const BLOCK_SAMPLE_COUNT = 1000 * HOP_SAMPLE_COUNT;

/** Finds a sound's levels and beats, without holding the JS thread or the whole sound. */
export async function analyzeSound(source: PcmSource): Promise<SoundAnalysis> {
  const meter = new LevelMeter(source.sampleCount);
  for (
    let sample = 0;
    sample < source.sampleCount;
    sample += BLOCK_SAMPLE_COUNT
  ) {
    await runInSlices(
      meter.measureBlock(await source.readSamples(sample, BLOCK_SAMPLE_COUNT)),
    );
  }
  return {
    levels: meter.levels,
    beatTimesMs: await runInSlices(findBeats(meter.levels)),
  };
}
