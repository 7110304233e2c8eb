import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '@/theme/metrics';
import type {UserError} from '@/utils/UserError';
import {AppText} from './AppText';
import {Icon} from './Icon';

export function InlineMessage({
  text,
  color = 'muted',
}: {
  text: string;
  color?: 'muted' | 'error';
}): ReactElement {
  return (
    <View role="alert" style={styles.row}>
      <View style={styles.icon}>
        <Icon
          name={color === 'error' ? 'alert-circle' : 'info'}
          size={16}
          color={color}
        />
      </View>
      <AppText variant="subtitle" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

export function InlineError({
  error,
}: {
  error: UserError | undefined;
}): ReactElement | undefined {
  return (
    error && (
      <InlineMessage
        color="error"
        text={[error.message, error.detail].filter(Boolean).join(' ')}
      />
    )
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  icon: {paddingTop: 2},
  text: {flex: 1},
});
