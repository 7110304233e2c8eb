import {beforeEach, expect, jest, test} from '@jest/globals';
import {setClipFields} from '@/engine/edits/update';
import {createDocumentStore} from '@/store/documentStore';
import {createMemoryKeyValue} from '../../dev/ports/memoryKeyValue';
import {buildClip, buildProject} from '../helpers/films';

let store;
let actions;
let keyValue;
let onRefusal;

beforeEach(() => {
  keyValue = createMemoryKeyValue();
  onRefusal = jest.fn();
  store = createDocumentStore(
    buildProject([buildClip('a')]),
    keyValue,
    onRefusal,
  );
  actions = store.getState();
});

const moveClipTo = posX => project => setClipFields(project, 'a', {posX});
const getPosX = () => store.getState().project.lanes[0].clips[0].posX;

test('undo reaches back exactly 100 steps', () => {
  for (let step = 1; step <= 130; step++) {
    actions.commitEdit(moveClipTo(step));
  }
  while (store.getState().canUndo) {
    actions.undo();
  }
  expect(getPosX()).toBe(30);
});

test('redo restores an undone edit', () => {
  actions.commitEdit(moveClipTo(5));
  actions.undo();
  actions.redo();
  expect(getPosX()).toBe(5);
});

test('an edit after an undo clears the redo steps', () => {
  actions.commitEdit(moveClipTo(5));
  actions.undo();
  actions.commitEdit(moveClipTo(6));
  expect(store.getState().canRedo).toBe(false);
});

test('one gesture is one undo step', () => {
  [1, 2, 3].forEach(posX => actions.previewEdit(moveClipTo(posX)));
  actions.commitDraft();
  expect(getPosX()).toBe(3);
  actions.undo();
  expect(getPosX()).toBe(0);
});

test('edits with the same merge key are one undo step', () => {
  [1, 2, 3].forEach(posX => actions.commitEdit(moveClipTo(posX), 'typing'));
  actions.undo();
  expect(getPosX()).toBe(0);
});

test('the undo cursor is on the key-value port', () => {
  [1, 2, 3].forEach(posX => actions.commitEdit(moveClipTo(posX)));
  actions.undo();
  expect(keyValue.getString('undoCursor:film')).toBe('2');
});

test('a refused edit is reported and makes no undo step', () => {
  actions.commitEdit(project => setClipFields(project, 'a', {frameCount: 1e9}));
  expect(onRefusal).toHaveBeenCalledTimes(1);
  expect(store.getState().canUndo).toBe(false);
});
