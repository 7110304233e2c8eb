import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '@/hooks/useAppTheme';
import {RADIUS} from '@/theme/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {PressableView, type PressableViewProps} from './PressableView';

interface ChipProps extends PressableViewProps {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  /** Shows a dot, for a setting that differs from its default. */
  isModified?: boolean;
}

/** A faint pill that inverts when selected. `role` is button, radio, checkbox or tab. */
export function Chip({
  label,
  icon,
  isSelected = false,
  isModified = false,
  role = 'button',
  ...pressableProps
}: ChipProps): ReactElement {
  const {colors} = useAppTheme();
  const contentColor = isSelected ? 'background' : 'text';
  return (
    <PressableView
      role={role}
      aria-selected={role === 'tab' ? isSelected : undefined}
      aria-checked={
        role === 'radio' || role === 'checkbox' ? isSelected : undefined
      }
      style={styles.target}
      {...pressableProps}>
      <View
        style={[
          styles.pill,
          {backgroundColor: isSelected ? colors.text : colors.raised},
        ]}>
        {icon && <Icon name={icon} size={16} color={contentColor} />}
        <AppText
          variant="chip"
          color={contentColor}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </AppText>
        {isModified && (
          <View style={[styles.dot, {backgroundColor: colors[contentColor]}]} />
        )}
      </View>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  target: {justifyContent: 'center'},
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
  },
  label: {maxWidth: 200},
  dot: {width: 5, height: 5, borderRadius: RADIUS.pill},
});
