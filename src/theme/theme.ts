import {
  MD3DarkTheme,
  MD3LightTheme,
  configureFonts,
  type MD3Theme,
} from 'react-native-paper';
import {
  ACCENTS,
  PALETTES,
  type AccentName,
  type ColorScheme,
  type Palette,
} from './colors';
import {INTERFACE_FONTS} from './typography';

export type ThemeColors = Palette & {accent: string; onAccent: string};
export type ColorRole = keyof ThemeColors;

/** Paper's theme, extended with the app's own colour roles. */
export interface Theme extends MD3Theme {
  scheme: ColorScheme;
  colors: MD3Theme['colors'] & ThemeColors;
}

export function createTheme(
  scheme: ColorScheme,
  accentName: AccentName,
): Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const palette = PALETTES[scheme];
  const accent = ACCENTS[accentName][scheme];
  return {
    ...base,
    scheme,
    fonts: configureFonts({
      config: {fontFamily: INTERFACE_FONTS.medium, fontWeight: 'normal'},
    }),
    colors: {
      ...base.colors,
      ...palette,
      accent,
      onAccent: palette.background,
      primary: accent,
      onPrimary: palette.background,
      onBackground: palette.text,
      onSurface: palette.text,
      onSurfaceVariant: palette.muted,
      surfaceVariant: palette.raised,
      outline: palette.track,
      outlineVariant: palette.border,
      backdrop: palette.scrim,
      elevation: {...base.colors.elevation, level3: palette.surface},
    },
  };
}
