import type {ReactElement} from 'react';
import {PanelBody, PanelInset} from '@/components/Editor/panels/PanelBody';
import {PanelPrompt} from '@/components/Editor/panels/PanelPrompt';
import {Button} from '@/components/ui/Button';
import {LabeledSlider} from '@/components/ui/LabeledSlider';
import {setPayloadFields} from '@/engine/edits/update';
import type {TextProps} from '@/engine/film/payloads/text';
import {DEFAULT_TEXT_PROPS, resolveTextProps} from '@/engine/text/textProps';
import {useEditorSession} from '@/hooks/editor/useEditorSession';
import {useSelectedClip} from '@/hooks/editor/useSelection';
import {useTextEditing} from '@/hooks/editor/useTextEditing';

export function TextPanel(): ReactElement {
  const {previewEdit, commitDraft} =
    useEditorSession().documentStore.getState();
  const {addPlainText, editWords} = useTextEditing();
  const clip = useSelectedClip();
  if (clip?.kind !== 'text') {
    return (
      <PanelPrompt icon="type" message="Put a title at the playhead.">
        <Button
          isCompact
          variant="secondary"
          icon="plus"
          label="Add text"
          onPress={addPlainText}
        />
      </PanelPrompt>
    );
  }
  const props = resolveTextProps(clip.payload);
  return (
    <PanelBody>
      <PanelInset>
        <Button
          isCompact
          variant="secondary"
          icon="edit-2"
          label="Edit words"
          onPress={() => editWords(clip.id, props.text)}
        />
        <LabeledSlider
          label="Size"
          min={24}
          max={600}
          value={props.sizePt}
          defaultValue={DEFAULT_TEXT_PROPS.sizePt}
          onChange={sizePt =>
            previewEdit(project =>
              setPayloadFields<TextProps>(project, clip.id, {sizePt}),
            )
          }
          onCommit={commitDraft}
        />
      </PanelInset>
    </PanelBody>
  );
}
