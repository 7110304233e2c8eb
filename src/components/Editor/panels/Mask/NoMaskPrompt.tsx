import type {ReactElement} from 'react';
import {describeClip} from '@/components/Editor/clipLabels';
import {PanelPrompt} from '@/components/Editor/panels/PanelPrompt';
import {Button} from '@/components/ui/Button';
import {maskWithNewShape} from '@/engine/edits/masks';
import {getGroupKey} from '@/engine/film/clipGroups';
import {getMaskGraph} from '@/engine/film/maskGraph';
import type {Clip, Project} from '@/engine/film/model';
import {useDocument, useEditor} from '@/hooks/editor/useEditorSession';
import {useMediaFill} from '@/hooks/editor/useMediaFill';
import {createId} from '@/utils/createId';

function findClipMaskedBy(project: Project, source: Clip): Clip | undefined {
  const {edges} = getMaskGraph(project);
  return project.lanes
    .flatMap(lane => lane.clips)
    .find(clip => edges.get(getGroupKey(clip))?.has(getGroupKey(source)));
}

/** The next step for a layer that has no mask. */
export function NoMaskPrompt({
  clip,
  hasCandidates,
}: {
  clip: Clip;
  hasCandidates: boolean;
}): ReactElement {
  const project = useDocument(state => state.project);
  const commitEdit = useDocument(state => state.commitEdit);
  const selectClip = useEditor(state => state.selectClip);
  const fillWithPickedMedia = useMediaFill();
  const maskedClip = findClipMaskedBy(project, clip);

  if (maskedClip) {
    return (
      <PanelPrompt
        icon="mask"
        message={`This layer is the mask of ${describeClip(maskedClip, project.assets)}.`}>
        <Button
          isCompact
          variant="secondary"
          icon="sliders"
          label="Edit mask"
          onPress={() => selectClip(maskedClip.id)}
        />
      </PanelPrompt>
    );
  }
  if (clip.kind === 'text' || clip.kind === 'shape') {
    return (
      <PanelPrompt
        icon="mask"
        message={`Play footage inside ${clip.kind === 'text' ? 'these letters' : 'this shape'}.`}>
        <Button
          isCompact
          variant="secondary"
          icon="film"
          label="Fill with video"
          onPress={() => fillWithPickedMedia(clip.id)}
        />
      </PanelPrompt>
    );
  }
  return (
    <PanelPrompt
      icon="mask"
      message={
        hasCandidates
          ? 'Choose a layer above to use as the mask.'
          : 'A text or a shape can be this layer’s mask.'
      }>
      <Button
        isCompact
        variant="secondary"
        icon="circle"
        label="Mask with a new shape"
        onPress={() =>
          commitEdit(current => maskWithNewShape(current, clip.id, createId()))
        }
      />
    </PanelPrompt>
  );
}
