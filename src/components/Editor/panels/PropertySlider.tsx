import type {ReactElement} from 'react';
import {
  LabeledSlider,
  type LabeledSliderProps,
} from '@/components/ui/LabeledSlider';
import {setPropertyValue} from '@/engine/edits/keyframes';
import {updateClip} from '@/engine/edits/update';
import {evaluateProperty} from '@/engine/film/animation';
import type {KeyframeProperty} from '@/engine/film/constants';
import type {Clip} from '@/engine/film/model';
import {useEditorSession} from '@/hooks/editor/useEditorSession';
import {useSettledFrame} from '@/hooks/editor/useSettledFrame';

export interface PropertySliderSpec extends Omit<
  LabeledSliderProps,
  'value' | 'onChange' | 'onCommit'
> {
  property: KeyframeProperty;
}

/** Edits a keyable property at the playhead: its base value, or a keyframe once it has one. */
export function PropertySlider({
  clip,
  property,
  ...sliderProps
}: PropertySliderSpec & {clip: Clip}): ReactElement {
  const {documentStore, player} = useEditorSession();
  const {previewEdit, commitDraft} = documentStore.getState();
  const playheadFrame = useSettledFrame();

  function handleChange(value: number): void {
    player.pause();
    const clipFrame = player.getFrame() - clip.startFrame;
    previewEdit(project =>
      updateClip(project, clip.id, current =>
        setPropertyValue(current, property, clipFrame, value),
      ),
    );
  }

  return (
    <LabeledSlider
      {...sliderProps}
      value={evaluateProperty(clip, property, playheadFrame - clip.startFrame)}
      onChange={handleChange}
      onCommit={commitDraft}
    />
  );
}
