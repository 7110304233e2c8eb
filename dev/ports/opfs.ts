import {PortError} from '@/services/ports/PortError';
import {simulation} from '../simulation';

// Paths in the browser's origin private file system.

export async function getDirectoryHandle(
  path: string,
  create = false,
): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    directory = await directory.getDirectoryHandle(name, {create});
  }
  return directory;
}

export async function resolveParent(
  path: string,
): Promise<{parent: FileSystemDirectoryHandle; name: string}> {
  const slashIndex = path.lastIndexOf('/');
  return {
    parent: await getDirectoryHandle(path.slice(0, slashIndex)),
    name: path.slice(slashIndex + 1),
  };
}

export async function getFileHandle(
  path: string,
  create = false,
): Promise<FileSystemFileHandle> {
  const {parent, name} = await resolveParent(path);
  return parent.getFileHandle(name, {create});
}

export async function openFile(path: string): Promise<File> {
  return (await getFileHandle(path)).getFile();
}

export async function getWritableFileHandle(
  path: string,
): Promise<FileSystemFileHandle> {
  if (simulation.getState().isStorageFull) {
    throw new PortError('noSpace', `no space left to write ${path}`);
  }
  return getFileHandle(path, true);
}

export async function openWritable(
  path: string,
): Promise<FileSystemWritableFileStream> {
  return (await getWritableFileHandle(path)).createWritable();
}

export async function writeBlob(path: string, blob: Blob): Promise<void> {
  const writable = await openWritable(path);
  await writable.write(blob);
  await writable.close();
}
