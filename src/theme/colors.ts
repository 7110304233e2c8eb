export const ACCENT_NAMES = [
  'coral',
  'amber',
  'lime',
  'mint',
  'sky',
  'cobalt',
  'violet',
  'rose',
] as const;
export type AccentName = (typeof ACCENT_NAMES)[number];

export type ColorScheme = 'light' | 'dark';

export const ACCENTS: Record<AccentName, Record<ColorScheme, string>> = {
  coral: {dark: '#FF6B57', light: '#D1361F'},
  amber: {dark: '#FFB224', light: '#A36200'},
  lime: {dark: '#B8E544', light: '#527A00'},
  mint: {dark: '#35D9A6', light: '#00805C'},
  sky: {dark: '#45C2FA', light: '#0074B0'},
  cobalt: {dark: '#7A94FF', light: '#3555E0'},
  violet: {dark: '#B38CFF', light: '#7A3FE0'},
  rose: {dark: '#FF7AB8', light: '#C9256F'},
};

const LIGHT = {
  background: '#FFFFFF',
  surface: '#F9FAFB',
  raised: '#F3F4F6',
  /** Sheets and dialogs, which a scrim alone would not set apart from a black screen. */
  sheet: '#FFFFFF',
  canvasSurround: '#E5E7EB',
  text: '#000000',
  muted: '#5F6673',
  border: '#E5E7EB',
  /** Slider tracks, handles and ticks. */
  track: '#C9CDD4',
  error: '#C81E1E',
  success: '#047857',
  scrim: '#00000080',
  /** A badge, and its content, on top of a film's picture. */
  badge: '#00000099',
  onBadge: '#FFFFFF',
  /** Under a line on the canvas, so that it shows on any picture. */
  lineShadow: '#00000040',
};

export type Palette = typeof LIGHT;

const DARK: Palette = {
  ...LIGHT,
  background: '#000000',
  surface: '#0A0A0A',
  raised: '#1A1A1A',
  sheet: '#0E0E0E',
  canvasSurround: '#121212',
  text: '#FFFFFF',
  muted: '#A0A0A0',
  border: '#1F1F1F',
  track: '#3D3D3D',
  error: '#F87171',
  success: '#34D399',
};

export const PALETTES: Record<ColorScheme, Palette> = {
  light: LIGHT,
  dark: DARK,
};

const LANE_COLORS = new Map<string, Record<ColorScheme, string>>([
  ['media', {dark: '#2B3440', light: '#D5DCE6'}],
  ['text', {dark: '#4A3B22', light: '#F1E2C3'}],
  ['shape', {dark: '#23423B', light: '#CBE8DF'}],
  ['overlay', {dark: '#48293A', light: '#F1D4E2'}],
  ['adjustment', {dark: '#383052', light: '#DFD8F3'}],
  ['camera', {dark: '#213C54', light: '#CDE2F5'}],
  ['sound', {dark: '#2F4022', light: '#D9E8C8'}],
]);

export function getLaneColor(laneKind: string, scheme: ColorScheme): string {
  return LANE_COLORS.get(laneKind)?.[scheme] ?? PALETTES[scheme].raised;
}
