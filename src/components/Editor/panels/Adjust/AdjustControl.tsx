import type {ReactElement} from 'react';
import {PanelInset} from '@/components/Editor/panels/PanelBody';
import {PropertySlider} from '@/components/Editor/panels/PropertySlider';
import {ChipRow} from '@/components/ui/ChipRow';
import {LabeledSlider} from '@/components/ui/LabeledSlider';
import {setClipFields} from '@/engine/edits/update';
import {BLEND_MODES} from '@/engine/film/constants';
import type {Clip} from '@/engine/film/model';
import {useEditorSession} from '@/hooks/editor/useEditorSession';
import {formatPercent, formatPixels} from '@/utils/format';
import {
  BLEND_MODE_LABELS,
  SETTING_LABELS,
  type AdjustSetting,
} from './adjustSettings';

const BLEND_MODE_CHOICES = BLEND_MODES.map(value => ({
  value,
  label: BLEND_MODE_LABELS[value],
}));

function formatSigned(value: number): string {
  return value > 0 ? `+${value}` : String(value);
}

export function AdjustControl({
  clip,
  setting,
}: {
  clip: Clip;
  setting: AdjustSetting;
}): ReactElement {
  const {commitEdit, previewEdit, commitDraft} =
    useEditorSession().documentStore.getState();
  const previewFields = (fields: Partial<Clip>): void =>
    previewEdit(project => setClipFields(project, clip.id, fields));
  const sliderProps = {
    label: SETTING_LABELS[setting],
    min: 0,
    max: 100,
    defaultValue: 0,
    onCommit: commitDraft,
  };

  switch (setting) {
    case 'blendMode':
      return (
        <ChipRow
          label="Blend mode"
          choices={BLEND_MODE_CHOICES}
          selectedValue={clip.blendMode}
          onSelect={blendMode =>
            commitEdit(project => setClipFields(project, clip.id, {blendMode}))
          }
        />
      );
    case 'opacity':
      return (
        <PanelInset>
          <PropertySlider
            clip={clip}
            property="opacity"
            label="Opacity"
            min={0}
            max={1}
            step={0.01}
            defaultValue={1}
            formatValue={formatPercent}
          />
        </PanelInset>
      );
    case 'blur':
      return (
        <PanelInset>
          <LabeledSlider
            {...sliderProps}
            value={clip.blur}
            formatValue={formatPixels}
            onChange={blur => previewFields({blur})}
          />
        </PanelInset>
      );
    default:
      return (
        <PanelInset>
          <LabeledSlider
            {...sliderProps}
            {...(setting !== 'vignette' && {
              min: -100,
              formatValue: formatSigned,
            })}
            value={clip.grade[setting]}
            onChange={value =>
              previewFields({grade: {...clip.grade, [setting]: value}})
            }
          />
        </PanelInset>
      );
  }
}
