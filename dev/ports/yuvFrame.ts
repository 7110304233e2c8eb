import type {SkImage, SkShader} from '@shopify/react-native-skia';
import type {VideoSample} from 'mediabunny';
import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  TileMode,
} from '@/engine/render/skiaEnums';
import type {Disposable, SkiaApi, SourceFrame} from '@/engine/render/types';
import {memoizeByIdentity} from '@/utils/memoizeByIdentity';

/** Reused from frame to frame of one video. */
export interface FrameBuffers {
  planes: ArrayBuffer;
  chroma: ArrayBuffer;
}

interface Plane {
  bytes: Uint8Array;
  width: number;
  height: number;
}

const getYuvEffect = memoizeByIdentity((skia: SkiaApi) =>
  skia.RuntimeEffect.Make(`
uniform shader luma;
uniform shader chroma;
uniform float3 offset;
uniform float3x3 toRgb;
half4 main(float2 point) {
  float3 yuv = float3(luma.eval(point).a, chroma.eval(point).rg);
  return half4(saturate(toRgb * (yuv - offset)), 1.0);
}`)!,
);

/** The luma weights of red and blue. */
const BT709_WEIGHTS = [0.2126, 0.0722];
const WEIGHTS_BY_MATRIX = new Map([
  ['bt470bg', [0.299, 0.114]],
  ['smpte170m', [0.299, 0.114]],
  ['bt2020-ncl', [0.2627, 0.0593]],
]);

function getConversionUniforms({
  matrix,
  fullRange,
}: VideoSample['colorSpace']): number[] {
  const [red, blue] = WEIGHTS_BY_MATRIX.get(matrix ?? '') ?? BT709_WEIGHTS;
  const green = 1 - red - blue;
  const lumaGain = fullRange ? 1 : 255 / 219;
  const chromaGain = fullRange ? 1 : 255 / 224;
  const blueGain = 2 * (1 - blue) * chromaGain;
  const redGain = 2 * (1 - red) * chromaGain;
  return [
    [fullRange ? 0 : 16 / 255, 128 / 255, 128 / 255],
    [lumaGain, lumaGain, lumaGain],
    [0, (-blueGain * blue) / green, blueGain],
    [redGain, (-redGain * red) / green, 0],
  ].flat();
}

/** Averages each 2×2 block. */
function halvePlane(plane: Plane): Plane {
  const source = plane.bytes;
  const width = plane.width >> 1;
  const height = plane.height >> 1;
  const bytes = new Uint8Array(width * height);
  for (let y = 0, index = 0; y < height; y++) {
    let top = 2 * y * plane.width;
    let bottom = top + plane.width;
    for (let x = 0; x < width; x++, top += 2, bottom += 2) {
      bytes[index++] =
        (source[top] +
          source[top + 1] +
          source[bottom] +
          source[bottom + 1] +
          2) >>
        2;
    }
  }
  return {bytes, width, height};
}

async function readPlanes(
  sample: VideoSample,
  buffers: FrameBuffers,
): Promise<Plane[]> {
  if (buffers.planes.byteLength < sample.allocationSize()) {
    buffers.planes = new ArrayBuffer(sample.allocationSize());
    buffers.chroma = new ArrayBuffer(2 * sample.allocationSize());
  }
  const bytes = new Uint8Array(buffers.planes);
  const layout = await sample.copyTo(bytes);
  return layout.map(({offset, stride}, index) => {
    const height = Math.ceil(sample.visibleRect.height / (index === 0 ? 1 : 2));
    return {
      bytes: bytes.subarray(offset, offset + stride * height),
      width: stride,
      height,
    };
  });
}

/** Puts both chroma planes in one RGBA image, which saves a texture sample per pixel. */
function interleaveChroma(
  blue: Plane,
  red: Plane,
  buffers: FrameBuffers,
): Plane {
  const [blueBytes, redBytes] = [blue.bytes, red.bytes];
  const texels = new Int32Array(buffers.chroma, 0, blueBytes.length);
  for (let index = 0; index < texels.length; index++) {
    texels[index] = blueBytes[index] | (redBytes[index] << 8) | (0xff << 24);
  }
  return {...blue, bytes: new Uint8Array(buffers.chroma, 0, texels.byteLength)};
}

function createPlaneImage(
  skia: SkiaApi,
  {bytes, width, height}: Plane,
  colorType: ColorType,
): SkImage {
  return skia.Image.MakeImage(
    {width, height, colorType, alphaType: AlphaType.Premul},
    skia.Data.fromBytes(bytes),
    bytes.length / height,
  )!;
}

/** Wraps an I420 sample as two images and a conversion shader. Chromium's own RGBA copy shifts colours. */
export async function createYuvFrame(
  skia: SkiaApi,
  sample: VideoSample,
  maxSide: number,
  buffers: FrameBuffers,
): Promise<SourceFrame> {
  let planes = await readPlanes(sample, buffers);
  while (
    Math.max(planes[1].width, planes[1].height) >= maxSide &&
    Math.min(planes[1].width, planes[1].height) > 1
  ) {
    planes = planes.map(halvePlane);
  }
  const lumaImage = createPlaneImage(skia, planes[0], ColorType.Alpha_8);
  const chromaImage = createPlaneImage(
    skia,
    interleaveChroma(planes[1], planes[2], buffers),
    ColorType.RGBA_8888,
  );
  const ownedObjects: Disposable[] = [lumaImage, chromaImage];
  const uniforms = getConversionUniforms(sample.colorSpace);

  function createShader(filterMode: FilterMode): SkShader {
    const children = [lumaImage, chromaImage].map((image, index) =>
      image.makeShaderOptions(
        TileMode.Clamp,
        TileMode.Clamp,
        filterMode,
        MipmapMode.None,
        skia.Matrix().scale(index + 1, index + 1),
      ),
    );
    const shader = getYuvEffect(skia).makeShaderWithChildren(
      uniforms,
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
    width: planes[0].width,
    height: planes[0].height,
    rotation: 0,
    mirrored: false,
    release: () => ownedObjects.forEach(object => object.dispose()),
  };
}
