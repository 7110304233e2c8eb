import type {Asset, Project} from '@/engine/film/model';
import {createOpenError, readDocument} from '@/engine/film/readDocument';
import {writeDocument} from '@/engine/film/writeDocument';
import type {MediaStore} from '@/services/MediaStore';
import {
  createStagingDirectory,
  getParentDirectory,
  removeTemporaryPath,
  toSharedFileName,
} from '@/services/paths';
import type {Ports} from '@/services/ports/Ports';
import {isStorableProjectId, type ProjectStore} from '@/services/ProjectStore';
import {NOT_ENOUGH_STORAGE} from '@/services/toUserError';
import {createId} from '@/utils/createId';
import {formatBytes} from '@/utils/format';
import {UserError} from '@/utils/UserError';
import {AttachmentStore} from './AttachmentStore';
import {
  DOCUMENT_NAME,
  inspectPackageEntries,
  isSafeRelativePath,
} from './packageEntries';

const PACKAGE_EXTENSION = '.kinoply';
export const PACKAGE_MIME_TYPE = 'application/octet-stream';

/** Reads and writes .kinoply packages. */
export class PackageService {
  private readonly attachments: AttachmentStore;

  constructor(
    private readonly ports: Pick<Ports, 'files' | 'archive'>,
    private readonly projectStore: ProjectStore,
    private readonly mediaStore: MediaStore,
  ) {
    this.attachments = new AttachmentStore(ports.files);
  }

  /** Returns the path of a temporary package that is named after the film. */
  async writePackage(project: Project): Promise<string> {
    const {files, archive} = this.ports;
    const directory = await createStagingDirectory(files);
    const contentDirectory = `${directory}/content`;
    const packagePath = `${directory}/${toSharedFileName(project.name, PACKAGE_EXTENSION)}`;
    try {
      await files.makeDirectory(contentDirectory);
      await files.writeTextAtomic(
        `${contentDirectory}/${DOCUMENT_NAME}`,
        writeDocument(project),
      );
      for (const [relativePath, sourcePath] of await this.listPackagedFiles(
        project,
      )) {
        const targetPath = `${contentDirectory}/${relativePath}`;
        await files.makeDirectory(getParentDirectory(targetPath));
        await files.copyFile(sourcePath, targetPath);
      }
      await archive.createArchive(contentDirectory, packagePath);
      await removeTemporaryPath(files, contentDirectory);
      return packagePath;
    } catch (error) {
      await removeTemporaryPath(files, directory);
      throw error;
    }
  }

  /** Adds the package's film to the store, as a copy when the film is already there. */
  async openPackage(packagePath: string): Promise<Project> {
    const {files, archive} = this.ports;
    const entries = await archive.listEntries(packagePath).catch(() => {
      throw createOpenError(
        'It is not a Kinoply package, or it is incomplete.',
      );
    });
    const {rootPrefix, relativePaths, unpackedBytes} =
      inspectPackageEntries(entries);
    if (unpackedBytes > (await files.getFreeBytes())) {
      throw new UserError(
        NOT_ENOUGH_STORAGE,
        `This film needs ${formatBytes(unpackedBytes)} free.`,
      );
    }
    const directory = await createStagingDirectory(files);
    try {
      await archive.extractEntries(
        packagePath,
        relativePaths.map(path => rootPrefix + path),
        directory,
      );
      return await this.storeUnpackedFilm(
        `${directory}/${rootPrefix}`,
        relativePaths,
      );
    } finally {
      await removeTemporaryPath(files, directory);
    }
  }

  /** Maps each path inside the package to its file on this device. */
  private async listPackagedFiles(
    project: Project,
  ): Promise<Map<string, string>> {
    const attachments = await this.attachments.listAttachments(project.id);
    const sourcePaths = new Map(
      attachments.map(({relativePath, path}) => [relativePath, path]),
    );
    for (const asset of project.assets) {
      const path = await this.mediaStore.findPath(asset.hash);
      if (path !== null) {
        sourcePaths.set(asset.localPath, path);
      }
    }
    return sourcePaths;
  }

  private async storeUnpackedFilm(
    root: string,
    relativePaths: string[],
  ): Promise<Project> {
    const parsed = readDocument(
      await this.ports.files.readText(root + DOCUMENT_NAME),
    );
    const unpackedPaths = new Set(relativePaths);
    const assets: Asset[] = [];
    for (const asset of parsed.assets) {
      assets.push(
        await this.verifyAsset(
          asset,
          unpackedPaths.has(asset.localPath) ? root + asset.localPath : null,
        ),
      );
    }
    const project = {
      ...parsed,
      assets,
      id: await this.chooseProjectId(parsed.id),
    };

    for (const {localPath} of assets) {
      if (unpackedPaths.delete(localPath)) {
        await this.mediaStore.addFile(root + localPath);
      }
    }
    unpackedPaths.delete(DOCUMENT_NAME);
    await this.attachments.addAttachments(
      project.id,
      [...unpackedPaths].map(relativePath => ({
        relativePath,
        path: root + relativePath,
      })),
    );
    await this.projectStore.saveProject(project);
    return project;
  }

  /** `path` is null for media that the package lacks. */
  private async verifyAsset(asset: Asset, path: string | null): Promise<Asset> {
    if (
      !isSafeRelativePath(asset.localPath) ||
      asset.localPath === DOCUMENT_NAME
    ) {
      throw createOpenError(
        `It names media at an unsafe path: ${asset.localPath}`,
      );
    }
    if (path === null) {
      return asset;
    }
    const hash = await this.ports.files.hashFile(path);
    if (asset.hash !== '' && asset.hash.toLowerCase() !== hash) {
      throw createOpenError(
        `${asset.localPath} is damaged: it does not match its hash.`,
      );
    }
    return {...asset, hash};
  }

  private async chooseProjectId(packagedId: string): Promise<string> {
    const {summaries, unreadableIds} = await this.projectStore.listProjects();
    const storedIds = [
      ...summaries.map(summary => summary.id),
      ...unreadableIds,
    ];
    // File systems may ignore case.
    const isTaken = storedIds.some(
      id => id.toLowerCase() === packagedId.toLowerCase(),
    );
    return isTaken || !isStorableProjectId(packagedId)
      ? createId()
      : packagedId;
  }
}
