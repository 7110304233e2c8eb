import {useHint} from '@/hooks/useHint';
import {useDocument, useEditor} from './useEditorSession';
import {useSelectedClip} from './useSelection';

/** Offers the hints for the timeline and the camera at the moment when their gestures apply. */
export function useGestureHints(): void {
  const laneCount = useDocument(state => state.project.lanes.length);
  const isTimelineExpanded = useEditor(state => state.activePanel === null);
  const isLaneSelected = useEditor(state => state.selection?.type === 'lane');
  const clip = useSelectedClip();
  const isCameraSelected = clip?.kind === 'camera';

  useHint('moveClip', isTimelineExpanded && clip !== undefined);
  useHint('moveLane', isTimelineExpanded && isLaneSelected && laneCount > 1);
  useHint('zoomTimeline', isTimelineExpanded && laneCount > 0);
  useHint('orbitCamera', isCameraSelected);
  useHint('dollyCamera', isCameraSelected);
  useHint('tiltCamera', isCameraSelected);
}
