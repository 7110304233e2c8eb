import {useState, type ReactElement} from 'react';
import {changeOverlayPreset, insertOverlay} from '@/engine/edits/overlays';
import type {Clip} from '@/engine/film/model';
import {resolveOverlayProps} from '@/engine/overlays/overlayProps';
import {useDocument, useEditor} from '@/hooks/editor/useEditorSession';
import {useSelectedClip, useSelectedLane} from '@/hooks/editor/useSelection';
import {createId} from '@/utils/createId';
import {OverlayBrowser} from './OverlayBrowser';
import {
  OverlayColorEditor,
  OverlayInspector,
  type OverlayView,
} from './OverlayInspector';

interface SelectedOverlayProps {
  clip: Clip;
  onAdd: (overlayId: string) => void;
}

function SelectedOverlay({clip, onAdd}: SelectedOverlayProps): ReactElement {
  const commitEdit = useDocument(state => state.commitEdit);
  const [view, setView] = useState<OverlayView>('settings');
  const showSettings = (): void => setView('settings');
  switch (view) {
    case 'settings':
      return <OverlayInspector clip={clip} onOpenView={setView} />;
    case 'color':
      return <OverlayColorEditor clip={clip} onDone={showSettings} />;
    case 'add':
      return <OverlayBrowser onSelect={onAdd} onBack={showSettings} />;
    case 'change':
      return (
        <OverlayBrowser
          selectedId={resolveOverlayProps(clip.payload).overlayId}
          onSelect={overlayId =>
            commitEdit(project =>
              changeOverlayPreset(project, clip.id, overlayId),
            )
          }
          onBack={showSettings}
        />
      );
  }
}

/** The settings of the selected overlay, or else the catalogue. */
export function OverlaysPanel(): ReactElement {
  const commitEdit = useDocument(state => state.commitEdit);
  const selectClip = useEditor(state => state.selectClip);
  const clip = useSelectedClip();
  const laneId = useSelectedLane()?.id;

  function handleAdd(overlayId: string): void {
    const clipId = createId();
    if (
      commitEdit(project => insertOverlay(project, clipId, overlayId, laneId))
    ) {
      selectClip(clipId);
    }
  }

  return clip?.kind === 'overlay' ? (
    <SelectedOverlay key={clip.id} clip={clip} onAdd={handleAdd} />
  ) : (
    <OverlayBrowser onSelect={handleAdd} />
  );
}
