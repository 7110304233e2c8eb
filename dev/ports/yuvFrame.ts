import type {SkRuntimeEffect, SkShader} from '@shopify/react-native-skia';
import type {VideoSample} from 'mediabunny';
import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  TileMode,
} from '@/engine/render/skiaEnums';
import type {Disposable, SkiaApi, SourceFrame} from '@/engine/render/types';
import type {YuvPlanes, Plane} from './yuvPlanes';

type ColorSpace = VideoSample['colorSpace'];

/** The luma weights of red and blue. */
const BT709_WEIGHTS = [0.2126, 0.0722];
const WEIGHTS_BY_MATRIX = new Map([
  ['bt470bg', [0.299, 0.114]],
  ['smpte170m', [0.299, 0.114]],
  ['bt2020-ncl', [0.2627, 0.0593]],
]);

/** The two openings of the conversion shader. Each reads `yuv`. */
const READ_TWO_PLANES_SKSL = `
uniform shader lumaPlane;
uniform shader chromaPlane;
half4 main(float2 point) {
  float3 yuv = float3(lumaPlane.eval(point).a, chromaPlane.eval(point).rg);`;
const READ_PIXEL_PAIRS_SKSL = `
uniform shader pairs;
half4 main(float2 point) {
  float4 pair = pairs.eval(point);
  float3 yuv = float3(fract(point.x * 0.5) < 0.5 ? pair.b : pair.a, pair.rg);`;

const effectsBySource = new Map<string, SkRuntimeEffect>();

/** The coefficients are literals: a software rasteriser loads each uniform again for every few pixels. */
function createConversionSource({matrix, fullRange}: ColorSpace): string {
  const [red, blue] = WEIGHTS_BY_MATRIX.get(matrix ?? '') ?? BT709_WEIGHTS;
  const green = 1 - red - blue;
  const chromaGain = fullRange ? 1 : 255 / 224;
  const blueGain = 2 * (1 - blue) * chromaGain;
  const redGain = 2 * (1 - red) * chromaGain;
  return `
  float luma = yuv.x${fullRange ? '' : ` * ${255 / 219} - ${16 / 219}`};
  float2 chroma = yuv.yz - ${128 / 255};
  float3 color = luma + float3(
    ${redGain} * chroma.y,
    dot(chroma, float2(${(-blueGain * blue) / green}, ${(-redGain * red) / green})),
    ${blueGain} * chroma.x);
  return half4(saturate(color), 1.0);
}`;
}

function getEffect(skia: SkiaApi, source: string): SkRuntimeEffect {
  const effect =
    effectsBySource.get(source) ?? skia.RuntimeEffect.Make(source)!;
  effectsBySource.set(source, effect);
  return effect;
}

/**
 * Wraps the planes as images and a conversion shader, because Chromium's own RGBA copy shifts colours.
 * It reads `planes` when a shader is first asked for.
 */
export function createYuvFrame(
  skia: SkiaApi,
  planes: YuvPlanes,
  colorSpace: ColorSpace,
): SourceFrame {
  const ownedObjects: Disposable[] = [];
  const shadersByFilterMode: SkShader[] = [];

  function createShader(filterMode: FilterMode): SkShader {
    function wrapPlane(
      {words, width, height, bytesPerRow}: Plane,
      colorType: ColorType,
      scaleX: number,
      scaleY: number,
    ): SkShader {
      const image = skia.Image.MakeImage(
        {width, height, colorType, alphaType: AlphaType.Premul},
        skia.Data.fromBytes(
          new Uint8Array(words.buffer, words.byteOffset, words.byteLength),
        ),
        bytesPerRow,
      )!;
      ownedObjects.push(image);
      return image.makeShaderOptions(
        TileMode.Clamp,
        TileMode.Clamp,
        filterMode,
        MipmapMode.None,
        skia.Matrix().scale(scaleX, scaleY),
      );
    }

    const isFiltered = filterMode === FilterMode.Linear;
    const children = isFiltered
      ? [
          wrapPlane(planes.luma, ColorType.Alpha_8, 1, 1),
          wrapPlane(planes.packChroma(), ColorType.RGBA_8888, 2, 2),
        ]
      : [wrapPlane(planes.packPixelPairs(), ColorType.RGBA_8888, 2, 1)];
    const shader = getEffect(
      skia,
      (isFiltered ? READ_TWO_PLANES_SKSL : READ_PIXEL_PAIRS_SKSL) +
        createConversionSource(colorSpace),
    ).makeShaderWithChildren([], children);
    ownedObjects.push(shader, ...children);
    return shader;
  }

  return {
    getShader: (filterMode = FilterMode.Linear) =>
      (shadersByFilterMode[filterMode] ??= createShader(filterMode)),
    width: planes.luma.width,
    height: planes.luma.height,
    rotation: 0,
    mirrored: false,
    release: () => ownedObjects.forEach(object => object.dispose()),
  };
}
