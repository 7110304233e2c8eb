import {useEffect, useRef} from 'react';
import {
  usePanGesture,
  type PanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import type {Point} from '@/engine/geometry/rect';

/** A touch that travels less is a tap. */
export const TOUCH_SLOP_PT = 6;

export interface DragSession<Input = Point> {
  update(input: Input): void;
  finish(): void;
}

type Activation = Pick<
  PanGestureConfig,
  'minDistance' | 'activateAfterLongPress'
>;

/**
 * A one-finger drag on the JS thread, where edits run. `startDrag` receives the point of
 * touch-down, and returns null to ignore the drag. A second finger ends it.
 */
export function usePointerDrag(
  startDrag: (origin: Point) => DragSession | null,
  activation: Activation = {minDistance: TOUCH_SLOP_PT},
): PanGesture {
  const origin = useRef<Point | null>(null);
  const session = useRef<DragSession | null>(null);

  function finishDrag(): void {
    session.current?.finish();
    session.current = null;
    origin.current = null;
  }

  // A view that unmounts during a drag gets no final event.
  useEffect(() => finishDrag, []);

  return usePanGesture({
    minDistance: activation.minDistance,
    activateAfterLongPress: activation.activateAfterLongPress,
    disableReanimated: true,
    onBegin: ({x, y}) => {
      origin.current = {x, y};
    },
    onTouchesDown: ({numberOfTouches}) => {
      if (numberOfTouches > 1) {
        finishDrag();
      }
    },
    onActivate: ({numberOfPointers}) => {
      if (origin.current && numberOfPointers === 1) {
        session.current = startDrag(origin.current);
      }
    },
    onUpdate: ({x, y}) => session.current?.update({x, y}),
    onFinalize: () => finishDrag(),
  });
}
