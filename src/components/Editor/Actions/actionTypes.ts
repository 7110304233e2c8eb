import type {IconName} from '@/components/ui/Icon';
import type {Project} from '@/engine/film/model';
import type {Player} from '@/services/player/Player';
import type {DocumentState} from '@/store/documentStore';
import type {EditorState} from '@/store/editorStore';
import type {SoundAnalysisState} from '@/store/soundAnalysisStore';

export interface ActionContext {
  project: Project;
  playheadFrame: number;
  commitEdit: DocumentState['commitEdit'];
  editor: EditorState;
  player: Player;
  offerToFillLane(clipId: string): void;
  analyzeSounds: SoundAnalysisState['analyzeProject'];
}

/** One button of the action bar. `Subject` is what the selection adds to the context. */
export interface EditorAction<Subject> {
  label: string;
  icon: IconName;
  /** The button is left out while this is false. */
  isAvailable?: (context: ActionContext & Subject) => boolean;
  /** Dims the button in place, for one whose neighbours must not shift under the finger. */
  isDisabled?: (context: ActionContext & Subject) => boolean;
  /** Makes the button a switch. */
  isOn?: (context: ActionContext & Subject) => boolean;
  run: (context: ActionContext & Subject) => void;
}
