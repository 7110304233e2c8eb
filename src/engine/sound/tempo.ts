import {HOP_MS} from './LevelMeter';

/** Beat periods in hops: 185 to 62 BPM. */
export const MIN_PERIOD = 60_000 / 185 / HOP_MS;
export const MAX_PERIOD = 60_000 / 62 / HOP_MS;

const PREFERRED_PERIOD = 60_000 / 115 / HOP_MS;
const PERIOD_STEP = 0.0625;
/** A beat also repeats after two, four and eight periods, which a syncopation does not. */
const PERIOD_MULTIPLES = [1, 2, 4, 8];
/** The tempo is read from at most a minute in the middle of the sound. */
const MAX_WINDOW_HOP_COUNT = 6000;
/** Below this autocorrelation the onsets have no pulse. */
const MIN_PERIODICITY = 0.12;

function* autocorrelate(
  values: Float32Array,
  maxLag: number,
): Generator<void, Float32Array> {
  const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
  const centered = values.map(value => value - mean);
  const correlations = new Float32Array(maxLag + 1);
  for (let lag = 0; lag <= maxLag; lag++) {
    let sum = 0;
    for (let index = lag, count = centered.length; index < count; index++) {
      sum += centered[index] * centered[index - lag];
    }
    correlations[lag] = sum;
    yield;
  }
  const variance = correlations[0] || 1;
  return correlations.map(sum => sum / variance);
}

/** The period of the pulse in hops, possibly an octave off; null for a sound with none. */
export function* estimatePeriod(
  onsets: Float32Array,
): Generator<void, number | null> {
  const firstHop = Math.max(0, (onsets.length - MAX_WINDOW_HOP_COUNT) >> 1);
  const maxLag = Math.ceil(MAX_PERIOD * Math.max(...PERIOD_MULTIPLES));
  const correlations = yield* autocorrelate(
    onsets.subarray(firstHop, firstHop + MAX_WINDOW_HOP_COUNT),
    maxLag,
  );
  let bestPeriod: number | null = null;
  let bestScore = 0;
  for (let period = MIN_PERIOD; period <= MAX_PERIOD; period += PERIOD_STEP) {
    const periodicity =
      PERIOD_MULTIPLES.reduce(
        (sum, multiple) => sum + correlations[Math.round(period * multiple)],
        0,
      ) / PERIOD_MULTIPLES.length;
    const score =
      periodicity * Math.exp(-0.2 * Math.log2(period / PREFERRED_PERIOD) ** 2);
    if (periodicity >= MIN_PERIODICITY && score > bestScore) {
      bestPeriod = period;
      bestScore = score;
    }
  }
  return bestPeriod;
}
