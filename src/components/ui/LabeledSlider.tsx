import Slider from '@react-native-community/slider';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {useAppTheme} from '@/hooks/useAppTheme';
import {useHint} from '@/hooks/useHint';
import {TOUCH_TARGET_PT} from '@/theme/metrics';
import {SliderLabels} from './SliderLabels';
import {fromFraction, toFraction, type SliderRange} from './sliderScale';
import {SliderTrack} from './SliderTrack';

const DOUBLE_TAP_MS = 350;
/** The native slider runs over whole positions; about one per point of track. */
const POSITION_COUNT = 400;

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

/** It renders at the start and the end of a drag. In between, the fill and the value follow shared values. */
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
  const valueText = formatValue(value);
  const valueFraction = toFraction(value, range);
  const shownFraction = useSharedValue(valueFraction);
  const draggedText = useSharedValue(valueText);
  const [showsDraggedValue, setShowsDraggedValue] = useState(false);
  const [hasBeenDragged, setHasBeenDragged] = useState(false);
  // The native slider moves its thumb only when `value` changes, so a reset remounts it.
  const [resetCount, setResetCount] = useState(0);
  const isSliding = useRef(false);
  const lastReleaseMs = useRef(0);

  useHint('resetSlider', hasBeenDragged);

  useEffect(() => {
    if (!showsDraggedValue) {
      shownFraction.set(valueFraction);
    }
  }, [showsDraggedValue, shownFraction, valueFraction]);

  function commitValue(finalValue: number): void {
    onChange(finalValue);
    onCommit();
  }

  function handleSlidingStart(): void {
    isSliding.current = true;
    draggedText.set(valueText);
    setShowsDraggedValue(true);
  }

  function handleValueChange(position: number): void {
    const nextValue = fromFraction(position / POSITION_COUNT, range);
    if (isSliding.current) {
      shownFraction.set(toFraction(nextValue, range));
      draggedText.set(formatValue(nextValue));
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
    setShowsDraggedValue(false);
    setHasBeenDragged(true);
    if (isDoubleTap) {
      setResetCount(resetCount + 1);
    }
  }

  return (
    <SliderLabels
      label={label}
      valueText={valueText}
      draggedText={showsDraggedValue ? draggedText : undefined}
      onValuePress={onValuePress}>
      <View style={styles.sliderArea}>
        <SliderTrack range={range} valueFraction={shownFraction} />
        <Slider
          key={resetCount}
          accessibilityLabel={label}
          accessibilityValue={{text: valueText}}
          aria-valuenow={Math.round(valueFraction * 100)}
          aria-valuetext={valueText}
          value={Math.round(valueFraction * POSITION_COUNT)}
          maximumValue={POSITION_COUNT}
          step={1}
          tapToSeek
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor={colors.text}
          onSlidingStart={handleSlidingStart}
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
});
