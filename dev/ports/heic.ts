import {readHeaderText} from './readHeaderText';

/** An ICC profile's description, or an `nclx` box with colour primaries 12, once zero bytes are removed. */
const DISPLAY_P3_PATTERN = /Display P3|nclx\f/;

/** Decoding takes seconds and is needed once per size, so the last result is kept. */
let lastDecoded: {key: string; pixels: ImageData} | undefined;

/** Returns upright pixels tagged with their colour space, or null for a file that is not HEIF. */
export async function decodeHeic(file: File): Promise<ImageData | null> {
  const header = await readHeaderText(file);
  if (!/^ftyp(hei[cxms]|mif1)/.test(header.slice(4, 12))) {
    return null;
  }
  const key = `${file.size}:${header}`;
  if (lastDecoded?.key === key) {
    return lastDecoded.pixels;
  }
  const {default: createLibheif} =
    await import('libheif-js/libheif-wasm/libheif-bundle.mjs');
  const {HeifDecoder} = await createLibheif();
  const [image] = new HeifDecoder().decode(
    new Uint8Array(await file.arrayBuffer()),
  );
  if (!image) {
    return null;
  }
  const colorSpace = DISPLAY_P3_PATTERN.test(header.replaceAll('\0', ''))
    ? 'display-p3'
    : 'srgb';
  const target = new ImageData(image.get_width(), image.get_height(), {
    colorSpace,
  });
  const pixels = await new Promise<ImageData | null>(resolve =>
    image.display(target, resolve),
  );
  image.free();
  lastDecoded = pixels ? {key, pixels} : undefined;
  return pixels;
}
