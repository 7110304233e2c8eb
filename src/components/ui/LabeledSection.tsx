import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {SPACING} from '@/theme/metrics';
import {AppText} from './AppText';

interface LabeledSectionProps {
  label: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function LabeledSection({
  label,
  children,
  style,
}: LabeledSectionProps): ReactElement {
  return (
    <View style={[styles.section, style]}>
      <AppText variant="panelLabel" color="muted">
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({section: {gap: SPACING.sm}});
