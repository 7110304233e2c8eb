import type {Project} from '@/engine/film/model';
import {writeDocument} from '@/engine/film/writeDocument';
import {
  createStagingDirectory,
  getParentDirectory,
  removeTemporaryPath,
  toSharedFileName,
} from '@/services/paths';
import {throwIfCancelled} from '@/services/ports/PortError';
import type {TaskOptions} from '@/services/ports/storage';
import {requireFreeSpace} from '@/services/requireFreeSpace';
import {createStageOptions, mapInSequence} from '@/services/taskStage';
import {AttachmentStore} from './AttachmentStore';
import {
  DOCUMENT_NAME,
  toCanonicalPath,
  type PackageDependencies,
} from './packageEntries';

const PACKAGE_EXTENSION = '.kinoply';
const COPY_PROGRESS_END = 0.3;

/** Pairs each path inside the package with its file on this device. */
async function listPackagedFiles(
  {ports, mediaStore}: PackageDependencies,
  project: Project,
): Promise<[string, string][]> {
  const attachments = await new AttachmentStore(ports.files).listAttachments(
    project.id,
  );
  const sourcePaths = new Map(
    attachments.map(({relativePath, path}) => [relativePath, path]),
  );
  for (const asset of project.assets) {
    const path = await mediaStore.findPath(asset.hash);
    if (path !== null) {
      sourcePaths.set(toCanonicalPath(asset.localPath), path);
    }
  }
  return [...sourcePaths];
}

export async function writePackage(
  dependencies: PackageDependencies,
  project: Project,
  options: TaskOptions,
): Promise<string> {
  const {files, archive} = dependencies.ports;
  const mediaSizes = await Promise.all(
    project.assets.map(asset => dependencies.mediaStore.getSize(asset.hash)),
  );
  // The staged copies and the archive exist at the same time.
  await requireFreeSpace(
    files,
    2 * mediaSizes.reduce((sum, size) => sum + size, 0),
  );

  const directory = await createStagingDirectory(files);
  const contentDirectory = `${directory}/content`;
  const packagePath = `${directory}/${toSharedFileName(project.name, PACKAGE_EXTENSION)}`;
  try {
    await files.makeDirectory(contentDirectory);
    await files.writeTextAtomic(
      `${contentDirectory}/${DOCUMENT_NAME}`,
      writeDocument(project),
    );
    const packagedFiles = await listPackagedFiles(dependencies, project);
    await mapInSequence(
      packagedFiles,
      createStageOptions(options, 0, COPY_PROGRESS_END),
      async ([relativePath, sourcePath]) => {
        const targetPath = `${contentDirectory}/${relativePath}`;
        await files.makeDirectory(getParentDirectory(targetPath));
        await files.copyFile(sourcePath, targetPath);
      },
    );
    await archive.createArchive(
      contentDirectory,
      packagePath,
      createStageOptions(options, COPY_PROGRESS_END, 1),
    );
    throwIfCancelled(options.signal);
    await removeTemporaryPath(files, contentDirectory);
    return packagePath;
  } catch (error) {
    await removeTemporaryPath(files, directory);
    throw error;
  }
}
