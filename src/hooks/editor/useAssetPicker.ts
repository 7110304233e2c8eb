import type {Asset} from '@/engine/film/model';
import {useServices} from '@/hooks/useAppContext';
import {combineImportFailures} from '@/services/ImportService';
import {hasErrorCode} from '@/services/ports/PortError';
import type {PickedFile, PickOptions} from '@/services/ports/system';
import type {ImportStatus, PhotoAccessChoice} from '@/store/editorStore';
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

  return async (source, options) => {
    const controller = new AbortController();
    const {signal} = controller;
    // A cancelled pick may settle long after, when another import has the overlay.
    const showStatus = (status: ImportStatus | null): void => {
      if (!signal.aborted) {
        setImportStatus(status);
      }
    };
    const onCancel = (): void => {
      showStatus(null);
      controller.abort();
    };
    player.pause();
    // The system picker closes before it has downloaded and copied the files.
    showStatus({type: 'picking', onCancel});
    try {
      const pickedFiles = await pickFiles(source, options);
      const onProgress = (fraction: number): void =>
        showStatus({
          type: 'running',
          fileCount: pickedFiles.length,
          percent: Math.floor(fraction * 100),
          onCancel,
        });
      onProgress(0);
      const {assets, failures} = await importer.importFiles(pickedFiles, {
        signal,
        onProgress,
        requiresSound: source === 'sound',
      });
      if (signal.aborted) {
        return [];
      }
      if (failures.length > 0) {
        showError(combineImportFailures(failures));
      }
      return assets;
    } catch (error) {
      showError(error, "The files couldn't be imported.");
      return [];
    } finally {
      showStatus(null);
    }
  };
}
