import type {z} from 'zod';
import {memoizeByIdentity} from '@/utils/memoizeByIdentity';
import {DEFAULT_CLIP_MS, FORMAT_VERSION} from './constants';
import {
  PAYLOAD_SCHEMAS,
  RECORD_LIST_NAMES,
  RECORD_SCHEMAS,
  cropSchema,
  gradeSchema,
  projectFieldsSchema,
  type RecordListName,
} from './schema';

// A project.json that has been parsed, but not yet validated.

export type RawObject = Record<string, unknown>;

export function isRawObject(value: unknown): value is RawObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function hasNewerVersion({formatVersion}: RawObject): boolean {
  return typeof formatVersion === 'number' && formatVersion > FORMAT_VERSION;
}

export function listRawRecords(
  json: RawObject,
  listName: RecordListName,
): RawObject[] {
  const list = json[listName];
  return Array.isArray(list) ? list.filter(isRawObject) : [];
}

export function indexPayloadSchemasByLaneId(
  json: RawObject,
): Map<unknown, z.ZodObject | undefined> {
  return new Map(
    listRawRecords(json, 'lanes').map(({id, kind}) => [
      id,
      typeof kind === 'string' ? PAYLOAD_SCHEMAS.get(kind) : undefined,
    ]),
  );
}

const listNonNullableKeys = memoizeByIdentity(({shape}: z.ZodObject) =>
  Object.keys(shape).filter(key => !shape[key].safeParse(null).success),
);

function deleteNullFields(record: unknown, schema?: z.ZodObject): void {
  if (schema && isRawObject(record)) {
    for (const key of listNonNullableKeys(schema)) {
      if (record[key] === null) {
        delete record[key];
      }
    }
  }
}

/** In place, makes a null in a known field an omission, and gives each `followsFilm` clip a provisional length. */
export function normalizeDocument(json: RawObject): void {
  deleteNullFields(json, projectFieldsSchema);
  for (const listName of RECORD_LIST_NAMES) {
    json[listName] ??= [];
    for (const record of listRawRecords(json, listName)) {
      deleteNullFields(record, RECORD_SCHEMAS[listName]);
    }
  }
  const payloadSchemas = indexPayloadSchemasByLaneId(json);
  for (const clip of listRawRecords(json, 'clips')) {
    deleteNullFields(clip.grade, gradeSchema);
    deleteNullFields(clip.crop, cropSchema);
    deleteNullFields(clip.payload, payloadSchemas.get(clip.laneId));
    if (clip.followsFilm === true) {
      clip.durationMs ||= DEFAULT_CLIP_MS;
    }
  }
}
