import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '@/theme/metrics';
import {AppText} from './AppText';
import {ProgressBar} from './ProgressBar';

interface ProgressViewProps {
  label: string;
  percent: number;
  statusText: string;
}

export function ProgressView({
  label,
  percent,
  statusText,
}: ProgressViewProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText
          variant="screenTitle"
          style={styles.percent}>{`${percent}%`}</AppText>
        <AppText
          variant="subtitle"
          color="muted"
          numberOfLines={1}
          style={styles.status}>
          {statusText}
        </AppText>
      </View>
      <ProgressBar label={label} percent={percent} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.md, paddingVertical: SPACING.sm},
  row: {flexDirection: 'row', alignItems: 'baseline', gap: SPACING.lg},
  percent: {fontVariant: ['tabular-nums']},
  status: {flex: 1, textAlign: 'right'},
});
