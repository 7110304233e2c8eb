import {keepLocalCopy} from '@react-native-documents/picker';
import {
  getExtension,
  getStagingRoot,
  removeTemporaryPath,
} from '@/services/paths';
import type {FilesPort} from '@/services/ports/storage';
import type {PickedFile} from '@/services/ports/system';
import {createId} from '@/utils/createId';
import {TaskQueue} from '@/utils/TaskQueue';
import {toFilePath} from './fileUris';

/** `keepLocalCopy` leaves a directory in the cache for each call, named by a UUID. */
const LOCAL_COPY_DIRECTORY = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

/** Brings the files that the system hands over into the staging directory, under ASCII names. */
export class FileStager {
  private readonly documentQueue = new TaskQueue();

  constructor(private readonly files: FilesPort) {}

  /** Moves a file that is already inside the app's sandbox. */
  async stageLocalFile(fileUri: string, name: string): Promise<PickedFile> {
    const directory = getStagingRoot(this.files);
    const path = `${directory}/${createId()}${getExtension(fileUri)}`;
    try {
      await this.files.makeDirectory(directory);
      await this.files.moveFile(toFilePath(fileUri), path);
      return {path, name};
    } catch {
      return {path: null, name};
    }
  }

  /** `uri` is a content URI on Android, and the system's copy of the document on iOS. */
  stageDocument(uri: string, name: string): Promise<PickedFile> {
    return this.documentQueue.runTask(async () => {
      try {
        const [copy] = await keepLocalCopy({
          files: [{uri, fileName: `document${getExtension(name)}`}],
          destination: 'cachesDirectory',
        });
        return copy.status === 'success'
          ? await this.stageLocalFile(copy.localUri, name)
          : {path: null, name};
      } catch {
        return {path: null, name};
      } finally {
        await this.removeCacheEntries(LOCAL_COPY_DIRECTORY);
      }
    });
  }

  /** Removes what a picker library has left behind, also in an earlier launch. Never rejects. */
  async removeCacheEntries(namePattern: RegExp): Promise<void> {
    const {cacheDirectory} = this.files;
    const names = await this.files
      .listDirectory(cacheDirectory)
      .catch(() => []);
    for (const name of names.filter(entry => namePattern.test(entry))) {
      await removeTemporaryPath(this.files, `${cacheDirectory}/${name}`);
    }
  }
}
