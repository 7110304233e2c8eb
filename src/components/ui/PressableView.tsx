import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  DISABLED_OPACITY,
  PRESSED_OPACITY,
  TOUCH_TARGET_PT,
} from '@/theme/metrics';

export interface PressableViewProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a full-size touch target that shows its pressed and disabled states. */
export function PressableView({
  style,
  disabled,
  role = 'button',
  ...pressableProps
}: PressableViewProps): ReactElement {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: TOUCH_TARGET_PT, minHeight: TOUCH_TARGET_PT},
  pressed: {opacity: PRESSED_OPACITY},
  disabled: {opacity: DISABLED_OPACITY},
});
