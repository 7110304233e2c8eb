import {createStore, type StoreApi} from 'zustand';
import type {Asset, Project} from '@/engine/film/model';
import {findAsset} from '@/engine/film/queries';
import type {SoundAnalyses} from '@/engine/sound/analysis';
import type {SoundService} from '@/services/sound/SoundService';

export interface SoundAnalysisState {
  analyses: SoundAnalyses;
  /** Resolves once every sound on the film's sound lanes has been analysed, or has failed to decode. */
  analyzeProject(project: Project): Promise<SoundAnalyses>;
}

/** The waveforms and beats of an open film. */
export function createSoundAnalysisStore(
  sound: SoundService,
  onError: (error: unknown) => void,
): StoreApi<SoundAnalysisState> {
  const tasksByHash = new Map<string, Promise<void>>();

  return createStore<SoundAnalysisState>((set, get) => {
    function analyzeOnce(asset: Asset): Promise<void> {
      const task =
        tasksByHash.get(asset.hash) ??
        sound.analyzeAsset(asset).then(
          analysis =>
            set({
              analyses: new Map(get().analyses).set(asset.hash, analysis),
            }),
          onError,
        );
      tasksByHash.set(asset.hash, task);
      return task;
    }

    return {
      analyses: new Map(),
      async analyzeProject(project) {
        for (const clip of project.lanes
          .filter(lane => lane.kind === 'sound')
          .flatMap(lane => lane.clips)) {
          const asset = findAsset(project, clip.assetId);
          if (asset) {
            await analyzeOnce(asset);
          }
        }
        return get().analyses;
      },
    };
  });
}
