import {useMemo, useState} from 'react';
import {useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {TimelineLayout} from './timelineLayout';
import {MAX_POINTS_PER_FRAME, ROW_HEIGHT_PT} from './timelineMetrics';
import type {FrameSpan} from './timelineValues';

// Only the part of the film near the screen has views. That window moves in steps,
// so React renders once per half screen of scrolling.

const ZOOM_LEVELS_PER_OCTAVE = 3;
/** In pages of half the timeline's width, on each side of the playhead. */
const WINDOW_RADIUS_PAGES = 2.25;
const ROWS_PER_PAGE = 2;

export interface FrameWindow extends FrameSpan {
  /** The zoom, rounded down to a level. It selects the detail of the ruler and the filmstrips. */
  pointsPerFrame: number;
  playheadX: number;
}

function getLevelZoom(level: number): number {
  'worklet';
  return MAX_POINTS_PER_FRAME * 2 ** (level / ZOOM_LEVELS_PER_OCTAVE);
}

export function useFrameWindow({
  values,
  size: {width},
}: TimelineLayout): FrameWindow {
  const {scrollFrame, pointsPerFrame} = values;
  const [position, setPosition] = useState({level: 0, page: 0});

  useAnimatedReaction(
    () => {
      const level = Math.floor(
        Math.log2(pointsPerFrame.get() / MAX_POINTS_PER_FRAME) *
          ZOOM_LEVELS_PER_OCTAVE,
      );
      const scrollX = scrollFrame.get() * getLevelZoom(level);
      return {level, page: width > 0 ? Math.round(scrollX / (width / 2)) : 0};
    },
    (current, previous) => {
      if (current.level !== previous?.level || current.page !== previous.page) {
        scheduleOnRN(setPosition, current);
      }
    },
  );

  return useMemo(() => {
    const zoom = getLevelZoom(position.level);
    const pageFrames = width / 2 / zoom;
    return {
      startFrame: (position.page - WINDOW_RADIUS_PAGES) * pageFrames,
      endFrame: (position.page + WINDOW_RADIUS_PAGES) * pageFrames,
      pointsPerFrame: zoom,
      playheadX: width / 2,
    };
  }, [position, width]);
}

/**
 * The indexes of the rows on or near the screen. The selected row stays because a drag can
 * bring it there, and the touched one because unmounting a touch's target ends the touch.
 */
export function useVisibleRows({
  values,
  size,
  rows,
  selectedRow,
}: TimelineLayout): number[] {
  const {scrollY, touchedRow} = values;
  const [{page, heldRow}, setPosition] = useState({page: 0, heldRow: -1});

  useAnimatedReaction(
    () => Math.round(scrollY.get() / (ROWS_PER_PAGE * ROW_HEIGHT_PT)),
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setPosition, {page: current, heldRow: touchedRow.get()});
      }
    },
  );

  const firstRow = (page - 1) * ROWS_PER_PAGE;
  const endRow = (page + 1) * ROWS_PER_PAGE + size.height / ROW_HEIGHT_PT;
  return [...rows.keys()].filter(
    row =>
      row === selectedRow ||
      row === heldRow ||
      (row >= firstRow && row < endRow),
  );
}
