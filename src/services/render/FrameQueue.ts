import {BYTES_PER_PIXEL} from '@/engine/render/SurfacePool';
import type {SourceFrame} from '@/engine/render/types';
import type {FrameRequest} from './DecoderLease';

/** The decoded frames of one clip. The first, if any, is the one that `request` asks for. */
export class FrameQueue {
  readonly entries: {sourceUs: number; frame: SourceFrame}[] = [];
  /** The number of its last turn on the decoder. */
  turn = 0;
  /** Reported once the entries have run out. */
  failure: unknown;
  /** The last frame before the one that `request` asks for. */
  private lateFrame: SourceFrame | undefined;

  constructor(public request: FrameRequest) {}

  findFrame(acceptsLateFrame: boolean): SourceFrame | undefined {
    return (
      this.entries[0]?.frame ??
      (acceptsLateFrame && !this.failure ? this.lateFrame : undefined)
    );
  }

  /** Of one frame. The queue must not be empty. */
  getFrameByteCount(): number {
    const {width, height} = this.entries[0].frame;
    return width * height * BYTES_PER_PIXEL;
  }

  moveTo(request: FrameRequest): void {
    if (request.sourceUs < this.request.sourceUs) {
      this.setLateFrame(undefined);
    }
    this.request = request;
    this.dropStaleEntries();
  }

  addFrame(sourceUs: number, frame: SourceFrame): void {
    this.entries.push({sourceUs, frame});
    this.dropStaleEntries();
  }

  releaseFrames(): void {
    this.entries.splice(0).forEach(({frame}) => frame.release());
    this.setLateFrame(undefined);
  }

  private setLateFrame(frame: SourceFrame | undefined): void {
    this.lateFrame?.release();
    this.lateFrame = frame;
  }

  private dropStaleEntries(): void {
    const {request, entries} = this;
    while (entries.length > 0 && entries[0].sourceUs !== request.sourceUs) {
      const {sourceUs, frame} = entries.shift()!;
      if (sourceUs < request.sourceUs) {
        this.setLateFrame(frame);
      } else {
        frame.release();
      }
    }
  }
}
