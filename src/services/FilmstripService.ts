import {insertMedia} from '@/engine/edits/insert';
import {setFraming} from '@/engine/edits/media';
import {MAX_FPS} from '@/engine/film/constants';
import {createProject} from '@/engine/film/defaults';
import type {Asset} from '@/engine/film/model';
import {getFilmDurationMs} from '@/engine/film/time';
import type {SurfacePool} from '@/engine/render/SurfacePool';
import {LruCache} from '@/utils/LruCache';
import {memoizeByIdentity} from '@/utils/memoizeByIdentity';
import type {Unsubscribe} from './ports/system';
import type {Renderer} from './render/Renderer';
import {renderJpeg} from './ThumbnailService';

/** Hermes and browsers have it, but React Native's types do not. */
declare function btoa(binary: string): string;

const TILE_SIDE = 128;
/** Both dark and light cut-outs show on it. */
const TILE_BACKGROUND = '#808080';
/** About 5 KB each. */
const MAX_CACHED_TILE_COUNT = 800;
const MIN_PLACEHOLDER_STEP_MS = 1000 / 32;

interface TileRequest {
  asset: Asset;
  timeMs: number;
  onReady: (uri: string) => void;
}

/** A square film that the asset fills. */
const getTileProject = memoizeByIdentity((asset: Asset) => {
  const {id} = asset;
  const empty = createProject({
    id,
    name: id,
    aspect: '1:1',
    fps: MAX_FPS,
    createdAt: '',
  });
  return {
    ...setFraming(insertMedia(empty, id, asset, 0), id, 0, 'fill'),
    background: TILE_BACKGROUND,
  };
});

function getTileKey({asset, timeMs}: Omit<TileRequest, 'onReady'>): string {
  return `${asset.hash}:${asset.type === 'video' ? timeMs : 0}`;
}

/** The small square pictures of a clip on the timeline, decoded one at a time. */
export class FilmstripService {
  private readonly uris = new LruCache<string, string>(() => undefined);
  private readonly requests = new Set<TileRequest>();
  private isPaused = false;
  private isRunning = false;

  constructor(
    private readonly renderer: Renderer,
    private readonly surfaces: SurfacePool,
  ) {}

  /** Calls `onReady` with an image URI, at once if it is cached. The result cancels the request. */
  requestTile(
    asset: Asset,
    timeMs: number,
    onReady: (uri: string) => void,
  ): Unsubscribe {
    const request = {asset, timeMs, onReady};
    this.requests.add(request);
    this.answerFromCache(request);
    this.processRequests();
    return () => this.requests.delete(request);
  }

  /** The cached tile, or one from a coarser zoom to show until `requestTile` answers. */
  findPlaceholderUri(asset: Asset, timeMs: number): string | undefined {
    let uri = this.uris.get(getTileKey({asset, timeMs}));
    for (
      let stepMs = MIN_PLACEHOLDER_STEP_MS;
      !uri && stepMs <= 2 * timeMs;
      stepMs *= 2
    ) {
      uri = this.uris.get(
        getTileKey({asset, timeMs: timeMs - (timeMs % stepMs)}),
      );
    }
    return uri;
  }

  setPaused(isPaused: boolean): void {
    if (isPaused !== this.isPaused) {
      this.isPaused = isPaused;
      this.processRequests();
    }
  }

  private answerFromCache(request: TileRequest): void {
    const uri = this.uris.get(getTileKey(request));
    if (uri !== undefined) {
      this.requests.delete(request);
      request.onReady(uri);
    }
  }

  /** The earliest tile of the longest-waiting asset, so that one decoder runs forward. */
  private findNextRequest(): TileRequest | undefined {
    const [oldest, ...others] = this.isPaused ? [] : this.requests;
    return others.reduce(
      (next, request) =>
        request.asset === next.asset && request.timeMs < next.timeMs
          ? request
          : next,
      oldest,
    );
  }

  private async processRequests(): Promise<void> {
    if (this.isRunning) {
      return;
    }
    this.isRunning = true;
    for (let request; (request = this.findNextRequest());) {
      await this.renderTile(request);
      if (!this.findNextRequest()) {
        await this.renderer.closeDecoders();
      }
    }
    this.isRunning = false;
  }

  private async renderTile(request: TileRequest): Promise<void> {
    try {
      const project = getTileProject(request.asset);
      const timeMs = Math.min(request.timeMs, getFilmDurationMs(project) - 1);
      const bytes = await renderJpeg(
        this.renderer,
        this.surfaces,
        project,
        timeMs,
        TILE_SIDE,
      );
      this.uris.add(
        getTileKey(request),
        `data:image/jpeg;base64,${btoa(String.fromCharCode(...bytes))}`,
      );
      this.uris.trimToCost(MAX_CACHED_TILE_COUNT);
      this.requests.forEach(pending => this.answerFromCache(pending));
    } catch {
      // The tile keeps its lane's colour. The preview reports a file that fails to decode.
      this.requests.delete(request);
    }
  }
}
