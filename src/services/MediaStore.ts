import {TaskQueue} from '@/utils/TaskQueue';
import {getExtension} from './paths';
import type {FilesPort} from './ports/storage';

/** The media in the app's sandbox, stored once per SHA-256 hash. */
export interface MediaStore {
  /** Takes over the temporary file at `path`, and returns its hash. */
  addFile(path: string): Promise<string>;
  /** Returns null when the media is missing. */
  findPath(hash: string): Promise<string | null>;
  /** Returns 0 when the media is missing. */
  getSize(hash: string): Promise<number>;
  listHashes(): Promise<string[]>;
  deleteMedia(hash: string): Promise<void>;
}

/** Files keep their extension, because AVFoundation picks its demuxer by it. */
export class FileMediaStore implements MediaStore {
  private readonly queue = new TaskQueue();
  private readonly directory: string;
  private pathsByHash: Map<string, string> | null = null;

  constructor(private readonly files: FilesPort) {
    this.directory = `${files.documentsDirectory}/media`;
  }

  async addFile(path: string): Promise<string> {
    const hash = await this.files.hashFile(path);
    await this.queue.runTask(() => this.storeFile(path, hash));
    return hash;
  }

  async findPath(hash: string): Promise<string | null> {
    return (await this.loadIndex()).get(hash) ?? null;
  }

  async getSize(hash: string): Promise<number> {
    const path = await this.findPath(hash);
    return path === null ? 0 : this.files.getSize(path);
  }

  async listHashes(): Promise<string[]> {
    return [...(await this.loadIndex()).keys()];
  }

  deleteMedia(hash: string): Promise<void> {
    return this.queue.runTask(async () => {
      const path = await this.findPath(hash);
      if (path !== null) {
        await this.files.removePath(path);
        this.pathsByHash?.delete(hash);
      }
    });
  }

  private async storeFile(path: string, hash: string): Promise<void> {
    const existingPath = await this.findPath(hash);
    if (existingPath !== null && (await this.files.exists(existingPath))) {
      return this.files.removePath(path);
    }
    const storedPath = `${this.directory}/${hash}${getExtension(path)}`;
    await this.files.makeDirectory(this.directory);
    await this.files.moveFile(path, storedPath);
    this.pathsByHash?.set(hash, storedPath);
  }

  private async loadIndex(): Promise<Map<string, string>> {
    if (this.pathsByHash) {
      return this.pathsByHash;
    }
    const fileNames = await this.files.listDirectory(this.directory);
    this.pathsByHash ??= new Map(
      fileNames.map(fileName => [
        fileName.split('.')[0],
        `${this.directory}/${fileName}`,
      ]),
    );
    return this.pathsByHash;
  }
}
