import {AudioSample, AudioSampleSource} from 'mediabunny';
import {
  BYTES_PER_PCM_FRAME,
  CHANNEL_COUNT,
  SAMPLE_RATE,
} from '@/engine/sound/pcmFormat';
import {writeMp4File} from './mediaOutput';
import {openFile} from '../opfs';

const AAC_BITRATE = 192_000;
const PCM_BYTES_PER_SECOND = SAMPLE_RATE * BYTES_PER_PCM_FRAME;

export async function encodeSound(
  pcmPath: string,
  soundFile: FileSystemFileHandle,
  signal: AbortSignal,
): Promise<void> {
  const {registerAacEncoder} = await import('@mediabunny/aac-encoder');
  registerAacEncoder();
  const file = await openFile(pcmPath);
  // The muxer keeps no sample table for a fragmented file.
  await writeMp4File(soundFile, {fastStart: 'fragmented'}, async output => {
    const source = new AudioSampleSource({codec: 'aac', bitrate: AAC_BITRATE});
    output.addAudioTrack(source);
    await output.start();
    for (let offset = 0; offset < file.size; offset += PCM_BYTES_PER_SECOND) {
      signal.throwIfAborted();
      const sample = new AudioSample({
        data: await file
          .slice(offset, offset + PCM_BYTES_PER_SECOND)
          .arrayBuffer(),
        format: 's16',
        numberOfChannels: CHANNEL_COUNT,
        sampleRate: SAMPLE_RATE,
        timestamp: offset / PCM_BYTES_PER_SECOND,
      });
      await source.add(sample).finally(() => sample.close());
    }
  });
}
