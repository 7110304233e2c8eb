import {expect, test} from '@jest/globals';
import fc from 'fast-check';
import {applyEdit} from '@/engine/edits/applyEdit';
import {autoCutLane} from '@/engine/edits/autoCut';
import {fillLane} from '@/engine/edits/media';
import {getFilmFrameCount} from '@/engine/film/time';
import {buildClip, buildLane, buildProject} from '../helpers/films';
import {describeLanes} from '../helpers/lanes';

/** A beat on every 14th frame. */
const BEAT_FRAMES = Array.from({length: 60}, (_, index) => index * 14);

/** Whole landscape videos named a, b, c…, in a 9:16 film whose music ends with them. */
function buildReel(frameCounts) {
  const assets = frameCounts.map((frameCount, index) => ({
    id: 'abcdefgh'[index],
    type: 'video',
    durationMs: (frameCount * 1000) / 30,
    width: 16,
    height: 9,
  }));
  let endFrame = 0;
  const clips = assets.map(({id}, index) => {
    const startFrame = endFrame;
    endFrame += frameCounts[index];
    return buildClip(id, {
      assetId: id,
      startFrame,
      frameCount: frameCounts[index],
    });
  });
  return buildProject(
    [
      buildLane(clips, {id: 'lane'}),
      buildClip('music', {kind: 'sound', frameCount: endFrame}),
    ],
    {assets, aspect: '9:16'},
  );
}

test('long clips get equal parts, and the music ends with them', () => {
  expect(
    describeLanes(autoCutLane(buildReel([300, 900, 150]), 'lane', 180, [])),
  ).toEqual(['a 0-60, b 60-120, c 120-180', 'music 0-180']);
});

test('a short clip leaves the rest of its part to the others', () => {
  expect(
    describeLanes(autoCutLane(buildReel([300, 20, 300]), 'lane', 180, []))[0],
  ).toBe('a 0-80, b 80-100, c 100-180');
});

test('each cut lands on a beat that its footage reaches', () => {
  expect(
    describeLanes(
      autoCutLane(buildReel([27, 300, 300]), 'lane', 180, BEAT_FRAMES),
    )[0],
  ).toBe('a 0-14, b 14-98, c 98-180');
});

test('footage that is too short altogether slows down', () => {
  const {clips} = autoCutLane(buildReel([30, 60]), 'lane', 180, []).lanes[0];
  expect(clips.map(clip => clip.speed)).toEqual([0.5, 0.5]);
});

test('a length that would leave a clip under 0.2 s is refused', () => {
  expect(() => autoCutLane(buildReel([30, 30, 30]), 'lane', 17, [])).toThrow(
    'too short',
  );
});

test('eight clips of any length make a valid film of exactly 15 s', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({min: 1, max: 900}), {minLength: 8, maxLength: 8}),
      frameCounts => {
        const reel = applyEdit(buildReel(frameCounts), project =>
          autoCutLane(project, 'lane', 450, BEAT_FRAMES),
        );
        expect(getFilmFrameCount(reel)).toBe(450);
      },
    ),
  );
});

test('filling a lane leaves a clip that was placed by hand', () => {
  const reel = buildReel([30, 30]);
  const [first, second] = reel.lanes[0].clips;
  const {clips} = fillLane(
    {...reel, lanes: [buildLane([first, {...second, scale: 0.5}])]},
    'a',
  ).lanes[0];
  expect(clips.map(clip => clip.scale)).toEqual([
    expect.closeTo(256 / 81),
    0.5,
  ]);
});
