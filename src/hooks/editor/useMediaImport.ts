import {useState} from 'react';
import {insertMedia} from '@/engine/edits/insert';
import type {Asset} from '@/engine/film/model';
import {useServices} from '@/hooks/useAppContext';
import {combineImportFailures} from '@/services/ImportService';
import {hasErrorCode} from '@/services/ports/PortError';
import type {PickOptions} from '@/services/ports/system';
import {createId} from '@/utils/createId';
import {useEditorSession} from './useEditorSession';

export type MediaSource = 'photos' | 'files' | 'sound';

export interface MediaImport {
  isImporting: boolean;
  /** Picks and stores files, and reports failures to the user. The film does not change. */
  pickAssets(source: MediaSource, options: PickOptions): Promise<Asset[]>;
  /** Puts each picked file on a new lane at the playhead. */
  importAtPlayhead(source: MediaSource): Promise<void>;
}

export function useMediaImport(): MediaImport {
  const {ports, importer} = useServices();
  const {documentStore, editorStore, player} = useEditorSession();
  const [isImporting, setIsImporting] = useState(false);
  const editor = editorStore.getState();

  async function pickAssets(
    source: MediaSource,
    options: PickOptions,
  ): Promise<Asset[]> {
    player.pause();
    try {
      const pickedFiles = await (source === 'photos'
        ? ports.pickers.pickFromPhotos(options)
        : ports.pickers.pickFromFiles(
            source === 'sound' ? 'sound' : 'media',
            options,
          ));
      setIsImporting(true);
      const {assets, failures} = await importer.importFiles(pickedFiles);
      if (failures.length > 0) {
        editor.showError(combineImportFailures(failures));
      }
      return assets;
    } catch (error) {
      if (hasErrorCode(error, 'permissionDenied')) {
        const action = {
          label: 'Open Settings',
          onPress: () => ports.device.openAppSettings(),
        };
        editor.setNotice({
          tone: 'error',
          message: 'Photo access is off.',
          action,
        });
      } else {
        editor.showError(error, "The files couldn't be imported.");
      }
      return [];
    } finally {
      setIsImporting(false);
    }
  }

  async function importAtPlayhead(source: MediaSource): Promise<void> {
    const assets = await pickAssets(source, {allowsMultiple: true});
    const clipIds = assets.map(createId);
    const startFrame = player.getFrame();
    const isCommitted = documentStore
      .getState()
      .commitEdit(project =>
        assets.reduce(
          (edited, asset, index) =>
            insertMedia(edited, clipIds[index], asset, startFrame),
          project,
        ),
      );
    if (isCommitted && assets.length > 0) {
      editor.selectClip(clipIds[clipIds.length - 1]);
      editor.setActivePanel(null);
    }
  }

  return {isImporting, pickAssets, importAtPlayhead};
}
