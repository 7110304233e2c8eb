import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDerivedValue} from 'react-native-reanimated';
import {AppText} from '@/components/ui/AppText';
import {SharedText} from '@/components/ui/SharedText';
import {framesToMs, getFilmDurationMs} from '@/engine/film/time';
import {useDocument, useEditorSession} from '@/hooks/editor/useEditorSession';
import {SPACING} from '@/theme/metrics';
import {formatDuration, formatTimecode} from '@/utils/format';

/** The playhead's time and the film's length. With large text, the length wraps to a second line. */
export function TimeLabel(): ReactElement {
  const {playheadFrame} = useEditorSession();
  const fps = useDocument(state => state.project.fps);
  const durationMs = useDocument(state => getFilmDurationMs(state.project));
  const timecode = useDerivedValue(() =>
    formatTimecode(framesToMs(playheadFrame.get(), fps)),
  );

  return (
    <View style={styles.label}>
      <View style={styles.timecode}>
        <AppText aria-hidden variant="time" style={styles.spacer}>
          {formatTimecode(durationMs)}
        </AppText>
        <SharedText label="Time" text={timecode} style={styles.overlay} />
      </View>
      <AppText
        variant="time"
        color="muted">{`/ ${formatDuration(durationMs)}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {flexDirection: 'row', flexWrap: 'wrap'},
  timecode: {paddingRight: SPACING.xs},
  // Shared text takes no part in layout, so the longest timecode reserves its width.
  spacer: {opacity: 0},
  overlay: {position: 'absolute', left: 0, width: '100%', height: '100%'},
});
