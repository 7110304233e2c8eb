import {fillLane} from '@/engine/edits/media';
import {useEditorSession} from './useEditorSession';

/** Returns a function that offers to fill the frame with a clip's whole lane, where any of its pictures leaves bars. */
export function useFillOffer(): (clipId: string) => void {
  const {documentStore, editorStore} = useEditorSession();

  return clipId => {
    const {project, commitEdit} = documentStore.getState();
    if (fillLane(project, clipId) !== project) {
      editorStore.getState().setNotice({
        tone: 'info',
        message: 'Some clips don’t fill the frame',
        action: {
          label: 'Fill all',
          onPress: () => commitEdit(current => fillLane(current, clipId)),
        },
      });
    }
  };
}
