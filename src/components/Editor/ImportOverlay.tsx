import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {ButtonRow} from '@/components/ui/ButtonRow';
import {IconButton} from '@/components/ui/IconButton';
import {ProgressView} from '@/components/ui/ProgressView';
import {useAppTheme} from '@/hooks/useAppTheme';
import type {ImportStatus, PhotoAccessChoice} from '@/store/editorStore';
import {SPACING} from '@/theme/metrics';
import {formatCount} from '@/utils/format';

function PhotoAccessExplainer({
  onChoose,
}: {
  onChoose: (choice: PhotoAccessChoice) => void;
}): ReactElement {
  return (
    <>
      <View role="alert">
        <View style={styles.titleRow}>
          <AppText role="heading" variant="section" style={styles.title}>
            Photo access is off
          </AppText>
          <IconButton
            icon="x"
            label="Close"
            onPress={() => onChoose('close')}
          />
        </View>
        <AppText variant="subtitle" color="muted">
          Kinoply copies only what you pick, and it stays on this device. Turn
          access on in Settings, or import from Files instead.
        </AppText>
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          label="Use Files"
          onPress={() => onChoose('files')}
        />
        <Button label="Open Settings" onPress={() => onChoose('settings')} />
      </ButtonRow>
    </>
  );
}

/** Takes the place of the tools during an import, and leaves the canvas uncovered. */
export function ImportOverlay({status}: {status: ImportStatus}): ReactElement {
  const {colors} = useAppTheme();
  return (
    <ScrollView
      testID="import"
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        {backgroundColor: colors.background, borderColor: colors.border},
      ]}
      contentContainerStyle={styles.content}>
      {status.type === 'photosDenied' ? (
        <PhotoAccessExplainer onChoose={status.onChoose} />
      ) : (
        <>
          {status.type === 'picking' ? (
            <ProgressView
              label="Import progress"
              percent={0}
              statusText="Getting your files…"
            />
          ) : (
            <ProgressView
              label="Import progress"
              percent={status.percent}
              statusText={`Importing ${formatCount(status.fileCount, 'file')}…`}
            />
          )}
          <Button
            variant="secondary"
            label="Cancel"
            onPress={status.onCancel}
          />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  overlay: {zIndex: 2, borderTopWidth: 1},
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.lg,
  },
  titleRow: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1},
});
