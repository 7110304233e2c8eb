import {borrowFrame} from '@/engine/render/shaders';
import {BYTES_PER_PIXEL} from '@/engine/render/SurfacePool';
import type {SourceFrame} from '@/engine/render/types';
import type {DecoderPort} from '@/services/ports/media';
import {LruCache} from '@/utils/LruCache';
import {DecoderLease, type FrameRequest} from './DecoderLease';

/** One frame is kept per slot of source time. */
const SLOT_US = 100_000;
/** Slots are filled a chunk at a time, in the decoder's own direction. */
const SLOTS_PER_CHUNK = 10;
const CHUNK_COUNT_BEHIND = 2;
const MAX_SLOT_DISTANCE = 5;
const MAX_SIDE = 480;
const MAX_BYTES = 40 * 1024 * 1024;

function getSlotKey({path}: FrameRequest, slot: number): string {
  return `${slot}:${path}`;
}

/**
 * Small frames of the footage just before the playhead. A decoder can only go backward by starting
 * over from a key frame, so these stand in until the finger rests.
 */
export class ScrubCache {
  private readonly frames = new LruCache<string, SourceFrame>(frame =>
    frame.release(),
  );
  private positions: readonly FrameRequest[] = [];
  private fillTask: Promise<void> | null = null;

  constructor(
    private readonly decoder: DecoderPort,
    private readonly copyFrame: (frame: SourceFrame) => SourceFrame,
  ) {}

  /** The cache owns the frame, which stays valid until `trimToBudget`. */
  findNearestFrame(request: FrameRequest): SourceFrame | undefined {
    const slot = Math.round(request.sourceUs / SLOT_US);
    for (let distance = 0; distance <= MAX_SLOT_DISTANCE; distance++) {
      const frame =
        this.frames.get(getSlotKey(request, slot + distance)) ??
        this.frames.get(getSlotKey(request, slot - distance));
      if (frame) {
        return borrowFrame(frame);
      }
    }
    return undefined;
  }

  /** Fills the cache behind `positions` in the background, with one decoder. An empty list stops it. */
  followPositions(positions: readonly FrameRequest[]): void {
    this.positions = positions;
    if (positions.length > 0) {
      // A failure is reported by the exact decode of the same file.
      this.fillTask ??= this.fillMissingChunks()
        .catch(() => undefined)
        .finally(() => (this.fillTask = null));
    }
  }

  trimToBudget(): void {
    this.frames.trimToCost(MAX_BYTES);
  }

  async clear(): Promise<void> {
    this.positions = [];
    await this.fillTask;
    this.frames.trimToCost(0);
  }

  private async fillMissingChunks(): Promise<void> {
    for (
      let chunk = this.findMissingChunk();
      chunk;
      chunk = this.findMissingChunk()
    ) {
      await this.decodeSlots(
        {...chunk.position, maxSide: MAX_SIDE},
        chunk.slots,
      );
    }
  }

  /** The nearest chunk that has empty slots. */
  private findMissingChunk():
    {position: FrameRequest; slots: number[]} | undefined {
    for (
      let chunkOffset = 0;
      chunkOffset <= CHUNK_COUNT_BEHIND;
      chunkOffset++
    ) {
      for (const position of this.positions) {
        const firstSlot =
          (Math.floor(position.sourceUs / SLOT_US / SLOTS_PER_CHUNK) -
            chunkOffset) *
          SLOTS_PER_CHUNK;
        const slots = Array.from(
          {length: SLOTS_PER_CHUNK},
          (_, index) => firstSlot + index,
        ).filter(
          slot => slot >= 0 && !this.frames.get(getSlotKey(position, slot)),
        );
        if (slots.length > 0) {
          return {position, slots};
        }
      }
    }
    return undefined;
  }

  private async decodeSlots(
    request: FrameRequest,
    slots: number[],
  ): Promise<void> {
    const lease = new DecoderLease(this.decoder, request);
    try {
      for (const slot of slots) {
        if (!this.positions.some(({path}) => path === request.path)) {
          return;
        }
        const frame = await lease.decodeFrame({
          ...request,
          sourceUs: slot * SLOT_US,
        });
        this.frames.add(
          getSlotKey(request, slot),
          this.copyFrame(frame),
          frame.width * frame.height * BYTES_PER_PIXEL,
        );
        frame.release();
      }
    } finally {
      await lease.close();
    }
  }
}
