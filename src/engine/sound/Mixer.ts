import type {Asset, Project} from '@/engine/film/model';
import {LOOK_AHEAD_SAMPLE_COUNT, Limiter} from './Limiter';
import {mixVoice} from './mixVoice';
import {CHANNEL_COUNT} from './pcmFormat';
import {limitToSource, listVoices, type Voice} from './voices';

/** An asset's decoded sound at one speed. */
export interface PcmSource {
  sampleCount: number;
  readSamples(firstSample: number, sampleCount: number): Promise<Int16Array>;
}

export type OpenPcmSource = (asset: Asset, speed: number) => Promise<PcmSource>;

/** The one mixer, for playback and export. It holds one block at a time. */
export class Mixer {
  private readonly limiter = new Limiter();

  constructor(
    private readonly openSource: OpenPcmSource,
    private nextSample: number,
  ) {}

  /** Mixes the next `sampleCount` samples of the film. One call at a time. */
  async mixNextBlock(
    project: Project,
    sampleCount: number,
  ): Promise<Int16Array> {
    const firstSample = this.nextSample;
    this.nextSample += sampleCount;
    const paddedCount =
      (Math.ceil(sampleCount / LOOK_AHEAD_SAMPLE_COUNT) + 1) *
      LOOK_AHEAD_SAMPLE_COUNT;
    const mix = new Int32Array(paddedCount * CHANNEL_COUNT);
    await Promise.all(
      listVoices(project, firstSample, firstSample + paddedCount).map(voice =>
        this.addVoice(mix, firstSample, voice),
      ),
    );
    return this.limiter
      .limitBlock(mix)
      .subarray(0, sampleCount * CHANNEL_COUNT);
  }

  private async addVoice(
    mix: Int32Array,
    mixFirstSample: number,
    fullVoice: Voice,
  ): Promise<void> {
    const source = await this.openSource(fullVoice.asset, fullVoice.clip.speed);
    const voice = limitToSource(fullVoice, source.sampleCount);
    const firstSample = Math.max(voice.startSample, mixFirstSample);
    const endSample = Math.min(
      voice.endSample,
      mixFirstSample + mix.length / CHANNEL_COUNT,
    );
    if (endSample > firstSample) {
      const samples = await source.readSamples(
        firstSample + voice.sourceOffset,
        endSample - firstSample,
      );
      mixVoice(
        mix.subarray((firstSample - mixFirstSample) * CHANNEL_COUNT),
        samples,
        voice,
        firstSample,
      );
    }
  }
}
