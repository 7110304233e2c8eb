import {BYTES_PER_PIXEL} from '@/engine/render/SurfacePool';
import type {SourceFrame} from '@/engine/render/types';
import type {DecoderPort} from '@/services/ports/media';
import {LruCache} from '@/utils/LruCache';
import type {FrameRequest} from './DecoderLease';
import {attributeFailureTo} from './UnusableMediaError';

interface SharedStill {
  frame: SourceFrame;
  /** The cache holds one reference, and each acquired frame another. */
  referenceCount: number;
}

function releaseReference(still: SharedStill): void {
  still.referenceCount--;
  if (still.referenceCount === 0) {
    still.frame.release();
  }
}

/** Decoded stills, shared by all renderers. */
export class StillCache {
  private readonly stills = new LruCache<string, SharedStill>(releaseReference);
  private readonly pendingDecodes = new Map<string, Promise<void>>();

  constructor(private readonly decoder: DecoderPort) {}

  /** The frame stays valid until the caller releases it, also after eviction. */
  async acquireFrame(request: FrameRequest): Promise<SourceFrame> {
    const key = `${request.maxSide}:${request.path}`;
    const still = this.stills.get(key);
    if (!still) {
      await this.decodeOnce(key, request);
      return this.acquireFrame(request);
    }
    still.referenceCount++;
    return {...still.frame, release: () => releaseReference(still)};
  }

  /** Decodes in the background. A failure is reported by the `acquireFrame` that needs the still. */
  prefetchFrame(request: FrameRequest): void {
    this.acquireFrame(request).then(
      frame => frame.release(),
      () => undefined,
    );
  }

  trimToBytes(maxBytes: number, maxIdleFrameCount?: number): void {
    this.stills.trimToCost(maxBytes, maxIdleFrameCount);
  }

  private decodeOnce(key: string, request: FrameRequest): Promise<void> {
    const pending =
      this.pendingDecodes.get(key) ??
      this.decoder
        .decodeImage(request.path, request.maxSide)
        .catch(attributeFailureTo(request.asset))
        .then(frame =>
          this.stills.add(
            key,
            {frame, referenceCount: 1},
            frame.width * frame.height * BYTES_PER_PIXEL,
          ),
        )
        .finally(() => this.pendingDecodes.delete(key));
    this.pendingDecodes.set(key, pending);
    return pending;
  }
}
