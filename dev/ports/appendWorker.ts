import {expose} from 'comlink';

/** The part of the file API that only workers have. */
interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<{
    getSize(): number;
    write(bytes: Uint8Array, options: {at: number}): number;
    close(): void;
  }>;
}

/** Writes to the file itself, where `createWritable` would first copy all of it. */
export async function appendInPlace(
  file: FileSystemFileHandle,
  bytes: Uint8Array,
): Promise<void> {
  const access = await (file as WorkerFileHandle).createSyncAccessHandle();
  try {
    access.write(bytes, {at: access.getSize()});
  } finally {
    access.close();
  }
}

expose(appendInPlace);
