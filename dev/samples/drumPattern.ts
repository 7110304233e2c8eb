import {CHANNEL_COUNT, SAMPLE_RATE} from '@/engine/sound/pcmFormat';
import {clamp} from '@/utils/math';

type Drum = 'kick' | 'snare' | 'hat';

/** One bar of sixteen steps per drum; `x` is a hit. */
export const DRUM_PATTERNS = {
  rock: {
    kick: 'x.......x.......',
    snare: '....x.......x...',
    hat: 'x.x.x.x.x.x.x.x.',
  },
  house: {
    kick: 'x...x...x...x...',
    snare: '....x.......x...',
    hat: '..x...x...x...x.',
  },
  funk: {
    kick: 'x.....x.x.......',
    snare: '....x.......x...',
    hat: 'xxxxxxxxxxxxxxxx',
  },
} satisfies Record<string, Record<Drum, string>>;

const HIT_SAMPLE_COUNT = SAMPLE_RATE / 4;

function synthesizeHit(drum: Drum): Float32Array {
  let seed = 1;
  return Float32Array.from({length: HIT_SAMPLE_COUNT}, (_, index) => {
    const time = index / SAMPLE_RATE;
    seed = (seed * 48_271) % 2_147_483_647;
    const noise = seed / 2 ** 30 - 1;
    switch (drum) {
      case 'kick':
        return (
          0.55 *
          Math.exp(-time * 18) *
          Math.sin(2 * Math.PI * (52 * time + 2.2 * (1 - Math.exp(-time * 40))))
        );
      case 'snare':
        return (
          Math.exp(-time * 26) *
          (0.3 * noise + 0.16 * Math.sin(2 * Math.PI * 190 * time))
        );
      case 'hat':
        return 0.09 * Math.exp(-time * 70) * noise;
    }
  });
}

const HITS = {
  kick: synthesizeHit('kick'),
  snare: synthesizeHit('snare'),
  hat: synthesizeHit('hat'),
};

/** Interleaved stereo drums whose first beat is at `offsetSeconds`. */
export function synthesizeDrums(
  pattern: Record<Drum, string>,
  bpm: number,
  seconds: number,
  offsetSeconds = 0,
): Int16Array {
  const mono = new Float32Array(Math.round(seconds * SAMPLE_RATE));
  const stepSeconds = 15 / bpm;
  for (let step = 0; offsetSeconds + step * stepSeconds < seconds; step++) {
    const firstSample = Math.round(
      (offsetSeconds + step * stepSeconds) * SAMPLE_RATE,
    );
    for (const drum of ['kick', 'snare', 'hat'] as const) {
      if (pattern[drum][step % 16] === 'x') {
        HITS[drum].forEach(
          (value, index) => (mono[firstSample + index] += value),
        );
      }
    }
  }
  const samples = new Int16Array(mono.length * CHANNEL_COUNT);
  for (let index = 0; index < samples.length; index++) {
    samples[index] = clamp(mono[index >> 1], -1, 1) * 32_767;
  }
  return samples;
}
