import {clamp} from '@/utils/math';

/** Each step halves the pixel count. */
const SCALES = [1, 0.7, 0.5, 0.35];
const SAMPLE_COUNT = 5;
const FRAME_BUDGET_MS = 1000 / 30;

/** Lowers the playback resolution while frames exceed their budget, and raises it again when they fit. */
export class ResolutionGovernor {
  private scaleIndex = 0;
  private frameTimesMs: number[] = [];

  getScale(): number {
    return SCALES[this.scaleIndex];
  }

  recordFrameTime(frameTimeMs: number): void {
    this.frameTimesMs.push(frameTimeMs);
    if (this.frameTimesMs.length < SAMPLE_COUNT) {
      return;
    }
    // The median ignores a single stall, such as a seek.
    const medianMs = this.frameTimesMs.sort((a, b) => a - b)[SAMPLE_COUNT >> 1];
    this.frameTimesMs = [];
    if (medianMs > FRAME_BUDGET_MS) {
      this.scaleIndex++;
    } else if (medianMs < FRAME_BUDGET_MS / 3) {
      this.scaleIndex--;
    }
    this.scaleIndex = clamp(this.scaleIndex, 0, SCALES.length - 1);
  }
}
