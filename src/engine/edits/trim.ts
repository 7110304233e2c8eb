import type {Clip, Lane, Project} from '@/engine/film/model';
import {findClip, type ClipLocation} from '@/engine/film/queries';
import {framesToMs, getEndFrame} from '@/engine/film/time';
import {clamp} from '@/utils/math';
import {findFootageSpan, setClipSpan, type ClipEdge} from './clipSpan';
import {detachClip, getYieldedFrameCount} from './transitions';
import {locateEditableClip, updateClip} from './update';

export function getEdgeFrame(clip: Clip, edge: ClipEdge): number {
  return edge === 'start' ? clip.startFrame : getEndFrame(clip);
}

/** Limits an edge by the neighbouring clip, the footage and a length of one frame. */
function clampEdgeFrame(
  project: Project,
  {clip, clipIndex, lane}: ClipLocation,
  edge: ClipEdge,
  frame: number,
): number {
  const footage = findFootageSpan(project, clip);
  const previous: Clip | undefined = lane.clips[clipIndex - 1];
  const next: Clip | undefined = lane.clips[clipIndex + 1];
  const [minFrame, maxFrame] =
    edge === 'start'
      ? [
          Math.max(
            previous ? getEndFrame(previous) : 0,
            footage?.startFrame ?? 0,
          ),
          getEndFrame(clip) - 1,
        ]
      : [
          clip.startFrame + 1,
          Math.min(next?.startFrame ?? Infinity, footage?.endFrame ?? Infinity),
        ];
  // A clip from a package may already exceed these limits.
  const currentFrame = getEdgeFrame(clip, edge);
  return clamp(
    frame,
    Math.min(minFrame, currentFrame),
    Math.max(maxFrame, currentFrame),
  );
}

/** Fits a text's in and out phases to its span from cut to cut, which includes its share of a transition. */
function refitText(clip: Clip, lane: Lane, fps: number): Clip {
  const headFrames = getYieldedFrameCount(lane, clip.id, 'start');
  const tailFrames = getYieldedFrameCount(lane, clip.id, 'end');
  const totalFrames = headFrames + clip.frameCount + tailFrames;
  return {
    ...clip,
    sourceInMs: framesToMs(headFrames, fps) * clip.speed,
    contentDurationMs:
      tailFrames > 0 ? framesToMs(totalFrames, fps) * clip.speed : null,
  };
}

/** Moves one edge as far toward `frame` as it can go. A transition at that edge is removed. */
export function trimClip(
  project: Project,
  clipId: string,
  edge: ClipEdge,
  frame: number,
): Project {
  const original = findClip(project, clipId);
  const detached = detachClip(project, clipId, [edge]);
  const location = locateEditableClip(detached, clipId);
  if (!original || !location || getEdgeFrame(original, edge) === frame) {
    return project;
  }
  const {clip, lane} = location;
  const edgeFrame = clampEdgeFrame(detached, location, edge, frame);
  if (edgeFrame === getEdgeFrame(clip, edge)) {
    return project;
  }
  const trimmed =
    edge === 'start'
      ? setClipSpan(clip, edgeFrame, getEndFrame(clip), project.fps)
      : setClipSpan(clip, clip.startFrame, edgeFrame, project.fps);
  return updateClip(detached, clipId, () =>
    clip.kind === 'text'
      ? refitText(trimmed, lane, project.fps)
      : {...trimmed, sourceInMs: Math.max(0, trimmed.sourceInMs)},
  );
}
