import type {HybridObject} from 'react-native-nitro-modules';

export interface PcmPlayer extends HybridObject<{
  ios: 'swift';
  android: 'kotlin';
}> {
  /** Copies `samples`, and plays them after those already enqueued. */
  enqueueSamples(samples: ArrayBuffer): void;
  /** The duration of the enqueued samples that have been heard. */
  getPlayedUs(): number;
  close(): void;
}

/** All samples and PCM files are headerless 48 kHz stereo, interleaved, 16-bit little-endian. */
export interface MediaAudio extends HybridObject<{
  ios: 'swift';
  android: 'kotlin';
}> {
  /** Sample 0 is at the first video frame. A file with no sound track gives an empty PCM file. */
  extractPcm(path: string, pcmPath: string): Promise<void>;
  /** Keeps the pitch, and writes exactly `round(inputFrameCount / speed)` frames. */
  stretchPcm(pcmPath: string, outputPath: string, speed: number): Promise<void>;
  openPlayer(): PcmPlayer;
}
