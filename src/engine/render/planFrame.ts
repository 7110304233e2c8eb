import {applyCamera} from '@/engine/camera/applyCamera';
import {getFrameSize} from '@/engine/film/frameSize';
import type {Lane, Project, Transition} from '@/engine/film/model';
import {findClipIndexAtOrBefore} from '@/engine/film/queries';
import {TIME_EPSILON_MS, getEndFrame, msToFrames} from '@/engine/film/time';
import {clamp} from '@/utils/math';
import {memoizeByIdentity} from '@/utils/memoizeByIdentity';
import {dropInvisibleItems} from './occlusion';
import {planLayer} from './planLayer';
import {applyMasks, isMaskSource} from './planMasks';
import type {FramePlan, PlannedItem} from './types';

const indexByLeftClipId = memoizeByIdentity(
  (transitions: readonly Transition[]) =>
    new Map(transitions.map(transition => [transition.leftClipId, transition])),
);

/** The clip or transition that is active on `lane` at `timeMs`. */
function planLane(
  project: Project,
  lane: Lane,
  timeMs: number,
): PlannedItem | null {
  const frame = msToFrames(timeMs + TIME_EPSILON_MS, project.fps);
  const clipIndex = findClipIndexAtOrBefore(lane, frame);
  if (clipIndex < 0) {
    return null;
  }
  const clip = lane.clips[clipIndex];
  if (frame < getEndFrame(clip)) {
    return planLayer(project, lane, clip, timeMs);
  }
  const transition = indexByLeftClipId(lane.transitions).get(clip.id);
  if (!transition) {
    return null;
  }
  const elapsedFrames = msToFrames(timeMs, project.fps) - getEndFrame(clip);
  return {
    type: 'transition',
    transition,
    progress: clamp(elapsedFrames / transition.frameCount, 0, 1),
    from: planLayer(project, lane, clip, timeMs),
    to: planLayer(project, lane, lane.clips[clipIndex + 1], timeMs),
  };
}

/** What is active at `timeMs` on each visible lane, in lane order and before the camera. */
export function planFlatItems(project: Project, timeMs: number): PlannedItem[] {
  const items: PlannedItem[] = [];
  for (const lane of project.lanes) {
    const item = lane.kind === 'sound' ? null : planLane(project, lane, timeMs);
    if (item && (!lane.hidden || isMaskSource(project, item))) {
      items.push(item);
    }
  }
  return items;
}

/** Everything active at `timeMs`, in drawing order, including mask sources and what is covered or transparent. */
export function planActiveItems(
  project: Project,
  timeMs: number,
): PlannedItem[] {
  return applyCamera(project, planFlatItems(project, timeMs));
}

/** Decides what the frame at `timeMs` shows. */
export function planFrame(project: Project, timeMs: number): FramePlan {
  const items = applyMasks(project, planActiveItems(project, timeMs));
  return {
    project,
    items: dropInvisibleItems(items, getFrameSize(project.aspect)),
  };
}
