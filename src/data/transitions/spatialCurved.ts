import {DIAGONAL, DOWN, type TransitionDesign} from './design';

export const CURVED_DESIGNS: readonly TransitionDesign[] = [
  {
    name: 'Curl',
    variants: {
      'Page Curl': {corner: DIAGONAL, radius: 0.13},
      'Peel Up': {corner: DOWN, radius: 0.08},
    },
    body: `
      float reach = getReach(corner) + pixel;
      float offset = dot(point, corner) - mix(reach, -reach - radius, mix(progress, eased, 0.25));
      float angle = asin(saturate(offset / radius));
      float2 fold = point - corner * offset;
      float2 front = fold + corner * (radius * angle + min(offset, 0.0));
      float2 back = fold + corner * (radius * (PI - angle) - min(offset, 0.0));
      float backDistance = max(getFrameDistance(back), offset - radius);
      half4 page = sampleFrom(backDistance < 0.5 * pixel ? back : front);
      half4 color = stackCard(shadeColor(page, 1.0 - 0.3 * angle), max(getFrameDistance(front), offset - radius), sampleTo(point));
      half4 paper = shadeColor(paintColor(page, float3(0.95, 0.94, 0.91), 0.8), 0.94 + angle * (0.35 - 0.45 * angle));
      return stackCard(paper, backDistance, color);`,
  },
  {
    name: 'Accordion',
    body: `
      float width = max(1.0 - eased, 1e-4);
      float position = getAxisPosition(point, float2(1.0, 0.0)) / width;
      float pleat = fract(position * 4.0) * 2.0 - 1.0;
      float fold = sqrt(1.0 - width * width);
      float depth = (1.0 - abs(pleat)) * fold;
      float2 sheet = float2((2.0 * position - 1.0) * extent.x, point.y * (1.0 + 0.16 * depth));
      float light = 1.0 + fold * (pleat < 0.0 ? -0.3 : 0.2) - 0.35 * depth;
      float edgeDistance = max((position - 1.0) * width * 2.0 * extent.x, abs(sheet.y) - extent.y);
      return stackCard(shadeColor(sampleFrom(sheet), light), edgeDistance, sampleTo(point));`,
  },
  {
    name: 'Ribbon Twist',
    body: `
      float2 spine = extent.x > extent.y ? float2(1.0, 0.0) : float2(0.0, 1.0);
      float angle = PI * staggerProgress(getAxisPosition(point, spine), 0.4);
      Face face = projectFace(point, turnToward(spine.yx, angle), float3(0.0), float3(0.0, 0.0, 0.6 * peak));
      return sampleTwoSided(face, spine.yx, float2(0.0)) * getFaceCoverage(face, extent);`,
  },
  {
    name: 'Globe',
    body: `
      float roundness = smoothstep(0.0, 0.8, peak);
      float radius = mix(length(extent) + pixel, 0.45, roundness);
      float2 slope = point / radius;
      float3 normal = float3(slope, sqrt(max(1.0 - dot(slope, slope), 1e-4)));
      float2 wrapped = float2(atan(normal.x, normal.z), asin(clamp(normal.y, -1.0, 1.0))) * extent / (0.5 * PI);
      half4 color = sampleStrip(mix(point, wrapped, roundness), float2(-1.0, 0.0), easeInOut(progress));
      float diffuse = saturate(dot(normal, float3(-0.4, -0.5, 0.768)));
      color = shadeColor(color, mix(1.0, 0.25 + diffuse, roundness));
      return addLight(color, float3(0.35 * roundness * easeIn(easeIn(diffuse * diffuse)))) * getCoverage(length(point) - radius);`,
  },
  {
    name: 'Drum',
    body: `
      float curvature = max(1.08 * smoothstep(0.0, 0.8, peak), 0.001) / extent.y;
      float sine = clamp(point.y * curvature, -1.0, 1.0);
      float cosine = sqrt(1.0 - sine * sine);
      // Approximates asin(sine) / sine, which is unstable on a nearly flat drum.
      float arcRatio = 3.0 / (2.0 + cosine);
      float2 sheet = point * float2(1.0 + 0.15 * peak + 0.25 * (1.0 - cosine), arcRatio);
      half4 color = shadeColor(sampleStrip(sheet, float2(0.0, 1.0), eased), 0.15 + 0.85 * cosine);
      color = addLight(color, float3(0.25 * peak * getBell(sine + 0.4, 0.18)));
      return color * getCoverage(max(abs(sheet.x) - extent.x, abs(point.y) - 1.0 / curvature));`,
  },
  {
    name: 'Coin Toss',
    body: `
      float radius = mix(length(extent) + 0.04, 0.42, smoothstep(0.0, 0.65, peak));
      float2 axis = float2(0.28, -0.96);
      float angle = PI * smoothstep(0.12, 0.8, progress);
      Face face = projectFace(point, turnToward(axis, angle), float3(0.0), float3(0.0));
      float rimDistance = (length(face.point) - radius) / max(face.footprint.x, face.footprint.y);
      float3 gold = float3(0.95, 0.76, 0.36) * (0.85 * face.light + 0.25 * face.point.x / radius);
      float rim = smoothstep(-0.03, -0.025, length(face.point) - radius);
      return paintColor(sampleTwoSided(face, axis, float2(0.0)), gold, rim) * saturate(0.5 - rimDistance) * getFaceCoverage(face, float2(radius));`,
  },
  {
    name: 'Corridor',
    body: `
      float2 unit = abs(point) / extent;
      float ring = max(max(unit.x, unit.y), 0.001);
      float doorway = eased * mix(0.7, 1.0, eased);
      float depth = 1.0 / ring - 1.0;
      float strength = smoothstep(0.0, 0.35, progress);
      float2 wall = mix(point, point / ring * (1.0 - 0.3 * depth - 0.6 * eased), strength);
      float light = mix(1.0, ring * (unit.x > unit.y ? 0.85 : 1.15), strength);
      half4 incoming = sampleTo(point / max(doorway, 0.001));
      float edgeDistance = getBoxDistance(point, extent * doorway, 0.0) + pixel * (1.0 - eased);
      return mix(shadeColor(sampleFrom(mirrorPoint(wall)), light), incoming, getCoverage(edgeDistance));`,
  },
];
