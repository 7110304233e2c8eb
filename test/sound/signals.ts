export const SAMPLE_RATE = 48_000;

/** Interleaved stereo from `getValue(timeSeconds)`, which runs from -1 to 1. */
export function synthesizeSignal(seconds, getValue) {
  const samples = new Int16Array(Math.round(seconds * SAMPLE_RATE) * 2);
  for (let index = 0; index < samples.length; index += 2) {
    samples[index] = samples[index + 1] =
      getValue(index / 2 / SAMPLE_RATE) * 32_767;
  }
  return samples;
}

export function synthesizeTone(seconds, frequency, amplitude) {
  const {sin, PI} = Math;
  return synthesizeSignal(
    seconds,
    time => amplitude * sin(2 * PI * frequency * time),
  );
}
