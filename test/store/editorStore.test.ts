import {expect, test} from '@jest/globals';
import {createEditorStore} from '@/store/editorStore';

test('back closes the text entry before the panel under it', () => {
  const store = createEditorStore();
  store.setState({activePanel: 'text', textEntry: {label: 'Words'}});

  expect(store.getState().closeTopView()).toBe(true);
  expect(store.getState()).toMatchObject({
    activePanel: 'text',
    textEntry: null,
  });
});

test('back closes the full-screen preview, then the panel, and only then leaves', () => {
  const store = createEditorStore();
  store.setState({activePanel: 'adjust', isFullScreen: true});
  const {closeTopView} = store.getState();

  closeTopView();
  expect(store.getState()).toMatchObject({
    activePanel: 'adjust',
    isFullScreen: false,
  });
  closeTopView();
  expect(store.getState().activePanel).toBeNull();
  expect(closeTopView()).toBe(false);
});
