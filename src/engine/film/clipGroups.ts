import type {Clip, Project} from './model';
import {findClip} from './queries';

/** Equal for all pieces of a split clip. */
export function getGroupKey(clip: Clip): string {
  return clip.groupId ?? clip.id;
}

export function findGroupKey(
  project: Project,
  clipId: string | null,
): string | undefined {
  const clip = findClip(project, clipId);
  return clip && getGroupKey(clip);
}
