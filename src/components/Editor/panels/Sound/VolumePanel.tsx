import type {ReactElement} from 'react';
import {PanelBody} from '@/components/Editor/panels/PanelBody';
import {PanelColumns} from '@/components/Editor/panels/PanelColumns';
import {SelectLayerPrompt} from '@/components/Editor/panels/SelectLayerPrompt';
import {
  LabeledSlider,
  type LabeledSliderProps,
} from '@/components/ui/LabeledSlider';
import {ToggleRow} from '@/components/ui/ToggleRow';
import {setClipFields} from '@/engine/edits/update';
import {useEditorSession} from '@/hooks/editor/useEditorSession';
import {useSelectedFootage} from '@/hooks/editor/useSelection';
import {formatPercent} from '@/utils/format';

const FADE_RANGE = {
  min: 0,
  max: 5000,
  step: 100,
  defaultValue: 0,
  formatValue: (durationMs: number) => `${(durationMs / 1000).toFixed(1)} s`,
};

export function VolumePanel(): ReactElement {
  const {commitEdit, previewEdit, commitDraft} =
    useEditorSession().documentStore.getState();
  const clip = useSelectedFootage();
  if (!clip) {
    return (
      <SelectLayerPrompt
        icon="volume-2"
        message="Select a video or a sound."
        laneKinds={['media', 'sound']}
      />
    );
  }

  const bindField = (
    field: 'volume' | 'fadeInMs' | 'fadeOutMs',
  ): Pick<LabeledSliderProps, 'value' | 'onChange' | 'onCommit'> => ({
    value: clip[field],
    // Moving any slider unmutes, or it would seem to do nothing.
    onChange: value =>
      previewEdit(project =>
        setClipFields(project, clip.id, {[field]: value, muted: false}),
      ),
    onCommit: commitDraft,
  });

  return (
    <PanelBody>
      <PanelColumns>
        <LabeledSlider
          label="Volume"
          min={0}
          max={2}
          step={0.01}
          defaultValue={1}
          formatValue={formatPercent}
          {...bindField('volume')}
        />
        <ToggleRow
          label="Mute"
          isOn={clip.muted}
          onToggle={muted =>
            commitEdit(project => setClipFields(project, clip.id, {muted}))
          }
        />
      </PanelColumns>
      <PanelColumns>
        <LabeledSlider
          label="Fade in"
          {...FADE_RANGE}
          {...bindField('fadeInMs')}
        />
        <LabeledSlider
          label="Fade out"
          {...FADE_RANGE}
          {...bindField('fadeOutMs')}
        />
      </PanelColumns>
    </PanelBody>
  );
}
