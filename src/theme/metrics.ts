export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const RADIUS = {
  clip: 8,
  inner: 10,
  control: 14,
  card: 16,
  dialog: 20,
  sheet: 32,
  pill: 999,
} as const;

export const TOUCH_TARGET_PT = 44;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.35;

export const FADE_MS = 200;
export const PANEL_MS = 250;
export const SPRING = {damping: 30, stiffness: 200, mass: 1} as const;
