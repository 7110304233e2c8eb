import {useState} from 'react';
import {insertMedia} from '@/engine/edits/insert';
import {replaceMedia} from '@/engine/edits/media';
import {appendToLane, putInSequence} from '@/engine/edits/sequence';
import type {Asset, Project} from '@/engine/film/model';
import {findClip} from '@/engine/film/queries';
import {useServices} from '@/hooks/useAppContext';
import {combineImportFailures} from '@/services/ImportService';
import {hasErrorCode} from '@/services/ports/PortError';
import type {PickOptions} from '@/services/ports/system';
import {createId} from '@/utils/createId';
import {formatCount} from '@/utils/format';
import {useEditorSession} from './useEditorSession';

export type MediaSource = 'photos' | 'files' | 'sound';

export interface MediaImport {
  isImporting: boolean;
  /** Picks and stores files, and reports failures to the user. The film does not change. */
  pickAssets(source: MediaSource, options: PickOptions): Promise<Asset[]>;
  /** Puts each picked file on a new lane at the playhead. */
  importAtPlayhead(source: MediaSource): Promise<void>;
  /** Puts the picked files in sequence after the last clip of a lane. */
  importToLaneEnd(source: MediaSource, laneId: string): Promise<void>;
  /** Gives a clip one picked file in place of its own. */
  importReplacement(source: MediaSource, clipId: string): Promise<void>;
}

export function useMediaImport(): MediaImport {
  const {ports, importer} = useServices();
  const {documentStore, editorStore, player} = useEditorSession();
  const [isImporting, setIsImporting] = useState(false);
  const editor = editorStore.getState();
  const {commitEdit} = documentStore.getState();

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

  /** Picks files and puts each on a new lane at the playhead. `arrange` joins the same undo step. */
  async function importClips(
    source: MediaSource,
    arrange: (project: Project, clipIds: string[]) => Project,
  ): Promise<string[]> {
    const assets = await pickAssets(source, {allowsMultiple: true});
    const clipIds = assets.map(createId);
    const startFrame = player.getFrame();
    const insertAll = (project: Project): Project =>
      assets.reduce(
        (edited, asset, index) =>
          insertMedia(edited, clipIds[index], asset, startFrame),
        project,
      );
    if (
      assets.length === 0 ||
      !commitEdit(project => arrange(insertAll(project), clipIds))
    ) {
      return [];
    }
    editor.selectClip(clipIds[clipIds.length - 1]);
    editor.setActivePanel(null);
    return clipIds;
  }

  async function importAtPlayhead(source: MediaSource): Promise<void> {
    const mediaClipIds = (await importClips(source, project => project)).filter(
      clipId =>
        findClip(documentStore.getState().project, clipId)?.kind === 'media',
    );
    // A report of failed files stays. The clip actions offer the sequence too.
    if (
      mediaClipIds.length > 1 &&
      editorStore.getState().notice?.tone !== 'error'
    ) {
      editor.setNotice({
        tone: 'info',
        message: `${formatCount(mediaClipIds.length, 'clip')} added`,
        action: {
          label: 'Put in sequence',
          onPress() {
            commitEdit(project => putInSequence(project, mediaClipIds));
            editor.selectClip(mediaClipIds[0]);
          },
        },
      });
    }
  }

  async function importToLaneEnd(
    source: MediaSource,
    laneId: string,
  ): Promise<void> {
    await importClips(source, (project, clipIds) =>
      appendToLane(project, laneId, clipIds),
    );
  }

  async function importReplacement(
    source: MediaSource,
    clipId: string,
  ): Promise<void> {
    const [asset] = await pickAssets(source, {allowsMultiple: false});
    if (asset && commitEdit(project => replaceMedia(project, clipId, asset))) {
      editor.setActivePanel(null);
    }
  }

  return {
    isImporting,
    pickAssets,
    importAtPlayhead,
    importToLaneEnd,
    importReplacement,
  };
}
