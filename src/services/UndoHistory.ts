import {appendHistoryState} from '@/engine/edits/history';
import type {Project} from '@/engine/film/model';
import type {KeyValuePort} from './ports/storage';
import {getUndoCursorKey} from './projectKeys';

/** The states of one editing session. The cursor into them lives on the key-value port. */
export class UndoHistory {
  private states: readonly Project[];
  private readonly cursorKey: string;

  constructor(
    private readonly keyValue: KeyValuePort,
    initialProject: Project,
  ) {
    this.states = [initialProject];
    this.cursorKey = getUndoCursorKey(initialProject.id);
    this.setCursor(0);
  }

  canMoveCursor(offset: -1 | 1): boolean {
    return this.states[this.getCursor() + offset] !== undefined;
  }

  /** Returns the state at the new cursor. At either end the cursor stays. */
  moveCursor(offset: -1 | 1): Project {
    if (this.canMoveCursor(offset)) {
      this.setCursor(this.getCursor() + offset);
    }
    return this.states[this.getCursor()];
  }

  /** With `replacesLastStep`, the change joins the previous undo step. */
  recordState(project: Project, replacesLastStep: boolean): void {
    this.states = appendHistoryState(
      this.states,
      this.getCursor() - (replacesLastStep ? 1 : 0),
      project,
    );
    this.setCursor(this.states.length - 1);
  }

  private getCursor(): number {
    return Number(this.keyValue.getString(this.cursorKey));
  }

  private setCursor(cursor: number): void {
    this.keyValue.setString(this.cursorKey, String(cursor));
  }
}
