import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Icon} from '@/components/ui/Icon';
import {PressableView} from '@/components/ui/PressableView';
import {useAppTheme} from '@/hooks/useAppTheme';
import {SPACING} from '@/theme/metrics';

interface LicenseRowProps {
  name: string;
  license: string;
  text: string;
}

export function LicenseRow({
  name,
  license,
  text,
}: LicenseRowProps): ReactElement {
  const {colors} = useAppTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={[styles.container, {borderColor: colors.border}]}>
      <PressableView
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}>
        <AppText variant="subtitle" style={styles.name}>
          {name}
        </AppText>
        <AppText variant="caption" color="muted">
          {license}
        </AppText>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={16}
          color="muted"
        />
      </PressableView>
      {isExpanded && (
        <AppText variant="caption" color="muted" style={styles.text}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {borderBottomWidth: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  name: {flex: 1},
  text: {paddingBottom: SPACING.lg, lineHeight: 18},
});
