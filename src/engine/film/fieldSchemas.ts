import {z} from 'zod';

/** A known value, or a value from a newer version that is kept as it is. */
export type OpenEnum<Known extends string> = Known | (string & {});

export function createOpenEnumSchema<Known extends string>(): z.ZodType<
  OpenEnum<Known>,
  string
> {
  return z.string();
}

export const colorSchema = z
  .string()
  .regex(/^#[0-9a-fA-F]{6}([0-9a-fA-F]{2})?$/, 'expected #RRGGBB or #RRGGBBAA');

export const optionalIdSchema = z.string().nullable().default(null);
