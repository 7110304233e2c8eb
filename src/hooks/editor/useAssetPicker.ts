import type {Asset} from '@/engine/film/model';
import {useServices} from '@/hooks/useAppContext';
import {combineImportFailures} from '@/services/ImportService';
import {hasErrorCode} from '@/services/ports/PortError';
import type {PickedFile, PickOptions} from '@/services/ports/system';
import type {PhotoAccessChoice} from '@/store/editorStore';
import {useEditorSession} from './useEditorSession';

export type MediaSource = 'photos' | 'files' | 'sound';

/** Picks and stores files, and reports progress and failures to the user. The film does not change. */
export type PickAssets = (
  source: MediaSource,
  options: PickOptions,
) => Promise<Asset[]>;

export function useAssetPicker(): PickAssets {
  const {
    ports: {pickers, device},
    importer,
  } = useServices();
  const {editorStore, player} = useEditorSession();
  const {setImportStatus, showError} = editorStore.getState();

  async function explainPhotoAccess(
    options: PickOptions,
  ): Promise<PickedFile[]> {
    const choice = await new Promise<PhotoAccessChoice>(onChoose =>
      setImportStatus({type: 'photosDenied', onChoose}),
    );
    if (choice === 'settings') {
      await device.openAppSettings();
    }
    return choice === 'files' ? pickers.pickFromFiles('media', options) : [];
  }

  function pickFiles(
    source: MediaSource,
    options: PickOptions,
  ): Promise<PickedFile[]> {
    if (source !== 'photos') {
      return pickers.pickFromFiles(
        source === 'sound' ? 'sound' : 'media',
        options,
      );
    }
    return pickers
      .pickFromPhotos(options)
      .catch(error =>
        hasErrorCode(error, 'permissionDenied')
          ? explainPhotoAccess(options)
          : Promise.reject(error),
      );
  }

  async function importFiles(
    pickedFiles: PickedFile[],
    requiresSound: boolean,
  ): Promise<Asset[]> {
    const controller = new AbortController();
    const onProgress = (fraction: number): void =>
      setImportStatus({
        type: 'running',
        fileCount: pickedFiles.length,
        percent: Math.floor(fraction * 100),
        onCancel: () => controller.abort(),
      });
    onProgress(0);
    const {assets, failures} = await importer.importFiles(pickedFiles, {
      signal: controller.signal,
      onProgress,
      requiresSound,
    });
    if (controller.signal.aborted) {
      return [];
    }
    if (failures.length > 0) {
      showError(combineImportFailures(failures));
    }
    return assets;
  }

  return async (source, options) => {
    player.pause();
    try {
      return await importFiles(
        await pickFiles(source, options),
        source === 'sound',
      );
    } catch (error) {
      showError(error, "The files couldn't be imported.");
      return [];
    } finally {
      setImportStatus(null);
    }
  };
}
