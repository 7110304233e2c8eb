// A gain in linear light, applied to sRGB values with no power function. The result is a straight line
// while input and output are both on the curve's toe, and another while both are on its power segment.
// A cubic joins the two lines to within half an 8-bit step.

const TOE_END_LINEAR = 0.0031308;

/** Declares `applyLinearGain`, with coefficients of `type`. */
function createGainSource(type: 'float' | 'float3'): string {
  return `
uniform ${type} toeExcess, joinStart, joinEnd, joinSquare, joinCube, powerSlope;
float3 applyLinearGain(float3 color) {
  float3 low = min(color, joinEnd);
  float3 t = max(low - joinStart, 0.0);
  return powerSlope * color + toeExcess * low + t * t * (joinSquare + t * joinCube);
}`;
}

function encodeSrgb(linear: number): number {
  return linear <= TOE_END_LINEAR
    ? linear * 12.92
    : 1.055 * linear ** (1 / 2.4) - 0.055;
}

function getChannelCoefficients(gain: number): number[] {
  const powerSlope = gain ** (1 / 2.4);
  const joinEndLinear = TOE_END_LINEAR / Math.min(gain, 1);
  const joinStart = encodeSrgb(TOE_END_LINEAR / Math.max(gain, 1));
  const joinEnd = encodeSrgb(joinEndLinear);
  const width = joinEnd - joinStart;
  if (width < 1e-3) {
    return [gain - powerSlope, joinStart, joinEnd, 0, 0, powerSlope];
  }
  // The Hermite cubic that has each line's value and slope at its end.
  const meanSlope =
    (encodeSrgb(joinEndLinear * gain) - joinStart * gain) / width;
  const joinSquare = (3 * meanSlope - 2 * gain - powerSlope) / width;
  const joinCube = (gain + powerSlope - 2 * meanSlope) / width ** 2;
  return [
    gain - powerSlope,
    joinStart,
    joinEnd,
    joinSquare,
    joinCube,
    powerSlope,
  ];
}

/** `gains` are for red, green and blue. Equal gains share their uniforms. */
export function createLinearGain(gains: readonly number[]): {
  source: string;
  uniforms: number[];
} {
  const areEqual = gains.every(gain => gain === gains[0]);
  const channels = gains.slice(0, areEqual ? 1 : 3).map(getChannelCoefficients);
  return {
    source: createGainSource(areEqual ? 'float' : 'float3'),
    uniforms: channels[0].flatMap((_, index) =>
      channels.map(coefficients => coefficients[index]),
    ),
  };
}
