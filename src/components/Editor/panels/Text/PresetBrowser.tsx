import {useCallback, type ReactElement} from 'react';
import {PreviewGrid} from '@/components/Editor/panels/PreviewGrid/PreviewGrid';
import {Chip} from '@/components/ui/Chip';
import type {IconName} from '@/components/ui/Icon';
import {TEXT_FAMILIES, type TextPreset} from '@/data/textPresets';
import {findById} from '@/engine/film/queries';
import {useServices} from '@/hooks/useAppContext';
import {createTextPreview} from '@/services/render/textPreviews';
import {PanelTabs} from '@/components/Editor/panels/PanelTabs';

const FAMILY_CHOICES = TEXT_FAMILIES.map(({id, name}) => ({
  value: id,
  label: name,
}));

interface PresetBrowserProps {
  familyId: string;
  selectedId?: string;
  /** The chip that stands for a text with no preset. */
  plainLabel: string;
  plainIcon: IconName;
  onSelectFamily: (familyId: string) => void;
  onSelect: (presetId: string | null) => void;
  onBack?: () => void;
}

export function PresetBrowser({
  familyId,
  selectedId,
  plainLabel,
  plainIcon,
  onSelectFamily,
  onSelect,
  onBack,
}: PresetBrowserProps): ReactElement {
  const services = useServices();
  const createPreview = useCallback(
    (preset: TextPreset) => createTextPreview(services, preset),
    [services],
  );
  return (
    <>
      <PanelTabs
        label="Preset families"
        choices={FAMILY_CHOICES}
        selectedValue={familyId}
        onSelect={onSelectFamily}
        onBack={onBack}>
        <Chip
          icon={plainIcon}
          label={plainLabel}
          onPress={() => onSelect(null)}
        />
      </PanelTabs>
      <PreviewGrid
        key={familyId}
        entries={findById(TEXT_FAMILIES, familyId)?.presets ?? []}
        createPreview={createPreview}
        selectedId={selectedId}
        onSelect={preset => onSelect(preset.id)}
      />
    </>
  );
}
