import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SPACING} from '@/theme/metrics';
import {Chip} from './Chip';
import type {IconName} from './Icon';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  isModified?: boolean;
  isDisabled?: boolean;
}

export interface ChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  choices: readonly Choice<Value>[];
  selectedValue: unknown;
  onSelect: (value: Value) => void;
}

/** A full-bleed row of controls that scrolls sideways. */
export function ScrollRow({children}: {children: ReactNode}): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={[styles.row, styles.inset]}>
      {children}
    </ScrollView>
  );
}

/** One choice among chips. With `role="tab"` it switches a view instead of setting a value. */
export function ChipRow<Value extends string | number>({
  label,
  choices,
  selectedValue,
  onSelect,
  role = 'radio',
}: ChoiceProps<Value> & {role?: 'radio' | 'tab'}): ReactElement {
  return (
    <ScrollRow>
      <View
        role={role === 'tab' ? 'tablist' : 'radiogroup'}
        aria-label={label}
        style={styles.row}>
        {choices.map(({value, isDisabled, ...chipProps}) => (
          <Chip
            key={value}
            role={role}
            isSelected={value === selectedValue}
            disabled={isDisabled}
            onPress={() => onSelect(value)}
            {...chipProps}
          />
        ))}
      </View>
    </ScrollRow>
  );
}

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, flexShrink: 0},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  inset: {paddingHorizontal: SPACING.lg},
});
