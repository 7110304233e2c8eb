import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Icon, type IconName} from '@/components/ui/Icon';
import {
  PressableView,
  type PressableViewProps,
} from '@/components/ui/PressableView';
import {useAppTheme} from '@/hooks/useAppTheme';
import {RADIUS} from '@/theme/metrics';

interface AddTileProps extends PressableViewProps {
  icon: IconName;
  label: string;
}

export function AddTile({
  icon,
  label,
  ...pressableProps
}: AddTileProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <PressableView style={styles.tile} {...pressableProps}>
      <View style={[styles.iconBox, {backgroundColor: colors.raised}]}>
        <Icon name={icon} />
      </View>
      <AppText variant="tile" style={styles.label}>
        {label}
      </AppText>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  tile: {minWidth: '20%', alignItems: 'center', gap: 6, paddingHorizontal: 2},
  iconBox: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
  label: {textAlign: 'center'},
});
