import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Icon, type IconName} from '@/components/ui/Icon';
import {SPACING} from '@/theme/metrics';

interface PanelPromptProps {
  icon: IconName;
  message: string;
  /** The controls for the next step. */
  children: ReactNode;
}

/** The state of a panel that has nothing to act on yet. */
export function PanelPrompt({
  icon,
  message,
  children,
}: PanelPromptProps): ReactElement {
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.prompt}>
      <Icon name={icon} size={28} color="muted" />
      <AppText variant="subtitle" color="muted" style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  message: {textAlign: 'center', paddingHorizontal: SPACING.xxl},
  actions: {maxWidth: '100%'},
});
