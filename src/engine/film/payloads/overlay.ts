import {z} from 'zod';
import {colorSchema} from '@/engine/film/fieldSchemas';

export const overlayPropsSchema = z.object({
  overlayId: z.string(),
  color: colorSchema,
  intensity: z.number(),
  tempo: z.number(),
  size: z.number(),
});

export type OverlayProps = z.infer<typeof overlayPropsSchema>;
