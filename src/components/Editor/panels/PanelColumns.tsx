import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '@/theme/metrics';

/** Sets controls side by side, in equal widths. */
export function PanelColumns({children}: {children: ReactNode}): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.column}>{child}</View>,
      )}
    </View>
  );
}

/** Centres a section's controls in the space under a panel's chip row. */
export function PanelSection({children}: {children: ReactNode}): ReactElement {
  return <View style={styles.section}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxl,
    paddingHorizontal: SPACING.lg,
  },
  column: {flex: 1},
  section: {flexGrow: 1, justifyContent: 'space-evenly', gap: SPACING.xs},
});
