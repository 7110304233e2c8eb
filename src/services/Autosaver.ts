import type {Project} from '@/engine/film/model';
import type {ProjectStore} from './ProjectStore';

/** Leaves half of the 1 s deadline for the write. */
const SAVE_DELAY_MS = 500;

/** Saves the latest state of a film. Later changes do not postpone a scheduled save. */
export class Autosaver {
  private unsavedProject: Project | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly projectStore: ProjectStore,
    private readonly onError: (error: unknown) => void,
  ) {}

  scheduleSave(project: Project): void {
    this.unsavedProject = {...project, updatedAt: new Date().toISOString()};
    this.timer ??= setTimeout(() => this.flushChanges(), SAVE_DELAY_MS);
  }

  /** Resolves to whether the save succeeded. After a failure the change stays pending. */
  async flushChanges(): Promise<boolean> {
    clearTimeout(this.timer);
    this.timer = undefined;
    const project = this.unsavedProject;
    if (!project) {
      return true;
    }
    try {
      await this.projectStore.saveProject(project);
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
