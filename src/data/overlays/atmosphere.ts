import {
  DIFFUSE_SHORT_SIDE,
  SOFT_SHORT_SIDE,
  type OverlayDesign,
} from './design';

export const ATMOSPHERE_DESIGNS: readonly OverlayDesign[] = [
  {
    name: 'Smoke',
    color: '#E4E6EB',
    loopMs: 16000,
    maxShortSide: SOFT_SHORT_SIDE,
    body: `
      float2 curl = float2(sampleDrift(point * 3.1 + 11.0, 9.0), sampleDrift(point * 3.7 + 23.0, 8.0)) - 0.5;
      float billow = sampleTurbulence(float2(3.4 * point.x + point.y + 20.0, 2.4 * point.y) + 1.3 * curl, 7.0);
      float wisps = getBell(billow - 0.5, 0.035) * saturate(0.4 + 2.0 * curl.x);
      float thickness = 0.8 + 0.35 * clamp(point.y / extent.y, -1.0, 1.0);
      float density = (2.2 * smoothstep(0.38, 0.8, billow) + 0.4 * wisps) * thickness;
      return coverWith(color * (0.82 + 0.35 * curl.y), 1.0 - exp(-density));`,
  },
  {
    name: 'Low Fog',
    color: '#DCE6F0',
    loopMs: 20000,
    maxShortSide: DIFFUSE_SHORT_SIDE,
    body: `
      float bank = sampleTurbulence(point.yx * float2(4.0, 1.3), 3.0);
      float height = (extent.y - point.y) / (0.45 + 0.5 * extent.y);
      float density = (1.0 - smoothstep(-0.3, 1.1, height + 1.1 * (0.5 - bank))) * (0.45 + 0.9 * bank);
      return coverWith(color, 1.0 - exp(-2.0 * density - 0.06));`,
  },
  {
    name: 'Rain',
    color: '#D6E6FF',
    loopMs: 4000,
    body: `
      float water = 0.0;
      for (float layer = 0.0; layer < 4.0; layer++) {
        float2 density = float2(11.0 + 17.0 * layer, 1.3 + 1.5 * layer);
        float2 slanted = float2(point.x + point.y * (0.2 - 0.03 * layer), point.y);
        Particle drop = findFallingParticle(slanted * density, 21.0 + 11.0 * layer, layer);
        float width = 0.0045 / (1.0 + 0.7 * layer);
        float profile = saturate(1.0 - abs(drop.offset.x) / density.x / (width + pixel)) * width / (width + 0.12 * pixel);
        float trail = saturate(1.0 - 16.0 * drop.offset.y * drop.offset.y);
        water += profile * trail * smoothstep(0.35, 1.0, drop.random.z);
      }
      return addShadow(coverWith(color, 0.7 * water + 0.04), 0.15);`,
  },
  {
    name: 'Snow',
    color: '#FFFFFF',
    loopMs: 12000,
    body: `
      float snow = 0.0;
      for (float layer = 0.0; layer < 4.0; layer++) {
        float density = 2.6 + layer * (2.0 + 1.4 * layer);
        float sway = 0.07 * getPulse(2.0, point.y * 0.6 + 0.31 * layer) - point.y * (0.25 - 0.09 * layer);
        Particle flake = findFallingParticle((point + float2(sway, 0.0)) * density, 14.0 + 7.0 * layer, layer);
        float radius = (0.05 + 0.02 * layer) * (0.6 + 0.9 * flake.random.z);
        float shape = 1.0 - smoothstep(0.15, 1.0, length(flake.offset * float2(1.0, 0.85)) / (radius + 0.5 * pixel * density));
        snow += shape * step(0.3, fract(flake.random.x * 9.0)) * (layer < 1.0 ? 0.55 : 1.1 - 0.15 * layer);
      }
      return coverWith(color, snow + 0.03);`,
  },
  {
    name: 'Sparks',
    color: '#FF6A14',
    loopMs: 6000,
    body: `
      float lowness = saturate(0.5 + 0.5 * point.y / extent.y);
      float light = 0.0;
      for (float layer = 0.0; layer < 3.0; layer++) {
        float gust = 0.13 * getPulse(2.0, point.y * 0.7 + point.x * 0.4 + 0.37 * layer) + point.y * (0.5 - 0.33 * layer);
        float2 grid = (point + float2(gust, 0.0)) * float2(7.0, 3.0) * (1.0 + 0.9 * layer);
        Particle spark = findFallingParticle(grid, -15.0 - 6.0 * layer, layer);
        float2 stretched = spark.offset * float2(1.0, 0.25 + 0.6 * spark.random.y);
        float glow = 0.0035 / (dot(stretched, stretched) + 0.0002) * saturate(1.0 - 4.0 * length(spark.offset));
        float life = smoothstep(0.0, 0.4, spark.random.z - 0.75 + 0.6 * lowness);
        light += glow * life * (0.4 + getPulse(14.0, spark.random.x * 9.0));
      }
      float fire = lowness * lowness * lowness * lowness * (0.5 + 0.35 * getFlicker(36.0, 2.0));
      return exposeLight(color * (1.5 * light + fire));`,
  },
  {
    name: 'Dust Motes',
    color: '#FFEBCB',
    loopMs: 14000,
    maxShortSide: SOFT_SHORT_SIDE,
    body: `
      float beam = getBell(point.x - 0.55 * point.y + 0.08 * getWave(1.0, 0.0), 0.4);
      float light = 0.0;
      for (float layer = 0.0; layer < 4.0; layer++) {
        float density = 3.0 + layer * (1.5 + layer);
        Particle mote = findFloatingParticle(rotatePoint(point, 0.4 + layer) * density, layer + 7.0);
        float radius = (layer < 1.0 ? 0.09 : 0.05) * (0.4 + mote.random.x) + 0.5 * pixel * density;
        float shape = 1.0 - smoothstep(0.3, 1.0, length(mote.offset) / radius);
        light += shape * mote.random.z * (0.2 + getPulse(3.0, mote.random.y * 9.0)) * (0.3 + 0.5 * layer);
      }
      return exposeLight(color * (light * (0.6 + 1.8 * beam) + 0.28 * beam));`,
  },
  {
    name: 'Fireflies',
    color: '#E0F03C',
    loopMs: 10000,
    maxShortSide: SOFT_SHORT_SIDE,
    body: `
      float light = 0.0;
      for (float layer = 0.0; layer < 3.0; layer++) {
        float2 flight = 0.07 * getOrbit(1.0, 0.33 * layer) + 0.02 * getOrbit(-3.0, 0.2 * layer + 0.4 * point.x);
        Particle fly = findFloatingParticle(rotatePoint(point + flight, 0.7 + 2.0 * layer) * (2.4 + 1.9 * layer), layer + 13.0);
        float radius = length(fly.offset);
        float glow = 0.004 / (radius * radius + 0.0005) * saturate(1.0 - radius / 0.3);
        light += glow * smoothstep(0.3, 0.9, getPulse(3.0, fly.random.z * 11.0)) * step(0.35, fly.random.z);
      }
      return addShadow(exposeLight(color * light), 0.12 + 0.3 * getVignette(point));`,
  },
  {
    name: 'Confetti',
    color: '#FF4D6D',
    loopMs: 8000,
    body: `
      // Pieces are sparse, so only the nearest one of the two layers is shaded.
      Particle piece = findFallingParticle(float2(point.x - 0.12 * point.y, point.y) * 8.0, 19.0, 1.0);
      Particle nearPiece = findFallingParticle(float2(point.x + 0.15 * point.y, point.y) * 4.5, 16.0, 2.0);
      float density = 8.0;
      if (dot(nearPiece.offset, nearPiece.offset) < 0.03) {
        piece = nearPiece;
        density = 4.5;
      }
      float2 heading = getOrbit(piece.random.x < 0.5 ? 3.0 : -4.0, piece.random.z * 5.0);
      float2 local = float2(dot(piece.offset, heading), dot(piece.offset, getPerpendicular(heading)));
      float facing = getPulse(11.0, piece.random.y * 7.0);
      local.x += local.y * (1.0 - facing);
      float2 excess = abs(local) - float2(0.12, 0.012 + 0.06 * facing);
      float choice = fract(piece.random.z * 13.0);
      float3 paper = choice < 0.35 ? color : choice < 0.6 ? color.gbr : choice < 0.85 ? color.rrg * float3(1.0, 0.82, 1.0) : 0.8 + 0.2 * color;
      return coverWith(paper * (0.6 + 0.4 * facing), getCoverage(max(excess.x, excess.y) / density));`,
  },
];
