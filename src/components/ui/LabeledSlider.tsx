import Slider from '@react-native-community/slider';
import {useRef, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '@/hooks/useAppTheme';
import {RADIUS, TOUCH_TARGET_PT} from '@/theme/metrics';
import {clamp, lerp} from '@/utils/math';
import {SliderLabels} from './SliderLabels';

const DOUBLE_TAP_MS = 350;
/** The native slider runs over whole positions; about one per point of track. */
const POSITION_COUNT = 400;
const THUMB_RADIUS_PT = 10;

export interface SliderRange {
  min: number;
  max: number;
  /** Defaults to 1. */
  step?: number;
  /** Spaces ratios evenly, as for a zoom or a tempo. `min` must be positive. */
  isLogarithmic?: boolean;
}

export interface LabeledSliderProps extends SliderRange {
  label: string;
  value: number;
  /** A double tap restores it. */
  defaultValue: number;
  formatValue?: (value: number) => string;
  /** Called for each value during a drag. */
  onChange: (value: number) => void;
  /** Called once, after the last `onChange` of a gesture. */
  onCommit: () => void;
  /** Makes the value a button, and puts the label, the slider and the value in one row. */
  onValuePress?: () => void;
}

function toFraction(
  value: number,
  {min, max, isLogarithmic}: SliderRange,
): number {
  const bounded = clamp(value, min, max);
  return isLogarithmic
    ? Math.log(bounded / min) / Math.log(max / min)
    : (bounded - min) / (max - min);
}

function fromFraction(
  fraction: number,
  {min, max, step = 1, isLogarithmic}: SliderRange,
): number {
  const value = isLogarithmic
    ? min * (max / min) ** fraction
    : lerp(min, max, fraction);
  return clamp(Number((Math.round(value / step) * step).toFixed(6)), min, max);
}

export function LabeledSlider({
  label,
  value,
  defaultValue,
  formatValue = String,
  onChange,
  onCommit,
  onValuePress,
  ...range
}: LabeledSliderProps): ReactElement {
  const {colors} = useAppTheme();
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  // The native slider moves its thumb only when `value` changes, so a reset remounts it.
  const [resetCount, setResetCount] = useState(0);
  const isSliding = useRef(false);
  const lastReleaseMs = useRef(0);

  const shownValue = draggedValue ?? value;
  const valueFraction = toFraction(shownValue, range);
  const hasZeroMark = range.min < 0 && range.max > 0;
  const originFraction = hasZeroMark ? toFraction(0, range) : 0;

  function commitValue(finalValue: number): void {
    onChange(finalValue);
    onCommit();
    setDraggedValue(null);
  }

  function handleValueChange(position: number): void {
    const nextValue = fromFraction(position / POSITION_COUNT, range);
    if (isSliding.current) {
      setDraggedValue(nextValue);
      onChange(nextValue);
    } else {
      // A screen reader changes the value with no start or end event.
      commitValue(nextValue);
    }
  }

  function handleSlidingComplete(position: number): void {
    const isDoubleTap = Date.now() - lastReleaseMs.current < DOUBLE_TAP_MS;
    lastReleaseMs.current = Date.now();
    isSliding.current = false;
    commitValue(
      isDoubleTap
        ? defaultValue
        : fromFraction(position / POSITION_COUNT, range),
    );
    if (isDoubleTap) {
      setResetCount(resetCount + 1);
    }
  }

  return (
    <SliderLabels
      label={label}
      valueText={formatValue(shownValue)}
      onValuePress={onValuePress}>
      <View style={styles.sliderArea}>
        <View style={[styles.track, {backgroundColor: colors.track}]}>
          {hasZeroMark && (
            <View
              style={[
                styles.zeroMark,
                {
                  left: `${originFraction * 100}%`,
                  backgroundColor: colors.muted,
                },
              ]}
            />
          )}
          <View
            style={[
              styles.fill,
              {
                left: `${Math.min(originFraction, valueFraction) * 100}%`,
                width: `${Math.abs(valueFraction - originFraction) * 100}%`,
                backgroundColor: colors.accent,
              },
            ]}
          />
        </View>
        <Slider
          key={resetCount}
          accessibilityLabel={label}
          accessibilityValue={{text: formatValue(shownValue)}}
          aria-valuenow={Math.round(valueFraction * 100)}
          aria-valuetext={formatValue(shownValue)}
          value={Math.round(toFraction(value, range) * POSITION_COUNT)}
          maximumValue={POSITION_COUNT}
          step={1}
          tapToSeek
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor={colors.text}
          onSlidingStart={() => (isSliding.current = true)}
          onValueChange={handleValueChange}
          onSlidingComplete={handleSlidingComplete}
          style={styles.slider}
        />
      </View>
    </SliderLabels>
  );
}

const styles = StyleSheet.create({
  sliderArea: {justifyContent: 'center'},
  slider: {height: TOUCH_TARGET_PT},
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
