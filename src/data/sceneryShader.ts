import {MATH_SKSL} from './shaderMath';

/** A drawn landscape for catalogue previews: sky, sun and four ridges over `size` pixels. */
export const SCENERY_SKSL = `
uniform float2 size;
uniform float pixel;
uniform float3 zenith;
uniform float3 horizon;
uniform float3 haze;
uniform float3 ground;
uniform float2 sun;
uniform float roughness;
${MATH_SKSL}
half4 main(float2 position) {
  float2 point = (position - 0.5 * size) * pixel;
  float3 color = mix(zenith, horizon, smoothstep(-0.55, 0.1, point.y));
  color += 0.25 * getGlow(point - sun, float2(0.3));
  color = mix(color, float3(1.0, 0.97, 0.88), getCoverage(length(point - sun) - 0.11));
  for (float ridge = 0.0; ridge < 4.0; ridge++) {
    float across = point.x * (1.9 - 0.3 * ridge) + 1.37 * ridge + sun.x;
    float peaks = 2.0 * abs(fract(across) - 0.5) * (0.4 + sampleLineNoise(across * 1.7)) + 0.15 * sampleLineNoise(across * 11.0);
    float depth = point.y - 0.1 - 0.13 * ridge + 0.2 * mix(0.5 + 0.3 * sin(across * 3.0), peaks, roughness);
    float3 slope = mix(mix(haze, ground, ridge / 3.0), horizon, 0.9 * saturate(depth));
    color = mix(color, slope, getCoverage(-depth));
  }
  return half4(saturate(color), 1.0);
}`;

/** The uniforms after `pixel`, in order. */
export const SCENERIES = {
  night: {
    zenith: [0.03, 0.06, 0.2],
    horizon: [0.2, 0.48, 0.62],
    haze: [0.1, 0.24, 0.42],
    ground: [0.01, 0.03, 0.09],
    sun: [-0.42, -0.25],
    roughness: 1,
  },
  dawn: {
    zenith: [0.98, 0.42, 0.36],
    horizon: [1, 0.82, 0.48],
    haze: [0.95, 0.45, 0.26],
    ground: [0.36, 0.08, 0.2],
    sun: [0.36, -0.14],
    roughness: 0,
  },
} as const;

export type SceneryName = keyof typeof SCENERIES;
