/** A file that is written in place, where `createWritable` would copy it and make a round trip for each write. */
export interface FileAccess {
  getSize(): number;
  truncate(byteCount: number): void;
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

export async function withFileAccess(
  file: FileSystemFileHandle,
  task: (access: FileAccess) => unknown,
): Promise<void> {
  const access = await openFileAccess(file);
  try {
    await task(access);
  } finally {
    access.close();
  }
}

export function appendBytes(
  file: FileSystemFileHandle,
  bytes: Uint8Array,
): Promise<void> {
  return withFileAccess(file, access =>
    access.write(bytes, {at: access.getSize()}),
  );
}
