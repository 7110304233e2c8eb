import {evaluateProperty} from '@/engine/film/animation';
import type {Clip, Lane, Project} from '@/engine/film/model';
import {findAsset} from '@/engine/film/queries';
import {getContentTimeMs, msToFrames} from '@/engine/film/time';
import {createPlacementMatrix} from '@/engine/geometry/matrix3';
import {clamp} from '@/utils/math';
import type {PlannedLayer} from './types';

/** Evaluates `clip` at film time `timeMs`, as a flat layer. */
export function planLayer(
  project: Project,
  lane: Lane,
  clip: Clip,
  timeMs: number,
): PlannedLayer {
  const clipFrame = msToFrames(timeMs, project.fps) - clip.startFrame;
  const scale = evaluateProperty(clip, 'scale', clipFrame);
  return {
    type: 'layer',
    clip,
    lane,
    asset: findAsset(project, clip.assetId),
    clipFrame,
    fps: project.fps,
    // Rounded to 1 ns, so that the pieces of a split clip compute the identical value.
    contentTimeMs:
      Math.round(getContentTimeMs(clip, timeMs, project.fps) * 1e6) / 1e6,
    opacity: clamp(evaluateProperty(clip, 'opacity', clipFrame), 0, 1),
    matrix: createPlacementMatrix(
      evaluateProperty(clip, 'posX', clipFrame),
      evaluateProperty(clip, 'posY', clipFrame),
      clip.flipX ? -scale : scale,
      clip.flipY ? -scale : scale,
      evaluateProperty(clip, 'rotation', clipFrame),
    ),
    projection: null,
    approachRate: 0,
    blur: clip.blur,
    mask: null,
  };
}
