import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import SpectrumPicker, {
  HueSlider,
  OpacitySlider,
  Panel1,
} from 'reanimated-color-picker';
import {Chip} from '@/components/ui/Chip';
import {ScrollRow} from '@/components/ui/ChipRow';
import {Swatch} from '@/components/ui/Swatch';
import {SWATCHES} from '@/data/swatches';
import {colorSchema} from '@/engine/film/fieldSchemas';
import {useEditor} from '@/hooks/editor/useEditorSession';
import {RADIUS, SPACING, TOUCH_TARGET_PT} from '@/theme/metrics';

const SPECTRUM_HEIGHT_PT = 74;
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
          aria-label={`${label} hex code: ${value}`}
          onPress={handleHexPress}
        />
        <View role="radiogroup" aria-label="Swatches" style={styles.swatches}>
          {SWATCHES.map(({name, color}) => (
            <Swatch
              key={name}
              name={name}
              color={color}
              isSelected={color === value.toUpperCase()}
              onPress={() => commitColor(color)}
            />
          ))}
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
  spectrum: {
    flexDirection: 'row',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  shadeArea: {flex: 1},
  control: {height: SPECTRUM_HEIGHT_PT, borderRadius: RADIUS.inner},
});
