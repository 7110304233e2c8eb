import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useAppTheme} from '@/hooks/useAppTheme';
import {RADIUS} from '@/theme/metrics';
import type {ColorRole} from '@/theme/theme';
import {Icon, type IconName} from './Icon';
import {PressableView, type PressableViewProps} from './PressableView';

interface IconButtonProps extends PressableViewProps {
  icon: IconName;
  label: string;
  color?: ColorRole;
  isRaised?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  isRaised = false,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <PressableView
      aria-label={label}
      style={[
        styles.button,
        isRaised && {backgroundColor: colors.raised},
        style,
      ]}
      {...pressableProps}>
      <Icon name={icon} color={color} />
    </PressableView>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
