import {createHash} from 'node:crypto';
import {readFileSync, rmSync} from 'node:fs';
import {basename} from 'node:path';
import type {MediaStore} from '@/services/MediaStore';

export class InMemoryMediaStore implements MediaStore {
  bytesByPath = new Map();

  async addFile(path) {
    const bytes = readFileSync(path);
    const hash = createHash('sha256').update(bytes).digest('hex');
    this.bytesByPath.set(`/media/${hash}`, bytes);
    rmSync(path);
    return hash;
  }

  async findPath(hash) {
    return this.bytesByPath.has(`/media/${hash}`) ? `/media/${hash}` : null;
  }

  async getSize(hash) {
    return this.bytesByPath.get(`/media/${hash}`)?.length ?? 0;
  }

  async listHashes() {
    return [...this.bytesByPath.keys()].map(path => basename(path));
  }

  async deleteMedia(hash) {
    this.bytesByPath.delete(`/media/${hash}`);
  }
}
