import {createStore, type StoreApi} from 'zustand';
import {createProject} from '@/engine/film/defaults';
import type {Project} from '@/engine/film/model';
import type {Services} from '@/services/createServices';
import type {ProjectList} from '@/services/ProjectStore';
import {createId} from '@/utils/createId';

export interface ProjectsState extends ProjectList {
  isLoaded: boolean;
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

    async refreshProjects() {
      set({...(await projectStore.listProjects()), isLoaded: true});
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
