import type {SkSurface} from '@shopify/react-native-skia';
import {VideoSample, VideoSampleSource, canEncodeVideo} from 'mediabunny';
import type {
  EncoderPort,
  PartWriter,
  VideoFormat,
} from '@/services/ports/media';
import {PortError} from '@/services/ports/PortError';
import {simulation} from '../simulation';
import {assembleParts, createMp4Output} from './assembleParts';
import {withPortErrors} from './errors';
import {FrameConverter} from './FrameConverter';
import {yieldToEventLoop} from './yieldToEventLoop';

const CODEC_NAMES = {h264: 'avc', hevc: 'hevc'} as const;
const MAX_QUEUED_FRAME_COUNT = 3;

function supportsFormat({
  codec,
  width,
  height,
  bitrate,
}: VideoFormat): Promise<boolean> {
  return canEncodeVideo(CODEC_NAMES[codec], {width, height, bitrate});
}

async function openPart(
  path: string,
  format: VideoFormat,
): Promise<PartWriter> {
  const {codec, width, height, fps, bitrate} = format;
  if (!(await supportsFormat(format))) {
    throw new PortError(
      'unsupportedFormat',
      `cannot encode ${codec} at ${width}×${height}`,
    );
  }
  const output = await createMp4Output(path);
  const source = new VideoSampleSource({
    codec: CODEC_NAMES[codec],
    bitrate,
    keyFrameInterval: 1,
  });
  output.addVideoTrack(source, {frameRate: fps});
  await output.start();

  const converter = new FrameConverter();
  /** Each resolves once its frame, and every frame before it, is in the encoder. */
  const queuedFrames: Promise<void>[] = [];

  async function encodeFrame(
    surface: SkSurface,
    indexInPart: number,
  ): Promise<void> {
    const [frame] = await Promise.all([
      converter.convertSurface(surface),
      queuedFrames.at(-1),
    ]);
    const sample = new VideoSample(frame, {
      timestamp: indexInPart / fps,
      duration: 1 / fps,
    });
    await source.add(sample).finally(() => sample.close());
  }

  return withPortErrors<PartWriter>({
    async addFrame(surface, indexInPart) {
      if (simulation.getState().isInBackground) {
        throw new PortError(
          'interrupted',
          'the encoder is unavailable in the background',
        );
      }
      const queued = encodeFrame(surface, indexInPart);
      // A failure is reported by the call that waits for this frame.
      queued.catch(() => undefined);
      queuedFrames.push(queued);
      if (queuedFrames.length > MAX_QUEUED_FRAME_COUNT) {
        await queuedFrames.shift();
      }
      await yieldToEventLoop();
    },
    async finish() {
      await queuedFrames.at(-1);
      converter.dispose();
      await output.finalize();
    },
    async abort() {
      await Promise.allSettled(queuedFrames);
      converter.dispose();
      await output.cancel().catch(() => undefined);
    },
  });
}

export const encoder = withPortErrors<EncoderPort>({
  supportsFormat,
  openPart,
  assembleParts,
});
