import {useState, type ReactElement} from 'react';
import {PanelBody} from '@/components/Editor/panels/PanelBody';
import {SelectLayerPrompt} from '@/components/Editor/panels/SelectLayerPrompt';
import {Chip} from '@/components/ui/Chip';
import {ChipRow} from '@/components/ui/ChipRow';
import {useLayerInsertion} from '@/hooks/editor/useLayerInsertion';
import {useSelectedClip} from '@/hooks/editor/useSelection';
import {AdjustControl} from './AdjustControl';
import {AdjustFooter} from './AdjustFooter';
import {
  ADJUST_SETTINGS,
  isSettingModified,
  type AdjustSetting,
} from './adjustSettings';

const ADJUSTABLE_KINDS = ['media', 'text', 'shape', 'overlay', 'adjustment'];

export function AdjustPanel(): ReactElement {
  const clip = useSelectedClip();
  const {addAdjustment} = useLayerInsertion();
  const [setting, setSetting] = useState<AdjustSetting>('exposure');
  if (!clip || !ADJUSTABLE_KINDS.includes(clip.kind)) {
    return (
      <SelectLayerPrompt
        icon="sliders"
        message="Select a layer, or grade the whole film."
        laneKinds={ADJUSTABLE_KINDS}>
        <Chip icon="plus" label="Adjustment layer" onPress={addAdjustment} />
      </SelectLayerPrompt>
    );
  }
  const choices = ADJUST_SETTINGS.map(choice => ({
    ...choice,
    isModified: isSettingModified(clip, choice.value),
  }));
  return (
    <PanelBody>
      <ChipRow
        role="tab"
        label="Adjustment"
        choices={choices}
        selectedValue={setting}
        onSelect={setSetting}
      />
      <AdjustControl key={setting} clip={clip} setting={setting} />
      <AdjustFooter
        clip={clip}
        isModified={choices.some(choice => choice.isModified)}
      />
    </PanelBody>
  );
}
