import {expect, test} from '@jest/globals';
import {listMountedClips} from '@/hooks/editor/timeline/mountedClips';
import {MIN_CLIP_WIDTH_PT} from '@/hooks/editor/timeline/timelineMetrics';
import {createLargeFilm} from '../../dev/bench/largeFilm';

/** 1,000 clips of 60 frames. */
const [lane] = createLargeFilm(1, 1000).lanes;

test('the clips in the window and the selected one are mounted', () => {
  const frameWindow = {startFrame: 610, endFrame: 730, pointsPerFrame: 1};
  expect(listMountedClips(lane, frameWindow, lane.clips[0])).toEqual(
    [10, 11, 12, 0].map(index => lane.clips[index]),
  );
});

test('zoomed out to the whole film, the width limits the mounted clips', () => {
  const widthPt = 120;
  const frameWindow = {
    startFrame: 0,
    endFrame: 60_000,
    pointsPerFrame: widthPt / 60_000,
  };
  expect(listMountedClips(lane, frameWindow, undefined)).toHaveLength(
    widthPt / MIN_CLIP_WIDTH_PT + 1,
  );
});
