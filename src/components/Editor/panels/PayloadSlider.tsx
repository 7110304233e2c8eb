import type {ReactElement} from 'react';
import {
  LabeledSlider,
  type LabeledSliderProps,
} from '@/components/ui/LabeledSlider';
import {setPayloadFields} from '@/engine/edits/update';
import {useEditorSession} from '@/hooks/editor/useEditorSession';

interface PayloadSliderProps extends Omit<
  LabeledSliderProps,
  'onChange' | 'onCommit'
> {
  clipId: string;
  field: string;
}

/** Edits one numeric field of a clip's payload. One drag is one undo step. */
export function PayloadSlider({
  clipId,
  field,
  ...sliderProps
}: PayloadSliderProps): ReactElement {
  const {previewEdit, commitDraft} =
    useEditorSession().documentStore.getState();
  return (
    <LabeledSlider
      {...sliderProps}
      onChange={value =>
        previewEdit(project =>
          setPayloadFields(project, clipId, {[field]: value}),
        )
      }
      onCommit={commitDraft}
    />
  );
}
