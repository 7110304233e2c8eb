import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {useAppTheme} from '@/hooks/useAppTheme';
import {RADIUS} from '@/theme/metrics';
import {toFraction, type SliderRange} from './sliderScale';

const THUMB_RADIUS_PT = 10;

interface SliderTrackProps {
  range: SliderRange;
  valueFraction: SharedValue<number>;
}

/** Drawn under the native slider, whose own track cannot fill outward from zero. */
export function SliderTrack({
  range,
  valueFraction,
}: SliderTrackProps): ReactElement {
  const {colors} = useAppTheme();
  const hasZeroMark = range.min < 0 && range.max > 0;
  const originFraction = hasZeroMark ? toFraction(0, range) : 0;
  const fillStyle = useAnimatedStyle(() => ({
    left: `${Math.min(originFraction, valueFraction.get()) * 100}%`,
    width: `${Math.abs(valueFraction.get() - originFraction) * 100}%`,
  }));

  return (
    <View style={[styles.track, {backgroundColor: colors.track}]}>
      {hasZeroMark && (
        <View
          style={[
            styles.zeroMark,
            {left: `${originFraction * 100}%`, backgroundColor: colors.muted},
          ]}
        />
      )}
      <Animated.View
        style={[styles.fill, {backgroundColor: colors.accent}, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    left: THUMB_RADIUS_PT,
    right: THUMB_RADIUS_PT,
    height: 4,
    borderRadius: RADIUS.pill,
  },
  fill: {position: 'absolute', height: 4, borderRadius: RADIUS.pill},
  zeroMark: {
    position: 'absolute',
    top: -4,
    width: 2,
    height: 12,
    marginLeft: -1,
    borderRadius: 1,
  },
});
