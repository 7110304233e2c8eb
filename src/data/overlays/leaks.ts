import {DIFFUSE_SHORT_SIDE, type OverlayDesign} from './design';

const LEAKS: readonly OverlayDesign[] = [
  {
    name: 'Amber Leak',
    color: '#FF7A1A',
    loopMs: 8000,
    body: `
      float depth = abs(point.x + extent.x);
      float reach = 0.08 + 0.16 * sampleDrift(point * float2(0.8, 1.4), 4.0) + 0.07 * getPulse(2.0, 0.0);
      float3 light = color * 6.0 * exp(-depth / reach * 1.4) + shiftHue(-0.45) * 0.9 * getBell(depth, 2.6 * reach);
      return exposeLight(light * (0.75 + 0.4 * getFlicker(22.0, 2.0)));`,
  },
  {
    name: 'Rose Leak',
    color: '#FF3D7F',
    loopMs: 9000,
    body: `
      float2 offset = point - extent * float2(0.85, -0.75) - 0.14 * getOrbit(1.0, 0.0);
      float bloom = getGlow(offset, float2(0.5 + 0.12 * getWave(2.0, 0.2)));
      float petal = getGlow(rotatePoint(offset, 0.8 + 0.3 * getWave(1.0, 0.4)) + float2(0.45, 0.0), float2(0.7, 0.24));
      return exposeLight(color * 2.6 * bloom + shiftHue(0.9) * 3.0 * bloom * bloom + shiftHue(-0.6) * 1.1 * petal);`,
  },
  {
    name: 'Sunset Leak',
    color: '#FF6230',
    loopMs: 10000,
    body: `
      float swell = sampleDrift(point.yx * float2(0.6, 1.3), 4.0);
      float height = abs(extent.y - point.y) / (0.6 + 0.7 * swell);
      float3 light = shiftHue(0.15) * 3.0 * getBell(height, 0.16) + color * 1.8 * getBell(height, 0.42);
      return exposeLight(light + shiftHue(-0.9) * 0.3 * getBell(height - 0.55, 0.35));`,
  },
  {
    name: 'Prism Leak',
    color: '#FFE9D6',
    loopMs: 9000,
    body: `
      float2 local = rotatePoint(point - extent * float2(-0.3, -0.2), -0.6 + 0.12 * getWave(1.0, 0.0));
      float across = local.x + 0.25 * local.y * local.y + 0.2 * getWave(1.0, 0.9);
      float shimmer = 0.45 + sampleDrift(float2(across * 3.0, local.y * 2.5), 6.0);
      float3 bands = float3(getBell(across + 0.08, 0.09), getBell(across, 0.08), getBell(across - 0.08, 0.09));
      float3 echo = float3(getBell(across - 0.56, 0.05), getBell(across - 0.52, 0.045), getBell(across - 0.48, 0.05));
      return exposeLight((1.5 * bands + 0.7 * echo) * shimmer * (0.2 + 0.8 * color) + color * 0.25 * getBell(across, 0.5));`,
  },
  {
    name: 'Gate Leak',
    color: '#FF3B14',
    loopMs: 6000,
    body: `
      float across = point.x - extent.x * 0.45 + 0.04 * point.y + 0.1 * getFlicker(5.0, 8.0);
      float slit = smoothstep(-0.015, 0.015, across) * exp(-abs(across) * 7.0);
      float bars = smoothstep(0.4, 1.0, sampleDrift(float2(across * 9.0, point.y * 0.3), 7.0)) * getBell(across, 0.55);
      float falloff = 0.35 + sampleDrift(float2(2.0, point.y * 1.2), 5.0);
      float3 light = color * (3.5 * slit + 1.8 * bars) + shiftHue(0.6) * 3.0 * slit * slit;
      return exposeLight(light * falloff * (0.7 + 0.5 * getFlicker(60.0, 4.0)));`,
  },
  {
    name: 'Neon Leak',
    color: '#FF2BB4',
    loopMs: 8000,
    body: `
      float2 anchor = extent * float2(1.05, 0.7 * getWave(1.0, 0.15));
      float near = getGlow(point + anchor, float2(0.3, 0.6)) * (0.7 + 0.5 * getPulse(3.0, 0.0));
      float far = getGlow(point - anchor, float2(0.3, 0.6)) * (0.7 + 0.5 * getPulse(2.0, 0.4));
      return exposeLight(color * (near + 2.5 * near * near) + shiftHue(-2.1) * (far + 2.5 * far * far));`,
  },
  {
    name: 'Passing Leak',
    color: '#FFB347',
    loopMs: 5000,
    body: `
      float span = 2.0 * extent.x + 0.8 * extent.y + 0.6;
      float across = (fract((point.x + 0.4 * point.y) / span - phase + 0.75) - 0.5) * span;
      float fade = 1.0 - smoothstep(0.3, 0.5, abs(across) / span);
      float mottle = 0.55 + 0.9 * sampleDrift(point * 1.5, 3.0);
      float3 light = color * (3.2 * getBell(across, 0.15) + 1.1 * getBell(across - 0.3, 0.045));
      return exposeLight((light + shiftHue(-0.7) * 1.2 * getBell(across + 0.2, 0.33)) * mottle * fade);`,
  },
  {
    name: 'Halo Leak',
    color: '#FF9440',
    loopMs: 9000,
    body: `
      float2 offset = point - extent * float2(-0.7, -0.7) - 0.08 * getOrbit(1.0, 0.3);
      float radius = length(offset);
      float ringOffset = radius - 0.68 - 0.08 * getWave(1.0, 0.0);
      float spokes = 0.35 + sampleNoise(offset / (radius + 0.01) * 9.0 + getOrbit(1.0, 0.0));
      float3 ring = shiftHue(-0.5) * getBell(ringOffset - 0.04, 0.05) + color * getBell(ringOffset, 0.05);
      ring += shiftHue(2.6) * 0.5 * getBell(ringOffset + 0.07, 0.06);
      return exposeLight(ring * spokes * 0.9 + color * 6.0 * exp(-radius * 5.0));`,
  },
  {
    name: 'Ember Leak',
    color: '#F0200F',
    loopMs: 7000,
    body: `
      float patches = 0.65 * sampleDrift(point * 1.7 + 3.0, 4.0) + 0.35 * sampleDrift(-point.yx * 2.9, 5.0);
      float heat = smoothstep(0.3, 1.15, patches + 0.5 * getVignette(point) - 0.08);
      float3 light = color * 3.2 * heat + shiftHue(0.7) * 3.5 * heat * heat * heat;
      return exposeLight(light * (0.75 + 0.4 * getFlicker(40.0, 6.0)));`,
  },
  {
    name: 'Arctic Leak',
    color: '#3C9DFF',
    loopMs: 12000,
    body: `
      float2 local = rotatePoint(point + float2(0.0, 0.65 * extent.y), 0.3);
      float3 light = float3(0.0);
      for (float fold = 0.0; fold < 3.0; fold++) {
        float crest = local.y + 0.18 * (fold - 1.0) + 0.13 * getWave(1.0, local.x * (0.35 + 0.12 * fold) + 0.3 * fold);
        float veil = exp(-abs(crest) * (crest > 0.0 ? 26.0 : 7.0));
        light += shiftHue(0.5 * fold - 0.25) * smoothstep(0.0, 1.0, veil) * (0.25 + 1.2 * getPulse(2.0, 0.4 * local.x + 0.37 * fold));
      }
      return exposeLight(light + color * 0.4 * getBell(local.y, 0.5));`,
  },
];

export const LEAK_DESIGNS: readonly OverlayDesign[] = LEAKS.map(leak => ({
  ...leak,
  maxShortSide: DIFFUSE_SHORT_SIDE,
}));
