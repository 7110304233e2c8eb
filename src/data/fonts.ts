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
];
