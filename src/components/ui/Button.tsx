import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '@/hooks/useAppTheme';
import {RADIUS, SPACING} from '@/theme/metrics';
import type {ColorRole} from '@/theme/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {PressableView, type PressableViewProps} from './PressableView';

const VARIANT_COLORS = {
  primary: {fill: 'accent', content: 'onAccent'},
  secondary: {fill: 'raised', content: 'text'},
  destructive: {fill: 'error', content: 'background'},
} satisfies Record<string, {fill: ColorRole; content: ColorRole}>;

interface ButtonProps extends PressableViewProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANT_COLORS;
  isCompact?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const {colors} = useAppTheme();
  const {fill, content} = VARIANT_COLORS[variant];
  return (
    <PressableView style={[styles.target, style]} {...pressableProps}>
      <View
        style={[
          styles.body,
          isCompact && styles.compactBody,
          {backgroundColor: colors[fill]},
        ]}>
        {icon && (
          <Icon name={icon} size={isCompact ? 16 : 20} color={content} />
        )}
        <AppText
          variant={isCompact ? 'chip' : 'row'}
          color={content}
          style={styles.label}>
          {label}
        </AppText>
      </View>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  target: {justifyContent: 'center'},
  body: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.card,
  },
  compactBody: {minHeight: 36, gap: 6, paddingHorizontal: 14, borderRadius: 12},
  label: {flexShrink: 1, textAlign: 'center'},
});
