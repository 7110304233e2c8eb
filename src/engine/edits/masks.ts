import {findGroupKey, getGroupKey} from '@/engine/film/clipGroups';
import {getFrameSize} from '@/engine/film/frameSize';
import {createClip} from '@/engine/film/defaults';
import type {Asset, Mask, Project} from '@/engine/film/model';
import {findById, locateClip} from '@/engine/film/queries';
import {getCoverScale} from '@/engine/render/mediaPlacement';
import {getDefaultShapeProps} from '@/engine/shapes/shapeProps';
import {deriveUnusedId, insertClipOnNewLane, registerAsset} from './insert';
import {detachClip} from './transitions';
import {assertUnlocked, setClipFields, updateLane} from './update';

export type MaskScope = 'clip' | 'lane';
export type MaskSettings = Omit<Mask, 'id'>;

export function createMaskSettings(sourceClipId: string): MaskSettings {
  return {sourceClipId, mode: 'inside', invert: false, feather: 0};
}

/** The mask of the clip itself, or of its lane. */
export function findMask(
  project: Project,
  clipId: string,
  scope: MaskScope,
): Mask | undefined {
  const location = locateClip(project, clipId);
  return (
    location &&
    findById(
      project.masks,
      scope === 'clip' ? location.clip.clipMaskId : location.lane.laneMaskId,
    )
  );
}

function isMaskInUse({lanes}: Project, maskId: string): boolean {
  return lanes.some(
    lane =>
      lane.laneMaskId === maskId ||
      lane.clips.some(clip => clip.clipMaskId === maskId),
  );
}

/** A mask source takes no transition, on any of its pieces. */
function detachMaskSource(project: Project, sourceClipId: string): Project {
  const groupKey = findGroupKey(project, sourceClipId);
  return project.lanes
    .flatMap(lane => lane.clips)
    .filter(clip => getGroupKey(clip) === groupKey)
    .reduce((edited, clip) => detachClip(edited, clip.id), project);
}

/** Sets or, with null, removes a mask. Clips may share a record, so a change always makes a new one. */
export function setMask(
  project: Project,
  clipId: string,
  scope: MaskScope,
  settings: MaskSettings | null,
): Project {
  const location = locateClip(project, clipId);
  if (!location) {
    return project;
  }
  assertUnlocked(location.lane);
  const replacedMask = findMask(project, clipId, scope);
  const mask = settings && {
    ...settings,
    id: deriveUnusedId('mask', project.masks),
  };
  const maskId = mask?.id ?? null;
  const edited =
    scope === 'clip'
      ? setClipFields(project, clipId, {clipMaskId: maskId})
      : updateLane(project, location.lane.id, lane => ({
          ...lane,
          laneMaskId: maskId,
        }));
  const masks = project.masks.filter(
    other => other !== replacedMask || isMaskInUse(edited, other.id),
  );
  return mask
    ? detachMaskSource({...edited, masks: [...masks, mask]}, mask.sourceClipId)
    : {...edited, masks};
}

/** Adds `asset` under a text or shape, for its span and filling the frame, and shows it only inside. */
export function fillWithMedia(
  project: Project,
  sourceClipId: string,
  mediaClipId: string,
  asset: Asset,
): Project {
  const source = locateClip(project, sourceClipId);
  if (!source) {
    return project;
  }
  const {startFrame, frameCount} = source.clip;
  const registered = registerAsset(project, asset);
  const clip = createClip({
    id: mediaClipId,
    kind: 'media',
    assetId: registered.assetId,
    startFrame,
    // Footage that ends early holds its last frame, so the letters do not vanish.
    frameCount,
  });
  const scale = getCoverScale(clip, asset, getFrameSize(project.aspect));
  const inserted = insertClipOnNewLane(
    registered.project,
    {...clip, scale},
    source.laneIndex,
  );
  return setMask(
    inserted,
    mediaClipId,
    'clip',
    createMaskSettings(sourceClipId),
  );
}

/** To `lane`, the clip's mask moves to its lane. To `clip`, the clip gets its own copy of the lane's, which wins. */
export function setMaskScope(
  project: Project,
  clipId: string,
  scope: MaskScope,
): Project {
  const clipMask = findMask(project, clipId, 'clip');
  const laneMask = findMask(project, clipId, 'lane');
  if (scope === 'lane') {
    return clipMask
      ? setMask(
          setMask(project, clipId, 'lane', clipMask),
          clipId,
          'clip',
          null,
        )
      : project;
  }
  if (clipMask || !laneMask) {
    return project;
  }
  const edited = setMask(project, clipId, 'clip', laneMask);
  return locateClip(project, clipId)?.lane.clips.length === 1
    ? setMask(edited, clipId, 'lane', null)
    : edited;
}

/** Adds an ellipse over the clip's span, and masks the clip with it. */
export function maskWithNewShape(
  project: Project,
  clipId: string,
  shapeClipId: string,
): Project {
  const location = locateClip(project, clipId);
  if (!location) {
    return project;
  }
  const {startFrame, frameCount} = location.clip;
  const payload = {...getDefaultShapeProps('ellipse'), shape: 'ellipse'};
  const inserted = insertClipOnNewLane(
    project,
    createClip({
      id: shapeClipId,
      kind: 'shape',
      startFrame,
      frameCount,
      payload,
    }),
    location.laneIndex + 1,
  );
  return setMask(inserted, clipId, 'clip', createMaskSettings(shapeClipId));
}
