import {findFootageSpan} from '@/engine/edits/clipSpan';
import {detachSound} from '@/engine/edits/detachSound';
import {duplicateClip} from '@/engine/edits/duplicate';
import {toClipFrame} from '@/engine/edits/keyframes';
import {flipClip, setFraming, type Framing} from '@/engine/edits/media';
import {closeGap, getGapBefore} from '@/engine/edits/move';
import {deleteClip} from '@/engine/edits/remove';
import {listStackedClipIds, putInSequence} from '@/engine/edits/sequence';
import {splitClip} from '@/engine/edits/split';
import type {Clip, Project} from '@/engine/film/model';
import type {ClipLocation} from '@/engine/film/queries';
import {findPainter} from '@/engine/render/layers/painters';
import {createId} from '@/utils/createId';
import type {ActionContext, EditorAction} from './actionTypes';
import {AUTO_CUT_ACTION, CUT_TO_BEAT_ACTION} from './cuttingActions';

type ClipContext = ActionContext & ClipLocation;

const isMedia = ({clip}: ClipContext): boolean => clip.kind === 'media';
const isNotCamera = ({clip}: ClipContext): boolean => clip.kind !== 'camera';
const hasFootage = ({project, clip}: ClipContext): boolean =>
  findFootageSpan(project, clip) !== null;
const hasPicture = ({clip}: ClipContext): boolean =>
  findPainter(clip.kind) !== undefined;

/** Commits an edit that creates a clip, and selects that clip. */
function commitNewClip(
  {commitEdit, editor}: ClipContext,
  edit: (project: Project, newClipId: string) => Project,
): void {
  const newClipId = createId();
  if (commitEdit(project => edit(project, newClipId))) {
    editor.selectClip(newClipId);
  }
}

function deleteAndOfferToCloseGap({
  clip,
  clipIndex,
  lane,
  commitEdit,
  editor,
}: ClipContext): void {
  const nextClip: Clip | undefined = lane.clips[clipIndex + 1];
  if (commitEdit(project => deleteClip(project, clip.id)) && nextClip) {
    editor.setNotice({
      tone: 'info',
      message: 'Clip deleted',
      action: {
        label: 'Close the gap',
        onPress: () => commitEdit(project => closeGap(project, nextClip.id)),
      },
    });
  }
}

/** For an action whose result shows only while the playhead is on the clip. */
function afterReveal(
  run: (context: ClipContext) => void,
): (context: ClipContext) => void {
  return context => {
    context.player.revealClip(context.clip);
    run(context);
  };
}

function createFramingBehavior(
  framing: Framing,
): Pick<EditorAction<ClipLocation>, 'isAvailable' | 'run'> {
  const applyFraming = ({project, clip, playheadFrame}: ClipContext): Project =>
    setFraming(project, clip.id, toClipFrame(clip, playheadFrame), framing);
  return {
    isAvailable: context =>
      isMedia(context) && applyFraming(context) !== context.project,
    run: afterReveal(context => {
      const isCommitted = context.commitEdit(project =>
        applyFraming({...context, project}),
      );
      if (isCommitted && framing === 'fill') {
        context.offerToFillLane(context.clip.id);
      }
    }),
  };
}

/** For a selected clip on an unlocked lane, in the order of the bar. */
export const CLIP_ACTIONS: readonly EditorAction<ClipLocation>[] = [
  {
    label: 'Style',
    icon: 'edit-2',
    isAvailable: ({clip}) => clip.kind === 'shape',
    run: afterReveal(({editor}) => editor.setActivePanel('shape')),
  },
  {
    label: 'Split',
    icon: 'scissors',
    isAvailable: isNotCamera,
    run: context =>
      commitNewClip(context, (project, id) =>
        splitClip(project, context.clip.id, context.playheadFrame, id),
      ),
  },
  {
    label: 'Duplicate',
    icon: 'copy',
    isAvailable: isNotCamera,
    run: context =>
      commitNewClip(context, (project, id) =>
        duplicateClip(project, context.clip.id, id),
      ),
  },
  {label: 'Delete', icon: 'trash-2', run: deleteAndOfferToCloseGap},
  {
    label: 'Close gap',
    icon: 'closeGap',
    isAvailable: location => getGapBefore(location) > 0,
    run: ({clip, commitEdit}) =>
      commitEdit(project => closeGap(project, clip.id)),
  },
  {label: 'Fill', icon: 'maximize-2', ...createFramingBehavior('fill')},
  {label: 'Fit', icon: 'minimize-2', ...createFramingBehavior('fit')},
  AUTO_CUT_ACTION,
  CUT_TO_BEAT_ACTION,
  {
    label: 'Volume',
    icon: 'volume-2',
    isAvailable: hasFootage,
    run: ({editor}) => editor.setActivePanel('volume'),
  },
  {
    label: 'Speed',
    icon: 'fast-forward',
    isAvailable: hasFootage,
    run: afterReveal(({editor}) => editor.setActivePanel('speed')),
  },
  {
    label: 'Crop',
    icon: 'crop',
    isAvailable: isMedia,
    run: afterReveal(({editor}) => editor.setActivePanel('crop')),
  },
  {
    label: 'Replace',
    icon: 'refresh-cw',
    isAvailable: context => isMedia(context) || context.clip.kind === 'sound',
    run: afterReveal(({editor}) => editor.setActivePanel('replace')),
  },
  {
    label: 'Mirror',
    icon: 'flipHorizontal',
    isAvailable: hasPicture,
    run: afterReveal(({clip, commitEdit}) =>
      commitEdit(project => flipClip(project, clip.id, 'flipX')),
    ),
  },
  {
    label: 'Flip',
    icon: 'flipVertical',
    isAvailable: hasPicture,
    run: afterReveal(({clip, commitEdit}) =>
      commitEdit(project => flipClip(project, clip.id, 'flipY')),
    ),
  },
  {
    label: 'Detach sound',
    icon: 'music',
    isAvailable: context =>
      isMedia(context) && hasFootage(context) && !context.clip.muted,
    run: context =>
      commitNewClip(context, (project, id) =>
        detachSound(project, context.clip.id, id),
      ),
  },
  {
    label: 'Sequence',
    icon: 'sequence',
    isAvailable: ({project, clip}) =>
      listStackedClipIds(project, clip).length > 1,
    run: ({clip, commitEdit}) =>
      commitEdit(project =>
        putInSequence(project, listStackedClipIds(project, clip)),
      ),
  },
];
