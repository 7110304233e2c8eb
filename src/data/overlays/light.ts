import {
  DIFFUSE_SHORT_SIDE,
  SOFT_SHORT_SIDE,
  type OverlayDesign,
} from './design';

export const LIGHT_DESIGNS: readonly OverlayDesign[] = [
  {
    name: 'Bokeh',
    color: '#FFB45E',
    loopMs: 12000,
    maxShortSide: SOFT_SHORT_SIDE,
    body: `
      float3 light = float3(0.0);
      for (float layer = 0.0; layer < 5.0; layer++) {
        float2 grid = rotatePoint(point + 0.04 * getOrbit(1.0, 0.1 * layer), layer * 1.1) * (1.3 + 0.75 * layer);
        Particle disc = findFloatingParticle(grid, layer);
        float radius = length(disc.offset) / (0.2 + 0.09 * disc.random.x);
        float softness = layer < 1.0 ? 0.4 : 0.12;
        float shape = (1.0 - smoothstep(1.0 - softness, 1.0, radius)) * (0.75 + 0.35 * radius * radius);
        float brightness = smoothstep(0.15, 1.0, disc.random.z) * (0.15 + getPulse(2.0, disc.random.y * 7.0));
        light += mix(color, color.rbg, 0.5 * disc.random.y) * shape * brightness * (0.3 + 0.2 * layer);
      }
      return exposeLight(light * (0.6 + 1.2 * getVignette(point)));`,
  },
  {
    name: 'Anamorphic',
    color: '#3D8BFF',
    loopMs: 10000,
    maxShortSide: SOFT_SHORT_SIDE,
    body: `
      float2 source = extent * float2(0.6 * getWave(1.0, 0.6), -0.35 + 0.1 * getWave(2.0, 0.0));
      float2 offset = point - source;
      float streak = 4.0 * getGlow(offset, float2(1.1, 0.007)) + 1.3 * getGlow(offset, float2(0.9, 0.045));
      float core = 0.014 / (dot(offset, offset * float2(0.5, 1.0)) + 0.0012);
      float echoes = 0.7 * getGlow(point + 0.7 * source, float2(0.4, 0.008)) + 0.5 * getGlow(point + 1.5 * source, float2(0.25, 0.02));
      float ghost = 1.0 - smoothstep(0.07, 0.1, length((point + source) * float2(1.7, 1.0)));
      float3 light = color * (streak + core + echoes) + shiftHue(-0.7) * 0.25 * ghost;
      return exposeLight(light * (0.8 + 0.3 * getFlicker(50.0, 5.0)));`,
  },
  {
    name: 'Sun Rays',
    color: '#FFD9A0',
    loopMs: 12000,
    maxShortSide: SOFT_SHORT_SIDE,
    body: `
      float2 offset = point - float2(0.6 * extent.x, -extent.y - 0.2);
      float radius = length(offset);
      float2 heading = offset / (radius + 0.001);
      float shafts = 0.65 * sampleNoise(heading * 7.0 + getOrbit(1.0, 0.0)) + 0.35 * sampleNoise(heading * 21.0 + getOrbit(-2.0, 0.3));
      float haze = 0.7 + 0.5 * sampleDrift(point * 2.5, 4.0);
      float beams = smoothstep(0.3, 0.95, shafts) * haze * 3.2 * exp(-radius * 1.5);
      return exposeLight(color * (beams + 5.0 * exp(-radius * 4.5)));`,
  },
  {
    name: 'Glitter',
    color: '#FFDF9E',
    loopMs: 6000,
    body: `
      float light = 0.0;
      for (float layer = 0.0; layer < 3.0; layer++) {
        Particle star = findFloatingParticle(rotatePoint(point, 0.3) * (2.4 + layer * (1.0 + 2.5 * layer)), layer + 3.0);
        float twinkle = getPulse(4.0, star.random.z * 9.0);
        float2 reach = abs(star.offset);
        float fade = saturate(1.0 - length(reach) / 0.3);
        float spikes = 0.0004 / (reach.x * reach.y + 0.0001) * fade * fade;
        float core = 0.003 / (dot(reach, reach) + 0.0004) * fade;
        light += (spikes + core) * twinkle * twinkle * twinkle * smoothstep(0.3, 1.0, fract(star.random.x * 7.0));
      }
      return exposeLight(color * light * 1.6);`,
  },
  {
    name: 'Caustics',
    color: '#7FE3FF',
    loopMs: 10000,
    maxShortSide: SOFT_SHORT_SIDE,
    body: `
      float2 swell = float2(getWave(2.0, point.y * 1.3 + point.x * 0.6), getWave(3.0, point.x * 1.1));
      float2 chop = float2(getWave(-3.0, point.y * 3.7), getWave(4.0, point.x * 3.1 - point.y));
      float2 grid = point * float2(4.0, 5.5) + 0.22 * swell + 0.08 * chop;
      // Light gathers where no single wave cell dominates.
      float total = 0.0;
      float strongest = 0.0;
      for (float row = -1.0; row <= 1.0; row++) {
        for (float column = -1.0; column <= 1.0; column++) {
          float2 cell = floor(grid) + float2(column, row);
          float weight = getGlow(grid - cell - 0.15 - 0.7 * hashCell(cell).xy, float2(0.4));
          total += weight;
          strongest = max(strongest, weight);
        }
      }
      float focus = pow(2.0 * (1.0 - strongest / total) + 0.001, 4.0);
      return exposeLight(color * (0.08 + focus * (0.1 + 0.9 * sampleDrift(point * 2.0, 4.0))));`,
  },
  {
    name: 'Window Light',
    color: '#FFC98A',
    loopMs: 10000,
    maxShortSide: DIFFUSE_SHORT_SIDE,
    body: `
      float2 wall = float2(point.x + 0.18 * point.y, point.y - 0.42 * point.x) + 0.015 * getOrbit(1.0, 0.0);
      float penumbra = 0.1 + 0.08 * saturate(wall.x + 0.5);
      float slats = smoothstep(-penumbra, penumbra, abs(fract(wall.y * 7.0) - 0.5) - 0.21 - 0.03 * getWave(2.0, 0.0));
      float pane = 1.0 - smoothstep(-0.1, 0.12, getBoxDistance(wall, float2(0.55, 0.62), 0.0));
      float mullion = smoothstep(0.005, 0.05, abs(wall.x + 0.1));
      float leaves = smoothstep(0.15, 0.5, sampleFractalNoise(point * 3.0 + 0.25 * getOrbit(2.0, 0.3 * point.x)));
      float sun = slats * pane * mullion * leaves;
      return addShadow(exposeLight(color * 0.6 * sun), 0.4 * (1.0 - sun));`,
  },
];
