import sonicWasmUrl from '@echogarden/sonic-wasm/sonic.wasm?url';
import {
  BYTES_PER_PCM_FRAME,
  CHANNEL_COUNT,
  SAMPLE_RATE,
} from '@/engine/sound/pcmFormat';
import {openFile, openWritable} from './opfs';

const BLOCK_FRAME_COUNT = 16_384;
const BLOCK_BYTE_COUNT = BLOCK_FRAME_COUNT * BYTES_PER_PCM_FRAME;

/** The input that Sonic holds back, on average, to find the pitch period. */
const LOOKAHEAD_FRAME_COUNT = 1200;
const DRIFT_CORRECTION_FRAME_COUNT = 4 * BLOCK_FRAME_COUNT;

/** Sonic rounds the length of each period, which adds up to 0.2%. This returns a speed that cancels the drift. */
function getCorrectedSpeed(
  speed: number,
  inputFrameCount: number,
  outputFrameCount: number,
): number {
  if (speed === 1 || inputFrameCount === 0) {
    return speed;
  }
  const driftFrameCount =
    outputFrameCount * speed - (inputFrameCount - LOOKAHEAD_FRAME_COUNT);
  return speed * (1 + driftFrameCount / DRIFT_CORRECTION_FRAME_COUNT);
}

/** Yields the stretched samples of `input`, and then silence without end. */
async function* generateStretchedBlocks(
  input: File,
  speed: number,
): AsyncGenerator<Uint8Array<ArrayBuffer>, never> {
  const {default: createSonic} = await import('@echogarden/sonic-wasm');
  // Each call has its own instance, whose memory is collected with it.
  const sonic = await createSonic({locateFile: () => sonicWasmUrl});
  const stream = sonic._sonicCreateStream(SAMPLE_RATE, CHANNEL_COUNT);
  const buffer = sonic._malloc(BLOCK_BYTE_COUNT);
  let byteOffset = 0;
  let outputFrameCount = 0;
  for (;;) {
    const frameCount = sonic._sonicReadShortFromStream(
      stream,
      buffer,
      BLOCK_FRAME_COUNT,
    );
    if (frameCount > 0) {
      outputFrameCount += frameCount;
      yield sonic.HEAPU8.slice(
        buffer,
        buffer + frameCount * BYTES_PER_PCM_FRAME,
      );
    } else {
      sonic._sonicSetSpeed(
        stream,
        getCorrectedSpeed(
          speed,
          byteOffset / BYTES_PER_PCM_FRAME,
          outputFrameCount,
        ),
      );
      const block = await input
        .slice(byteOffset, byteOffset + BLOCK_BYTE_COUNT)
        .arrayBuffer();
      byteOffset += BLOCK_BYTE_COUNT;
      sonic.HEAPU8.fill(0, buffer, buffer + BLOCK_BYTE_COUNT);
      sonic.HEAPU8.set(new Uint8Array(block), buffer);
      sonic._sonicWriteShortToStream(stream, buffer, BLOCK_FRAME_COUNT);
    }
  }
}

export async function stretchPcm(
  pcmPath: string,
  outputPath: string,
  speed: number,
): Promise<void> {
  const input = await openFile(pcmPath);
  const blocks = generateStretchedBlocks(input, speed);
  const writable = await openWritable(outputPath);
  try {
    let remainingBytes =
      Math.round(input.size / BYTES_PER_PCM_FRAME / speed) *
      BYTES_PER_PCM_FRAME;
    while (remainingBytes > 0) {
      const block = (await blocks.next()).value.subarray(0, remainingBytes);
      await writable.write(block);
      remainingBytes -= block.length;
    }
  } finally {
    await writable.close();
  }
}
