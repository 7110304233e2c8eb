import {findFootageSpan} from '@/engine/edits/clipSpan';
import type {Clip, Lane, Project} from '@/engine/film/model';
import {findById, findClip, locateClip} from '@/engine/film/queries';
import type {Selection} from '@/store/editorStore';
import {useDocument, useEditor} from './useEditorSession';

export function findSelectedClip(
  project: Project,
  selection: Selection | null,
): Clip | undefined {
  return selection?.type === 'clip'
    ? findClip(project, selection.id)
    : undefined;
}

/** The selected lane, or the lane of the selected clip or transition. */
function findSelectedLane(
  project: Project,
  selection: Selection | null,
): Lane | undefined {
  switch (selection?.type) {
    case 'clip':
      return locateClip(project, selection.id)?.lane;
    case 'transition':
      return project.lanes.find(lane =>
        findById(lane.transitions, selection.id),
      );
    case 'lane':
      return findById(project.lanes, selection.id);
    default:
      return undefined;
  }
}

export function useSelectedClip(): Clip | undefined {
  const selection = useEditor(state => state.selection);
  return useDocument(state => findSelectedClip(state.project, selection));
}

/** The selected clip, when it plays a video or a sound. */
export function useSelectedFootage(): Clip | undefined {
  const clip = useSelectedClip();
  return useDocument(({project}) =>
    clip && findFootageSpan(project, clip) ? clip : undefined,
  );
}

export function useSelectedLane(): Lane | undefined {
  const selection = useEditor(state => state.selection);
  return useDocument(state => findSelectedLane(state.project, selection));
}
