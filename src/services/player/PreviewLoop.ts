import {PROJECT_SHORT_SIDE, getOutputSize} from '@/engine/film/frameSize';
import type {Project} from '@/engine/film/model';
import {hasErrorCode} from '@/services/ports/PortError';
import type {Renderer, RenderOptions} from '@/services/render/Renderer';
import type {SwapChain} from '@/services/render/SwapChain';
import {ResolutionGovernor} from './ResolutionGovernor';

export type PlayheadMotion = 'resting' | 'scrubbing' | 'playing';

const RENDER_OPTIONS: Record<PlayheadMotion, RenderOptions> = {
  resting: {scrubbing: 'possible'},
  scrubbing: {scrubbing: 'active'},
  playing: {looksAhead: true, isRealTime: true},
};

export interface PreviewRequest {
  project: Project;
  timeMs: number;
  /** The canvas's short side on screen, in pixels. */
  shortSide: number;
  motion: PlayheadMotion;
}

/** Renders the latest request, and skips those that arrive while a frame is in progress. */
export class PreviewLoop {
  private readonly governor = new ResolutionGovernor();
  private pendingRequest: PreviewRequest | null = null;
  private runningLoop: Promise<void> | null = null;
  /** The largest canvas so far. Decoding at that size lets a panel open without reopening decoders. */
  private decodeShortSide = 0;

  constructor(
    private readonly renderer: Renderer,
    private readonly swapChain: SwapChain,
    private readonly onError: (error: unknown) => void,
  ) {}

  /** Resolves once this request, or a later one, is on screen. */
  requestFrame(request: PreviewRequest): Promise<void> {
    this.pendingRequest = request;
    this.runningLoop ??= this.renderPendingRequests();
    return this.runningLoop;
  }

  /** Drops the pending request and closes the decoders. */
  async suspend(): Promise<void> {
    this.pendingRequest = null;
    await this.runningLoop;
    this.decodeShortSide = 0;
    await this.renderer.closeDecoders();
  }

  private async renderPendingRequests(): Promise<void> {
    while (this.pendingRequest) {
      const request = this.pendingRequest;
      this.pendingRequest = null;
      // The system may have taken the decoders back, and a second try opens new ones.
      await this.renderRequest(request)
        .catch(error =>
          hasErrorCode(error, 'interrupted')
            ? this.renderRequest(request)
            : Promise.reject(error),
        )
        .catch(this.onError);
    }
    this.runningLoop = null;
  }

  private async renderRequest({
    project,
    timeMs,
    shortSide,
    motion,
  }: PreviewRequest): Promise<void> {
    const isMoving = motion !== 'resting';
    const fullShortSide = Math.min(shortSide, PROJECT_SHORT_SIDE);
    const size = getOutputSize(
      project.aspect,
      Math.ceil(fullShortSide * (isMoving ? this.governor.getScale() : 1)),
    );
    this.decodeShortSide = Math.max(this.decodeShortSide, fullShortSide);
    const options = {
      ...RENDER_OPTIONS[motion],
      decodeScale: this.decodeShortSide / PROJECT_SHORT_SIDE,
    };
    const startedAtMs = Date.now();
    await this.swapChain.drawAndPresent(size, surface =>
      this.renderer.render(project, timeMs, surface, options),
    );
    if (isMoving) {
      this.governor.recordFrameTime(Date.now() - startedAtMs);
    }
  }
}
