import {
  Conversion,
  NullTarget,
  Output,
  WavOutputFormat,
  type AudioSample,
  type Input,
} from 'mediabunny';
import {
  BYTES_PER_PCM_FRAME,
  CHANNEL_COUNT,
  SAMPLE_RATE,
} from '@/engine/sound/pcmFormat';
import type {AudioOutput, AudioPort} from '@/services/ports/media';
import {withPortErrors} from './errors';
import {getOriginSeconds, withInput} from './mediaInput';
import {openWritable} from './opfs';
import {stretchPcm} from './stretchPcm';

/** The time that the audio thread needs to pick up a newly scheduled buffer. */
const SCHEDULING_LEAD_SECONDS = 0.02;

const MAX_WRITE_BYTE_COUNT = 1_000_000;

async function writeSoundTrack(
  input: Input,
  writable: FileSystemWritableFileStream,
): Promise<void> {
  if (!(await input.getPrimaryAudioTrack())) {
    return;
  }
  const originSeconds = await getOriginSeconds(input);

  // Contiguous samples are written together, because each write is a round trip to the browser process.
  let chunks: Uint8Array<ArrayBuffer>[] = [];
  let startPosition = 0;
  let endPosition = 0;

  async function flushChunks(): Promise<void> {
    await writable.write({
      type: 'write',
      position: startPosition,
      data: new Blob(chunks),
    });
    chunks = [];
  }

  async function writeSample(sample: AudioSample): Promise<AudioSample> {
    const bytes = new Uint8Array(sample.numberOfFrames * BYTES_PER_PCM_FRAME);
    sample.copyTo(bytes, {planeIndex: 0, format: 's16'});
    const position =
      Math.round((sample.timestamp - originSeconds) * SAMPLE_RATE) *
      BYTES_PER_PCM_FRAME;
    if (
      position !== endPosition ||
      endPosition - startPosition > MAX_WRITE_BYTE_COUNT
    ) {
      await flushChunks();
      startPosition = Math.max(0, position);
    }
    chunks.push(bytes.subarray(Math.max(0, -position)));
    endPosition = Math.max(0, position + bytes.length);
    return sample;
  }

  const conversion = await Conversion.init({
    input,
    output: new Output({
      format: new WavOutputFormat(),
      target: new NullTarget(),
    }),
    tracks: 'primary',
    trim: {start: 0},
    video: {discard: true},
    audio: {
      sampleRate: SAMPLE_RATE,
      numberOfChannels: CHANNEL_COUNT,
      process: writeSample,
    },
  });
  await conversion.execute();
  await flushChunks();
}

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
  extractPcm: (path, pcmPath) =>
    withInput(path, async input => {
      const writable = await openWritable(pcmPath);
      await writeSoundTrack(input, writable).finally(() => writable.close());
    }),
});
