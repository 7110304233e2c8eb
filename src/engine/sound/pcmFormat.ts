/** The one format of decoded sound: interleaved 16-bit stereo at 48 kHz. */
export const SAMPLE_RATE = 48_000;
export const CHANNEL_COUNT = 2;
/** The size of one sample of both channels. */
export const BYTES_PER_PCM_FRAME = 4;

/** A count of samples is per channel. */
export function msToSamples(timeMs: number): number {
  return Math.round((timeMs * SAMPLE_RATE) / 1000);
}
