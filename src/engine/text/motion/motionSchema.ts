import {z} from 'zod';
import {EASING_NAMES, WAVE_NAMES} from './curves';
import {CHANNELS, NEUTRAL_POSE, type Channel} from './pose';

export interface ChannelCurve {
  channel: Channel;
  /** A channel whose neutral value is 1 combines by multiplication. */
  isFactor: boolean;
  /** Evenly spaced differences from the neutral value, starting with 0. */
  deltas: number[];
}

const channelValuesSchema = z.partialRecord(
  z.enum(CHANNELS),
  z.union([z.number(), z.array(z.number()).min(1)]),
);

function parseCurves(fields: unknown): ChannelCurve[] {
  const valuesByChannel = channelValuesSchema.parse(fields);
  return CHANNELS.flatMap(channel => {
    const values = valuesByChannel[channel];
    const neutral = NEUTRAL_POSE[channel];
    return values === undefined
      ? []
      : {
          channel,
          isFactor: neutral === 1,
          deltas: [0, ...[values].flat().map(value => value - neutral)],
        };
  });
}

const trackSchema = z
  .looseObject({
    /** The duration, or the period of a wave. */
    ms: z.number().positive().default(400),
    delayMs: z.number().nonnegative().default(0),
    ease: z.enum(EASING_NAMES).optional(),
    /** Quantises time into this many steps; 0 is continuous. */
    steps: z.int().nonnegative().default(0),
    wave: z.enum([...WAVE_NAMES, 'drift', 'current']).default('sine'),
    /** The wave's delay per piece, in periods. */
    phase: z.number().default(0),
    vary: z.enum(['alternate', 'rows', 'outward', 'random']).optional(),
  })
  .transform(({ms, delayMs, ease, steps, wave, phase, vary, ...channels}) => ({
    ms,
    delayMs,
    ease,
    steps,
    wave,
    phase,
    vary,
    curves: parseCurves(channels),
  }));

export type Track = z.infer<typeof trackSchema>;

const tracksSchema = z
  .preprocess(value => [value].flat(), z.array(trackSchema))
  .default([]);

/** The values of an `in` track are written toward the neutral value. */
function reverseTrack(track: Track): Track {
  return {
    ...track,
    curves: track.curves.map(curve => ({
      ...curve,
      deltas: [0, ...curve.deltas.slice(1).reverse()],
    })),
  };
}

export const motionSchema = z.strictObject({
  rest: tracksSchema,
  in: tracksSchema.transform(tracks => tracks.map(reverseTrack)),
  after: tracksSchema,
  hold: tracksSchema,
  out: tracksSchema,
});

export type Motion = z.infer<typeof motionSchema>;
