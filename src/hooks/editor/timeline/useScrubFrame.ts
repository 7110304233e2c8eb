import {useCallback, useEffect, useRef} from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useEditorSession} from '@/hooks/editor/useEditorSession';
import {FADE_MS} from '@/theme/metrics';
import type {TimelineValues} from './timelineValues';

/**
 * Links the timeline and the player in both directions. The timeline follows the player,
 * and setting the returned value scrolls the timeline at once and makes the player follow.
 * The value is NaN once anything else has moved the playhead.
 */
export function useScrubFrame({
  scrollFrame,
}: TimelineValues): SharedValue<number> {
  const {player, documentStore} = useEditorSession();
  const scrubFrame = useSharedValue(NaN);
  const syncedFrame = useRef(0);

  const seekPlayer = useCallback(
    (frame: number) => {
      syncedFrame.current = frame;
      player.scrubToFrame(frame);
    },
    [player],
  );

  useAnimatedReaction(
    () => scrubFrame.get(),
    (frame, previousFrame) => {
      if (Number.isNaN(frame) || frame === previousFrame) {
        return;
      }
      if (Math.round(frame) !== Math.round(scrollFrame.get())) {
        scheduleOnRN(seekPlayer, Math.round(frame));
      }
      scrollFrame.set(frame);
    },
  );

  useEffect(() => {
    function followPlayer(): void {
      const frame = player.getFrame();
      syncedFrame.current = frame;
      scrubFrame.set(NaN);
      scrollFrame.set(
        player.isPlaying() ? frame : withTiming(frame, {duration: FADE_MS}),
      );
    }
    const unsubscribeFromPlayer = player.subscribe(() => {
      // A draft that shortens the film moves the playhead. Following it would move the timeline under the finger.
      const isDragging = documentStore.getState().draft && !player.isPlaying();
      if (!isDragging && player.getFrame() !== syncedFrame.current) {
        followPlayer();
      }
    });
    const unsubscribeFromDocument = documentStore.subscribe(
      (state, previous) => {
        if (previous.draft && !state.draft) {
          followPlayer();
        }
      },
    );
    return () => {
      unsubscribeFromPlayer();
      unsubscribeFromDocument();
    };
  }, [player, documentStore, scrollFrame, scrubFrame]);

  return scrubFrame;
}
