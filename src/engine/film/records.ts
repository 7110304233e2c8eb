import type {z} from 'zod';
import type {Clip, HasUnknownFields, Keyframe} from './model';
import {clipSchema, keyframeSchema} from './schema';
import {
  TIME_EPSILON_MS,
  floorToWholeMs,
  framesToMs,
  framesToStoredMs,
  getEndFrame,
  storedMsToFrames,
} from './time';

// Conversion of single records between the stored and the in-memory form.

/** Three stored times make a cut, and each moves up to ⅔ ms to reach a frame. */
const MAX_ROUNDING_GAP_MS = 2 + TIME_EPSILON_MS;

type StoredClip = z.infer<typeof clipSchema>;
type StoredKeyframe = z.infer<typeof keyframeSchema>;

/**
 * Moves the keys that `schema` does not list into `unknownFields`, where they
 * cannot collide with in-memory fields, and drops `omittedKeys`.
 */
export function toModelFields<
  Schema extends z.ZodObject,
  Omitted extends string = never,
>(
  schema: Schema,
  record: z.infer<Schema>,
  omittedKeys: readonly Omitted[] = [],
): Omit<z.infer<Schema>, NoInfer<Omitted>> & HasUnknownFields {
  const fields: Record<string, unknown> = {};
  const unknownEntries: [string, unknown][] = [];
  for (const key of Object.keys(record)) {
    if (omittedKeys.includes(key as Omitted)) {
      continue;
    }
    if (Object.hasOwn(schema.shape, key)) {
      fields[key] = record[key];
    } else {
      unknownEntries.push([key, record[key]]);
    }
  }
  if (unknownEntries.length > 0) {
    fields.unknownFields = Object.fromEntries(unknownEntries);
  }
  return fields as Omit<z.infer<Schema>, Omitted> & HasUnknownFields;
}

/** The inverse of `toModelFields`. Fields set to undefined are left out of the JSON. */
export function toStoredFields<Fields extends HasUnknownFields>(
  fields: Fields,
): object {
  return {...fields, unknownFields: undefined, ...fields.unknownFields};
}

export function toModelKeyframe(record: StoredKeyframe, fps: number): Keyframe {
  return {
    ...toModelFields(keyframeSchema, record, ['clipId', 'timeMs']),
    frame: storedMsToFrames(record.timeMs, fps),
  };
}

export function toStoredKeyframe(
  keyframe: Keyframe,
  clipId: string,
  fps: number,
): object {
  const {frame, ...fields} = keyframe;
  return toStoredFields({
    ...fields,
    clipId,
    timeMs: framesToStoredMs(frame, fps),
  });
}

export function toModelClip(
  record: StoredClip,
  kind: Clip['kind'],
  keyframes: Keyframe[],
  fps: number,
): Clip {
  const {sourceInMs, sourceInExactMs = sourceInMs} = record;
  return {
    ...toModelFields(clipSchema, record, [
      'laneId',
      'startMs',
      'durationMs',
      'sourceInExactMs',
    ]),
    kind,
    startFrame: storedMsToFrames(record.startMs, fps),
    frameCount: storedMsToFrames(record.durationMs, fps),
    // The two disagree after an edit by a program that knows only `sourceInMs`.
    sourceInMs:
      floorToWholeMs(sourceInExactMs) === sourceInMs
        ? sourceInExactMs
        : sourceInMs,
    payload: record.payload ?? {},
    keyframes,
  };
}

/** Extends each clip over a gap that only rounding opened, where a frame would be empty. `clips` are sorted. */
export function closeRoundingGaps(clips: readonly Clip[], fps: number): Clip[] {
  return clips.map((clip, index) => {
    const nextStartFrame = clips[index + 1]?.startFrame ?? Infinity;
    const gapMs = framesToMs(nextStartFrame - getEndFrame(clip), fps);
    return gapMs > TIME_EPSILON_MS && gapMs <= MAX_ROUNDING_GAP_MS
      ? {...clip, frameCount: nextStartFrame - clip.startFrame}
      : clip;
  });
}

export function toStoredClip(clip: Clip, laneId: string, fps: number): object {
  const {startFrame, frameCount, ...fields} = clip;
  return toStoredFields({
    ...fields,
    kind: undefined,
    keyframes: undefined,
    laneId,
    startMs: framesToStoredMs(startFrame, fps),
    durationMs: Math.max(1, framesToStoredMs(frameCount, fps)),
    sourceInMs: floorToWholeMs(clip.sourceInMs),
    sourceInExactMs: clip.sourceInMs,
  });
}
