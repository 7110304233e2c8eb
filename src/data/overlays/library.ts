import {MATH_SKSL} from '@/data/shaderMath';

/** The contract's uniforms, in the order of `createLoopShader`, and functions that are periodic in `phase`. */
export const OVERLAY_SKSL = `
uniform float phase;
uniform float3 color;
uniform float intensity;
uniform float2 extent;
uniform float pixel;
${MATH_SKSL}
// From -1 to 1, a whole number of times per loop. The offset is in cycles.
float getWave(float cycleCount, float offset) {
  return sin(TAU * (phase * cycleCount + offset));
}

// As getWave, from 0 to 1.
float getPulse(float cycleCount, float offset) {
  return smoothstep(0.0, 0.5, abs(fract(phase * cycleCount + offset) - 0.5));
}

float2 getOrbit(float cycleCount, float offset) {
  return getDirection(TAU * (phase * cycleCount + offset));
}

// The index of the current one of tickCount still frames. Frame 0 is centred on phase 0.
float getTick(float tickCount) {
  return floor(fract(phase + 0.5 / tickCount) * tickCount);
}

// Smooth noise in time, through stepCount random values per loop.
float getFlicker(float stepCount, float seed) {
  float position = phase * stepCount;
  float2 steps = mod(floor(position) + float2(0.5, 1.5), stepCount);
  return mix(hashCell(float2(seed, steps.x)).x, hashCell(float2(seed, steps.y)).x, smoothstep(0.0, 1.0, fract(position)));
}

// Noise that moves up by rowCount cells per loop.
float sampleDrift(float2 point, float rowCount) {
  return sampleTiledNoise(point + float2(0.0, phase * rowCount), rowCount);
}

// Four octaves that move at different speeds, so that the pattern evolves.
float sampleTurbulence(float2 point, float rowCount) {
  float sum = 0.52 * sampleDrift(point, rowCount);
  sum += 0.27 * sampleDrift(point * 2.1 + float2(7.3 + point.y, 0.4), rowCount * 3.0);
  sum += 0.14 * sampleDrift(point * 4.3 + float2(3.1 - point.y, 0.7), rowCount * 5.0);
  return sum + 0.07 * sampleDrift(point * 9.1, rowCount * 12.0);
}

struct Particle {
  // From the particle's centre, in cells.
  float2 offset;
  float3 random;
};

// The particle of a unit cell. Columns fall by rowCount cells per loop; a negative count rises.
Particle findFallingParticle(float2 grid, float rowCount, float seed) {
  float column = floor(grid.x) + seed * 37.0;
  float row = grid.y - phase * rowCount + 9.0 * hashIndex(column).x;
  float3 random = hashCell(float2(column, mod(floor(row) + 0.5, abs(rowCount))));
  return Particle(fract(float2(grid.x, row)) - 0.5 - (random.xy - 0.5) * 0.5, random);
}

// The particle of a unit cell, which circles within 0.2 cells of the cell's centre.
Particle findFloatingParticle(float2 grid, float seed) {
  float2 shifted = grid + seed * float2(0.37, 0.61);
  float3 random = hashCell(floor(shifted) + seed * 37.0);
  float2 wander = float2(getPulse(1.0, random.y * 3.0), getPulse(1.0, random.x * 5.0));
  return Particle(fract(shifted) - 0.3 - 0.2 * (random.xy + wander), random);
}

// Turns the colour setting round the hue circle, by an angle in radians.
float3 shiftHue(float angle) {
  float grey = (color.r + color.g + color.b) / 3.0;
  return saturate(grey + (color - grey) * cos(angle) + cross(float3(0.57735), color) * sin(angle));
}

// Light as film records it: the tint saturates, then burns out to white.
// Its alpha is below its brightest channel, so that normal blend acts like screen.
float4 exposeLight(float3 light) {
  float energy = light.r + light.g + light.b;
  float3 exposed = 1.0 - exp(-light - 0.012 * energy * energy);
  return float4(exposed, (exposed.r + exposed.g + exposed.b) / 3.0);
}

// Matter that covers the picture.
float4 coverWith(float3 paint, float opacity) {
  return float4(paint, 1.0) * saturate(opacity);
}

// Darkens the picture beneath a layer.
float4 addShadow(float4 layer, float shadow) {
  return float4(layer.rgb, mix(layer.a, 1.0, saturate(shadow)));
}

float getVignette(float2 point) {
  return smoothstep(0.55, 1.6, length(point / extent));
}
`;
