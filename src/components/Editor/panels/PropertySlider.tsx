import type {ReactElement} from 'react';
import {
  LabeledSlider,
  type LabeledSliderProps,
} from '@/components/ui/LabeledSlider';
import {setPropertyValue, toClipFrame} from '@/engine/edits/keyframes';
import {updateClip} from '@/engine/edits/update';
import {evaluateProperty} from '@/engine/film/animation';
import type {KeyframeProperty} from '@/engine/film/constants';
import type {Clip} from '@/engine/film/model';
import {useEditorSession} from '@/hooks/editor/useEditorSession';
import {useSettledFrame} from '@/hooks/editor/useSettledFrame';
import {createNumberEntry, type TypedRange} from './numberEntry';

export interface PropertySliderSpec extends Omit<
  LabeledSliderProps,
  'value' | 'onChange' | 'onCommit' | 'onValuePress'
> {
  property: KeyframeProperty;
  /** Makes the value a button that opens the keyboard. */
  typedRange?: TypedRange;
}

/** Edits a keyable property at the playhead: its base value, or a keyframe once it has one. */
export function PropertySlider({
  clip,
  property,
  typedRange,
  ...sliderProps
}: PropertySliderSpec & {clip: Clip}): ReactElement {
  const {documentStore, editorStore, player} = useEditorSession();
  const {previewEdit, commitDraft} = documentStore.getState();
  const shownValue = evaluateProperty(
    clip,
    property,
    toClipFrame(clip, useSettledFrame()),
  );

  function handleChange(value: number): void {
    player.revealClip(clip);
    const clipFrame = toClipFrame(clip, player.getFrame());
    previewEdit(project =>
      updateClip(project, clip.id, current =>
        setPropertyValue(current, property, clipFrame, value),
      ),
    );
  }

  function commitValue(value: number): void {
    handleChange(value);
    commitDraft();
  }

  function openKeyboard(range: TypedRange): void {
    editorStore
      .getState()
      .setTextEntry(
        createNumberEntry(sliderProps.label, shownValue, range, commitValue),
      );
  }

  return (
    <LabeledSlider
      {...sliderProps}
      value={shownValue}
      onValuePress={typedRange && (() => openKeyboard(typedRange))}
      onChange={handleChange}
      onCommit={commitDraft}
    />
  );
}
