import {DOWN, LEFT, RIGHT, UP, type TransitionDesign} from './design';

export const CAMERA_MOVE_DESIGNS: readonly TransitionDesign[] = [
  {
    name: 'Whip',
    variants: {
      'Whip Left': {direction: LEFT},
      'Whip Right': {direction: RIGHT},
      'Whip Up': {direction: UP},
      'Whip Down': {direction: DOWN},
    },
    body: `
      float2 travel = direction * 2.2 * extent;
      float2 moved = point - travel * easeInOut(progress);
      return shadeColor(cutBetween(moved, moved + travel), 1.0 + 0.15 * peak);`,
    blur: {kernel: 'streak', vector: 'direction * extent * 0.7 * easeIn(peak)'},
  },
  {
    name: 'Zoom',
    variants: {
      'Zoom In': {stops: 2.4, focus: [0, 0]},
      'Zoom Out': {stops: -2.4, focus: [0, 0]},
      'Corner Zoom': {stops: 2.4, focus: [0.9, -0.9]},
    },
    body: `
      float2 center = focus * extent;
      float2 offset = (point - center) * exp2(-stops * easeInOut(progress));
      half4 color = cutBetween(center + offset, center + offset * exp2(stops));
      return shadeColor(color, 1.0 + 0.2 * peak);`,
    blur: {
      kernel: 'streak',
      vector: '(point - focus * extent) * 0.45 * easeIn(peak)',
    },
  },
  {
    name: 'Roll',
    variants: {'Roll Right': {turn: -1}, 'Roll Left': {turn: 1}},
    body: `
      float2 rolled = rotatePoint(point, turn * 2.4 * easeInOut(progress)) / (1.0 + 0.4 * peak);
      return cutBetween(rolled, rotatePoint(rolled, -turn * 2.4));`,
    blur: {
      kernel: 'streak',
      vector: 'getPerpendicular(point) * 0.55 * easeIn(peak)',
    },
  },
  {
    name: 'Corkscrew',
    body: `
      float amount = easeInOut(progress);
      float2 twisted = rotatePoint(point, TAU * amount + 0.9 * peak * peak * getRadius(point)) * exp2(-3.0 * amount);
      return cutBetween(twisted, twisted * 8.0);`,
    blur: {
      kernel: 'streak',
      vector: '(getPerpendicular(point) - 0.7 * point) * 0.4 * easeIn(peak)',
    },
  },
  {
    name: 'Shake',
    body: `
      float2 jolt = float2(sin(progress * 41.0), cos(progress * 53.0)) * 0.08 * peak;
      float2 shaken = rotatePoint(point + jolt, 0.07 * peak * sin(progress * 29.0));
      return shadeColor(sampleCut(shaken / (1.0 + 0.18 * peak)), 1.0 + 0.6 * getBell(progress - 0.5, 0.08));`,
    blur: {
      kernel: 'streak',
      vector:
        'float2(cos(progress * 41.0), -sin(progress * 53.0)) * 0.07 * peak',
    },
  },
  {
    name: 'Punch',
    body: `
      float windUp = 1.0 + 0.14 * smoothstep(0.0, 0.35, progress) - 0.7 * smoothstep(0.35, 0.6, progress);
      float recoil = mix(0.45, 1.0, easeSpring(getRamp(0.42, 1.0, progress)));
      return addLight(cutBetween(point * windUp, point * recoil), float3(0.55 * getBell(progress - 0.5, 0.07)));`,
    blur: {
      kernel: 'streak',
      vector: 'point * (0.03 * peak + 0.3 * getBell(progress - 0.52, 0.12))',
    },
  },
  {
    name: 'Pendulum',
    body: `
      float2 pivot = float2(0.0, -extent.y - 0.3);
      float angle = 1.7 * easeInOut(progress);
      return cutBetween(rotatePoint(point - pivot, angle) + pivot, rotatePoint(point - pivot, angle - 1.7) + pivot);`,
    blur: {
      kernel: 'streak',
      vector:
        'getPerpendicular(point + float2(0.0, extent.y + 0.3)) * 0.25 * easeIn(peak)',
    },
  },
  {
    name: 'Vertigo',
    body: `
      float periphery = smoothstep(0.1, 1.1, getRadius(point));
      half4 color = mixInputs(point / (1.0 + 1.6 * peak * periphery), sweepFront(getRadius(point), 0.5));
      return shadeColor(color, 1.0 - 0.45 * peak * periphery);`,
    blur: {kernel: 'streak', vector: 'point * getRadius(point) * 0.3 * peak'},
  },
  {
    name: 'Jelly Pan',
    body: `
      float readout = progress - 0.07 * peak * point.y / extent.y;
      float wobble = 0.03 * peak * sin(point.y * 13.0 + progress * 24.0);
      return sampleCut(point + float2(4.0 * extent.x * easeInOut(readout) + wobble, 0.0));`,
    blur: {kernel: 'streak', vector: 'float2(0.12 * peak * peak, 0.0)'},
  },
  {
    name: 'Panorama',
    body: `
      float side = point.x / extent.x;
      float2 bent = point * float2(1.0 + peak * (0.5 - 0.3 * side * side), 1.0 + 0.5 * peak * (1.0 - side * side));
      half4 color = sampleStrip(bent, float2(-1.0, 0.0), eased);
      return color * getCoverage(abs(bent.y) - extent.y);`,
    blur: {
      kernel: 'streak',
      vector: 'float2(0.02 + 0.12 * point.x * point.x, 0.0) * peak',
    },
  },
];
