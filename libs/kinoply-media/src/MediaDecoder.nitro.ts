import type {HybridObject, Int64} from 'react-native-nitro-modules';

export type MediaKind = 'image' | 'video' | 'sound';

/** The size is upright, and 0×0 for a sound. `durationUs` is 0 for an image. */
export interface ProbeResult {
  kind: MediaKind;
  width: number;
  height: number;
  durationUs: number;
  hasAudio: boolean;
}

/** An upright still in native memory. */
export interface DecodedImage extends HybridObject<{
  ios: 'swift';
  android: 'kotlin';
}> {
  readonly width: number;
  readonly height: number;
  /** Fills `target`, of `width * height * 4` bytes, with premultiplied sRGB RGBA. */
  copyPixels(target: ArrayBuffer): void;
  close(): void;
}

/** An opaque SDR frame. It is valid until its reader's next call. */
export interface GpuFrame {
  /** A `CVPixelBufferRef` on iOS; the name of an RGBA8 `GL_TEXTURE_2D` on Android. */
  handle: Int64;
  width: number;
  height: number;
  /** The clockwise quarter turns, 0 to 3, that make the frame upright. */
  quarterTurnCount: number;
  /** Whether the frame is flipped horizontally after the rotation. */
  mirrored: boolean;
}

export interface VideoReader extends HybridObject<{
  ios: 'swift';
  android: 'kotlin';
}> {
  /** The last frame that starts at or before `sourceUs`, counted from the first frame and clamped to the file. */
  readFrame(sourceUs: number): Promise<GpuFrame>;
  /** Releases the decoder after any pending `readFrame`. */
  close(): Promise<void>;
}

export interface MediaDecoder extends HybridObject<{
  ios: 'swift';
  android: 'kotlin';
}> {
  /** Reads headers only. */
  probeMedia(path: string): Promise<ProbeResult>;
  decodeImage(path: string, maxSide: number): Promise<DecodedImage>;
  /** On Android, Skia's GL context must be current on the calling thread. */
  openVideo(path: string, maxSide: number): Promise<VideoReader>;
}
