import type {SkSurface} from '@shopify/react-native-skia';
import {getFrameSize} from '@/engine/film/frameSize';
import type {Project} from '@/engine/film/model';
import {framesToMs, roundToFrame} from '@/engine/film/time';
import {drawFrame} from '@/engine/render/drawFrame';
import {planFrame} from '@/engine/render/planFrame';
import {listDrawnLayers} from '@/engine/render/plannedItems';
import type {RenderResources} from '@/engine/render/RenderResources';
import {
  findSourceUs,
  listSourceRequests,
  listUpcomingRequests,
  type SourceRequest,
} from '@/engine/render/sourceRequests';
import type {SourceFrame} from '@/engine/render/types';
import type {MediaStore} from '@/services/MediaStore';
import type {DecoderPort} from '@/services/ports/media';
import {TaskQueue} from '@/utils/TaskQueue';
import {copyFrame} from './copyFrame';
import type {FrameRequest} from './DecoderLease';
import {DecoderPool, type DecodingPlan} from './DecoderPool';
import type {FontService} from './FontService';
import {ScrubCache} from './ScrubCache';
import type {PredictSourceUs} from './SharedDecoder';
import type {StillCache} from './StillCache';
import {UnusableMediaError} from './UnusableMediaError';

/** Shared by decoded stills and scratch surfaces. */
const MAX_TEXTURE_BYTES = 384 * 1024 * 1024;
const DECODER_CAPACITY = 4;
const DECODER_CAPACITY_4K = 2;
const OUTPUT_SCALE_4K = 2;

export interface RendererDependencies {
  decoder: DecoderPort;
  mediaStore: MediaStore;
  resources: RenderResources;
  stills: StillCache;
  fonts: FontService;
}

export interface RenderOptions {
  /** Prepares the sources of the frames that follow. For playback and export. */
  looksAhead?: boolean;
  /** The rate at which they follow. By default it is the film's. */
  fps?: number;
  /** The output scale that sizes decoded frames, so that resizing the surface reopens no decoder. */
  decodeScale?: number;
  decoderCapacity?: number;
  /** Frees the stills and layouts that this many frames have not used. By default they stay while there is room. */
  maxIdleFrameCount?: number;
  /** `possible` prepares for scrubbing. `active` also lets a nearby small frame stand in for one that is slow to reach. */
  scrubbing?: 'possible' | 'active';
  /** By default, media that fails to decode draws as a placeholder. */
  rejectsUnusableMedia?: boolean;
}

function isVideoRequest(request: SourceRequest): boolean {
  return request.asset.type === 'video';
}

function createPredictor(
  project: Project,
  timeMs: number,
  fps: number,
): PredictSourceUs {
  const frame = roundToFrame(timeMs, fps);
  return ({clipId}, frameOffset) =>
    findSourceUs(project, clipId, framesToMs(frame + frameOffset, fps));
}

/** The one render function. Each renderer has its own decoders, so consumers do not move each other's. */
export class Renderer {
  private readonly queue = new TaskQueue();
  private readonly decoders: DecoderPool;
  private readonly scrubCache: ScrubCache;
  private readonly unusableHashes = new Set<string>();

  constructor(private readonly dependencies: RendererDependencies) {
    const {decoder, resources} = dependencies;
    const createCopy = (frame: SourceFrame): SourceFrame =>
      copyFrame(frame, resources);
    this.decoders = new DecoderPool(decoder, createCopy);
    this.scrubCache = new ScrubCache(decoder, createCopy);
  }

  /**
   * Draws the film at `timeMs` over the whole of `surface`, whose size sets the resolution.
   * The consumer of the surface flushes it.
   */
  render(
    project: Project,
    timeMs: number,
    surface: SkSurface,
    options: RenderOptions = {},
  ): Promise<void> {
    return this.queue.runTask(async () => {
      for (;;) {
        try {
          return await this.renderFrame(project, timeMs, surface, options);
        } catch (error) {
          if (
            options.rejectsUnusableMedia ||
            !(error instanceof UnusableMediaError)
          ) {
            throw error;
          }
          this.unusableHashes.add(error.hash);
        }
      }
    });
  }

  /** The next `render` opens them again, and retries the media that failed. */
  closeDecoders(): Promise<void> {
    return this.queue.runTask(async () => {
      this.unusableHashes.clear();
      await Promise.all([
        this.decoders.closeDecoders(),
        this.scrubCache.clear(),
      ]);
    });
  }

  private async renderFrame(
    project: Project,
    timeMs: number,
    surface: SkSurface,
    options: RenderOptions,
  ): Promise<void> {
    const {resources, stills, fonts} = this.dependencies;
    const outputSize = {width: surface.width(), height: surface.height()};
    const scale =
      options.decodeScale ??
      outputSize.width / getFrameSize(project.aspect).width;
    const capacity =
      options.decoderCapacity ??
      (scale >= OUTPUT_SCALE_4K ? DECODER_CAPACITY_4K : DECODER_CAPACITY);

    const plan = planFrame(project, timeMs);
    await fonts.loadFontsFor(listDrawnLayers(plan.items));
    const requests = listSourceRequests(plan, scale);
    const decodingPlan = options.looksAhead
      ? {
          capacity,
          upcomingRequests: listUpcomingRequests(project, timeMs, scale),
          predictSourceUs: createPredictor(
            project,
            timeMs,
            options.fps ?? project.fps,
          ),
        }
      : {capacity, upcomingRequests: []};
    const frames = new Map<string, SourceFrame>();
    try {
      await this.acquireFrames(
        frames,
        requests,
        decodingPlan,
        options.scrubbing,
      );
      const missing = requests.find(({clipId}) => !frames.has(clipId));
      if (missing && options.rejectsUnusableMedia) {
        throw new UnusableMediaError(missing.asset);
      }
      drawFrame(surface.getCanvas(), outputSize, plan, frames, resources);
    } finally {
      frames.forEach(frame => frame.release());
      this.scrubCache.trimToBudget();
      resources.trimCaches(options.maxIdleFrameCount);
      stills.trimToBytes(
        MAX_TEXTURE_BYTES - resources.surfaces.getByteCount(),
        options.maxIdleFrameCount,
      );
    }
  }

  /** Fills `frames` by clip id, so that the caller can release them after a partial failure. */
  private async acquireFrames(
    frames: Map<string, SourceFrame>,
    requests: SourceRequest[],
    plan: DecodingPlan<SourceRequest>,
    scrubbing: RenderOptions['scrubbing'],
  ): Promise<void> {
    const {stills} = this.dependencies;
    const visible = await this.locateRequests(requests);
    const upcoming = await this.locateRequests(
      plan.upcomingRequests.filter(
        ({clipId}) => !requests.some(request => request.clipId === clipId),
      ),
    );
    await this.acquireVideoFrames(
      frames,
      visible.filter(isVideoRequest),
      {...plan, upcomingRequests: upcoming.filter(isVideoRequest)},
      scrubbing,
    );
    for (const request of visible) {
      if (!isVideoRequest(request)) {
        frames.set(request.clipId, await stills.acquireFrame(request));
      }
    }
    for (const request of upcoming) {
      if (!isVideoRequest(request)) {
        stills.prefetchFrame(request);
      }
    }
  }

  private async acquireVideoFrames(
    frames: Map<string, SourceFrame>,
    visible: FrameRequest[],
    plan: DecodingPlan,
    scrubbing: RenderOptions['scrubbing'],
  ): Promise<void> {
    const approximated: FrameRequest[] = [];
    const exact: FrameRequest[] = [];
    for (const request of visible) {
      const nearbyFrame =
        scrubbing === 'active' &&
        !this.decoders.isWithinReach(request) &&
        this.scrubCache.findNearestFrame(request);
      if (nearbyFrame) {
        frames.set(request.clipId, nearbyFrame);
      }
      (nearbyFrame ? approximated : exact).push(request);
    }
    // An approximated clip keeps its decoder for the exact frame that follows.
    const decoded = await this.decoders.acquireFrames(exact, {
      ...plan,
      upcomingRequests: [...approximated, ...plan.upcomingRequests],
    });
    exact.forEach((request, index) =>
      frames.set(request.clipId, decoded[index]),
    );
    this.scrubCache.followPositions(
      scrubbing && visible.length < plan.capacity ? visible : [],
    );
  }

  /** Drops the requests whose media is missing; those clips draw a placeholder. */
  private async locateRequests(
    requests: SourceRequest[],
  ): Promise<FrameRequest[]> {
    const located: FrameRequest[] = [];
    for (const request of requests) {
      const path = await this.dependencies.mediaStore.findPath(
        request.asset.hash,
      );
      if (path !== null && !this.unusableHashes.has(request.asset.hash)) {
        located.push({...request, path});
      }
    }
    return located;
  }
}
