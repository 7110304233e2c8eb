import type {Clip, Project} from '@/engine/film/model';
import {getEndFrame} from '@/engine/film/time';
import {indexKeyedFrames} from './keyframes';

export const SNAP_DISTANCE_PT = 8;
/** Touch coordinates are single-precision floats. */
const TOUCH_EPSILON_PT = 0.01;

export interface Snap {
  /** Adding it to the position that snapped gives `target`. */
  offset: number;
  target: number;
}

/** The smallest offset, within 8 pt on screen, that puts one of `positions` on one of `targets`. */
export function findSnap(
  positions: readonly number[],
  targets: readonly number[],
  pointsPerUnit: number,
): Snap | null {
  let nearest: Snap | null = null;
  let maxDistance = (SNAP_DISTANCE_PT + TOUCH_EPSILON_PT) / pointsPerUnit;
  for (const position of positions) {
    for (const target of targets) {
      const offset = target - position;
      if (Math.abs(offset) < maxDistance) {
        maxDistance = Math.abs(offset);
        nearest = {offset, target};
      }
    }
  }
  return nearest;
}

/** The film frames that a clip offers as snap targets, by kind. The playhead is added during the drag. */
const TIMELINE_SNAP_SOURCES = {
  edges: clip => [clip.startFrame, getEndFrame(clip)],
  keyframes: clip =>
    [...indexKeyedFrames(clip).keys()].map(frame => clip.startFrame + frame),
} satisfies Record<string, SnapSource>;

type SnapSource = (clip: Clip, project: Project) => readonly number[];
export type SnapTargetKind = keyof typeof TIMELINE_SNAP_SOURCES;

/** The distinct targets of a drag on `draggedClipId`, of whose own targets only `stationaryKinds` count. */
export function listTimelineSnapTargets(
  project: Project,
  draggedClipId: string,
  stationaryKinds: readonly SnapTargetKind[],
): number[] {
  const sources = Object.entries(TIMELINE_SNAP_SOURCES) as [
    SnapTargetKind,
    SnapSource,
  ][];
  const frames = new Set([0]);
  for (const clip of project.lanes.flatMap(lane => lane.clips)) {
    for (const [kind, listFrames] of sources) {
      if (clip.id !== draggedClipId || stationaryKinds.includes(kind)) {
        listFrames(clip, project).forEach(frame => frames.add(frame));
      }
    }
  }
  return [...frames];
}
