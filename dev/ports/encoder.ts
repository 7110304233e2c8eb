import {VideoSample, VideoSampleSource, canEncodeVideo} from 'mediabunny';
import type {
  EncoderPort,
  PartWriter,
  VideoFormat,
} from '@/services/ports/media';
import {PortError} from '@/services/ports/PortError';
import {simulation} from '../simulation';
import {assembleParts, createMp4Output} from './assembleParts';
import {convertToI420} from './convertToI420';
import {withPortErrors} from './errors';
import {readSurfacePixels} from './gpu';

const CODEC_NAMES = {h264: 'avc', hevc: 'hevc'} as const;
const BT709_LIMITED: VideoColorSpaceInit = {
  primaries: 'bt709',
  transfer: 'bt709',
  matrix: 'bt709',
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

  return withPortErrors<PartWriter>({
    async addFrame(surface, indexInPart) {
      if (simulation.getState().isInBackground) {
        throw new PortError(
          'interrupted',
          'the encoder is unavailable in the background',
        );
      }
      const sample = new VideoSample(
        convertToI420(readSurfacePixels(surface)),
        {
          format: 'I420',
          codedWidth: width,
          codedHeight: height,
          colorSpace: BT709_LIMITED,
          timestamp: indexInPart / fps,
          duration: 1 / fps,
        },
      );
      await source.add(sample).finally(() => sample.close());
    },
    finish: () => output.finalize(),
    abort: () => output.cancel().catch(() => undefined),
  });
}

export const encoder = withPortErrors<EncoderPort>({
  supportsFormat,
  openPart,
  assembleParts,
});
