import type {ClipEdge} from '@/engine/edits/clipSpan';
import {indexKeyedFrames} from '@/engine/edits/keyframes';
import type {Clip} from '@/engine/film/model';
import type {Point} from '@/engine/geometry/rect';
import {TOUCH_TARGET_PT} from '@/theme/metrics';
import {getFrameAtX, getRowAtY} from './timelineLayout';
import {
  LANE_HEADER_WIDTH_PT,
  RULER_HEIGHT_PT,
  TRIM_HANDLE_WIDTH_PT,
} from './timelineMetrics';
import type {FrameSpan, TimelineValues} from './timelineValues';
import {getClipSpan} from './useDraftSpans';

/** A part of the selected clip or transition that drags with no long press: an edge or a keyframe diamond. */
export interface ClipHandle {
  type: ClipEdge | 'keyframe';
  row: number;
  frame: number;
  /** From `frame` to the centre of the touch target. */
  offsetPt: number;
}

export function listEdgeHandles(span: FrameSpan, row: number): ClipHandle[] {
  return [
    {
      type: 'start',
      row,
      frame: span.startFrame,
      offsetPt: -TRIM_HANDLE_WIDTH_PT,
    },
    {
      type: 'end',
      row,
      frame: span.endFrame,
      offsetPt: TRIM_HANDLE_WIDTH_PT,
    },
  ];
}

export function listClipHandles(clip: Clip, row: number): ClipHandle[] {
  return [
    ...listEdgeHandles(getClipSpan(clip), row),
    ...[...indexKeyedFrames(clip).keys()].map((clipFrame): ClipHandle => ({
      type: 'keyframe',
      row,
      frame: clip.startFrame + clipFrame,
      offsetPt: 0,
    })),
  ];
}

/** The nearest handle whose touch target contains `point`. */
export function findClipHandle(
  handles: readonly ClipHandle[],
  values: TimelineValues,
  width: number,
  point: Point,
): ClipHandle | null {
  'worklet';
  if (point.y < RULER_HEIGHT_PT || point.x < LANE_HEADER_WIDTH_PT) {
    return null;
  }
  const row = Math.floor(getRowAtY(values.scrollY.get(), point.y));
  const frame = getFrameAtX(values, width, point.x);
  const pointsPerFrame = values.pointsPerFrame.get();
  let nearest: ClipHandle | null = null;
  let maxDistancePt = TOUCH_TARGET_PT / 2;
  for (const handle of handles) {
    const distancePt = Math.abs(
      (handle.frame - frame) * pointsPerFrame + handle.offsetPt,
    );
    if (handle.row === row && distancePt <= maxDistancePt) {
      nearest = handle;
      maxDistancePt = distancePt;
    }
  }
  return nearest;
}
