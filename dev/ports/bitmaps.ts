import {createImageFrame} from '@/engine/render/shaders';
import {AlphaType, ColorType} from '@/engine/render/skiaEnums';
import type {SkiaApi, SourceFrame} from '@/engine/render/types';
import {decodeHeic} from './heic';
import {readHeaderText} from './readHeaderText';

/** A PNG with no colour profile is taken as sRGB whatever its gAMA chunk says, as in ffmpeg. */
async function isUntaggedPng(file: File): Promise<boolean> {
  const header = await readHeaderText(file);
  return header.startsWith('PNG', 1) && !/iCCP|cICP/.test(header);
}

/** Returns the upright picture, or null for a file that is not a picture. */
export async function decodeBitmap(file: File): Promise<ImageBitmap | null> {
  const colorSpaceConversion = (await isUntaggedPng(file)) ? 'none' : 'default';
  return createImageBitmap((await decodeHeic(file)) ?? file, {
    colorSpaceConversion,
  }).catch(() => null);
}

/** Filtering unpremultiplied texels would give transparent edges a dark rim. */
function premultiplyAlpha(rgba: Uint8ClampedArray): void {
  for (let offset = 0; offset < rgba.length; offset += 4) {
    if (rgba[offset + 3] < 255) {
      const alpha = rgba[offset + 3] / 255;
      rgba[offset] *= alpha;
      rgba[offset + 1] *= alpha;
      rgba[offset + 2] *= alpha;
    }
  }
}

/** Downscales `bitmap` into an sRGB frame, and closes it. */
export function createBitmapFrame(
  skia: SkiaApi,
  bitmap: ImageBitmap,
  maxSide: number,
): SourceFrame {
  const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  })!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const {data} = context.getImageData(0, 0, width, height);
  premultiplyAlpha(data);
  const info = {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  };
  return createImageFrame(
    skia.Image.MakeImage(
      info,
      skia.Data.fromBytes(new Uint8Array(data.buffer)),
      width * 4,
    )!,
  );
}
