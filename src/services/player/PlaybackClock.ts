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

export const startWallClock: StartPlaybackClock = (_getProject, startMs) => {
  const startedAtMs = Date.now();
  let stoppedAtMs: number | undefined;
  return {
    getTimeMs: () => startMs + (stoppedAtMs ?? Date.now()) - startedAtMs,
    stop() {
      stoppedAtMs = Date.now();
    },
  };
};
