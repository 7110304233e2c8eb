import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import SpectrumPicker, {
  HueSlider,
  OpacitySlider,
  Panel1,
} from 'reanimated-color-picker';
import {Chip} from '@/components/ui/Chip';
import {ScrollRow} from '@/components/ui/ChipRow';
import {PressableView} from '@/components/ui/PressableView';
import {SWATCHES} from '@/data/swatches';
import {colorSchema} from '@/engine/film/fieldSchemas';
import {useEditor} from '@/hooks/editor/useEditorSession';
import {useAppTheme} from '@/hooks/useAppTheme';
import {RADIUS, SPACING, TOUCH_TARGET_PT} from '@/theme/metrics';

const SPECTRUM_HEIGHT_PT = 84;
const OPAQUE_HEX_LENGTH = 7;

interface ColorPickerProps {
  label: string;
  /** `#RRGGBB`, or `#RRGGBBAA` with `allowsAlpha`. */
  value: string;
  allowsAlpha?: boolean;
  /** Called for each colour during a drag. */
  onChange: (color: string) => void;
  /** Called once, after the last `onChange` of a gesture. */
  onCommit: () => void;
}

/** The app's one colour picker: swatches, a typed hex code and a spectrum. */
export function ColorPicker({
  label,
  value,
  allowsAlpha = false,
  onChange,
  onCommit,
}: ColorPickerProps): ReactElement {
  const {colors} = useAppTheme();
  const setTextEntry = useEditor(state => state.setTextEntry);

  function normalizeHex(text: string): string {
    const hex = `#${text.trim().replace('#', '').toUpperCase()}`;
    return allowsAlpha ? hex : hex.slice(0, OPAQUE_HEX_LENGTH);
  }

  function commitColor(text: string): void {
    onChange(normalizeHex(text));
    onCommit();
  }

  function handleHexPress(): void {
    setTextEntry({
      label: `${label} hex code`,
      kind: 'line',
      initialText: value,
      validateText: text =>
        colorSchema.safeParse(normalizeHex(text)).success
          ? null
          : 'Use six hex digits, such as FF8A3D.',
      onSubmit: commitColor,
    });
  }

  return (
    <View role="group" aria-label={label}>
      <ScrollRow>
        <Chip
          icon="edit-2"
          label={value.toUpperCase()}
          aria-label={`${label} hex code`}
          onPress={handleHexPress}
        />
        <View role="radiogroup" aria-label="Swatches" style={styles.swatches}>
          {SWATCHES.map(({name, color}) => {
            const isSelected = color === value.toUpperCase();
            return (
              <PressableView
                key={name}
                role="radio"
                aria-label={name}
                aria-checked={isSelected}
                onPress={() => commitColor(color)}
                style={[
                  styles.swatchRing,
                  isSelected && {borderColor: colors.accent},
                ]}>
                <View
                  style={[
                    styles.swatch,
                    {backgroundColor: color, borderColor: colors.track},
                  ]}
                />
              </PressableView>
            );
          })}
        </View>
      </ScrollRow>
      <SpectrumPicker
        value={value}
        boundedThumb
        thumbSize={22}
        sliderThickness={TOUCH_TARGET_PT}
        onChangeJS={({hex}) => onChange(normalizeHex(hex))}
        onCompleteJS={({hex}) => commitColor(hex)}
        style={styles.spectrum}>
        <View style={styles.shadeArea}>
          <Panel1 style={styles.control} />
        </View>
        <HueSlider vertical style={styles.control} />
        {allowsAlpha && (
          <OpacitySlider vertical reverse style={styles.control} />
        )}
      </SpectrumPicker>
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: {flexDirection: 'row'},
  swatchRing: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.pill,
  },
  swatch: {width: 32, height: 32, borderWidth: 1, borderRadius: RADIUS.pill},
  spectrum: {
    flexDirection: 'row',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  shadeArea: {flex: 1},
  control: {height: SPECTRUM_HEIGHT_PT, borderRadius: RADIUS.inner},
});
