import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {PressableView} from '@/components/ui/PressableView';
import {useAppTheme} from '@/hooks/useAppTheme';
import {RADIUS, SPACING} from '@/theme/metrics';

export const TILE_PADDING_PT = SPACING.xs;

interface PreviewTileProps {
  name: string;
  pictureHeight: number;
  isSelected: boolean;
  onPress: () => void;
  /** The picture. */
  children: ReactNode;
}

export function PreviewTile({
  name,
  pictureHeight,
  isSelected,
  onPress,
  children,
}: PreviewTileProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <PressableView
      aria-label={name}
      accessibilityState={{selected: isSelected}}
      onPress={onPress}
      style={styles.tile}>
      <View
        style={[
          styles.picture,
          {height: pictureHeight, backgroundColor: colors.raised},
        ]}>
        {children}
        {isSelected && (
          <View
            style={[
              StyleSheet.absoluteFill,
              styles.ring,
              {borderColor: colors.accent},
            ]}
          />
        )}
      </View>
      <AppText
        variant="caption"
        color={isSelected ? 'text' : 'muted'}
        numberOfLines={2}
        style={styles.name}>
        {name}
      </AppText>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  tile: {gap: SPACING.xs, padding: TILE_PADDING_PT},
  picture: {borderRadius: RADIUS.control, overflow: 'hidden'},
  ring: {borderRadius: RADIUS.control, borderWidth: 2},
  name: {textAlign: 'center'},
});
