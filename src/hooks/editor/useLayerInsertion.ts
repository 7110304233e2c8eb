import {locateCamera} from '@/engine/camera/cameraProps';
import type {Edit} from '@/engine/edits/applyEdit';
import {
  ensureCamera,
  insertAdjustment,
  insertShape,
} from '@/engine/edits/compositingLayers';
import type {ShapeKind} from '@/engine/film/payloads/shape';
import type {PanelId} from '@/store/editorStore';
import {createId} from '@/utils/createId';
import {useEditorSession} from './useEditorSession';

/** Each action selects its layer and opens the layer's panel. It returns false when the edit is refused. */
export interface LayerInsertion {
  addShape(shape: ShapeKind): boolean;
  addAdjustment(): boolean;
  /** Selects the film's camera, adding it first if need be. `followingEdit` joins the same undo step. */
  addCamera(followingEdit?: Edit): boolean;
}

export function useLayerInsertion(): LayerInsertion {
  const {documentStore, editorStore, player} = useEditorSession();

  function insertAndSelect(
    clipId: string,
    panelId: PanelId,
    edit: Edit,
  ): boolean {
    const isCommitted = documentStore.getState().commitEdit(edit);
    if (isCommitted) {
      editorStore.getState().selectClip(clipId);
      editorStore.getState().setActivePanel(panelId);
    }
    return isCommitted;
  }

  return {
    addShape(shape) {
      const clipId = createId();
      return insertAndSelect(clipId, 'shape', project =>
        insertShape(project, clipId, shape, player.getFrame()),
      );
    },
    addAdjustment() {
      const clipId = createId();
      return insertAndSelect(clipId, 'adjust', project =>
        insertAdjustment(project, clipId),
      );
    },
    addCamera(followingEdit = project => project) {
      const clipId =
        locateCamera(documentStore.getState().project)?.clip.id ?? createId();
      return insertAndSelect(clipId, 'camera', project =>
        followingEdit(ensureCamera(project, clipId)),
      );
    },
  };
}
