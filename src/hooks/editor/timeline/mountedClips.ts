import type {Clip, Lane} from '@/engine/film/model';
import {findClipIndexAtOrBefore} from '@/engine/film/queries';
import {MIN_CLIP_WIDTH_PT} from './timelineMetrics';
import type {FrameWindow} from './useVisibleWindow';

/** The clips that show in the window, and the selected one, which a drag can bring into it from anywhere. */
export function listMountedClips(
  lane: Lane,
  {startFrame, endFrame, pointsPerFrame}: FrameWindow,
  selectedClip: Clip | undefined,
): Clip[] {
  const clips: Clip[] = [];
  const lastIndex = findClipIndexAtOrBefore(lane, endFrame);
  let index = Math.max(0, findClipIndexAtOrBefore(lane, startFrame));
  while (index <= lastIndex) {
    const clip = lane.clips[index];
    clips.push(clip);
    // Zoomed far out, one view of the minimum width stands for all the clips under it.
    const coveredFrame = clip.startFrame + MIN_CLIP_WIDTH_PT / pointsPerFrame;
    index = Math.max(index + 1, findClipIndexAtOrBefore(lane, coveredFrame));
  }
  return selectedClip && !clips.includes(selectedClip)
    ? [...clips, selectedClip]
    : clips;
}
