import type {Project} from '@/engine/film/model';
import {createCopyName} from '@/engine/film/projectName';
import {createOpenError, readDocument} from '@/engine/film/readDocument';
import {createStagingDirectory, removeTemporaryPath} from '@/services/paths';
import {hasErrorCode, throwIfCancelled} from '@/services/ports/PortError';
import type {TaskOptions} from '@/services/ports/storage';
import {isStorableProjectId, type ProjectStore} from '@/services/ProjectStore';
import {requireFreeSpace} from '@/services/requireFreeSpace';
import {createStageOptions, mapInSequence} from '@/services/taskStage';
import {createId} from '@/utils/createId';
import {AttachmentStore} from './AttachmentStore';
import {
  DOCUMENT_NAME,
  checkDocumentSize,
  inspectPackageEntries,
  isSafeRelativePath,
  toCanonicalPath,
  type PackageDependencies,
} from './packageEntries';
import {verifyAsset} from './verifyAsset';

const EXTRACT_PROGRESS_END = 0.7;

/** Returns a rejection handler that reports a failure to read the archive as damage. */
function reportAsDamage(cause: string): (error: unknown) => never {
  return error => {
    throw hasErrorCode(error, 'cancelled') || hasErrorCode(error, 'noSpace')
      ? error
      : createOpenError(cause);
  };
}

function checkAssetPaths({assets}: Project): void {
  const unsafePath = assets
    .map(asset => toCanonicalPath(asset.localPath))
    .find(path => !isSafeRelativePath(path) || path === DOCUMENT_NAME);
  if (unsafePath !== undefined) {
    throw createOpenError(`It names media at an unsafe path: ${unsafePath}`);
  }
}

/** A film that is already stored becomes a copy with an id of its own. */
async function chooseIdentity(
  projectStore: ProjectStore,
  {id, name}: Project,
): Promise<Pick<Project, 'id' | 'name'>> {
  const {summaries, unreadableIds} = await projectStore.listProjects();
  // File systems may ignore case.
  const isStored = [
    ...summaries.map(summary => summary.id),
    ...unreadableIds,
  ].some(storedId => storedId.toLowerCase() === id.toLowerCase());
  return isStored
    ? {id: createId(), name: createCopyName(name)}
    : {id: isStorableProjectId(id) ? id : createId(), name};
}

/** Moves the files under `root` into the stores. Saving the film is the last step, so a failure leaves only garbage. */
async function storeUnpackedFilm(
  {ports, mediaStore, projectStore}: PackageDependencies,
  project: Project,
  root: string,
  filePaths: string[],
): Promise<void> {
  const mediaPaths = new Set(
    project.assets.map(asset => toCanonicalPath(asset.localPath)),
  );
  const isMediaPath = (path: string): boolean =>
    mediaPaths.has(toCanonicalPath(path));
  for (const relativePath of filePaths.filter(isMediaPath)) {
    await mediaStore.addFile(root + relativePath);
  }
  const attachments = filePaths
    .filter(path => !isMediaPath(path))
    .map(relativePath => ({relativePath, path: root + relativePath}));
  await new AttachmentStore(ports.files).addAttachments(
    project.id,
    attachments,
  );
  await projectStore.saveProject(project);
}

/** Checks in order of cost: the listing, then project.json, and only then the media. */
export async function openPackage(
  dependencies: PackageDependencies,
  packagePath: string,
  options: TaskOptions,
): Promise<Project> {
  const {ports, projectStore} = dependencies;
  const {files, archive} = ports;
  const entries = await archive
    .listEntries(packagePath)
    .catch(reportAsDamage('It is not a Kinoply package, or it is incomplete.'));
  const {rootPrefix, relativePaths, unpackedBytes} =
    inspectPackageEntries(entries);
  await requireFreeSpace(files, unpackedBytes);

  const directory = await createStagingDirectory(files);
  const root = `${directory}/${rootPrefix}`;
  const extractFiles = (
    paths: string[],
    stageOptions?: TaskOptions,
  ): Promise<void> =>
    archive
      .extractEntries(
        packagePath,
        paths.map(path => rootPrefix + path),
        directory,
        stageOptions,
      )
      .catch(reportAsDamage('The package is damaged and cannot be unpacked.'));
  try {
    await extractFiles([DOCUMENT_NAME]);
    // The listing holds only the archive's own claim.
    checkDocumentSize(await files.getSize(root + DOCUMENT_NAME));
    const parsed = readDocument(await files.readText(root + DOCUMENT_NAME));
    checkAssetPaths(parsed);

    const filePaths = relativePaths.filter(path => path !== DOCUMENT_NAME);
    if (filePaths.length > 0) {
      await extractFiles(
        filePaths,
        createStageOptions(options, 0, EXTRACT_PROGRESS_END),
      );
    }
    const filePathsByCanonicalPath = new Map(
      filePaths.map(path => [toCanonicalPath(path), path]),
    );
    const assets = await mapInSequence(
      parsed.assets,
      createStageOptions(options, EXTRACT_PROGRESS_END, 1),
      async asset => {
        const path = filePathsByCanonicalPath.get(
          toCanonicalPath(asset.localPath),
        );
        return path ? verifyAsset(ports, asset, root + path) : asset;
      },
    );
    const project = {
      ...parsed,
      assets,
      ...(await chooseIdentity(projectStore, parsed)),
    };
    throwIfCancelled(options.signal);
    await storeUnpackedFilm(dependencies, project, root, filePaths);
    return project;
  } finally {
    await removeTemporaryPath(files, directory);
  }
}
