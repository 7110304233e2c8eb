import {cutToBeat} from '@/engine/edits/cutToBeat';
import type {Lane} from '@/engine/film/model';
import {listBeatFrames} from '@/engine/sound/analysis';
import type {ActionContext, EditorAction} from './actionTypes';

/** The selected lane or, for a selected sound, the picture lane with the most clips. */
function findLaneToCut({
  project,
  lane,
}: ActionContext & {lane: Lane}): Lane | undefined {
  return lane.kind === 'sound'
    ? project.lanes
        .filter(other => other.kind === 'media')
        .sort((a, b) => b.clips.length - a.clips.length)[0]
    : lane;
}

export const CUT_TO_BEAT_ACTION: EditorAction<{lane: Lane}> = {
  label: 'Cut to the beat',
  icon: 'activity',
  isAvailable: context =>
    context.project.lanes.some(lane => lane.kind === 'sound') &&
    (findLaneToCut(context)?.clips.length ?? 0) > 1,
  async run(context) {
    const laneId = findLaneToCut(context)?.id ?? context.lane.id;
    const analyses = await context.analyzeSounds(context.project);
    if (
      context.commitEdit(project =>
        cutToBeat(project, laneId, listBeatFrames(project, analyses)),
      )
    ) {
      context.editor.setSelection({type: 'lane', id: laneId});
      context.editor.setNotice({
        tone: 'info',
        message: 'The cuts are now on the beat.',
      });
    }
  },
};
