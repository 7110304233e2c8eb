import featherUrl from '@react-native-vector-icons/feather/fonts/Feather.ttf?url';
import {FILM_FONTS} from '@/data/fonts';
import {INTERFACE_FONTS} from '@/theme/typography';
import {getBundledFontUrl} from './ports/fonts';

function addFontFace(family: string, url: string): FontFace {
  const face = new FontFace(family, `url(${url})`);
  document.fonts.add(face);
  return face;
}

/** Registers the fonts that the phone projects link natively. Film fonts load on first use. */
export async function loadInterfaceFonts(): Promise<void> {
  for (const {postScriptName} of FILM_FONTS) {
    addFontFace(postScriptName, getBundledFontUrl(postScriptName));
  }
  const faces = Object.values(INTERFACE_FONTS).map(name =>
    addFontFace(name, getBundledFontUrl(name)),
  );
  await Promise.all(
    [...faces, addFontFace('Feather', featherUrl)].map(face => face.load()),
  );
}
