import {iosReadGalleryPermission} from '@react-native-camera-roll/camera-roll';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {launchImageLibrary, type Asset} from 'react-native-image-picker';
import {PortError} from '@/services/ports/PortError';
import type {PickersPort} from '@/services/ports/system';
import {withPortErrors} from './errors';
import type {FileStager} from './FileStager';
import {getUriFileName} from './fileUris';

const IMAGE_PICKER_FILE = /^rn_image_picker_lib_temp_/;

/** Media and packages are judged by their content, because a received file often has no usable type. */
const DOCUMENT_TYPES = {
  media: [types.allFiles],
  sound: [types.audio, types.video],
  package: [types.allFiles],
};

/**
 * The system's picker needs no permission, but a refusal that the user has made on iOS is honoured.
 * Add-only is the one level that the app requests, and so the one that Settings can change.
 */
async function assertPhotoAccess(): Promise<void> {
  if (Platform.OS !== 'ios') {
    return;
  }
  const status = await iosReadGalleryPermission('addOnly');
  if (status === 'denied' || status === 'unavailable') {
    throw new PortError(
      'permissionDenied',
      `photo library access is ${status}`,
    );
  }
}

async function pickLibraryAssets(allowsMultiple: boolean): Promise<Asset[]> {
  const {assets, errorCode, errorMessage} = await launchImageLibrary({
    mediaType: 'mixed',
    selectionLimit: allowsMultiple ? 0 : 1,
    // The original file, with no transcoding.
    assetRepresentationMode: 'current',
  });
  if (errorCode) {
    throw new Error(
      errorMessage ?? `launchImageLibrary failed with ${errorCode}`,
    );
  }
  return assets ?? [];
}

function recoverIfDismissed(error: unknown): never[] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

export function createPickers(stager: FileStager): PickersPort {
  return withPortErrors<PickersPort>({
    async pickFromPhotos({allowsMultiple}) {
      await assertPhotoAccess();
      try {
        const assets = await pickLibraryAssets(allowsMultiple);
        return await Promise.all(
          assets.map(({uri, fileName}, index) => {
            const name = fileName ?? `Item ${index + 1}`;
            return uri ? stager.stageLocalFile(uri, name) : {path: null, name};
          }),
        );
      } finally {
        await stager.removeCacheEntries(IMAGE_PICKER_FILE);
      }
    },

    async pickFromFiles(kind, {allowsMultiple}) {
      const documents = await pick({
        type: DOCUMENT_TYPES[kind],
        allowMultiSelection: allowsMultiple,
      }).catch(recoverIfDismissed);
      return Promise.all(
        documents.map(({uri, name}) =>
          stager.stageDocument(uri, name ?? getUriFileName(uri)),
        ),
      );
    },
  });
}
