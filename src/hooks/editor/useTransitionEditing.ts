import {useEffect, useState} from 'react';
import {DEFAULT_TRANSITION_ID, getTransitionPreset} from '@/data/transitions';
import {DEFAULT_TRANSITION_SECONDS} from '@/engine/edits/addTransition';
import {
  acceptsTransitions,
  applyTransition,
  applyTransitionToAllCuts,
  resizeTransition,
  type TransitionRequest,
} from '@/engine/edits/applyTransition';
import {
  findNearestCut,
  findTransitionCut,
  getCutFrame,
  listCuts,
  type Cut,
} from '@/engine/edits/cuts';
import type {Transition} from '@/engine/film/model';
import {getEndFrame} from '@/engine/film/time';
import type {EditorSession} from '@/store/editorSession';
import {createId} from '@/utils/createId';
import {formatCount} from '@/utils/format';
import {useDocument, useEditorSession, usePlayer} from './useEditorSession';
import {useSelectedLane} from './useSelection';

const LEAD_IN_SECONDS = 0.3;

export interface TransitionEditing {
  /** The transition on the cut that a tap would change. */
  transition: Transition | undefined;
  /** Its length, or else that of the next one to be added. */
  seconds: number;
  applyPreset(presetId: string): void;
  applyToAllCuts(): void;
  /** The caller ends the gesture with `commitDraft`. */
  previewSeconds(seconds: number): void;
}

/** Selects the cut's transition and plays it. Throughout, the playhead is nearer to this cut than to any other. */
function showTransition(
  {editorStore, player}: EditorSession,
  {left, right, transition}: Cut,
  fps: number,
): void {
  if (transition) {
    editorStore
      .getState()
      .setSelection({type: 'transition', id: transition.id});
    const leadFrames = Math.floor(
      Math.min(LEAD_IN_SECONDS * fps, (left.frameCount - 1) / 2),
    );
    player.seekToFrame(getEndFrame(left) - leadFrames);
    player.play(right.startFrame);
  }
}

/** Moves the playhead to a transition when it is selected, so that it is the one that the panel changes. */
function useSeekToSelectedTransition(): void {
  const {documentStore, editorStore, player} = useEditorSession();
  useEffect(
    () =>
      editorStore.subscribe(({selection}, previous) => {
        const cut =
          selection !== previous.selection &&
          selection?.type === 'transition' &&
          findTransitionCut(
            documentStore.getState().project.lanes,
            selection.id,
          );
        if (cut) {
          player.seekToFrame(getCutFrame(cut));
        }
      }),
    [documentStore, editorStore, player],
  );
}

/** Edits the cut nearest the playhead: on the selected lane, or with no selection on any visible, unlocked one. */
export function useTransitionEditing(): TransitionEditing {
  const session = useEditorSession();
  const {documentStore, editorStore, player} = session;
  const {commitEdit, previewEdit} = documentStore.getState();
  const {setNotice} = editorStore.getState();
  const fps = useDocument(state => state.project.fps);
  const selectedLaneId = useSelectedLane()?.id;
  const [lastSeconds, setLastSeconds] = useState(DEFAULT_TRANSITION_SECONDS);
  const [lastPresetId, setLastPresetId] = useState(DEFAULT_TRANSITION_ID);
  useSeekToSelectedTransition();

  function findTargetCut(): Cut | undefined {
    const lanes = documentStore
      .getState()
      .project.lanes.filter(lane =>
        selectedLaneId === undefined
          ? acceptsTransitions(lane) && !lane.locked && !lane.hidden
          : lane.id === selectedLaneId,
      );
    return findNearestCut(lanes, player.getFrame());
  }

  const transition = usePlayer(() => findTargetCut()?.transition);
  const seconds = transition ? transition.frameCount / fps : lastSeconds;

  function createRequest(presetId: string): TransitionRequest {
    return {id: createId(), presetId, frameCount: Math.round(seconds * fps)};
  }

  return {
    transition,
    seconds,
    applyPreset(presetId) {
      const request = createRequest(presetId);
      const laneId = findTargetCut()?.lane.id ?? null;
      const cut =
        commitEdit(project =>
          applyTransition(project, laneId, player.getFrame(), request),
        ) &&
        findTransitionCut(
          documentStore.getState().project.lanes,
          transition?.id ?? request.id,
        );
      if (cut) {
        setLastPresetId(presetId);
        setNotice(null);
        showTransition(session, cut, fps);
      }
    },
    applyToAllCuts() {
      const request = createRequest(transition?.presetId ?? lastPresetId);
      const laneId = findTargetCut()?.lane.id ?? null;
      const cut =
        commitEdit(project =>
          applyTransitionToAllCuts(project, laneId, request),
        ) && findTargetCut();
      if (cut) {
        const appliedCount = cut.lane.transitions.length;
        const skippedCount = listCuts(cut.lane).length - appliedCount;
        setNotice({
          tone: 'info',
          message: `${getTransitionPreset(request.presetId).name} is on ${formatCount(appliedCount, 'cut')}.`,
          detail:
            skippedCount > 0
              ? `${formatCount(skippedCount, 'cut')} couldn't take it.`
              : undefined,
        });
        showTransition(session, cut, fps);
      }
    },
    previewSeconds(nextSeconds) {
      setLastSeconds(nextSeconds);
      if (transition) {
        previewEdit(project =>
          resizeTransition(project, transition.id, nextSeconds * fps),
        );
      }
    },
  };
}
