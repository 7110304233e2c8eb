import {useRef, type ReactElement, type ReactNode} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import {Chip} from '@/components/ui/Chip';
import type {ChoiceProps} from '@/components/ui/ChipRow';
import {IconButton} from '@/components/ui/IconButton';
import {SPACING} from '@/theme/metrics';

interface PanelTabsProps<Value> extends ChoiceProps<Value> {
  onBack?: () => void;
  /** Controls that scroll ahead of the tabs. */
  children?: ReactNode;
}

/** The top row of a panel with many tabs. It opens scrolled to the selected one. */
export function PanelTabs<Value extends string | number>({
  label,
  choices,
  selectedValue,
  onSelect,
  onBack,
  children,
}: PanelTabsProps<Value>): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);

  function handleSelectedLayout({
    nativeEvent: {layout},
  }: LayoutChangeEvent): void {
    if (!hasScrolled.current) {
      hasScrolled.current = true;
      scroller.current?.scrollTo({
        x: Math.max(0, layout.x - SPACING.xxxl),
        animated: false,
      });
    }
  }

  return (
    <View style={styles.bar}>
      {onBack && (
        <IconButton
          icon="chevron-left"
          label="Back to settings"
          onPress={onBack}
        />
      )}
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[
          styles.row,
          onBack ? styles.endInset : styles.inset,
        ]}>
        {children}
        <View role="tablist" aria-label={label} style={styles.row}>
          {choices.map(choice => (
            <Chip
              key={choice.value}
              role="tab"
              label={choice.label}
              isSelected={choice.value === selectedValue}
              onLayout={
                choice.value === selectedValue
                  ? handleSelectedLayout
                  : undefined
              }
              onPress={() => onSelect(choice.value)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', paddingTop: SPACING.xs},
  row: {flexDirection: 'row', gap: SPACING.sm},
  inset: {paddingHorizontal: SPACING.lg},
  endInset: {paddingRight: SPACING.lg},
});
