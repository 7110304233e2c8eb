import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '@/hooks/useAppTheme';
import {RADIUS, SPACING} from '@/theme/metrics';
import {AppText} from './AppText';
import {PressableView} from './PressableView';

interface SliderLabelsProps {
  label: string;
  valueText: string;
  onValuePress?: () => void;
  /** The slider. */
  children: ReactNode;
}

/** A slider's label and value: above it, or beside it when the value is a button. */
export function SliderLabels({
  label,
  valueText,
  onValuePress,
  children,
}: SliderLabelsProps): ReactElement {
  const {colors} = useAppTheme();
  const labelText = (
    <AppText
      aria-hidden
      variant="panelLabel"
      color="muted"
      numberOfLines={1}
      style={styles.label}>
      {label}
    </AppText>
  );
  if (!onValuePress) {
    return (
      <View>
        <View aria-hidden style={styles.row}>
          {labelText}
          <AppText variant="time">{valueText}</AppText>
        </View>
        {children}
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {labelText}
      <View style={styles.slider}>{children}</View>
      <PressableView
        aria-label={`${label}, ${valueText}`}
        accessibilityHint="Opens the keyboard"
        onPress={onValuePress}
        style={styles.valueTarget}>
        <View style={[styles.valueField, {backgroundColor: colors.raised}]}>
          <AppText variant="time">{valueText}</AppText>
        </View>
      </PressableView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  label: {minWidth: SPACING.md, flexShrink: 1},
  slider: {flex: 1},
  valueTarget: {justifyContent: 'center'},
  valueField: {
    minWidth: 76,
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.inner,
  },
});
