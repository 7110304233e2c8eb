import type {SkiaApi} from '@/engine/render/types';
import type {FontsPort} from '@/services/ports/graphics';

export function getBundledFontUrl(postScriptName: string): string {
  return `/fonts/${postScriptName}.ttf`;
}

export function createFonts(skia: SkiaApi): FontsPort {
  return {
    loadBundledFont: postScriptName =>
      skia.Data.fromURI(getBundledFontUrl(postScriptName)),
    fallbackFonts: [],
  };
}
