import {
  NO_COMPRESSION,
  listContents,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';
import type {
  ArchivePort,
  FilesPort,
  TaskOptions,
} from '@/services/ports/storage';
import {TaskQueue} from '@/utils/TaskQueue';
import {withPortErrors} from './errors';

export function createArchive(files: FilesPort): ArchivePort {
  const queue = new TaskQueue();

  /** The library's progress events and cancellation are global, so tasks run one at a time. */
  function runExclusively(
    task: () => Promise<unknown>,
    onProgress: TaskOptions['onProgress'],
  ): Promise<void> {
    return queue.runTask(async () => {
      const subscription = subscribe(({progress}) => onProgress?.(progress));
      await task().finally(() => subscription.remove());
    });
  }

  return withPortErrors<ArchivePort>({
    async listEntries(archivePath) {
      return (await listContents(archivePath))
        .filter(entry => !entry.isDirectory)
        .map(entry => ({path: entry.path, byteCount: entry.size}));
    },

    async extractEntries(
      archivePath,
      entries,
      outputDirectory,
      {signal, onProgress} = {},
    ) {
      // The library refuses an empty selection.
      if (entries.length > 0) {
        await runExclusively(
          () => unzip(archivePath, outputDirectory, {entries, signal}),
          onProgress,
        );
      }
    },

    async createArchive(
      sourceDirectory,
      archivePath,
      {signal, onProgress} = {},
    ) {
      // Android would add to an existing archive.
      await files.removePath(archivePath);
      // Media is compressed already.
      const options = {compressionLevel: NO_COMPRESSION, signal};
      await runExclusively(
        () => zip(sourceDirectory, archivePath, options),
        onProgress,
      );
    },
  });
}
