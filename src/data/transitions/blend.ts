import type {TransitionDesign} from './design';

export const BLEND_DESIGNS: readonly TransitionDesign[] = [
  {
    name: 'Dissolve',
    isStationary: true,
    body: `
      return mix(from.eval(point), to.eval(point), progress);`,
  },
  {
    name: 'Dip',
    variants: {'Dip to Black': {level: 0}, 'Dip to White': {level: 1}},
    body: `
      return paintColor(sampleCut(point), float3(level), peak);`,
  },
  {
    name: 'Blur Dissolve',
    body: `
      return shadeColor(mixInputs(point / (1.0 + 0.06 * peak), eased), 1.0 + 0.08 * peak);`,
    blur: {kernel: 'disc', vector: 'float2(0.04 * peak, 0.0)'},
  },
  {
    name: 'Film Dissolve',
    body: `
      float4 outgoing = sampleFrom(point);
      float4 incoming = sampleTo(point);
      float4 exposed = sqrt(mix(outgoing * outgoing, incoming * incoming, eased));
      return addLight(exposed, float3(0.2, 0.09, 0.0) * peak * getLuma(exposed.rgb) * 2.0);`,
  },
  {
    name: 'Additive',
    isStationary: true,
    body: `
      float4 outgoing = sampleFrom(point);
      float4 incoming = sampleTo(point);
      half4 sum = outgoing * (1.0 - smoothstep(0.25, 1.0, progress)) + incoming * smoothstep(0.0, 0.75, progress);
      return min(sum, max(outgoing.a, incoming.a));`,
  },
  {
    name: 'Overexpose',
    body: `
      half4 color = mixInputs(point, smoothstep(0.3, 0.7, progress));
      float3 gain = exp2(float3(2.7, 2.2, 1.6) * peak * peak);
      float3 unexposed = max(1.0 - getStraightColor(color) - 0.05 * peak, 0.0001);
      return paintColor(color, 1.0 - pow(unexposed, gain), 1.0);`,
  },
  {
    name: 'Luma Fade',
    variants: {'Lights First': {firstLuma: 1}, 'Darks First': {firstLuma: 0}},
    body: `
      float4 outgoing = sampleFrom(point);
      float4 incoming = sampleTo(point);
      float order = abs(firstLuma - getLuma(mix(outgoing.rgb, incoming.rgb, 0.35)));
      return mix(outgoing, incoming, sweepFront(order * 1.7 - 0.35, 0.35));`,
  },
  {
    name: 'Lighten',
    isStationary: true,
    body: `
      float4 outgoing = sampleFrom(point);
      float4 incoming = sampleTo(point);
      half4 lightest = shadeColor(max(outgoing, incoming), 1.0 + 0.1 * peak);
      return mix(mix(outgoing, incoming, eased), lightest, peak);`,
  },
  {
    name: 'Multiply',
    body: `
      float4 outgoing = sampleFrom(point);
      float4 incoming = sampleTo(point);
      float3 firstInk = (outgoing.a - outgoing.rgb) * (1.0 - smoothstep(0.45, 1.0, progress));
      float3 secondInk = (incoming.a - incoming.rgb) * smoothstep(0.0, 0.55, progress);
      float3 printed = (1.0 - firstInk) * (1.0 - secondInk) * (1.0 + 0.3 * peak);
      return paintColor(mix(outgoing, incoming, eased), printed, min(2.0 * peak, 1.0));`,
  },
  {
    name: 'Difference',
    isStationary: true,
    body: `
      float4 outgoing = sampleFrom(point);
      float4 incoming = sampleTo(point);
      return paintColor(mix(outgoing, incoming, eased), 1.5 * abs(outgoing.rgb - incoming.rgb), peak);`,
  },
  {
    name: 'Colour Burn',
    body: `
      half4 color = mixInputs(point, eased);
      float3 threshold = float3(0.25, 0.45, 0.62) * peak;
      return paintColor(color, (getStraightColor(color) - threshold) / (1.0 - threshold) * (1.0 + 0.6 * peak), 1.0);`,
  },
  {
    name: 'Toned Fade',
    variants: {
      'Silver Fade': {midtone: [0.42, 0.42, 0.42]},
      'Sepia Fade': {midtone: [0.68, 0.46, 0.22]},
    },
    body: `
      half4 color = mixInputs(point, smoothstep(0.3, 0.7, progress));
      float luma = smoothstep(0.0, 1.0, getLuma(getStraightColor(color)));
      float3 toned = luma + (midtone - 0.5) * 3.0 * luma * (1.0 - luma);
      return paintColor(color, toned, min(1.5 * peak, 1.0));`,
  },
  {
    name: 'Channel Fade',
    body: `
      float4 outgoing = sampleFrom(point);
      float4 incoming = sampleTo(point);
      float3 amounts = smoothstep(0.0, 0.5, progress - float3(0.0, 0.25, 0.5));
      float3 alphas = mix(outgoing.aaa, incoming.aaa, amounts);
      return half4(mix(outgoing.rgb, incoming.rgb, amounts), max(alphas.r, alphas.b));`,
  },
  {
    name: 'Hue Spin',
    body: `
      half4 color = mixInputs(point, eased);
      float3 straight = getStraightColor(color);
      float grey = (straight.r + straight.g + straight.b) / 3.0;
      float3 chroma = straight - grey;
      float3 turned = chroma * cos(TAU * eased) + cross(float3(0.57735), chroma) * sin(TAU * eased);
      return paintColor(color, grey + turned * (1.0 + 0.5 * peak), 1.0);`,
  },
  {
    name: 'Negative',
    isStationary: true,
    body: `
      float4 color = mixInputs(point, smoothstep(0.43, 0.57, progress));
      float darkness = max(color.a - dot(color.rgb, float3(0.26, 0.86, 0.09)), 0.0);
      float3 negative = darkness * float3(0.7, 0.88, 1.0);
      return half4(mix(color.rgb, negative, smoothstep(0.3, 0.5, peak)), color.a);`,
  },
  {
    name: 'Silhouette',
    body: `
      float4 outgoing = sampleFrom(point);
      float highlight = smoothstep(0.3, 0.5, getLuma(getStraightColor(outgoing)));
      half4 bleached = paintColor(outgoing, float3(0.98, 0.96, 0.92) * highlight, smoothstep(0.0, 0.4, progress));
      return mix(bleached, sampleTo(point), staggerProgress(0.55 + 0.45 * highlight, 0.65));`,
  },
  {
    name: 'Sand',
    body: `
      float grain = sampleNoise(point * 380.0 + float2(-50.0, 70.0) * progress);
      float order = 0.55 * grain + 0.45 * getAxisPosition(point, float2(0.6, -0.8));
      return mixInputs(point, sweepFront(order * 1.4 - 0.2, 0.12));`,
  },
  {
    name: 'Clouds',
    body: `
      float2 sky = point * (3.4 - 1.8 * progress) + 3.0;
      float cloud = sampleFractalNoise(sky) + 0.06 * sampleNoise(sky * 15.0) - 0.03;
      float amount = sweepFront(cloud * 1.8 - 0.4, 1.1);
      float density = 4.0 * amount * (1.0 - amount);
      half4 color = mixInputs(point, smoothstep(0.35, 0.65, amount));
      return paintColor(color, mix(float3(0.66, 0.73, 0.86), float3(1.0), smoothstep(0.2, 0.75, cloud)), density * density);`,
  },
  {
    name: 'Daydream',
    body: `
      float2 wave = float2(sin(point.y * 16.0 + progress * 11.0), 0.4 * sin(point.x * 9.0 - progress * 8.0));
      half4 color = mixInputs(point + wave * 0.03 * peak, eased);
      return addLight(color, float3(0.75, 0.62, 0.72) * peak * (0.2 + getRadius(point)));`,
    blur: {
      kernel: 'disc',
      vector: 'float2(0.03 * peak * getRadius(point), 0.0)',
    },
  },
  {
    name: 'Vignette Fade',
    body: `
      float radius = getRadius(point);
      half4 color = mixInputs(point, sweepFront(1.0 - radius, 0.9));
      return shadeColor(color, 1.0 + peak * (0.3 - 1.25 * smoothstep(0.1, 0.9, radius)));`,
  },
  {
    name: 'Ghost',
    body: `
      float4 outgoing = sampleFrom(point * (1.0 - 0.33 * eased) + float2(0.0, 0.08 * eased));
      float3 pale = min(getLuma(outgoing.rgb) * float3(1.1, 1.35, 1.5), outgoing.a);
      outgoing.rgb = mix(outgoing.rgb, pale, brisk);
      return mix(outgoing, float4(sampleTo(point * (0.9 + 0.1 * eased))), eased);`,
  },
  {
    name: 'Light Streaks',
    body: `
      half4 color = mixInputs(point, eased);
      return shadeColor(color, 1.0 + peak * (1.6 * getLuma(color.rgb) - 0.45));`,
    blur: {kernel: 'streak', vector: 'float2(0.0, 0.4 * peak * peak)'},
  },
];
