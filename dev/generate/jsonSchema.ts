import {z} from 'zod';
import {PAYLOAD_SCHEMAS, documentSchema} from '@/engine/film/schema';

function convertSchema(schema: z.ZodType): object {
  return {...z.toJSONSchema(schema, {io: 'input'}), $schema: undefined};
}

/** The JSON Schema of project.json, with each lane kind's payload under `$defs`. */
export function createJsonSchema(): object {
  return {
    ...convertSchema(documentSchema),
    $schema: 'https://json-schema.org/draft/2020-12/schema',
    title: 'Kinoply project.json',
    $defs: Object.fromEntries(
      [...PAYLOAD_SCHEMAS].map(([kind, schema]) => [
        `${kind}Payload`,
        convertSchema(schema),
      ]),
    ),
  };
}
