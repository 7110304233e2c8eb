import type {MediaEncoder, PartAssembler, VideoWriter} from 'kinoply-media';
import type {EncoderPort, PartWriter} from '@/services/ports/media';
import {throwIfCancelled} from '@/services/ports/PortError';
import {withPortErrors} from './errors';
import {getTextureHandle, shareSurfaceTexture, waitForGpu} from './textures';

function createPartWriter(writer: VideoWriter): PartWriter {
  let pendingWrite: Promise<void> | undefined;
  return withPortErrors<PartWriter>({
    async addFrame(surface, indexInPart) {
      const texture = getTextureHandle(shareSurfaceTexture(surface));
      await pendingWrite;
      pendingWrite = writer.writeFrame(texture, indexInPart);
      // The next call reports a failure.
      pendingWrite.catch(() => undefined);
    },
    async finish() {
      await pendingWrite;
      await writer.finish();
    },
    // The writer's serial queue closes it after the pending write.
    abort: () => writer.close(),
  });
}

export function createEncoder(encoder: MediaEncoder): EncoderPort {
  async function withAssembler(
    signal: AbortSignal,
    task: (assembler: PartAssembler) => Promise<void>,
  ): Promise<void> {
    throwIfCancelled(signal);
    const assembler = encoder.createAssembler();
    const handleAbort = (): void => assembler.cancel();
    signal.addEventListener('abort', handleAbort);
    try {
      await task(assembler);
    } finally {
      signal.removeEventListener('abort', handleAbort);
    }
  }

  return withPortErrors<EncoderPort>({
    supportsFormat: format => encoder.supportsFormat(format),

    async openPart(path, format) {
      waitForGpu();
      return createPartWriter(await encoder.openWriter(path, format));
    },

    encodeSound: (pcmPath, soundPath, signal) =>
      withAssembler(signal, assembler =>
        assembler.encodeSound(pcmPath, soundPath),
      ),

    assembleParts: (partPaths, soundPath, outputPath, signal) =>
      withAssembler(signal, assembler =>
        assembler.assembleParts(partPaths, outputPath, soundPath ?? undefined),
      ),
  });
}
