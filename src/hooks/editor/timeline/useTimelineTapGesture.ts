import type {TapGesture} from 'react-native-gesture-handler';
import {useEditorSession} from '@/hooks/editor/useEditorSession';
import {usePointerTap} from '@/hooks/editor/usePointerTap';
import {findClipHandle, type ClipHandle} from './handles';
import {
  findTimelineHit,
  getFrameAtX,
  type TimelineLayout,
} from './timelineLayout';
import {RULER_HEIGHT_PT} from './timelineMetrics';

/** A tap on the ruler or a diamond moves the playhead there. Any other selects what it hits. */
export function useTimelineTapGesture(
  layout: TimelineLayout,
  handles: readonly ClipHandle[],
  onAppend: (laneId: string) => void,
): TapGesture {
  const {player, editorStore} = useEditorSession();
  const {values, size, isFolded} = layout;
  const {setSelection} = editorStore.getState();

  return usePointerTap(point => {
    const handle = findClipHandle(handles, values, size.width, point);
    const hit = findTimelineHit(layout, point);
    if (point.y < RULER_HEIGHT_PT) {
      player.seekToFrame(getFrameAtX(values, size.width, point.x));
    } else if (handle?.type === 'keyframe') {
      player.seekToFrame(handle.frame);
    } else if (hit?.type === 'append') {
      onAppend(hit.id);
    } else if (hit) {
      setSelection({type: hit.type, id: hit.id});
    } else if (!isFolded) {
      setSelection(null);
    }
  });
}
