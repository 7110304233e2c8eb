import type {ReactElement} from 'react';
import {LayerChips} from '@/components/Editor/panels/LayerChips';
import {PanelBody, PanelInset} from '@/components/Editor/panels/PanelBody';
import {PanelColumns} from '@/components/Editor/panels/PanelColumns';
import type {Choice} from '@/components/ui/ChipRow';
import {LabeledSlider} from '@/components/ui/LabeledSlider';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {ToggleRow} from '@/components/ui/ToggleRow';
import type {Edit} from '@/engine/edits/applyEdit';
import {
  createMaskSettings,
  findMask,
  setMask,
  setMaskScope,
  type MaskScope,
  type MaskSettings,
} from '@/engine/edits/masks';
import type {MaskMode} from '@/engine/film/constants';
import type {Clip, Project} from '@/engine/film/model';
import {getEndFrame} from '@/engine/film/time';
import {useDocument, useEditorSession} from '@/hooks/editor/useEditorSession';
import {formatPixels} from '@/utils/format';
import {NoMaskPrompt} from './NoMaskPrompt';

const SOURCE_KINDS = ['text', 'shape', 'media'];

const MODE_CHOICES: Choice<MaskMode>[] = [
  {value: 'inside', label: 'Inside'},
  {value: 'cutout', label: 'Cut out'},
  {value: 'luma', label: 'Brightness'},
];

const SCOPE_CHOICES: Choice<MaskScope>[] = [
  {value: 'clip', label: 'Clip'},
  {value: 'lane', label: 'Lane'},
];

/** The clips on other lanes that can mask `target`, those that overlap it in time first. */
function listSourceCandidates({lanes}: Project, target: Clip): Clip[] {
  const clips = SOURCE_KINDS.flatMap(kind =>
    lanes.filter(lane => lane.kind === kind && !lane.clips.includes(target)),
  ).flatMap(lane => lane.clips);
  const overlapsTarget = (clip: Clip): boolean =>
    clip.startFrame < getEndFrame(target) &&
    getEndFrame(clip) > target.startFrame;
  return [
    ...clips.filter(overlapsTarget),
    ...clips.filter(clip => !overlapsTarget(clip)),
  ];
}

/** Edits the mask that applies to `clip`: its own, or else its lane's. */
export function MaskEditor({clip}: {clip: Clip}): ReactElement {
  const {commitEdit, previewEdit, commitDraft} =
    useEditorSession().documentStore.getState();
  const project = useDocument(state => state.project);
  const clipMask = findMask(project, clip.id, 'clip');
  const mask = clipMask ?? findMask(project, clip.id, 'lane');
  const scope = mask === clipMask ? 'clip' : 'lane';
  const candidates = listSourceCandidates(project, clip);

  function createMaskEdit(settings: MaskSettings | null): Edit {
    return current => setMask(current, clip.id, scope, settings);
  }

  function handleSourceSelect(sourceClipId: string | null): void {
    if (sourceClipId !== null) {
      commitEdit(
        createMaskEdit(
          mask ? {...mask, sourceClipId} : createMaskSettings(sourceClipId),
        ),
      );
    } else if (mask) {
      commitEdit(createMaskEdit(null));
    }
  }

  return (
    <PanelBody>
      {(mask || candidates.length > 0) && (
        <LayerChips
          label="Mask source"
          noLayerLabel="No mask"
          clips={candidates}
          selectedClipId={mask?.sourceClipId ?? null}
          onSelect={handleSourceSelect}
        />
      )}
      {mask ? (
        <>
          <PanelInset>
            <SegmentedControl
              sizesToLabels
              label="Mode"
              choices={MODE_CHOICES}
              selectedValue={mask.mode}
              onSelect={mode => commitEdit(createMaskEdit({...mask, mode}))}
            />
          </PanelInset>
          <PanelColumns>
            <SegmentedControl
              label="Scope"
              choices={SCOPE_CHOICES}
              selectedValue={scope}
              onSelect={newScope =>
                commitEdit(current => setMaskScope(current, clip.id, newScope))
              }
            />
            <ToggleRow
              label="Invert"
              isOn={mask.invert}
              onToggle={invert => commitEdit(createMaskEdit({...mask, invert}))}
            />
          </PanelColumns>
          <PanelInset>
            <LabeledSlider
              label="Feather"
              min={0}
              max={100}
              defaultValue={0}
              value={mask.feather}
              formatValue={formatPixels}
              onChange={feather =>
                previewEdit(createMaskEdit({...mask, feather}))
              }
              onCommit={commitDraft}
            />
          </PanelInset>
        </>
      ) : (
        <NoMaskPrompt clip={clip} hasCandidates={candidates.length > 0} />
      )}
    </PanelBody>
  );
}
