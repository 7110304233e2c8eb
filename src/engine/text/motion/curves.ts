import {lerp} from '@/utils/math';

type EasingFunction = (progress: number) => number;
/** `cycle` is the time in periods. */
type WaveFunction = (cycle: number, seed: number) => number;

export const FULL_TURN = 2 * Math.PI;

/** A repeatable value in [-1, 1) for a pair of integers. */
export function getSignedRandom(seed: number, index: number): number {
  let hash = Math.imul(seed + 1, 0x9e3779b1) ^ Math.imul(index + 1, 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 16), 0x7feb352d);
  hash = Math.imul(hash ^ (hash >>> 15), 0x846ca68b);
  return (hash ^ (hash >>> 16)) / 0x80000000;
}

function easeInExponential(progress: number): number {
  return (2 ** (9 * progress) - 1) / 511;
}

function easeInBack(progress: number): number {
  return progress * progress * (3 * progress - 2);
}

function mirrorEasing(easeIn: EasingFunction): EasingFunction {
  return progress =>
    progress < 0.5
      ? easeIn(2 * progress) / 2
      : 1 - easeIn(2 - 2 * progress) / 2;
}

/** A damped oscillation whose envelope reaches 0 at progress 1. */
function createSpring(cycleCount: number, damping: number): EasingFunction {
  return progress =>
    1 -
    Math.exp(-damping * progress) *
      (1 - progress) *
      Math.cos(FULL_TURN * cycleCount * progress);
}

/** A free fall and two rebounds. */
function easeOutBounce(progress: number): number {
  if (progress < 0.46) {
    return (progress / 0.46) ** 2;
  }
  return progress < 0.82
    ? 1 - 4 * (progress - 0.46) * (0.82 - progress)
    : 1 - 4 * (progress - 0.82) * (1 - progress);
}

export const EASINGS = {
  linear: progress => progress,
  in: progress => progress * progress * progress,
  out: progress => 1 - (1 - progress) ** 3,
  smooth: progress => progress * progress * (3 - 2 * progress),
  expoIn: easeInExponential,
  expo: progress => 1 - easeInExponential(1 - progress),
  snap: mirrorEasing(progress => progress ** 4),
  backIn: easeInBack,
  back: progress => 1 - easeInBack(1 - progress),
  spring: createSpring(1.5, 4.2),
  elastic: createSpring(3, 3.6),
  bounce: easeOutBounce,
} satisfies Record<string, EasingFunction>;

function getFraction(cycle: number): number {
  return cycle - Math.floor(cycle);
}

/** Bursts in about one period of seven, at the same times on every channel. */
function getGlitch(cycle: number, seed: number): number {
  return getSignedRandom(0, Math.floor(cycle)) > 0.72
    ? getSignedRandom(seed, Math.floor(cycle * 2))
    : 0;
}

export const WAVES = {
  sine: cycle => Math.sin(FULL_TURN * cycle),
  pulse: cycle => Math.max(0, Math.sin(FULL_TURN * cycle)) ** 4,
  beat: cycle => (1 - getFraction(cycle)) ** 4,
  blink: cycle => (getFraction(cycle) < 0.5 ? 0 : 1),
  ramp: getFraction,
  jitter: (cycle, seed) => getSignedRandom(seed, Math.floor(cycle)),
  noise: (cycle, seed) =>
    lerp(
      getSignedRandom(seed, Math.floor(cycle)),
      getSignedRandom(seed, Math.floor(cycle) + 1),
      EASINGS.smooth(getFraction(cycle)),
    ),
  glitch: getGlitch,
  flicker: (cycle, seed) => Math.abs(getGlitch(cycle, seed)),
} satisfies Record<string, WaveFunction>;

export const EASING_NAMES = Object.keys(EASINGS) as (keyof typeof EASINGS)[];
export const WAVE_NAMES = Object.keys(WAVES) as (keyof typeof WAVES)[];
