import {CHANNEL_COUNT, msToSamples} from '@/engine/sound/pcmFormat';
import {
  startWallClock,
  type PlaybackClock,
} from '@/services/player/PlaybackClock';
import type {AudioOutput} from '@/services/ports/media';

const BLOCK_MS = 200;
/** Enough to ride out a slow frame, and little enough that an edit is heard soon. */
const TARGET_QUEUE_MS = 500;

/** Plays mixed blocks, and reports the time of what is being heard. Reading the time keeps the queue full. */
export class SoundClock implements PlaybackClock {
  private enqueuedMs = 0;
  private isFilling = false;
  private isStopped = false;
  private fallbackClock: PlaybackClock | null = null;

  constructor(
    private readonly output: AudioOutput,
    private readonly mixNextBlock: (sampleCount: number) => Promise<Int16Array>,
    private readonly startMs: number,
  ) {
    this.fillQueue();
  }

  getTimeMs(): number {
    this.fillQueue();
    return (
      this.fallbackClock?.getTimeMs() ??
      this.startMs + this.output.getPlayedUs() / 1000
    );
  }

  stop(): void {
    if (!this.isStopped) {
      this.isStopped = true;
      this.output.close();
    }
  }

  private enqueueBlock(block: Int16Array): void {
    try {
      this.output.enqueueSamples(block);
      this.enqueuedMs += BLOCK_MS;
    } catch {
      // The system takes the output away for a phone call.
      this.fallbackClock = startWallClock(
        this.startMs + this.output.getPlayedUs() / 1000,
      );
      this.stop();
    }
  }

  private async fillQueue(): Promise<void> {
    if (this.isFilling) {
      return;
    }
    this.isFilling = true;
    const sampleCount = msToSamples(BLOCK_MS);
    while (
      !this.isStopped &&
      this.enqueuedMs - this.output.getPlayedUs() / 1000 < TARGET_QUEUE_MS
    ) {
      // The picture plays on past a block that cannot be read. An export reports the failure.
      const block = await this.mixNextBlock(sampleCount).catch(
        () => new Int16Array(sampleCount * CHANNEL_COUNT),
      );
      if (!this.isStopped) {
        this.enqueueBlock(block);
      }
    }
    this.isFilling = false;
  }
}
