import {useCallback, useEffect, useRef} from 'react';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {measureOutline, type LayerOutline} from '@/engine/edits/layerOutline';
import {getFrameSize} from '@/engine/film/frameSize';
import type {Project} from '@/engine/film/model';
import {planActiveItems} from '@/engine/render/planFrame';
import {listLayers} from '@/engine/render/plannedItems';
import type {PlannedLayer} from '@/engine/render/types';
import {useEditorSession} from '@/hooks/editor/useEditorSession';
import {useServices} from '@/hooks/useAppContext';
import {getShownProject} from '@/store/documentStore';
import type {CanvasLayout} from './canvasLayout';
import {
  NO_SELECTION_PATHS,
  getSelectionPaths,
  type SelectionPaths,
} from './selectionPaths';

/** The layers that the canvas shows now, as its gestures see them. */
export interface CanvasScene {
  layout: CanvasLayout;
  /** In drawing order. */
  listOutlines(): LayerOutline[];
  findSelectedOutline(): LayerOutline | undefined;
}

/** Follows the playhead, the draft and the selection, with no React render. */
export function useLayerOutlines(
  layout: CanvasLayout,
): [CanvasScene, SharedValue<SelectionPaths>] {
  const {fonts, renderResources: resources} = useServices();
  const {player, documentStore, editorStore} = useEditorSession();
  const selectionPaths = useSharedValue(NO_SELECTION_PATHS);
  /** The latest layers whose fonts have loaded, so that they can be measured synchronously. */
  const measurable = useRef<{project: Project; layers: PlannedLayer[]}>(null);

  const listOutlines = useCallback(
    (clipId?: string): LayerOutline[] => {
      if (!measurable.current) {
        return [];
      }
      const {project, layers} = measurable.current;
      const context = {resources, frameSize: getFrameSize(project.aspect)};
      return layers
        .filter(({clip}) => clipId === undefined || clip.id === clipId)
        .flatMap(layer => measureOutline(project, layer, context) ?? []);
    },
    [resources],
  );

  const findSelectedOutline = useCallback(() => {
    const {selection} = editorStore.getState();
    return selection?.type === 'clip'
      ? listOutlines(selection.id)[0]
      : undefined;
  }, [editorStore, listOutlines]);

  useEffect(() => {
    let latestRequest = 0;
    async function updateOutlines(): Promise<void> {
      const request = ++latestRequest;
      if (player.isPlaying() && measurable.current?.layers.length === 0) {
        return;
      }
      const project = getShownProject(documentStore.getState());
      // Playback shows no selection, and a touch on the canvas pauses it.
      const layers = player.isPlaying()
        ? []
        : listLayers(planActiveItems(project, player.getDisplayedTimeMs()));
      await fonts.loadFontsFor(layers);
      if (request === latestRequest) {
        measurable.current = {project, layers};
        const outline = findSelectedOutline();
        selectionPaths.set(
          outline ? getSelectionPaths(layout, outline) : NO_SELECTION_PATHS,
        );
      }
    }
    const handleChange = (): void => {
      updateOutlines().catch(editorStore.getState().showError);
    };
    handleChange();
    const subscriptions = [
      player.subscribe(handleChange),
      editorStore.subscribe(handleChange),
    ];
    return () => {
      latestRequest++;
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }, [
    player,
    documentStore,
    editorStore,
    fonts,
    layout,
    selectionPaths,
    findSelectedOutline,
  ]);

  return [{layout, listOutlines, findSelectedOutline}, selectionPaths];
}
