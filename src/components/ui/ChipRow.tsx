import type {ReactElement, ReactNode, Ref} from 'react';
import {ScrollView, StyleSheet, View, type ScrollViewProps} from 'react-native';
import {useCenteredChoice} from '@/hooks/useCenteredChoice';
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
export function ScrollRow(
  scrollerProps: ScrollViewProps & {ref?: Ref<ScrollView>},
): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={[styles.row, styles.inset]}
      {...scrollerProps}
    />
  );
}

interface ChipRowProps<Value> extends ChoiceProps<Value> {
  /** Tabs switch a view instead of setting a value. */
  role?: 'radio' | 'tab';
  /** Controls that scroll ahead of the choices. */
  children?: ReactNode;
}

/** One choice among chips. The selected chip scrolls into view. */
export function ChipRow<Value extends string | number>({
  label,
  choices,
  selectedValue,
  onSelect,
  role = 'radio',
  children,
}: ChipRowProps<Value>): ReactElement {
  const centering = useCenteredChoice(selectedValue);

  return (
    <ScrollRow
      ref={centering.scrollerRef}
      onLayout={centering.handleScrollerLayout}>
      {children}
      <View
        role={role === 'tab' ? 'tablist' : 'radiogroup'}
        aria-label={label}
        onLayout={centering.handleGroupLayout}
        style={styles.row}>
        {choices.map(({value, isDisabled, ...chipProps}) => (
          <Chip
            key={value}
            role={role}
            isSelected={value === selectedValue}
            disabled={isDisabled}
            onLayout={centering.createChoiceLayoutHandler(value)}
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
