import {assertEqual, assertNear, assertRejects} from '../assertions';
import {BLUE, GREEN, QUADRANTS, RED, YELLOW, sampleGrid} from '../frames';
import type {ContractContext, ContractSuite} from '../types';

async function decodeSize(
  {decoder, loadFixture}: ContractContext,
  maxSide: number,
): Promise<number[]> {
  const frame = await decoder.decodeImage(
    await loadFixture('odd.png'),
    maxSide,
  );
  frame.release();
  return [frame.width, frame.height];
}

export const imagesSuite: ContractSuite = {
  async 'a rotated photo probes upright'({decoder, loadFixture}) {
    const {type, width, height, durationUs} = await decoder.probeMedia(
      await loadFixture('exif6.jpg'),
    );
    assertEqual([type, width, height, durationUs], ['image', 360, 640, null]);
  },

  async 'a rotated photo decodes upright'({decoder, gpu, loadFixture}) {
    const frame = await decoder.decodeImage(
      await loadFixture('exif6.jpg'),
      640,
    );
    assertNear(
      sampleGrid(gpu, frame, 2, 2),
      [BLUE, RED, YELLOW, GREEN].flat(),
      6,
    );
    assertEqual(frame.rotation, 0);
  },

  async 'HEIC decodes under a misleading name'({decoder, gpu, loadFixture}) {
    const frame = await decoder.decodeImage(
      await loadFixture('quad.heic', 'photo.jpg'),
      640,
    );
    assertNear(sampleGrid(gpu, frame, 2, 2), QUADRANTS, 12);
  },

  async 'Display P3 is converted to sRGB'({decoder, gpu, loadFixture}) {
    const frame = await decoder.decodeImage(await loadFixture('p3.png'), 16);
    assertNear(sampleGrid(gpu, frame, 1, 1), [215, 93, 73, 255], 2);
  },

  async 'transparency is kept'({decoder, gpu, loadFixture}) {
    const rgba = sampleGrid(
      gpu,
      await decoder.decodeImage(await loadFixture('disc.png'), 128),
      3,
      3,
    );
    const [corner, center] = [rgba.slice(0, 4), rgba.slice(16, 20)];
    assertEqual([...corner, ...center], [0, 0, 0, 0, 255, 255, 255, 255]);
  },

  async 'a large picture is scaled down'(context) {
    assertNear(await decodeSize(context, 259), [111, 259], 1);
  },

  async 'a small picture is not scaled up'(context) {
    assertEqual(await decodeSize(context, 4096), [333, 777]);
  },

  async 'an oversized picture is measured from its header alone'({
    decoder,
    files,
    directory,
    loadFixture,
  }) {
    const header = await files.readBytes(
      await loadFixture('oversized.png'),
      0,
      256,
    );
    await files.appendBytes(`${directory}/header.png`, header);
    const {width, height} = await decoder.probeMedia(`${directory}/header.png`);
    assertEqual([width, height], [16_000, 16_000]);
  },

  async 'a file that is not a picture is unsupportedMedia'({
    decoder,
    files,
    directory,
  }) {
    await files.writeTextAtomic(`${directory}/a.jpg`, 'not a picture');
    await assertRejects(
      decoder.probeMedia(`${directory}/a.jpg`),
      'unsupportedMedia',
    );
    await assertRejects(
      decoder.decodeImage(`${directory}/a.jpg`, 128),
      'unsupportedMedia',
    );
  },
};
