import {getContentOriginFrame} from '@/engine/edits/clipSpan';
import type {Clip, Project} from '@/engine/film/model';
import {findAsset} from '@/engine/film/queries';
import {getEndFrame, msToFrames} from '@/engine/film/time';
import type {BandLevels} from './LevelMeter';

export interface SoundAnalysis {
  levels: BandLevels;
  beatTimesMs: number[];
}

/** By media hash. */
export type SoundAnalyses = ReadonlyMap<string, SoundAnalysis>;

/** The whole film frames of the beats inside the clip. */
export function listClipBeatFrames(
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
): number[] {
  const clips = project.lanes
    .filter(lane => lane.kind === 'sound' && !lane.hidden)
    .flatMap(lane => lane.clips);
  const frames = clips.flatMap(clip => {
    const analysis = analyses.get(findAsset(project, clip.assetId)?.hash ?? '');
    return analysis ? listClipBeatFrames(clip, analysis, project.fps) : [];
  });
  return [...new Set(frames)].sort((a, b) => a - b);
}
