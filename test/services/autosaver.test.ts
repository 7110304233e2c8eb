import {expect, jest, test} from '@jest/globals';
import {Autosaver} from '@/services/Autosaver';
import {InMemoryProjectStore} from '../fakes/InMemoryProjectStore';
import {buildProject} from '../helpers/films';

jest.useFakeTimers();

test('a change is saved within 1 s during continuous editing', async () => {
  const projectStore = new InMemoryProjectStore();
  const autosaver = new Autosaver(projectStore, buildProject(), jest.fn());
  for (let elapsedMs = 0; elapsedMs < 3000; elapsedMs += 100) {
    autosaver.scheduleSave(buildProject([], {name: String(elapsedMs)}));
    await jest.advanceTimersByTimeAsync(100);
  }
  expect(
    Number((await projectStore.getProject('film')).name),
  ).toBeGreaterThanOrEqual(2000);
});

test('a change stays pending after a failed save', async () => {
  const projectStore = new InMemoryProjectStore();
  jest
    .spyOn(projectStore, 'saveProject')
    .mockRejectedValueOnce(new Error('disk full'));
  const autosaver = new Autosaver(projectStore, buildProject(), jest.fn());
  autosaver.scheduleSave(buildProject([], {name: 'Edited'}));
  await autosaver.flushChanges();
  await autosaver.flushChanges();
  expect((await projectStore.getProject('film')).name).toBe('Edited');
});
