import {z} from 'zod';
import {colorSchema} from '@/engine/film/fieldSchemas';

export const overlayPropsSchema = z.object({
  overlayId: z.string(),
  color: colorSchema,
  /** From 0 to 100. */
  intensity: z.number(),
  /** A factor of the loop's speed. */
  tempo: z.number(),
  /** The pattern's scale, in percent. */
  size: z.number(),
});

export type OverlayProps = z.infer<typeof overlayPropsSchema>;
