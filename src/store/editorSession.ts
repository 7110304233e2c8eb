import type {StoreApi} from 'zustand';
import {FORMAT_VERSION} from '@/engine/film/constants';
import type {Project} from '@/engine/film/model';
import {NEWER_VERSION} from '@/engine/film/readDocument';
import {Autosaver} from '@/services/Autosaver';
import type {Services} from '@/services/createServices';
import type {Player} from '@/services/player/Player';
import {
  createDocumentStore,
  getShownProject,
  type DocumentState,
} from './documentStore';
import {createEditorStore, type EditorState} from './editorStore';
import {
  createSoundAnalysisStore,
  type SoundAnalysisState,
} from './soundAnalysisStore';

/** Everything that lives for as long as one film is open. */
export interface EditorSession {
  documentStore: StoreApi<DocumentState>;
  editorStore: StoreApi<EditorState>;
  soundAnalysisStore: StoreApi<SoundAnalysisState>;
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
  const autosaver = new Autosaver(services.projectStore, project, error =>
    showError(error, "Your latest changes aren't saved."),
  );

  const soundAnalysisStore = createSoundAnalysisStore(services.sound, error =>
    showError(error, "The sound couldn't be read."),
  );
  // An undo can bring back any media that the film has had.
  const releaseMediaHold = services.garbageCollector.acquireHold();

  function prepareSound(current: Project): void {
    soundAnalysisStore.getState().analyzeProject(current);
    services.sound.prepareSound(current);
  }

  prepareSound(project);
  if (project.formatVersion > FORMAT_VERSION) {
    editorStore.getState().setNotice({
      tone: 'info',
      message: NEWER_VERSION,
      detail: 'Some parts may not show here, but all of them are kept.',
    });
  }

  documentStore.subscribe((state, previous) => {
    const shownProject = getShownProject(state);
    if (shownProject !== getShownProject(previous)) {
      player.setProject(shownProject);
    }
    if (state.project !== previous.project) {
      autosaver.scheduleSave(state.project);
      withdrawOffer();
      prepareSound(state.project);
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
    soundAnalysisStore,
    player,
    autosaver,
    async close() {
      unsubscribeFromAppState();
      await Promise.all([autosaver.flushChanges(), player.dispose()]);
      await releaseMediaHold();
    },
  };
}
