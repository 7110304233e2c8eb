import {useEffect, useMemo} from 'react';
import type {Size} from '@/engine/geometry/rect';
import {useDocument} from '@/hooks/editor/useEditorSession';
import {useSelectedLane} from '@/hooks/editor/useSelection';
import {clamp} from '@/utils/math';
import type {TimelineLayout} from './timelineLayout';
import {ROW_HEIGHT_PT, RULER_HEIGHT_PT} from './timelineMetrics';
import {useCreatedTimelineValues} from './timelineValues';
import {useDraftSpans} from './useDraftSpans';

/** Owns the timeline's shared values and its rows, and keeps the selected lane in view. */
export function useTimelineLayout(
  size: Size,
  isFolded: boolean,
): TimelineLayout {
  const lanes = useDocument(state => state.project.lanes);
  const values = useCreatedTimelineValues(
    useDocument(state => state.project.fps),
  );
  const selectedLane = useSelectedLane();
  const foldedLane = isFolded ? selectedLane : undefined;
  const rows = useMemo(
    () => (foldedLane ? [foldedLane] : [...lanes].reverse()),
    [foldedLane, lanes],
  );
  const selectedRow = selectedLane ? rows.indexOf(selectedLane) : -1;
  const viewportHeight = Math.max(ROW_HEIGHT_PT, size.height - RULER_HEIGHT_PT);
  const maxScrollY = Math.max(0, rows.length * ROW_HEIGHT_PT - viewportHeight);
  const {scrollY} = values;

  useDraftSpans(values);
  useEffect(() => {
    const rowTop = selectedRow * ROW_HEIGHT_PT;
    const revealingY =
      selectedRow < 0
        ? scrollY.get()
        : clamp(scrollY.get(), rowTop + ROW_HEIGHT_PT - viewportHeight, rowTop);
    scrollY.set(clamp(revealingY, 0, maxScrollY));
  }, [scrollY, selectedRow, viewportHeight, maxScrollY]);

  return {values, size, rows, selectedRow, maxScrollY, isFolded};
}
