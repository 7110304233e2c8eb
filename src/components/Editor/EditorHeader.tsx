import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {IconButton} from '@/components/ui/IconButton';
import {getFrameSize} from '@/engine/film/frameSize';
import {useDocument, useEditorSession} from '@/hooks/editor/useEditorSession';
import {SPACING} from '@/theme/metrics';
import {TimeLabel} from './TimeLabel';
import {HistoryButtons, PlayButton} from './Transport';

export interface EditorHeaderProps {
  onBack: () => void;
  onExport: () => void;
}

function FilmTitle(): ReactElement {
  const {editorStore, player} = useEditorSession();
  const name = useDocument(state => state.project.name);
  const fps = useDocument(state => state.project.fps);
  const {width, height} = useDocument(state =>
    getFrameSize(state.project.aspect),
  );

  function handleFullScreen(): void {
    editorStore.getState().setFullScreen(true);
    player.play();
  }

  return (
    <>
      <View style={styles.titles}>
        <AppText role="heading" variant="row" numberOfLines={1}>
          {name}
        </AppText>
        <AppText
          variant="caption"
          color="muted">{`${width}×${height} · ${fps} fps`}</AppText>
      </View>
      <IconButton
        icon="maximize"
        label="Full screen"
        onPress={handleFullScreen}
      />
    </>
  );
}

/** With `holdsTransport` it shows the time, play and undo in place of the title, which saves a row. */
export function EditorHeader({
  onBack,
  onExport,
  holdsTransport,
}: EditorHeaderProps & {holdsTransport: boolean}): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" label="Back" onPress={onBack} />
      {holdsTransport ? (
        <>
          <View style={styles.titles}>
            <TimeLabel />
          </View>
          <PlayButton />
          <HistoryButtons />
        </>
      ) : (
        <FilmTitle />
      )}
      <Button isCompact label="Export" onPress={onExport} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',

    paddingRight: SPACING.md,
  },
  titles: {flex: 1},
});
