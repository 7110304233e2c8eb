import {useCallback, useState, type ReactElement} from 'react';
import {PanelTabs} from '@/components/Editor/panels/PanelTabs';
import {PreviewGrid} from '@/components/Editor/panels/PreviewGrid/PreviewGrid';
import {
  OVERLAY_GROUPS,
  OVERLAY_PRESETS,
  type OverlayPreset,
} from '@/data/overlays';
import {findById} from '@/engine/film/queries';
import {useServices} from '@/hooks/useAppContext';
import {createOverlayPreview} from '@/services/render/sceneryPreviews';

const GROUP_CHOICES = [
  {value: 'all', label: 'All'},
  ...OVERLAY_GROUPS.map(group => ({value: group.id, label: group.name})),
];

interface OverlayBrowserProps {
  selectedId?: string;
  onSelect: (overlayId: string) => void;
  onBack?: () => void;
}

export function OverlayBrowser({
  selectedId,
  onSelect,
  onBack,
}: OverlayBrowserProps): ReactElement {
  const {renderResources} = useServices();
  const [groupId, setGroupId] = useState(GROUP_CHOICES[0].value);
  const createPreview = useCallback(
    (preset: OverlayPreset) => createOverlayPreview(renderResources, preset),
    [renderResources],
  );
  return (
    <>
      <PanelTabs
        label="Overlay groups"
        choices={GROUP_CHOICES}
        selectedValue={groupId}
        onSelect={setGroupId}
        onBack={onBack}
      />
      <PreviewGrid
        key={groupId}
        entries={findById(OVERLAY_GROUPS, groupId)?.presets ?? OVERLAY_PRESETS}
        createPreview={createPreview}
        selectedId={selectedId}
        onSelect={preset => onSelect(preset.id)}
      />
    </>
  );
}
