import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {PanelTitleBar} from '@/components/Editor/panels/PanelTitleBar';
import {Chip} from '@/components/ui/Chip';
import type {BezierCurve} from '@/engine/film/easing';
import {SPACING} from '@/theme/metrics';
import {CurveGraph, type CurveGraphProps} from './CurveGraph';

const CURVE_PRESETS: {label: string; curve: BezierCurve}[] = [
  {label: 'Overshoot', curve: [0.3, 1.55, 0.6, 1]},
  {label: 'Wind up', curve: [0.4, 0, 0.7, -0.55]},
  {label: 'Glide', curve: [0.15, 1, 0.3, 1]},
  {label: 'Whip', curve: [0.85, 0, 0.15, 1]},
];

export function CurveEditor({
  onDone,
  ...graphProps
}: CurveGraphProps & {onDone: () => void}): ReactElement {
  function handlePresetPress(curve: BezierCurve): void {
    graphProps.onChange(curve);
    graphProps.onCommit();
  }

  return (
    <View style={styles.editor}>
      <View style={styles.graph}>
        <CurveGraph {...graphProps} />
      </View>
      <View style={styles.sidebar}>
        <PanelTitleBar title="Curve" onDone={onDone} />
        <ScrollView
          role="radiogroup"
          aria-label="Curve presets"
          contentContainerStyle={styles.presets}>
          {CURVE_PRESETS.map(({label, curve}) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={curve.every(
                (value, index) => value === graphProps.curve[index],
              )}
              onPress={() => handlePresetPress(curve)}
            />
          ))}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: {flex: 1, flexDirection: 'row'},
  graph: {flex: 1, paddingLeft: SPACING.lg, paddingVertical: SPACING.sm},
  sidebar: {minWidth: 156},
  presets: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
});
