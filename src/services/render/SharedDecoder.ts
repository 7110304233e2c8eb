import {borrowFrame} from '@/engine/render/shaders';
import type {SourceFrame} from '@/engine/render/types';
import type {DecoderPort} from '@/services/ports/media';
import {clamp} from '@/utils/math';
import {DecoderLease, type FrameRequest} from './DecoderLease';
import {FrameQueue} from './FrameQueue';

const MAX_QUEUED_BYTES = 96 * 1024 * 1024;
const MAX_FRAME_OFFSET = 60;
/** A lower level makes turns longer and fewer. A higher one leaves more time for the other clips' turns. */
const REFILL_FULLNESS = 1 / 3;

/** The source time of the request's clip `frameOffset` output frames from now; undefined once it has ended. */
type PredictSourceUs = (
  request: FrameRequest,
  frameOffset: number,
) => number | undefined;

export interface ReadAhead {
  predictSourceUs: PredictSourceUs;
  /** A clip whose frame is not ready shows its last one, so that the rest of the film plays on. */
  isRealTime: boolean;
}

/**
 * Serves several clips from one decoder. Each turn starts over from a key frame,
 * so it copies as many of a clip's coming frames as the memory budget allows.
 */
export class SharedDecoder {
  private queues: FrameQueue[] = [];
  private readAhead: ReadAhead | undefined;
  private turnCount = 0;
  private fillTask: Promise<void> | null = null;
  private onProgress: (() => void) | undefined;

  constructor(
    private readonly decoder: DecoderPort,
    private readonly copyFrame: (frame: SourceFrame) => SourceFrame,
  ) {}

  /** The frames stay valid until the next call. With `readAhead`, decoding goes on in the background. */
  async acquireFrames(
    requests: FrameRequest[],
    readAhead?: ReadAhead,
  ): Promise<SourceFrame[]> {
    this.readAhead = readAhead;
    this.replaceQueues(requests.map(request => this.advanceQueue(request)));
    if (this.findNeediestQueue()) {
      this.fillTask ??= this.fillQueues();
    }
    for (const queue of this.queues) {
      while (!this.findShownFrame(queue)) {
        if (queue.failure) {
          throw queue.failure;
        }
        await new Promise<void>(resolve => (this.onProgress = resolve));
      }
    }
    return this.queues.map(queue => borrowFrame(this.findShownFrame(queue)!));
  }

  async close(): Promise<void> {
    this.replaceQueues([]);
    await this.fillTask;
  }

  private findShownFrame(queue: FrameQueue): SourceFrame | undefined {
    return queue.findFrame(this.readAhead?.isRealTime ?? false);
  }

  private advanceQueue(request: FrameRequest): FrameQueue {
    const queue =
      this.queues.find(
        ({request: {clipId, path, maxSide}}) =>
          clipId === request.clipId &&
          path === request.path &&
          maxSide === request.maxSide,
      ) ?? new FrameQueue(request);
    queue.moveTo(request);
    return queue;
  }

  private replaceQueues(queues: FrameQueue[]): void {
    this.queues
      .filter(queue => !queues.includes(queue))
      .forEach(queue => queue.releaseFrames());
    this.queues = queues;
  }

  /** From 0 for an empty queue to 1 for one that has its whole share of the budget. */
  private getFullness(queue: FrameQueue): number {
    const {entries} = queue;
    if (entries.length === 0) {
      return 0;
    }
    const affordableCount = Math.floor(
      MAX_QUEUED_BYTES / this.queues.length / queue.getFrameByteCount(),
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
      const sourceUs = this.readAhead?.predictSourceUs(request, offset);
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
      .sort(
        (a, b) => a.entries.length - b.entries.length || a.turn - b.turn,
      )[0];
  }

  private async fillQueues(): Promise<void> {
    for (
      let queue = this.findNeediestQueue();
      queue;
      queue = this.findNeediestQueue()
    ) {
      queue.turn = ++this.turnCount;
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

  /** In real time, a slow decoder may never fill a queue, and a clip with nothing to show holds up the film. */
  private isTurnOver(frameCount: number): boolean {
    return (
      this.readAhead?.isRealTime === true &&
      (frameCount >= MAX_FRAME_OFFSET ||
        this.queues.some(queue => !this.findShownFrame(queue)))
    );
  }

  private async fillQueue(
    queue: FrameQueue,
    lease: DecoderLease,
  ): Promise<void> {
    for (
      let frameCount = 0;
      frameCount === 0 || !this.isTurnOver(frameCount);
      frameCount++
    ) {
      const sourceUs = this.findNextSourceUs(queue);
      if (sourceUs === undefined) {
        return;
      }
      const frame = await lease.decodeFrame({...queue.request, sourceUs});
      try {
        if (this.queues.includes(queue)) {
          queue.addFrame(sourceUs, this.copyFrame(frame));
        }
      } finally {
        frame.release();
      }
      this.onProgress?.();
    }
  }
}
