import {insertImports} from '@/engine/edits/imports';
import {replaceMedia} from '@/engine/edits/media';
import {appendToLane, putInSequence} from '@/engine/edits/sequence';
import type {Project} from '@/engine/film/model';
import {findClip} from '@/engine/film/queries';
import {createId} from '@/utils/createId';
import {formatCount} from '@/utils/format';
import {useAssetPicker, type MediaSource} from './useAssetPicker';
import {useEditorSession} from './useEditorSession';
import {useFillOffer} from './useFillOffer';

export interface MediaImport {
  /** Puts each picked file on a new lane at the playhead. */
  importAtPlayhead(source: MediaSource): Promise<void>;
  /** Puts the picked files in sequence after the last clip of a lane. */
  importToLaneEnd(source: MediaSource, laneId: string): Promise<void>;
  /** Gives a clip one picked file in place of its own. */
  importReplacement(source: MediaSource, clipId: string): Promise<void>;
}

export function useMediaImport(): MediaImport {
  const pickAssets = useAssetPicker();
  const offerToFillLane = useFillOffer();
  const {documentStore, editorStore, player} = useEditorSession();

  const editor = editorStore.getState();
  const {commitEdit} = documentStore.getState();

  /** Picks files and puts each on a new lane at the playhead. `arrange` joins the same undo step. */
  async function importClips(
    source: MediaSource,
    arrange: (project: Project, clipIds: string[]) => Project,
  ): Promise<string[]> {
    const assets = await pickAssets(source, {allowsMultiple: true});
    const imports = assets.map(asset => ({
      clipId: createId(),
      asset,
      isSound: source === 'sound' || asset.type === 'sound',
    }));
    const clipIds = imports.map(({clipId}) => clipId);
    const insertAll = (project: Project): Project =>
      insertImports(project, imports, player.getFrame());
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
            offerToFillLane(mediaClipIds[0]);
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
    importAtPlayhead,
    importToLaneEnd,
    importReplacement,
  };
}
