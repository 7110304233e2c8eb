import type {Clip, Project} from './model';
import {toStoredClip, toStoredFields, toStoredKeyframe} from './records';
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

function serializeWithoutClips(project: Project): string {
  const {fps} = project;
  return JSON.stringify(
    toStoredFields({
      ...project,
      ...getStoredFrameFields(project),
      unknownAspect: undefined,
      durationMs: framesToStoredMs(getFilmFrameCount(project), fps),
      assets: project.assets.map(toStoredFields),
      masks: project.masks.map(toStoredFields),
      lanes: project.lanes.map((lane, order) =>
        toStoredFields({
          ...lane,
          order,
          clips: undefined,
          transitions: undefined,
        }),
      ),
      transitions: project.lanes.flatMap(lane =>
        lane.transitions.map(({frameCount, ...fields}) =>
          toStoredFields({
            ...fields,
            laneId: lane.id,
            durationMs: framesToStoredMs(frameCount, fps),
          }),
        ),
      ),
    }),
  );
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
  const clips = project.lanes.flatMap(lane =>
    lane.clips.map(clip => serializeClip(clip, lane.id, project.fps)),
  );
  const clipsJson = clips.map(clip => clip.clipJson).join(',');
  const keyframesJson = clips
    .map(clip => clip.keyframesJson)
    .filter(Boolean)
    .join(',');
  const unclosedObject = serializeWithoutClips(project).slice(0, -1);
  return `${unclosedObject},"clips":[${clipsJson}],"keyframes":[${keyframesJson}]}`;
}
