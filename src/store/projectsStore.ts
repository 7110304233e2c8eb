import {createStore, type StoreApi} from 'zustand';
import {createProject} from '@/engine/film/defaults';
import type {Project} from '@/engine/film/model';
import type {Services} from '@/services/createServices';
import type {ProjectList} from '@/services/ProjectStore';
import {toUserError} from '@/services/toUserError';
import {createId} from '@/utils/createId';
import type {UserError} from '@/utils/UserError';

export interface ProjectsState extends ProjectList {
  isLoaded: boolean;
  listError: UserError | undefined;
  refreshProjects(): Promise<void>;
  /** Returns the new film's id. */
  addProject(fields: Pick<Project, 'name' | 'aspect' | 'fps'>): Promise<string>;
}

export function createProjectsStore({
  projectStore,
}: Pick<Services, 'projectStore'>): StoreApi<ProjectsState> {
  return createStore<ProjectsState>(set => ({
    summaries: [],
    unreadableIds: [],
    isLoaded: false,
    listError: undefined,

    async refreshProjects() {
      try {
        set({
          ...(await projectStore.listProjects()),
          isLoaded: true,
          listError: undefined,
        });
      } catch (error) {
        set({listError: toUserError(error, "Your films couldn't be listed.")});
      }
    },

    async addProject(fields) {
      const project = createProject({
        ...fields,
        name: fields.name.trim(),
        id: createId(),
        createdAt: new Date().toISOString(),
      });
      await projectStore.saveProject(project);
      return project.id;
    },
  }));
}
