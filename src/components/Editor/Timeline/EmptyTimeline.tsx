import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {RULER_HEIGHT_PT} from '@/hooks/editor/timeline/timelineMetrics';
import {useMediaImport} from '@/hooks/editor/useMediaImport';
import {SPACING} from '@/theme/metrics';

export function EmptyTimeline({isFolded}: {isFolded: boolean}): ReactElement {
  const {importAtPlayhead} = useMediaImport();
  return (
    <View style={[StyleSheet.absoluteFill, styles.empty]}>
      <AppText variant="subtitle" color="muted">
        Your timeline is empty
      </AppText>
      {!isFolded && (
        <Button
          isCompact
          variant="secondary"
          icon="plus"
          label="Add photos or videos"
          onPress={() => importAtPlayhead('photos')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    top: RULER_HEIGHT_PT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
