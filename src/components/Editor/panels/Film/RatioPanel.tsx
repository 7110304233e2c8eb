import type {ReactElement} from 'react';
import {AspectPicker} from '@/components/AspectPicker';
import {PanelBody, PanelInset} from '@/components/Editor/panels/PanelBody';
import {setAspect} from '@/engine/edits/filmSettings';
import {useDocument} from '@/hooks/editor/useEditorSession';

export function RatioPanel(): ReactElement {
  const selectedAspect = useDocument(state => state.project.aspect);
  const commitEdit = useDocument(state => state.commitEdit);
  return (
    <PanelBody>
      <PanelInset>
        <AspectPicker
          selectedAspect={selectedAspect}
          onSelect={aspect => commitEdit(project => setAspect(project, aspect))}
        />
      </PanelInset>
    </PanelBody>
  );
}
