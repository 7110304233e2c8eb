import type {Clip, Project} from '@/engine/film/model';
import {
  FRAME_EPSILON,
  framesToMs,
  getEndFrame,
  getFilmFrameCount,
  msToFrames,
} from '@/engine/film/time';
import type {Viewport} from '@/services/ports/graphics';
import type {Unsubscribe} from '@/services/ports/system';
import type {Renderer} from '@/services/render/Renderer';
import type {SwapChain} from '@/services/render/SwapChain';
import {clamp} from '@/utils/math';
import type {PlaybackClock, StartPlaybackClock} from './PlaybackClock';
import {PreviewLoop, type PlayheadMotion} from './PreviewLoop';

const SCRUB_REST_MS = 120;

export interface PlayerDependencies {
  renderer: Renderer;
  swapChain: SwapChain;
  startClock: StartPlaybackClock;
  onError: (error: unknown) => void;
}

/** The playhead of an open film, and the preview that follows it. */
export class Player {
  readonly viewport: Viewport;
  private readonly preview: PreviewLoop;
  private readonly listeners = new Set<() => void>();
  private frame = 0;
  private clock: PlaybackClock | null = null;
  private stopFrame = Infinity;
  private loops = false;
  private shortSide = 0;
  private restTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private project: Project,
    private readonly dependencies: PlayerDependencies,
  ) {
    const {renderer, swapChain, onError} = dependencies;
    this.viewport = swapChain.viewport;
    this.preview = new PreviewLoop(renderer, swapChain, error => {
      this.pause();
      onError(error);
    });
  }

  /** The playhead, from 0 to the film's frame count. At the end, the last frame shows. */
  getFrame(): number {
    return this.frame;
  }

  /** The time of the frame that the canvas shows. */
  getDisplayedTimeMs(): number {
    return framesToMs(
      Math.min(this.frame, getFilmFrameCount(this.project) - 1),
      this.project.fps,
    );
  }

  isPlaying(): boolean {
    return this.clock !== null;
  }

  isLooping(): boolean {
    return this.loops;
  }

  /** `listener` runs on each change of the playhead, the transport state or the film. */
  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setProject(project: Project): void {
    this.project = project;
    this.showFrame(this.frame);
  }

  /** The canvas's short side in pixels. 0 suspends the preview and closes its decoders. */
  setPreviewShortSide(shortSide: number): void {
    this.shortSide = shortSide;
    if (shortSide === 0) {
      this.stopClock();
      this.preview.suspend();
    }
    this.showFrame(this.frame);
  }

  setLooping(loops: boolean): void {
    this.loops = loops;
    this.showFrame(this.frame);
  }

  /** Pauses, and moves to the nearest whole frame. */
  seekToFrame(frame: number): void {
    if (this.clock || Math.round(frame) !== this.frame) {
      this.stopClock();
      this.showFrame(Math.round(frame));
    }
  }

  /** Pauses, and moves a playhead that is outside the clip onto it, so that an edit of the clip shows. */
  revealClip(clip: Clip): void {
    const endFrame = getEndFrame(clip);
    this.seekToFrame(
      this.frame > endFrame
        ? endFrame - 1
        : Math.max(this.frame, Math.ceil(clip.startFrame)),
    );
  }

  /** As `seekToFrame`, under a moving finger: the picture may be approximate until the playhead rests. */
  scrubToFrame(frame: number): void {
    if (this.clock || Math.round(frame) !== this.frame) {
      clearTimeout(this.restTimer);
      this.restTimer = setTimeout(() => {
        this.restTimer = undefined;
        this.requestPreview();
      }, SCRUB_REST_MS);
      this.seekToFrame(frame);
    }
  }

  /** Plays up to `stopFrame` or the film's end. From the end, it starts over. */
  play(stopFrame = Infinity): void {
    this.stopClock();
    this.stopFrame = stopFrame;
    const startFrame =
      this.frame >= getFilmFrameCount(this.project) ? 0 : this.frame;
    const clock = this.dependencies.startClock(
      () => this.project,
      framesToMs(startFrame, this.project.fps),
    );
    this.clock = clock;
    this.showFrame(startFrame);
    requestAnimationFrame(() => this.followClock(clock));
  }

  pause(): void {
    this.seekToFrame(this.frame);
  }

  async dispose(): Promise<void> {
    this.stopClock();
    this.shortSide = 0;
    await this.preview.suspend();
    await this.dependencies.swapChain.dispose();
  }

  private followClock(clock: PlaybackClock): void {
    if (this.clock !== clock) {
      return;
    }
    const frame = Math.floor(
      msToFrames(clock.getTimeMs(), this.project.fps) + FRAME_EPSILON,
    );
    const endFrame = Math.min(this.stopFrame, getFilmFrameCount(this.project));
    if (frame < endFrame) {
      if (frame !== this.frame) {
        this.showFrame(frame);
      }
      requestAnimationFrame(() => this.followClock(clock));
    } else if (this.loops && this.stopFrame === Infinity) {
      this.frame = 0;
      this.play();
    } else {
      this.seekToFrame(endFrame);
    }
  }

  private getMotion(): PlayheadMotion {
    if (this.clock) {
      return 'playing';
    }
    return this.restTimer === undefined ? 'resting' : 'scrubbing';
  }

  private stopClock(): void {
    this.clock?.stop();
    this.clock = null;
  }

  private showFrame(frame: number): void {
    this.frame = clamp(frame, 0, getFilmFrameCount(this.project));
    this.listeners.forEach(listener => listener());
    this.requestPreview();
  }

  private requestPreview(): void {
    const {project, shortSide} = this;
    if (shortSide > 0) {
      this.preview.requestFrame({
        project,
        shortSide,
        timeMs: this.getDisplayedTimeMs(),
        motion: this.getMotion(),
      });
    }
  }
}
