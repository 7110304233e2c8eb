import {
  SUBJECT_KINDS,
  locateCamera,
  resolveCameraProps,
} from '@/engine/camera/cameraProps';
import {getRestDistance} from '@/engine/camera/lens';
import {evaluateProperty, getTrack} from '@/engine/film/animation';
import {getGroupKey} from '@/engine/film/clipGroups';
import {getFrameSize} from '@/engine/film/frameSize';
import {getMaskGraph} from '@/engine/film/maskGraph';
import type {Clip, Lane, Project} from '@/engine/film/model';
import {findAsset} from '@/engine/film/queries';
import {getCoverScale} from '@/engine/render/mediaPlacement';
import {UserError} from '@/utils/UserError';
import {setPropertyValue} from './keyframes';
import {mapProperty} from './mapProperty';
import {updateClip} from './update';

/** The properties that grow with distance when a layer keeps its apparent size and position. */
const PERSPECTIVE_PROPERTIES = ['scale', 'posX', 'posY'] as const;
/** The depth of the farthest spread lane, over the camera's rest distance. */
const SPREAD_DEPTH_RATIO = 0.5;
/** A full-frame picture is enlarged to this, so that the camera moves show no edge. */
const BACKDROP_OVERSCAN = 1.25;
const MIN_DISTANCE_PX = 100;

export function getCameraRestDistance(project: Project): number {
  return getRestDistance(
    project.aspect,
    resolveCameraProps(locateCamera(project)?.clip.payload ?? {}).focalMm,
  );
}

/** Sets a clip's depth at `filmFrame`, and rescales it so that it looks the same from the camera there. */
export function setDepthKeepingSize(
  project: Project,
  clipId: string,
  filmFrame: number,
  z: number,
): Project {
  const camera = locateCamera(project)?.clip;
  const dolly = camera
    ? evaluateProperty(camera, 'dolly', filmFrame - camera.startFrame)
    : 0;
  const getDistance = (depth: number): number =>
    Math.max(MIN_DISTANCE_PX, getCameraRestDistance(project) - dolly + depth);
  return updateClip(project, clipId, clip => {
    const clipFrame = filmFrame - clip.startFrame;
    const ratio =
      getDistance(z) / getDistance(evaluateProperty(clip, 'posZ', clipFrame));
    const isDepthKeyed = getTrack(clip, 'posZ').length > 0;
    return PERSPECTIVE_PROPERTIES.reduce(
      (edited, property) =>
        isDepthKeyed
          ? setPropertyValue(
              edited,
              property,
              clipFrame,
              evaluateProperty(clip, property, clipFrame) * ratio,
            )
          : mapProperty(edited, property, value => value * ratio),
      setPropertyValue(clip, 'posZ', clipFrame, z),
    );
  });
}

/** Moves a clip, with any depth animation, to `z`, where it looks the same from the resting camera. */
function moveToDepth(project: Project, clip: Clip, z: number): Clip {
  const restDistance = getCameraRestDistance(project);
  const oldZ = evaluateProperty(clip, 'posZ', 0);
  const oldDistance = Math.max(MIN_DISTANCE_PX, restDistance + oldZ);
  const moved = PERSPECTIVE_PROPERTIES.reduce(
    (edited, property) =>
      mapProperty(
        edited,
        property,
        value => (value * (restDistance + z)) / oldDistance,
      ),
    mapProperty(clip, 'posZ', value => value - oldZ + z),
  );
  const apparentScale =
    (evaluateProperty(clip, 'scale', 0) * restDistance) / oldDistance;
  const coverage =
    apparentScale /
    getCoverScale(
      clip,
      findAsset(project, clip.assetId),
      getFrameSize(project.aspect),
    );
  const needsOverscan =
    clip.kind === 'media' && coverage > 0.99 && coverage < BACKDROP_OVERSCAN;
  return needsOverscan
    ? mapProperty(
        moved,
        'scale',
        value => (value * BACKDROP_OVERSCAN) / coverage,
      )
    : moved;
}

/** Spaces the lanes under the camera evenly in depth, the top one at z = 0. A mask's source goes with its clip. */
export function spreadInDepth(project: Project): Project {
  const {sourceKeys, edges} = getMaskGraph(project);
  const movableLanes = project.lanes
    .slice(0, locateCamera(project)?.laneIndex)
    .filter(lane => SUBJECT_KINDS.includes(lane.kind) && !lane.locked);
  const isDrawn = (lane: Lane): boolean =>
    !lane.hidden &&
    lane.clips.some(clip => clip.is3D && !sourceKeys.has(getGroupKey(clip)));
  const spreadLanes = movableLanes.filter(isDrawn);
  if (spreadLanes.length < 2) {
    throw new UserError('Add at least two layers to spread them in depth.');
  }
  const spacing =
    (getCameraRestDistance(project) * SPREAD_DEPTH_RATIO) /
    (spreadLanes.length - 1);
  const depthsByGroupKey = new Map<string, number>();
  spreadLanes.reverse().forEach((lane, index) => {
    for (const key of lane.clips.flatMap(clip => [
      getGroupKey(clip),
      ...(edges.get(getGroupKey(clip)) ?? []),
    ])) {
      depthsByGroupKey.set(key, Math.round(index * spacing));
    }
  });

  function spreadClip(clip: Clip): Clip {
    const z = depthsByGroupKey.get(getGroupKey(clip));
    return z === undefined || !clip.is3D ? clip : moveToDepth(project, clip, z);
  }

  return {
    ...project,
    lanes: project.lanes.map(lane =>
      movableLanes.includes(lane)
        ? {...lane, clips: lane.clips.map(spreadClip)}
        : lane,
    ),
  };
}
