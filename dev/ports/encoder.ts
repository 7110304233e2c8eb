import type {SkSurface} from '@shopify/react-native-skia';
import {transfer} from 'comlink';
import {BYTES_PER_PIXEL} from '@/engine/render/SurfacePool';
import type {
  EncoderPort,
  PartWriter,
  VideoFormat,
} from '@/services/ports/media';
import {PortError} from '@/services/ports/PortError';
import {simulation} from '../simulation';
import {withPortErrors} from './errors';
import {mediaWorker} from './mediaWorker';
import {getWritableFileHandle} from './opfs';
import {readBottomUp, submitToGpu} from './webGl';
import {yieldToEventLoop} from './yieldToEventLoop';

/** The most frames that can be on their way to the encoder. */
const BUFFER_COUNT = 2;

async function openPart(
  path: string,
  format: VideoFormat,
): Promise<PartWriter> {
  const {codec, width, height} = format;
  if (!(await mediaWorker.supportsFormat(format))) {
    throw new PortError(
      'unsupportedFormat',
      `cannot encode ${codec} at ${width}×${height}`,
    );
  }
  const part = await mediaWorker.openPartEncoder(
    await getWritableFileHandle(path),
    format,
  );
  const buffers: Promise<Uint8Array>[] = Array.from(
    {length: BUFFER_COUNT},
    async () => new Uint8Array(width * height * BYTES_PER_PIXEL),
  );
  let pendingFrame: {surface: SkSurface; indexInPart: number} | undefined;

  async function encodePendingFrame(): Promise<void> {
    if (pendingFrame) {
      const pixels = await buffers.shift()!;
      readBottomUp(pendingFrame.surface, pixels);
      const returned = part.addPixels(
        transfer(pixels, [pixels.buffer]),
        pendingFrame.indexInPart,
      );
      // The call that needs this buffer reports a failure.
      returned.catch(() => undefined);
      buffers.push(returned);
    }
  }

  return withPortErrors<PartWriter>({
    async addFrame(surface, indexInPart) {
      if (simulation.getState().isInBackground) {
        throw new PortError(
          'interrupted',
          'the encoder is unavailable in the background',
        );
      }
      // A readback waits for all that was submitted before it.
      await encodePendingFrame();
      submitToGpu(surface);
      pendingFrame = {surface, indexInPart};
      await yieldToEventLoop();
    },
    async finish() {
      await encodePendingFrame();
      await Promise.all(buffers.splice(0));
      await part.finish();
    },
    abort: () => part.abort(),
  });
}

export const encoder = withPortErrors<EncoderPort>({
  supportsFormat: format => mediaWorker.supportsFormat(format),
  openPart,
  encodeSound: async (pcmPath, soundPath, signal) =>
    mediaWorker.encodeSound(
      pcmPath,
      await getWritableFileHandle(soundPath),
      signal,
    ),
  assembleParts: async (partPaths, soundPath, outputPath, signal) =>
    mediaWorker.assembleParts(
      partPaths,
      soundPath,
      await getWritableFileHandle(outputPath),
      signal,
    ),
});
