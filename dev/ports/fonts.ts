import emojiUrl from '@expo-google-fonts/noto-color-emoji/400Regular/NotoColorEmoji_400Regular.ttf?url';
import cjkUrl from '@expo-google-fonts/noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf?url';
import type {SkiaApi} from '@/engine/render/types';
import {EMOJI_PATTERN, IDEOGRAPH_PATTERN} from '@/engine/text/graphemes';
import type {FontsPort} from '@/services/ports/graphics';

export function getBundledFontUrl(postScriptName: string): string {
  return `/fonts/${postScriptName}.ttf`;
}

export function createFonts(skia: SkiaApi): FontsPort {
  return {
    loadBundledFont: postScriptName =>
      skia.Data.fromURI(getBundledFontUrl(postScriptName)),
    // CanvasKit has no system fonts, so these stand in for the phone's own.
    fallbackFonts: [
      {
        family: 'Noto Color Emoji',
        pattern: EMOJI_PATTERN,
        loadData: () => skia.Data.fromURI(emojiUrl),
      },
      {
        family: 'Noto Sans SC',
        pattern: IDEOGRAPH_PATTERN,
        loadData: () => skia.Data.fromURI(cjkUrl),
      },
    ],
  };
}
