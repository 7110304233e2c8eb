import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import type {ClipEdge} from '@/engine/edits/clipSpan';
import {indexKeyedFrames} from '@/engine/edits/keyframes';
import {trimClip} from '@/engine/edits/trim';
import type {Clip} from '@/engine/film/model';
import {framesToMs} from '@/engine/film/time';
import {useTimelineValues} from '@/hooks/editor/timeline/timelineValues';
import {
  getClipSpan,
  getDraftKey,
  getPointSpan,
} from '@/hooks/editor/timeline/useDraftSpans';
import {useLiftStyle} from '@/hooks/editor/timeline/useLiftStyle';
import type {FrameWindow} from '@/hooks/editor/timeline/useVisibleWindow';
import {useDocument, useEditorSession} from '@/hooks/editor/useEditorSession';
import {useAppTheme} from '@/hooks/useAppTheme';
import {formatTimecode} from '@/utils/format';
import {getButtonRoleProps} from './buttonRole';
import {SelectionFrame} from './SelectionFrame';
import {SpanView} from './SpanView';

const DIAMOND_SIDE_PT = 12;

/** Filled with the accent while the playhead is on it. */
function KeyframeDiamond({
  id,
  frame,
}: {
  id: string;
  frame: number;
}): ReactElement {
  const {accent, onBadge, badge} = useAppTheme().colors;
  const {player} = useEditorSession();
  const {scrollFrame, draftSpans} = useTimelineValues();
  const time = useDocument(state =>
    formatTimecode(framesToMs(frame, state.project.fps)),
  );
  const draftKey = getDraftKey('keyframe', id);
  const colorStyle = useAnimatedStyle(() => {
    const shownFrame = draftSpans.get()[draftKey]?.startFrame ?? frame;
    return Math.abs(shownFrame - scrollFrame.get()) <= 0.5
      ? {backgroundColor: accent, borderColor: onBadge}
      : {backgroundColor: onBadge, borderColor: badge};
  });
  return (
    <SpanView span={getPointSpan(frame)} draftKey={draftKey}>
      <Animated.View
        {...getButtonRoleProps(`Keyframe at ${time}`, () =>
          player.seekToFrame(frame),
        )}
        style={[styles.diamond, colorStyle]}
      />
    </SpanView>
  );
}

interface ClipSelectionProps {
  clip: Clip;
  isLocked: boolean;
  frameWindow: FrameWindow;
}

/** The outline, trim handles and keyframe diamonds of the selected clip. */
export function ClipSelection({
  clip,
  isLocked,
  frameWindow,
}: ClipSelectionProps): ReactElement {
  const {documentStore, player} = useEditorSession();
  const trimToPlayhead = (edge: ClipEdge): boolean =>
    documentStore
      .getState()
      .commitEdit(project =>
        trimClip(project, clip.id, edge, player.getFrame()),
      );
  const liftStyle = useLiftStyle('clip', clip.id);
  const diamonds = [...indexKeyedFrames(clip)]
    .map(([clipFrame, {id}]) => ({id, frame: clip.startFrame + clipFrame}))
    .filter(
      ({frame}) =>
        frame >= frameWindow.startFrame && frame <= frameWindow.endFrame,
    );
  return (
    <Animated.View style={[styles.selection, liftStyle]}>
      <SpanView
        testID="clip-selection"
        span={getClipSpan(clip)}
        draftKey={getDraftKey('clip', clip.id)}
        bounds={frameWindow}
        style={styles.frame}>
        <SelectionFrame
          isLocked={isLocked}
          actionLabel="Trim"
          hint="Trims the clip to the playhead"
          onActivateEdge={trimToPlayhead}
        />
      </SpanView>
      {diamonds.map(diamond => (
        <KeyframeDiamond key={diamond.id} {...diamond} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  selection: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    zIndex: 2,
  },
  frame: {pointerEvents: 'box-none'},
  diamond: {
    position: 'absolute',
    left: -DIAMOND_SIDE_PT / 2,
    bottom: 9,
    width: DIAMOND_SIDE_PT,
    height: DIAMOND_SIDE_PT,
    borderWidth: 1.5,
    borderRadius: 2,
    transform: [{rotate: '45deg'}],
  },
});
