import {getExtension, getStagingRoot} from '@/services/paths';
import {PortError} from '@/services/ports/PortError';
import type {PickedFile, PickersPort} from '@/services/ports/system';
import {createId} from '@/utils/createId';
import {simulation} from '../simulation';
import {withPortErrors} from './errors';
import {files} from './files';
import {writeBlob} from './opfs';

const PHOTO_TYPES = 'image/*,video/*,.heic,.heif';
const ACCEPTED_TYPES = {media: '', sound: 'audio/*,video/*', package: ''};

export function assertPhotoAccess(): void {
  if (simulation.getState().deniesPhotos) {
    throw new PortError('permissionDenied', 'photo library access is denied');
  }
}

export async function copyPickedFile(file: File): Promise<PickedFile> {
  const path = `${getStagingRoot(files)}/${createId()}${getExtension(file.name)}`;
  await files.makeDirectory(getStagingRoot(files));
  await writeBlob(path, file);
  return {path, name: file.name};
}

async function pickFiles(
  accept: string,
  multiple: boolean,
): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple,
    hidden: true,
  });
  document.body.append(input);
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  input.remove();
  return Promise.all([...(input.files ?? [])].map(copyPickedFile));
}

export const pickers = withPortErrors<PickersPort>({
  async pickFromPhotos({allowsMultiple}) {
    assertPhotoAccess();
    return pickFiles(PHOTO_TYPES, allowsMultiple);
  },
  pickFromFiles: (kind, {allowsMultiple}) =>
    pickFiles(ACCEPTED_TYPES[kind], allowsMultiple),
});
