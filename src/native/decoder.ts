import {
  AlphaType,
  ColorType,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import type {DecodedImage, MediaDecoder, VideoReader} from 'kinoply-media';
import {createImageFrame} from '@/engine/render/shaders';
import {BYTES_PER_PIXEL} from '@/engine/render/SurfacePool';
import type {DecoderPort, FrameSource} from '@/services/ports/media';
import {PortError} from '@/services/ports/PortError';
import {withPortErrors} from './errors';
import {waitForGpu, wrapDecodedFrame} from './textures';

const ROTATIONS = [0, 90, 180, 270] as const;

function copyToSkia(decoded: DecodedImage): SkImage {
  const {width, height} = decoded;
  const pixels = new Uint8Array(width * height * BYTES_PER_PIXEL);
  decoded.copyPixels(pixels.buffer);
  const data = Skia.Data.fromBytes(pixels);
  const image = Skia.Image.MakeImage(
    {
      width,
      height,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Premul,
    },
    data,
    width * BYTES_PER_PIXEL,
  );
  data.dispose();
  if (!image) {
    throw new PortError('failed', `MakeImage failed for ${width}×${height}`);
  }
  return image;
}

export function createDecoder(decoder: MediaDecoder): DecoderPort {
  /** A phone has few hardware decoders, so a new reader waits for those that are closing. */
  const pendingCloses = new Set<Promise<unknown>>();

  function closeReader(reader: VideoReader): void {
    const pendingClose = reader
      .close()
      .finally(() => pendingCloses.delete(pendingClose));
    pendingCloses.add(pendingClose);
  }

  // Each call on a reader invalidates its last frame, which the GPU may still be drawing.
  function createFrameSource(reader: VideoReader): FrameSource {
    let isClosed = false;
    return withPortErrors<FrameSource>({
      async getFrameAt(sourceUs) {
        waitForGpu();
        const frame = await reader.readFrame(sourceUs);
        if (isClosed) {
          throw new PortError('cancelled', 'the frame source was closed');
        }
        return {
          ...createImageFrame(wrapDecodedFrame(frame)),
          rotation: ROTATIONS[frame.quarterTurnCount],
          mirrored: frame.mirrored,
        };
      },
      close() {
        isClosed = true;
        waitForGpu();
        closeReader(reader);
      },
    });
  }

  return withPortErrors<DecoderPort>({
    async probeMedia(path) {
      const {kind, width, height, durationUs, hasAudio} =
        await decoder.probeMedia(path);
      return {
        type: kind,
        width: Math.round(width),
        height: Math.round(height),
        durationUs: kind === 'image' ? null : Math.round(durationUs),
        hasAudio,
      };
    },

    async decodeImage(path, maxSide) {
      const decoded = await decoder.decodeImage(path, maxSide);
      try {
        return createImageFrame(copyToSkia(decoded));
      } finally {
        decoded.close();
      }
    },

    async openFrameSource(path, maxSide) {
      await Promise.allSettled([...pendingCloses]);
      waitForGpu();
      return createFrameSource(await decoder.openVideo(path, maxSide));
    },
  });
}
