import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '@/hooks/useAppTheme';
import {RADIUS, SPACING, TOUCH_TARGET_PT} from '@/theme/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {PressableView, type PressableViewProps} from './PressableView';

interface ActionRowProps extends PressableViewProps {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
}

export function ActionRow({
  icon,
  label,
  description,
  isDestructive = false,
  ...pressableProps
}: ActionRowProps): ReactElement {
  const {colors} = useAppTheme();
  const color = isDestructive ? 'error' : 'text';
  return (
    <PressableView
      aria-label={description ? `${label}: ${description}` : label}

      style={styles.row}
      {...pressableProps}>
      <View style={[styles.iconTile, {backgroundColor: colors.raised}]}>
        <Icon name={icon} color={color} />
      </View>
      <View style={styles.texts}>
        <AppText variant="row" color={color}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        ) : null}
      </View>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingVertical: 6,
  },
  iconTile: {
    width: TOUCH_TARGET_PT,
    height: TOUCH_TARGET_PT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  texts: {flex: 1, gap: 2},
});
