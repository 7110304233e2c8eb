import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from '@/components/ui/Chip';
import {CAMERA_MOVES, type CameraMove} from '@/data/cameraMoves';
import {applyCameraMove} from '@/engine/edits/camera';
import type {Clip} from '@/engine/film/model';
import {getEndFrame} from '@/engine/film/time';
import {useEditorSession} from '@/hooks/editor/useEditorSession';
import {useLayerInsertion} from '@/hooks/editor/useLayerInsertion';
import {SPACING} from '@/theme/metrics';
import {SpreadChip} from './SpreadChip';

const NO_MOVE: CameraMove = {name: 'Reset camera', ranges: {}};

export function MovesSection({camera}: {camera: Clip}): ReactElement {
  const {player} = useEditorSession();
  const {addCamera} = useLayerInsertion();

  function handleMovePress(move: CameraMove): void {
    if (
      addCamera(project => applyCameraMove(project, move)) &&
      move !== NO_MOVE
    ) {
      player.seekToFrame(camera.startFrame);
      player.play(getEndFrame(camera));
    }
  }

  return (
    <View style={styles.grid}>
      <View style={styles.wideCell}>
        <SpreadChip />
      </View>
      <View style={styles.wideCell}>
        <Chip
          icon="rotate-ccw"
          label={NO_MOVE.name}
          onPress={() => handleMovePress(NO_MOVE)}
        />
      </View>
      {CAMERA_MOVES.map(move => (
        <View key={move.name} style={styles.cell}>
          <Chip label={move.name} onPress={() => handleMovePress(move)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  wideCell: {flexGrow: 1, minWidth: '45%'},
  cell: {flexGrow: 1, minWidth: '30%'},
});
