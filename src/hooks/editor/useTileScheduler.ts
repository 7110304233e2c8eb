import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo} from 'react';
import {useServices} from '@/hooks/useAppContext';
import {TileScheduler} from '@/services/render/TileScheduler';
import {useEditor, useEditorSession} from './useEditorSession';

/** A scheduler that pauses while the film plays or the panel is covered, and yields to the canvas. */
export function useTileScheduler(): TileScheduler {
  const services = useServices();
  const {player} = useEditorSession();
  const showError = useEditor(state => state.showError);
  const isTyping = useEditor(state => state.textEntry !== null);
  const isCovered = !useIsFocused() || isTyping;
  const scheduler = useMemo(
    () =>
      new TileScheduler(services.createRenderer(), error =>
        showError(error, "A preview couldn't be drawn."),
      ),
    [services, showError],
  );

  useEffect(() => {
    const {appState} = services.ports;
    function updatePaused(): void {
      scheduler.setPaused(
        isCovered || player.isPlaying() || !appState.isActive(),
      );
    }
    updatePaused();
    const unsubscribeFromAppState = appState.subscribe(updatePaused);
    const unsubscribeFromPlayer = player.subscribe(() => {
      scheduler.postponeFrames();
      updatePaused();
    });
    return () => {
      unsubscribeFromAppState();
      unsubscribeFromPlayer();
    };
  }, [scheduler, services, player, isCovered]);

  return scheduler;
}
