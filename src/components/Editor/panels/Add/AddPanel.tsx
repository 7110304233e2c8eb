import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {PanelPrompt} from '@/components/Editor/panels/PanelPrompt';
import {useMediaImport} from '@/hooks/editor/useMediaImport';
import {useTextEditing} from '@/hooks/editor/useTextEditing';
import {SPACING} from '@/theme/metrics';
import {AddTile} from './AddTile';

export function AddPanel(): ReactElement {
  const {isImporting, importAtPlayhead} = useMediaImport();
  const {addPlainText} = useTextEditing();
  if (isImporting) {
    return (
      <PanelPrompt icon="download" message="Importing…">
        <ActivityIndicator aria-label="Importing" />
      </PanelPrompt>
    );
  }
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.grid}>
      <AddTile
        icon="image"
        label="Photos"
        onPress={() => importAtPlayhead('photos')}
      />
      <AddTile
        icon="folder"
        label="Files"
        onPress={() => importAtPlayhead('files')}
      />
      <AddTile icon="type" label="Text" onPress={addPlainText} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-evenly',
    rowGap: SPACING.sm,
    padding: SPACING.sm,
  },
});
