import {useAnimatedStyle} from 'react-native-reanimated';
import {useTimelineValues, type Lift} from './timelineValues';

const LIFTED_OPACITY = 0.8;

interface LiftStyle {
  opacity: number;
  transform: {translateY: number}[];
}

/** The style that makes a clip or lane follow the finger vertically while it is picked up. */
export function useLiftStyle(
  type: Lift['type'],
  id: string,
): ReturnType<typeof useAnimatedStyle<LiftStyle>> {
  const {lift} = useTimelineValues();
  return useAnimatedStyle<LiftStyle>(() => {
    const current = lift.get();
    const isLifted = current?.type === type && current.id === id;
    return {
      opacity: isLifted ? LIFTED_OPACITY : 1,
      transform: [{translateY: isLifted ? current.offsetY : 0}],
    };
  });
}
