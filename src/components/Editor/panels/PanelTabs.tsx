import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ChipRow, type ChoiceProps} from '@/components/ui/ChipRow';
import {IconButton} from '@/components/ui/IconButton';
import {SPACING} from '@/theme/metrics';

interface PanelTabsProps<Value> extends ChoiceProps<Value> {
  onBack?: () => void;
  /** Controls that scroll ahead of the tabs. */
  children?: ReactNode;
}

/** The top row of a panel with many tabs. */
export function PanelTabs<Value extends string | number>({
  onBack,
  ...rowProps
}: PanelTabsProps<Value>): ReactElement {
  return (
    <View style={styles.bar}>
      {onBack && (
        <IconButton
          icon="chevron-left"
          label="Back to settings"
          onPress={onBack}
        />
      )}
      <View style={styles.tabs}>
        <ChipRow role="tab" {...rowProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', paddingTop: SPACING.xs},
  tabs: {flex: 1},
});
