import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {SPACING} from '@/theme/metrics';

/** A panel's column of rows. It scrolls on a short screen or with large text, and yields to a drag of the colour picker. */
export function PanelBody({children}: {children: ReactNode}): ReactElement {
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.body}>
      {children}
    </ScrollView>
  );
}

/** Insets content that, unlike a chip row, does not reach the panel's edges. */
export function PanelInset({children}: {children: ReactNode}): ReactElement {
  return <View style={styles.inset}>{children}</View>;
}

const styles = StyleSheet.create({
  body: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  inset: {gap: SPACING.xs, paddingHorizontal: SPACING.lg},
});
