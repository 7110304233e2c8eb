import {findTransitionCut, type Cut} from '@/engine/edits/cuts';
import {useDocument, useEditor} from './useEditorSession';

/** The cut of the selected transition. */
export function useSelectedCut(): Cut | undefined {
  const selection = useEditor(state => state.selection);
  return useDocument(({project}) =>
    selection?.type === 'transition'
      ? findTransitionCut(project.lanes, selection.id)
      : undefined,
  );
}
