import {getContentOriginFrame} from '@/engine/edits/clipSpan';
import type {Clip, Project} from '@/engine/film/model';
import {findAsset} from '@/engine/film/queries';
import {getEndFrame, msToFrames} from '@/engine/film/time';
import {HOP_MS, type BandLevels} from './LevelMeter';

export interface SoundAnalysis {
  levels: BandLevels;
  beatTimesMs: number[];
}

/** By media hash. */
export type SoundAnalyses = ReadonlyMap<string, SoundAnalysis>;

const MAX_HOPS_PER_READING = 24;

/** The peak level between two content times, from 0 to 1, on a scale that keeps quiet passages visible. */
export function getLoudness(
  {levels: {low, middle, high}}: SoundAnalysis,
  startMs: number,
  endMs: number,
): number {
  const firstHop = Math.floor(startMs / HOP_MS);
  const endHop = Math.min(Math.ceil(endMs / HOP_MS), low.length);
  const hopStep = Math.ceil((endHop - firstHop) / MAX_HOPS_PER_READING);
  let peak = 0;
  for (let hop = firstHop; hop < endHop; hop += hopStep) {
    peak = Math.max(peak, low[hop] + middle[hop] + high[hop]);
  }
  return Math.min(1, Math.sqrt(1.5 * peak));
}

/** The whole film frames of the beats inside the clip. */
function listClipBeatFrames(
  clip: Clip,
  {beatTimesMs}: SoundAnalysis,
  fps: number,
): number[] {
  const originFrame = getContentOriginFrame(clip, fps);
  return beatTimesMs
    .map(timeMs =>
      Math.round(originFrame + msToFrames(timeMs, fps) / clip.speed),
    )
    .filter(frame => frame >= clip.startFrame && frame <= getEndFrame(clip));
}

/** The beats of all visible sound lanes, in order. */
export function listBeatFrames(
  project: Project,
  analyses: SoundAnalyses,
  excludedClipId?: string,
): number[] {
  const clips = project.lanes
    .filter(lane => lane.kind === 'sound' && !lane.hidden)
    .flatMap(lane => lane.clips);
  const frames = clips.flatMap(clip => {
    const analysis = analyses.get(findAsset(project, clip.assetId)?.hash ?? '');
    return analysis && clip.id !== excludedClipId
      ? listClipBeatFrames(clip, analysis, project.fps)
      : [];
  });
  return [...new Set(frames)].sort((a, b) => a - b);
}
