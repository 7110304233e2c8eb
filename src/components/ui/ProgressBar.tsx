import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '@/hooks/useAppTheme';
import {RADIUS} from '@/theme/metrics';

export function ProgressBar({
  label,
  percent,
}: {
  label: string;
  percent: number;
}): ReactElement {
  const {colors} = useAppTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, {backgroundColor: colors.track}]}>
      <View
        style={[
          styles.bar,
          {width: `${percent}%`, backgroundColor: colors.accent},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({bar: {height: 6, borderRadius: RADIUS.pill}});
