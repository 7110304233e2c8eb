import {createContext, useContext, useSyncExternalStore} from 'react';
import type {SharedValue} from 'react-native-reanimated';
import {useStore} from 'zustand';
import type {DocumentState} from '@/store/documentStore';
import type {EditorSession} from '@/store/editorSession';
import type {EditorState} from '@/store/editorStore';

export interface EditorContextValue extends EditorSession {
  /** Mirrors the player's frame for the UI thread. */
  playheadFrame: SharedValue<number>;
}

export const EditorContext = createContext<EditorContextValue | null>(null);

export function useEditorSession(): EditorContextValue {
  const session = useContext(EditorContext);
  if (!session) {
    throw new Error('useEditorSession was called outside EditorContext');
  }
  return session;
}

export function useDocument<Value>(
  selector: (state: DocumentState) => Value,
): Value {
  return useStore(useEditorSession().documentStore, selector);
}

/** Follows the player. `getValue` must not read the playhead, which changes on every frame. */
export function usePlayer<Value>(getValue: () => Value): Value {
  return useSyncExternalStore(useEditorSession().player.subscribe, getValue);
}

export function useEditor<Value>(
  selector: (state: EditorState) => Value,
): Value {
  return useStore(useEditorSession().editorStore, selector);
}
