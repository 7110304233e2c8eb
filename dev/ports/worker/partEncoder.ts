import {proxy, transfer, type ProxyMarked} from 'comlink';
import {VideoSample, VideoSampleSource, canEncodeVideo} from 'mediabunny';
import type {PartWriter, VideoFormat} from '@/services/ports/media';
import {openMp4File} from './mediaOutput';

const CODEC_NAMES = {h264: 'avc', hevc: 'hevc'} as const;

/** Chromium converts RGB to the YUV range that the frame is tagged with, and by default to full range. */
const LIMITED_BT709: VideoColorSpaceInit = {
  primaries: 'bt709',
  transfer: 'bt709',
  matrix: 'rgb',
  fullRange: false,
};

interface PartEncoder extends Omit<PartWriter, 'addFrame'> {
  /** Takes RGBA with the bottom row first, and gives the buffer back for reuse. */
  addPixels(pixels: Uint8Array, indexInPart: number): Promise<Uint8Array>;
}

export function supportsFormat({
  codec,
  width,
  height,
  bitrate,
}: VideoFormat): Promise<boolean> {
  return canEncodeVideo(CODEC_NAMES[codec], {width, height, bitrate});
}

function reverseRows(pixels: Uint8Array, rowCount: number): void {
  const stride = pixels.length / rowCount;
  const row = new Uint8Array(stride);
  for (
    let top = 0, bottom = pixels.length - stride;
    top < bottom;
    top += stride, bottom -= stride
  ) {
    row.set(pixels.subarray(top, top + stride));
    pixels.copyWithin(top, bottom, bottom + stride);
    pixels.set(row, bottom);
  }
}

export async function openPartEncoder(
  file: FileSystemFileHandle,
  {codec, width, height, fps, bitrate}: VideoFormat,
): Promise<PartEncoder & ProxyMarked> {
  const {output, close} = await openMp4File(file);
  const source = new VideoSampleSource({
    codec: CODEC_NAMES[codec],
    bitrate,
    keyFrameInterval: 1,
  });
  output.addVideoTrack(source, {frameRate: fps});
  await output.start();

  return proxy<PartEncoder>({
    async addPixels(pixels, indexInPart) {
      reverseRows(pixels, height);
      const sample = new VideoSample(
        new VideoFrame(pixels, {
          format: 'RGBX',
          codedWidth: width,
          codedHeight: height,
          colorSpace: LIMITED_BT709,
          timestamp: 0,
        }),
        {timestamp: indexInPart / fps, duration: 1 / fps},
      );
      await source.add(sample).finally(() => sample.close());
      return transfer(pixels, [pixels.buffer]);
    },
    finish: () => output.finalize().finally(close),
    abort: close,
  });
}
