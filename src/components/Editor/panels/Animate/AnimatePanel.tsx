import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyframeControls} from '@/components/Editor/panels/KeyframeControls';
import {PanelBody} from '@/components/Editor/panels/PanelBody';
import {
  PropertySlider,
  type PropertySliderSpec,
} from '@/components/Editor/panels/PropertySlider';
import {SelectLayerPrompt} from '@/components/Editor/panels/SelectLayerPrompt';
import {ChipRow, type Choice} from '@/components/ui/ChipRow';
import {findKeyframe, updateKeyframe} from '@/engine/edits/keyframes';
import {updateClip} from '@/engine/edits/update';
import type {Easing} from '@/engine/film/constants';
import {useDocument} from '@/hooks/editor/useEditorSession';
import {useSelectedClip} from '@/hooks/editor/useSelection';
import {useSettledFrame} from '@/hooks/editor/useSettledFrame';
import {SPACING} from '@/theme/metrics';
import {formatDegrees, formatPercent, formatPixels} from '@/utils/format';

const ANIMATABLE_KINDS = ['media', 'text', 'shape', 'overlay'];
const POSITION_RANGE = {
  min: -1920,
  max: 1920,
  defaultValue: 0,
  formatValue: formatPixels,
};

const PROPERTY_GROUPS: (Choice<number> & {sliders: PropertySliderSpec[]})[] = [
  {
    value: 0,
    label: 'Position',
    sliders: [
      {property: 'posX', label: 'X', ...POSITION_RANGE},
      {property: 'posY', label: 'Y', ...POSITION_RANGE},
    ],
  },
  {
    value: 1,
    label: 'Scale',
    sliders: [
      {
        property: 'scale',
        label: 'Scale',
        min: 0,
        max: 4,
        step: 0.01,
        defaultValue: 1,
        formatValue: formatPercent,
      },
    ],
  },
  {
    value: 2,
    label: 'Rotation',
    sliders: [
      {
        property: 'rotation',
        label: 'Rotation',
        min: -360,
        max: 360,
        defaultValue: 0,
        formatValue: formatDegrees,
      },
    ],
  },
  {
    value: 3,
    label: 'Opacity',
    sliders: [
      {
        property: 'opacity',
        label: 'Opacity',
        min: 0,
        max: 1,
        step: 0.01,
        defaultValue: 1,
        formatValue: formatPercent,
      },
    ],
  },
];

const EASING_CHOICES: Choice<Easing>[] = [
  {value: 'linear', label: 'Linear'},
  {value: 'easeIn', label: 'Ease in'},
  {value: 'easeOut', label: 'Ease out'},
  {value: 'easeInOut', label: 'Ease in-out'},
  {value: 'hold', label: 'Hold'},
];

export function AnimatePanel(): ReactElement {
  const commitEdit = useDocument(state => state.commitEdit);
  const clip = useSelectedClip();
  const playheadFrame = useSettledFrame();
  const [groupIndex, setGroupIndex] = useState(0);
  if (!clip || !ANIMATABLE_KINDS.includes(clip.kind)) {
    return (
      <SelectLayerPrompt
        icon="diamond"
        message="Select a layer to animate it."
        laneKinds={ANIMATABLE_KINDS}
      />
    );
  }
  const {sliders} = PROPERTY_GROUPS[groupIndex];
  const properties = sliders.map(slider => slider.property);
  const keyframes = properties.flatMap(
    property =>
      findKeyframe(clip, property, playheadFrame - clip.startFrame) ?? [],
  );

  const handleEasingSelect = (easing: Easing): void => {
    commitEdit(project =>
      updateClip(project, clip.id, current =>
        keyframes.reduce(
          (edited, {id}) => updateKeyframe(edited, id, {easing}),
          current,
        ),
      ),
    );
  };

  return (
    <PanelBody>
      <ChipRow
        role="tab"
        label="Property"
        choices={PROPERTY_GROUPS.map(({value, label}) => ({value, label}))}
        selectedValue={groupIndex}
        onSelect={setGroupIndex}
      />
      <View style={styles.sliders}>
        {sliders.map(slider => (
          <View key={slider.property} style={styles.slider}>
            <PropertySlider clip={clip} {...slider} />
          </View>
        ))}
      </View>
      <KeyframeControls clip={clip} properties={properties} />
      <ChipRow
        label="Easing"
        choices={EASING_CHOICES.map(choice => ({
          ...choice,
          isDisabled: keyframes.length === 0,
        }))}
        selectedValue={keyframes[0]?.easing}
        onSelect={handleEasingSelect}
      />
    </PanelBody>
  );
}

const styles = StyleSheet.create({
  sliders: {
    flexDirection: 'row',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
  },
  slider: {flex: 1},
});
