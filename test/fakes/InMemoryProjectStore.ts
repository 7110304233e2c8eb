import {PortError} from '@/services/ports/PortError';
import {summarizeProject, type ProjectStore} from '@/services/ProjectStore';

export class InMemoryProjectStore implements ProjectStore {
  projects = new Map();

  async listProjects() {
    return {
      summaries: [...this.projects.values()].map(summarizeProject),
      unreadableIds: [],
    };
  }

  async getProject(projectId) {
    if (!this.projects.has(projectId)) {
      throw new PortError('notFound', `no project with id ${projectId}`);
    }
    return this.projects.get(projectId);
  }

  async saveProject(project) {
    this.projects.set(project.id, project);
  }

  async deleteProject(projectId) {
    this.projects.delete(projectId);
  }
}
