import type {SkSurface} from '@shopify/react-native-skia';
import {getFrameSize} from '@/engine/film/frameSize';
import type {Project} from '@/engine/film/model';
import {framesToMs, roundToFrame} from '@/engine/film/time';
import {drawFrame} from '@/engine/render/drawFrame';
import {planFrame} from '@/engine/render/planFrame';
import {listDrawnLayers} from '@/engine/render/plannedItems';
import {
  findSourceUs,
  listSourceRequests,
  listUpcomingRequests,
} from '@/engine/render/sourceRequests';
import type {SourceFrame} from '@/engine/render/types';
import {TaskQueue} from '@/utils/TaskQueue';
import type {FontService} from './FontService';
import type {ReadAhead} from './SharedDecoder';
import {
  SourceLoader,
  type Scrubbing,
  type SourceLoaderDependencies,
} from './SourceLoader';
import {UnusableMediaError} from './UnusableMediaError';

/** Shared by decoded stills and scratch surfaces. */
const MAX_TEXTURE_BYTES = 384 * 1024 * 1024;
const DECODER_CAPACITY = 4;
const DECODER_CAPACITY_4K = 2;
const OUTPUT_SCALE_4K = 2;

export interface RendererDependencies extends SourceLoaderDependencies {
  fonts: FontService;
}

export interface RenderOptions {
  /** Prepares the sources of the frames that follow. For playback and export. */
  looksAhead?: boolean;
  /** With `looksAhead`, lets a video that shares its decoder hold an earlier frame instead of delaying this one. */
  isRealTime?: boolean;
  /** The rate at which frames follow. By default it is the film's. */
  fps?: number;
  /** The output scale that sizes decoded frames, so that resizing the surface reopens no decoder. */
  decodeScale?: number;
  decoderCapacity?: number;
  /** Frees the stills, layouts and surfaces that this many frames have not used. By default they stay while there is room. */
  maxIdleFrameCount?: number;
  scrubbing?: Scrubbing;
  /** By default, media that fails to decode draws as a placeholder. */
  rejectsUnusableMedia?: boolean;
}

function createReadAhead(
  project: Project,
  timeMs: number,
  {fps = project.fps, isRealTime = false}: RenderOptions,
): ReadAhead {
  const frame = roundToFrame(timeMs, fps);
  return {
    isRealTime,
    predictSourceUs: ({clipId}, frameOffset) =>
      findSourceUs(project, clipId, framesToMs(frame + frameOffset, fps)),
  };
}

/** The one render function. Each renderer has its own decoders, so consumers do not move each other's. */
export class Renderer {
  private readonly queue = new TaskQueue();
  private readonly sources: SourceLoader;

  constructor(private readonly dependencies: RendererDependencies) {
    this.sources = new SourceLoader(dependencies);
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
          this.sources.markUnusable(error.hash);
        }
      }
    });
  }

  /** The next `render` opens them again, and retries the media that failed. */
  closeDecoders(): Promise<void> {
    return this.queue.runTask(() => this.sources.close());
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
          readAhead: createReadAhead(project, timeMs, options),
        }
      : {capacity, upcomingRequests: []};
    const frames = new Map<string, SourceFrame>();
    try {
      await this.sources.acquireFrames(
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
      this.sources.releaseFrames(frames);
      resources.trimCaches(options.maxIdleFrameCount);
      stills.trimToBytes(
        MAX_TEXTURE_BYTES - resources.surfaces.getByteCount(),
        options.maxIdleFrameCount,
      );
    }
  }
}
