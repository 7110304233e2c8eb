import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import type {ClipEdge} from '@/engine/edits/clipSpan';
import {indexKeyedFrames} from '@/engine/edits/keyframes';
import {trimClip} from '@/engine/edits/trim';
import type {Clip} from '@/engine/film/model';
import {framesToMs} from '@/engine/film/time';
import {TRIM_HANDLE_WIDTH_PT} from '@/hooks/editor/timeline/timelineMetrics';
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
import {RADIUS} from '@/theme/metrics';
import {formatTimecode} from '@/utils/format';
import {getButtonRoleProps} from './buttonRole';
import {SpanView} from './SpanView';

const DIAMOND_SIDE_PT = 12;

function TrimHandle({
  clipId,
  edge,
}: {
  clipId: string;
  edge: ClipEdge;
}): ReactElement {
  const {colors} = useAppTheme();
  const {documentStore, player} = useEditorSession();
  const trimToPlayhead = (): boolean =>
    documentStore
      .getState()
      .commitEdit(project =>
        trimClip(project, clipId, edge, player.getFrame()),
      );
  return (
    <View
      {...getButtonRoleProps(`Trim ${edge}`, trimToPlayhead)}
      accessibilityHint="Trims the clip to the playhead"
      style={[styles.handle, styles[edge], {backgroundColor: colors.accent}]}>
      <View style={[styles.notch, {backgroundColor: colors.onAccent}]} />
    </View>
  );
}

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
  const {colors} = useAppTheme();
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
        <View
          style={[
            styles.outline,
            isLocked && styles.lockedOutline,
            {borderColor: colors.accent},
          ]}
        />
        {!isLocked && <TrimHandle clipId={clip.id} edge="start" />}
        {!isLocked && <TrimHandle clipId={clip.id} edge="end" />}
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
  outline: {flex: 1, borderWidth: 2, pointerEvents: 'none'},
  lockedOutline: {borderRadius: RADIUS.clip},
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: TRIM_HANDLE_WIDTH_PT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  start: {
    left: 1 - TRIM_HANDLE_WIDTH_PT,
    borderTopLeftRadius: RADIUS.clip,
    borderBottomLeftRadius: RADIUS.clip,
  },
  end: {
    right: 1 - TRIM_HANDLE_WIDTH_PT,
    borderTopRightRadius: RADIUS.clip,
    borderBottomRightRadius: RADIUS.clip,
  },
  notch: {width: 2, height: 14, borderRadius: 1},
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
