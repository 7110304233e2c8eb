import {getAttachmentRoot} from '@/services/paths';
import type {FilesPort} from '@/services/ports/storage';

export interface Attachment {
  /** The path inside a package. */
  relativePath: string;
  /** The file on this device. */
  path: string;
}

/** Keeps a package's unknown files under numbered names, so that they can be written back. */
export class AttachmentStore {
  constructor(private readonly files: FilesPort) {}

  /** Moves the files into the store. */
  async addAttachments(
    projectId: string,
    attachments: readonly Attachment[],
  ): Promise<void> {
    const directory = this.getDirectory(projectId);
    await this.files.removePath(directory);
    if (attachments.length === 0) {
      return;
    }
    await this.files.makeDirectory(directory);
    for (const [index, attachment] of attachments.entries()) {
      await this.files.moveFile(attachment.path, `${directory}/${index}`);
    }
    await this.files.writeTextAtomic(
      `${directory}/index.json`,
      JSON.stringify(attachments.map(({relativePath}) => relativePath)),
    );
  }

  async listAttachments(projectId: string): Promise<Attachment[]> {
    const directory = this.getDirectory(projectId);
    if (!(await this.files.exists(`${directory}/index.json`))) {
      return [];
    }
    const relativePaths: string[] = JSON.parse(
      await this.files.readText(`${directory}/index.json`),
    );
    return relativePaths.map((relativePath, index) => ({
      relativePath,
      path: `${directory}/${index}`,
    }));
  }

  async copyAttachments(
    sourceProjectId: string,
    targetProjectId: string,
  ): Promise<void> {
    const sourceDirectory = this.getDirectory(sourceProjectId);
    const targetDirectory = this.getDirectory(targetProjectId);
    for (const name of await this.files.listDirectory(sourceDirectory)) {
      await this.files.makeDirectory(targetDirectory);
      await this.files.copyFile(
        `${sourceDirectory}/${name}`,
        `${targetDirectory}/${name}`,
      );
    }
  }

  private getDirectory(projectId: string): string {
    return `${getAttachmentRoot(this.files)}/${projectId}`;
  }
}
