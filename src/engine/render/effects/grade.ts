import type {SkShader} from '@shopify/react-native-skia';
import type {Grade} from '@/engine/film/model';
import {
  createPlacementMatrix,
  multiplyMatrix3,
  type Matrix3,
} from '@/engine/geometry/matrix3';
import type {Rect} from '@/engine/geometry/rect';
import type {RenderResources} from '@/engine/render/RenderResources';
import {createEffectShader} from '@/engine/render/shaders';
import {clamp} from '@/utils/math';
import {memoizeByIdentity} from '@/utils/memoizeByIdentity';
import {createLinearGain} from './linearGain';

const LUMA_WEIGHTS = [0.2126, 0.7152, 0.0722];
export const LUMA_SKSL = `float3(${LUMA_WEIGHTS.join(', ')})`;

const MAX_EXPOSURE_STOPS = 2;
const MAX_TEMPERATURE_STOPS = 0.6;
const MAX_TINT_STOPS = 0.45;

/** In order of application. Each edits `color`, which is unpremultiplied sRGB. A shader holds only the stages in use. */
const STAGES: {keys: (keyof Grade)[]; sksl: string}[] = [
  {
    keys: ['exposure', 'temperature', 'tint'],
    sksl: `
  color = min(applyLinearGain(color), 1.0);`,
  },
  {
    // Scales by a function of luma, which keeps hue. The coefficients keep the tone curve monotonic.
    keys: ['highlights', 'shadows'],
    sksl: `
  float light = dot(color, ${LUMA_SKSL});
  float dark = 1.0 - light;
  float shadowGain = shadows * (shadows > 0.0 ? 1.8 : 0.9) * dark * dark * dark;
  float highlightGain = highlights * light * light * (highlights > 0.0 ? dark : 0.24);
  color = saturate(color * (1.0 + shadowGain + highlightGain));`,
  },
  {
    // More contrast is an S-curve with a toe and a shoulder, so nothing clips. Less contrast lifts and fades.
    keys: ['contrast'],
    sksl: `
  float3 curved = color * color * color * (color * (color * 6.0 - 15.0) + 10.0);
  color = contrast > 0.0 ? mix(color, curved, contrast) : mix(color, float3(0.5), -0.55 * contrast);`,
  },
  {
    keys: ['saturation'],
    sksl: `
  color = saturate(mix(float3(dot(color, ${LUMA_SKSL})), color, 1.0 + saturation));`,
  },
  {
    keys: ['vignette'],
    sksl: `
  color *= 1.0 - 0.9 * vignette * float(falloff.eval(point).a);`,
  },
];

/** A shader of its own, so that its coordinates are transformed per vertex and not per pixel. */
const VIGNETTE_FALLOFF_SKSL = `
half4 main(float2 point) { return half4(smoothstep(0.4, 1.45, length(point))); }`;

interface GradeProgram {
  source: string;
  uniforms: number[];
}

/** Linear-light channel gains. White balance alone keeps the luminance of grey. */
function getChannelGains(
  exposure: number,
  temperature: number,
  tint: number,
): number[] {
  const balance = [
    temperature * MAX_TEMPERATURE_STOPS,
    -tint * MAX_TINT_STOPS,
    -temperature * MAX_TEMPERATURE_STOPS,
  ].map(stops => 2 ** stops);
  const luminance = balance.reduce(
    (sum, gain, channel) => sum + gain * LUMA_WEIGHTS[channel],
    0,
  );
  return balance.map(
    gain => (gain / luminance) * 2 ** (exposure * MAX_EXPOSURE_STOPS),
  );
}

const getGradeProgram = memoizeByIdentity(
  (grade: Grade): GradeProgram | null => {
    const stages = STAGES.filter(({keys}) =>
      keys.some(key => grade[key] !== 0),
    );
    if (stages.length === 0) {
      return null;
    }
    const getAmount = (key: keyof Grade): number =>
      clamp(grade[key] / 100, -1, 1);
    const gain = createLinearGain(
      getChannelGains(
        getAmount('exposure'),
        getAmount('temperature'),
        getAmount('tint'),
      ),
    );
    return {
      source: `
uniform shader source${grade.vignette === 0 ? '' : ', falloff'};${gain.source}
uniform float highlights, shadows, contrast, saturation, vignette;
half4 main(float2 point) {
  float4 texel = source.eval(point);
  float3 color = texel.rgb / max(texel.a, 0.0001);${stages.map(stage => stage.sksl).join('')}
  return half4(color * texel.a, texel.a);
}`,
      uniforms: [
        ...gain.uniforms,
        ...(['highlights', 'shadows', 'contrast', 'saturation'] as const).map(
          getAmount,
        ),
        Math.max(0, getAmount('vignette')),
      ],
    };
  },
);

export function isNeutralGrade(grade: Grade): boolean {
  return getGradeProgram(grade) === null;
}

function createVignetteFalloff(
  {x, y, width, height}: Rect,
  boundsMatrix: Matrix3 | undefined,
  resources: RenderResources,
): SkShader {
  const fromUnitBox = createPlacementMatrix(
    x + width / 2,
    y + height / 2,
    Math.max(width, 1) / 2,
    Math.max(height, 1) / 2,
    0,
  );
  return createEffectShader(
    VIGNETTE_FALLOFF_SKSL,
    [],
    [],
    resources,
    boundsMatrix ? multiplyMatrix3(boundsMatrix, fromUnitBox) : fromUnitBox,
  );
}

/**
 * Grades `source` in one shader. The vignette fits `bounds`; `boundsMatrix` maps
 * their coordinates to the shader's where the two differ.
 */
export function applyGrade(
  source: SkShader,
  grade: Grade,
  bounds: Rect,
  resources: RenderResources,
  boundsMatrix?: Matrix3,
): SkShader {
  const program = getGradeProgram(grade);
  if (!program) {
    return source;
  }
  const children =
    grade.vignette === 0
      ? [source]
      : [source, createVignetteFalloff(bounds, boundsMatrix, resources)];
  return createEffectShader(
    program.source,
    program.uniforms,
    children,
    resources,
  );
}
