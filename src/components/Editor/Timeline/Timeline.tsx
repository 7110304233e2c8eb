import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {
  ROW_HEIGHT_PT,
  RULER_HEIGHT_PT,
} from '@/hooks/editor/timeline/timelineMetrics';
import {TimelineContext} from '@/hooks/editor/timeline/timelineValues';
import {useTimelineGestures} from '@/hooks/editor/timeline/useTimelineGestures';
import {useTimelineLayout} from '@/hooks/editor/timeline/useTimelineLayout';
import {
  useFrameWindow,
  useVisibleRows,
} from '@/hooks/editor/timeline/useVisibleWindow';
import {useEditor} from '@/hooks/editor/useEditorSession';
import {useMediaImport} from '@/hooks/editor/useMediaImport';
import {useAppTheme} from '@/hooks/useAppTheme';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {SPACING} from '@/theme/metrics';
import {EmptyTimeline} from './EmptyTimeline';
import {GestureHint} from './GestureHint';
import {LaneRow} from './LaneRow';
import {Ruler} from './Ruler';
import {ScrollingTrack} from './ScrollingTrack';
import {TimelineGuides} from './TimelineGuides';

const FOLDED_HEIGHT_PT = RULER_HEIGHT_PT + ROW_HEIGHT_PT + SPACING.xs;

/** The playhead stays in the middle and the lanes move under it. Folded, only the selected lane shows. */
export function Timeline({isFolded}: {isFolded: boolean}): ReactElement {
  const {colors} = useAppTheme();
  const selection = useEditor(state => state.selection);
  const {importToLaneEnd} = useMediaImport();
  const [size, handleLayout] = useLayoutSize();
  const layout = useTimelineLayout(size, isFolded);
  const {values, rows, selectedRow} = layout;
  const frameWindow = useFrameWindow(layout);
  const visibleRows = useVisibleRows(layout);

  function handleAppend(laneId: string): void {
    importToLaneEnd('photos', laneId);
  }

  const gesture = useTimelineGestures(layout, handleAppend);
  const {scrollY} = values;
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{translateY: -scrollY.get()}],
  }));

  return (
    <TimelineContext value={values}>
      <View
        style={[
          styles.container,
          !isFolded && styles.expanded,
          {backgroundColor: colors.surface, borderColor: colors.border},
        ]}>
        <GestureDetector gesture={gesture}>
          <View
            testID="timeline"
            role="group"
            aria-label="Timeline"
            collapsable={false}
            onLayout={handleLayout}
            style={styles.viewport}>
            <View testID="ruler" aria-hidden style={styles.ruler}>
              <ScrollingTrack>
                <Ruler frameWindow={frameWindow} />
              </ScrollingTrack>
            </View>
            <View testID="timeline-lanes" style={styles.viewport}>
              <Animated.View style={[StyleSheet.absoluteFill, scrollStyle]}>
                {visibleRows.map(row => (
                  <LaneRow
                    key={rows[row].id}
                    lane={rows[row]}
                    row={row}
                    selection={row === selectedRow ? selection : null}
                    frameWindow={frameWindow}
                    onAppend={handleAppend}
                  />
                ))}
              </Animated.View>
            </View>
          </View>
        </GestureDetector>
        {rows.length === 0 ? (
          <EmptyTimeline isFolded={isFolded} />
        ) : (
          <TimelineGuides />
        )}
        <GestureHint />
      </View>
    </TimelineContext>
  );
}

const styles = StyleSheet.create({
  container: {height: FOLDED_HEIGHT_PT, borderTopWidth: 1, overflow: 'hidden'},
  expanded: {flexGrow: 1, flexShrink: 1},
  viewport: {flex: 1, overflow: 'hidden'},
  ruler: {height: RULER_HEIGHT_PT, pointerEvents: 'none'},
});
