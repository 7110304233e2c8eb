import {findTransitionCut, getCutFrame} from '@/engine/edits/cuts';
import {removeTransition} from '@/engine/edits/transitions';
import type {EditorAction} from './actionTypes';

export const TRANSITION_ACTIONS: readonly EditorAction<{
  transitionId: string;
}>[] = [
  {
    label: 'Replace',
    icon: 'refresh-cw',
    run({project, transitionId, player, editor}) {
      const cut = findTransitionCut(project.lanes, transitionId);
      if (cut) {
        player.seekToFrame(getCutFrame(cut));
        editor.setActivePanel('transitions');
      }
    },
  },
  {
    label: 'Remove',
    icon: 'trash-2',
    run: ({transitionId, commitEdit}) =>
      commitEdit(project => removeTransition(project, transitionId)),
  },
];
