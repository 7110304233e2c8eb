import {cutToBeat, findLaneToCut} from '@/engine/edits/cutToBeat';
import type {Lane} from '@/engine/film/model';
import {listBeatFrames} from '@/engine/sound/analysis';
import type {EditorAction} from './actionTypes';

export const AUTO_CUT_ACTION: EditorAction<{lane: Lane}> = {
  label: 'Auto cut',
  icon: 'zap',
  isAvailable: ({project, lane}) =>
    findLaneToCut(project, lane)?.kind === 'media',
  run: ({editor}) => editor.setActivePanel('autoCut'),
};

export const CUT_TO_BEAT_ACTION: EditorAction<{lane: Lane}> = {
  label: 'Cut to the beat',
  icon: 'activity',
  isAvailable: context =>
    context.project.lanes.some(lane => lane.kind === 'sound') &&
    findLaneToCut(context.project, context.lane) !== undefined,
  async run(context) {
    const laneId =
      findLaneToCut(context.project, context.lane)?.id ?? context.lane.id;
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
