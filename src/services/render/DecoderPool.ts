import {borrowFrame} from '@/engine/render/shaders';
import type {SourceFrame} from '@/engine/render/types';
import type {DecoderPort} from '@/services/ports/media';
import {DecoderLease, type FrameRequest} from './DecoderLease';
import {SharedDecoder, type ReadAhead} from './SharedDecoder';

function isSameFrame(a: FrameRequest, b: FrameRequest): boolean {
  return (
    a.path === b.path && a.sourceUs === b.sourceUs && a.maxSide === b.maxSide
  );
}

function listDistinctRequests(requests: FrameRequest[]): FrameRequest[] {
  return requests.filter(
    request => requests.find(other => isSameFrame(other, request)) === request,
  );
}

export interface DecodingPlan<Request = FrameRequest> {
  /** The most decoders that may be open. */
  capacity: number;
  /** These get a decoder ahead of time, where one is free. */
  upcomingRequests: Request[];
  readAhead?: ReadAhead;
}

/** Leases decoders to the visible clips and to those after the next cut. One call at a time. */
export class DecoderPool {
  private leases: DecoderLease[] = [];
  private readonly sharedDecoder: SharedDecoder;

  /** `copyFrame` returns a frame that outlives its decoder. */
  constructor(
    private readonly decoder: DecoderPort,
    copyFrame: (frame: SourceFrame) => SourceFrame,
  ) {
    this.sharedDecoder = new SharedDecoder(decoder, copyFrame);
  }

  /** Returns one frame per request. The caller releases them all before its next call. */
  async acquireFrames(
    requests: FrameRequest[],
    plan: DecodingPlan,
  ): Promise<SourceFrame[]> {
    // The smallest frames come last, because they are the cheapest to copy.
    const distinctRequests = listDistinctRequests(requests).sort(
      (a, b) => b.maxSide - a.maxSide,
    );
    const frames = await this.decodeFrames(distinctRequests, plan);
    return requests.map(request => {
      const index = distinctRequests.findIndex(other =>
        isSameFrame(other, request),
      );
      return distinctRequests[index] === request
        ? frames[index]
        : borrowFrame(frames[index]);
    });
  }

  isWithinReach(request: FrameRequest): boolean {
    return this.leases.some(lease => lease.isWithinReach(request));
  }

  async closeDecoders(): Promise<void> {
    await Promise.all([this.closeLeases(), this.sharedDecoder.close()]);
  }

  private async closeLeases(): Promise<void> {
    await Promise.all(this.leases.splice(0).map(lease => lease.close()));
  }

  private async decodeFrames(
    requests: FrameRequest[],
    {capacity, upcomingRequests, readAhead}: DecodingPlan,
  ): Promise<SourceFrame[]> {
    if (requests.length > capacity) {
      await this.assignLeases(requests.slice(0, capacity - 1), capacity - 1);
    } else {
      await this.sharedDecoder.close();
      await this.assignLeases(
        [...requests, ...listDistinctRequests(upcomingRequests)].slice(
          0,
          capacity,
        ),
        requests.length,
      );
    }
    const results = await Promise.allSettled([
      ...this.leases
        .slice(0, requests.length)
        .map((lease, index) => lease.decodeFrame(requests[index])),
      this.sharedDecoder.acquireFrames(
        requests.slice(this.leases.length),
        readAhead,
      ),
    ]);
    const frames = results.flatMap(result =>
      result.status === 'fulfilled' ? result.value : [],
    );
    const failure = results.find(result => result.status === 'rejected');
    if (failure) {
      frames.forEach(frame => frame.release());
      await this.closeDecoders();
      throw failure.reason;
    }
    return frames;
  }

  /** Afterwards `leases[i]` serves `requests[i]`. Requests from `visibleCount` on are look-ahead. */
  private async assignLeases(
    requests: FrameRequest[],
    visibleCount: number,
  ): Promise<void> {
    const reusedLeases = requests.map(request =>
      this.takeNearestLease(request),
    );
    await this.closeLeases();
    this.leases = requests.map((request, index) => {
      const lease =
        reusedLeases[index] ?? new DecoderLease(this.decoder, request);
      if (
        index >= visibleCount &&
        !reusedLeases[index]?.isLeasedTo(request.clipId)
      ) {
        lease.prefetchFrame(request);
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
}
