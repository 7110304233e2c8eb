import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';
import {useAppTheme} from '@/hooks/useAppTheme';
import type {ColorRole} from '@/theme/theme';
import {
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from '@/theme/typography';

interface AppTextProps extends TextProps {
  variant: TextVariant;
  color?: ColorRole;
}

export function AppText({
  variant,
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], {color: colors[color]}, style]}
      {...textProps}
    />
  );
}
