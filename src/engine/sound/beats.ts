import {HOP_MS, type BandLevels} from './LevelMeter';
import {computeOnsets} from './onsets';
import {MAX_PERIOD, MIN_PERIOD, estimatePeriod} from './tempo';

/** How far one beat interval may stray from the period, and what straying costs against a strong onset. */
const MAX_INTERVAL_DEVIATION = 0.12;
const DEVIATION_PENALTY = 80;
/** Pulses weaker than this share of their neighbours are subdivisions, not beats. */
const MIN_BEAT_STRENGTH_RATIO = 0.3;
const MIN_BEAT_COUNT = 4;

/** By dynamic programming, the chain of hops about `period` apart that gathers the most onset strength. */
function* trackPulse(
  onsets: Float32Array,
  period: number,
): Generator<void, number[]> {
  const minInterval = Math.floor(period * (1 - MAX_INTERVAL_DEVIATION));
  const maxInterval = Math.ceil(period * (1 + MAX_INTERVAL_DEVIATION));
  const scores = new Float32Array(onsets.length);
  const previousHops = new Int32Array(onsets.length).fill(-1);
  let peakOnset = 0;
  let lastHop = 0;
  for (let hop = 0; hop < onsets.length; hop++) {
    peakOnset = Math.max(peakOnset, onsets[hop]);
    let bestScore = 0;
    for (
      let interval = minInterval;
      interval <= maxInterval && interval <= hop;
      interval++
    ) {
      const deviation = interval / period - 1;
      const score =
        scores[hop - interval] -
        DEVIATION_PENALTY * peakOnset * deviation * deviation;
      if (score > bestScore) {
        bestScore = score;
        previousHops[hop] = hop - interval;
      }
    }
    scores[hop] = bestScore + onsets[hop];
    lastHop = scores[hop] > scores[lastHop] ? hop : lastHop;
    yield;
  }
  const hops: number[] = [];
  for (let hop = lastHop; hop >= 0; hop = previousHops[hop]) {
    hops.push(hop);
  }
  return hops.reverse();
}

/** The median, so that an occasional syncopation does not count as a beat. */
function getMedianStrength(
  onsets: Float32Array,
  hops: readonly number[],
): number {
  const strengths = Float32Array.from(
    hops,
    hop => (onsets[hop - 1] ?? 0) + onsets[hop] + (onsets[hop + 1] ?? 0),
  );
  return strengths.sort()[strengths.length >> 1];
}

/** Halves a pulse whose every second beat is weak, and doubles one with strong onsets between its beats. */
function correctOctave(
  onsets: Float32Array,
  hops: number[],
  period: number,
): number[] {
  const [weakHops, strongHops] = [0, 1]
    .map(parity => hops.filter((_, index) => index % 2 === parity))
    .sort(
      (a, b) => getMedianStrength(onsets, a) - getMedianStrength(onsets, b),
    );
  const minStrength =
    getMedianStrength(onsets, strongHops) * MIN_BEAT_STRENGTH_RATIO;
  if (
    period * 2 <= MAX_PERIOD &&
    getMedianStrength(onsets, weakHops) < minStrength
  ) {
    return strongHops;
  }
  const midpoints = hops
    .slice(1)
    .map((hop, index) => Math.round((hop + hops[index]) / 2));
  const hasBeatsBetween =
    period / 2 >= MIN_PERIOD &&
    getMedianStrength(onsets, midpoints) >= minStrength;
  return hasBeatsBetween ? [...hops, ...midpoints].sort((a, b) => a - b) : hops;
}

/** The times of a sound's beats in ms; none for a sound with no steady pulse. Yields often. */
export function* findBeats(levels: BandLevels): Generator<void, number[]> {
  const onsets = yield* computeOnsets(levels);
  const period = yield* estimatePeriod(onsets);
  if (period === null) {
    return [];
  }
  const hops = yield* trackPulse(onsets, period);
  yield;
  return hops.length < MIN_BEAT_COUNT
    ? []
    : correctOctave(onsets, hops, period).map(hop => hop * HOP_MS);
}
