import type {
  SkImage,
  SkRuntimeEffect,
  SkShader,
} from '@shopify/react-native-skia';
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

const effectsByColorSpace = new Map<string, SkRuntimeEffect>();

/** The coefficients are literals: a software rasteriser loads each uniform again for every few pixels. */
function createConversionSource({matrix, fullRange}: ColorSpace): string {
  const [red, blue] = WEIGHTS_BY_MATRIX.get(matrix ?? '') ?? BT709_WEIGHTS;
  const green = 1 - red - blue;
  const chromaGain = fullRange ? 1 : 255 / 224;
  const blueGain = 2 * (1 - blue) * chromaGain;
  const redGain = 2 * (1 - red) * chromaGain;
  return `
uniform shader lumaPlane;
uniform shader chromaPlane;
half4 main(float2 point) {
  float luma = float(lumaPlane.eval(point).a)${fullRange ? '' : ` * ${255 / 219} - ${16 / 219}`};
  float2 chroma = float2(chromaPlane.eval(point).rg) - ${128 / 255};
  float3 color = luma + float3(
    ${redGain} * chroma.y,
    dot(chroma, float2(${(-blueGain * blue) / green}, ${(-redGain * red) / green})),
    ${blueGain} * chroma.x);
  return half4(saturate(color), 1.0);
}`;
}

function getConversionEffect(
  skia: SkiaApi,
  colorSpace: ColorSpace,
): SkRuntimeEffect {
  const key = `${colorSpace.matrix} ${colorSpace.fullRange}`;
  const effect =
    effectsByColorSpace.get(key) ??
    skia.RuntimeEffect.Make(createConversionSource(colorSpace))!;
  effectsByColorSpace.set(key, effect);
  return effect;
}

function createPlaneImage(
  skia: SkiaApi,
  {words, width, height, bytesPerRow}: Plane,
  colorType: ColorType,
): SkImage {
  return skia.Image.MakeImage(
    {width, height, colorType, alphaType: AlphaType.Premul},
    skia.Data.fromBytes(
      new Uint8Array(words.buffer, words.byteOffset, words.byteLength),
    ),
    bytesPerRow,
  )!;
}

/** Wraps the planes as two images and a conversion shader. Chromium's own RGBA copy shifts colours. */
export function createYuvFrame(
  skia: SkiaApi,
  {luma, chroma}: YuvPlanes,
  colorSpace: ColorSpace,
): SourceFrame {
  const images = [
    createPlaneImage(skia, luma, ColorType.Alpha_8),
    createPlaneImage(skia, chroma, ColorType.RGBA_8888),
  ];
  const ownedObjects: Disposable[] = [...images];

  function createShader(filterMode: FilterMode): SkShader {
    const children = images.map((image, index) =>
      image.makeShaderOptions(
        TileMode.Clamp,
        TileMode.Clamp,
        filterMode,
        MipmapMode.None,
        skia.Matrix().scale(index + 1, index + 1),
      ),
    );
    const shader = getConversionEffect(skia, colorSpace).makeShaderWithChildren(
      [],
      children,
    );
    ownedObjects.push(shader, ...children);
    return shader;
  }

  let nearestShader: SkShader | undefined;
  return {
    shader: createShader(FilterMode.Linear),
    getNearestShader: () =>
      (nearestShader ??= createShader(FilterMode.Nearest)),
    width: luma.width,
    height: luma.height,
    rotation: 0,
    mirrored: false,
    release: () => ownedObjects.forEach(object => object.dispose()),
  };
}
