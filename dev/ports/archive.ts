import {
  BlobReader,
  ZipReader,
  ZipWriter,
  configure,
  type FileEntry,
} from '@zip.js/zip.js';
import {getParentDirectory} from '@/services/paths';
import type {ArchivePort} from '@/services/ports/storage';
import {withPortErrors} from './errors';
import {getDirectoryHandle, openFile, openWritable} from './opfs';

configure({useWebWorkers: false});

async function readFileEntries(archivePath: string): Promise<FileEntry[]> {
  const entries = await new ZipReader(
    new BlobReader(await openFile(archivePath)),
  ).getEntries();
  return entries.filter(entry => !entry.directory);
}

async function* walkFiles(
  directory: FileSystemDirectoryHandle,
  prefix = '',
): AsyncGenerator<{path: string; file: File}> {
  for await (const [name, handle] of directory.entries()) {
    if (handle instanceof FileSystemDirectoryHandle) {
      yield* walkFiles(handle, `${prefix}${name}/`);
    } else {
      yield {
        path: prefix + name,
        file: await (handle as FileSystemFileHandle).getFile(),
      };
    }
  }
}

/** Runs `write`, which closes the stream. A failure aborts it, so that the file can be removed. */
async function writeStream(
  path: string,
  write: (stream: WritableStream) => Promise<unknown>,
): Promise<void> {
  const writer = (await openWritable(path)).getWriter();
  try {
    await write(
      new WritableStream({
        write: chunk => writer.write(chunk),
        close: () => writer.close(),
      }),
    );
  } catch (error) {
    await writer.abort();
    throw error;
  }
}

export const archive = withPortErrors<ArchivePort>({
  async listEntries(archivePath) {
    return (await readFileEntries(archivePath)).map(entry => ({
      path: entry.filename,
      byteCount: entry.uncompressedSize,
    }));
  },

  async extractEntries(
    archivePath,
    entryPaths,
    outputDirectory,
    {signal, onProgress} = {},
  ) {
    const selectedPaths = new Set(entryPaths);
    const entries = (await readFileEntries(archivePath)).filter(entry =>
      selectedPaths.has(entry.filename),
    );
    const totalBytes = entries.reduce(
      (sum, entry) => sum + entry.uncompressedSize,
      0,
    );
    let doneBytes = 0;
    for (const entry of entries) {
      const path = `${outputDirectory}/${entry.filename}`;
      await getDirectoryHandle(getParentDirectory(path), true);
      const onprogress = async (byteCount: number): Promise<void> =>
        onProgress?.(Math.min(1, (doneBytes + byteCount) / totalBytes));
      await writeStream(path, stream =>
        entry.getData(stream, {signal, checkSignature: true, onprogress}),
      );
      doneBytes += entry.uncompressedSize;
    }
  },

  async createArchive(sourceDirectory, archivePath, {signal, onProgress} = {}) {
    const sources = await Array.fromAsync(
      walkFiles(await getDirectoryHandle(sourceDirectory)),
    );
    const totalBytes = sources.reduce((sum, {file}) => sum + file.size, 0);
    let doneBytes = 0;
    const onprogress = async (byteCount: number): Promise<void> =>
      onProgress?.((doneBytes + byteCount) / totalBytes);
    await writeStream(archivePath, async stream => {
      const writer = new ZipWriter(stream, {level: 0});
      for (const {path, file} of sources) {
        await writer.add(path, new BlobReader(file), {signal, onprogress});
        doneBytes += file.size;
      }
      await writer.close();
    });
  },
});
