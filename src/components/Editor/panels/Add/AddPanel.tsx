import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SHAPE_CHOICES} from '@/components/Editor/shapeChoices';
import {useLayerInsertion} from '@/hooks/editor/useLayerInsertion';
import {useMediaImport} from '@/hooks/editor/useMediaImport';
import {useTextEditing} from '@/hooks/editor/useTextEditing';
import {SPACING} from '@/theme/metrics';
import {AddTile} from './AddTile';

export function AddPanel(): ReactElement {
  const {importAtPlayhead} = useMediaImport();
  const {addPlainText} = useTextEditing();
  const {addShape, addAdjustment, addCamera} = useLayerInsertion();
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
      <AddTile
        icon="music"
        label="Sound"
        onPress={() => importAtPlayhead('sound')}
      />
      <AddTile icon="type" label="Text" onPress={addPlainText} />
      <AddTile icon="sliders" label="Adjustment" onPress={addAdjustment} />
      <AddTile icon="orbit" label="3D camera" onPress={() => addCamera()} />
      {SHAPE_CHOICES.map(({value, label, icon}) => (
        <AddTile
          key={value}
          icon={icon}
          label={label}
          onPress={() => addShape(value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-evenly',
    justifyContent: 'space-evenly',
    rowGap: SPACING.sm,
    padding: SPACING.sm,
  },
});
