import {locateCamera, resolveCameraProps} from '@/engine/camera/cameraProps';
import {getFrameSize} from '@/engine/film/frameSize';
import type {Clip, Lane, Project} from '@/engine/film/model';
import {findAsset} from '@/engine/film/queries';
import {getEndFrame, getFilmFrameCount} from '@/engine/film/time';
import {getFitScale} from '@/engine/geometry/rect';
import {getMediaPlacement} from '@/engine/render/mediaPlacement';
import {setCameraProps} from './camera';
import {getCameraRestDistance, spreadInDepth} from './depth';
import {getLaneEndFrame} from './lanes';
import {setFraming} from './media';
import {trimClip} from './trim';
import {setClipFields} from './update';

/** A card's centre, as fractions of the frame's long and short sides. The middle stays free for a title. */
const CARD_POSES = [
  {along: -0.27, across: -0.13, rotation: -5},
  {along: 0.27, across: 0.13, rotation: 4},
  {along: -0.21, across: 0.24, rotation: 7},
  {along: 0.21, across: -0.24, rotation: -7},
];
/** The box that a card fits, as fractions of the same sides. */
const CARD_SIZE = {along: 0.32, across: 0.62};
/** Sets the cards and the title apart from the backdrop. */
const BACKDROP_EXPOSURE = -45;

function listSceneLanes(project: Project, kind: Lane['kind']): Lane[] {
  return project.lanes
    .slice(0, locateCamera(project)?.laneIndex)
    .filter(lane => lane.kind === kind && !lane.locked && !lane.hidden);
}

/** Extends the stills that are the film's last pictures, so that a longer title does not end on an empty frame. */
function holdLastStills(project: Project): Project {
  const lanes = listSceneLanes(project, 'media');
  const picturesEndFrame = Math.max(...lanes.map(getLaneEndFrame));
  return lanes
    .flatMap(lane => lane.clips)
    .filter(
      clip =>
        getEndFrame(clip) === picturesEndFrame &&
        findAsset(project, clip.assetId)?.type === 'image',
    )
    .reduce(
      (edited, clip) =>
        trimClip(edited, clip.id, 'end', getFilmFrameCount(project)),
      project,
    );
}

/** Spreads the layers in depth, and focuses on the top title unless the focus has been chosen. */
export function stageParallax(project: Project): Project {
  const staged = spreadInDepth(holdLastStills(project));
  const {focusClipId} = resolveCameraProps(
    locateCamera(staged)?.clip.payload ?? {},
  );
  const title = listSceneLanes(staged, 'text').pop()?.clips[0];
  return title && focusClipId === null
    ? setCameraProps(staged, {focusClipId: title.id})
    : staged;
}

/** The centred, frame-sized pictures that start together and so hide one another, bottom first. */
export function listStackedPictures(project: Project): Clip[] {
  const restDistance = getCameraRestDistance(project);
  const isFrameSized = (clip: Clip): boolean =>
    clip.posX === 0 &&
    clip.posY === 0 &&
    clip.keyframes.length === 0 &&
    clip.clipMaskId === null &&
    (clip.scale * restDistance) / (restDistance + clip.z) > 0.99;
  const pictures = listSceneLanes(project, 'media')
    .flatMap(lane => lane.clips)
    .filter(isFrameSized);
  return pictures.filter(clip => clip.startFrame === pictures[0].startFrame);
}

function placeCard(project: Project, clip: Clip, cardIndex: number): Project {
  const frame = getFrameSize(project.aspect);
  const [xAxis, yAxis] =
    frame.width > frame.height
      ? (['along', 'across'] as const)
      : (['across', 'along'] as const);
  const pose = CARD_POSES[cardIndex % CARD_POSES.length];
  const {bounds} = getMediaPlacement(
    clip,
    findAsset(project, clip.assetId),
    frame,
  );
  return setClipFields(project, clip.id, {
    z: 0,
    posX: pose[xAxis] * frame.width,
    posY: pose[yAxis] * frame.height,
    rotation: pose.rotation,
    scale: getFitScale(bounds, {
      width: CARD_SIZE[xAxis] * frame.width,
      height: CARD_SIZE[yAxis] * frame.height,
    }),
  });
}

/** Makes the bottom one of the stacked pictures a dimmed backdrop, and the others cards that float before it. */
export function arrangeAsCards(project: Project): Project {
  const [backdrop, ...cards] = listStackedPictures(project);
  if (cards.length === 0) {
    return project;
  }
  const dimmed = setClipFields(project, backdrop.id, {
    z: 0,
    grade: {
      ...backdrop.grade,
      exposure: backdrop.grade.exposure || BACKDROP_EXPOSURE,
    },
  });
  return spreadInDepth(
    cards.reduce(placeCard, setFraming(dimmed, backdrop.id, 0, 'fill')),
  );
}
