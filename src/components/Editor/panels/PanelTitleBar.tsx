import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {SPACING} from '@/theme/metrics';

export function PanelTitleBar({
  title,
  onDone,
}: {
  title: string;
  onDone: () => void;
}): ReactElement {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="row"
        numberOfLines={1}
        style={styles.title}>
        {title}
      </AppText>
      <Button isCompact variant="secondary" label="Done" onPress={onDone} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  title: {flexGrow: 1, flexShrink: 1},
});
