import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {getFilmFrameCount} from '@/engine/film/time';
import type {Point} from '@/engine/geometry/rect';
import {useDocument, useEditorSession} from '@/hooks/editor/useEditorSession';
import {usePointerDrag} from '@/hooks/editor/usePointerDrag';
import {usePointerTap} from '@/hooks/editor/usePointerTap';
import {useSettledFrame} from '@/hooks/editor/useSettledFrame';
import {useAppTheme} from '@/hooks/useAppTheme';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {RADIUS, SPACING, TOUCH_TARGET_PT} from '@/theme/metrics';

const THUMB_SIDE_PT = 14;
const STEP_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** The playhead over the whole film. It follows a shared value, which the native slider cannot. */
export function SeekBar(): ReactElement {
  const {colors} = useAppTheme();
  const {player, playheadFrame} = useEditorSession();
  const frameCount = useDocument(state => getFilmFrameCount(state.project));
  const fps = useDocument(state => state.project.fps);
  const settledFrame = useSettledFrame();
  const [{width}, handleLayout] = useLayoutSize();
  const seekToPoint = ({x}: Point): void =>
    player.scrubToFrame((x / width) * frameCount);
  const gesture = useSimultaneousGestures(
    usePointerTap(seekToPoint),
    usePointerDrag(() => {
      const wasPlaying = player.isPlaying();
      return {update: seekToPoint, finish: () => wasPlaying && player.play()};
    }),
  );
  const fillStyle = useAnimatedStyle(() => ({
    width: (width * playheadFrame.get()) / frameCount,
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label="Playhead"
        aria-valuemin={0}
        aria-valuemax={frameCount}
        aria-valuenow={settledFrame}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          player.seekToFrame(
            player.getFrame() +
              (nativeEvent.actionName === 'increment' ? fps : -fps),
          )
        }
        onLayout={handleLayout}
        style={styles.bar}>
        <View style={[styles.track, {backgroundColor: colors.track}]}>
          <Animated.View
            style={[styles.track, {backgroundColor: colors.accent}, fillStyle]}>
            <View style={[styles.thumb, {backgroundColor: colors.text}]} />
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: TOUCH_TARGET_PT,
    justifyContent: 'center',
    marginHorizontal: SPACING.xl,
  },
  track: {height: 4, justifyContent: 'center', borderRadius: RADIUS.pill},
  thumb: {
    position: 'absolute',
    right: -THUMB_SIDE_PT / 2,
    width: THUMB_SIDE_PT,
    height: THUMB_SIDE_PT,
    borderRadius: RADIUS.pill,
  },
});
