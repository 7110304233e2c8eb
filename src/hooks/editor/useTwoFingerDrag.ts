import {useRef} from 'react';
import {
  usePanGesture,
  type GestureTouchEvent,
  type PanGesture,
} from 'react-native-gesture-handler';
import type {Point} from '@/engine/geometry/rect';
import type {DragSession} from './usePointerDrag';

export type PointPair = readonly [Point, Point];

function findPointPair({allTouches}: GestureTouchEvent): PointPair | null {
  const [first, second] = [...allTouches].sort((a, b) => a.id - b.id);
  return allTouches.length === 2 ? [first, second] : null;
}

/**
 * Reports both fingers on the JS thread, from which one edit can take its scale, rotation
 * and translation. `startDrag` returns null to ignore the gesture.
 */
export function useTwoFingerDrag(
  startDrag: (origins: PointPair) => DragSession<PointPair> | null,
): PanGesture {
  const pendingOrigins = useRef<PointPair | null>(null);
  const session = useRef<DragSession<PointPair> | null>(null);

  function finishDrag(): void {
    session.current?.finish();
    session.current = null;
    pendingOrigins.current = null;
  }

  return usePanGesture({
    disableReanimated: true,
    onTouchesDown: event => {
      finishDrag();
      pendingOrigins.current = findPointPair(event);
    },
    onTouchesMove: event => {
      // The session starts on the first move, after a one-finger drag has committed its draft.
      if (pendingOrigins.current) {
        session.current = startDrag(pendingOrigins.current);
        pendingOrigins.current = null;
      }
      const points = findPointPair(event);
      if (points) {
        session.current?.update(points);
      }
    },
    onTouchesUp: () => finishDrag(),
    onFinalize: () => finishDrag(),
  });
}
