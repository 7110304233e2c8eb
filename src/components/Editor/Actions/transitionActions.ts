import {removeTransition} from '@/engine/edits/transitions';
import type {EditorAction} from './actionTypes';

export const TRANSITION_ACTIONS: readonly EditorAction<{
  transitionId: string;
}>[] = [
  {
    label: 'Remove',
    icon: 'trash-2',
    run: ({transitionId, commitEdit}) =>
      commitEdit(project => removeTransition(project, transitionId)),
  },
];
