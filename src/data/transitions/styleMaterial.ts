import type {TransitionDesign} from './design';

export const MATERIAL_DESIGNS: readonly TransitionDesign[] = [
  {
    name: 'Burn Through',
    body: `
      float fibers = sampleFractalNoise(point * 5.0 + 9.0);
      float order = 0.5 * fibers + 0.5 * getAxisPosition(point, float2(0.6, -0.8));
      float front = order - mix(0.1, 0.9, progress) + 0.2 * (easeIn(easeIn(1.0 - progress)) - easeIn(easeIn(progress)));
      float strength = min(6.0 * peak, 1.0);
      half4 scorched = paintColor(sampleFrom(point), float3(1.6, 0.7, 0.2) * max(front, 0.02), strength * (1.0 - smoothstep(0.03, 0.13, front)));
      half4 color = mix(sampleTo(point), scorched, smoothstep(-0.003, 0.003, front));
      float ember = 0.00012 / (front * front + 0.00006);
      return addLight(color, float3(1.5, 0.5, 0.1) * ember * strength);`,
  },
  {
    name: 'Light Leak',
    body: `
      float cloud = 0.7 * sampleNoise(point * float2(2.4, 1.5) + float2(3.0 * progress, 4.0)) + 0.3 * sampleLineNoise(point.x * 7.0 + point.y + 9.0 * progress);
      float position = getAxisPosition(point, float2(-0.96, 0.28));
      float heat = peak * (0.25 + 1.8 * cloud) * getBell(position + 0.4 - 1.8 * progress, 0.36);
      float3 light = 1.0 - exp(-heat * float3(3.2, 0.55, 0.15) - heat * heat * float3(0.0, 1.4, 0.9));
      return addLight(mixInputs(point, sweepFront(position, 0.4)), light);`,
  },
  {
    name: 'Paper Tear',
    body: `
      float2 normal = float2(0.96, 0.28);
      float along = dot(point, getPerpendicular(normal));
      float fray = sampleLineNoise(along * 37.0) * 0.018 + sampleLineNoise(along * 140.0) * 0.006;
      float across = dot(point, normal) + 0.12 * sampleLineNoise(along * 5.0) + fray - 0.07;
      float gap = (0.12 * brisk + 0.88 * eased * eased) * (getReach(normal) + 0.12) * (1.0 - 0.7 * (1.0 - eased) * along / length(extent));
      float edgeDistance = gap - abs(across) - 0.5 * pixel;
      float rim = (0.006 + 0.03 * sampleLineNoise(along * 8.0 + 9.0 * sign(across)) + 0.5 * fray) * min(4.0 * peak, 1.0);
      half4 sheet = sampleFrom(mirrorPoint(point - normal * sign(across) * gap));
      sheet = paintColor(sheet, float3(0.98, 0.96, 0.92) - 4.0 * fray, getCoverage(-edgeDistance - rim));
      return stackCard(sheet, edgeDistance, sampleTo(point));`,
  },
  {
    name: 'Shatter',
    body: `
      float turn = getTurn(point) * 13.0;
      float index = floor(turn);
      index -= step(turn, index + 0.7 * hashIndex(index).x);
      float3 random = hashIndex(mod(index + 0.5, 13.0) - 0.5);
      float nextJitter = hashIndex(mod(index + 1.5, 13.0) - 0.5).x;
      float2 firstEdge = getDirection((index + 0.7 * random.x) * TAU / 13.0);
      float2 lastEdge = getDirection((index + 1.0 + 0.7 * nextJitter) * TAU / 13.0);
      float2 heading = -getPerpendicular(normalize(firstEdge + lastEdge));
      float travel = length(extent) * (1.1 + 1.2 * random.y) * (0.05 * brisk + easeIn(progress));
      float2 crackNormal = 0.9 * heading + firstEdge * (random.y - 0.5) * 1.4;
      float crack = dot(point - heading * travel, crackNormal) - 0.14 - 0.3 * random.z;
      float gap = 0.5 * travel * dot(heading, crackNormal);
      float2 shard = point - heading * travel * (crack > 0.5 * gap ? 1.5 : 1.0);
      float edgeDistance = max(max(-dot(shard, firstEdge), dot(shard, lastEdge)), min(crack, gap - crack)) - 0.5 * pixel;
      float glint = ((0.25 + 0.5 * random.x) * saturate(1.0 + edgeDistance / (0.003 + pixel)) + 0.25 * random.z * random.z) * min(4.0 * peak, 1.0);
      float4 below = sampleTo(point);
      below.rgb *= 0.4 + 0.6 * brisk;
      float4 glass = sampleFrom(shard);
      return mix(below, mix(glass, glass.aaaa, glint), getCoverage(edgeDistance));`,
  },
  {
    name: 'Ripple',
    body: `
      float radius = getRadius(point);
      float behindFront = 1.5 * progress - radius;
      float wave = sin(behindFront * 36.0) * smoothstep(0.0, 0.12, behindFront) * peak * saturate(1.0 - behindFront);
      float2 refracted = point * (1.0 + 0.05 * wave / (length(point) + 0.05));
      half4 color = shadeColor(mixInputs(refracted, sweepFront(radius, 0.5)), 1.0 + 0.3 * wave);
      return addLight(color, float3(0.5, 0.58, 0.65) * easeIn(max(wave, 0.0)));`,
  },
  {
    name: 'Whirlpool',
    body: `
      float pull = 1.0 - getRadius(point);
      float twist = 11.0 * pull * pull;
      half4 color = cutBetween(rotatePoint(point, twist * eased), rotatePoint(point, twist * (1.0 - eased)));
      return shadeColor(color, 1.0 - 0.7 * peak * easeIn(pull * pull));`,
    blur: {kernel: 'streak', vector: 'getPerpendicular(point) * 0.1 * peak'},
  },
  {
    name: 'Kaleidoscope',
    body: `
      float sector = abs(fract(getTurn(point) * 6.0 + eased) - 0.5) * TAU / 6.0;
      float2 folded = getDirection(sector + 2.5 * progress) * length(point) * 1.5 + float2(0.1, 0.05);
      float edgeDistance = length(point) - (length(extent) + 0.1) * smoothstep(0.0, 0.9, peak);
      float inside = 1.0 - smoothstep(-0.1, 0.0, edgeDistance);
      return shadeColor(sampleCut(mix(point, folded, inside)), 1.0 + inside * (0.3 - 0.6 * sector));`,
  },
  {
    name: 'Halftone',
    body: `
      half4 color = mixInputs(point, smoothstep(0.35, 0.65, progress));
      float3 straight = getStraightColor(color);
      float keyDot = length(fract(rotatePoint(point, 0.785) * 38.0) - 0.5) - 0.75 * (0.85 - getLuma(straight));
      float spotDot = length(fract(rotatePoint(point, 0.26) * 38.0) - 0.5) - 0.62 * (1.1 - straight.g);
      float3 printed = mix(float3(1.0, 0.95, 0.82), float3(1.0, 0.33, 0.4), getCoverage(spotDot / 38.0));
      printed = mix(printed, float3(0.08, 0.1, 0.3), getCoverage(keyDot / 38.0));
      return paintColor(color, printed, smoothstep(0.0, 0.3, peak - 0.6 * (1.0 - getRadius(point))));`,
  },
  {
    name: 'Melt',
    body: `
      float drip = 0.6 * sampleLineNoise(point.x * 3.0) + 0.4 * sampleLineNoise(point.x * 5.0 + 7.0) * sqrt(0.55 + 0.45 * sin(point.x * 34.0 + 2.5 * sin(point.x * 9.0)));
      float sag = (2.0 * extent.y + 8.0 * pixel) * progress * progress * (1.0 + drip);
      float depth = point.y + extent.y - sag;
      float2 dragged = float2(point.x, point.y - sag * (1.0 - 0.4 * saturate(depth / extent.y)));
      half4 wax = addLight(sampleFrom(dragged), float3(0.25 * peak * getBell(depth - 0.012, 0.01)));
      return stackCard(wax, -depth / (1.0 + 3.0 * brisk), sampleTo(point));`,
  },
  {
    name: 'Fluted Glass',
    body: `
      float flute = fract(point.x * 14.0) - 0.5;
      float order = getAxisPosition(point - float2(flute / 14.0, 0.0), float2(1.0, 0.0));
      float amount = staggerProgress(order, 0.35);
      float thickness = 4.0 * amount * (1.0 - amount);
      float2 refracted = point + float2(0.2 * flute, 0.12 * flute * flute) * thickness;
      half4 color = shadeColor(mixInputs(mirrorPoint(refracted), smoothstep(0.3, 0.7, amount)), 1.0 - 0.4 * flute * thickness);
      return addLight(color, float3(0.4 * thickness * getBell(flute + 0.35, 0.08)));`,
  },
  {
    name: 'Frost',
    body: `
      float needles = abs(sampleNoise(rotatePoint(point, 0.5) * float2(90.0, 22.0)) - sampleNoise(rotatePoint(point, 2.1) * float2(80.0, 18.0)));
      float order = 0.6 * (1.0 - getRadius(point)) + 0.25 * sampleNoise(point * 7.0) + 0.2 * needles;
      float ice = smoothstep(0.0, 0.12, 0.75 * peak + 0.2 * easeIn(peak) - order);
      half4 color = mixInputs(point + (needles - 0.25) * 0.035 * ice, smoothstep(0.38, 0.62, progress));
      return addLight(color, float3(0.68, 0.85, 1.0) * ice * (0.25 + 0.4 * getRadius(point) + 0.45 * easeIn(1.0 - needles)));`,
  },
  {
    name: 'Shockwave',
    body: `
      float2 offset = point - float2(0.0, extent.y);
      float front = length(offset) - mix(-0.1, length(extent * float2(1.0, 2.0)) + 0.1, mix(progress, brisk, 0.5));
      float pressure = getBell(front, 0.16) * min(3.0 * peak, 1.0);
      float2 refracted = point - offset / (length(offset) + 0.1) * front * 1.6 * pressure;
      half4 color = mixInputs(refracted, 1.0 - smoothstep(-0.04, 0.04, front));
      float3 fringe = 0.016 / (abs(front + float3(0.012, 0.0, -0.012)) + 0.014);
      return addLight(color, fringe * float3(0.7, 0.9, 1.2) * pressure);`,
  },
  {
    name: 'Crystal',
    body: `
      float2 grid = rotatePoint(point, 0.5) * float2(4.5, 3.0);
      float2 local = fract(grid) - 0.5;
      float2 facet = abs(local.x) > abs(local.y) ? float2(sign(local.x), 0.0) : float2(0.0, sign(local.y));
      float3 random = hashCell(floor(grid) * 3.0 + facet);
      float edgeDistance = min(0.5 - max(abs(local.x), abs(local.y)), 0.7 * abs(abs(local.x) - abs(local.y))) / 4.0;
      float2 refracted = point + (facet * 0.08 + (random.xy - 0.5) * 0.2) * peak;
      half4 color = mixInputs(mirrorPoint(refracted), smoothstep(0.0, 0.2, progress - 0.25 - 0.3 * random.z));
      float glint = getBell(random.x + 0.5 * local.y - 2.0 * progress + 0.5, 0.18);
      color = shadeColor(color, 1.0 - 0.2 * peak * (facet.x + facet.y));
      float bevel = 0.8 * getCoverage(edgeDistance - 0.0012);
      return addLight(color, (0.6 + 0.4 * getSpectrum(random.y + local.x)) * 0.6 * glint * peak + bevel * peak);`,
  },
];
