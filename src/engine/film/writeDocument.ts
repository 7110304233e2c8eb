import type {Clip, HasUnknownFields, Project} from './model';
import {toStoredClip, toStoredFields, toStoredKeyframe} from './records';
import {RECORD_LIST_NAMES, type RecordListName} from './schema';
import {framesToStoredMs, getFilmFrameCount} from './time';
import {getStoredFrameFields} from './unknownAspect';

interface SerializedClip {
  laneId: string;
  fps: number;
  clipJson: string;
  /** Comma-separated records; empty for a clip with no keyframes. */
  keyframesJson: string;
}

/** An autosave serializes only the clips that changed since the last one. */
const serializedClips = new WeakMap<Clip, SerializedClip>();

function serializeClip(
  clip: Clip,
  laneId: string,
  fps: number,
): SerializedClip {
  const cached = serializedClips.get(clip);
  if (cached?.laneId === laneId && cached.fps === fps) {
    return cached;
  }
  const serialized = {
    laneId,
    fps,
    clipJson: JSON.stringify(toStoredClip(clip, laneId, fps)),
    keyframesJson: clip.keyframes
      .map(keyframe => JSON.stringify(toStoredKeyframe(keyframe, clip.id, fps)))
      .join(','),
  };
  serializedClips.set(clip, serialized);
  return serialized;
}

function serializeRecord<Fields extends HasUnknownFields>(
  fields: Fields,
): string {
  return JSON.stringify(toStoredFields(fields));
}

/** The JSON of each record, by list. An entry may hold several records, or none. */
function serializeRecordLists(
  project: Project,
): Record<RecordListName, string[]> {
  const {id: projectId, fps, lanes} = project;
  const clips = lanes.flatMap(lane =>
    lane.clips.map(clip => serializeClip(clip, lane.id, fps)),
  );
  return {
    assets: project.assets.map(asset => serializeRecord({...asset, projectId})),
    lanes: lanes.map((lane, order) =>
      serializeRecord({
        ...lane,
        projectId,
        order,
        clips: undefined,
        transitions: undefined,
      }),
    ),
    clips: clips.map(clip => clip.clipJson),
    keyframes: clips.map(clip => clip.keyframesJson),
    masks: project.masks.map(serializeRecord),
    transitions: lanes.flatMap(lane =>
      lane.transitions.map(({frameCount, ...fields}) =>
        serializeRecord({
          ...fields,
          laneId: lane.id,
          durationMs: framesToStoredMs(frameCount, fps),
        }),
      ),
    ),
  };
}

/** Serializes clip by clip, so that a later `writeDocument` has little left to do. */
export function* precomputeDocument(
  project: Project,
): Generator<unknown, void> {
  for (const lane of project.lanes) {
    for (const clip of lane.clips) {
      yield serializeClip(clip, lane.id, project.fps);
    }
  }
}

/** Returns the text of the film's project.json. */
export function writeDocument(project: Project): string {
  const projectJson = serializeRecord({
    ...project,
    ...getStoredFrameFields(project),
    durationMs: framesToStoredMs(getFilmFrameCount(project), project.fps),
    unknownAspect: undefined,
    unknownRecords: undefined,
    assets: undefined,
    lanes: undefined,
    masks: undefined,
  });
  const knownRecords = serializeRecordLists(project);
  const lists = RECORD_LIST_NAMES.map(listName => {
    const unknownRecords = project.unknownRecords?.[listName] ?? [];
    const records = knownRecords[listName]
      .filter(Boolean)
      .concat(unknownRecords.map(record => JSON.stringify(record)));
    return `"${listName}":[${records.join(',')}]`;
  });
  return `${projectJson.slice(0, -1)},${lists.join(',')}}`;
}
