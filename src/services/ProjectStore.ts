import {parseISO} from 'date-fns/parseISO';
import type {Project} from '@/engine/film/model';
import {readDocument} from '@/engine/film/readDocument';
import {getFilmDurationMs} from '@/engine/film/time';
import {writeDocument} from '@/engine/film/writeDocument';
import {TaskQueue} from '@/utils/TaskQueue';
import {removeTemporaryPath} from './paths';
import type {FilesPort, KeyValuePort} from './ports/storage';
import {getSummaryKey, getUndoCursorKey} from './projectKeys';

export interface ProjectSummary extends Pick<
  Project,
  'id' | 'name' | 'aspect' | 'updatedAt'
> {
  durationMs: number;
  assetHashes: string[];
  /** Each speed at which a clip plays, once. */
  clipSpeeds: number[];
}

export interface ProjectList {
  /** Last edited first. */
  summaries: ProjectSummary[];
  unreadableIds: string[];
}

export interface ProjectStore {
  listProjects(): Promise<ProjectList>;
  getProject(projectId: string): Promise<Project>;
  saveProject(project: Project): Promise<void>;
  deleteProject(projectId: string): Promise<void>;
}

export function summarizeProject(project: Project): ProjectSummary {
  const {id, name, aspect, updatedAt} = project;
  return {
    id,
    name,
    aspect,
    updatedAt: parseISO(updatedAt).toISOString(),
    durationMs: getFilmDurationMs(project),
    assetHashes: project.assets.map(asset => asset.hash),
    clipSpeeds: [
      ...new Set(
        project.lanes.flatMap(lane => lane.clips.map(clip => clip.speed)),
      ),
    ],
  };
}

/** A project id names its files, so it must be safe as a file name. */
export function isStorableProjectId(projectId: string): boolean {
  return /^[\w-]{1,100}$/.test(projectId);
}

const EXTENSION = '.json';

/** One JSON file per film. Summaries are cached on the key-value port, so listing reads no film. */
export class FileProjectStore implements ProjectStore {
  private readonly queue = new TaskQueue();
  private readonly directory: string;

  constructor(
    private readonly files: FilesPort,
    private readonly keyValue: KeyValuePort,
  ) {
    this.directory = `${files.documentsDirectory}/projects`;
  }

  listProjects(): Promise<ProjectList> {
    return this.queue.runTask(async () => {
      const list: ProjectList = {summaries: [], unreadableIds: []};
      for (const fileName of await this.files.listDirectory(this.directory)) {
        if (!fileName.endsWith(EXTENSION)) {
          // The temporary file of a save that was cut off.
          await removeTemporaryPath(
            this.files,
            `${this.directory}/${fileName}`,
          );
          continue;
        }
        const projectId = fileName.slice(0, -EXTENSION.length);
        try {
          const cached = this.keyValue.getString(getSummaryKey(projectId));
          list.summaries.push(
            cached
              ? JSON.parse(cached)
              : this.cacheSummary(await this.readProject(projectId)),
          );
        } catch {
          list.unreadableIds.push(projectId);
        }
      }
      list.summaries.sort(
        (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
      );
      return list;
    });
  }

  getProject(projectId: string): Promise<Project> {
    return this.queue.runTask(() => this.readProject(projectId));
  }

  saveProject(project: Project): Promise<void> {
    return this.queue.runTask(async () => {
      // Removed first, so that a crash after the write cannot leave an outdated summary.
      this.keyValue.removeKey(getSummaryKey(project.id));
      await this.files.makeDirectory(this.directory);
      await this.files.writeTextAtomic(
        this.getPath(project.id),
        writeDocument(project),
      );
      this.cacheSummary(project);
    });
  }

  deleteProject(projectId: string): Promise<void> {
    return this.queue.runTask(async () => {
      this.keyValue.removeKey(getSummaryKey(projectId));
      this.keyValue.removeKey(getUndoCursorKey(projectId));
      await this.files.removePath(this.getPath(projectId));
    });
  }

  private getPath(projectId: string): string {
    return `${this.directory}/${projectId}${EXTENSION}`;
  }

  private async readProject(projectId: string): Promise<Project> {
    try {
      return readDocument(await this.files.readText(this.getPath(projectId)));
    } catch (error) {
      // The next listing then reads the film itself, and shows it as damaged.
      this.keyValue.removeKey(getSummaryKey(projectId));
      throw error;
    }
  }

  private cacheSummary(project: Project): ProjectSummary {
    const summary = summarizeProject(project);
    this.keyValue.setString(getSummaryKey(project.id), JSON.stringify(summary));
    return summary;
  }
}
