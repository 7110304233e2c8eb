import {useRef, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {getFilmDurationMs} from '@/engine/film/time';
import {useDocument, useEditorSession} from '@/hooks/editor/useEditorSession';
import {useSelectedLane} from '@/hooks/editor/useSelection';
import {useAppTheme} from '@/hooks/useAppTheme';
import {SPACING} from '@/theme/metrics';
import {formatDuration} from '@/utils/format';
import {LANE_HEIGHT_PT, LaneRow} from './LaneRow';

const POINTS_PER_SECOND = 60;
const RULER_HEIGHT_PT = 24;

/** The playhead stays in the middle and the lanes move under it. Folded, only the selected lane shows. */
export function Timeline({isFolded}: {isFolded: boolean}): ReactElement {
  const {colors} = useAppTheme();
  const {player, playheadFrame, editorStore} = useEditorSession();
  const project = useDocument(state => state.project);
  const selectedLane = useSelectedLane();
  const pointsPerFrame = POINTS_PER_SECOND / project.fps;
  const allLanes = [...project.lanes].reverse();
  const lanes = isFolded && selectedLane ? [selectedLane] : allLanes;
  const seconds = Array.from(
    {length: Math.floor(getFilmDurationMs(project) / 1000) + 1},
    (_, second) => second,
  );

  const scrubOrigin = useRef({x: 0, frame: 0});
  const scrubGesture = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-6, 6],
    onBegin: event => {
      scrubOrigin.current = {x: event.x, frame: player.getFrame()};
    },
    onUpdate: event =>
      player.seekToFrame(
        scrubOrigin.current.frame -
          (event.x - scrubOrigin.current.x) / pointsPerFrame,
      ),
  });
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{translateX: -playheadFrame.get() * pointsPerFrame}],
  }));

  return (
    <GestureDetector gesture={scrubGesture} touchAction="pan-y">
      <View
        testID="timeline"
        style={[
          styles.timeline,
          isFolded ? styles.folded : styles.expanded,
          {backgroundColor: colors.surface, borderColor: colors.border},
        ]}>
        <Animated.View
          aria-hidden
          style={[styles.content, styles.ruler, scrollStyle]}>
          {seconds.map(second => (
            <AppText
              key={second}
              variant="tab"
              color="muted"
              style={[
                styles.rulerLabel,
                {left: (second - 0.5) * POINTS_PER_SECOND},
              ]}>
              {formatDuration(second * 1000)}
            </AppText>
          ))}
        </Animated.View>
        {lanes.length === 0 ? (
          <View style={styles.empty}>
            <AppText variant="subtitle" color="muted">
              Your timeline is empty
            </AppText>
            {!isFolded && (
              <Button
                isCompact
                variant="secondary"
                icon="plus"
                label="Add a layer"
                onPress={() => editorStore.getState().setActivePanel('add')}
              />
            )}
          </View>
        ) : (
          <>
            <ScrollView showsVerticalScrollIndicator={false}>
              <Animated.View style={[styles.content, scrollStyle]}>
                {lanes.map(lane => (
                  <LaneRow
                    key={lane.id}
                    lane={lane}
                    pointsPerFrame={pointsPerFrame}
                  />
                ))}
              </Animated.View>
            </ScrollView>
            <View style={[styles.playhead, {backgroundColor: colors.accent}]} />
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  timeline: {borderTopWidth: 1, overflow: 'hidden'},
  folded: {height: RULER_HEIGHT_PT + LANE_HEIGHT_PT + SPACING.xs},
  expanded: {height: 260, flexGrow: 1, flexShrink: 1},
  content: {marginLeft: '50%'},
  ruler: {height: RULER_HEIGHT_PT, justifyContent: 'center'},
  rulerLabel: {
    position: 'absolute',
    width: POINTS_PER_SECOND,
    textAlign: 'center',
  },
  empty: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  playhead: {
    position: 'absolute',
    top: RULER_HEIGHT_PT - SPACING.xs,
    bottom: 0,
    left: '50%',
    width: 2,
    marginLeft: -1,
    pointerEvents: 'none',
  },
});
