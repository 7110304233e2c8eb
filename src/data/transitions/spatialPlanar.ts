import {LEFT, RIGHT, UP, DOWN, type TransitionDesign} from './design';

export const PLANAR_DESIGNS: readonly TransitionDesign[] = [
  {
    name: 'Cube',
    variants: {
      'Cube Left': {direction: LEFT},
      'Cube Right': {direction: RIGHT},
      'Cube Up': {direction: UP},
    },
    body: `
      float3 pivot = float3(0.0, 0.0, getReach(direction));
      float3 offset = pivot * 0.8 * peak;
      Face outgoing = projectFace(point, turnToward(direction, 0.5 * PI * eased), pivot, offset);
      Face incoming = projectFace(point, turnToward(direction, 0.5 * PI * (eased - 1.0)), pivot, offset);
      return drawFaces(outgoing, incoming);`,
  },
  {
    name: 'Room',
    body: `
      float3 pivot = float3(0.0, 0.0, -extent.x);
      float3 offset = float3(0.0, 0.0, 0.7 * peak);
      Face outgoing = projectFace(point, turnToward(float2(1.0, 0.0), 0.5 * PI * eased), pivot, offset);
      Face incoming = projectFace(point, turnToward(float2(1.0, 0.0), 0.5 * PI * (eased - 1.0)), pivot, offset);
      return drawFaces(outgoing, incoming);`,
  },
  {
    name: 'Flip',
    variants: {'Flip Over': {direction: LEFT}, 'Flip Up': {direction: UP}},
    body: `
      float3 offset = float3(0.0, 0.0, 1.2 * getReach(direction) * sin(PI * brisk));
      Face face = projectFace(point, turnToward(direction, PI * brisk), float3(0.0), offset);
      return sampleTwoSided(face, direction, float2(0.0)) * getFaceCoverage(face, extent);`,
  },
  {
    name: 'Doors',
    body: `
      float side = point.x < 0.0 ? -1.0 : 1.0;
      float3 hinge = float3(side * extent.x, 0.0, 0.0);
      Face door = projectFace(point, turnToward(float2(-side, 0.0), 1.9 * eased), hinge, float3(0.0, 0.0, -0.3 * eased));
      float leaf = saturate(side * door.point.x / door.footprint.x + 1.0);
      half4 beyond = shadeColor(sampleTo(point / (1.25 - 0.25 * eased)), 0.35 + 0.65 * eased);
      return mix(beyond, stackFace(sampleFrom(door.point), door, beyond), leaf);`,
  },
  {
    name: 'Topple',
    body: `
      float3 hinge = float3(0.0, extent.y, 0.0);
      Face face = projectFace(point, turnToward(float2(0.0, -1.0), 1.95 * progress * progress), hinge, float3(0.0));
      return stackFace(sampleFrom(face.point), face, shadeColor(sampleTo(point), 0.3 + 0.7 * eased));`,
  },
  {
    name: 'Signboard',
    body: `
      float3 hinge = float3(0.0, -extent.y, 0.0);
      float angle = 0.5 * PI * (easeSpring(progress) - 1.0) * (1.0 + 2.5 * eased);
      Face face = projectFace(point, turnToward(float2(0.0, 1.0), angle), hinge, float3(0.0));
      return stackFace(sampleTo(face.point), face, shadeColor(sampleFrom(point), 1.0 - 0.9 * brisk));`,
  },
  {
    name: 'Leaf',
    variants: {Book: {direction: LEFT}, 'Split Flap': {direction: DOWN}},
    body: `
      float turn = pow(smoothstep(0.0, 1.0, progress), 1.4);
      Face leaf = projectFace(point, turnToward(direction, PI * turn), float3(0.0), float3(0.0, 0.0, 0.7 * peak));
      Face spread = projectFace(point, float3x3(1.0), float3(0.0), float3(0.0, 0.0, 0.7 * peak));
      float uncovered = step(dot(point, direction), 0.0);
      float gutter = 0.4 * peak * easeIn(saturate(1.0 - 5.0 * abs(dot(point, direction))));
      spread.light = (1.0 - 0.8 * mix(turn * turn, (1.0 - turn) * (1.0 - turn), uncovered)) * (1.0 - gutter);
      // On either side of the spine the leaf and the page under it show different inputs, so each is sampled once.
      half4 outgoing = sampleFrom(uncovered > 0.0 ? leaf.point : spread.point);
      half4 incoming = sampleTo(uncovered > 0.0 ? spread.point : reflect(leaf.point, direction));
      half4 page = stackFace(mix(outgoing, incoming, uncovered), spread, half4(0.0));
      float coverage = getFaceCoverage(leaf, extent) * (leaf.isFront ? uncovered : 1.0 - uncovered);
      return mix(page, shadeColor(mix(incoming, outgoing, uncovered), leaf.light), coverage);`,
  },
  {
    name: 'Louvres',
    body: `
      float2 direction = extent.x > extent.y ? float2(1.0, 0.0) : float2(0.0, 1.0);
      float order = (floor(getAxisPosition(point, direction) * 6.0) + 0.5) / 6.0;
      float2 center = direction * extent * (2.0 * order - 1.0);
      float angle = PI * staggerProgress(order, 0.4);
      Face slat = projectFace(point - center, turnToward(direction, angle), float3(0.0), float3(0.0, 0.0, 0.3 * sin(angle)));
      float2 halfSize = mix(extent, extent / 6.0, direction) + 0.5 * pixel;
      return sampleTwoSided(slat, direction, center) * getFaceCoverage(slat, halfSize);`,
  },
  {
    name: 'Tile Flip',
    body: `
      float2 center = (floor(point * 4.0) + 0.5) / 4.0;
      float2 axis = float2(0.70711);
      float angle = PI * staggerProgress(getAxisPosition(center, axis), 0.55);
      // Magnified five times, so that each tile has a strong perspective of its own.
      Face tile = projectFace((point - center) * 5.0, turnToward(axis, angle), float3(0.0), float3(0.0, 0.0, 0.6 * sin(angle)));
      tile.point /= 5.0;
      return sampleTwoSided(tile, axis, center) * getFaceCoverage(tile, float2(0.125 + 0.5 * pixel));`,
  },
  {
    name: 'Showcase',
    body: `
      float3 shelf = float3(1.5 * extent.x, 0.0, 1.2 * extent.x);
      float3 retreat = float3(0.0, 0.0, 0.9 * peak);
      float3 leaving = shelf * float3(-eased - 0.8 * easeIn(eased), 0.0, eased);
      float3 arriving = shelf * float3(1.0 - eased + 0.8 * easeIn(1.0 - eased), 0.0, 1.0 - eased);
      Face outgoing = projectFace(point, turnToward(float2(1.0, 0.0), 1.2 * eased), float3(0.0), leaving + retreat);
      Face incoming = projectFace(point, turnToward(float2(1.0, 0.0), 1.2 * (eased - 1.0)), float3(0.0), arriving + retreat);
      bool isOutgoing = outgoing.depth > 0.0 && abs(outgoing.point.x) < extent.x + outgoing.footprint.x;
      Face face = incoming;
      if (isOutgoing) {
        face = outgoing;
      }
      float belowFloor = face.point.y - extent.y - 0.01;
      face.point.y -= 2.0 * max(belowFloor, 0.0);
      float reflection = belowFloor > 0.0 ? 0.4 * saturate(1.0 - 3.0 * belowFloor) : 1.0;
      return shadeColor(mixInputs(face.point, isOutgoing ? 0.0 : 1.0), face.light) * getFaceCoverage(face, extent) * reflection;`,
  },
  {
    name: 'Shuffle',
    body: `
      float arc = sin(PI * eased);
      float2 spread = extent * float2(1.05, 0.25) * arc;
      Face outgoing = projectFace(point, turnToward(float2(-1.0, 0.0), 0.5 * arc), float3(0.0), float3(-spread, 1.5 * eased + arc));
      Face incoming = projectFace(point, turnToward(float2(1.0, 0.0), 0.5 * arc), float3(0.0), float3(spread, 1.5 * (1.0 - eased) + arc));
      return drawFaces(outgoing, incoming);`,
  },
  {
    name: 'Tumble',
    body: `
      float flight = progress * progress;
      float2 path = float2(0.5 * extent.x * flight, (extent.y + 0.9) * flight * (2.2 * progress - 1.2));
      float2 rolled = rotatePoint(point - path, -1.6 * flight);
      Face face = projectFace(rolled, turnToward(float2(0.6, -0.8), 1.4 * eased), float3(0.0), float3(0.0, 0.0, 3.5 * eased));
      return stackFace(sampleFrom(face.point), face, shadeColor(sampleTo(point), 0.35 + 0.65 * eased));`,
  },
  {
    name: 'Layer Stack',
    body: `
      float tilt = smoothstep(0.0, 0.9, peak);
      float3x3 rotation = turnToward(float2(0.45, -0.893), 0.95 * tilt);
      float3 retreat = float3(0.0, 0.0, 1.5 * tilt);
      float3 lifted = rotation * float3(-5.0 * extent.x * easeIn(getRamp(0.3, 1.0, progress)), 0.0, -0.4 * brisk);
      float3 lowered = rotation * float3(0.0, 0.0, 0.35 * (1.0 - eased));
      Face outgoing = projectFace(point, rotation, float3(0.0), retreat + lifted);
      Face incoming = projectFace(point, rotation, float3(0.0), retreat + lowered);
      incoming.light *= 0.5 + 0.5 * brisk;
      return drawFaces(outgoing, incoming);`,
  },
];
