import {dropUnusedAssets, listUnplacedAssets} from '@/engine/film/assetUsage';
import type {Project} from '@/engine/film/model';
import {precomputeDocument} from '@/engine/film/writeDocument';
import {runInSlices} from '@/utils/runInSlices';
import type {ProjectStore} from './ProjectStore';

/** Leaves half of the 1 s deadline for the write. */
const SAVE_DELAY_MS = 500;

/** Saves the latest state of a film. Later changes do not postpone a scheduled save. */
export class Autosaver {
  private unsavedProject: Project | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  /** Assets that had no clip to begin with came from another program, and are kept for it. */
  private readonly keptAssetIds: Set<string>;

  constructor(
    private readonly projectStore: ProjectStore,
    openedProject: Project,
    private readonly onError: (error: unknown) => void,
  ) {
    this.keptAssetIds = new Set(
      listUnplacedAssets(openedProject).map(asset => asset.id),
    );
  }

  scheduleSave(project: Project): void {
    this.unsavedProject = {...project, updatedAt: new Date().toISOString()};
    if (this.timer === undefined) {
      this.timer = setTimeout(() => this.flushChanges(), SAVE_DELAY_MS);
      runInSlices(precomputeDocument(project));
    }
  }

  /**
   * Resolves to whether the save succeeded. After a failure the change stays pending.
   * It waits for no timer, because Android stops them in the background.
   */
  async flushChanges(): Promise<boolean> {
    clearTimeout(this.timer);
    this.timer = undefined;
    const project = this.unsavedProject;
    if (!project) {
      return true;
    }
    try {
      await this.projectStore.saveProject(
        dropUnusedAssets(project, this.keptAssetIds),
      );
    } catch (error) {
      this.onError(error);
      return false;
    }
    if (this.unsavedProject === project) {
      this.unsavedProject = null;
    }
    return true;
  }
}
