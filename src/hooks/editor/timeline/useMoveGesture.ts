import type {PanGesture} from 'react-native-gesture-handler';
import {moveLane} from '@/engine/edits/lanes';
import {moveClip, moveClipToNewLane} from '@/engine/edits/move';
import {listTimelineSnapTargets} from '@/engine/edits/snapping';
import {detachClip} from '@/engine/edits/transitions';
import type {Lane, Project} from '@/engine/film/model';
import {findClip} from '@/engine/film/queries';
import {getEndFrame} from '@/engine/film/time';
import {useEditorSession} from '@/hooks/editor/useEditorSession';
import {usePointerDrag} from '@/hooks/editor/usePointerDrag';
import {useServices} from '@/hooks/useAppContext';
import {clamp} from '@/utils/math';
import {createLockedLaneError} from '@/engine/edits/update';
import {
  findTimelineHit,
  type TimelineHit,
  type TimelineLayout,
} from './timelineLayout';
import {ROW_HEIGHT_PT} from './timelineMetrics';
import {useTimelineDrag, type DragSubject} from './useTimelineDrag';

const LONG_PRESS_MS = 280;

function createClipSubject(
  project: Project,
  {values, rows, isFolded}: TimelineLayout,
  {id, row: originRow}: TimelineHit,
): DragSubject {
  function listFrames(film: Project): number[] {
    const clip = findClip(detachClip(film, id), id);
    return clip ? [clip.startFrame, getEndFrame(clip)] : [];
  }
  function showClipAtRow(row: number, insertionRow: number | null): void {
    values.lift.set({
      type: 'clip',
      id,
      offsetY: (row - originRow) * ROW_HEIGHT_PT,
      insertionRow,
    });
  }
  const [originFrame] = listFrames(project);

  return {
    listFrames,
    snapTargets: listTimelineSnapTargets(detachClip(project, id), id, []),
    movedClipId: id,
    createEdit(frameOffset, fingerRow) {
      const startFrame = originFrame + frameOffset;
      const row = isFolded
        ? originRow
        : clamp(Math.floor(fingerRow), -1, rows.length);
      const lane: Lane | undefined = rows[row];
      if (lane?.kind === rows[originRow].kind && !lane.locked) {
        showClipAtRow(row, null);
        return film => moveClip(film, id, startFrame, lane.id);
      }
      // Over a lane that cannot take it, the clip gets a new lane on the far side of that one.
      const insertionRow = clamp(
        row < originRow ? row : row + 1,
        0,
        rows.length,
      );
      showClipAtRow(insertionRow - 0.5, insertionRow);
      return film =>
        moveClipToNewLane(film, id, startFrame, rows.length - insertionRow);
    },
  };
}

function createLaneSubject(
  {values, rows}: TimelineLayout,
  {id, row: originRow}: TimelineHit,
): DragSubject {
  return {
    listFrames: () => [],
    snapTargets: [],
    createEdit(_frameOffset, fingerRow) {
      const position = clamp(fingerRow - 0.5, 0, rows.length - 1);
      const row = Math.round(position);
      values.lift.set({
        type: 'lane',
        id,
        offsetY: (position - originRow) * ROW_HEIGHT_PT,
        insertionRow: row === originRow ? null : row + Number(row > originRow),
      });
      return film => moveLane(film, id, rows.length - 1 - row);
    },
  };
}

/** A long press picks up a clip, or a lane by its header, and the drag that follows moves it. */
export function useMoveGesture(layout: TimelineLayout): PanGesture {
  const {documentStore, editorStore} = useEditorSession();
  const {device} = useServices().ports;
  const startDrag = useTimelineDrag(layout);
  const {values, rows, isFolded} = layout;

  return usePointerDrag(
    origin => {
      const hit =
        values.touchOwner.get() === null
          ? findTimelineHit(layout, origin)
          : null;
      if (hit?.type !== 'clip' && (hit?.type !== 'lane' || isFolded)) {
        return null;
      }
      const {type, id, row} = hit;
      const {setSelection, showError} = editorStore.getState();
      setSelection({type, id});
      if (type === 'clip' && rows[row].locked) {
        showError(createLockedLaneError());
        return null;
      }
      device.playHapticTick();
      values.touchOwner.set('edit');
      values.lift.set({type, id, offsetY: 0, insertionRow: null});
      return startDrag(
        origin,
        type === 'clip'
          ? createClipSubject(documentStore.getState().project, layout, hit)
          : createLaneSubject(layout, hit),
      );
    },
    {activateAfterLongPress: LONG_PRESS_MS},
  );
}
