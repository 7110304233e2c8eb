import type {SkCanvas} from '@shopify/react-native-skia';
import type {VideoFormat} from '@/services/ports/media';
import {
  assertEqual,
  assertNear,
  assertRejects,
  createAbortedSignal,
} from '../assertions';
import {
  BLUE,
  GREEN,
  createRange,
  drawCounter,
  drawGrid,
  readCounters,
  sampleFirstFrame,
} from '../frames';
import {CLICK_TIMES_MS, extractOnsetsMs, extractPcmFile} from '../samples';
import type {ContractContext, ContractSuite, ContractTest} from '../types';

const FORMAT: VideoFormat = {
  codec: 'h264',
  width: 320,
  height: 240,
  fps: 25,
  bitrate: 2_000_000,
};
/** Not symmetric, and with colours that a wrong matrix, range or gamma would shift. */
const TEST_CARD = [[229, 24, 24, 255], GREEN, BLUE, [64, 64, 64, 255]].flat();

async function writePart(
  {encoder, gpu}: ContractContext,
  path: string,
  format: VideoFormat,
  frames: ((canvas: SkCanvas) => void)[],
): Promise<string> {
  const writer = await encoder.openPart(path, format);
  const surfaces = [gpu.createSurface(format), gpu.createSurface(format)];
  try {
    for (const [index, drawFrame] of frames.entries()) {
      const surface = surfaces[index % 2];
      const canvas = surface.getCanvas();
      canvas.save();
      canvas.scale(format.width, format.height);
      drawFrame(canvas);
      canvas.restore();
      await writer.addFrame(surface, index);
    }
    await writer.finish();
    return path;
  } catch (error) {
    await writer.abort();
    throw error;
  } finally {
    surfaces.forEach(surface => surface.dispose());
  }
}

function writeCounterPart(
  context: ContractContext,
  firstCount: number,
  frameCount: number,
): Promise<string> {
  return writePart(
    context,
    `${context.directory}/${firstCount}.mp4`,
    FORMAT,
    createRange(frameCount).map(
      index => canvas => drawCounter(context.gpu, canvas, firstCount + index),
    ),
  );
}

async function encodeClicks(
  context: ContractContext,
  signal = new AbortController().signal,
): Promise<string> {
  const pcmPath = await extractPcmFile(
    context,
    await context.loadFixture('click.wav'),
  );
  const soundPath = `${context.directory}/sound`;
  await context.encoder.encodeSound(pcmPath, soundPath, signal);
  return soundPath;
}

async function assembleFilm(
  {encoder, directory}: ContractContext,
  partPaths: string[],
  soundPath: string | null = null,
  signal = new AbortController().signal,
): Promise<string> {
  const outputPath = `${directory}/My film 100%.mp4`;
  await encoder.assembleParts(partPaths, soundPath, outputPath, signal);
  return outputPath;
}

/** A format is either encoded faithfully, or refused by both `supportsFormat` and `openPart`. */
function expectFaithfulOrRefused(
  overrides: Partial<VideoFormat>,
): ContractTest {
  return async context => {
    const {encoder, decoder, gpu, directory} = context;
    const format = {...FORMAT, ...overrides};
    const partPath = `${directory}/part.mp4`;
    if (!(await encoder.supportsFormat(format))) {
      return assertRejects(
        encoder.openPart(partPath, format),
        'unsupportedFormat',
      );
    }
    await writePart(context, partPath, format, [
      canvas => drawGrid(gpu, canvas, TEST_CARD, 2),
    ]);
    const path = await assembleFilm(context, [partPath]);
    const {width, height} = await decoder.probeMedia(path);
    assertEqual([width, height], [format.width, format.height]);
    assertNear(await sampleFirstFrame(context, path, 2), TEST_CARD, 5);
  };
}

export const encoderSuite: ContractSuite = {
  async 'H.264 at 720p is supported'({encoder}) {
    assertEqual(
      await encoder.supportsFormat({...FORMAT, width: 1280, height: 720}),
      true,
    );
  },

  'H.264 keeps orientation and colours': expectFaithfulOrRefused({}),
  'HEVC is faithful or refused': expectFaithfulOrRefused({
    codec: 'hevc',
    width: 1280,
    height: 720,
  }),
  'a size that is no multiple of 16 is faithful or refused':
    expectFaithfulOrRefused({width: 1080, height: 1350, bitrate: 10_000_000}),
  '4K at 60 fps is faithful or refused': expectFaithfulOrRefused({
    width: 2160,
    height: 3840,
    fps: 60,
    bitrate: 60_000_000,
  }),

  async 'joined parts hold each frame once'(context) {
    const path = await assembleFilm(context, [
      await writeCounterPart(context, 0, 7),
      await writeCounterPart(context, 7, 1),
      await writeCounterPart(context, 8, 12),
    ]);
    const timesMs = createRange(20).map(
      index => (index * 1000) / FORMAT.fps + 1,
    );
    assertEqual(await readCounters(context, path, timesMs), createRange(20));
    assertNear(
      [(await context.decoder.probeMedia(path)).durationUs ?? 0],
      [800_000],
      1000,
    );
  },

  async 'the sound is not late, and keeps its first click'(context) {
    const path = await assembleFilm(
      context,
      [await writeCounterPart(context, 0, 4 * FORMAT.fps)],
      await encodeClicks(context),
    );
    assertNear(await extractOnsetsMs(context, path), CLICK_TIMES_MS, 5);
  },

  async 'an aborted part can be written again'(context) {
    const writer = await context.encoder.openPart(
      `${context.directory}/3.mp4`,
      FORMAT,
    );
    await writer.abort();
    await writer.abort();
    assertEqual(
      await readCounters(context, await writeCounterPart(context, 3, 1), [0]),
      [3],
    );
  },

  async 'an aborted signal cancels encoding the sound'(context) {
    await assertRejects(
      encodeClicks(context, createAbortedSignal()),
      'cancelled',
    );
  },

  async 'an aborted signal cancels joining'(context) {
    const partPath = await writeCounterPart(context, 0, 2);
    await assertRejects(
      assembleFilm(context, [partPath], null, createAbortedSignal()),
      'cancelled',
    );
  },
};
