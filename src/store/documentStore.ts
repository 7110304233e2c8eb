import {createStore, type StoreApi} from 'zustand';
import {applyEdit, type Edit} from '@/engine/edits/applyEdit';
import type {Project} from '@/engine/film/model';
import type {KeyValuePort} from '@/services/ports/storage';
import {UndoHistory} from '@/services/UndoHistory';
import {UserError} from '@/utils/UserError';

export interface DocumentState {
  /** The committed film. Components select from this. */
  project: Project;
  /** The film during a gesture. Only the preview and shared values follow it, so a drag renders no React. */
  draft: Project | null;
  canUndo: boolean;
  canRedo: boolean;
  /**
   * Applies `edit` as one undo step, and returns false when it is refused.
   * Consecutive edits with the same `mergeKey` share a step.
   */
  commitEdit(edit: Edit, mergeKey?: string): boolean;
  /** Sets the draft to `edit` of the committed film. A refusal keeps the previous draft. */
  previewEdit(edit: Edit): void;
  /** Ends a gesture: the draft becomes one undo step. */
  commitDraft(): void;
  discardDraft(): void;
  undo(): void;
  redo(): void;
}

export function getShownProject({draft, project}: DocumentState): Project {
  return draft ?? project;
}

/** The open film and its undo history. */
export function createDocumentStore(
  initialProject: Project,
  keyValue: KeyValuePort,
  onRefusal: (error: UserError) => void,
): StoreApi<DocumentState> {
  const history = new UndoHistory(keyValue, initialProject);
  let lastMergeKey: string | undefined;

  return createStore<DocumentState>((set, get) => {
    function tryEdit(edit: Edit): Project | null {
      try {
        return applyEdit(get().project, edit);
      } catch (error) {
        if (!(error instanceof UserError)) {
          throw error;
        }
        onRefusal(error);
        return null;
      }
    }

    function publishProject(project: Project, mergeKey?: string): void {
      lastMergeKey = mergeKey;
      set({
        project,
        draft: null,
        canUndo: history.canMoveCursor(-1),
        canRedo: history.canMoveCursor(1),
      });
    }

    function recordStep(project: Project | null, mergeKey?: string): void {
      if (project === null || project === get().project) {
        set({draft: null});
        return;
      }
      history.recordState(
        project,
        mergeKey !== undefined && mergeKey === lastMergeKey,
      );
      publishProject(project, mergeKey);
    }

    return {
      project: initialProject,
      draft: null,
      canUndo: false,
      canRedo: false,
      commitEdit(edit, mergeKey) {
        const edited = tryEdit(edit);
        recordStep(edited, mergeKey);
        return edited !== null;
      },
      previewEdit: edit => set({draft: tryEdit(edit) ?? get().draft}),
      commitDraft: () => recordStep(get().draft),
      discardDraft: () => set({draft: null}),
      undo: () => publishProject(history.moveCursor(-1)),
      redo: () => publishProject(history.moveCursor(1)),
    };
  });
}
