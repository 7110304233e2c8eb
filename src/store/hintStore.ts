import {createStore, type StoreApi} from 'zustand';
import type {KeyValuePort} from '@/services/ports/storage';

/** In order of priority. Each fits one line at 360 pt with the largest text. */
export const HINT_TEXTS = {
  resetSlider: 'Double-tap a slider to reset it',
  orbitCamera: 'Drag the canvas to orbit',
  dollyCamera: 'Pinch the canvas to dolly',
  tiltCamera: 'Drag with two fingers to tilt',
  moveClip: 'Touch and hold a clip to move it',
  moveLane: 'Hold a lane’s icon to reorder it',
  zoomTimeline: 'Pinch the timeline to zoom',
};

export type HintId = keyof typeof HINT_TEXTS;

export interface HintState {
  shownHint: HintId | undefined;
  /** Queues the hint, unless the user has read it before. */
  offerHint(hintId: HintId): void;
  withdrawHint(hintId: HintId): void;
  markHintRead(hintId: HintId): void;
}

function getStorageKey(hintId: HintId): string {
  return `hint.${hintId}`;
}

/** One-time hints for the gestures that cannot be guessed. One shows at a time. */
export function createHintStore(keyValue: KeyValuePort): StoreApi<HintState> {
  const offeredIds = new Set<HintId>();

  return createStore<HintState>((set, get) => {
    function publishHint(): void {
      set({
        shownHint: (Object.keys(HINT_TEXTS) as HintId[]).find(id =>
          offeredIds.has(id),
        ),
      });
    }

    return {
      shownHint: undefined,
      offerHint(hintId) {
        if (keyValue.getString(getStorageKey(hintId)) === undefined) {
          offeredIds.add(hintId);
          publishHint();
        }
      },
      withdrawHint(hintId) {
        offeredIds.delete(hintId);
        publishHint();
      },
      markHintRead(hintId) {
        keyValue.setString(getStorageKey(hintId), 'read');
        get().withdrawHint(hintId);
      },
    };
  });
}
