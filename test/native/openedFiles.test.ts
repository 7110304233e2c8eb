import {expect, test} from '@jest/globals';
import {setImmediate as flushPromises} from 'node:timers/promises';
import {OpenedFiles} from '@/native/OpenedFiles';

const stageUri = async uri => ({path: `/staging/${uri}`, name: uri});

function recordNames(openedFiles) {
  const names = [];
  const unsubscribe = openedFiles.subscribe(file => names.push(file.name));
  return {names, unsubscribe};
}

test('the file of a cold start waits for the first listener', async () => {
  const openedFiles = new OpenedFiles(stageUri);
  const reported = openedFiles.addUri('a');
  await flushPromises();
  const {names} = recordNames(openedFiles);
  await reported;
  expect(names).toEqual(['a']);
});

test('a later listener does not get a reported file again', async () => {
  const openedFiles = new OpenedFiles(stageUri);
  const first = recordNames(openedFiles);
  await openedFiles.addUri('a');
  first.unsubscribe();
  const second = recordNames(openedFiles);
  await openedFiles.addUri('b');
  expect([first.names, second.names]).toEqual([['a'], ['b']]);
});

test('a file outlasts a listener that leaves during the copy', async () => {
  const openedFiles = new OpenedFiles(uri => {
    first.unsubscribe();
    return stageUri(uri);
  });
  const first = recordNames(openedFiles);
  const reported = openedFiles.addUri('a');
  await flushPromises();
  const second = recordNames(openedFiles);
  await reported;
  expect([first.names, second.names]).toEqual([[], ['a']]);
});
