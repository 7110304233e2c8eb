import {unzipSync, zipSync} from 'fflate';
import {createHash} from 'node:crypto';
import fs from 'node:fs';
import {dirname} from 'node:path';
import {pathToFileURL} from 'node:url';

/** The files port on a real directory. */
export function createNodeFiles(rootDirectory) {
  return {
    documentsDirectory: `${rootDirectory}/documents`,
    cacheDirectory: `${rootDirectory}/cache`,
    exists: async path => fs.existsSync(path),
    getSize: async path => fs.statSync(path).size,
    listDirectory: async path =>
      fs.existsSync(path) ? fs.readdirSync(path) : [],
    makeDirectory: async path => {
      fs.mkdirSync(path, {recursive: true});
    },
    copyFile: async (sourcePath, targetPath) =>
      fs.copyFileSync(sourcePath, targetPath, fs.constants.COPYFILE_EXCL),
    moveFile: async (sourcePath, targetPath) => {
      // Unlike a rename, a link refuses an existing target, as a move does on iOS.
      fs.linkSync(sourcePath, targetPath);
      fs.unlinkSync(sourcePath);
    },
    removePath: async path => fs.rmSync(path, {recursive: true, force: true}),
    hashFile: async path =>
      createHash('sha256').update(fs.readFileSync(path)).digest('hex'),
    readText: async path => fs.readFileSync(path, 'utf8'),
    writeTextAtomic: async (path, text) => {
      fs.writeFileSync(`${path}.tmp`, text);
      fs.renameSync(`${path}.tmp`, path);
    },
    readBytes: async (path, byteOffset, byteCount) =>
      new Uint8Array(
        fs.readFileSync(path).subarray(byteOffset, byteOffset + byteCount),
      ),
    appendBytes: async (path, bytes) => fs.appendFileSync(path, bytes),
    getFreeBytes: async () => 1e11,
    getImageUri: async path => pathToFileURL(path).href,
  };
}

/** The paths of all files under `directory`, relative to it. */
export function listFilesRecursively(directory) {
  const names = fs.existsSync(directory)
    ? fs.readdirSync(directory, {recursive: true})
    : [];
  return [...names]
    .filter(name => fs.statSync(`${directory}/${name}`).isFile())
    .sort();
}

/** Maps each entry's path to its bytes. */
export function readZip(archivePath) {
  return unzipSync(fs.readFileSync(archivePath));
}

/** `contentsByPath` maps entry paths to text or bytes. */
export function writeZip(archivePath, contentsByPath) {
  const entries = Object.entries(contentsByPath).map(([path, content]) => [
    path,
    new Uint8Array(Buffer.from(content)),
  ]);
  fs.writeFileSync(archivePath, zipSync(Object.fromEntries(entries)));
  return archivePath;
}

export const nodeArchive = {
  listEntries: async archivePath =>
    Object.entries(readZip(archivePath))
      .filter(([path]) => !path.endsWith('/'))
      .map(([path, bytes]) => ({path, byteCount: bytes.length})),

  async extractEntries(archivePath, entryPaths, outputDirectory) {
    const entries = readZip(archivePath);
    for (const path of entryPaths) {
      fs.mkdirSync(dirname(`${outputDirectory}/${path}`), {recursive: true});
      fs.writeFileSync(`${outputDirectory}/${path}`, entries[path]);
    }
  },

  async createArchive(sourceDirectory, archivePath) {
    const entries = listFilesRecursively(sourceDirectory).map(path => [
      path,
      fs.readFileSync(`${sourceDirectory}/${path}`),
    ]);
    writeZip(archivePath, Object.fromEntries(entries));
  },
};
