import * as fs from '@dr.pogodin/react-native-fs';
import type {FileAccess} from 'kinoply-media';
import type {FilesPort} from '@/services/ports/storage';
import {withPortErrors} from './errors';
import {toFileUri} from './fileUris';
import {toArrayBuffer} from './toArrayBuffer';

/** Android counts the blocks that it reserves for the system as free. */
const RESERVED_BYTE_COUNT = 256 * 1024 * 1024;

/** Contents go through `access`, because react-native-fs converts them to base64 on the JS thread. */
export function createFiles(access: FileAccess): FilesPort {
  return withPortErrors<FilesPort>({
    documentsDirectory: fs.DocumentDirectoryPath,
    cacheDirectory: fs.CachesDirectoryPath,
    exists: path => fs.exists(path),
    getSize: async path => (await fs.stat(path)).size,
    listDirectory: async path =>
      (await fs.exists(path)) ? fs.readdir(path) : [],
    makeDirectory: path => fs.mkdir(path),
    copyFile: (sourcePath, targetPath) => fs.copyFile(sourcePath, targetPath),
    moveFile: (sourcePath, targetPath) => fs.moveFile(sourcePath, targetPath),
    removePath: path =>
      fs.unlink(path).catch(async error => {
        if (await fs.exists(path)) {
          throw error;
        }
      }),
    hashFile: path => access.hashFile(path),
    readText: path => access.readText(path),
    writeTextAtomic: (path, text) => access.writeTextAtomic(path, text),
    readBytes: async (path, byteOffset, byteCount) =>
      new Uint8Array(await access.readBytes(path, byteOffset, byteCount)),
    appendBytes: (path, bytes) =>
      access.appendBytes(path, toArrayBuffer(bytes)),
    getFreeBytes: async () =>
      Math.max(0, (await fs.getFSInfo()).freeSpace - RESERVED_BYTE_COUNT),
    getImageUri: async path => toFileUri(path),
  });
}
