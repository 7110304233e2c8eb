import type {ReactElement} from 'react';
import {ColorPicker} from '@/components/Editor/panels/ColorPicker';
import {PanelBody} from '@/components/Editor/panels/PanelBody';
import {setBackground} from '@/engine/edits/filmSettings';
import {useDocument, useEditorSession} from '@/hooks/editor/useEditorSession';

export function BackgroundPanel(): ReactElement {
  const background = useDocument(state => state.project.background);
  const {previewEdit, commitDraft} =
    useEditorSession().documentStore.getState();
  return (
    <PanelBody>
      <ColorPicker
        label="Background"
        value={background}
        onChange={color =>
          previewEdit(project => setBackground(project, color))
        }
        onCommit={commitDraft}
      />
    </PanelBody>
  );
}
