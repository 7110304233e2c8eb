import {fillWithMedia} from '@/engine/edits/masks';
import {createId} from '@/utils/createId';
import {useEditorSession} from './useEditorSession';
import {useAssetPicker} from './useAssetPicker';

/** Returns an action that picks a video or picture and shows it inside a text or shape, in one undo step. */
export function useMediaFill(): (sourceClipId: string) => Promise<void> {
  const {documentStore} = useEditorSession();
  const pickAssets = useAssetPicker();
  return async sourceClipId => {
    const [asset] = await pickAssets('photos', {allowsMultiple: false});
    if (asset) {
      documentStore
        .getState()
        .commitEdit(project =>
          fillWithMedia(project, sourceClipId, createId(), asset),
        );
    }
  };
}
