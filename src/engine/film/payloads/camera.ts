import {z} from 'zod';

export const cameraPropsSchema = z.object({
  focalMm: z.number().positive(),
  aperture: z.number().positive(),
  focusFollow: z.boolean(),
  focusDistance: z.number(),
  focusClipId: z.string().nullable(),
});

export type CameraProps = z.infer<typeof cameraPropsSchema>;
