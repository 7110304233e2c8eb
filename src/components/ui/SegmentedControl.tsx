import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useAppTheme} from '@/hooks/useAppTheme';
import {RADIUS, SPACING} from '@/theme/metrics';
import {AppText} from './AppText';
import type {ChoiceProps} from './ChipRow';
import {PressableView} from './PressableView';

export function SegmentedControl<Value extends string | number>({
  label,
  choices,
  selectedValue,
  onSelect,
  sizesToLabels = false,
}: ChoiceProps<Value> & {sizesToLabels?: boolean}): ReactElement {
  const {colors} = useAppTheme();
  const track = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        sizesToLabels && styles.proportional,
        {backgroundColor: colors.raised},
      ]}>
      {choices.map(choice => {
        const isSelected = choice.value === selectedValue;
        return (
          <PressableView
            key={choice.value}
            role="radio"
            aria-checked={isSelected}
            disabled={choice.isDisabled}
            onPress={() => onSelect(choice.value)}
            style={[
              styles.target,
              sizesToLabels ? styles.proportional : styles.equal,
            ]}>
            <View
              style={[
                styles.segment,
                sizesToLabels && styles.paddedSegment,
                isSelected && {backgroundColor: colors.text},
              ]}>
              <AppText
                variant="chip"
                color={isSelected ? 'background' : 'text'}
                numberOfLines={1}>
                {choice.label}
              </AppText>
            </View>
          </PressableView>
        );
      })}
    </View>
  );

  // With large text, long labels scroll instead of being cut.
  return sizesToLabels ? (
    <ScrollView
      horizontal
      bounces={false}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.proportional}>
      {track}
    </ScrollView>
  ) : (
    track
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', borderRadius: RADIUS.control},
  target: {padding: SPACING.xs},
  equal: {flex: 1},
  paddedSegment: {paddingHorizontal: SPACING.xs},
  proportional: {flexGrow: 1},
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.inner,
  },
});
