import {z} from 'zod';
import {colorSchema, createOpenEnumSchema} from '@/engine/film/fieldSchemas';

export type ShapeKind = 'rectangle' | 'ellipse' | 'line' | 'star';

export const shapePropsSchema = z.object({
  shape: createOpenEnumSchema<ShapeKind>(),
  width: z.number().nonnegative(),
  height: z.number().nonnegative(),
  fill: colorSchema,
  stroke: colorSchema,
  strokeWidth: z.number().nonnegative(),
  cornerRadius: z.number().nonnegative(),
  /** A star's number of tips. */
  points: z.int().min(2).max(200),
  /** The radius of a star's notches over that of its tips. */
  innerRatio: z.number().min(0).max(1),
  /** A gradient runs from `fill` to `gradientColor`. */
  gradient: createOpenEnumSchema<'none' | 'linear' | 'radial'>(),
  gradientColor: colorSchema,
  gradientAngle: z.number(),
});

export type ShapeProps = z.infer<typeof shapePropsSchema>;
