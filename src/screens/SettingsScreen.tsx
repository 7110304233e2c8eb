import type {ReactElement} from 'react';
import {AccentPicker} from '@/components/Settings/AccentPicker';
import {ActionRow} from '@/components/ui/ActionRow';
import type {Choice} from '@/components/ui/ChipRow';
import {DetailScreenFrame} from '@/components/ui/DetailScreenFrame';
import {LabeledSection} from '@/components/ui/LabeledSection';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {ToggleRow} from '@/components/ui/ToggleRow';
import {useAppContext, useSettings} from '@/hooks/useAppContext';
import type {ScreenProps} from '@/navigation/routes';
import type {Settings} from '@/store/settingsStore';

const THEME_CHOICES: Choice<Settings['theme']>[] = [
  {value: 'system', label: 'System'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
];

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const updateSettings = useAppContext().settingsStore.setState;
  const settings = useSettings(state => state);
  return (
    <DetailScreenFrame title="Settings" onBack={navigation.goBack}>
      <LabeledSection label="Theme">
        <SegmentedControl
          label="Theme"
          choices={THEME_CHOICES}
          selectedValue={settings.theme}
          onSelect={theme => updateSettings({theme})}
        />
      </LabeledSection>
      <LabeledSection label="Accent colour">
        <AccentPicker
          selectedAccent={settings.accent}
          onSelect={accent => updateSettings({accent})}
        />
      </LabeledSection>
      <LabeledSection label="Snapping">
        <ToggleRow
          label="Snap on the canvas"
          description="To the centre, the edges and other layers"
          isOn={settings.snapCanvas}
          onToggle={snapCanvas => updateSettings({snapCanvas})}
        />
        <ToggleRow
          label="Snap on the timeline"
          description="To the playhead, clips, keyframes and beats"
          isOn={settings.snapTimeline}
          onToggle={snapTimeline => updateSettings({snapTimeline})}
        />
      </LabeledSection>
      <ActionRow
        icon="info"
        label="About Kinoply"
        description="Privacy and licences"
        onPress={() => navigation.navigate('About')}
      />
    </DetailScreenFrame>
  );
}
