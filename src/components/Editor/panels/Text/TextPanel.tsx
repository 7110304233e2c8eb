import {useState, type ReactElement} from 'react';
import {TEXT_FAMILIES} from '@/data/textPresets';
import {findTextPreset} from '@/engine/text/presets';
import {useSelectedClip} from '@/hooks/editor/useSelection';
import {useTextEditing} from '@/hooks/editor/useTextEditing';
import {PresetBrowser} from './PresetBrowser';
import {TextInspector} from './TextInspector';

/** The presets, opened from the inspector of one clip. Selecting another clip closes them. */
interface Browsing {
  clipId: string;
  purpose: 'add' | 'change';
}

/** The inspector of the selected text, or else the presets. */
export function TextPanel(): ReactElement {
  const {addPlainText, addPreset, changePreset} = useTextEditing();
  const selectedClip = useSelectedClip();
  const [familyId, setFamilyId] = useState(TEXT_FAMILIES[0].id);
  const [browsing, setBrowsing] = useState<Browsing | null>(null);
  const clip = selectedClip?.kind === 'text' ? selectedClip : undefined;
  const preset = findTextPreset(clip?.payload.presetId);
  if (browsing && browsing.clipId !== clip?.id) {
    setBrowsing(null);
  }

  if (clip && !browsing) {
    return (
      <TextInspector
        clip={clip}
        onAddText={() => setBrowsing({clipId: clip.id, purpose: 'add'})}
        onChangePreset={() => {
          setFamilyId(preset?.family ?? familyId);
          setBrowsing({clipId: clip.id, purpose: 'change'});
        }}
      />
    );
  }
  const sharedProps = {
    familyId,
    onSelectFamily: setFamilyId,
    onBack: clip && (() => setBrowsing(null)),
  };
  return clip && browsing?.purpose === 'change' ? (
    <PresetBrowser
      {...sharedProps}
      plainLabel="None"
      plainIcon="slash"
      selectedId={preset?.id}
      onSelect={presetId => changePreset(clip.id, presetId)}
    />
  ) : (
    <PresetBrowser
      {...sharedProps}
      plainLabel="Plain"
      plainIcon="plus"
      onSelect={presetId => (presetId ? addPreset(presetId) : addPlainText())}
    />
  );
}
