import type {MediaEncoder} from 'kinoply-media';
import type {EncoderPort, PartWriter} from '@/services/ports/media';
import {throwIfCancelled} from '@/services/ports/PortError';
import {withPortErrors} from './errors';
import {getTextureHandle, shareSurfaceTexture, waitForGpu} from './textures';

export function createEncoder(encoder: MediaEncoder): EncoderPort {
  return withPortErrors<EncoderPort>({
    supportsFormat: format => encoder.supportsFormat(format),

    async openPart(path, format) {
      waitForGpu();
      const writer = await encoder.openWriter(path, format);
      return withPortErrors<PartWriter>({
        addFrame: async (surface, indexInPart) =>
          writer.writeFrame(
            getTextureHandle(shareSurfaceTexture(surface)),
            indexInPart,
          ),
        finish: async () => writer.finish(),
        abort: () => writer.close(),
      });
    },

    async assembleParts(partPaths, pcmPath, outputPath, signal) {
      throwIfCancelled(signal);
      const assembler = encoder.createAssembler();
      const handleAbort = (): void => assembler.cancel();
      signal.addEventListener('abort', handleAbort);
      try {
        await assembler.assembleParts(
          partPaths,
          outputPath,
          pcmPath ?? undefined,
        );
      } finally {
        signal.removeEventListener('abort', handleAbort);
      }
    },
  });
}
