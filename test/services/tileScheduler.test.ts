import {afterEach, beforeEach, expect, jest, test} from '@jest/globals';
import {TileScheduler} from '@/services/render/TileScheduler';
import {buildProject} from '../helpers/films';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

/** A scheduler whose renderer takes `frameMs` a frame and records each one. Tiles are 3 s films. */
function createScheduler(frameMs) {
  const frames = [];
  const renderer = {
    render(project, timeMs) {
      frames.push({id: project.id, timeMs});
      return new Promise(resolve => setTimeout(resolve, frameMs));
    },
    closeDecoders: async () => undefined,
  };
  const scheduler = new TileScheduler(renderer, error => {
    throw error;
  });
  const addTile = id =>
    scheduler.addTile({
      project: buildProject([], {id}),
      posterMs: 2900,
      shortSide: 60,
      swapChain: {drawAndPresent: (_size, draw) => draw(null)},
      onFirstFrame: () => undefined,
    });
  return {scheduler, frames, addTile};
}

test('a tile starts at its poster and loops', async () => {
  const {frames, addTile} = createScheduler(2);
  addTile('a');
  await jest.advanceTimersByTimeAsync(500);
  expect(frames[0].timeMs).toBe(2900);
  expect(frames.at(-1).timeMs).toBeLessThanOrEqual(400);
});

test('while paused, each tile gets its poster and nothing more', async () => {
  const {scheduler, frames, addTile} = createScheduler(2);
  scheduler.setPaused(true);
  ['a', 'b'].forEach(addTile);
  await jest.advanceTimersByTimeAsync(1000);
  expect(frames.map(frame => frame.id)).toEqual(['a', 'b']);
});

test('a removed tile is not drawn again', async () => {
  const {frames, addTile} = createScheduler(2);
  const [removeFirst] = ['a', 'b'].map(addTile);
  await jest.advanceTimersByTimeAsync(100);
  removeFirst();
  frames.length = 0;
  await jest.advanceTimersByTimeAsync(200);
  expect(new Set(frames.map(frame => frame.id))).toEqual(new Set(['b']));
});

test('slow tiles take turns and leave a third of the time idle', async () => {
  const {frames, addTile} = createScheduler(40);
  ['a', 'b', 'c'].forEach(addTile);
  await jest.advanceTimersByTimeAsync(200);
  frames.length = 0;
  await jest.advanceTimersByTimeAsync(1800);
  expect(frames).toHaveLength(30);
  expect(frames.filter(frame => frame.id === 'c')).toHaveLength(10);
});
