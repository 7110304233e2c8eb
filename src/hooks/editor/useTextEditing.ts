import type {Edit} from '@/engine/edits/applyEdit';
import {insertText} from '@/engine/edits/insert';
import {changeTextPreset, insertTextPreset} from '@/engine/edits/text';
import {setPayloadFields, updateClip} from '@/engine/edits/update';
import {LIMITS} from '@/engine/film/constants';
import type {Clip} from '@/engine/film/model';
import type {TextProps} from '@/engine/film/payloads/text';
import {findClip} from '@/engine/film/queries';
import {exceedsLetterCount} from '@/engine/text/graphemes';
import {
  findFittedStaggerMs,
  findLegibleFrame,
  type TextTiming,
} from '@/engine/text/scene/timing';
import {useServices} from '@/hooks/useAppContext';
import {measureText} from '@/services/render/textPreviews';
import {createId} from '@/utils/createId';
import {useEditorSession} from './useEditorSession';

const INITIAL_TEXT = 'Your text';

export interface TextEditing {
  /** Opens the keyboard on a text clip's words. One typing session is one undo step. */
  editWords(clipId: string, initialText: string): void;
  /** Adds a text with no preset at the playhead, and opens the keyboard on it. */
  addPlainText(): void;
  /** Adds a preset at the playhead, then moves the playhead to where its words show. */
  addPreset(presetId: string): void;
  changePreset(clipId: string, presetId: string | null): void;
  setTextProps(clipId: string, fields: Partial<TextProps>): void;
  /** Plays a text from its start until its words stand complete. */
  playReveal(clipId: string): void;
}

function validateWords(text: string): string | null {
  return exceedsLetterCount(text, LIMITS.textLetterCount)
    ? 'Use at most 2,000 letters.'
    : null;
}

export function useTextEditing(): TextEditing {
  const services = useServices();
  const {documentStore, editorStore, player} = useEditorSession();
  const {commitEdit} = documentStore.getState();
  const editor = editorStore.getState();

  /** Runs `task` once the clip's fonts have loaded, unless the clip has changed meanwhile. */
  function withTiming(
    clipId: string,
    task: (timing: TextTiming, clip: Clip, fps: number) => void,
  ): void {
    const {project} = documentStore.getState();
    const clip = findClip(project, clipId);
    if (clip) {
      measureText(services, clip.payload, project.aspect).then(({timing}) => {
        if (findClip(documentStore.getState().project, clipId) === clip) {
          task(timing, clip, project.fps);
        }
      }, editor.showError);
    }
  }

  function seekToWords(clipId: string): void {
    withTiming(clipId, (timing, clip, fps) =>
      player.seekToFrame(
        findLegibleFrame(timing, clip, fps, player.getFrame()),
      ),
    );
  }

  function playReveal(clipId: string): void {
    withTiming(clipId, (timing, clip, fps) => {
      if (timing.inEndMs > 0) {
        player.seekToFrame(clip.startFrame);
        player.play(findLegibleFrame(timing, clip, fps, clip.startFrame));
      }
    });
  }

  function setTextProps(
    clipId: string,
    fields: Partial<TextProps>,
    mergeKey?: string,
  ): void {
    commitEdit(project => setPayloadFields(project, clipId, fields), mergeKey);
  }

  function offerToFitReveal(clipId: string): void {
    withTiming(clipId, (timing, clip, fps) => {
      const staggerMs = findFittedStaggerMs(timing, clip, fps);
      if (staggerMs !== null) {
        editor.setNotice({
          tone: 'info',
          message: 'The reveal is longer than the clip.',
          action: {
            label: 'Fit',
            onPress: () => setTextProps(clipId, {staggerMs}),
          },
        });
      }
    });
  }

  function editWords(clipId: string, initialText: string): void {
    // A locked lane refuses here, since its message would be hidden behind the keyboard.
    if (!commitEdit(project => updateClip(project, clipId, clip => clip))) {
      return;
    }
    const mergeKey = createId();
    player.pause();
    seekToWords(clipId);
    editor.setTextEntry({
      label: 'Words',
      kind: 'paragraph',
      initialText,
      validateText: validateWords,
      onChangeText(text) {
        setTextProps(clipId, {text}, mergeKey);
        seekToWords(clipId);
      },
      onSubmit: () => offerToFitReveal(clipId),
    });
  }

  function insertAndSelect(clipId: string, insert: Edit): boolean {
    const isInserted = commitEdit(insert);
    if (isInserted) {
      editor.selectClip(clipId);
      editor.setActivePanel('text');
    }
    return isInserted;
  }

  function addPlainText(): void {
    const clipId = createId();
    if (
      insertAndSelect(clipId, project =>
        insertText(project, clipId, {text: INITIAL_TEXT}, player.getFrame()),
      )
    ) {
      editWords(clipId, INITIAL_TEXT);
    }
  }

  function addPreset(presetId: string): void {
    const clipId = createId();
    insertAndSelect(clipId, project =>
      insertTextPreset(project, clipId, presetId, player.getFrame()),
    );
    seekToWords(clipId);
  }

  function changePreset(clipId: string, presetId: string | null): void {
    commitEdit(project => changeTextPreset(project, clipId, presetId));
    seekToWords(clipId);
  }

  return {
    editWords,
    addPlainText,
    addPreset,
    changePreset,
    setTextProps,
    playReveal,
  };
}
