import type {TransitionDesign} from './design';

export const CAMERA_OPTICS_DESIGNS: readonly TransitionDesign[] = [
  {
    name: 'Rack Focus',
    body: `
      float nearness = getAxisPosition(point, float2(0.0, 1.0));
      half4 outgoing = sampleFrom(point / (1.0 + 0.3 * eased));
      half4 color = mix(outgoing, sampleTo(point / (1.3 - 0.3 * eased)), staggerProgress(0.25 + 0.5 * nearness, 0.65));
      return shadeColor(color, 1.0 + 0.5 * peak * smoothstep(0.5, 0.9, getLuma(color.rgb)));`,
    blur: {
      kernel: 'disc',
      vector:
        'float2(0.05 * peak * getBell(getAxisPosition(point, float2(0.0, 1.0)) + 0.5 - 2.0 * progress, 0.6), 0.0)',
    },
  },
  {
    name: 'Fisheye',
    body: `
      float radius = getRadius(point);
      float bulge = mix(1.0, 0.45 + 2.4 * radius * radius, peak);
      return shadeColor(sampleCut(point * bulge), 1.0 - peak * smoothstep(0.55, 0.95, radius));`,
    blur: {kernel: 'streak', vector: 'point * getRadius(point) * 0.14 * peak'},
  },
  {
    name: 'Prism Zoom',
    body: `
      half4 color = splitChannels(point / (1.0 + 0.9 * peak * peak), point * 0.05 * peak * peak);
      float radius = getRadius(point);
      float3 fringe = 0.55 + 0.45 * getSpectrum(0.8 * radius - progress);
      return addLight(color, fringe * 0.45 * peak * peak * radius * radius);`,
    blur: {kernel: 'streak', vector: 'point * 0.18 * peak * peak'},
  },
  {
    name: 'Aperture',
    body: `
      float closure = sin(PI * smoothstep(0.0, 1.0, progress));
      float opening = mix(length(extent) + pixel, 0.0, 0.7 * closure + 0.3 * easeIn(closure * closure));
      float2 normal = getDirection(1.2 * closure);
      float previous = dot(point, normal) - opening;
      float deepest = previous;
      float seamDistance = 0.0;
      for (int blade = 0; blade < 7; blade++) {
        normal = normal * 0.62349 + getPerpendicular(normal) * 0.78183;
        float depth = dot(point, normal) - opening;
        seamDistance = previous > 0.0 && depth <= 0.0 ? -depth : seamDistance;
        deepest = max(deepest, depth);
        previous = depth;
      }
      float metal = 0.05 + 0.17 * sqrt(seamDistance) + 0.2 * getCoverage(seamDistance - 0.002);
      half4 color = sampleCut(point);
      return stackCard(paintColor(color, metal * float3(1.0, 1.03, 1.12), 1.0), -deepest, color);`,
  },
  {
    name: 'Snapshot',
    body: `
      float framing = smoothstep(0.08, 0.45, progress);
      float scale = 1.0 - 0.36 * framing;
      float exit = easeIn(getRamp(0.5, 1.0, progress));
      float2 card = rotatePoint(point - float2(0.0, (extent.y + length(extent)) * exit), 0.1 * framing + 0.4 * exit) / scale;
      half4 photo = paintColor(sampleFrom(card), float3(0.97, 0.96, 0.93), 1.0 - getCoverage(getFrameDistance(card) * scale));
      float edgeDistance = getBoxDistance(card - float2(0.0, 0.04), extent + float2(0.05, 0.09), 0.01) * scale;
      float flash = smoothstep(0.02, 0.1, progress) * (1.0 - smoothstep(0.1, 0.4, progress));
      return addLight(stackCard(photo, edgeDistance, sampleTo(point)), float3(flash));`,
  },
  {
    name: 'Lens Flare',
    body: `
      float2 source = extent * float2(2.6 * eased - 1.3, -0.25);
      float2 offset = point - source;
      float core = 0.07 / (dot(offset, offset) + 0.045);
      float streak = 0.02 / (abs(offset.y) + 0.014);
      float ghost = 1.0 - smoothstep(0.1, 0.13, length(point + 0.7 * source));
      float halo = saturate(1.0 - 22.0 * abs(length(point + 0.2 * source) - 0.42));
      float3 light = core * float3(1.0, 0.9, 0.78) + streak * float3(0.3, 0.55, 1.0);
      light += ghost * float3(0.05, 0.2, 0.16) + halo * halo * float3(0.18, 0.08, 0.2);
      return addLight(mixInputs(point, sweepFront(getAxisPosition(point, float2(1.0, 0.0)), 0.4)), light * peak);`,
  },
  {
    name: 'Film Advance',
    body: `
      float scale = 1.0 - 0.13 / (extent.x + 0.13) * smoothstep(0.0, 0.5, peak);
      float pitch = 2.0 * extent.y + 0.06;
      float2 strip = point / scale + float2(0.0, 3.0 * pitch * easeInOut(progress));
      float index = floor(strip.y / pitch + 0.5);
      float2 cell = float2(strip.x, strip.y - index * pitch);
      float2 hole = float2(abs(strip.x) - extent.x - 0.065, (fract(strip.y / 0.16) - 0.5) * 0.16);
      float3 base = mix(float3(0.07, 0.035, 0.02), float3(1.0, 0.93, 0.8), getCoverage(getBoxDistance(hole, float2(0.03, 0.04), 0.012)));
      half4 color = addLight(mixInputs(cell, step(1.5, index)), float3(0.3, 0.15, 0.0) * peak);
      return paintColor(color, base, 1.0 - getCoverage(getCardDistance(cell)));`,
    blur: {kernel: 'streak', vector: 'float2(0.0, 0.05 * peak * peak)'},
  },
  {
    name: 'Viewfinder',
    body: `
      float2 halfSize = mix(float2(0.24 * smoothstep(0.0, 0.3, progress) - pixel), extent + 0.05, easeInOut(getRamp(0.45, 1.0, progress)));
      float2 local = point - extent * float2(-0.4, 0.3) * (1.0 - smoothstep(0.15, 0.55, progress));
      float edgeDistance = getBoxDistance(local, halfSize, 0.0);
      float2 corner = abs(local) - halfSize + 0.06;
      float bracket = getCoverage(abs(edgeDistance - 0.022) - 0.005) * getCoverage(-min(corner.x, corner.y));
      float2 thirds = abs(abs(point) - extent / 3.0);
      half4 outside = shadeColor(sampleFrom(point), 1.0 - 0.5 * peak);
      outside = addLight(outside, float3(0.4 * peak * getCoverage(min(thirds.x, thirds.y) - 0.001)));
      half4 color = mix(outside, sampleTo(point), getCoverage(edgeDistance));
      return paintColor(color, float3(1.0, 0.84, 0.2), bracket * min(3.0 * peak, 1.0));`,
  },
  {
    name: 'Blink',
    body: `
      float side = point.x / extent.x;
      float opening = mix(2.6, -0.05, 0.75 * sqrt(peak) + 0.25 * easeIn(peak * peak)) * (1.0 - 0.45 * side * side);
      float lid = smoothstep(-0.3, 0.1, abs(point.y) / extent.y - opening);
      float3 skin = float3(0.2, 0.04, 0.03) * (1.0 - getRadius(point));
      return paintColor(sampleCut(point), skin, lid);`,
    blur: {kernel: 'disc', vector: 'float2(0.025 * peak, 0.0)'},
  },
];
