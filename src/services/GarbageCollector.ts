import {TaskQueue} from '@/utils/TaskQueue';
import type {MediaStore} from './MediaStore';
import {
  getAttachmentRoot,
  getPcmFileName,
  getSoundCacheRoot,
  getStagingRoot,
  getThumbnailRoot,
} from './paths';
import type {FilesPort} from './ports/storage';
import type {ProjectStore, ProjectSummary} from './ProjectStore';

/** Deletes the files that no film needs. A failed run is ignored: the next one finds the same files. */
export class GarbageCollector {
  private readonly queue = new TaskQueue();
  private holdCount = 0;
  /** Changes with each new hold, which invalidates what a run in progress has read. */
  private holdSerial = 0;
  private startupSweep: Promise<void> | undefined;

  constructor(
    private readonly files: FilesPort,
    private readonly projectStore: ProjectStore,
    private readonly mediaStore: MediaStore,
  ) {}

  /**
   * Keeps all media until the returned function is called, which then collects. Hold it while
   * something outside the saved films needs media: an undo history, an import or a package.
   */
  acquireHold(): () => Promise<void> {
    this.holdCount++;
    this.holdSerial++;
    return () => {
      this.holdCount--;
      return this.collectGarbage();
    };
  }

  /** Runs once. Resolves when the temporary files of earlier launches are gone, and then collects in the background. */
  sweepAtStartup(): Promise<void> {
    this.startupSweep ??= this.removeEntries(
      getStagingRoot(this.files),
      () => true,
    )
      .catch(() => undefined)
      .then(() => {
        this.collectGarbage();
      });
    return this.startupSweep;
  }

  collectGarbage(): Promise<void> {
    return this.queue
      .runTask(() => this.deleteUnusedFiles())
      .catch(() => undefined);
  }

  private async deleteUnusedFiles(): Promise<void> {
    const {files, holdSerial} = this;
    if (this.holdCount > 0) {
      return;
    }
    const isRunValid = (): boolean => this.holdSerial === holdSerial;
    const {summaries, unreadableIds} = await this.projectStore.listProjects();
    const projectIds = new Set([
      ...summaries.map(summary => summary.id),
      ...unreadableIds,
    ]);
    for (const root of [getAttachmentRoot(files), getThumbnailRoot(files)]) {
      await this.removeEntries(
        root,
        name => isRunValid() && !projectIds.has(name),
      );
    }

    const unusedHashes = new Set(await this.mediaStore.listHashes());
    summaries
      .flatMap(summary => summary.assetHashes)
      .forEach(hash => unusedHashes.delete(hash));
    // Summaries are only a cache, so a deletion is confirmed against every film. An unreadable one ends the run.
    for (const projectId of unusedHashes.size > 0 ? projectIds : []) {
      (await this.projectStore.getProject(projectId)).assets.forEach(asset =>
        unusedHashes.delete(asset.hash),
      );
    }
    for (const hash of unusedHashes) {
      if (isRunValid()) {
        await this.mediaStore.deleteMedia(hash);
      }
    }
    await this.trimSoundCache(summaries, isRunValid);
  }

  /** Removes the PCM of deleted media, and PCM stretched to a speed that no clip has. */
  private async trimSoundCache(
    summaries: readonly ProjectSummary[],
    isRunValid: () => boolean,
  ): Promise<void> {
    const root = getSoundCacheRoot(this.files);
    const storedHashes = new Set(await this.mediaStore.listHashes());
    await this.removeEntries(
      root,
      name => isRunValid() && !storedHashes.has(name),
    );
    const usedSpeeds = [1, ...summaries.flatMap(summary => summary.clipSpeeds)];
    const usedNames = new Set(usedSpeeds.map(getPcmFileName));
    for (const hash of await this.files.listDirectory(root)) {
      await this.removeEntries(
        `${root}/${hash}`,
        // Any other file is still being written.
        name => isRunValid() && name.endsWith('.pcm') && !usedNames.has(name),
      );
    }
  }

  private async removeEntries(
    directory: string,
    shouldRemove: (name: string) => boolean,
  ): Promise<void> {
    for (const name of await this.files.listDirectory(directory)) {
      if (shouldRemove(name)) {
        await this.files.removePath(`${directory}/${name}`);
      }
    }
  }
}
