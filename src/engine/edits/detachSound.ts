import {createClip} from '@/engine/film/defaults';
import type {Project} from '@/engine/film/model';
import {locateClip} from '@/engine/film/queries';
import {insertClipOnNewLane} from './insert';
import {detachClip} from './transitions';
import {setClipFields} from './update';

/** Moves a video clip's sound, from cut to cut, onto a lane of its own below the clip. */
export function detachSound(
  project: Project,
  clipId: string,
  soundClipId: string,
): Project {
  const location = locateClip(detachClip(project, clipId), clipId);
  if (!location) {
    return project;
  }
  const {
    assetId,
    startFrame,
    frameCount,
    sourceInMs,
    speed,
    volume,
    fadeInMs,
    fadeOutMs,
  } = location.clip;
  const sound = createClip({
    id: soundClipId,
    kind: 'sound',
    assetId,
    startFrame,
    frameCount,
    sourceInMs,
    speed,
    volume,
    fadeInMs,
    fadeOutMs,
  });
  return insertClipOnNewLane(
    setClipFields(project, clipId, {muted: true}),
    sound,
    location.laneIndex,
  );
}
