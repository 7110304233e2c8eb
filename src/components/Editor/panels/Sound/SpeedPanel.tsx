import type {ReactElement} from 'react';
import {PanelBody, PanelInset} from '@/components/Editor/panels/PanelBody';
import {SelectLayerPrompt} from '@/components/Editor/panels/SelectLayerPrompt';
import {LabeledSlider} from '@/components/ui/LabeledSlider';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {MAX_SPEED, MIN_SPEED, setClipSpeed} from '@/engine/edits/speed';
import {useEditorSession} from '@/hooks/editor/useEditorSession';
import {useSelectedFootage} from '@/hooks/editor/useSelection';

function formatSpeed(speed: number): string {
  return `${speed}×`;
}

const SPEED_CHOICES = [0.25, 0.5, 1, 1.5, 2, 4].map(value => ({
  value,
  label: formatSpeed(value),
}));

export function SpeedPanel(): ReactElement {
  const {commitEdit, previewEdit, commitDraft} =
    useEditorSession().documentStore.getState();
  const clip = useSelectedFootage();
  if (!clip) {
    return (
      <SelectLayerPrompt
        icon="fast-forward"
        message="Select a video or a sound."
        laneKinds={['media', 'sound']}
      />
    );
  }
  return (
    <PanelBody>
      <PanelInset>
        <LabeledSlider
          label="Speed"
          isLogarithmic
          min={MIN_SPEED}
          max={MAX_SPEED}
          step={0.05}
          value={clip.speed}
          defaultValue={1}
          formatValue={formatSpeed}
          onChange={speed =>
            previewEdit(project => setClipSpeed(project, clip.id, speed))
          }
          onCommit={commitDraft}
        />
        <SegmentedControl
          sizesToLabels
          label="Common speeds"
          choices={SPEED_CHOICES}
          selectedValue={clip.speed}
          onSelect={speed =>
            commitEdit(project => setClipSpeed(project, clip.id, speed))
          }
        />
      </PanelInset>
    </PanelBody>
  );
}
