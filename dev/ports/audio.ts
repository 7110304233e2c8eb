import {CHANNEL_COUNT, SAMPLE_RATE} from '@/engine/sound/pcmFormat';
import type {AudioOutput, AudioPort} from '@/services/ports/media';
import {withPortErrors} from './errors';
import {mediaWorker} from './mediaWorker';
import {getWritableFileHandle} from './opfs';
import {stretchPcm} from './stretchPcm';

/** The time that the audio thread needs to pick up a newly scheduled buffer. */
const SCHEDULING_LEAD_SECONDS = 0.02;

function openOutput(): AudioOutput {
  const context = new AudioContext({sampleRate: SAMPLE_RATE});
  let enqueuedSeconds = 0;
  /** The context time at which the last enqueued sample ends. */
  let endTime = 0;
  let playedSeconds = 0;
  return {
    enqueueSamples(samples) {
      const buffer = context.createBuffer(
        CHANNEL_COUNT,
        samples.length / CHANNEL_COUNT,
        SAMPLE_RATE,
      );
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const channelData = buffer.getChannelData(channel);
        for (let index = 0; index < channelData.length; index++) {
          channelData[index] = samples[index * CHANNEL_COUNT + channel] / 32768;
        }
      }
      const node = new AudioBufferSourceNode(context, {buffer});
      node.connect(context.destination);
      const startTime =
        endTime > context.currentTime
          ? endTime
          : context.currentTime + SCHEDULING_LEAD_SECONDS;
      node.start(startTime);
      endTime = startTime + buffer.duration;
      enqueuedSeconds += buffer.duration;
    },
    getPlayedUs() {
      playedSeconds = Math.max(
        playedSeconds,
        enqueuedSeconds - Math.max(0, endTime - context.currentTime),
      );
      return Math.round(playedSeconds * 1e6);
    },
    close() {
      context.close();
    },
  };
}

export const audio = withPortErrors<AudioPort>({
  openOutput,
  stretchPcm,
  extractPcm: async (path, pcmPath) =>
    mediaWorker.extractPcm(path, await getWritableFileHandle(pcmPath)),
});
