import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '@/components/ui/IconButton';
import {
  useDocument,
  useEditorSession,
  usePlayer,
} from '@/hooks/editor/useEditorSession';
import {SPACING} from '@/theme/metrics';
import {TimeLabel} from './TimeLabel';

export function PlayButton(): ReactElement {
  const {player} = useEditorSession();
  const isPlaying = usePlayer(() => player.isPlaying());

  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      label={isPlaying ? 'Pause' : 'Play'}
      onPress={() => (isPlaying ? player.pause() : player.play())}
    />
  );
}

/** The time, the frame steps and play, with `children` at the end. */
export function TransportRow({children}: {children: ReactNode}): ReactElement {
  const {player} = useEditorSession();

  return (
    <View style={styles.transport}>
      <View style={styles.side}>
        <View style={styles.time}>
          <TimeLabel />
        </View>
      </View>
      <IconButton
        icon="previousFrame"
        label="Previous frame"
        color="muted"
        onPress={() => player.seekToFrame(player.getFrame() - 1)}
      />
      <PlayButton />
      <IconButton
        icon="nextFrame"
        label="Next frame"
        color="muted"
        onPress={() => player.seekToFrame(player.getFrame() + 1)}
      />
      <View style={[styles.side, styles.trailing]}>{children}</View>
    </View>
  );
}

export function HistoryButtons(): ReactElement {
  const {undo, redo} = useEditorSession().documentStore.getState();
  const canUndo = useDocument(state => state.canUndo);
  const canRedo = useDocument(state => state.canRedo);
  return (
    <>
      <IconButton icon="undo" label="Undo" disabled={!canUndo} onPress={undo} />
      <IconButton icon="redo" label="Redo" disabled={!canRedo} onPress={redo} />
    </>
  );
}

const styles = StyleSheet.create({
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  side: {flex: 1},
  time: {paddingLeft: SPACING.md},
  trailing: {flexDirection: 'row', justifyContent: 'flex-end'},
});
