import {getOutputSize} from '@/engine/film/frameSize';
import type {Project} from '@/engine/film/model';
import {getFilmDurationMs} from '@/engine/film/time';
import {ImageFormat} from '@/engine/render/skiaEnums';
import type {SurfacePool} from '@/engine/render/SurfacePool';
import {TaskQueue} from '@/utils/TaskQueue';
import {getThumbnailRoot} from './paths';
import {throwIfCancelled} from './ports/PortError';
import type {FilesPort} from './ports/storage';
import type {ProjectStore, ProjectSummary} from './ProjectStore';
import type {Renderer} from './render/Renderer';

const POSTER_SHORT_SIDE = 480;
/** Late enough for a title to have animated in. */
const POSTER_TIME_MS = 1500;
const JPEG_QUALITY = 82;

/** Small pictures of films, drawn by the one render function. */
export class ThumbnailService {
  private readonly queue = new TaskQueue();

  constructor(
    private readonly files: FilesPort,
    private readonly projectStore: ProjectStore,
    private readonly renderer: Renderer,
    private readonly surfaces: SurfacePool,
  ) {}

  /** The picture on a film's card. It is cached until the film changes. */
  getPosterUri(
    {id, updatedAt}: Pick<ProjectSummary, 'id' | 'updatedAt'>,
    signal?: AbortSignal,
  ): Promise<string> {
    const directory = `${getThumbnailRoot(this.files)}/${id}`;
    const path = `${directory}/${Date.parse(updatedAt)}.jpg`;
    return this.queue.runTask(async () => {
      // A card that has scrolled away must not delay those on screen.
      throwIfCancelled(signal);
      if (!(await this.files.exists(path))) {
        const bytes = await this.renderPoster(
          await this.projectStore.getProject(id),
        );
        await this.files.removePath(directory);
        await this.files.makeDirectory(directory);
        await this.files.appendBytes(`${path}.partial`, bytes);
        await this.files.moveFile(`${path}.partial`, path);
      }
      return this.files.getImageUri(path);
    });
  }

  private async renderPoster(project: Project): Promise<Uint8Array> {
    const timeMs = Math.min(POSTER_TIME_MS, getFilmDurationMs(project) / 2);
    try {
      return await renderJpeg(
        this.renderer,
        this.surfaces,
        project,
        timeMs,
        POSTER_SHORT_SIDE,
      );
    } finally {
      await this.renderer.closeDecoders();
    }
  }
}

export async function renderJpeg(
  renderer: Renderer,
  surfaces: SurfacePool,
  project: Project,
  timeMs: number,
  shortSide: number,
): Promise<Uint8Array> {
  const surface = surfaces.leaseSurface(
    getOutputSize(project.aspect, shortSide),
  );
  try {
    await renderer.render(project, timeMs, surface);
    const snapshot = surface.makeImageSnapshot();
    const image = snapshot.makeNonTextureImage();
    const bytes = image?.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
    image?.dispose();
    snapshot.dispose();
    if (!bytes) {
      throw new Error(`GPU readback failed for project ${project.id}`);
    }
    return bytes;
  } finally {
    surfaces.returnSurface(surface);
  }
}
