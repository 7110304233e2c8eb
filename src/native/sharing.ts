import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {Linking} from 'react-native';
import Share from 'react-native-share';
import type {SharingPort} from '@/services/ports/system';
import {withPortErrors} from './errors';
import type {FileStager} from './FileStager';
import {getUriFileName, toFileUri} from './fileUris';
import {OpenedFiles} from './OpenedFiles';

/** Call once per launch, because `getInitialURL` returns the same URL each time. */
export function createSharing(stager: FileStager): SharingPort {
  const openedFiles = new OpenedFiles(uri =>
    stager.stageDocument(uri, getUriFileName(uri)),
  );
  Linking.getInitialURL().then(url =>
    url ? openedFiles.addUri(url) : undefined,
  );
  Linking.addEventListener('url', ({url}) => openedFiles.addUri(url));

  return withPortErrors<SharingPort>({
    async shareFile(path, type) {
      await Share.open({url: toFileUri(path), type, failOnCancel: false});
    },
    async saveVideoToPhotos(path) {
      await CameraRoll.saveAsset(toFileUri(path), {type: 'video'});
    },
    subscribeToOpenedFiles: listener => openedFiles.subscribe(listener),
  });
}
