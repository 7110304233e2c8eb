import {getOutputSize} from '@/engine/film/frameSize';
import type {Project} from '@/engine/film/model';
import {getFilmDurationMs} from '@/engine/film/time';
import type {Unsubscribe} from '@/services/ports/system';
import type {Renderer} from './Renderer';
import type {SwapChain} from './SwapChain';

const FRAME_INTERVAL_MS = 1000 / 24;
/** Idle time after each frame, as a multiple of the time that the frame took. */
const IDLE_RATIO = 0.5;
const POSTPONE_MS = 250;

export type TileRenderer = Pick<Renderer, 'render'>;

/** A small film that shows one catalogue entry. */
export interface TilePreview {
  project: Project;
  /** The first frame shown, and the one that stays while previews are paused. */
  posterMs: number;
  /** For a film whose pictures are drawn, and not in the media store. */
  renderer?: TileRenderer;
}

export interface Tile extends TilePreview {
  swapChain: Pick<SwapChain, 'drawAndPresent'>;
  /** In pixels. */
  shortSide: number;
  onFirstFrame: () => void;
}

interface TileClock {
  /** Null until the poster is on screen. */
  startedAtMs: number | null;
  dueAtMs: number;
}

/** Loops the films of visible tiles, one frame at a time, and leaves the thread idle between frames. */
export class TileScheduler {
  private readonly clocks = new Map<Tile, TileClock>();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isDrawing = false;
  private isPaused = false;
  private idleUntilMs = 0;

  constructor(
    private readonly renderer: Renderer,
    private readonly onError: (error: unknown) => void,
  ) {}

  addTile(tile: Tile): Unsubscribe {
    this.clocks.set(tile, {startedAtMs: null, dueAtMs: 0});
    this.scheduleNextFrame();
    return () => {
      this.clocks.delete(tile);
      this.scheduleNextFrame();
    };
  }

  /** While paused, a new tile still gets its poster. */
  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    this.scheduleNextFrame();
  }

  /** Gives the thread to a scrub or a drag for a moment. */
  postponeFrames(): void {
    this.idleUntilMs = Date.now() + POSTPONE_MS;
    this.scheduleNextFrame();
  }

  private scheduleNextFrame(): void {
    clearTimeout(this.timer);
    if (this.isDrawing) {
      return;
    }
    if (this.clocks.size === 0) {
      this.renderer.closeDecoders().catch(this.onError);
      return;
    }
    const [tile, clock] = [...this.clocks].reduce((earliest, entry) =>
      entry[1].dueAtMs < earliest[1].dueAtMs ? entry : earliest,
    );
    const needsPoster = clock.startedAtMs === null;
    if (needsPoster || !this.isPaused) {
      const delayMs = needsPoster
        ? 0
        : Math.max(clock.dueAtMs, this.idleUntilMs) - Date.now();
      this.timer = setTimeout(
        () => this.drawTile(tile, clock),
        Math.max(0, delayMs),
      );
    }
  }

  private async drawTile(tile: Tile, clock: TileClock): Promise<void> {
    const {project, posterMs, swapChain, shortSide} = tile;
    const renderer = tile.renderer ?? this.renderer;
    const nowMs = Date.now();
    const elapsedMs = nowMs - (clock.startedAtMs ?? nowMs);
    const timeMs = (posterMs + elapsedMs) % getFilmDurationMs(project);
    this.isDrawing = true;
    try {
      await swapChain.drawAndPresent(
        getOutputSize(project.aspect, shortSide),
        surface => renderer.render(project, timeMs, surface),
      );
      if (clock.startedAtMs === null && this.clocks.has(tile)) {
        clock.startedAtMs = Date.now();
        tile.onFirstFrame();
      }
    } catch (error) {
      this.clocks.delete(tile);
      this.onError(error);
    }
    this.isDrawing = false;
    clock.dueAtMs = nowMs + FRAME_INTERVAL_MS;
    this.idleUntilMs = Math.max(
      this.idleUntilMs,
      Date.now() + (Date.now() - nowMs) * IDLE_RATIO,
    );
    this.scheduleNextFrame();
  }
}
