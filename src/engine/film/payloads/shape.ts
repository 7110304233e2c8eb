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
});

export type ShapeProps = z.infer<typeof shapePropsSchema>;
