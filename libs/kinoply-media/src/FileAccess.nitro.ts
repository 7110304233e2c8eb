import type {HybridObject} from 'react-native-nitro-modules';

/** File contents without base64. Reads and writes run off the JS thread, in call order. */
export interface FileAccess extends HybridObject<{
  ios: 'swift';
  android: 'kotlin';
}> {
  readText(path: string): Promise<string>;
  writeTextAtomic(path: string, text: string): Promise<void>;
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readBytes(
    path: string,
    byteOffset: number,
    byteCount: number,
  ): Promise<ArrayBuffer>;
  appendBytes(path: string, bytes: ArrayBuffer): Promise<void>;
  /** `relativePath` is inside the app bundle on iOS, and inside the APK's assets on Android. */
  readBundledFile(relativePath: string): Promise<ArrayBuffer>;
  /** SHA-256 in lower-case hexadecimal. Runs beside the other calls, so that it delays no save. */
  hashFile(path: string): Promise<string>;
}
