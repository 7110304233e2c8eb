import {PNG} from 'pngjs';

// An image is {width, height, data}, with 8-bit RGBA data.

export const RED = [255, 0, 0];
export const GREEN = [0, 255, 0];
export const BLUE = [0, 0, 255];
export const YELLOW = [255, 255, 0];
export const BLACK = [0, 0, 0];
export const WHITE = [255, 255, 255];

/** `png` is a buffer or base64. */
export function decodePng(png) {
  return PNG.sync.read(
    typeof png === 'string' ? Buffer.from(png, 'base64') : png,
  );
}

export function encodePng({width, height, data}) {
  return PNG.sync.write(
    Object.assign(new PNG({width, height}), {data: Buffer.from(data)}),
  );
}

/** `getColor(x, y)` returns RGB or RGBA. */
export function createImage(width, height, getColor) {
  const data = new Uint8Array(width * height * 4).fill(255);
  for (let index = 0; index < width * height; index++) {
    data.set(getColor(index % width, Math.floor(index / width)), index * 4);
  }
  return {width, height, data};
}

export function getPixel({width, data}, x, y) {
  const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
  return [...data.subarray(offset, offset + 3)];
}

/** The RGB value at fractions of the width and height. */
export function samplePixel(image, xFraction = 0.5, yFraction = 0.5) {
  return getPixel(image, image.width * xFraction, image.height * yFraction);
}

/** The largest difference of any channel. */
export function getColorDistance(actual, expected) {
  return Math.max(
    ...expected.map((value, channel) => Math.abs(actual[channel] - value)),
  );
}

export function assertColor(actual, expected, tolerance = 2) {
  if (!(getColorDistance(actual, expected) <= tolerance)) {
    throw new Error(
      `expected colour [${expected}] within ${tolerance}, received [${actual}]`,
    );
  }
}

function listChannelErrors(a, b) {
  if (a.width !== b.width || a.height !== b.height) {
    throw new Error(
      `image sizes differ: ${a.width}×${a.height} and ${b.width}×${b.height}`,
    );
  }
  const errors = new Uint8Array(a.width * a.height * 3);
  for (let index = 0; index < errors.length; index++) {
    const offset = index + Math.floor(index / 3);
    errors[index] = Math.abs(a.data[offset] - b.data[offset]);
  }
  return errors;
}

/** The mean absolute RGB difference, from 0 to 255. */
export function getMeanError(a, b) {
  const errors = listChannelErrors(a, b);
  return errors.reduce((sum, error) => sum + error, 0) / errors.length;
}

export function getMaxError(a, b) {
  return listChannelErrors(a, b).reduce(
    (max, error) => (error > max ? error : max),
    0,
  );
}

/** The count and the bounding box of the pixels for which `isMatch([r, g, b])` holds. */
export function findPixels({width, height, data}, isMatch) {
  const region = {
    count: 0,
    left: Infinity,
    top: Infinity,
    right: -Infinity,
    bottom: -Infinity,
  };
  for (let y = 0, offset = 0; y < height; y++) {
    for (let x = 0; x < width; x++, offset += 4) {
      if (isMatch([data[offset], data[offset + 1], data[offset + 2]])) {
        region.count++;
        region.left = Math.min(region.left, x);
        region.top = Math.min(region.top, y);
        region.right = Math.max(region.right, x + 1);
        region.bottom = y + 1;
      }
    }
  }
  return region;
}

/** Reads the ten-bar binary counter of count60.mp4, which spans the image's width. */
export function readFrameCounter(image) {
  let value = 0;
  for (let bit = 0; bit < 10; bit++) {
    value |= Number(samplePixel(image, (bit + 0.5) / 10)[1] > 127) << bit;
  }
  return value;
}

/** Averages square blocks of `factor` pixels. */
export function downscaleImage(image, factor) {
  return createImage(image.width / factor, image.height / factor, (x, y) => {
    const sum = [0, 0, 0];
    for (let index = 0; index < factor * factor; index++) {
      getPixel(
        image,
        x * factor + (index % factor),
        y * factor + Math.floor(index / factor),
      ).forEach((value, channel) => (sum[channel] += value));
    }
    return sum.map(value => Math.round(value / factor ** 2));
  });
}
