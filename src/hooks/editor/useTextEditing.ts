import {insertText} from '@/engine/edits/insert';
import {setPayloadFields} from '@/engine/edits/update';
import type {TextProps} from '@/engine/film/payloads/text';
import {createId} from '@/utils/createId';
import {useEditorSession} from './useEditorSession';

const INITIAL_TEXT = 'Your text';

export interface TextEditing {
  /** Opens the keyboard on a text clip's words. One typing session is one undo step. */
  editWords(clipId: string, initialText: string): void;
  /** Adds a text with no preset at the playhead, and opens the keyboard on it. */
  addPlainText(): void;
}

export function useTextEditing(): TextEditing {
  const {documentStore, editorStore, player} = useEditorSession();
  const {commitEdit} = documentStore.getState();
  const editor = editorStore.getState();

  function editWords(clipId: string, initialText: string): void {
    const mergeKey = createId();
    player.pause();
    editor.setTextEntry({
      label: 'Words',
      kind: 'paragraph',
      initialText,
      onChangeText: text =>
        commitEdit(
          project => setPayloadFields<TextProps>(project, clipId, {text}),
          mergeKey,
        ),
    });
  }

  function addPlainText(): void {
    const clipId = createId();
    if (
      commitEdit(project =>
        insertText(project, clipId, {text: INITIAL_TEXT}, player.getFrame()),
      )
    ) {
      editor.selectClip(clipId);
      editor.setActivePanel('text');
      editWords(clipId, INITIAL_TEXT);
    }
  }

  return {editWords, addPlainText};
}
