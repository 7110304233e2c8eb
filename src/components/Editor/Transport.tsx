import {useSyncExternalStore, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '@/components/ui/IconButton';
import {useDocument, useEditorSession} from '@/hooks/editor/useEditorSession';
import {SPACING} from '@/theme/metrics';
import {TimeLabel} from './TimeLabel';

export function Transport(): ReactElement {
  const {player, documentStore} = useEditorSession();
  const isPlaying = useSyncExternalStore(player.subscribe, () =>
    player.isPlaying(),
  );
  const canUndo = useDocument(state => state.canUndo);
  const canRedo = useDocument(state => state.canRedo);
  const {undo, redo} = documentStore.getState();
  return (
    <View style={styles.transport}>
      <View style={styles.side}>
        <TimeLabel />
      </View>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        onPress={() => (isPlaying ? player.pause() : player.play())}
      />
      <View style={[styles.side, styles.history]}>
        <IconButton
          icon="undo"
          label="Undo"
          disabled={!canUndo}
          onPress={undo}
        />
        <IconButton
          icon="redo"
          label="Redo"
          disabled={!canRedo}
          onPress={redo}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  side: {flex: 1},
  history: {flexDirection: 'row', justifyContent: 'flex-end'},
});
