import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '@/hooks/useAppTheme';
import {RADIUS} from '@/theme/metrics';
import {PressableView} from './PressableView';

interface SwatchProps {
  name: string;
  color: string;
  isSelected: boolean;
  onPress: () => void;
}

export function Swatch({
  name,
  color,
  isSelected,
  onPress,
}: SwatchProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <PressableView
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.ring, isSelected && {borderColor: colors.accent}]}>
      <View
        style={[
          styles.swatch,
          {backgroundColor: color, borderColor: colors.track},
        ]}
      />
    </PressableView>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.pill,
  },
  swatch: {
    width: 32,
    height: 32,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.pill,
  },
});
