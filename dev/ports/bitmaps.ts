import {imageSize} from 'image-size';
import {LIMITS} from '@/engine/film/constants';
import type {Size} from '@/engine/geometry/rect';
import {createImageFrame} from '@/engine/render/shaders';
import {AlphaType, ColorType} from '@/engine/render/skiaEnums';
import type {SkiaApi, SourceFrame} from '@/engine/render/types';
import {decodeHeic} from './heic';
import {readHeaderText} from './readHeaderText';

/** A JPEG states its size after its metadata, which can hold previews and depth maps. */
const MAX_HEADER_BYTE_COUNT = 8 * 1024 * 1024;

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

async function readDeclaredSize(file: File): Promise<Size | null> {
  const header = await file.slice(0, MAX_HEADER_BYTE_COUNT).arrayBuffer();
  try {
    const {width, height} = imageSize(new Uint8Array(header));
    return {width, height};
  } catch {
    return null;
  }
}

/** Returns the upright size, or null for a file that is not a picture. An oversized picture is not decoded. */
export async function measureImage(file: File): Promise<Size | null> {
  const declared = await readDeclaredSize(file);
  if (declared && declared.width * declared.height > LIMITS.imagePixelCount) {
    return declared;
  }
  const bitmap = await decodeBitmap(file);
  const size = bitmap && {width: bitmap.width, height: bitmap.height};
  bitmap?.close();
  return size;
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
