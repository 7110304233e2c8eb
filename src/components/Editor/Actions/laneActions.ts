import {moveLane, toggleLaneFlag} from '@/engine/edits/lanes';
import {deleteLane} from '@/engine/edits/remove';
import type {ClipLocation} from '@/engine/film/queries';
import type {EditorAction} from './actionTypes';

/** For a selected lane, and for anything selected on a locked one. */
export const LANE_ACTIONS: readonly EditorAction<
  Pick<ClipLocation, 'lane' | 'laneIndex'>
>[] = [
  {
    label: 'Lock',
    icon: 'lock',
    isOn: ({lane}) => lane.locked,
    run: ({lane, commitEdit}) =>
      commitEdit(project => toggleLaneFlag(project, lane.id, 'locked')),
  },
  {
    label: 'Hide',
    icon: 'eye-off',
    isOn: ({lane}) => lane.hidden,
    run: ({lane, commitEdit}) =>
      commitEdit(project => toggleLaneFlag(project, lane.id, 'hidden')),
  },
  {
    label: 'Move up',
    icon: 'arrow-up',
    isDisabled: ({project, laneIndex}) =>
      laneIndex === project.lanes.length - 1,
    run: ({lane, laneIndex, commitEdit}) =>
      commitEdit(project => moveLane(project, lane.id, laneIndex + 1)),
  },
  {
    label: 'Move down',
    icon: 'arrow-down',
    isDisabled: ({laneIndex}) => laneIndex === 0,
    run: ({lane, laneIndex, commitEdit}) =>
      commitEdit(project => moveLane(project, lane.id, laneIndex - 1)),
  },
  {
    label: 'Delete lane',
    icon: 'trash-2',
    isDisabled: ({lane}) => lane.locked,
    run: ({lane, commitEdit}) =>
      commitEdit(project => deleteLane(project, lane.id)),
  },
];
