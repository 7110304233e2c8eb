import {beforeEach, expect, test} from '@jest/globals';
import {setImmediate} from 'node:timers/promises';
import {createTestApp} from '../helpers/testApp';

let app;
let video;

beforeEach(async () => {
  app = await createTestApp();
  video = await app.importVideo({color: '#FF0000'});
  // The import decodes one trial frame.
  Object.assign(app.ports.decoder, {requestedTimesUs: [], totalOpenCount: 0});
});

function loadTile(timeMs) {
  return new Promise(resolve =>
    app.filmstrips.requestTile(video, timeMs, resolve),
  );
}

function listDecodedSeconds() {
  return app.ports.decoder.requestedTimesUs.map(timeUs =>
    Math.round(timeUs / 1e6),
  );
}

test('waiting tiles are decoded forward by one decoder, which then closes', async () => {
  app.filmstrips.setPaused(true);
  const tiles = Promise.all([2000, 0, 1000].map(loadTile));
  app.filmstrips.setPaused(false);
  await tiles;
  await setImmediate();
  expect(listDecodedSeconds()).toEqual([0, 1, 2]);
  expect(app.ports.decoder).toMatchObject({totalOpenCount: 1, openCount: 0});
});

test('a tile is decoded once', async () => {
  expect(await loadTile(1000)).toBe(await loadTile(1000));
  expect(listDecodedSeconds()).toEqual([1]);
});

test('a cancelled tile is not decoded', async () => {
  app.filmstrips.setPaused(true);
  const cancelRequest = app.filmstrips.requestTile(video, 0, () => undefined);
  cancelRequest();
  app.filmstrips.setPaused(false);
  await loadTile(2000);
  expect(listDecodedSeconds()).toEqual([2]);
});
