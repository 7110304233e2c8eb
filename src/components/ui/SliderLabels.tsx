import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type TextStyle} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';
import {useAppTheme} from '@/hooks/useAppTheme';
import {RADIUS, SPACING} from '@/theme/metrics';
import {AppText} from './AppText';
import {PressableView} from './PressableView';
import {SharedText} from './SharedText';

interface SliderLabelsProps {
  label: string;
  valueText: string;
  /** Replaces `valueText` during a drag. */
  draggedText?: SharedValue<string>;
  onValuePress?: () => void;
  /** The slider. */
  children: ReactNode;
}

/** A slider's label and value: above it, or beside it when the value is a button. */
export function SliderLabels({
  label,
  valueText,
  draggedText,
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
  // Shared text takes no part in layout, so the committed value keeps its place.
  const renderValue = (draggedStyle: TextStyle): ReactElement => (
    <>
      <AppText variant="time" style={draggedText && styles.hidden}>
        {valueText}
      </AppText>
      {draggedText && (
        <SharedText
          label={`${label} value`}
          text={draggedText}
          style={[styles.draggedValue, draggedStyle]}
        />
      )}
    </>
  );

  if (!onValuePress) {
    return (
      <View>
        <View aria-hidden style={[styles.row, styles.wrapping]}>
          {labelText}
          {renderValue(styles.trailingValue)}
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
          {renderValue(styles.centeredValue)}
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
  wrapping: {flexWrap: 'wrap', rowGap: 0},
  slider: {flex: 1},
  hidden: {opacity: 0},
  draggedValue: {position: 'absolute', right: 0, width: '100%', height: '100%'},
  trailingValue: {textAlign: 'right'},
  centeredValue: {textAlign: 'center'},
  valueTarget: {justifyContent: 'center'},
  valueField: {
    minWidth: 76,
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.inner,
  },
});
