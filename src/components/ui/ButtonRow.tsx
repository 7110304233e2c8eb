import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '@/theme/metrics';

/** Buttons side by side. They stack when their labels need the room. */
export function ButtonRow({children}: {children: ReactNode}): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  cell: {flexGrow: 1, minWidth: '45%', maxWidth: '100%'},
});
