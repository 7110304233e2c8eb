import {DOWN, LEFT, RIGHT, UP, type TransitionDesign} from './design';

export const MOTION_DESIGNS: readonly TransitionDesign[] = [
  {
    name: 'Push',
    variants: {
      'Push Left': {direction: LEFT},
      'Push Right': {direction: RIGHT},
      'Push Up': {direction: UP},
      'Push Down': {direction: DOWN},
    },
    body: `
      return sampleStrip(point, direction, eased);`,
    blur: {kernel: 'streak', vector: 'direction * 0.035 * peak'},
  },
  {
    name: 'Slide Over',
    variants: {'Slide Over': {direction: LEFT}, 'Slide Up': {direction: UP}},
    body: `
      float2 travel = direction * 2.0 * extent;
      float2 card = point + travel * (1.0 - brisk);
      half4 below = shadeColor(sampleFrom(point - 0.3 * travel * brisk), 1.0 - 0.5 * brisk);
      return stackCard(sampleTo(card), getFrameDistance(card), below);`,
  },
  {
    name: 'Slide Away',
    body: `
      float2 card = point - float2(2.0 * extent.x * eased, 0.0);
      half4 below = shadeColor(sampleTo(point / (1.25 - 0.25 * eased)), 0.5 + 0.5 * eased);
      return stackCard(sampleFrom(card), getCardDistance(card), below);`,
  },
  {
    name: 'Split',
    variants: {
      'Split Wide': {direction: RIGHT},
      Slice: {direction: [0.5, 0.866]},
    },
    body: `
      float side = dot(point, direction) < 0.0 ? -1.0 : 1.0;
      float2 slip = getPerpendicular(direction) * direction.y * 0.35 * smoothstep(0.0, 0.6, progress);
      float2 piece = point - side * (direction * (getReach(direction) + pixel) * mix(eased, eased * eased, direction.y) + slip);
      float edgeDistance = -side * dot(piece, direction) - 0.5 * pixel;
      return stackCard(sampleFrom(mirrorPoint(piece)), edgeDistance, sampleTo(point / (1.2 - 0.2 * eased)));`,
  },
  {
    name: 'Bounce',
    body: `
      float fall = getRamp(0.0, 0.42, progress);
      float firstHop = getRamp(0.42, 0.78, progress);
      float secondHop = getRamp(0.78, 0.94, progress);
      float height = 1.0 - fall * fall + 0.8 * firstHop * (1.0 - firstHop) + 0.16 * secondHop * (1.0 - secondHop);
      float2 card = point + float2(0.0, 2.0 * extent.y * height);
      return stackCard(sampleTo(card), getFrameDistance(card), shadeColor(sampleFrom(point), 1.0 - 0.5 * eased));`,
  },
  {
    name: 'Spring',
    body: `
      float lag = 0.035 * peak * (1.0 - point.y * point.y / (extent.y * extent.y));
      return sampleStrip(point, float2(-1.0, 0.0), easeSpring(saturate(progress - lag)));`,
  },
  {
    name: 'Squeeze',
    body: `
      float position = getAxisPosition(point, float2(1.0, 0.0));
      float outgoingX = (position - eased) / max(1.0 - eased, 1e-4);
      float incomingX = position / max(eased, 1e-4);
      half4 outgoing = sampleFrom(float2((2.0 * outgoingX - 1.0) * extent.x, point.y / (1.0 + 0.4 * eased)));
      half4 incoming = sampleTo(float2((2.0 * incomingX - 1.0) * extent.x, point.y / (1.4 - 0.4 * eased)));
      return mix(outgoing, incoming, getCoverage((position - eased) * 2.0 * extent.x));`,
  },
  {
    name: 'Stretch',
    body: `
      float amount = easeInOut(progress);
      float outgoingY = extent.y + (point.y - extent.y) / (1.0 + 9.0 * amount);
      float incomingY = (point.y + extent.y) / (10.0 - 9.0 * amount) - extent.y;
      return cutBetween(float2(point.x, outgoingY), float2(point.x, incomingY));`,
    blur: {kernel: 'streak', vector: 'float2(0.0, 0.2 * peak * peak)'},
  },
  {
    name: 'Strips',
    variants: {
      'Cross Rows': {direction: RIGHT},
      'Cross Bars': {direction: DOWN},
    },
    body: `
      float strip = floor(getAxisPosition(point, direction.yx) * 6.0);
      float side = mod(strip, 2.0) * 2.0 - 1.0;
      return sampleStrip(point, direction * side, staggerProgress(strip / 5.0, 0.3));`,
    blur: {kernel: 'streak', vector: 'direction * 0.04 * peak'},
  },
  {
    name: 'Cascade',
    body: `
      float column = floor(getAxisPosition(point, float2(1.0, 0.0)) * 8.0);
      float fall = staggerProgress(column / 7.0, 0.45);
      float2 card = point - float2(0.0, 2.0 * extent.y * fall);
      half4 below = shadeColor(sampleTo(point), 0.6 + 0.4 * fall);
      return mix(below, sampleFrom(card), getCoverage(-card.y - extent.y));`,
  },
  {
    name: 'Four Corners',
    body: `
      float2 side = step(0.0, point) * 2.0 - 1.0;
      float2 amounts = float2(staggerProgress(0.0, 0.15), staggerProgress(1.0, 0.15));
      float2 piece = point - side * (extent + pixel) * amounts * mix(0.35, 1.0, eased * eased);
      float2 inset = side * piece;
      return stackCard(sampleFrom(piece), -min(inset.x, inset.y) - 0.5 * pixel, sampleTo(point / (1.3 - 0.3 * eased)));`,
  },
  {
    name: 'Pop In',
    body: `
      float scale = max(easeSpring(progress), 1e-4);
      float2 card = rotatePoint(point, 0.35 * (1.0 - scale)) / scale;
      half4 below = shadeColor(sampleFrom(point / (1.0 + 0.3 * eased)), 1.0 - 0.7 * brisk);
      float edgeDistance = getCardDistance(card) * scale + pixel * (1.0 - scale);
      return stackCard(sampleTo(mirrorPoint(card)), edgeDistance - step(0.5, progress), below);`,
  },
  {
    name: 'Funnel',
    body: `
      float height = getAxisPosition(point, float2(0.0, 1.0));
      float neck = smoothstep(0.0, 1.0, height) * smoothstep(0.0, 0.5, progress);
      float width = 1.0 - 0.94 * neck;
      float drop = (2.0 * extent.y + pixel) * smoothstep(0.2, 1.0, progress);
      float2 card = float2((point.x - 0.5 * extent.x * neck) / width, point.y - drop);
      float edgeDistance = getBoxDistance(card * float2(width, 1.0), extent * float2(width, 1.0), 0.0);
      return stackCard(sampleFrom(card), edgeDistance / (1.0 + peak), sampleTo(point));`,
  },
  {
    name: 'Swipe Card',
    body: `
      float2 pivot = float2(0.0, 2.0 * extent.y);
      float2 card = rotatePoint(point - pivot - float2(2.0 * extent.x * eased * eased, 0.0), -0.6 * eased) + pivot;
      float scale = 0.8 + 0.2 * eased;
      half4 below = sampleTo(point / scale) * getCoverage(getCardDistance(point / scale) * scale);
      return stackCard(sampleFrom(card), getCardDistance(card), shadeColor(below, 0.5 + 0.5 * eased));`,
  },
  {
    name: 'Unhinge',
    body: `
      float swing = 0.5 * easeSpring(progress);
      float drop = 2.2 * length(extent) * easeIn(getRamp(0.35, 1.0, progress));
      float2 card = rotatePoint(point + extent - float2(0.0, drop), -swing * extent.x / length(extent)) - extent;
      return stackCard(sampleFrom(card), getFrameDistance(card), sampleTo(point));`,
  },
  {
    name: 'Gallery',
    body: `
      float scale = 1.0 - 0.36 * smoothstep(0.0, 0.85, peak);
      float pitch = 2.0 * extent.x + 0.1;
      float2 strip = point / scale + float2(pitch * smoothstep(0.2, 0.8, progress), 0.0);
      float index = step(0.5 * pitch, strip.x);
      float2 card = strip - float2(pitch * index, 0.0);
      return mixInputs(card, index) * getCoverage(getCardDistance(card) * scale);`,
  },
  {
    name: 'Wheel',
    body: `
      float2 hub = float2(0.0, extent.y + 4.0 * extent.x);
      float2 spoke = rotatePoint(point - hub, 0.5 * eased);
      float2 nextSpoke = rotatePoint(spoke, -0.5);
      float index = step(abs(nextSpoke.x), abs(spoke.x));
      float2 card = mix(spoke, nextSpoke, index) + hub;
      return mixInputs(card, index) * getCoverage(getCardDistance(card));`,
    blur: {kernel: 'streak', vector: 'float2(0.04, 0.015 * point.x) * peak'},
  },
  {
    name: 'Tile Pop',
    body: `
      float2 halfTile = extent / floor(extent * 6.5);
      float2 center = (floor((point + extent) / (2.0 * halfTile)) * 2.0 + 1.0) * halfTile - extent;
      float scale = staggerProgress(getAxisPosition(center, float2(0.8, 0.6)), 0.5);
      float2 local = rotatePoint(point - center, 0.9 * (1.0 - scale));
      float edgeDistance = getBoxDistance(local, halfTile * scale, 0.15 * scale * (1.0 - scale));
      half4 below = shadeColor(sampleFrom(point), 1.0 - 0.6 * eased);
      return mix(below, sampleTo(center + local / max(scale, 0.01)), growRegion(edgeDistance, 0.0, scale));`,
  },
  {
    name: 'Puzzle',
    body: `
      float2 tileSize = 2.0 * extent / floor(extent * 5.0 + 0.6);
      float2 cell = floor((point + extent) / tileSize);
      float3 random = hashCell(cell + 4.0);
      float2 axis = (mod(cell.x + cell.y, 2.0) < 0.5 ? float2(1.0, 0.0) : float2(0.0, 1.0)) * (step(0.5, random.y) * 2.0 - 1.0);
      float2 center = (cell + 0.5) * tileSize - extent;
      float amount = staggerProgress(random.x, 0.45);
      float2 moved = point - axis * tileSize * amount;
      float edgeDistance = dot(moved - center, axis) + 0.5 * dot(tileSize, abs(axis)) + pixel * (0.5 - amount);
      half4 outgoing = shadeColor(sampleFrom(moved), 1.0 - 0.6 * amount);
      return mix(outgoing, sampleTo(moved + axis * tileSize), getCoverage(edgeDistance));`,
  },
];
