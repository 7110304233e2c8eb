import type {ReactElement} from 'react';
import {View} from 'react-native';
import {LicenseRow} from '@/components/Settings/LicenseRow';
import {AppText} from '@/components/ui/AppText';
import {DetailScreenFrame} from '@/components/ui/DetailScreenFrame';
import {LabeledSection} from '@/components/ui/LabeledSection';
import about from '@/data/generated/about.json';
import type {ScreenProps} from '@/navigation/routes';

export function AboutScreen({navigation}: ScreenProps<'About'>): ReactElement {
  return (
    <DetailScreenFrame title="About" onBack={navigation.goBack}>
      <LabeledSection label={`Kinoply ${about.version}`}>
        <AppText variant="subtitle">
          Motion design on your phone. Every feature is free, with no watermark
          and no subscription.
        </AppText>
      </LabeledSection>
      <LabeledSection label="Privacy">
        <AppText variant="subtitle">
          Everything runs on this device. Kinoply has no account and no
          tracking, and it never connects to the internet.
        </AppText>
        <AppText variant="subtitle">
          It copies only the files that you pick. They leave the app when you
          export or share, and in your device’s own backup. An exported video
          carries no location. A shared project holds your original files, with
          whatever they carry.
        </AppText>
      </LabeledSection>
      <LabeledSection label="Licences">
        <View>
          {about.licenses.map(entry => (
            <LicenseRow key={entry.name} {...entry} />
          ))}
        </View>
      </LabeledSection>
    </DetailScreenFrame>
  );
}
