import {
  assertEqual,
  assertNear,
  assertRejects,
  assertTrue,
} from '../assertions';
import type {FixtureName} from '../fixturePaths';
import {
  QUADRANTS,
  createRange,
  readCounter,
  readCounters,
  sampleFirstFrame,
  sampleGrid,
  withFrameSource,
} from '../frames';
import type {ContractSuite, ContractTest} from '../types';

/** What a white frame reads as. */
const FLASH = 1023;

function expectCounters(
  name: FixtureName,
  timesMs: number[],
  expected: number[],
): ContractTest {
  return async context =>
    assertEqual(
      await readCounters(context, await context.loadFixture(name), timesMs),
      expected,
    );
}

export const videoSuite: ContractSuite = {
  async 'a rotated video probes upright'({decoder, loadFixture}) {
    const {type, width, height, hasAudio} = await decoder.probeMedia(
      await loadFixture('rot90.mp4'),
    );
    assertEqual([type, width, height, hasAudio], ['video', 360, 640, false]);
  },

  async 'the duration is that of the picture, not of a longer sound'({
    decoder,
    loadFixture,
  }) {
    const {durationUs, hasAudio} = await decoder.probeMedia(
      await loadFixture('long-sound.mp4'),
    );
    assertEqual([durationUs, hasAudio], [3_000_000, true]);
  },

  async 'a frame reports its rotation and is stored unrotated'(context) {
    await withFrameSource(
      context,
      await context.loadFixture('rot90.mp4'),
      async source => {
        const frame = await source.getFrameAt(0);
        assertNear(sampleGrid(context.gpu, frame, 2, 2), QUADRANTS, 6);
        assertEqual([frame.rotation, frame.mirrored], [90, false]);
      },
    );
  },

  async 'a mirrored frame reports its flip and its rotation'(context) {
    await withFrameSource(
      context,
      await context.loadFixture('mirrored.mp4'),
      async source => {
        const frame = await source.getFrameAt(0);
        frame.release();
        assertEqual([frame.rotation, frame.mirrored], [90, true]);
      },
    );
  },

  async 'a video with no extension decodes'(context) {
    const path = await context.loadFixture('count60.mp4', 'clip');
    assertEqual(await readCounters(context, path, [1001]), [60]);
  },

  async 'BT.709 colours are exact'(context) {
    const path = await context.loadFixture('patch.mp4');
    assertNear(await sampleFirstFrame(context, path, 1), [229, 24, 24, 255], 4);
  },

  async 'a large video is scaled down whole'(context) {
    const maxSide = 585;
    await withFrameSource(
      context,
      await context.loadFixture('screen.mp4'),
      async source => {
        const frame = await source.getFrameAt(0);
        assertNear(sampleGrid(context.gpu, frame, 2, 2), QUADRANTS, 6);
        assertTrue(
          frame.height < 2 * maxSide,
          `height is ${frame.height} for maxSide ${maxSide}`,
        );
      },
      maxSide,
    );
  },

  'playback gives each frame once': expectCounters(
    'count60.mp4',
    createRange(30).map(index => (index * 1000) / 60 + 1),
    createRange(30),
  ),
  'seeking reaches exact frames in both directions': expectCounters(
    'count60.mp4',
    [2500, 1000, 999, 999, 3500],
    [150, 60, 59, 59, 210],
  ),
  'times are clamped to the file': expectCounters(
    'count60.mp4',
    [60_000, 70_000, -5],
    [239, 239, 0],
  ),
  'time is counted from a late first frame': expectCounters(
    'late-picture.mp4',
    [0, 1001],
    [0, 60],
  ),
  'an edit list hides frames': expectCounters(
    'trimmed.mp4',
    [0, 490, 501],
    [0, 0, FLASH],
  ),
  'a variable frame rate keeps its times': expectCounters(
    'variable-rate.mp4',
    [990, 1001, 3990, 4001, 4099, 4101],
    [0, FLASH, 0, FLASH, FLASH, 0],
  ),

  async 'two sources of one file hold separate frames'(context) {
    const path = await context.loadFixture('count60.mp4');
    const counts = await withFrameSource(context, path, first =>
      withFrameSource(context, path, async second => {
        const frames = await Promise.all([
          first.getFrameAt(500_000),
          second.getFrameAt(1_000_000),
        ]);
        return frames.map(frame => readCounter(context.gpu, frame));
      }),
    );
    assertEqual(counts, [30, 60]);
  },

  async 'a file with no picture is unsupportedMedia'({decoder, loadFixture}) {
    await assertRejects(
      decoder.openFrameSource(await loadFixture('click.wav'), 128),
      'unsupportedMedia',
    );
  },
};
