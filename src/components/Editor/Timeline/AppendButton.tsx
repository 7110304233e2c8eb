import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {Icon} from '@/components/ui/Icon';
import {getLaneEndFrame} from '@/engine/edits/lanes';
import type {Lane} from '@/engine/film/model';
import {
  APPEND_OFFSET_PT,
  ROW_HEIGHT_PT,
} from '@/hooks/editor/timeline/timelineMetrics';
import {useTimelineValues} from '@/hooks/editor/timeline/timelineValues';
import {getDraftKey, getPointSpan} from '@/hooks/editor/timeline/useDraftSpans';
import {useAppTheme} from '@/hooks/useAppTheme';
import {RADIUS, TOUCH_TARGET_PT} from '@/theme/metrics';
import {getButtonRoleProps} from './buttonRole';
import {SpanView} from './SpanView';

interface AppendButtonProps {
  lane: Lane;

  onAppend: (laneId: string) => void;
}

/** The + after a media lane's last clip. */
export function AppendButton({
  lane,

  onAppend,
}: AppendButtonProps): ReactElement {
  const {colors} = useAppTheme();
  const {lift} = useTimelineValues();
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: lift.get() ? 0 : 1,
  }));
  return (
    <SpanView
      span={getPointSpan(getLaneEndFrame(lane))}
      draftKey={getDraftKey('laneEnd', lane.id)}
      style={styles.anchor}>
      <Animated.View
        {...getButtonRoleProps('Add media to this lane', () =>
          onAppend(lane.id),
        )}

        style={[styles.target, visibilityStyle]}>
        <View
          style={[
            styles.tile,
            {backgroundColor: colors.raised, borderColor: colors.track},
          ]}>
          <Icon name="plus" size={18} />
        </View>
      </Animated.View>
    </SpanView>
  );
}

const styles = StyleSheet.create({
  anchor: {justifyContent: 'center'},
  target: {
    position: 'absolute',
    left: APPEND_OFFSET_PT,
    width: ROW_HEIGHT_PT,
    height: TOUCH_TARGET_PT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tile: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.inner,
  },
});
