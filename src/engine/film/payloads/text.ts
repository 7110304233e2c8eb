import {z} from 'zod';
import {colorSchema, createOpenEnumSchema} from '@/engine/film/fieldSchemas';

export type RevealUnit = 'none' | 'letter' | 'word' | 'line';
export type TextAlignment = 'left' | 'center' | 'right';

/** Fields that end in `Em` are multiples of the font size. */
export const textPropsSchema = z.object({
  text: z.string(),
  fontFamily: z.string(),
  sizePt: z.number().positive(),
  /** One per colour slot of the preset. The first is the colour of the words. */
  colors: z.array(colorSchema),
  presetId: z.string().nullable(),
  revealUnit: createOpenEnumSchema<RevealUnit>(),
  staggerMs: z.number().nonnegative(),
  align: createOpenEnumSchema<TextAlignment>(),
  uppercase: z.boolean(),
  trackingEm: z.number(),
  lineHeightEm: z.number().positive(),
  outlineEm: z.number().nonnegative(),
  outlineColor: colorSchema,
  shadowOpacity: z.number().min(0).max(1),
  shadowBlurEm: z.number().nonnegative(),
  shadowOffsetEm: z.number(),
  shadowColor: colorSchema,
});

export type TextProps = z.infer<typeof textPropsSchema>;
