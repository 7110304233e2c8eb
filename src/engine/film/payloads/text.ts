import {z} from 'zod';
import {colorSchema, createOpenEnumSchema} from '@/engine/film/fieldSchemas';

export type RevealUnit = 'none' | 'letter' | 'word' | 'line';

export const textPropsSchema = z.object({
  text: z.string(),
  fontFamily: z.string(),
  sizePt: z.number().positive(),
  colors: z.array(colorSchema),
  presetId: z.string().nullable(),
  revealUnit: createOpenEnumSchema<RevealUnit>(),
  staggerMs: z.number().nonnegative(),
});

export type TextProps = z.infer<typeof textPropsSchema>;
