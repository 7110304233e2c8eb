import {Skia} from '@shopify/react-native-skia';
import type {FileAccess} from 'kinoply-media';
import type {FontsPort} from '@/services/ports/graphics';
import {withPortErrors} from './errors';

/** Reads the same files that the system registers for `fontFamily` styles. */
export function createFonts(access: FileAccess): FontsPort {
  return withPortErrors<FontsPort>({
    async loadBundledFont(postScriptName) {
      const bytes = await access.readBundledFile(`fonts/${postScriptName}.ttf`);
      return Skia.Data.fromBytes(new Uint8Array(bytes));
    },
    fallbackFonts: [],
  });
}
