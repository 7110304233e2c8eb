import type {Project} from '@/engine/film/model';
import type {TaskOptions} from '@/services/ports/storage';
import {openPackage} from './openPackage';
import type {PackageDependencies} from './packageEntries';
import {writePackage} from './writePackage';

export const PACKAGE_MIME_TYPE = 'application/octet-stream';

/** Reads and writes .kinoply packages. Media goes from file to file, never through JS memory. */
export class PackageService {
  constructor(private readonly dependencies: PackageDependencies) {}

  /** Returns the path of a temporary package that is named after the film. */
  writePackage(project: Project, options: TaskOptions = {}): Promise<string> {
    return writePackage(this.dependencies, project, options);
  }

  /** Adds the package's film to the store, as a copy when the film is already there. */
  openPackage(
    packagePath: string,
    options: TaskOptions = {},
  ): Promise<Project> {
    return openPackage(this.dependencies, packagePath, options);
  }
}
