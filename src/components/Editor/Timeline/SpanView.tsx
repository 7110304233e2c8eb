import type {ReactElement} from 'react';
import {StyleSheet, type ViewProps} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type AnimatedProps,
} from 'react-native-reanimated';
import {
  useTimelineValues,
  type FrameSpan,
} from '@/hooks/editor/timeline/timelineValues';
import {clamp} from '@/utils/math';

const UNBOUNDED: FrameSpan = {startFrame: -Infinity, endFrame: Infinity};

interface SpanViewProps extends AnimatedProps<ViewProps> {
  span: FrameSpan;
  /** During a drag, the draft's span under this key replaces `span`. */
  draftKey?: string;
  /** Cuts off a long span, because Android cannot draw a very wide view. */
  bounds?: FrameSpan;
}

/** A view of its parent's height that covers a span of frames at the current zoom. */
export function SpanView({
  span: {startFrame, endFrame},
  draftKey = '',
  bounds: {startFrame: minFrame, endFrame: maxFrame} = UNBOUNDED,
  style,
  ...viewProps
}: SpanViewProps): ReactElement {
  const {pointsPerFrame, draftSpans} = useTimelineValues();
  const spanStyle = useAnimatedStyle(() => {
    const shown = draftSpans.get()[draftKey] ?? {startFrame, endFrame};
    const left =
      clamp(shown.startFrame, minFrame, maxFrame) * pointsPerFrame.get();
    const right =
      clamp(shown.endFrame, minFrame, maxFrame) * pointsPerFrame.get();
    return {left, width: right - left};
  });
  return (
    <Animated.View style={[styles.span, style, spanStyle]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  span: {position: 'absolute', top: 0, bottom: 0},
});
