import {CHANNEL_COUNT, SAMPLE_RATE} from './pcmFormat';

/** Sound is analysed in hops of this length. */
export const HOP_MS = 10;
export const HOP_SAMPLE_COUNT = (SAMPLE_RATE * HOP_MS) / 1000;

/** Every second sample is read. Aliasing keeps a level, so it does no harm. */
const VALUE_STRIDE = 2 * CHANNEL_COUNT;
const HOP_LENGTH = HOP_SAMPLE_COUNT * CHANNEL_COUNT;
/** The sum of magnitudes of a full-scale hop. */
const FULL_SCALE_SUM = (HOP_LENGTH / VALUE_STRIDE) * CHANNEL_COUNT * 32768;

/** Mean magnitudes per hop, from 0 to 1, below about 250 Hz, up to 2.5 kHz, and above. */
export interface BandLevels {
  low: Float32Array;
  middle: Float32Array;
  high: Float32Array;
}

/** Measures consecutive blocks of one sound. */
export class LevelMeter {
  readonly levels: BandLevels;
  private hopIndex = 0;
  /** The states of two one-pole low-pass filters. */
  private lowState = 0;
  private middleState = 0;

  constructor(sampleCount: number) {
    const hopCount = Math.floor(sampleCount / HOP_SAMPLE_COUNT);
    this.levels = {
      low: new Float32Array(hopCount),
      middle: new Float32Array(hopCount),
      high: new Float32Array(hopCount),
    };
  }

  /** Every block but the last holds whole hops. Yields after each hop. */
  *measureBlock(samples: Int16Array): Generator<void, void> {
    for (
      let offset = 0;
      offset + HOP_LENGTH <= samples.length;
      offset += HOP_LENGTH
    ) {
      yield this.measureHop(samples, offset);
    }
  }

  private measureHop(samples: Int16Array, offset: number): void {
    let {lowState, middleState} = this;
    let lowSum = 0;
    let middleSum = 0;
    let highSum = 0;
    for (
      let index = offset, end = offset + HOP_LENGTH;
      index < end;
      index += VALUE_STRIDE
    ) {
      const mono = samples[index] + samples[index + 1];
      lowState += (mono - lowState) >> 4;
      middleState += (mono - middleState) >> 1;
      lowSum += lowState < 0 ? -lowState : lowState;
      middleSum +=
        middleState < lowState
          ? lowState - middleState
          : middleState - lowState;
      highSum += mono < middleState ? middleState - mono : mono - middleState;
    }
    this.levels.low[this.hopIndex] = lowSum / FULL_SCALE_SUM;
    this.levels.middle[this.hopIndex] = middleSum / FULL_SCALE_SUM;
    this.levels.high[this.hopIndex] = highSum / FULL_SCALE_SUM;
    this.hopIndex++;
    this.lowState = lowState;
    this.middleState = middleState;
  }
}
