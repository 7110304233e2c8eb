import {
  AudioSample,
  AudioSampleSource,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
  StreamTarget,
} from 'mediabunny';
import {
  BYTES_PER_PCM_FRAME,
  CHANNEL_COUNT,
  SAMPLE_RATE,
} from '@/engine/sound/pcmFormat';
import {withInput} from './mediaInput';
import {openFile, openWritable} from './opfs';

const AAC_BITRATE = 192_000;
const WRITE_CHUNK_BYTE_COUNT = 256 * 1024;
const PCM_BYTES_PER_SECOND = SAMPLE_RATE * BYTES_PER_PCM_FRAME;

/** A part is read once, forward, so it needs no cache. */
const PART_SOURCE_OPTIONS = {maxCacheSize: 256 * 1024, useStreamReader: false};

export async function createMp4Output(path: string): Promise<Output> {
  return new Output({
    format: new Mp4OutputFormat(),
    target: new StreamTarget(await openWritable(path), {
      chunked: true,
      chunkSize: WRITE_CHUNK_BYTE_COUNT,
    }),
  });
}

async function copyVideoPackets(
  partPaths: string[],
  source: EncodedVideoPacketSource,
  signal: AbortSignal,
  addSoundUntil: (seconds: number) => Promise<void> | undefined,
): Promise<void> {
  let offsetSeconds = 0;
  for (const partPath of partPaths) {
    await withInput(
      partPath,
      async input => {
        const track = (await input.getPrimaryVideoTrack())!;
        const decoderConfig = (await track.getDecoderConfig())!;
        for await (const packet of new EncodedPacketSink(track).packets()) {
          signal.throwIfAborted();
          const timestamp = packet.timestamp + offsetSeconds;
          // The muxer holds in memory whatever one track has ahead of the other.
          await addSoundUntil(timestamp);
          await source.add(packet.clone({timestamp}), {decoderConfig});
        }
        offsetSeconds += await track.computeDuration();
      },
      PART_SOURCE_OPTIONS,
    );
  }
  source.close();
}

async function createAacSource(): Promise<AudioSampleSource> {
  const {registerAacEncoder} = await import('@mediabunny/aac-encoder');
  registerAacEncoder();
  return new AudioSampleSource({codec: 'aac', bitrate: AAC_BITRATE});
}

/** Returns a function that encodes the file, a second at a time, up to a time. */
async function createPcmFeeder(
  pcmPath: string,
  source: AudioSampleSource,
): Promise<(seconds: number) => Promise<void>> {
  const file = await openFile(pcmPath);
  let offset = 0;
  return async seconds => {
    while (offset < Math.min(file.size, (seconds + 1) * PCM_BYTES_PER_SECOND)) {
      const sample = new AudioSample({
        data: await file
          .slice(offset, offset + PCM_BYTES_PER_SECOND)
          .arrayBuffer(),
        format: 's16',
        numberOfChannels: CHANNEL_COUNT,
        sampleRate: SAMPLE_RATE,
        timestamp: offset / PCM_BYTES_PER_SECOND,
      });
      offset += PCM_BYTES_PER_SECOND;
      await source.add(sample).finally(() => sample.close());
    }
  };
}

export async function assembleParts(
  partPaths: string[],
  pcmPath: string | null,
  outputPath: string,
  signal: AbortSignal,
): Promise<void> {
  const codec = await withInput(partPaths[0], async input =>
    (await input.getPrimaryVideoTrack())?.getCodec(),
  );
  const videoSource = new EncodedVideoPacketSource(codec!);
  const audioSource = pcmPath === null ? null : await createAacSource();
  const output = await createMp4Output(outputPath);
  output.addVideoTrack(videoSource);
  if (audioSource) {
    output.addAudioTrack(audioSource);
  }
  try {
    await output.start();
    const addSoundUntil =
      audioSource && (await createPcmFeeder(pcmPath!, audioSource));
    await copyVideoPackets(partPaths, videoSource, signal, seconds =>
      addSoundUntil?.(seconds),
    );
    await addSoundUntil?.(Infinity);
    await output.finalize();
  } catch (error) {
    await output.cancel();
    throw error;
  }
}
