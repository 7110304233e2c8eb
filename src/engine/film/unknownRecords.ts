import {ASSET_TYPES, KEYFRAME_PROPERTIES, LANE_KINDS} from './constants';
import type {Project} from './model';
import {
  hasNewerVersion,
  indexPayloadSchemasByLaneId,
  listRawRecords,
  type RawObject,
} from './rawDocument';
import {RECORD_LIST_NAMES, RECORD_SCHEMAS, type RecordListName} from './schema';

interface SeparatedDocument {
  readableJson: RawObject;
  unknownRecords: NonNullable<Project['unknownRecords']>;
}

function isUnknownValue(
  value: unknown,
  knownValues: readonly string[],
): boolean {
  return typeof value === 'string' && !knownValues.includes(value);
}

/**
 * Takes out the records to which this version's rules need not apply: those of unknown
 * kinds, and in a newer format any invalid one. Returns null when there are none.
 */
export function separateUnknownRecords(
  json: RawObject,
): SeparatedDocument | null {
  const isNewer = hasNewerVersion(json);
  const payloadSchemas = indexPayloadSchemasByLaneId(json);
  const separatedIds: Partial<Record<RecordListName, Set<unknown>>> = {};
  const isSeparated = (listName: RecordListName, id: unknown): boolean =>
    separatedIds[listName]?.has(id) ?? false;

  function isUnknownRecord(
    listName: RecordListName,
    record: RawObject,
  ): boolean {
    const isInvalid = (): boolean =>
      !RECORD_SCHEMAS[listName].safeParse(record).success;
    if (isNewer && isInvalid()) {
      return true;
    }
    switch (listName) {
      case 'assets':
        return isUnknownValue(record.type, ASSET_TYPES) && isInvalid();
      case 'lanes':
        return isUnknownValue(record.kind, LANE_KINDS);
      case 'clips':
        return (
          isSeparated('lanes', record.laneId) ||
          (isNewer &&
            payloadSchemas.get(record.laneId)?.safeParse(record.payload ?? {})
              .success === false)
        );
      case 'keyframes':
        return (
          isSeparated('clips', record.clipId) ||
          (isUnknownValue(record.property, KEYFRAME_PROPERTIES) && isInvalid())
        );
      case 'transitions':
        return (
          isSeparated('clips', record.leftClipId) ||
          isSeparated('clips', record.rightClipId)
        );
      case 'masks':
        return false;
    }
  }

  const separated: SeparatedDocument = {
    readableJson: {...json},
    unknownRecords: {},
  };
  for (const listName of RECORD_LIST_NAMES) {
    const records = listRawRecords(json, listName).filter(record =>
      isUnknownRecord(listName, record),
    );
    if (records.length > 0) {
      const recordSet = new Set<unknown>(records);
      separatedIds[listName] = new Set(records.map(record => record.id));
      separated.unknownRecords[listName] = records;
      separated.readableJson[listName] = (json[listName] as unknown[]).filter(
        record => !recordSet.has(record),
      );
    }
  }
  return Object.keys(separatedIds).length > 0 ? separated : null;
}
