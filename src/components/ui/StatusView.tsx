import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {SPACING} from '@/theme/metrics';
import type {ColorRole} from '@/theme/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

/** On a shorter screen, a large icon would push the message and its buttons out of view. */
const MIN_LARGE_ICON_SCREEN_PT = 480;

interface StatusViewProps {
  icon: IconName;
  iconColor?: ColorRole;
  title: string;
  detail?: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** An empty, success or error state. */
export function StatusView({
  icon,
  iconColor = 'muted',
  title,
  detail,
  children,
}: StatusViewProps): ReactElement {
  const iconSize =
    useSafeAreaFrame().height < MIN_LARGE_ICON_SCREEN_PT ? 32 : 64;

  return (
    <View style={styles.container}>
      <Icon name={icon} size={iconSize} color={iconColor} />
      <View aria-live="polite" style={styles.texts}>
        <AppText role="heading" variant="section" style={styles.centered}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="subtitle" color="muted" style={styles.centered}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  texts: {gap: SPACING.sm, maxWidth: '100%'},
  centered: {textAlign: 'center', maxWidth: 420},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.md,
    marginTop: SPACING.sm,
  },
});
