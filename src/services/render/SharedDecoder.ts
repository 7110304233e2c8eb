import {borrowFrame} from '@/engine/render/shaders';
import {BYTES_PER_PIXEL} from '@/engine/render/SurfacePool';
import type {SourceFrame} from '@/engine/render/types';
import type {DecoderPort} from '@/services/ports/media';
import {clamp} from '@/utils/math';
import {DecoderLease, type FrameRequest} from './DecoderLease';

const MAX_QUEUED_BYTES = 96 * 1024 * 1024;
const MAX_FRAME_OFFSET = 60;
/** A lower level makes turns longer and fewer. A higher one leaves more time for the other clips' turns. */
const REFILL_FULLNESS = 1 / 3;

/** The source time of the request's clip `frameOffset` output frames from now; undefined once it has ended. */
export type PredictSourceUs = (
  request: FrameRequest,
  frameOffset: number,
) => number | undefined;

/** The decoded frames of one clip. The first, if any, is the one that `request` asks for. */
interface FrameQueue {
  request: FrameRequest;
  entries: {sourceUs: number; frame: SourceFrame}[];
  /** Reported once the entries have run out. */
  failure?: unknown;
}

function dropStaleEntries({request, entries}: FrameQueue): void {
  while (entries.length > 0 && entries[0].sourceUs !== request.sourceUs) {
    entries.shift()?.frame.release();
  }
}

/**
 * Serves several clips from one decoder. Each turn starts over from a key frame,
 * so it copies as many of a clip's coming frames as the memory budget allows.
 */
export class SharedDecoder {
  private queues: FrameQueue[] = [];
  private predictSourceUs: PredictSourceUs | undefined;
  private fillTask: Promise<void> | null = null;
  private onProgress: (() => void) | undefined;

  constructor(
    private readonly decoder: DecoderPort,
    private readonly copyFrame: (frame: SourceFrame) => SourceFrame,
  ) {}

  /** The frames stay valid until the next call. With `predictSourceUs`, decoding goes on in the background. */
  async acquireFrames(
    requests: FrameRequest[],
    predictSourceUs?: PredictSourceUs,
  ): Promise<SourceFrame[]> {
    this.predictSourceUs = predictSourceUs;
    this.replaceQueues(requests.map(request => this.advanceQueue(request)));
    if (this.findNeediestQueue()) {
      this.fillTask ??= this.fillQueues();
    }
    for (const queue of this.queues) {
      while (queue.entries.length === 0) {
        if (queue.failure) {
          throw queue.failure;
        }
        await new Promise<void>(resolve => (this.onProgress = resolve));
      }
    }
    return this.queues.map(({entries}) => borrowFrame(entries[0].frame));
  }

  async close(): Promise<void> {
    this.replaceQueues([]);
    await this.fillTask;
  }

  private advanceQueue(request: FrameRequest): FrameQueue {
    const queue = this.queues.find(
      ({request: {clipId, path, maxSide}}) =>
        clipId === request.clipId &&
        path === request.path &&
        maxSide === request.maxSide,
    ) ?? {request, entries: []};
    queue.request = request;
    dropStaleEntries(queue);
    return queue;
  }

  private replaceQueues(queues: FrameQueue[]): void {
    for (const {entries} of this.queues.filter(
      queue => !queues.includes(queue),
    )) {
      entries.forEach(({frame}) => frame.release());
    }
    this.queues = queues;
  }

  /** From 0 for an empty queue to 1 for one that has its whole share of the budget. */
  private getFullness({entries}: FrameQueue): number {
    if (entries.length === 0) {
      return 0;
    }
    const {width, height} = entries[0].frame;
    const affordableCount = Math.floor(
      MAX_QUEUED_BYTES /
        this.queues.length /
        (width * height * BYTES_PER_PIXEL),
    );
    return entries.length / clamp(affordableCount, 1, MAX_FRAME_OFFSET);
  }

  private findNextSourceUs(queue: FrameQueue): number | undefined {
    const {request, entries} = queue;
    if (
      queue.failure ||
      !this.queues.includes(queue) ||
      this.getFullness(queue) >= 1
    ) {
      return undefined;
    }
    if (entries.length === 0) {
      return request.sourceUs;
    }
    // A clip holds its first frame where a transition starts before its footage.
    for (let offset = entries.length; offset <= MAX_FRAME_OFFSET; offset++) {
      const sourceUs = this.predictSourceUs?.(request, offset);
      if (
        sourceUs === undefined ||
        sourceUs > entries[entries.length - 1].sourceUs
      ) {
        return sourceUs;
      }
    }
    return undefined;
  }

  private findNeediestQueue(): FrameQueue | undefined {
    return this.queues
      .filter(
        queue =>
          this.getFullness(queue) <= REFILL_FULLNESS &&
          this.findNextSourceUs(queue) !== undefined,
      )
      .sort((a, b) => a.entries.length - b.entries.length)[0];
  }

  private async fillQueues(): Promise<void> {
    for (
      let queue = this.findNeediestQueue();
      queue;
      queue = this.findNeediestQueue()
    ) {
      const lease = new DecoderLease(this.decoder, queue.request);
      try {
        await this.fillQueue(queue, lease);
      } catch (error) {
        queue.failure = error;
        this.onProgress?.();
      }
      await lease.close();
    }
    this.fillTask = null;
  }

  private async fillQueue(
    queue: FrameQueue,
    lease: DecoderLease,
  ): Promise<void> {
    for (
      let sourceUs = this.findNextSourceUs(queue);
      sourceUs !== undefined;
      sourceUs = this.findNextSourceUs(queue)
    ) {
      const frame = await lease.decodeFrame({...queue.request, sourceUs});
      try {
        if (this.queues.includes(queue)) {
          queue.entries.push({sourceUs, frame: this.copyFrame(frame)});
          dropStaleEntries(queue);
        }
      } finally {
        frame.release();
      }
      this.onProgress?.();
    }
  }
}
