import type {StoreApi} from 'zustand';
import type {Project} from '@/engine/film/model';
import {Autosaver} from '@/services/Autosaver';
import type {Services} from '@/services/createServices';
import type {Player} from '@/services/player/Player';
import {
  createDocumentStore,
  getShownProject,
  type DocumentState,
} from './documentStore';
import {createEditorStore, type EditorState} from './editorStore';

/** Everything that lives for as long as one film is open. */
export interface EditorSession {
  documentStore: StoreApi<DocumentState>;
  editorStore: StoreApi<EditorState>;
  player: Player;
  autosaver: Autosaver;
  close(): Promise<void>;
}

export function openEditorSession(
  services: Services,
  project: Project,
): EditorSession {
  const editorStore = createEditorStore();
  const {showError, withdrawOffer} = editorStore.getState();
  const documentStore = createDocumentStore(
    project,
    services.ports.keyValue,
    showError,
  );
  const player = services.createPlayer(project, error =>
    showError(error, "The preview couldn't be drawn."),
  );
  const autosaver = new Autosaver(services.projectStore, error =>
    showError(error, "Your latest changes aren't saved."),
  );

  documentStore.subscribe((state, previous) => {
    const shownProject = getShownProject(state);
    if (shownProject !== getShownProject(previous)) {
      player.setProject(shownProject);
    }
    if (state.project !== previous.project) {
      autosaver.scheduleSave(state.project);
      withdrawOffer();
    }
  });
  // Filmstrips would take decoders and frame time from playback.
  player.subscribe(() => services.filmstrips.setPaused(player.isPlaying()));

  const unsubscribeFromAppState = services.ports.appState.subscribe(
    isActive => {
      if (!isActive) {
        player.pause();
        autosaver.flushChanges();
      }
    },
  );

  return {
    documentStore,
    editorStore,
    player,
    autosaver,
    async close() {
      unsubscribeFromAppState();
      await Promise.all([autosaver.flushChanges(), player.dispose()]);
    },
  };
}
