import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {AppText} from '@/components/ui/AppText';
import {Icon} from '@/components/ui/Icon';
import type {Clip} from '@/engine/film/model';
import {LANE_HEADER_WIDTH_PT} from '@/hooks/editor/timeline/timelineMetrics';
import {useTimelineValues} from '@/hooks/editor/timeline/timelineValues';
import {getDraftKey} from '@/hooks/editor/timeline/useDraftSpans';
import type {FrameWindow} from '@/hooks/editor/timeline/useVisibleWindow';
import {useAppTheme} from '@/hooks/useAppTheme';
import {SPACING} from '@/theme/metrics';

interface ClipLabelProps {
  clip: Clip;
  name: string;
  isOnPicture: boolean;
  isSelected: boolean;
  frameWindow: FrameWindow;
}

/** A clip's name. It stays on screen while the start of the clip scrolls off. */
export function ClipLabel({
  clip,
  name,
  isOnPicture,
  isSelected,
  frameWindow,
}: ClipLabelProps): ReactElement {
  const {colors} = useAppTheme();
  const {scrollFrame, pointsPerFrame, draftSpans} = useTimelineValues();
  const {startFrame} = clip;
  const draftKey = getDraftKey('clip', clip.id);
  const stickyStyle = useAnimatedStyle(() => {
    const viewFrame = Math.max(
      draftSpans.get()[draftKey]?.startFrame ?? startFrame,
      frameWindow.startFrame,
    );
    const viewX =
      frameWindow.playheadX +
      (viewFrame - scrollFrame.get()) * pointsPerFrame.get();
    return {
      transform: [{translateX: Math.max(0, LANE_HEADER_WIDTH_PT - viewX)}],
    };
  });
  const isAnimated = clip.keyframes.length > 0;
  // A small label at the top leaves the row free for a picture or for diamonds.
  const isSmall = isOnPicture || (isSelected && isAnimated);
  const color = isOnPicture ? 'onBadge' : 'text';

  return (
    <Animated.View
      style={[
        styles.label,
        isSmall ? styles.small : styles.regular,
        isOnPicture && {backgroundColor: colors.badge},
        stickyStyle,
      ]}>
      {isAnimated && !isSelected && (
        <Icon name="diamond" size={9} color={color} isFilled />
      )}
      <AppText
        variant={isSmall ? 'tab' : 'chip'}
        color={color}
        numberOfLines={1}
        style={styles.name}>
        {name}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    pointerEvents: 'none',
  },
  regular: {top: 0, bottom: 0, paddingLeft: 10},
  small: {
    top: 3,
    left: 3,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: 5,
  },
  name: {flexShrink: 1},
});
