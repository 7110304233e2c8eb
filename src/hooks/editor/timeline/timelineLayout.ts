import type {Lane} from '@/engine/film/model';
import {findClipIndexAtOrBefore} from '@/engine/film/queries';
import {getEndFrame} from '@/engine/film/time';
import type {Point, Size} from '@/engine/geometry/rect';
import {findTransitionAtEdge} from '@/engine/edits/transitions';
import type {Selection} from '@/store/editorStore';
import {
  APPEND_OFFSET_PT,
  LANE_HEADER_WIDTH_PT,
  ROW_HEIGHT_PT,
  RULER_HEIGHT_PT,
} from './timelineMetrics';
import type {TimelineValues} from './timelineValues';

// Touches are resolved against the film, not the views, because Android delivers
// none to a view that is translated outside its parent.

/** A touch this close to a clip still hits it, so that a very short one can be selected. */
const CLIP_HIT_SLOP_PT = 14;

export interface TimelineLayout {
  values: TimelineValues;
  size: Size;
  /** The lanes that have a row, top first. */
  rows: readonly Lane[];
  /** The row of the selected lane, clip or transition, or -1. */
  selectedRow: number;
  maxScrollY: number;
  isFolded: boolean;
}

export function getFrameAtX(
  values: TimelineValues,
  width: number,
  x: number,
): number {
  'worklet';
  return (
    values.scrollFrame.get() + (x - width / 2) / values.pointsPerFrame.get()
  );
}

/** The fractional row at `y`. It is negative above the first row. */
export function getRowAtY(scrollY: number, y: number): number {
  'worklet';
  return (y - RULER_HEIGHT_PT + scrollY) / ROW_HEIGHT_PT;
}

export function canAppendTo(lane: Lane): boolean {
  return lane.kind === 'media' && !lane.locked && lane.clips.length > 0;
}

export interface TimelineHit {
  type: Selection['type'] | 'append';
  /** The id of the clip or transition, and otherwise of the lane. */
  id: string;
  row: number;
}

export function findTimelineHit(
  {values, size, rows}: TimelineLayout,
  {x, y}: Point,
): TimelineHit | null {
  const row = Math.floor(getRowAtY(values.scrollY.get(), y));
  const lane: Lane | undefined = rows[row];
  if (y < RULER_HEIGHT_PT || !lane) {
    return null;
  }
  if (x < LANE_HEADER_WIDTH_PT) {
    return {type: 'lane', id: lane.id, row};
  }
  const frame = getFrameAtX(values, size.width, x);
  const pointsPerFrame = values.pointsPerFrame.get();
  const index = findClipIndexAtOrBefore(lane, frame);
  const [clip, next] = [lane.clips[index], lane.clips[index + 1]];
  const pastEndPt = clip
    ? (frame - getEndFrame(clip)) * pointsPerFrame
    : Infinity;
  const beforeNextPt = next
    ? (next.startFrame - frame) * pointsPerFrame
    : Infinity;

  const transition = clip && findTransitionAtEdge(lane, clip.id, 'end');
  if (transition && pastEndPt >= 0) {
    return {type: 'transition', id: transition.id, row};
  }
  if (Math.min(pastEndPt, beforeNextPt) < CLIP_HIT_SLOP_PT) {
    return {type: 'clip', id: (pastEndPt < beforeNextPt ? clip : next).id, row};
  }
  const isOnAppendButton =
    !next && canAppendTo(lane) && pastEndPt < APPEND_OFFSET_PT + ROW_HEIGHT_PT;
  return isOnAppendButton ? {type: 'append', id: lane.id, row} : null;
}
