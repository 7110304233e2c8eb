/** SkSL functions that every transition and overlay may call. They read the uniform `pixel`. */
export const MATH_SKSL = `
const float PI = 3.14159265;
const float TAU = 6.28318531;

float getRamp(float start, float end, float value) {
  return saturate((value - start) / (end - start));
}

// A bell curve: 1 at offset 0, and 1/e at an offset of width.
float getBell(float offset, float width) {
  return exp(-offset * offset / (width * width));
}

float getGlow(float2 offset, float2 radii) {
  float2 scaled = offset / radii;
  return exp(-dot(scaled, scaled));
}

float2 getDirection(float angle) {
  return float2(cos(angle), sin(angle));
}

float2 getPerpendicular(float2 vector) {
  return float2(-vector.y, vector.x);
}

// Clockwise from twelve o'clock, from 0 to 1.
float getTurn(float2 point) {
  return 0.5 - atan(point.x + 1e-7, point.y) / TAU;
}

float2 rotatePoint(float2 point, float angle) {
  return point * cos(angle) + getPerpendicular(point) * sin(angle);
}

// Signed: negative inside the box.
float getBoxDistance(float2 point, float2 halfSize, float cornerRadius) {
  float2 excess = abs(point) - halfSize + cornerRadius;
  float nearest = max(excess.x, excess.y);
  return (min(excess.x, excess.y) > 0.0 ? length(excess) : nearest) - cornerRadius;
}

// The anti-aliased inside of a signed distance.
float getCoverage(float edgeDistance) {
  return saturate(0.5 - edgeDistance / pixel);
}

float getLuma(half3 color) {
  return dot(color, half3(0.2126, 0.7152, 0.0722));
}

// Red at 0, green at 1/3, blue at 2/3.
float3 getSpectrum(float hue) {
  return smoothstep(0.15, 0.85, abs(2.0 * fract(hue - float3(0.0, 0.333, 0.667)) - 1.0));
}

// Three pseudo-random values from 0 to 1.
float3 hashCell(float2 cell) {
  float2 seed = fract(cell * float2(0.73171, 0.41893) + cell.yx * float2(0.15731, 0.27449) + 0.31);
  return fract((seed.x * float3(61.7, 43.9, 37.3) + 13.1) * (seed.y * float3(47.3, 59.1, 71.9) + 7.9));
}

float3 hashIndex(float index) {
  return hashCell(float2(index, 17.0));
}

// Value noise that repeats after a whole number of rows.
float sampleTiledNoise(float2 point, float rowCount) {
  float2 cell = floor(point);
  float2 weight = smoothstep(0.0, 1.0, point - cell);
  float2 rows = mod(cell.y + float2(0.5, 1.5), rowCount);
  float upper = mix(hashCell(float2(cell.x, rows.x)).x, hashCell(float2(cell.x + 1.0, rows.x)).x, weight.x);
  float lower = mix(hashCell(float2(cell.x, rows.y)).x, hashCell(float2(cell.x + 1.0, rows.y)).x, weight.x);
  return mix(upper, lower, weight.y);
}

float sampleNoise(float2 point) {
  return sampleTiledNoise(point, 1024.0);
}

float sampleLineNoise(float position) {
  float index = floor(position);
  return mix(hashIndex(index).x, hashIndex(index + 1.0).x, smoothstep(0.0, 1.0, position - index));
}

float sampleFractalNoise(float2 point) {
  float2 turned = float2(point.x * 1.9 - point.y * 1.3, point.x * 1.3 + point.y * 1.9);
  return 0.58 * sampleNoise(point) + 0.29 * sampleNoise(turned + 5.2) + 0.13 * sampleNoise(turned.yx * 2.7);
}
`;
