import {CAMERA_POSE_PROPERTIES, type CameraMove} from '@/data/cameraMoves';
import {createCameraScene} from '@/engine/camera/applyCamera';
import {locateCamera, resolveCameraProps} from '@/engine/camera/cameraProps';
import {getRestDistance} from '@/engine/camera/lens';
import {setBaseValue} from '@/engine/film/animation';
import type {Clip, Project} from '@/engine/film/model';
import type {CameraProps} from '@/engine/film/payloads/camera';
import {planFlatItems} from '@/engine/render/planFrame';
import {setKeyframe} from './keyframes';
import {mapProperty} from './mapProperty';
import {updateClip} from './update';

export function updateCamera(
  project: Project,
  update: (camera: Clip) => Clip,
): Project {
  const camera = locateCamera(project)?.clip;
  return camera ? updateClip(project, camera.id, update) : project;
}

export function setCameraProps(
  project: Project,
  props: Partial<CameraProps>,
): Project {
  return updateCamera(project, camera => ({
    ...camera,
    payload: {...camera.payload, ...props},
  }));
}

/** A longer lens rests farther away, so the dolly and the focus follow: the framing and the sharp plane stay. */
export function setFocalLength(project: Project, focalMm: number): Project {
  const rescaled = updateCamera(project, camera => {
    const oldDistance = getRestDistance(
      project.aspect,
      resolveCameraProps(camera.payload).focalMm,
    );
    const newDistance = getRestDistance(project.aspect, focalMm);
    const dollied = mapProperty(
      camera,
      'dolly',
      dolly => (dolly * newDistance) / oldDistance,
    );
    return mapProperty(dollied, 'focusDistance', distance =>
      distance > 0 ? Math.max(1, distance + newDistance - oldDistance) : 0,
    );
  });
  return setCameraProps(rescaled, {focalMm});
}

/** Turns focus-follow off, and holds the distance that is in focus at `timeMs`. */
export function lockFocus(project: Project, timeMs: number): Project {
  const scene = createCameraScene(project, planFlatItems(project, timeMs));
  return setCameraProps(project, {
    focusFollow: false,
    ...(scene && {focusDistance: scene.focusDistance}),
  });
}

/** Replaces the camera's pose with two eased keyframes per moving property, over its whole clip. */
export function applyCameraMove(
  project: Project,
  {ranges}: CameraMove,
): Project {
  return updateCamera(project, camera => {
    const restDistance = getRestDistance(
      project.aspect,
      resolveCameraProps(camera.payload).focalMm,
    );
    const poseProperties: readonly string[] = CAMERA_POSE_PROPERTIES;
    let edited: Clip = {
      ...camera,
      keyframes: camera.keyframes.filter(
        ({property}) => !poseProperties.includes(property),
      ),
    };
    for (const property of CAMERA_POSE_PROPERTIES) {
      const unit =
        property === 'orbit' || property === 'tilt' ? 1 : restDistance;
      edited = setBaseValue(edited, property, 0);
      for (const [index, value] of (ranges[property] ?? []).entries()) {
        edited = setKeyframe(
          edited,
          property,
          index * camera.frameCount,
          Math.round(value * unit),
        );
      }
    }
    return {
      ...edited,
      keyframes: edited.keyframes.map(keyframe =>
        poseProperties.includes(keyframe.property)
          ? {...keyframe, easing: 'easeInOut'}
          : keyframe,
      ),
    };
  });
}
