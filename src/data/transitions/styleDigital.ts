import type {TransitionDesign} from './design';

export const DIGITAL_DESIGNS: readonly TransitionDesign[] = [
  {
    name: 'Glitch',
    body: `
      float tick = floor(progress * 13.0);
      float3 band = hashCell(float2(floor(point.y * 7.0 + 2.0 * sampleLineNoise(point.y * 9.0 + tick)), tick));
      float3 block = hashCell(floor(point * float2(4.0, 26.0) + band.z) + tick * 7.0);
      float damage = step(1.0 - 0.14 * peak, block.x);
      float shift = (band.x - 0.5) * step(0.4, band.y) * 0.35 + damage * 0.2;
      half4 color = splitChannels(point + float2(shift * peak, 0.0), float2(0.025 * peak * band.z, 0.0));
      float3 neon = block.y < 0.5 ? float3(0.0, 1.0, 0.9) : float3(1.0, 0.1, 0.6);
      return addLight(color, neon * damage * step(0.5, block.z) * 0.7);`,
  },
  {
    name: 'RGB Split',
    body: `
      float2 offset = getDirection(5.0 * eased - 2.2) * 0.06 * peak;
      return splitChannels(point / (1.0 + 0.12 * peak), offset);`,
  },
  {
    name: 'Pixelate',
    body: `
      float size = exp2(floor(10.5 * sqrt(peak)) / 2.0) / 320.0;
      float2 cell = floor(point / size);
      float2 snapped = mix(point, (cell + 0.5) * size, step(0.03, peak));
      return mixInputs(snapped, smoothstep(0.0, 0.1, progress - 0.08 - 0.3 * hashCell(cell).x - 0.42 * getRadius(snapped)));`,
  },
  {
    name: 'Tape Rewind',
    body: `
      float tick = floor(progress * 23.0);
      float3 line = hashCell(float2(floor(point.y * 200.0), tick));
      float band = smoothstep(0.36, 0.5, abs(fract(point.y * 1.4 + 2.5 * progress) - 0.5));
      float2 skew = float2((0.02 + 0.16 * band) * (line.x - 0.2) * peak, -4.0 * extent.y * easeInOut(progress));
      half4 color = splitChannels(point + skew, float2(0.008 * peak, 0.0));
      float dropout = step(0.6, hashCell(float2(floor(point.x * 22.0 + line.y * 9.0), floor(line.z * 90.0))).x);
      return addLight(color, (float3(0.08, 0.02, 0.16) + band * dropout) * peak);`,
  },
  {
    name: 'Power Off',
    body: `
      float collapse = 1.0 - abs(2.0 * progress - 1.0);
      float2 scale = 1.0 - float2(0.9 * smoothstep(0.78, 1.0, collapse), 0.992 * smoothstep(0.1, 0.85, collapse));
      float edgeDistance = getBoxDistance(point, extent * scale, 0.0);
      half4 color = addLight(sampleCut(clampToFrame(point / scale)), float3(smoothstep(0.35, 0.9, collapse)));
      float3 glow = float3(0.5, 0.75, 1.0) * collapse * collapse * 0.035 / (max(edgeDistance, 0.0) + 0.035);
      return paintColor(color, glow, 1.0 - getCoverage(edgeDistance));`,
  },
  {
    name: 'Static',
    body: `
      float tick = floor(progress * 29.0);
      float snow = hashCell(floor(point * float2(180.0, 270.0)) + floor(hashIndex(tick).xy * 200.0)).x;
      float hum = sin(point.y * 7.0 - progress * 22.0);
      half4 color = sampleCut(point + float2(0.05 * peak * easeIn(hum), 0.0));
      return paintColor(color, float3(snow * (0.85 + 0.15 * hum)), 0.9 * peak * peak);`,
  },
  {
    name: 'Datamosh',
    body: `
      float3 region = hashCell(floor(point * 5.0 + 0.4));
      float3 block = hashCell(floor(point * 20.0));
      float2 motion = (region.xy - 0.5) * 0.4 + (block.xy - 0.5) * 0.08;
      float refresh = step(0.25 + 0.35 * region.z + 0.2 * block.z, progress);
      half4 color = mixInputs(point + motion * mix(brisk, eased - 1.0, refresh), refresh);
      float3 corrupted = floor(getStraightColor(color).gbr * 5.0 + 0.5) / 4.0;
      return paintColor(color, corrupted, step(1.0 - 0.5 * peak, region.x * 0.6 + block.y * 0.4));`,
  },
  {
    name: 'Slit Scan',
    body: `
      float slit = mix(-extent.x - pixel, extent.x + pixel, eased);
      float trail = peak * (0.25 + 0.6 * hashIndex(floor(point.y * 70.0)).x) * extent.x;
      half4 smeared = sampleFrom(float2(max(point.x, slit), point.y));
      half4 color = mix(smeared, sampleTo(point), getCoverage(point.x - slit + trail));
      return addLight(color, float3(0.5, 0.9, 1.0) * peak * 0.008 / (abs(point.x - slit) + 0.005));`,
  },
  {
    name: 'Neon Trace',
    body: `
      half4 color = sampleCurrent(point);
      half4 neighbor = sampleCurrent(point + float2(0.003, 0.004));
      float edge = smoothstep(0.03, 0.3, length(color.rgb - neighbor.rgb));
      float3 tube = mix(float3(1.0, 0.15, 0.7), float3(0.1, 0.9, 1.0), 0.5 + 0.5 * sin(3.0 * (point.x + point.y) + 8.0 * progress));
      float amount = smoothstep(0.0, 0.4, peak - 0.5 * getRadius(point));
      return paintColor(color, tube * (1.5 * edge + 0.25 * getLuma(color.rgb)), amount);`,
  },
  {
    name: 'Thermal',
    body: `
      half4 color = mixInputs(point, smoothstep(0.35, 0.65, progress));
      float heat = getLuma(getStraightColor(color)) * (0.7 + 0.5 * peak);
      float3 palette = smoothstep(float3(0.1, 0.45, 0.8), float3(0.55, 0.9, 1.1), float3(heat));
      palette.b += 0.6 * getBell(heat - 0.22, 0.2);
      float position = getAxisPosition(point, float2(0.0, 1.0));
      float scan = smoothstep(0.0, 0.05, 2.8 * progress - position) * smoothstep(0.0, 0.05, 1.8 - 2.8 * progress + position);
      return paintColor(color, palette, scan);`,
  },
  {
    name: '8-Bit',
    body: `
      float2 cell = floor(point * 72.0);
      float2 parity = mod(cell, 2.0);
      float threshold = (2.0 * abs(parity.x - parity.y) + parity.y + 0.5) / 4.0;
      float strength = smoothstep(0.0, 0.6, peak);
      float order = 0.3 * threshold + 0.7 * getAxisPosition(point, float2(0.0, 1.0));
      half4 color = mixInputs(mix(point, (cell + 0.5) / 72.0, strength), step(0.3 + 0.4 * order, progress));
      float level = floor(getLuma(getStraightColor(color)) * 3.0 + threshold) / 3.0;
      return paintColor(color, mix(float3(0.05, 0.17, 0.12), float3(0.8, 0.92, 0.45), level), strength);`,
  },
  {
    name: 'Colour Swipe',
    body: `
      float2 heading = float2(0.94, 0.342);
      float limit = 2.0 * getReach(heading);
      float field = getAxisPosition(point, heading) * limit;
      float last = growRegion(field, limit, staggerProgress(1.0, 0.3));
      half4 color = mixInputs(mirrorPoint(point - heading * 0.25 * (eased - step(0.5, last))), last);
      float3 paint = mix(float3(1.0, 0.8, 0.25), float3(1.0, 0.36, 0.33), growRegion(field, limit, staggerProgress(0.2, 0.3)));
      paint = mix(paint, float3(0.14, 0.12, 0.36), growRegion(field, limit, staggerProgress(0.5, 0.3)));
      paint = mix(paint, float3(0.98, 0.96, 0.92), growRegion(field, limit, staggerProgress(0.92, 0.3)));
      return paintColor(color, paint, growRegion(field, limit, staggerProgress(0.0, 0.3)) - last);`,
  },
];
