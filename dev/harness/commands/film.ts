import {applyEdit} from '@/engine/edits/applyEdit';
import {insertImports} from '@/engine/edits/imports';
import {createProject} from '@/engine/film/defaults';
import {getOutputSize} from '@/engine/film/frameSize';
import type {Project} from '@/engine/film/model';
import type {FormatOptions} from '@/services/export/exportFormat';
import {combineImportFailures} from '@/services/ImportService';
import {PACKAGE_MIME_TYPE} from '@/services/packages/PackageService';
import {SwapChain} from '@/services/render/SwapChain';
import {createId} from '@/utils/createId';
import {services, takeSelectedFiles} from '../environment';

const {ports, projectStore} = services;

/** Imports the selected files into a new film, and returns its id. */
export async function createFilm(
  fields: Pick<Project, 'name' | 'aspect' | 'fps'>,
): Promise<string> {
  const {assets, failures} = await services.importer.importFiles(
    await takeSelectedFiles(),
  );
  if (failures.length > 0) {
    throw combineImportFailures(failures);
  }
  const emptyProject = createProject({
    ...fields,
    id: createId(),
    createdAt: new Date().toISOString(),
  });
  const imports = assets.map(asset => ({
    clipId: createId(),
    asset,
    isSound: asset.type === 'sound',
  }));
  const project = applyEdit(emptyProject, current =>
    insertImports(current, imports, 0),
  );
  await projectStore.saveProject(project);
  return project.id;
}

/** Opens the selected package, and returns the film's id. */
export async function openPackage(): Promise<string> {
  const [file] = await takeSelectedFiles();
  return (await services.library.openPickedPackage(file)).id;
}

export async function sharePackage(projectId: string): Promise<void> {
  const path = await services.packages.writePackage(
    await projectStore.getProject(projectId),
  );
  await ports.sharing.shareFile(path, PACKAGE_MIME_TYPE);
}

export function getProject(projectId: string): Promise<Project> {
  return projectStore.getProject(projectId);
}

export function saveProject(project: Project): Promise<void> {
  return projectStore.saveProject(project);
}

/** Renders as the preview does, in the given order, and returns base64 PNG files. */
export async function renderFrames(
  projectId: string,
  timesMs: number[],
  shortSide: number,
): Promise<string[]> {
  const project = await projectStore.getProject(projectId);
  const renderer = services.createRenderer();
  const swapChain = new SwapChain(ports.gpu);
  const pngFiles: string[] = [];
  for (const timeMs of timesMs) {
    await swapChain.drawAndPresent(
      getOutputSize(project.aspect, shortSide),
      async surface => {
        await renderer.render(project, timeMs, surface);
        const snapshot = surface.makeImageSnapshot();
        pngFiles.push(snapshot.encodeToBase64());
        snapshot.dispose();
      },
    );
  }
  await renderer.closeDecoders();
  await swapChain.dispose();
  return pngFiles;
}

/** Exports in H.264, at the film's own rate by default, and shares the file. */
export async function exportFilm(
  projectId: string,
  options: Partial<FormatOptions>,
): Promise<{frames: number; exportMs: number}> {
  const project = await projectStore.getProject(projectId);
  const {
    resolution = 1080,
    fps = project.fps,
    codec = 'h264',
    bitrate,
  } = options;
  const startedAtMs = performance.now();
  const job = services.exporter.start(
    project,
    {resolution, fps, codec, bitrate, destination: 'share'},
    () => undefined,
  );
  const {path, frameCount} = await job.result;
  const exportMs = Math.round(performance.now() - startedAtMs);
  await ports.sharing.shareFile(path, 'video/mp4');
  return {frames: frameCount, exportMs};
}
