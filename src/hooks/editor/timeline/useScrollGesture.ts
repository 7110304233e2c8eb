import {usePanGesture, type PanGesture} from 'react-native-gesture-handler';
import {
  ReduceMotion,
  cancelAnimation,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import {getFilmFrameCount} from '@/engine/film/time';
import {useDocument} from '@/hooks/editor/useEditorSession';
import {TOUCH_SLOP_PT} from '@/hooks/editor/usePointerDrag';
import {clamp} from '@/utils/math';
import {findClipHandle, type ClipHandle} from './handles';
import {getRowAtY, type TimelineLayout} from './timelineLayout';
import {useScrubFrame} from './useScrubFrame';

/** A slower release has no momentum, so that a careful scrub stays where it was left. */
const MIN_FLING_PT_PER_S = 180;

/** Scrubs sideways or scrolls the lanes, with momentum, on the UI thread. */
export function useScrollGesture(
  {values, size: {width}, maxScrollY}: TimelineLayout,
  handles: readonly ClipHandle[],
): PanGesture {
  const {scrollFrame, scrollY, pointsPerFrame, touchOwner} = values;
  const frameCount = useDocument(state => getFilmFrameCount(state.project));
  const scrubFrame = useScrubFrame(values);
  const origin = useSharedValue({x: 0, y: 0});
  const start = useSharedValue({isHorizontal: true, frame: 0, scrollY: 0});

  function settleOnFrame(): void {
    'worklet';
    scrubFrame.set(Math.round(scrubFrame.get()));
  }

  return usePanGesture({
    minDistance: TOUCH_SLOP_PT,
    maxPointers: 1,
    onBegin: ({x, y}) => {
      // A touch stops the momentum of both axes.
      settleOnFrame();
      cancelAnimation(scrollY);
      origin.set({x, y});
      values.touchedRow.set(Math.floor(getRowAtY(scrollY.get(), y)));
      touchOwner.set(
        findClipHandle(handles, values, width, {x, y}) ? 'edit' : null,
      );
    },
    onActivate: ({x, y}) => {
      touchOwner.set(touchOwner.get() ?? 'scroll');
      start.set({
        isHorizontal:
          maxScrollY === 0 ||
          Math.abs(x - origin.get().x) >= Math.abs(y - origin.get().y),
        frame: scrollFrame.get(),
        scrollY: scrollY.get(),
      });
    },
    onUpdate: ({x, y}) => {
      if (touchOwner.get() !== 'scroll') {
        return;
      }
      if (start.get().isHorizontal) {
        const frameOffset = (origin.get().x - x) / pointsPerFrame.get();
        scrubFrame.set(clamp(start.get().frame + frameOffset, 0, frameCount));
      } else {
        scrollY.set(
          clamp(start.get().scrollY + origin.get().y - y, 0, maxScrollY),
        );
      }
    },
    onDeactivate: ({velocityX, velocityY, canceled}) => {
      const {isHorizontal} = start.get();
      const velocity = -(isHorizontal ? velocityX : velocityY);
      // Like any scroll view's, this momentum is not decorative motion.
      const reduceMotion = ReduceMotion.Never;
      if (
        canceled ||
        touchOwner.get() !== 'scroll' ||
        Math.abs(velocity) < MIN_FLING_PT_PER_S
      ) {
        settleOnFrame();
      } else if (isHorizontal) {
        scrubFrame.set(
          withDecay(
            {
              velocity,
              velocityFactor: 1 / pointsPerFrame.get(),
              clamp: [0, frameCount],
              reduceMotion,
            },
            isFinished => {
              if (isFinished) {
                settleOnFrame();
              }
            },
          ),
        );
      } else {
        scrollY.set(
          withDecay({velocity, clamp: [0, maxScrollY], reduceMotion}),
        );
      }
    },
  });
}
