import {SOFT_SHORT_SIDE, type OverlayDesign} from './design';

export const FILM_DESIGNS: readonly OverlayDesign[] = [
  {
    name: 'Film Burn',
    color: '#FF5A14',
    loopMs: 6000,
    maxShortSide: SOFT_SHORT_SIDE,
    body: `
      float emulsion = sampleTurbulence(point * float2(3.4, 2.2), 9.0);
      float reach = 0.45 * min(extent.x, 0.9);
      float leftFront = reach * getFlicker(7.0, 3.0) - abs(point.x + extent.x);
      float rightFront = reach * (0.3 + 0.6 * getWave(2.0, 0.1 + 0.2 * point.y)) - abs(point.x - extent.x);
      float front = max(leftFront, rightFront) + 0.6 * (emulsion - 0.64);
      float streaks = 0.8 + 0.4 * sampleDrift(point * float2(60.0, 0.8), 40.0);
      float heat = exp(front * 9.5) * streaks * (0.7 + 0.6 * getFlicker(70.0, 1.0));
      float scorch = getBell(front - 0.05, 0.03);
      return addShadow(exposeLight(color * heat * (2.2 - 0.9 * scorch)), 0.7 * saturate(heat));`,
  },
  {
    name: 'Grain',
    color: '#FFFFFF',
    loopMs: 4000,
    body: `
      float2 jump = hashIndex(getTick(96.0)).xy * 90.0;
      float fine = sampleNoise(rotatePoint(point, 0.5) * 520.0 + jump);
      float clumps = sampleNoise(rotatePoint(point, 1.9) * 290.0 + jump.yx);
      // Grains that are smaller than a pixel average out.
      float density = (0.6 * fine + 0.4 * clumps - 0.5) * clamp(0.002 / pixel, 0.6, 1.0);
      return addShadow(coverWith(color, 0.6 * density), -0.7 * density);`,
  },
  {
    name: 'Broken Film',
    color: '#FFE2B0',
    loopMs: 5000,
    body: `
      float tick = getTick(60.0);
      float3 random = hashIndex(tick);
      float2 jump = random.xy * 60.0;
      float mottle = sampleNoise(point * float2(90.0, 60.0) + jump);
      float patches = 0.6 * sampleNoise(point * float2(4.0, 2.0) + jump) + 0.26 * sampleNoise(point.yx * 19.0 + jump);
      float decay = patches + 0.14 * mottle + 0.12 * getVignette(point);
      float stain = smoothstep(0.72, 0.86, decay) * (0.5 + 0.5 * mottle);
      float stainRim = smoothstep(0.6, 0.74, decay) * (1.0 - mottle);
      float ragged = 0.05 * sampleLineNoise(point.x * 9.0 + tick) + 0.06 * decay;
      float tearOffset = point.y - (random.y * 2.0 - 1.0) * extent.y + point.x * (random.x - 0.5) + ragged;
      float isTorn = step(0.6, random.z);
      float tear = isTorn * getCoverage(abs(tearOffset) - 0.012 * decay * decay);
      float splice = isTorn * getCoverage(abs(tearOffset - 0.04) - 0.035);
      float3 lane = hashCell(float2(floor(point.x * 9.0), floor(tick / 3.0)));
      float scratchOffset = (fract(point.x * 9.0) - 0.1 - 0.7 * lane.x - 0.1 * random.x) / 9.0;
      float scratch = step(0.55, lane.y) * getCoverage(abs(scratchOffset) - 0.0012 * lane.z) * smoothstep(0.3, 0.6, decay);
      float4 marks = coverWith(color, 0.8 * stain + tear + 0.7 * scratch + 0.05 + 0.12 * random.x);
      return addShadow(marks, 0.7 * stainRim + 0.35 * splice + getVignette(point) * (0.6 + 0.3 * random.y));`,
  },
  {
    name: 'Dust & Hair',
    color: '#FFF8EA',
    loopMs: 5000,
    body: `
      float2 jump = hashIndex(getTick(60.0)).xy * 40.0;
      float2 speckGrid = point * 12.0 + jump;
      float3 speck = hashCell(floor(speckGrid));
      float2 speckOffset = (fract(speckGrid) - 0.15 - 0.7 * speck.xy) / 12.0;
      speckOffset.x += speckOffset.y * (speck.x - 0.5) * 2.0;
      float dust = step(0.5, speck.z) * getCoverage(length(speckOffset) - 0.0012 - 0.007 * speck.y * speck.y * speck.x);
      float2 hairGrid = point * 3.0 + jump.yx;
      float3 hair = hashCell(floor(hairGrid));
      float2 heading = normalize(hair.xy - 0.499);
      float2 local = (fract(hairGrid) - 0.5) / 3.0;
      float along = dot(local, heading);
      float bend = dot(local, getPerpendicular(heading)) + along * along * (6.0 - 150.0 * along * (hair.x - 0.3));
      float fiber = step(0.62, hair.z) * getCoverage(abs(bend) - 0.0014) * saturate((0.03 + 0.05 * hair.y - abs(along)) * 70.0);
      return coverWith(color, dust * (0.5 + 0.5 * speck.x) + 0.8 * fiber + 0.03);`,
  },
  {
    name: 'Super 8',
    color: '#FF9A3C',
    loopMs: 4000,
    maxShortSide: SOFT_SHORT_SIDE,
    body: `
      float3 random = hashIndex(getTick(72.0));
      float2 woven = point + (random.xy - 0.5) * float2(0.002, 0.006);
      float gateDistance = getBoxDistance(woven - float2(0.025, 0.0), extent - float2(0.05, 0.025), 0.06);
      float gate = smoothstep(-0.012, 0.008, gateDistance + 0.004 * sampleNoise(woven * 40.0));
      float holeDistance = getBoxDistance(woven + float2(extent.x, 0.0), float2(0.075, 0.09), 0.025);
      float hole = 1.0 - smoothstep(-0.004, 0.004, holeDistance);
      float halation = exp(-abs(holeDistance) * 24.0) * (0.8 + random.z + 1.2 * getPulse(3.0, 0.0));
      float3 light = color * (12.0 * hole + halation + (0.12 + 0.1 * random.z) * (1.0 - gate));
      return addShadow(exposeLight(light), gate + 0.5 * getVignette(point));`,
  },
  {
    name: 'VHS',
    color: '#C9B8FF',
    loopMs: 6000,
    body: `
      float tick = getTick(180.0);
      float row = floor(point.y * 320.0);
      float3 line = hashCell(float2(row, tick));
      float height = point.y / extent.y;
      float tracking = getBell((fract(0.4 * height - phase + 0.8) - 0.5) * extent.y, 0.018);
      float headSwitch = getBell(point.y - extent.y, 0.035);
      float dashes = sampleNoise(float2(point.x * (10.0 + 90.0 * line.x) + line.y * 90.0, row));
      float damage = max(max(tracking, headSwitch), 0.6 * step(0.99, line.z));
      float dropout = 0.85 * smoothstep(0.0, 0.35, dashes - 1.0 + 0.6 * damage);
      float chroma = sampleNoise(float2(point.x * 2.5 + tick * 3.0, point.y * 45.0 + tick * 7.0));
      float3 bleed = mix(float3(0.1, 1.0, 0.6), float3(1.0, 0.1, 0.8), smoothstep(0.2, 0.8, chroma));
      float4 haze = coverWith(mix(bleed, color, 0.7), 0.15 + 0.07 * dashes);
      float scanline = 0.5 + 0.5 * sin(point.y * TAU * 100.0) * saturate(2.0 - 300.0 * pixel);
      return addShadow(mix(haze, float4(0.5 + 0.5 * color, 1.0), dropout), 0.2 * scanline + 0.3 * damage * line.x);`,
  },
  {
    name: 'CRT',
    color: '#6CFFD0',
    loopMs: 4000,
    body: `
      float sharpness = saturate(2.0 - 180.0 * pixel);
      float scanline = mix(0.5, smoothstep(0.1, 0.4, abs(fract(point.y * 64.0) - 0.5)), sharpness);
      float refresh = fract(0.35 * point.y / extent.y - 2.0 * phase);
      float afterglow = refresh * refresh * refresh * (1.0 - smoothstep(0.96, 1.0, refresh));
      float3 phosphor = mix(color, getSpectrum(point.x * 110.0), 0.35 * saturate(2.0 - 400.0 * pixel));
      float bezel = smoothstep(-0.12, 0.04, getBoxDistance(point, extent, 0.12));
      float4 glow = coverWith(phosphor, (0.14 + 0.4 * afterglow) * (1.0 - scanline) * (1.0 - bezel));
      return addShadow(glow, 0.42 * scanline + bezel);`,
  },
  {
    name: 'Bad Signal',
    color: '#19F0FF',
    loopMs: 4000,
    body: `
      float tick = getTick(48.0);
      float3 band = hashCell(float2(floor(point.y * 11.0), tick));
      float3 block = hashCell(floor(point * float2(2.0 + 14.0 * band.y * band.y, 44.0) + band.z * float2(9.0, 0.0)) + tick);
      float3 line = hashCell(float2(floor(point.y * 240.0), tick + floor(point.x * 1.5 + band.x)));
      float burst = step(0.78 - 0.2 * hashIndex(floor(tick / 4.0)).x, band.x) * step(0.55, block.x);
      float3 paint = block.y < 0.55 ? color : shiftHue(2.4);
      float4 blocks = coverWith(paint, burst * step(0.25, block.z) * (0.3 + 0.55 * line.y) + 0.6 * step(0.988, line.x));
      return addShadow(blocks * float4(1.0, 1.0, 1.0, 0.7), 0.8 * burst * step(block.z, 0.25));`,
  },
];
