import {createStore, type StoreApi} from 'zustand';
import {toUserError} from '@/services/toUserError';

export type TabId =
  | 'add'
  | 'text'
  | 'transitions'
  | 'overlays'
  | 'adjust'
  | 'mask'
  | 'camera'
  | 'animate';

/** A tab's panel, or one that the action bar opens. */
export type PanelId =
  | TabId
  | 'ratio'
  | 'background'
  | 'crop'
  | 'replace'
  | 'shape'
  | 'volume'
  | 'speed'
  | 'autoCut';

export interface Selection {
  type: 'clip' | 'transition' | 'lane';
  id: string;
}

export interface Notice {
  tone: 'info' | 'error';
  message: string;
  detail?: string;
  action?: {label: string; onPress: () => void};
}

/** A keyboard prompt. While it is open, the editor shows only the canvas and its field. */
export interface TextEntry {
  label: string;
  initialText: string;
  kind: 'paragraph' | 'line' | 'number';
  /** Returns the reason that `text` is refused, or null. Refused text is never passed on. */
  validateText?: (text: string) => string | null;
  onChangeText?: (text: string) => void;
  onSubmit?: (text: string) => void;
}

export type PhotoAccessChoice = 'settings' | 'files' | 'close';

export type ImportStatus =
  | {type: 'picking'; onCancel: () => void}
  | {type: 'running'; fileCount: number; percent: number; onCancel: () => void}
  | {type: 'photosDenied'; onChoose: (choice: PhotoAccessChoice) => void};

export interface EditorState {
  /** After an undo it may name a record that the film no longer has. */
  selection: Selection | null;
  activePanel: PanelId | null;
  notice: Notice | null;
  textEntry: TextEntry | null;
  importStatus: ImportStatus | null;
  isFullScreen: boolean;
  showsSafeZones: boolean;
  setSelection(selection: Selection | null): void;
  selectClip(clipId: string): void;
  setActivePanel(panelId: PanelId | null): void;
  setNotice(notice: Notice | null): void;
  showError(error: unknown, fallbackMessage?: string): void;
  /** Dismisses a notice that offers a next step, once the user has taken another. */
  withdrawOffer(): void;
  setTextEntry(textEntry: TextEntry | null): void;
  setImportStatus(importStatus: ImportStatus | null): void;
  setFullScreen(isFullScreen: boolean): void;
  setShowsSafeZones(showsSafeZones: boolean): void;
  /** Closes the text entry, import, full-screen preview or panel that is on top. Returns false when none is open. */
  closeTopView(): boolean;
}

/** The editor's view state. None of it is saved or undoable. */
export function createEditorStore(): StoreApi<EditorState> {
  return createStore<EditorState>((set, get) => ({
    selection: null,
    activePanel: null,
    notice: null,
    textEntry: null,
    importStatus: null,
    isFullScreen: false,
    showsSafeZones: false,
    setSelection: selection => set({selection}),
    selectClip: id => set({selection: {type: 'clip', id}}),
    setActivePanel(activePanel) {
      get().withdrawOffer();
      set({activePanel});
    },
    setNotice: notice => set({notice}),
    showError(error, fallbackMessage) {
      const {message, detail} = toUserError(error, fallbackMessage);
      const {notice} = get();
      // A refused drag reports the same error on every move.
      if (notice?.message !== message || notice.detail !== detail) {
        set({notice: {tone: 'error', message, detail}});
      }
    },
    withdrawOffer() {
      const {notice} = get();
      if (notice?.tone === 'info' && notice.action) {
        set({notice: null});
      }
    },
    setTextEntry: textEntry => set({textEntry}),
    setImportStatus: importStatus => set({importStatus}),
    setFullScreen: isFullScreen => set({isFullScreen}),
    setShowsSafeZones: showsSafeZones => set({showsSafeZones}),
    closeTopView() {
      const {textEntry, importStatus, isFullScreen, activePanel} = get();
      if (textEntry) {
        set({textEntry: null});
      } else if (importStatus?.type === 'photosDenied') {
        importStatus.onChoose('close');
      } else if (importStatus) {
        importStatus.onCancel();
      } else if (isFullScreen) {
        set({isFullScreen: false});
      } else if (activePanel) {
        set({activePanel: null});
      } else {
        return false;
      }
      return true;
    },
  }));
}
