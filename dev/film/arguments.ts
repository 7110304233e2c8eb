import {statSync} from 'node:fs';
import {parseArgs} from 'node:util';
import {z} from 'zod';

export interface FilmCommand {
  usage: string;
  run(args: string[]): Promise<void>;
}

export const numberSchema = z.coerce.number<string | undefined>();

/** Parses `--name value` options with `schema`, and checks the number of positional arguments. */
export function parseCommandLine<Schema extends z.ZodObject>(
  args: string[],
  schema: Schema,
  minPositionalCount: number,
  maxPositionalCount = minPositionalCount,
): {options: z.infer<Schema>; positionals: string[]} {
  const {values, positionals} = parseArgs({
    args,
    allowPositionals: true,
    options: Object.fromEntries(
      Object.keys(schema.shape).map(name => [name, {type: 'string'}]),
    ),
  });
  if (
    positionals.length < minPositionalCount ||
    positionals.length > maxPositionalCount
  ) {
    throw new Error(
      `Expected ${minPositionalCount} arguments, received ${positionals.length}. Run "film help" for usage.`,
    );
  }
  const result = schema.safeParse(values);
  if (!result.success) {
    const [{path, message}] = result.error.issues;
    throw new Error(`--${String(path[0])}: ${message}`);
  }
  return {options: result.data, positionals};
}

export function assertIsFile(filePath: string): void {
  if (!statSync(filePath, {throwIfNoEntry: false})?.isFile()) {
    throw new Error(`No such file: ${filePath}`);
  }
}
