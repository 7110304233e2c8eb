import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '@/theme/metrics';

interface SectionRowProps {
  /** Keeps its own width, at the end of the row. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function SectionRow({
  accessory,
  children,
}: SectionRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.main}>{children}</View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  main: {flex: 1},
});
