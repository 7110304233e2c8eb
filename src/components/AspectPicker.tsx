import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ASPECTS, type Aspect} from '@/engine/film/constants';
import {getFrameSize} from '@/engine/film/frameSize';
import {getFitScale} from '@/engine/geometry/rect';
import {useAppTheme} from '@/hooks/useAppTheme';
import {RADIUS, SPACING} from '@/theme/metrics';
import {AppText} from './ui/AppText';
import {PressableView} from './ui/PressableView';

const OUTLINE_BOX = {width: 32, height: 32};

interface AspectPickerProps {
  selectedAspect: Aspect;
  onSelect: (aspect: Aspect) => void;
}

export function AspectPicker({
  selectedAspect,
  onSelect,
}: AspectPickerProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <View role="radiogroup" aria-label="Aspect ratio" style={styles.row}>
      {ASPECTS.map(aspect => {
        const isSelected = aspect === selectedAspect;
        const contentColor = isSelected ? 'background' : 'text';
        const size = getFrameSize(aspect);
        const scale = getFitScale(size, OUTLINE_BOX);
        return (
          <PressableView
            key={aspect}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(aspect)}
            style={[
              styles.tile,
              {backgroundColor: isSelected ? colors.text : colors.raised},
            ]}>
            <View style={styles.outlineBox}>
              <View
                style={[
                  styles.outline,
                  {
                    width: size.width * scale,
                    height: size.height * scale,
                    borderColor: colors[contentColor],
                  },
                ]}
              />
            </View>
            <AppText variant="chip" color={contentColor}>
              {aspect}
            </AppText>
          </PressableView>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
  },
  outlineBox: {...OUTLINE_BOX, alignItems: 'center', justifyContent: 'center'},
  outline: {borderWidth: 2, borderRadius: 5},
});
