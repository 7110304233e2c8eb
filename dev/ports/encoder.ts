import type {SkSurface} from '@shopify/react-native-skia';
import {VideoSample, VideoSampleSource, canEncodeVideo} from 'mediabunny';
import type {
  EncoderPort,
  PartWriter,
  VideoFormat,
} from '@/services/ports/media';
import {PortError} from '@/services/ports/PortError';
import {simulation} from '../simulation';
import {assembleParts} from './assembleParts';
import {encodeSound} from './encodeSound';
import {withPortErrors} from './errors';
import {createMp4Output} from './mediaOutput';
import {PixelReader} from './PixelReader';
import {submitToGpu} from './webGl';
import {yieldToEventLoop} from './yieldToEventLoop';

const CODEC_NAMES = {h264: 'avc', hevc: 'hevc'} as const;

/** Chromium converts RGB to the YUV range that the frame is tagged with, and by default to full range. */
const LIMITED_BT709: VideoColorSpaceInit = {
  primaries: 'bt709',
  transfer: 'bt709',
  matrix: 'rgb',
  fullRange: false,
};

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

  const reader = new PixelReader();
  let pendingDraw: Promise<void> | undefined;
  let pendingFrame: {surface: SkSurface; indexInPart: number} | undefined;

  async function encodePendingFrame(nextSurface?: SkSurface): Promise<void> {
    if (!pendingFrame) {
      return;
    }
    await pendingDraw;
    reader.readSurface(pendingFrame.surface);
    // A readback waits for all that was submitted before it, so the next frame is submitted only now.
    if (nextSurface) {
      pendingDraw = submitToGpu(nextSurface);
    }
    const sample = new VideoSample(
      new VideoFrame(reader.getBytes(), {
        format: 'RGBX',
        codedWidth: width,
        codedHeight: height,
        colorSpace: LIMITED_BT709,
        timestamp: 0,
      }),
      {timestamp: pendingFrame.indexInPart / fps, duration: 1 / fps},
    );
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
      await encodePendingFrame(surface);
      pendingFrame = {surface, indexInPart};
      await yieldToEventLoop();
    },
    async finish() {
      await encodePendingFrame();
      reader.dispose();
      await output.finalize();
    },
    async abort() {
      reader.dispose();
      await output.cancel().catch(() => undefined);
    },
  });
}

export const encoder = withPortErrors<EncoderPort>({
  supportsFormat,
  openPart,
  encodeSound,
  assembleParts,
});
