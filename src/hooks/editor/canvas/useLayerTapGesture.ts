import {useRef} from 'react';
import type {TapGesture} from 'react-native-gesture-handler';
import type {Point} from '@/engine/geometry/rect';
import {useEditorSession} from '@/hooks/editor/useEditorSession';
import {usePointerTap} from '@/hooks/editor/usePointerTap';
import {findLayerAt} from './layerTargets';
import type {CanvasScene} from './useLayerOutlines';

/** A touch pauses playback. A tap selects what is under it, or resumes the full-screen preview. */
export function useLayerTapGesture(scene: CanvasScene): TapGesture {
  const {editorStore, player} = useEditorSession();
  const wasPlaying = useRef(false);

  function handleTouchDown(): void {
    wasPlaying.current = player.isPlaying();
    player.pause();
  }

  function handleTap(point: Point): void {
    const {isFullScreen, setSelection} = editorStore.getState();
    if (!isFullScreen) {
      const clip = findLayerAt(scene, point)?.layer.clip;
      setSelection(clip ? {type: 'clip', id: clip.id} : null);
    } else if (!wasPlaying.current) {
      player.play();
    }
  }

  return usePointerTap(handleTap, handleTouchDown);
}
