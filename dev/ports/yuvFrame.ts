import type {VideoSample} from 'mediabunny';
import {createImageFrame} from '@/engine/render/shaders';
import {AlphaType, ColorType} from '@/engine/render/skiaEnums';
import type {SkiaApi, SourceFrame} from '@/engine/render/types';
import {memoizeByIdentity} from '@/utils/memoizeByIdentity';

interface Plane {
  bytes: Uint8Array;
  width: number;
  height: number;
}

const getYuvEffect = memoizeByIdentity((skia: SkiaApi) =>
  skia.RuntimeEffect.Make(`
uniform shader luma;
uniform shader chromaBlue;
uniform shader chromaRed;
uniform float3 offset;
uniform float3x3 toRgb;
half4 main(float2 point) {
  float3 yuv = float3(luma.eval(point).a, chromaBlue.eval(point * 0.5).a, chromaRed.eval(point * 0.5).a);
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

async function readPlanes(sample: VideoSample): Promise<Plane[]> {
  const bytes = new Uint8Array(sample.allocationSize());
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

/** Wraps an I420 sample as three planes and a conversion shader. Chromium's own RGBA copy shifts colours. */
export async function createYuvFrame(
  skia: SkiaApi,
  sample: VideoSample,
  maxSide: number,
): Promise<SourceFrame> {
  let planes = await readPlanes(sample);
  while (
    Math.max(planes[1].width, planes[1].height) >= maxSide &&
    Math.min(planes[1].width, planes[1].height) > 1
  ) {
    planes = planes.map(halvePlane);
  }
  const planeFrames = planes.map(({bytes, width, height}) => {
    const info = {
      width,
      height,
      colorType: ColorType.Alpha_8,
      alphaType: AlphaType.Premul,
    };
    return createImageFrame(
      skia.Image.MakeImage(info, skia.Data.fromBytes(bytes), width)!,
    );
  });
  const shader = getYuvEffect(skia).makeShaderWithChildren(
    getConversionUniforms(sample.colorSpace),
    planeFrames.map(frame => frame.shader),
  );
  return {
    ...planeFrames[0],
    shader,
    release() {
      shader.dispose();
      planeFrames.forEach(frame => frame.release());
    },
  };
}
