import {useState, type ReactElement} from 'react';
import {PanelBody, PanelInset} from '@/components/Editor/panels/PanelBody';
import {SelectLayerPrompt} from '@/components/Editor/panels/SelectLayerPrompt';
import {LabeledSection} from '@/components/ui/LabeledSection';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {ToggleRow} from '@/components/ui/ToggleRow';
import {autoCutLane, untrimMusic} from '@/engine/edits/autoCut';
import {findLaneToCut} from '@/engine/edits/cutToBeat';
import {getLaneEndFrame} from '@/engine/edits/lanes';
import {setClipFields} from '@/engine/edits/update';
import type {Lane} from '@/engine/film/model';
import {listBeatFrames} from '@/engine/sound/analysis';
import {useDocument, useEditorSession} from '@/hooks/editor/useEditorSession';
import {useSelectedLane} from '@/hooks/editor/useSelection';

const LENGTH_CHOICES = [6, 10, 15, 20, 30, 60].map(seconds => ({
  value: seconds,
  label: `${seconds} s`,
}));

function AutoCutControls({lane}: {lane: Lane}): ReactElement {
  const {documentStore, editorStore, soundAnalysisStore} = useEditorSession();
  const {commitEdit} = documentStore.getState();
  const fps = useDocument(state => state.project.fps);
  const hasMusic = useDocument(state =>
    state.project.lanes.some(({kind}) => kind === 'sound'),
  );

  const [isAnalyzing, setIsAnalyzing] = useState(false);
  const lengthLabel = hasMusic
    ? 'Length, cut on the beat'
    : 'Length, cut evenly';

  async function handleLengthSelect(seconds: number): Promise<void> {
    setIsAnalyzing(hasMusic);
    const analyses = await soundAnalysisStore
      .getState()
      .analyzeProject(documentStore.getState().project);
    setIsAnalyzing(false);
    commitEdit(project =>
      autoCutLane(
        project,
        lane.id,
        seconds * fps,
        listBeatFrames(untrimMusic(project), analyses),
      ),
    );
    // The next step is usually a transition, which applies to the selected lane.
    editorStore.getState().setSelection({type: 'lane', id: lane.id});
  }

  function handleMuteToggle(muted: boolean): void {
    commitEdit(project =>
      lane.clips.reduce(
        (edited, clip) => setClipFields(edited, clip.id, {muted}),
        project,
      ),
    );
  }

  return (
    <PanelBody>
      <PanelInset>
        <LabeledSection label={isAnalyzing ? 'Finding the beat…' : lengthLabel}>
          <SegmentedControl
            label="Length"
            choices={LENGTH_CHOICES}
            selectedValue={
              (getLaneEndFrame(lane) - lane.clips[0].startFrame) / fps
            }
            onSelect={handleLengthSelect}
          />
        </LabeledSection>
        <ToggleRow
          label="Mute the clips"
          isOn={lane.clips.every(clip => clip.muted)}
          onToggle={handleMuteToggle}
        />
      </PanelInset>
    </PanelBody>
  );
}

/** Fits a whole sequence to a length. */
export function AutoCutPanel(): ReactElement {
  const selectedLane = useSelectedLane();
  const lane = useDocument(
    state => selectedLane && findLaneToCut(state.project, selectedLane),
  );

  return lane?.kind === 'media' ? (
    <AutoCutControls lane={lane} />
  ) : (
    <SelectLayerPrompt
      icon="zap"
      message="Select a lane that has several clips."
      laneKinds={['media']}
    />
  );
}
