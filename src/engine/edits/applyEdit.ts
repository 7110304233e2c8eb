import {syncFollowingClips} from '@/engine/film/followingClips';
import type {Project} from '@/engine/film/model';
import {findViolation} from '@/engine/film/validation';
import {UserError} from '@/utils/UserError';

/** A pure change to a film. It refuses by throwing a `UserError`. */
export type Edit = (project: Project) => Project;

/** Runs `edit`, and refuses a result that could not be opened again. */
export function applyEdit(project: Project, edit: Edit): Project {
  const edited = syncFollowingClips(edit(project));
  const violation = findViolation(edited);
  if (violation) {
    throw new UserError(violation);
  }
  return edited;
}
