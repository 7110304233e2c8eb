import type {Project} from '@/engine/film/model';
import type {OverlayProps} from '@/engine/film/payloads/overlay';
import {findClip} from '@/engine/film/queries';
import {resolveOverlayProps} from '@/engine/overlays/overlayProps';
import {createFollowingClip, insertClipOnNewLane} from './insert';
import {setPayloadFields} from './update';

/** Adds an overlay that spans the film, above the lane `currentLaneId`. With none, or a sound lane, it goes where any new lane does. */
export function insertOverlay(
  project: Project,
  clipId: string,
  overlayId: string,
  currentLaneId?: string,
): Project {
  const clip = createFollowingClip(project, {
    id: clipId,
    kind: 'overlay',
    payload: resolveOverlayProps({overlayId}),
  });
  const currentIndex = project.lanes.findIndex(
    ({id, kind}) => id === currentLaneId && kind !== 'sound',
  );
  return insertClipOnNewLane(
    project,
    clip,
    currentIndex < 0 ? undefined : currentIndex + 1,
  );
}

/** Keeps the clip's settings. A colour that is still the old preset's becomes the new preset's. */
export function changeOverlayPreset(
  project: Project,
  clipId: string,
  overlayId: string,
): Project {
  const clip = findClip(project, clipId);
  if (clip?.kind !== 'overlay' || clip.payload.overlayId === overlayId) {
    return project;
  }
  const current = resolveOverlayProps(clip.payload);
  const hasOwnColor =
    current.color !== resolveOverlayProps({overlayId: current.overlayId}).color;
  return setPayloadFields<OverlayProps>(project, clipId, {
    overlayId,
    color: hasOwnColor ? current.color : resolveOverlayProps({overlayId}).color,
  });
}
