/** A file that is used in place, with no round trip to the browser process for each read or write. */
export interface FileAccess {
  getSize(): number;
  truncate(byteCount: number): void;
  read(bytes: Uint8Array, options: {at: number}): number;
  write(bytes: Uint8Array, options: {at: number}): number;
  close(): void;
}

type AccessMode = 'read-only' | 'readwrite';

/** The part of the file API that only workers have. */
interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle(options: {mode: AccessMode}): Promise<FileAccess>;
}

/** The file cannot be moved or removed until the access is closed. */
export function openFileAccess(
  file: FileSystemFileHandle,
  mode: AccessMode,
): Promise<FileAccess> {
  return (file as WorkerFileHandle).createSyncAccessHandle({mode});
}

export async function withFileAccess<Result>(
  file: FileSystemFileHandle,
  mode: AccessMode,
  task: (access: FileAccess) => Result | Promise<Result>,
): Promise<Result> {
  const access = await openFileAccess(file, mode);
  try {
    return await task(access);
  } finally {
    access.close();
  }
}

export async function appendBytes(
  file: FileSystemFileHandle,
  bytes: Uint8Array,
): Promise<void> {
  await withFileAccess(file, 'readwrite', access =>
    access.write(bytes, {at: access.getSize()}),
  );
}
