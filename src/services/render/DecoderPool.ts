import type {SourceFrame} from '@/engine/render/types';
import type {DecoderPort} from '@/services/ports/media';
import {DecoderLease, type FrameRequest} from './DecoderLease';

/** Leases decoders to the visible clips and to those after the next cut. One call at a time. */
export class DecoderPool {
  private leases: DecoderLease[] = [];

  /** `copyFrame` returns a frame that outlives its decoder. */
  constructor(
    private readonly decoder: DecoderPort,
    private readonly copyFrame: (frame: SourceFrame) => SourceFrame,
  ) {}

  /**
   * Returns one frame per request, with at most `capacity` decoders open.
   * The caller releases the frames before its next call.
   */
  async acquireFrames(
    requests: FrameRequest[],
    upcomingRequests: FrameRequest[],
    capacity: number,
  ): Promise<SourceFrame[]> {
    const isOverCapacity = requests.length > capacity;
    // Over capacity, the last slot serves the remaining requests in turn.
    const leasedRequests = isOverCapacity
      ? requests.slice(0, capacity - 1)
      : [...requests, ...upcomingRequests].slice(0, capacity);
    await this.assignLeases(leasedRequests, requests.length);

    const results = await Promise.allSettled(
      this.leases
        .slice(0, requests.length)
        .map((lease, index) => lease.decodeFrame(requests[index])),
    );
    const frames = results.flatMap(result =>
      result.status === 'fulfilled' ? [result.value] : [],
    );
    try {
      const failure = results.find(result => result.status === 'rejected');
      if (failure) {
        throw failure.reason;
      }
      for (const request of requests.slice(frames.length)) {
        frames.push(await this.decodeAndCopy(request));
      }
      return frames;
    } catch (error) {
      frames.forEach(frame => frame.release());
      await this.closeDecoders();
      throw error;
    }
  }

  isWithinReach(request: FrameRequest): boolean {
    return this.leases.some(lease => lease.isWithinReach(request));
  }

  async closeDecoders(): Promise<void> {
    await Promise.all(this.leases.splice(0).map(lease => lease.close()));
  }

  /** Afterwards `leases[i]` serves `requests[i]`. Requests from `visibleCount` on are look-ahead. */
  private async assignLeases(
    requests: FrameRequest[],
    visibleCount: number,
  ): Promise<void> {
    const reusedLeases = requests.map(request =>
      this.takeNearestLease(request),
    );
    await this.closeDecoders();
    this.leases = requests.map((request, index) => {
      const lease =
        reusedLeases[index] ?? new DecoderLease(this.decoder, request);
      if (!reusedLeases[index] && index >= visibleCount) {
        lease.prefetchFrame();
      }
      return lease;
    });
  }

  private takeNearestLease(request: FrameRequest): DecoderLease | undefined {
    const distances = this.leases.map(lease =>
      lease.getSeekDistanceUs(request),
    );
    const minDistance = Math.min(...distances);
    return minDistance === Infinity
      ? undefined
      : this.leases.splice(distances.indexOf(minDistance), 1)[0];
  }

  private async decodeAndCopy(request: FrameRequest): Promise<SourceFrame> {
    const lease = new DecoderLease(this.decoder, request);
    let frame: SourceFrame | undefined;
    try {
      frame = await lease.decodeFrame(request);
      return this.copyFrame(frame);
    } finally {
      frame?.release();
      await lease.close();
    }
  }
}
