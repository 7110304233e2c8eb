import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {
  ROW_HEIGHT_PT,
  RULER_HEIGHT_PT,
} from '@/hooks/editor/timeline/timelineMetrics';
import {useTimelineValues} from '@/hooks/editor/timeline/timelineValues';
import {useAppTheme} from '@/hooks/useAppTheme';
import {RADIUS} from '@/theme/metrics';

const LINE_WIDTH_PT = 2;
const KNOB_SIDE_PT = 8;

/** The lines above the lanes: the playhead, the snap guide, and where a dragged lane would go. */
export function TimelineGuides(): ReactElement {
  const {colors} = useAppTheme();
  const {snapFrame, scrollFrame, scrollY, pointsPerFrame, lift} =
    useTimelineValues();
  const snapStyle = useAnimatedStyle(() => {
    const frame = snapFrame.get();
    const translateX =
      frame === null ? 0 : (frame - scrollFrame.get()) * pointsPerFrame.get();
    return {opacity: frame === null ? 0 : 1, transform: [{translateX}]};
  });
  const insertionStyle = useAnimatedStyle(() => {
    const row = lift.get()?.insertionRow ?? null;
    const translateY = row === null ? 0 : row * ROW_HEIGHT_PT - scrollY.get();
    return {opacity: row === null ? 0 : 1, transform: [{translateY}]};
  });
  const accentFill = {backgroundColor: colors.accent};

  return (
    <View style={[StyleSheet.absoluteFill, styles.guides]}>
      <Animated.View
        style={[styles.insertionLine, accentFill, insertionStyle]}
      />
      <View style={[styles.verticalLine, accentFill]}>
        <View style={[styles.knob, accentFill]} />
      </View>
      <Animated.View
        testID="timeline-snap-guide"
        style={[styles.verticalLine, {backgroundColor: colors.text}, snapStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  guides: {pointerEvents: 'none'},
  verticalLine: {
    position: 'absolute',
    top: RULER_HEIGHT_PT - KNOB_SIDE_PT,
    bottom: 0,
    left: '50%',
    width: LINE_WIDTH_PT,
    marginLeft: -LINE_WIDTH_PT / 2,
    alignItems: 'center',
  },
  knob: {width: KNOB_SIDE_PT, height: KNOB_SIDE_PT, borderRadius: RADIUS.pill},
  insertionLine: {
    position: 'absolute',
    top: RULER_HEIGHT_PT - LINE_WIDTH_PT / 2,
    left: 0,
    right: 0,
    height: LINE_WIDTH_PT,
  },
});
