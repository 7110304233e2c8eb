import type {ReactElement} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import Animated, {
  useAnimatedProps,
  type SharedValue,
} from 'react-native-reanimated';
import {useAppTheme} from '@/hooks/useAppTheme';
import {MAX_FONT_SCALE, TEXT_STYLES} from '@/theme/typography';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface SharedTextProps extends Pick<TextInputProps, 'style'> {
  label: string;
  text: Pick<SharedValue<string>, 'get'>;
}

/** Figures that follow a shared value. It is a read-only input, whose text the UI thread can set without a render. */
export function SharedText({
  label,
  text,
  style,
}: SharedTextProps): ReactElement {
  const {colors} = useAppTheme();
  const animatedProps = useAnimatedProps<TextInputProps & {text: string}>(
    () => ({
      text: text.get(),
      defaultValue: text.get(),
    }),
  );

  return (
    <AnimatedTextInput
      aria-label={label}
      readOnly
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      animatedProps={animatedProps}
      style={[styles.text, {color: colors.text}, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: {...TEXT_STYLES.time, padding: 0, pointerEvents: 'none'},
});
