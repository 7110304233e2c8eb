import {DIAGONAL, DOWN, LEFT, RIGHT, UP, type TransitionDesign} from './design';

export const REVEAL_DESIGNS: readonly TransitionDesign[] = [
  {
    name: 'Wipe',
    variants: {
      'Wipe Right': {direction: RIGHT, softness: 0.02},
      'Wipe Left': {direction: LEFT, softness: 0.02},
      'Wipe Up': {direction: UP, softness: 0.02},
      'Soft Wipe': {direction: DIAGONAL, softness: 0.9},
    },
    body: `
      float front = mix(eased, progress, softness) * (1.0 + softness) - getAxisPosition(point, direction);
      float amount = smoothstep(0.0, softness, front);
      float2 drift = direction * 0.08;
      return mix(sampleFrom(mirrorPoint(point - drift * eased)), sampleTo(mirrorPoint(point + drift * (1.0 - eased))), amount);`,
  },
  {
    name: 'Iris Open',
    body: `
      float edgeDistance = length(point) - mix(-pixel, length(extent) + pixel, eased);
      half4 color = stackCard(sampleTo(point / (1.3 - 0.3 * eased)), edgeDistance, sampleFrom(point));
      float ring = getCoverage(abs(edgeDistance - 0.06 * peak) - 0.006 * peak);
      return addLight(color, float3(ring * peak));`,
  },
  {
    name: 'Iris Close',
    body: `
      float radius = mix(length(extent) + pixel, 0.3, smoothstep(0.0, 0.5, progress));
      radius += 0.05 * smoothstep(0.5, 0.7, progress);
      radius -= (0.35 + pixel) * smoothstep(0.7, 1.0, progress);
      return stackCard(sampleFrom(point), length(point) - radius, sampleTo(point));`,
  },
  {
    name: 'Diamond',
    body: `
      float field = (abs(point.x) + abs(point.y)) * 0.7071;
      float limit = (extent.x + extent.y) * 0.7071;
      float outline = growRegion(field, limit, staggerProgress(0.0, 0.2)) - growRegion(field, limit, staggerProgress(0.4, 0.2));
      return revealIncoming(point, outline + growRegion(field, limit, staggerProgress(0.7, 0.2)));`,
  },
  {
    name: 'Star',
    body: `
      float sectorAngle = abs(fract(getTurn(point) * 5.0 + 1.0 - eased) - 0.5) * TAU / 5.0;
      float size = mix(-pixel, 0.82 * length(extent) + pixel, 0.2 * brisk + 0.8 * easeIn(eased * eased));
      float edgeDistance = length(point) * cos(sectorAngle - 1.257) - size;
      half4 below = shadeColor(sampleFrom(point / (1.0 + 0.2 * eased)), 1.0 - 0.4 * eased);
      float outline = getCoverage(abs(edgeDistance - 0.02 * peak) - 0.005) * peak;
      return addLight(stackCard(sampleTo(point), edgeDistance, below), float3(1.0, 0.9, 0.55) * outline);`,
  },
  {
    name: 'Heart',
    body: `
      float size = 0.2 * easeSpring(getRamp(0.0, 0.75, progress)) + 1.3 * length(extent) * pow(smoothstep(0.45, 1.0, progress), 3.0);
      float2 folded = rotatePoint(float2(abs(point.x), point.y - 0.25 * size), 0.25 * PI);
      float square = getBoxDistance(folded, float2(size), 0.1 * size);
      float lobe = length(folded - float2(size, 0.0)) - size;
      half4 below = paintColor(sampleFrom(point), float3(1.0, 0.25, 0.42), 0.2 * peak);
      float edgeDistance = min(square, lobe) + pixel;
      float outline = getCoverage(abs(edgeDistance) - 0.006) * peak;
      return addLight(stackCard(sampleTo(point), edgeDistance, below), float3(outline));`,
  },
  {
    name: 'Radial Wipe',
    variants: {
      Clock: {bladeCount: 1, curl: 0},
      Pinwheel: {bladeCount: 6, curl: 1.2},
    },
    body: `
      float sector = fract(getTurn(point) * bladeCount - curl * (length(point) + eased));
      float arcLength = TAU * length(point) / bladeCount;
      float offset = abs(fract(sector - 0.5 * eased + 0.5) - 0.5);
      return revealIncoming(point, growRegion(offset * arcLength, 0.5 * arcLength, eased));`,
  },
  {
    name: 'Letterbox',
    body: `
      float width = growRegion(abs(point.x), extent.x, smoothstep(0.0, 0.4, progress));
      float opening = 0.14 * smoothstep(0.0, 0.3, progress) + 0.86 * easeInOut(getRamp(0.3, 1.0, progress));
      float amount = width * growRegion(abs(point.y), extent.y, opening);
      return mix(shadeColor(sampleFrom(point), 1.0 - 0.8 * eased), sampleTo(point / (1.15 - 0.15 * eased)), amount);`,
  },
  {
    name: 'Blinds',
    variants: {
      Blinds: {direction: DOWN, pitch: 0.19},
      Diagonals: {direction: [0.8, -0.6], pitch: 0.14},
    },
    body: `
      float field = abs(fract(dot(point, direction) / pitch) - 0.5) * pitch;
      float amount = staggerProgress(getAxisPosition(point, direction) * 1.4 - 0.2, 0.5);
      return revealIncoming(point, growRegion(field, 0.5 * pitch, amount));`,
  },
  {
    name: 'Chequerboard',
    body: `
      float2 cell = floor(point * 5.0);
      float2 local = abs(point - (cell + 0.5) / 5.0);
      float order = 0.75 * mod(cell.x + cell.y, 2.0) + 0.25 * getAxisPosition(cell / 5.0, float2(1.0, 0.0));
      return revealIncoming(point, growRegion(max(local.x, local.y), 0.1, staggerProgress(order, 0.55)));`,
  },
  {
    name: 'Polka Dots',
    body: `
      float2 grid = rotatePoint(point, 0.25 * PI) * 9.0;
      float2 center = rotatePoint((floor(grid) + 0.5) / 9.0, -0.25 * PI);
      float amount = staggerProgress(getAxisPosition(center, float2(-0.6, -0.8)) * 1.3 - 0.15, 0.45);
      return revealIncoming(point, growRegion(length(point - center), 0.079, amount));`,
  },
  {
    name: 'Honeycomb',
    body: `
      float2 pitch = float2(0.18, 0.31177);
      float2 even = (fract(point / pitch) - 0.5) * pitch;
      float2 odd = (fract(point / pitch + 0.5) - 0.5) * pitch;
      float2 local = length(even) < length(odd) ? even : odd;
      float field = max(abs(local.x), dot(abs(local), float2(0.5, 0.866)));
      float amount = staggerProgress(getRadius(point - local), 0.55);
      return revealIncoming(point, growRegion(field, 0.09, amount));`,
  },
  {
    name: 'Triangles',
    body: `
      float2 grid = float2(point.x - point.y * 0.57735, point.y * 1.1547) * 4.5;
      float2 cell = floor(grid);
      float upper = step(1.0, fract(grid.x) + fract(grid.y));
      float2 local = abs(upper - fract(grid));
      float inset = min(min(local.x, local.y), 1.0 - local.x - local.y) * 0.19245;
      float amount = staggerProgress(hashCell(cell + upper * 31.0).x, 0.6);
      half4 incoming = addLight(sampleTo(point), float3(0.6 * (1.0 - amount)));
      return mix(sampleFrom(point), incoming, growRegion(0.06415 - inset, 0.06415, amount));`,
  },
  {
    name: 'Spiral',
    body: `
      float field = abs(fract(length(point) * 5.0 - getTurn(point) - 1.5 * eased) - 0.5) / 5.0;
      return revealIncoming(point, growRegion(field, 0.1, staggerProgress(getRadius(point), 0.4)));`,
  },
  {
    name: 'Orbits',
    body: `
      float radius = length(point);
      float ring = floor(radius * 8.0);
      float amount = staggerProgress(ring / (6.0 * length(extent)), 0.25);
      float spin = (mod(ring, 2.0) - 0.5) * amount;
      float arc = abs(fract(getTurn(point) + hashIndex(ring).x + spin) - 0.5) * TAU * radius;
      float2 offset = float2(max(arc - PI * radius * amount, 0.0), radius - (ring + 0.5) / 8.0);
      return revealIncoming(point, growRegion(length(offset), 0.0625, 0.7 * smoothstep(0.0, 0.15, amount) + 0.3 * amount * amount));`,
  },
  {
    name: 'Chevrons',
    body: `
      float limit = (2.0 * extent.x + extent.y) * 0.7071;
      float ahead = (point.x + extent.x + abs(point.y)) * 0.7071 - mix(-pixel, limit + pixel, mix(progress, eased, 0.4)) + 0.1 * peak;
      float leader = getCoverage(abs(ahead - 0.24 * peak) - 0.025 * peak + pixel);
      float follower = getCoverage(abs(ahead - 0.1 * peak) - 0.05 * peak + pixel);
      half4 color = revealIncoming(point, saturate(leader + follower + getCoverage(ahead)));
      return addLight(color, float3(0.6 * leader + 0.25 * follower));`,
  },
  {
    name: 'Rising Tide',
    body: `
      float level = mix(extent.y + pixel, -extent.y - pixel, eased);
      float swell = level + 0.09 * peak * sin(point.x * 5.0 + progress * 9.0) - point.y;
      float backSwell = level + peak * (0.07 * sin(point.x * 6.5 - progress * 8.0) - 0.07) - point.y;
      half4 behind = paintColor(sampleFrom(point), float3(0.75, 0.92, 1.0), 0.55 * getCoverage(backSwell));
      float refraction = 0.04 * peak * getBell(swell, 0.08);
      return mix(behind, sampleTo(point + float2(0.0, refraction)), getCoverage(swell));`,
  },
  {
    name: 'Brush Strokes',
    body: `
      float2 heading = float2(0.96, -0.28);
      float along = getAxisPosition(point, heading);
      float across = getAxisPosition(point, getPerpendicular(heading)) + 0.2 * along * (1.0 - along) - 0.03;
      float bristles = 0.6 * sampleNoise(float2(along * 5.0, across * 70.0)) + 0.4 * sampleNoise(float2(along * 14.0, across * 260.0));
      float stroke = clamp(floor(across * 5.0 + 0.7 * (bristles - 0.5)), 0.0, 4.0);
      float order = 0.75 * abs(mod(stroke, 2.0) - along) + 0.25 * bristles;
      return revealIncoming(point, smoothstep(0.0, 0.02, 1.02 * staggerProgress(stroke / 4.0, 0.66) - order));`,
  },
  {
    name: 'Ink Drops',
    body: `
      float first = length(point - extent * float2(-0.45, -0.35));
      float second = length(point - extent * float2(0.5, 0.3)) + 0.15;
      float fibers = 0.3 * sampleNoise(point * 5.0) + 0.1 * sampleNoise(point.yx * 17.0) + 0.035 * sampleNoise(point * 70.0);
      float amount = sweepFront(min(first, second) / length(extent) + fibers - 0.2, 0.3);
      half4 color = mixInputs(point, smoothstep(0.0, 0.2, amount));
      return paintColor(color, float3(0.02, 0.03, 0.08), smoothstep(0.0, 0.04, amount) * (1.0 - amount));`,
  },
  {
    name: 'Speed Lines',
    body: `
      float2 heading = float2(-0.866, 0.5);
      float across = dot(point, getPerpendicular(heading)) * 11.0;
      float amount = staggerProgress(hashIndex(floor(across)).x, 0.4);
      float pastTip = dot(point, heading) - (2.0 * amount - 1.0) * (getReach(heading) + 0.05);
      float2 offset = float2(max(pastTip, 0.0), (fract(across) - 0.5) / 11.0);
      float thickness = 0.7 * smoothstep(0.0, 0.1, amount) + 0.3 * smoothstep(0.4, 0.95, progress);
      return revealIncoming(point, growRegion(length(offset), 0.0455, thickness));`,
  },
];
