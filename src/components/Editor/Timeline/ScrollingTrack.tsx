import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useTimelineValues} from '@/hooks/editor/timeline/timelineValues';

interface ScrollingTrackProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Puts frame 0 of its children where the scroll position has it. The playhead is at the centre of its parent. */
export function ScrollingTrack({
  style,
  children,
}: ScrollingTrackProps): ReactElement {
  const {scrollFrame, pointsPerFrame} = useTimelineValues();
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{translateX: -scrollFrame.get() * pointsPerFrame.get()}],
  }));
  return (
    <Animated.View style={[styles.track, style, scrollStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips the children of a view that has no width.
  track: {position: 'absolute', top: 0, bottom: 0, left: '50%', right: 0},
});
