import {useRef} from 'react';
import {useTapGesture, type TapGesture} from 'react-native-gesture-handler';
import type {Point} from '@/engine/geometry/rect';
import {TOUCH_SLOP_PT} from './usePointerDrag';

/** A one-finger tap on the JS thread. It fails where a drag starts, so the two can be simultaneous. */
export function usePointerTap(
  onTap: (point: Point) => void,
  onTouchDown?: () => void,
): TapGesture {
  // The midpoint of a quick pinch stays still, which alone would count as a tap.
  const isMultiTouch = useRef(false);
  return useTapGesture({
    disableReanimated: true,
    maxDistance: TOUCH_SLOP_PT,
    onTouchesDown: ({numberOfTouches}) => {
      isMultiTouch.current = numberOfTouches > 1;
      onTouchDown?.();
    },
    onTouchesMove: ({numberOfTouches}) => {
      isMultiTouch.current ||= numberOfTouches > 1;
    },
    onActivate: ({x, y}) => {
      if (!isMultiTouch.current) {
        onTap({x, y});
      }
    },
  });
}
