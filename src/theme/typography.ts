import type {TextStyle} from 'react-native';

/** PostScript names. Each weight is its own family, because a static font has one weight. */
export const INTERFACE_FONTS = {
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} as const;

const {medium, semiBold, bold, extraBold} = INTERFACE_FONTS;

export const TEXT_STYLES = {
  screenTitle: {fontFamily: bold, fontSize: 28, letterSpacing: -0.5},
  sheetTitle: {fontFamily: bold, fontSize: 22, letterSpacing: -0.3},
  section: {fontFamily: bold, fontSize: 18},
  row: {fontFamily: semiBold, fontSize: 16},
  subtitle: {fontFamily: medium, fontSize: 14, lineHeight: 20},
  chip: {fontFamily: semiBold, fontSize: 13},
  time: {fontFamily: semiBold, fontSize: 13, fontVariant: ['tabular-nums']},
  caption: {fontFamily: medium, fontSize: 12},
  panelLabel: {
    fontFamily: extraBold,
    fontSize: 12,
    letterSpacing: 1.5,
    textTransform: 'uppercase',
  },
  tile: {fontFamily: semiBold, fontSize: 11},
  tab: {fontFamily: semiBold, fontSize: 10},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** The editor's fixed rows hold text up to this multiple of its size. */
export const MAX_FONT_SCALE = 1.4;
