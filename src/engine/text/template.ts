import {z} from 'zod';
import {motionSchema} from './motion/motionSchema';

// docs/presets.md is the reference. Lengths are in em and angles in degrees.

/** A colour slot's name or a hex colour, optionally followed by `/opacity`. */
const colorReferenceSchema = z.string();
const colorListSchema = z
  .preprocess(value => [value].flat(), z.array(colorReferenceSchema))
  .default([]);
const pairSchema = z.tuple([z.number(), z.number()]);
/** Fractions of the subject's box, and a depth. */
const pivotSchema = z.array(z.number()).min(2).max(3).default([0.5, 0.5]);
const roleSchema = z.enum(['title', 'subtitle']);

const gradientSchema = z.strictObject({
  colors: z.array(colorReferenceSchema).min(2),
  stops: z.array(z.number()).optional(),
  angle: z.number().default(90),
  /** Repeats at this length, instead of spanning the line or shape. */
  period: z.number().positive().optional(),
  scrollMs: z.number().optional(),
});

const sweepSchema = z.strictObject({
  width: z.number().positive().default(0.8),
  angle: z.number().default(20),
  ms: z.number().positive().default(1000),
  delayMs: z.number().default(700),
  everyMs: z.number().positive().default(2400),
});

const paintFields = {
  color: colorListSchema,
  gradient: gradientSchema.optional(),
  /** The line width; 0 fills. */
  stroke: z.number().nonnegative().default(0),
  role: roleSchema.optional(),
};

/** One drawing of the letters. */
export const passSchema = motionSchema.extend({
  ...paintFields,
  sweep: sweepSchema.optional(),
  copies: z.union([z.int().positive(), z.literal('solid')]).default(1),
  fade: z.number().default(0),
  shade: z.number().default(0),
  lagMs: z.number().nonnegative().default(0),
});

const shapeSchema = motionSchema.extend({
  ...paintFields,
  figure: z
    .enum([
      'rect',
      'ellipse',
      'flare',
      'brackets',
      'diamond',
      'pointer',
      'ribbon',
      'burst',
      'sparkle',
      'rays',
      'cross',
      'grid',
      'torn',
      'loop',
      'scribble',
      'swoosh',
      'wave',
    ])
    .default('rect'),
  per: z
    .enum(['text', 'line', 'word', 'lastWord', 'piece', 'current'])
    .default('text'),
  side: z
    .enum(['around', 'circle', 'top', 'bottom', 'middle', 'left', 'right'])
    .default('around'),
  pad: pairSchema.default([0, 0]),
  size: z.number().positive().default(0.04),
  length: z.number().positive().optional(),
  at: z.array(pairSchema).optional(),
  radius: z.number().nonnegative().default(0),
  /** The dash, the gap and an optional offset. */
  dash: z.array(z.number()).min(2).max(3).optional(),
  pivot: pivotSchema,
  cue: z.enum(['first', 'last']).default('first'),
  front: z.boolean().default(false),
});

const subtitleSchema = z.strictObject({
  line: z.enum(['first', 'last']).default('last'),
  scale: z.number().positive().default(0.35),
  fontFamily: z.string().optional(),
  color: colorReferenceSchema.optional(),
  tracking: z.number().default(0),
  uppercase: z.boolean().default(false),
  gap: z.number().default(0.3),
});

const layoutSchema = z.strictObject({
  /** The largest share of the frame's width and height that the words take at the preset's size. */
  fit: pairSchema.default([0.8, 0.6]),
  /** Margins from the frame's left and bottom edges, as fractions of it; null centres. */
  anchor: z
    .tuple([z.number().nullable(), z.number().nullable()])
    .default([null, null]),
  /** Measures `fit` against the frame's central square. */
  square: z.boolean().default(false),
  stack: z.boolean().default(false),
  justify: z.boolean().default(false),
  indent: z.number().nonnegative().default(0),
  cell: z.number().nonnegative().default(0),
  arc: z.number().default(0),
  subtitle: subtitleSchema.optional(),
});

const pieceSchema = motionSchema.extend({
  by: z.enum(['letter', 'word', 'line']).optional(),
  pivot: pivotSchema,
  pivotOn: z.enum(['piece', 'text']).default('piece'),
  mask: z.enum(['piece', 'line']).optional(),
  bands: z
    .strictObject({
      rows: z.int().positive().default(1),
      columns: z.int().positive().default(1),
      stepMs: z.number().nonnegative().default(0),
    })
    .prefault({}),
  showsPending: z.boolean().default(false),
});

export const templateSchema = z.strictObject({
  layout: layoutSchema.prefault({}),
  text: motionSchema.extend({pivot: pivotSchema}).prefault({}),
  piece: pieceSchema.prefault({}),
  under: z.array(passSchema).default([]),
  face: passSchema.prefault({}),
  over: z.array(passSchema).default([]),
  shapes: z.array(shapeSchema).default([]),
  tint: colorReferenceSchema.default('#FFFFFF'),
  scrambleCharacters: z
    .string()
    .min(1)
    .default('ABCDEFGHKLNPRSTUXYZ023456789#%&'),
});

export type Template = z.infer<typeof templateSchema>;
export type PassTemplate = z.infer<typeof passSchema>;
export type ShapeTemplate = z.infer<typeof shapeSchema>;
export type GradientTemplate = z.infer<typeof gradientSchema>;
export type SweepTemplate = z.infer<typeof sweepSchema>;
export type LineRole = z.infer<typeof roleSchema>;
