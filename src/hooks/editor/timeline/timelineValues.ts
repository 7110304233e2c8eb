import {createContext, useContext, useState} from 'react';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {INITIAL_POINTS_PER_SECOND} from './timelineMetrics';

type TouchOwner = 'scroll' | 'zoom' | 'edit';

export interface FrameSpan {
  startFrame: number;
  endFrame: number;
}

/** The clip or lane that a long press has picked up. */
export interface Lift {
  type: 'clip' | 'lane';
  id: string;
  offsetY: number;
  /** The row above which a lane would be inserted, or null. */
  insertionRow: number | null;
}

/** What changes on every frame of a gesture. Views follow it on the UI thread, with no React render. */
export interface TimelineValues {
  /** The film frame under the playhead. It is fractional during a scrub. */
  scrollFrame: SharedValue<number>;
  scrollY: SharedValue<number>;
  pointsPerFrame: SharedValue<number>;
  /** The gesture that has claimed the current touch. */
  touchOwner: SharedValue<TouchOwner | null>;
  /** The row on which the latest touch began. */
  touchedRow: SharedValue<number>;
  snapFrame: SharedValue<number | null>;
  lift: SharedValue<Lift | null>;
  /** The spans that the draft changes, by `getDraftKey`. */
  draftSpans: SharedValue<Record<string, FrameSpan | undefined>>;
}

export function useCreatedTimelineValues(fps: number): TimelineValues {
  const [values] = useState<TimelineValues>({
    scrollFrame: useSharedValue(0),
    scrollY: useSharedValue(0),
    pointsPerFrame: useSharedValue(INITIAL_POINTS_PER_SECOND / fps),
    touchOwner: useSharedValue<TouchOwner | null>(null),
    touchedRow: useSharedValue(-1),
    snapFrame: useSharedValue<number | null>(null),
    lift: useSharedValue<Lift | null>(null),
    draftSpans: useSharedValue({}),
  });
  return values;
}

export const TimelineContext = createContext<TimelineValues | null>(null);

export function useTimelineValues(): TimelineValues {
  const values = useContext(TimelineContext);
  if (!values) {
    throw new Error('useTimelineValues was called outside TimelineContext');
  }
  return values;
}
