import {indexKeyedFrames} from '@/engine/edits/keyframes';
import type {LayerOutline} from '@/engine/edits/layerOutline';
import {getPosition} from '@/engine/edits/layerTransform';
import {getTrack} from '@/engine/film/animation';
import type {Clip} from '@/engine/film/model';
import {transformPoint} from '@/engine/geometry/matrix3';
import type {Point} from '@/engine/geometry/rect';
import {memoizeByIdentity} from '@/utils/memoizeByIdentity';
import {EMPTY_PATH, createCirclesPath, createLinePath} from '@/utils/svgPath';
import {
  ROTATION_HANDLE_RADIUS_PT,
  findRotationStem,
  toAreaPoint,
  type CanvasLayout,
} from './canvasLayout';

const CORNER_RADIUS_PT = 5;
const KEYFRAME_RADIUS_PT = 3.5;
const MOTION_SAMPLE_COUNT = 48;
/** A circular arrow, relative to the centre of the rotation handle. */
const ROTATION_GLYPH = 'm3.5 2a4 4 0 1 1 0-4m0-2.5v2.5h-2.5';

/** SVG path data in the coordinates of the canvas area. */
export const NO_SELECTION_PATHS = {
  box: EMPTY_PATH,
  handles: EMPTY_PATH,
  rotationGlyph: EMPTY_PATH,
  motion: EMPTY_PATH,
  motionKeyframes: EMPTY_PATH,
};
export type SelectionPaths = typeof NO_SELECTION_PATHS;

const sampleMotion = memoizeByIdentity((clip: Clip) => {
  const keyframes = [...getTrack(clip, 'posX'), ...getTrack(clip, 'posY')];
  const keyedFrames = [...indexKeyedFrames(clip, keyframes).keys()];
  const sampledFrames = Array.from(
    {length: keyframes.length > 0 ? MOTION_SAMPLE_COUNT + 1 : 0},
    (_, index) => (clip.frameCount * index) / MOTION_SAMPLE_COUNT,
  );
  const getPositions = (frames: number[]): Point[] =>
    frames.map(frame => getPosition(clip, frame));
  return {
    positions: getPositions(
      [...keyedFrames, ...sampledFrames].sort((a, b) => a - b),
    ),
    keyedPositions: getPositions(keyedFrames),
  };
});

export function getSelectionPaths(
  layout: CanvasLayout,
  outline: LayerOutline,
): SelectionPaths {
  const {clip, lane} = outline.layer;
  const corners = outline.corners.map(corner => toAreaPoint(layout, corner));
  const stem = lane.locked ? undefined : findRotationStem(layout, corners);
  const {positions, keyedPositions} = sampleMotion(clip);
  const projectPosition = (position: Point): Point =>
    toAreaPoint(layout, transformPoint(outline.planeMatrix, position));
  return {
    box: `${createLinePath(corners)}Z${createLinePath(stem ? [stem.base, stem.tip] : [])}`,
    handles:
      createCirclesPath(lane.locked ? [] : corners, CORNER_RADIUS_PT) +
      createCirclesPath(stem ? [stem.tip] : [], ROTATION_HANDLE_RADIUS_PT),
    rotationGlyph: stem
      ? createLinePath([stem.tip]) + ROTATION_GLYPH
      : EMPTY_PATH,
    motion: createLinePath(positions.map(projectPosition)),
    motionKeyframes: createCirclesPath(
      keyedPositions.map(projectPosition),
      KEYFRAME_RADIUS_PT,
    ),
  };
}
