import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {PanelPrompt} from '@/components/Editor/panels/PanelPrompt';
import {SelectLayerPrompt} from '@/components/Editor/panels/SelectLayerPrompt';
import {Button} from '@/components/ui/Button';
import {useMediaImport} from '@/hooks/editor/useMediaImport';
import {useSelectedClip} from '@/hooks/editor/useSelection';
import {SPACING} from '@/theme/metrics';

export function ReplacePanel(): ReactElement {
  const {importReplacement} = useMediaImport();
  const clip = useSelectedClip();
  if (clip?.kind !== 'media' && clip?.kind !== 'sound') {
    return (
      <SelectLayerPrompt
        icon="refresh-cw"
        message="Select a picture or video to replace it."
        laneKinds={['media']}
      />
    );
  }
  return (
    <PanelPrompt
      icon="refresh-cw"
      message="The clip keeps its place, keyframes and look.">
      <View style={styles.sources}>
        <Button
          isCompact
          variant="secondary"
          icon="image"
          label="Photos"
          onPress={() => importReplacement('photos', clip.id)}
        />
        <Button
          isCompact
          variant="secondary"
          icon="folder"
          label="Files"
          onPress={() => importReplacement('files', clip.id)}
        />
      </View>
    </PanelPrompt>
  );
}

const styles = StyleSheet.create({
  sources: {flexDirection: 'row', gap: SPACING.sm},
});
