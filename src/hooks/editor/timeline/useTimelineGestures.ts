import {useMemo} from 'react';
import {
  useSimultaneousGestures,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import {useSelectedClip} from '@/hooks/editor/useSelection';
import {useSelectedCut} from '@/hooks/editor/useSelectedCut';
import {listClipHandles, listEdgeHandles} from './handles';
import type {TimelineLayout} from './timelineLayout';
import {getTransitionSpan} from './useDraftSpans';
import {useHandleGesture} from './useHandleGesture';
import {useMoveGesture} from './useMoveGesture';
import {useScrollGesture} from './useScrollGesture';
import {useTimelineTapGesture} from './useTimelineTapGesture';
import {useZoomGesture} from './useZoomGesture';

/** All gestures of the timeline. Each sees every touch, and `touchOwner` records which one has claimed it. */
export function useTimelineGestures(
  layout: TimelineLayout,
  onAppend: (laneId: string) => void,
): ComposedGesture {
  const clip = useSelectedClip();
  const cut = useSelectedCut();
  const {rows, selectedRow} = layout;
  const isLocked = rows[selectedRow]?.locked;
  const handles = useMemo(() => {
    if (isLocked) {
      return [];
    }
    if (cut?.transition) {
      return listEdgeHandles(
        getTransitionSpan(cut.lane, cut.transition),
        selectedRow,
      );
    }
    return clip ? listClipHandles(clip, selectedRow) : [];
  }, [clip, cut, isLocked, selectedRow]);
  return useSimultaneousGestures(
    useScrollGesture(layout, handles),
    useZoomGesture(layout),
    useHandleGesture(layout, handles),
    useMoveGesture(layout),
    useTimelineTapGesture(layout, handles, onAppend),
  );
}
