import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '@/theme/metrics';

/** Stacks form sections in one column, or in two where the sheet is wide enough. */
export function FormGrid({children}: {children: ReactNode}): ReactElement {
  return (
    <View style={styles.grid}>
      {Children.map(children, child => (
        <View style={styles.cell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xl},
  cell: {flexGrow: 1, flexBasis: 260, gap: SPACING.xl},
});
