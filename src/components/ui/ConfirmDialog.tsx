import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Dialog} from 'react-native-paper';
import {useAppTheme} from '@/hooks/useAppTheme';
import {RADIUS, SPACING} from '@/theme/metrics';
import {AppText} from './AppText';
import {Button} from './Button';
import {ButtonRow} from './ButtonRow';

interface ConfirmDialogProps {
  title: string;
  message: string;
  cancelLabel?: string;
  confirmLabel: string;
  onCancel: () => void;
  onConfirm: () => void;
}

/** Asks before a destructive step. Render it last in its screen: a portal would lie under a modal route on iOS. */
export function ConfirmDialog({
  title,
  message,
  cancelLabel = 'Cancel',
  confirmLabel,
  onCancel,
  onConfirm,
}: ConfirmDialogProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <Dialog
      visible
      onDismiss={onCancel}
      style={[
        styles.dialog,
        {backgroundColor: colors.sheet, borderColor: colors.track},
      ]}>
      <Dialog.Content
        role="alertdialog"
        aria-label={title}
        style={styles.content}>
        <View style={styles.texts}>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          <AppText variant="subtitle" color="muted">
            {message}
          </AppText>
        </View>
        <ButtonRow>
          <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
          <Button
            variant="destructive"
            label={confirmLabel}
            onPress={onConfirm}
          />
        </ButtonRow>
      </Dialog.Content>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 420,
    alignSelf: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.dialog,
  },
  content: {gap: SPACING.xl},
  texts: {gap: SPACING.sm},
});
