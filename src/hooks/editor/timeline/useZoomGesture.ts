import {usePinchGesture, type PinchGesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {getFilmFrameCount} from '@/engine/film/time';
import {useDocument} from '@/hooks/editor/useEditorSession';
import {clamp} from '@/utils/math';
import type {TimelineLayout} from './timelineLayout';
import {MAX_POINTS_PER_FRAME} from './timelineMetrics';

/** Zoomed out fully, the film takes this much of the width, so all of it shows wherever the playhead is. */
const MIN_FILM_WIDTH_FRACTION = 0.3;

/** Zooms around the playhead, from the whole film down to single frames. */
export function useZoomGesture({values, size}: TimelineLayout): PinchGesture {
  const {pointsPerFrame, touchOwner} = values;
  const frameCount = useDocument(state => getFilmFrameCount(state.project));
  const wholeFilmZoom = (size.width * MIN_FILM_WIDTH_FRACTION) / frameCount;
  const startZoom = useSharedValue(1);

  return usePinchGesture({
    onActivate: () => {
      touchOwner.set('zoom');
      startZoom.set(pointsPerFrame.get());
    },
    onUpdate: ({scale}) => {
      const minZoom = Math.min(wholeFilmZoom, startZoom.get());
      pointsPerFrame.set(
        clamp(startZoom.get() * scale, minZoom, MAX_POINTS_PER_FRAME),
      );
    },
  });
}
