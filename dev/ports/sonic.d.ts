declare module '@echogarden/sonic-wasm' {
  /** The C API of the Sonic library. Streams and buffers are addresses in `HEAPU8`. */
  export interface Sonic {
    HEAPU8: Uint8Array<ArrayBuffer>;
    _malloc(byteCount: number): number;
    _sonicCreateStream(sampleRate: number, channelCount: number): number;
    _sonicSetSpeed(stream: number, speed: number): void;
    _sonicWriteShortToStream(
      stream: number,
      buffer: number,
      frameCount: number,
    ): number;
    _sonicReadShortFromStream(
      stream: number,
      buffer: number,
      maxFrameCount: number,
    ): number;
  }
  export default function createSonic(options: {
    locateFile(): string;
  }): Promise<Sonic>;
}
