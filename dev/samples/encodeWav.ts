import {
  AudioSample,
  AudioSampleSource,
  BufferTarget,
  Output,
  WavOutputFormat,
} from 'mediabunny';
import {CHANNEL_COUNT, SAMPLE_RATE} from '@/engine/sound/pcmFormat';

/** `data` is in the app's PCM format. */
export async function encodeWav(data: Int16Array): Promise<Blob> {
  const output = new Output({
    format: new WavOutputFormat(),
    target: new BufferTarget(),
  });
  const source = new AudioSampleSource({codec: 'pcm-s16'});
  const sample = new AudioSample({
    data,
    format: 's16',
    numberOfChannels: CHANNEL_COUNT,
    sampleRate: SAMPLE_RATE,
    timestamp: 0,
  });
  output.addAudioTrack(source);
  await output.start();
  await source.add(sample);
  sample.close();
  await output.finalize();
  return new Blob([output.target.buffer!]);
}
