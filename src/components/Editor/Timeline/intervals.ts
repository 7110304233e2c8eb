import type {FrameSpan} from '@/hooks/editor/timeline/timelineValues';

/** The indexes of the equal intervals, counted from frame 0, that overlap a span. */
export function listIntervalIndexes(
  {startFrame, endFrame}: FrameSpan,
  intervalFrames: number,
): number[] {
  const firstIndex = Math.max(0, Math.floor(startFrame / intervalFrames));
  const count = Math.max(0, Math.ceil(endFrame / intervalFrames) - firstIndex);
  return Array.from({length: count}, (_, offset) => firstIndex + offset);
}
