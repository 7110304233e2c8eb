import {transfer} from 'comlink';
import {createSHA256} from 'hash-wasm';
import type {FilesPort} from '@/services/ports/storage';
import {TaskQueue} from '@/utils/TaskQueue';
import {simulation} from '../simulation';
import {withPortErrors} from './errors';
import {mediaWorker} from './mediaWorker';
import {
  getDirectoryHandle,
  getFileHandle,
  getWritableFileHandle,
  openFile,
  resolveParent,
  writeBlob,
} from './opfs';

const appendQueue = new TaskQueue();

interface MovableFileHandle extends FileSystemFileHandle {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
}

function recoverIfMissing<Value>(fallback: Value): (error: Error) => Value {
  return error => {
    if (error.name !== 'NotFoundError') {
      throw error;
    }
    return fallback;
  };
}

async function moveFile(sourcePath: string, targetPath: string): Promise<void> {
  const {parent, name} = await resolveParent(targetPath);
  await ((await getFileHandle(sourcePath)) as MovableFileHandle).move(
    parent,
    name,
  );
}

export const files = withPortErrors<FilesPort>({
  documentsDirectory: '/documents',
  cacheDirectory: '/cache',

  // Asking for a directory as a file fails with TypeMismatchError.
  exists: path =>
    getFileHandle(path).then(
      () => true,
      error => error.name === 'TypeMismatchError',
    ),

  getSize: async path => (await openFile(path)).size,

  listDirectory: path =>
    getDirectoryHandle(path).then(
      directory => Array.fromAsync(directory.keys()),
      recoverIfMissing([]),
    ),

  async makeDirectory(path) {
    await getDirectoryHandle(path, true);
  },

  copyFile: async (sourcePath, targetPath) =>
    writeBlob(targetPath, await openFile(sourcePath)),

  moveFile,

  removePath: path =>
    resolveParent(path)
      .then(({parent, name}) => parent.removeEntry(name, {recursive: true}))
      .catch(recoverIfMissing(undefined)),

  async hashFile(path) {
    const hasher = await createSHA256();
    for await (const chunk of (await openFile(path)).stream()) {
      hasher.update(chunk);
    }
    return hasher.digest('hex');
  },

  readText: async path => (await openFile(path)).text(),

  async writeTextAtomic(path, text) {
    await writeBlob(`${path}.tmp`, new Blob([text]));
    await moveFile(`${path}.tmp`, path);
  },

  readBytes: async (path, byteOffset, byteCount) =>
    new Uint8Array(
      await (
        await openFile(path)
      )
        .slice(byteOffset, byteOffset + byteCount)
        .arrayBuffer(),
    ),

  appendBytes(path, bytes) {
    const copy = bytes.slice();
    return appendQueue.runTask(async () =>
      mediaWorker.appendBytes(
        await getWritableFileHandle(path),
        transfer(copy, [copy.buffer]),
      ),
    );
  },

  async getFreeBytes() {
    const {quota = 0, usage = 0} = await navigator.storage.estimate();
    return simulation.getState().isStorageFull ? 0 : quota - usage;
  },

  async getImageUri(path) {
    const file = await openFile(path);
    return new Promise((resolve, reject) => {
      const reader = new FileReader();
      reader.onload = () => resolve(reader.result as string);
      reader.onerror = () => reject(reader.error);
      reader.readAsDataURL(file);
    });
  },
});
