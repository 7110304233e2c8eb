import type {RenderResources} from '@/engine/render/RenderResources';
import type {SourceRequest} from '@/engine/render/sourceRequests';
import type {SourceFrame} from '@/engine/render/types';
import type {MediaStore} from '@/services/MediaStore';
import type {DecoderPort} from '@/services/ports/media';
import {copyFrame} from './copyFrame';
import type {FrameRequest} from './DecoderLease';
import {DecoderPool, type DecodingPlan} from './DecoderPool';
import {ScrubCache} from './ScrubCache';
import type {StillCache} from './StillCache';

export interface SourceLoaderDependencies {
  decoder: DecoderPort;
  mediaStore: MediaStore;
  resources: RenderResources;
  stills: StillCache;
}

/** `possible` prepares for scrubbing. `active` also lets a nearby small frame stand in for one that is slow to reach. */
export type Scrubbing = 'possible' | 'active';

function isVideoRequest(request: SourceRequest): boolean {
  return request.asset.type === 'video';
}

/** Gets one renderer's stills and video frames from the caches and the decoders. One call at a time. */
export class SourceLoader {
  private readonly decoders: DecoderPool;
  private readonly scrubCache: ScrubCache;
  private readonly unusableHashes = new Set<string>();

  constructor(private readonly dependencies: SourceLoaderDependencies) {
    const {decoder, resources} = dependencies;
    const createCopy = (frame: SourceFrame): SourceFrame =>
      copyFrame(frame, resources);
    this.decoders = new DecoderPool(decoder, createCopy);
    this.scrubCache = new ScrubCache(decoder, createCopy);
  }

  /** Until `close`, this media counts as missing. */
  markUnusable(hash: string): void {
    this.unusableHashes.add(hash);
  }

  releaseFrames(frames: ReadonlyMap<string, SourceFrame>): void {
    frames.forEach(frame => frame.release());
    this.scrubCache.trimToBudget();
  }

  async close(): Promise<void> {
    this.unusableHashes.clear();
    await Promise.all([this.decoders.closeDecoders(), this.scrubCache.clear()]);
  }

  /** Fills `frames` by clip id, so that the caller can release them after a partial failure. */
  async acquireFrames(
    frames: Map<string, SourceFrame>,
    requests: SourceRequest[],
    plan: DecodingPlan<SourceRequest>,
    scrubbing: Scrubbing | undefined,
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
    scrubbing: Scrubbing | undefined,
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
