import type {z} from 'zod';
import {UserError} from '@/utils/UserError';
import {LIMITS} from './constants';
import {syncFollowingClips} from './followingClips';
import type {Clip, Lane, Project} from './model';
import {
  hasNewerVersion,
  isRawObject,
  normalizeDocument,
  type RawObject,
} from './rawDocument';
import {
  closeRoundingGaps,
  toModelClip,
  toModelFields,
  toModelKeyframe,
} from './records';
import {
  PAYLOAD_SCHEMAS,
  RECORD_LIST_NAMES,
  assetSchema,
  documentSchema,
  laneSchema,
  maskSchema,
  projectFieldsSchema,
  transitionSchema,
  type ProjectDocument,
} from './schema';
import {storedMsToFrames} from './time';
import {resolveAspect} from './unknownAspect';
import {separateUnknownRecords} from './unknownRecords';
import {TOO_MANY_CLIPS, findViolation} from './validation';

export const UNOPENABLE_FILM = "This film can't be opened.";
export const NEWER_VERSION = 'Made with a newer version';

export function createOpenError(cause: string): UserError {
  return new UserError(UNOPENABLE_FILM, cause);
}

/** Parses and validates the text of a project.json. Throws a `UserError` that names the cause. */
export function readDocument(text: string): Project {
  const json = parseJson(text);
  if (!isRawObject(json)) {
    throw createOpenError('Its project.json does not describe a film.');
  }
  checkSizeLimits(json);
  normalizeDocument(json);
  try {
    return readKnownRecords(json);
  } catch (error) {
    throw hasNewerVersion(json) && error instanceof UserError
      ? new UserError(
          NEWER_VERSION,
          `Update Kinoply to open this film. ${error.detail}`,
        )
      : error;
  }
}

/** Reads the whole document, or else the part of it that this version knows. */
function readKnownRecords(json: RawObject): Project {
  try {
    return toProject(json);
  } catch (error) {
    const separated = separateUnknownRecords(json);
    if (!separated) {
      throw error;
    }
    const {readableJson, unknownRecords} = separated;
    return {...toProject(readableJson), unknownRecords};
  }
}

function toProject(json: RawObject): Project {
  const stored = parseWithSchema(documentSchema, json, 'project.json');
  checkReferences(stored);
  const project = nestRecords(stored);
  const violation = findViolation(project);
  if (violation) {
    throw createOpenError(violation);
  }
  return syncFollowingClips(project);
}

function parseJson(text: string): unknown {
  try {
    // `trim` also removes a byte-order mark.
    return JSON.parse(text.trim());
  } catch {
    throw createOpenError('Its project.json is not valid JSON in UTF-8.');
  }
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  return (
    maxDepth === 0 ||
    Object.values(value).some(child => exceedsDepth(child, maxDepth - 1))
  );
}

function checkSizeLimits(json: RawObject): void {
  const {clips} = json;
  if (Array.isArray(clips) && clips.length > LIMITS.clipCount) {
    throw createOpenError(TOO_MANY_CLIPS);
  }
  if (exceedsDepth(json, LIMITS.documentDepth)) {
    throw createOpenError(
      `Its project.json is nested more than ${LIMITS.documentDepth} levels deep.`,
    );
  }
}

function parseWithSchema<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  location: string,
): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    const {path, message} = result.error.issues[0];
    throw createOpenError(
      `In ${location}, ${path.join('.') || 'the content'} is wrong (${message}).`,
    );
  }
  return result.data;
}

function checkReferences(stored: ProjectDocument): void {
  for (const listName of RECORD_LIST_NAMES) {
    const ids = new Set(stored[listName].map(record => record.id));
    if (ids.size < stored[listName].length) {
      throw createOpenError(`Two of its ${listName} have the same id.`);
    }
  }
  const laneIds = new Set(stored.lanes.map(lane => lane.id));
  const clipIds = new Set(stored.clips.map(clip => clip.id));
  const orphanClip = stored.clips.find(clip => !laneIds.has(clip.laneId));
  if (orphanClip) {
    throw createOpenError(
      `Clip "${orphanClip.id}" is on a lane that does not exist.`,
    );
  }
  const orphanKeyframe = stored.keyframes.find(
    keyframe => !clipIds.has(keyframe.clipId),
  );
  if (orphanKeyframe) {
    throw createOpenError(
      `Keyframe "${orphanKeyframe.id}" belongs to a clip that does not exist.`,
    );
  }
  const orphanTransition = stored.transitions.find(
    transition => !clipIds.has(transition.leftClipId),
  );
  if (orphanTransition) {
    throw createOpenError(
      `Transition "${orphanTransition.id}" follows a clip that does not exist.`,
    );
  }
}

function groupRecords<Item>(
  records: Item[],
  getKey: (record: Item) => string,
): (key: string) => Item[] {
  const groups = new Map<string, Item[]>();
  for (const record of records) {
    const group = groups.get(getKey(record)) ?? [];
    group.push(record);
    groups.set(getKey(record), group);
  }
  return key => groups.get(key) ?? [];
}

function nestRecords(stored: ProjectDocument): Project {
  const {fps} = stored;
  const getLaneClips = groupRecords(stored.clips, clip => clip.laneId);
  const getClipKeyframes = groupRecords(
    stored.keyframes,
    keyframe => keyframe.clipId,
  );
  const getOutgoingTransitions = groupRecords(
    stored.transitions,
    transition => transition.leftClipId,
  );

  function nestClip(
    record: ProjectDocument['clips'][number],
    kind: Lane['kind'],
  ): Clip {
    const payloadSchema = PAYLOAD_SCHEMAS.get(kind);
    if (payloadSchema && record.payload) {
      parseWithSchema(
        payloadSchema,
        record.payload,
        `the payload of clip "${record.id}"`,
      );
    }
    const keyframes = getClipKeyframes(record.id)
      .map(keyframe => toModelKeyframe(keyframe, fps))
      .sort((a, b) => a.frame - b.frame);
    return toModelClip(record, kind, keyframes, fps);
  }

  function nestLane(record: ProjectDocument['lanes'][number]): Lane {
    const clips = getLaneClips(record.id)
      .map(clip => nestClip(clip, record.kind))
      .sort((a, b) => a.startFrame - b.startFrame);
    const transitions = clips
      .flatMap(clip => getOutgoingTransitions(clip.id))
      .map(transition => ({
        ...toModelFields(transitionSchema, transition, [
          'laneId',
          'durationMs',
        ]),
        frameCount: storedMsToFrames(transition.durationMs, fps),
      }));
    return {
      ...toModelFields(laneSchema, record, ['order', 'projectId']),
      clips: closeRoundingGaps(clips, fps),
      transitions,
    };
  }

  return {
    ...toModelFields(projectFieldsSchema, stored, [
      'width',
      'height',
      'durationMs',
      ...RECORD_LIST_NAMES,
    ]),
    ...resolveAspect(stored),
    assets: stored.assets.map(asset =>
      toModelFields(assetSchema, asset, ['projectId']),
    ),
    masks: stored.masks.map(mask => toModelFields(maskSchema, mask)),
    lanes: [...stored.lanes].sort((a, b) => a.order - b.order).map(nestLane),
  };
}
