import type {SharingPort} from '@/services/ports/system';
import {withPortErrors} from './errors';
import {files} from './files';
import {openFile} from './opfs';
import {assertPhotoAccess, copyPickedFile} from './pickers';

const PHOTOS_DIRECTORY = '/photos';

async function downloadFile(path: string, type: string): Promise<void> {
  const file = await openFile(path);
  const href = URL.createObjectURL(new Blob([file], {type}));
  Object.assign(document.createElement('a'), {
    href,
    download: file.name,
  }).click();
}

/** Sharing and saving download the file. Dropping a file on the page opens it with the app. */
export const sharing = withPortErrors<SharingPort>({
  shareFile: downloadFile,

  async saveVideoToPhotos(path) {
    assertPhotoAccess();
    // As in a photo library, the saved video is a copy that outlives `path`.
    const copyPath = PHOTOS_DIRECTORY + path.slice(path.lastIndexOf('/'));
    await files.removePath(PHOTOS_DIRECTORY);
    await files.makeDirectory(PHOTOS_DIRECTORY);
    await files.copyFile(path, copyPath);
    await downloadFile(copyPath, 'video/mp4');
  },

  subscribeToOpenedFiles(listener) {
    const controller = new AbortController();
    const {signal} = controller;
    window.addEventListener('dragover', event => event.preventDefault(), {
      signal,
    });
    window.addEventListener(
      'drop',
      event => {
        event.preventDefault();
        for (const file of event.dataTransfer?.files ?? []) {
          copyPickedFile(file).then(listener, () =>
            listener({path: null, name: file.name}),
          );
        }
      },
      {signal},
    );
    return () => controller.abort();
  },
});
