export type Unsubscribe = () => void;

export interface PickedFile {
  /** A temporary copy with the original's extension. The receiver moves or removes it. Null when copying failed. */
  path: string | null;
  /** The name that the user knows. It is never used as a path. */
  name: string;
}

export interface PickOptions {
  allowsMultiple: boolean;
}

/** A dismissed picker returns no files. */
export interface PickersPort {
  /** Rejects with `permissionDenied` when the user has refused photo access. */
  pickFromPhotos(options: PickOptions): Promise<PickedFile[]>;
  pickFromFiles(
    kind: 'media' | 'sound' | 'package',
    options: PickOptions,
  ): Promise<PickedFile[]>;
}

export interface SharingPort {
  /** `path` must be in the cache directory. Resolves also when the share sheet is dismissed. */
  shareFile(path: string, mimeType: string): Promise<void>;
  /** Rejects with `permissionDenied` when the user has refused photo access. */
  saveVideoToPhotos(path: string): Promise<void>;
  /** Reports each file that the system opens with this app once, the one that launched it included. */
  subscribeToOpenedFiles(listener: (file: PickedFile) => void): Unsubscribe;
}

export interface AppStatePort {
  isActive(): boolean;
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
}

export interface DevicePort {
  playHapticTick(): void;
  setKeepAwake(isEnabled: boolean): void;
  openAppSettings(): Promise<void>;
}
