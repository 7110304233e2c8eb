import type {SkCanvas, SkShader} from '@shopify/react-native-skia';
import type {Rect, Size} from '@/engine/geometry/rect';
import type {RenderResources} from '@/engine/render/RenderResources';
import {captureOffscreen, createEffectShader} from '@/engine/render/shaders';
import {fillWithShader} from './blend';
import {captureBounds, placeOverBounds} from './region';

/** In pixels. A smaller blur changes no 8-bit value. */
const MIN_SIGMA = 0.28;
/** A larger blur runs at a lower resolution, so the kernel never exceeds nine samples. */
const MAX_WORKING_SIGMA = 2.8;
const MAX_PAIR_COUNT = 4;
/** In project pixels. It bounds the passes for a value from a package. */
const MAX_BLUR = 2000;
/** The variance, in working pixels, that box downsampling (1/12) and bilinear upsampling (1/6) add. */
const RESAMPLING_VARIANCE = 0.25;

/** The sigma in output pixels of a `blur` in project pixels; 0 when it is too small to see. */
export function getBlurSigma(blur: number, outputScale: number): number {
  const sigma = (Math.min(blur, MAX_BLUR) / 2) * outputScale;
  return sigma < MIN_SIGMA ? 0 : sigma;
}

/** How far a blur spreads, in whole pixels. */
export function getBlurRadius(sigma: number): number {
  return Math.ceil(3 * sigma);
}

/** Each `taps` entry is an offset and a weight: one bilinear sample stands for two neighbouring texels. */
function createKernelSource(pairCount: number): string {
  return `
uniform shader source;
uniform float2 direction;
uniform float2 taps[${pairCount}];
uniform float centerWeight;
half4 main(float2 point) {
  float4 sum = source.eval(point) * centerWeight;
  for (int index = 0; index < ${pairCount}; index++) {
    float2 offset = direction * taps[index].x;
    sum += (source.eval(point - offset) + source.eval(point + offset)) * taps[index].y;
  }
  return half4(sum);
}`;
}

function createKernel(sigma: number): {source: string; uniforms: number[]} {
  const pairCount = Math.min(
    MAX_PAIR_COUNT,
    Math.ceil(getBlurRadius(sigma) / 2),
  );
  const getWeight = (offset: number): number =>
    Math.exp(-(offset * offset) / (2 * sigma * sigma));
  const taps = Array.from({length: pairCount}, (_, index) => {
    const nearOffset = 2 * index + 1;
    const weight = getWeight(nearOffset) + getWeight(nearOffset + 1);
    return {offset: nearOffset + getWeight(nearOffset + 1) / weight, weight};
  });
  const totalWeight = taps.reduce((sum, tap) => sum + 2 * tap.weight, 1);
  return {
    source: createKernelSource(pairCount),
    uniforms: [
      ...taps.flatMap(tap => [tap.offset, tap.weight / totalWeight]),
      1 / totalWeight,
    ],
  };
}

function halveSize({width, height}: Size): Size {
  return {width: Math.ceil(width / 2), height: Math.ceil(height / 2)};
}

function resampleShader(
  shader: SkShader,
  from: Size,
  to: Size,
  resources: RenderResources,
): SkShader {
  return captureBounds(
    {x: 0, y: 0, width: from.width, height: from.height},
    to,
    resources,
    canvas => fillWithShader(canvas, shader, resources),
  );
}

/** The size of each pass before the kernel runs. The first halving is free: the capture itself is made at half size. */
function listPassSizes(bounds: Rect, sigma: number): Size[] {
  const sizes: Size[] = [];
  for (let remaining = sigma; remaining > MAX_WORKING_SIGMA; remaining /= 2) {
    sizes.push(halveSize(sizes[sizes.length - 1] ?? bounds));
  }
  return sizes.length > 0 ? sizes : [bounds];
}

/** Returns a shader in the pixels of the last pass. */
function runBlurPasses(
  bounds: Rect,
  sigma: number,
  resources: RenderResources,
  draw: (canvas: SkCanvas) => void,
): SkShader {
  const [captureSize, ...reducedSizes] = listPassSizes(bounds, sigma);
  let size = captureSize;
  let shader = captureBounds(bounds, size, resources, draw);
  for (const reducedSize of reducedSizes) {
    shader = resampleShader(shader, size, reducedSize, resources);
    size = reducedSize;
  }

  function blurAlongAxis(direction: number[], scale: number): SkShader {
    const variance =
      (sigma * scale) ** 2 -
      (sigma > MAX_WORKING_SIGMA ? RESAMPLING_VARIANCE : 0);
    const {source, uniforms} = createKernel(Math.sqrt(variance));
    return resampleShader(
      createEffectShader(
        source,
        [...direction, ...uniforms],
        [shader],
        resources,
      ),
      size,
      size,
      resources,
    );
  }

  if (sigma > 0) {
    shader = blurAlongAxis([1, 0], size.width / bounds.width);
    shader = blurAlongAxis([0, 1], size.height / bounds.height);
  }
  return shader;
}

/**
 * Captures what `draw` puts inside `bounds` and returns it, in output pixels, under a Gaussian blur
 * of `sigma`, which may be 0. Pixels at the edge of `bounds` repeat outward. With a `cacheKey`,
 * which must determine the result, that result is kept across frames.
 */
export function renderBlurred(
  bounds: Rect,
  sigma: number,
  resources: RenderResources,
  draw: (canvas: SkCanvas) => void,
  cacheKey?: string,
): SkShader {
  const [size] = listPassSizes(bounds, sigma).slice(-1);
  const runPasses = (): SkShader =>
    runBlurPasses(bounds, sigma, resources, draw);
  const shader =
    cacheKey === undefined
      ? runPasses()
      : resources.getCachedCapture(cacheKey, size, () =>
          captureOffscreen(size, resources, canvas =>
            fillWithShader(canvas, runPasses(), resources),
          ),
        ).shader;
  return placeOverBounds(shader, size, bounds, resources);
}
