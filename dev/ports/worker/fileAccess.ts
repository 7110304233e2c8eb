/** A file that is used in place, with no round trip to the browser process for each read or write. */
export interface FileAccess {
  getSize(): number;
  truncate(byteCount: number): void;
  read(bytes: Uint8Array, options: {at: number}): number;
  write(bytes: Uint8Array, options: {at: number}): number;
  close(): void;
}

/** The part of the file API that only workers have. */
interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<FileAccess>;
}

/** The file cannot be moved or removed until the access is closed. */
export function openFileAccess(
  file: FileSystemFileHandle,
): Promise<FileAccess> {
  return (file as WorkerFileHandle).createSyncAccessHandle();
}

export async function withFileAccess<Result>(
  file: FileSystemFileHandle,
  task: (access: FileAccess) => Result | Promise<Result>,
): Promise<Result> {
  const access = await openFileAccess(file);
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
  await withFileAccess(file, access =>
    access.write(bytes, {at: access.getSize()}),
  );
}
