import {DEFAULT_CAMERA_PROPS, locateCamera} from '@/engine/camera/cameraProps';
import {getRestDistance} from '@/engine/camera/lens';
import {getTrack} from '@/engine/film/animation';
import {DEFAULT_CLIP_MS} from '@/engine/film/constants';
import {createClip} from '@/engine/film/defaults';
import type {Project} from '@/engine/film/model';
import type {ShapeKind} from '@/engine/film/payloads/shape';
import {roundToFrame} from '@/engine/film/time';
import {getDefaultShapeProps} from '@/engine/shapes/shapeProps';
import {createFollowingClip, insertClipOnNewLane} from './insert';

export function insertShape(
  project: Project,
  clipId: string,
  shape: ShapeKind,
  startFrame: number,
): Project {
  const frameCount = roundToFrame(DEFAULT_CLIP_MS, project.fps);
  const payload = {...getDefaultShapeProps(shape), shape};
  return insertClipOnNewLane(
    project,
    createClip({id: clipId, kind: 'shape', startFrame, frameCount, payload}),
  );
}

/** Adds an adjustment layer on top of all lanes. */
export function insertAdjustment(project: Project, clipId: string): Project {
  return insertClipOnNewLane(
    project,
    createFollowingClip(project, {id: clipId, kind: 'adjustment'}),
    project.lanes.length,
  );
}

/** Adds a camera at rest, unless the film has one. */
export function ensureCamera(project: Project, clipId: string): Project {
  if (locateCamera(project)) {
    return project;
  }
  // Following a layer that already has a depth would blur the plane z = 0.
  const hasDepth = project.lanes.some(lane =>
    lane.clips.some(clip => clip.z !== 0 || getTrack(clip, 'posZ').length > 0),
  );
  const payload = {
    ...DEFAULT_CAMERA_PROPS,
    focusFollow: !hasDepth,
    focusDistance: getRestDistance(
      project.aspect,
      DEFAULT_CAMERA_PROPS.focalMm,
    ),
  };
  return insertClipOnNewLane(
    project,
    createFollowingClip(project, {id: clipId, kind: 'camera', payload}),
  );
}
