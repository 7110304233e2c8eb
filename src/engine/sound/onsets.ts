import type {BandLevels} from './LevelMeter';

/** The level of a steady low tone ripples from hop to hop, by less than this factor. */
const RIPPLE_TOLERANCE = 1.12;
const NOISE_FLOOR = 0.001;

function getLevelRise(levels: Float32Array, hop: number): number {
  const recentLevel = Math.max(
    levels[hop - 1] ?? 0,
    levels[hop - 2] ?? 0,
    levels[hop - 3] ?? 0,
  );
  return Math.max(
    0,
    levels[hop] - recentLevel * RIPPLE_TOLERANCE - NOISE_FLOOR,
  );
}

/** How much louder each hop is than the 30 ms before it, summed over the bands and smoothed over three hops. */
export function* computeOnsets({
  low,
  middle,
  high,
}: BandLevels): Generator<void, Float32Array> {
  const onsets = new Float32Array(low.length);
  for (let hop = 0; hop < onsets.length; hop++) {
    const rise =
      getLevelRise(low, hop) +
      getLevelRise(middle, hop) +
      getLevelRise(high, hop);
    // A typed array ignores a write outside its bounds.
    onsets[hop - 1] += rise / 2;
    onsets[hop] += rise;
    onsets[hop + 1] += rise / 2;
    yield;
  }
  return onsets;
}
