import type {Project} from '@/engine/film/model';

/** The film time during one uninterrupted run of playback. */
export interface PlaybackClock {
  getTimeMs(): number;
  stop(): void;
}

export type StartPlaybackClock = (
  getProject: () => Project,
  startMs: number,
) => PlaybackClock;

/** For playback with no sound. It holds nothing that needs stopping. */
export function startWallClock(startMs: number): PlaybackClock {
  const startedAtMs = Date.now();
  return {
    getTimeMs: () => startMs + Date.now() - startedAtMs,
    stop: () => undefined,
  };
}
