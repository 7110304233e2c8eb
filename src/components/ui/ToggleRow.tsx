import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useAppTheme} from '@/hooks/useAppTheme';
import {FADE_MS, RADIUS, SPACING} from '@/theme/metrics';
import {AppText} from './AppText';
import {PressableView} from './PressableView';

const THUMB_TRAVEL_PT = 18;

interface ToggleRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onToggle: (isOn: boolean) => void;
}

export function ToggleRow({
  label,
  description,
  isOn,
  onToggle,
}: ToggleRowProps): ReactElement {
  const {colors} = useAppTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(isOn ? THUMB_TRAVEL_PT : 0, {duration: FADE_MS})},
    ],
  }));
  return (
    <PressableView
      role="switch"
      aria-label={description ? `${label}: ${description}` : label}
      aria-checked={isOn}

      onPress={() => onToggle(!isOn)}
      style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="row">{label}</AppText>
        {description ? (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        ) : null}
      </View>
      <View
        style={[
          styles.track,
          {backgroundColor: isOn ? colors.text : colors.track},
        ]}>
        <Animated.View
          style={[
            styles.thumb,
            {backgroundColor: isOn ? colors.background : colors.onBadge},
            thumbStyle,
          ]}
        />
      </View>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.lg},
  texts: {flex: 1, gap: 2, paddingVertical: SPACING.xs},
  track: {width: 46, padding: 3, borderRadius: RADIUS.pill},
  thumb: {width: 22, height: 22, borderRadius: RADIUS.pill},
});
