import type {
  FileAccess,
  MediaAudio,
  MediaDecoder,
  MediaEncoder,
  ScreenControl,
} from 'kinoply-media';
import {NitroModules} from 'react-native-nitro-modules';
import type {Ports} from '@/services/ports/Ports';
import {createKeyValue} from '@/storage/keyValue';
import {createArchive} from './archive';
import {createAudio} from './audio';
import {createDecoder} from './decoder';
import {createEncoder} from './encoder';
import {createFiles} from './files';
import {FileStager} from './FileStager';
import {createFonts} from './fonts';
import {gpu} from './gpu';
import {createPickers} from './pickers';
import {createSharing} from './sharing';
import {appState, createDevice} from './system';

export function createPhonePorts(): Ports {
  const fileAccess = NitroModules.createHybridObject<FileAccess>('FileAccess');
  const files = createFiles(fileAccess);
  const stager = new FileStager(files);
  return {
    files,
    gpu,
    appState,
    archive: createArchive(files),
    keyValue: createKeyValue(),
    fonts: createFonts(fileAccess),
    pickers: createPickers(stager),
    sharing: createSharing(stager),
    decoder: createDecoder(
      NitroModules.createHybridObject<MediaDecoder>('MediaDecoder'),
    ),
    encoder: createEncoder(
      NitroModules.createHybridObject<MediaEncoder>('MediaEncoder'),
    ),
    audio: createAudio(
      NitroModules.createHybridObject<MediaAudio>('MediaAudio'),
    ),
    device: createDevice(
      NitroModules.createHybridObject<ScreenControl>('ScreenControl'),
    ),
  };
}
