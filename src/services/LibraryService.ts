import type {Project} from '@/engine/film/model';
import {createCopyName} from '@/engine/film/projectName';
import {createOpenError} from '@/engine/film/readDocument';
import {createId} from '@/utils/createId';
import type {GarbageCollector} from './GarbageCollector';
import {AttachmentStore} from './packages/AttachmentStore';
import type {PackageService} from './packages/PackageService';
import {removeTemporaryPath} from './paths';
import type {FilesPort, TaskOptions} from './ports/storage';
import type {PickedFile} from './ports/system';
import type {ProjectStore} from './ProjectStore';

/** Actions on whole films. Each writes or removes the film's own file as its one deciding step. */
export class LibraryService {
  constructor(
    private readonly files: FilesPort,
    private readonly projectStore: ProjectStore,
    private readonly packages: PackageService,
    private readonly garbageCollector: GarbageCollector,
  ) {}

  async renameProject(projectId: string, name: string): Promise<void> {
    const project = await this.projectStore.getProject(projectId);
    await this.projectStore.saveProject({
      ...project,
      name: name.trim(),
      updatedAt: new Date().toISOString(),
    });
  }

  duplicateProject(projectId: string): Promise<Project> {
    return this.runWithHold(async () => {
      const original = await this.projectStore.getProject(projectId);
      const createdAt = new Date().toISOString();
      const copy = {
        ...original,
        id: createId(),
        name: createCopyName(original.name),
        createdAt,
        updatedAt: createdAt,
      };
      await new AttachmentStore(this.files).copyAttachments(
        original.id,
        copy.id,
      );
      await this.projectStore.saveProject(copy);
      return copy;
    });
  }

  /** The film's media is collected in the background. */
  deleteProject(projectId: string): Promise<void> {
    return this.runWithHold(() => this.projectStore.deleteProject(projectId));
  }

  /** Takes over the picked file. */
  openPickedPackage(
    {path}: PickedFile,
    options?: TaskOptions,
  ): Promise<Project> {
    if (path === null) {
      return Promise.reject(
        createOpenError("It couldn't be copied to this device."),
      );
    }
    return this.runWithHold(() =>
      this.packages
        .openPackage(path, options)
        .finally(() => removeTemporaryPath(this.files, path)),
    );
  }

  private async runWithHold<Result>(
    task: () => Promise<Result>,
  ): Promise<Result> {
    const releaseHold = this.garbageCollector.acquireHold();
    try {
      return await task();
    } finally {
      releaseHold();
    }
  }
}
