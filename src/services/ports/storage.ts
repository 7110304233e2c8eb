export interface TaskOptions {
  /** Aborting rejects the task with the code `cancelled`. */
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** Paths are absolute, with no scheme and no percent-encoding. A write needs its parent directory to exist. */
export interface FilesPort {
  /** Backed up and never purged. The path can change between launches, so it is never stored. */
  readonly documentsDirectory: string;
  /** For derived and temporary files. The system may purge it while the app is closed. */
  readonly cacheDirectory: string;
  exists(path: string): Promise<boolean>;
  getSize(path: string): Promise<number>;
  /** The names of the entries; empty for a missing directory. */
  listDirectory(path: string): Promise<string[]>;
  /** Creates missing parents, and accepts an existing directory. */
  makeDirectory(path: string): Promise<void>;
  /** `targetPath` must not exist. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Atomic. `targetPath` must not exist. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a directory tree, and accepts a missing path. */
  removePath(path: string): Promise<void>;
  /** Streams the file through SHA-256 and returns lower-case hexadecimal. */
  hashFile(path: string): Promise<string>;
  readText(path: string): Promise<string>;
  /** Replaces the file in one step: after a failure or a crash it holds the old or the new text. */
  writeTextAtomic(path: string, text: string): Promise<void>;
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readBytes(
    path: string,
    byteOffset: number,
    byteCount: number,
  ): Promise<Uint8Array>;
  /** Creates a missing file. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  getFreeBytes(): Promise<number>;
  /** A URI from which `<Image>` can load the file. */
  getImageUri(path: string): Promise<string>;
}

export interface ArchiveEntry {
  path: string;
  /** The uncompressed size that the archive declares. */
  byteCount: number;
}

export interface ArchivePort {
  /** The file entries, without directories. Rejects when the file is not a zip archive. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  /** Writes each of `entryPaths` to the same relative path under `outputDirectory`. */
  extractEntries(
    archivePath: string,
    entryPaths: string[],
    outputDirectory: string,
    options?: TaskOptions,
  ): Promise<void>;
  /** Zips the contents of `sourceDirectory`, without the directory itself. */
  createArchive(
    sourceDirectory: string,
    archivePath: string,
    options?: TaskOptions,
  ): Promise<void>;
}

export interface KeyValuePort {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  removeKey(key: string): void;
}
