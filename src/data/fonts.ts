export interface BundledFont {
  /** The name stored in a text clip's `fontFamily`. */
  family: string;
  /** Also the name of the file in assets/fonts, so iOS and Android resolve the same `fontFamily` style. */
  postScriptName: string;
}

export const DEFAULT_FONT_FAMILY = 'Inter';

/** The fonts that a film can use. */
export const FILM_FONTS: readonly BundledFont[] = [
  {family: DEFAULT_FONT_FAMILY, postScriptName: 'Inter-Bold'},
  {family: 'Inter Medium', postScriptName: 'Inter-Medium'},
  {family: 'Montserrat', postScriptName: 'Montserrat-Regular'},
  {family: 'Montserrat Black', postScriptName: 'Montserrat-Black'},
  {family: 'Poppins', postScriptName: 'Poppins-Bold'},
  {family: 'Space Grotesk', postScriptName: 'SpaceGrotesk-Bold'},
  {family: 'Syne', postScriptName: 'Syne-ExtraBold'},
  {family: 'Archivo Black', postScriptName: 'ArchivoBlack-Regular'},
  {family: 'Anton', postScriptName: 'Anton-Regular'},
  {family: 'Bebas Neue', postScriptName: 'BebasNeue-Regular'},
  {family: 'Oswald', postScriptName: 'Oswald-Medium'},
  {family: 'Playfair Display', postScriptName: 'PlayfairDisplay-Bold'},
  {family: 'Bodoni Moda', postScriptName: 'BodoniModa-Medium'},
  {family: 'DM Serif Display', postScriptName: 'DMSerifDisplay-Regular'},
  {family: 'Instrument Serif', postScriptName: 'InstrumentSerif-Regular'},
  {family: 'Instrument Serif Italic', postScriptName: 'InstrumentSerif-Italic'},
  {family: 'Cinzel', postScriptName: 'Cinzel-SemiBold'},
  {family: 'Alfa Slab One', postScriptName: 'AlfaSlabOne-Regular'},
  {family: 'Shrikhand', postScriptName: 'Shrikhand-Regular'},
  {family: 'Bungee', postScriptName: 'Bungee-Regular'},
  {family: 'Bangers', postScriptName: 'Bangers-Regular'},
  {family: 'Pacifico', postScriptName: 'Pacifico-Regular'},
  {family: 'Pinyon Script', postScriptName: 'PinyonScript-Regular'},
  {family: 'Permanent Marker', postScriptName: 'PermanentMarker-Regular'},
  {family: 'Caveat', postScriptName: 'Caveat-Bold'},
  {family: 'Special Elite', postScriptName: 'SpecialElite-Regular'},
  {family: 'Space Mono', postScriptName: 'SpaceMono-Bold'},
  {family: 'VT323', postScriptName: 'VT323-Regular'},
  {family: 'Press Start 2P', postScriptName: 'PressStart2P-Regular'},
  {family: 'Orbitron', postScriptName: 'Orbitron-Bold'},
  {family: 'Tilt Neon', postScriptName: 'TiltNeon-Regular'},
  {family: 'Monoton', postScriptName: 'Monoton-Regular'},
];

export interface ScriptFont extends BundledFont {
  /** Matches a text that needs the font. */
  pattern: RegExp;
}

/** Fallbacks for scripts that the film fonts lack. CJK and emoji come from the device. */
export const SCRIPT_FONTS: readonly ScriptFont[] = [
  {
    family: 'Noto Sans Arabic',
    postScriptName: 'NotoSansArabic-Bold',
    pattern: /[\u0600-\u06FF\u0750-\u077F\uFB50-\uFDFF\uFE70-\uFEFC]/,
  },
  {
    family: 'Noto Sans Hebrew',
    postScriptName: 'NotoSansHebrew-Bold',
    pattern: /[\u0590-\u05FF\uFB1D-\uFB4F]/,
  },
  {
    family: 'Noto Sans Devanagari',
    postScriptName: 'NotoSansDevanagari-Bold',
    pattern: /[\u0900-\u097F]/,
  },
  {
    family: 'Noto Sans Thai',
    postScriptName: 'NotoSansThai-Bold',
    pattern: /[\u0E00-\u0E7F]/,
  },
];
