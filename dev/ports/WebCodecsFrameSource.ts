import {
  EncodedPacketSink,
  VideoSampleSink,
  type Input,
  type InputVideoTrack,
  type VideoSample,
} from 'mediabunny';
import {borrowFrame} from '@/engine/render/shaders';
import type {SkiaApi, SourceFrame} from '@/engine/render/types';
import type {FrameSource} from '@/services/ports/media';
import {PortError} from '@/services/ports/PortError';
import {createBitmapFrame} from './bitmaps';
import {getOriginSeconds} from './mediaInput';
import {createYuvFrame} from './yuvFrame';
import {PlaneReader} from './yuvPlanes';

const METADATA_ONLY = {metadataOnly: true};
const TIMESTAMP_EPSILON_SECONDS = 1e-5;
/** Decoding up to a nearer key frame is cheaper than a new decoder. */
const MAX_DECODE_AHEAD_SECONDS = 0.25;

/** The engine takes all video as opaque, as a phone's decoders deliver it. */
function createOpaqueFrame(sample: VideoSample): VideoFrame {
  const frame = sample.toVideoFrame();
  try {
    return new VideoFrame(frame, {alpha: 'discard'});
  } finally {
    frame.close();
  }
}

export class WebCodecsFrameSource implements FrameSource {
  private readonly packets: EncodedPacketSink;
  private readonly planeReader = new PlaneReader();
  private samples: AsyncGenerator<VideoSample, void> | null = null;
  private current: {timestamp: number; frame: SourceFrame} | null = null;

  constructor(
    private readonly skia: SkiaApi,
    private readonly input: Input,
    private readonly track: InputVideoTrack,
    private readonly maxSide: number,
  ) {
    this.packets = new EncodedPacketSink(track);
  }

  async getFrameAt(sourceUs: number): Promise<SourceFrame> {
    try {
      const seconds =
        (await getOriginSeconds(this.input)) + Math.max(0, sourceUs) / 1e6;
      const timestamp =
        (await this.packets.getPacket(seconds, METADATA_ONLY))?.timestamp ??
        seconds;
      if (this.current?.timestamp !== timestamp) {
        const frame = await this.convertSample(
          await this.decodeSample(timestamp),
        );
        this.current?.frame.release();
        this.current = {timestamp, frame};
      }
      // The source keeps the frame, because a paused or slowed clip asks for it again.
      return borrowFrame(this.current.frame);
    } catch (error) {
      throw new PortError(
        'unsupportedMedia',
        `The video is damaged (${(error as Error).message}).`,
      );
    }
  }

  close(): void {
    this.samples?.return();
    this.current?.frame.release();
    this.current = null;
    this.input.dispose();
  }

  private async canDecodeForwardTo(timestamp: number): Promise<boolean> {
    if (!this.current || timestamp < this.current.timestamp) {
      return false;
    }
    const keyPacket = await this.packets.getKeyPacket(timestamp, METADATA_ONLY);
    return (
      (keyPacket?.timestamp ?? 0) - this.current.timestamp <=
      MAX_DECODE_AHEAD_SECONDS
    );
  }

  private async decodeSample(timestamp: number): Promise<VideoSample> {
    if (!this.samples || !(await this.canDecodeForwardTo(timestamp))) {
      await this.samples?.return();
      this.samples = new VideoSampleSink(this.track).samples(timestamp);
    }
    let sample: VideoSample | undefined;
    while (
      !sample ||
      sample.timestamp < timestamp - TIMESTAMP_EPSILON_SECONDS
    ) {
      const next = await this.samples.next();
      if (next.done) {
        break;
      }
      sample?.close();
      sample = next.value;
    }
    if (!sample) {
      throw new Error(`no frame at ${timestamp} s`);
    }
    return sample;
  }

  private async convertSample(sample: VideoSample): Promise<SourceFrame> {
    const videoFrame =
      sample.format === 'I420' ? null : createOpaqueFrame(sample);
    try {
      const frame = videoFrame
        ? createBitmapFrame(
            this.skia,
            await createImageBitmap(videoFrame),
            this.maxSide,
          )
        : createYuvFrame(
            this.skia,
            await this.planeReader.readPlanes(sample, this.maxSide),
            sample.colorSpace,
          );
      return {...frame, rotation: sample.rotation, mirrored: sample.flip};
    } finally {
      videoFrame?.close();
      sample.close();
    }
  }
}
