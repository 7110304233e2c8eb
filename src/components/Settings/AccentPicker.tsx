import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Swatch} from '@/components/ui/Swatch';
import {useAppTheme} from '@/hooks/useAppTheme';
import {ACCENTS, ACCENT_NAMES, type AccentName} from '@/theme/colors';
import {SPACING} from '@/theme/metrics';

interface AccentPickerProps {
  selectedAccent: AccentName;
  onSelect: (accent: AccentName) => void;
}

export function AccentPicker({
  selectedAccent,
  onSelect,
}: AccentPickerProps): ReactElement {
  const {scheme} = useAppTheme();
  return (
    <View role="radiogroup" aria-label="Accent colour" style={styles.row}>
      {ACCENT_NAMES.map(name => (
        <Swatch
          key={name}
          name={name}
          color={ACCENTS[name][scheme]}
          isSelected={name === selectedAccent}
          onPress={() => onSelect(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Eight 44 pt targets need the side margins too on a 360 pt screen.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginHorizontal: -SPACING.md,
  },
});
