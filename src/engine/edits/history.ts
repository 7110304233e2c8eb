import type {Project} from '@/engine/film/model';

const MAX_UNDO_STEPS = 100;

/** Drops the states after `cursor` and appends `project`. The new cursor is the last index. */
export function appendHistoryState(
  states: readonly Project[],
  cursor: number,
  project: Project,
): Project[] {
  return [
    ...states.slice(Math.max(0, cursor + 1 - MAX_UNDO_STEPS), cursor + 1),
    project,
  ];
}
