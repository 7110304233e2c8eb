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
import {getOriginSeconds} from '../mediaInput';
import {withFileAccess, type FileAccess} from './fileAccess';
import {withLocalInput} from './localInput';

async function writeSoundTrack(
  input: Input,
  access: FileAccess,
): Promise<void> {
  access.truncate(0);
  if (!(await input.getPrimaryAudioTrack())) {
    return;
  }
  const originSeconds = await getOriginSeconds(input);

  function writeSample(sample: AudioSample): AudioSample {
    const bytes = new Uint8Array(sample.numberOfFrames * BYTES_PER_PCM_FRAME);
    sample.copyTo(bytes, {planeIndex: 0, format: 's16'});
    const position =
      Math.round((sample.timestamp - originSeconds) * SAMPLE_RATE) *
      BYTES_PER_PCM_FRAME;
    access.write(bytes.subarray(Math.max(0, -position)), {
      at: Math.max(0, position),
    });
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
}

export function extractPcm(
  path: string,
  pcmFile: FileSystemFileHandle,
): Promise<void> {
  return withLocalInput(path, input =>
    withFileAccess(pcmFile, 'readwrite', access =>
      writeSoundTrack(input, access),
    ),
  );
}
