import {NEUTRAL_GRADE} from '@/engine/film/defaults';
import {buildClip} from '../helpers/films';
import {findPixels, getPixel} from '../helpers/pixels';

/** The rest distance of a 50 mm lens in a 16:9 film. */
export const REST_DISTANCE = (1920 * 50) / 36;

export function toHex(color) {
  return `#${color.map(value => value.toString(16).padStart(2, '0')).join('')}`;
}

/** By default a white rectangle that fills a 16:9 frame. */
export function buildShape(id, payload = {}, fields = {}) {
  return buildClip(id, {
    kind: 'shape',
    payload: {width: 1920, height: 1080, fill: '#FFFFFF', ...payload},
    ...fields,
  });
}

export function buildGrade(values) {
  return {...NEUTRAL_GRADE, ...values};
}

/** By default its aperture is too small to blur anything. */
export function buildCamera(fields = {}, payload = {}) {
  return buildClip('camera', {
    kind: 'camera',
    payload: {aperture: 1000, ...payload},
    ...fields,
  });
}

export function buildMask(sourceClipId, fields = {}) {
  return {
    id: `mask-${sourceClipId}`,
    sourceClipId,
    mode: 'inside',
    invert: false,
    feather: 0,
    ...fields,
  };
}

/** An sRGB value from 0 to 255 after `stops` of exposure in linear light. */
export function applyExposure(value, stops) {
  const encoded = value / 255;
  const linear = Math.min(
    1,
    (encoded <= 0.04045
      ? encoded / 12.92
      : ((encoded + 0.055) / 1.055) ** 2.4) *
      2 ** stops,
  );
  return (
    255 *
    (linear <= 0.0031308 ? linear * 12.92 : 1.055 * linear ** (1 / 2.4) - 0.055)
  );
}

export function findBrightPixels(image) {
  return findPixels(image, color => Math.max(...color) > 127);
}

/** The standard deviation, in project pixels, of the dark-to-bright edge in the left half of the middle row. */
export function measureEdgeSigma(image) {
  const row = Array.from(
    {length: image.width / 2},
    (_, x) => getPixel(image, x, image.height / 2)[0],
  );
  const slopes = row.slice(1).map((value, x) => value - row[x]);
  const getMoment = getValue =>
    slopes.reduce((sum, slope, x) => sum + slope * getValue(x), 0) /
    (row.at(-1) - row[0]);
  const mean = getMoment(x => x);
  return Math.sqrt(getMoment(x => (x - mean) ** 2)) * (1920 / image.width);
}

export function assertNear(actual, expected, tolerance) {
  if (!(Math.abs(actual - expected) <= tolerance)) {
    throw new Error(
      `expected ${expected} within ${tolerance}, received ${actual}`,
    );
  }
}
