import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import {findTransitionAtEdge} from '@/engine/edits/transitions';
import type {Lane} from '@/engine/film/model';
import {findById} from '@/engine/film/queries';
import {listMountedClips} from '@/hooks/editor/timeline/mountedClips';
import {canAppendTo} from '@/hooks/editor/timeline/timelineLayout';
import {
  CLIP_INSET_PT,
  ROW_HEIGHT_PT,
} from '@/hooks/editor/timeline/timelineMetrics';
import {getTransitionSpan} from '@/hooks/editor/timeline/useDraftSpans';
import {useLiftStyle} from '@/hooks/editor/timeline/useLiftStyle';
import type {FrameWindow} from '@/hooks/editor/timeline/useVisibleWindow';
import type {Selection} from '@/store/editorStore';
import {DISABLED_OPACITY} from '@/theme/metrics';
import {AppendButton} from './AppendButton';
import {ClipSelection} from './ClipSelection';
import {ClipView} from './ClipView';
import {LaneHeader} from './LaneHeader';
import {ScrollingTrack} from './ScrollingTrack';
import {TransitionBlock} from './TransitionBlock';

interface LaneRowProps {
  lane: Lane;
  row: number;
  /** Null unless the selection is this lane or on it. */
  selection: Selection | null;
  frameWindow: FrameWindow;
  onAppend: (laneId: string) => void;
}

export function LaneRow({
  lane,
  row,
  selection,
  frameWindow,
  onAppend,
}: LaneRowProps): ReactElement {
  const liftStyle = useLiftStyle('lane', lane.id);
  const selectedClip =
    selection?.type === 'clip' ? findById(lane.clips, selection.id) : undefined;
  const clips = listMountedClips(lane, frameWindow, selectedClip);
  const transitions = clips.flatMap(
    clip => findTransitionAtEdge(lane, clip.id, 'end') ?? [],
  );
  return (
    <Animated.View
      testID="lane"
      style={[
        styles.row,
        selection && styles.selected,
        {top: row * ROW_HEIGHT_PT},
        liftStyle,
      ]}>
      <ScrollingTrack style={[styles.track, lane.hidden && styles.hidden]}>
        {clips.map(clip => (
          <ClipView
            key={clip.id}
            clip={clip}
            isSelected={clip === selectedClip}
            frameWindow={frameWindow}
          />
        ))}
        {transitions.map(transition => (
          <TransitionBlock
            key={transition.id}
            transition={transition}
            isLocked={lane.locked}
            span={getTransitionSpan(lane, transition)}
            bounds={frameWindow}
            isSelected={
              selection?.type === 'transition' && selection.id === transition.id
            }
          />
        ))}
        {canAppendTo(lane) && <AppendButton lane={lane} onAppend={onAppend} />}
        {selectedClip && (
          <ClipSelection
            key={selectedClip.id}
            clip={selectedClip}
            isLocked={lane.locked}
            frameWindow={frameWindow}
          />
        )}
      </ScrollingTrack>
      <LaneHeader lane={lane} isSelected={selection?.type === 'lane'} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {position: 'absolute', left: 0, right: 0, height: ROW_HEIGHT_PT},
  // What is dragged is selected, and passes over the other rows.
  selected: {zIndex: 1},
  track: {top: CLIP_INSET_PT, bottom: CLIP_INSET_PT},
  hidden: {opacity: DISABLED_OPACITY},
});
