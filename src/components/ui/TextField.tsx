import {useState, type ReactElement} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {useAppTheme} from '@/hooks/useAppTheme';
import {RADIUS, SPACING} from '@/theme/metrics';
import {MAX_FONT_SCALE, TEXT_STYLES} from '@/theme/typography';
import {AppText} from './AppText';

interface TextFieldProps extends TextInputProps {
  label: string;
  errorMessage?: string | null;
}

export function TextField({
  label,
  errorMessage,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {colors, scheme} = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.muted : colors.raised;
  return (
    <>
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        selectionColor={colors.accent}
        disableFullscreenUI
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          {
            color: colors.text,
            backgroundColor: colors.raised,
            borderColor: errorMessage ? colors.error : validBorderColor,
          },
          style,
        ]}
        {...inputProps}
      />
      {errorMessage ? (
        <AppText role="alert" variant="caption" color="error">
          {errorMessage}
        </AppText>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TEXT_STYLES.row,
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
