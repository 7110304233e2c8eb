import type {ReactElement} from 'react';
import {Chip} from '@/components/ui/Chip';
import {
  arrangeAsCards,
  listStackedPictures,
  stageParallax,
} from '@/engine/edits/parallax';
import {useEditorSession} from '@/hooks/editor/useEditorSession';
import {useLayerInsertion} from '@/hooks/editor/useLayerInsertion';

export function SpreadChip(): ReactElement {
  const {documentStore, editorStore} = useEditorSession();
  const {addCamera} = useLayerInsertion();
  const {setNotice} = editorStore.getState();

  function handlePress(): void {
    if (!addCamera(stageParallax)) {
      return;
    }
    const {project, commitEdit} = documentStore.getState();
    // Cut-outs with transparency are meant to stay stacked, so the arrangement is only offered.
    if (listStackedPictures(project).length > 1) {
      setNotice({
        tone: 'info',
        message: 'The pictures overlap',
        action: {label: 'Arrange', onPress: () => commitEdit(arrangeAsCards)},
      });
    } else {
      // The layers keep their apparent size, so the canvas alone would not show that anything happened.
      setNotice({tone: 'info', message: 'Layers spread. Now pick a move.'});
    }
  }

  return <Chip icon="layers" label="Spread in depth" onPress={handlePress} />;
}
