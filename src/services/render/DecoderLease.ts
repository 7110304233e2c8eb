import type {SourceRequest} from '@/engine/render/sourceRequests';
import type {SourceFrame} from '@/engine/render/types';
import type {DecoderPort, FrameSource} from '@/services/ports/media';
import {PortError} from '@/services/ports/PortError';
import {withTimeout} from '@/utils/withTimeout';
import {attributeFailureTo} from './UnusableMediaError';

const DECODE_TIMEOUT_MS = 30_000;
const MAX_REACH_US = 300_000;

export interface FrameRequest extends SourceRequest {
  path: string;
}

/** One open video decoder and its position. */
export class DecoderLease {
  private source: Promise<FrameSource>;

  constructor(
    decoder: DecoderPort,
    private lastRequest: FrameRequest,
  ) {
    this.source = decoder.openFrameSource(
      lastRequest.path,
      lastRequest.maxSide,
    );
  }

  /** How far this decoder must move for `request`; Infinity when it cannot serve it. */
  getSeekDistanceUs(request: FrameRequest): number {
    const {path, maxSide, sourceUs} = this.lastRequest;
    return path === request.path && maxSide === request.maxSide
      ? Math.abs(request.sourceUs - sourceUs)
      : Infinity;
  }

  /** Whether `request` is only a few frames ahead. */
  isWithinReach(request: FrameRequest): boolean {
    return (
      request.sourceUs >= this.lastRequest.sourceUs &&
      this.getSeekDistanceUs(request) <= MAX_REACH_US
    );
  }

  decodeFrame(request: FrameRequest): Promise<SourceFrame> {
    this.lastRequest = request;
    return withTimeout(
      this.source
        .then(source => source.getFrameAt(request.sourceUs))
        .catch(attributeFailureTo(request.asset)),
      DECODE_TIMEOUT_MS,
      () =>
        new PortError(
          'interrupted',
          `decoding sourceUs=${request.sourceUs} exceeded ${DECODE_TIMEOUT_MS} ms`,
        ),
      frame => frame.release(),
    );
  }

  isLeasedTo(clipId: string): boolean {
    return this.lastRequest.clipId === clipId;
  }

  /** Seeks in the background. A failure is reported by the next `decodeFrame`. */
  prefetchFrame(request: FrameRequest): void {
    this.lastRequest = request;
    this.source = this.source.then(async source => {
      await source.getFrameAt(request.sourceUs).then(
        frame => frame.release(),
        () => undefined,
      );
      return source;
    });
    this.source.catch(() => undefined);
  }

  async close(): Promise<void> {
    await this.source.then(
      source => source.close(),
      () => undefined,
    );
  }
}
