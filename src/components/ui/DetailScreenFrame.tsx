import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {SPACING} from '@/theme/metrics';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface DetailScreenFrameProps {
  title: string;
  onBack: () => void;
  children: ReactNode;
}

/** A pushed screen: a back button and a title over one scrolling column. */
export function DetailScreenFrame({
  title,
  onBack,
  children,
}: DetailScreenFrameProps): ReactElement {
  return (
    <SafeAreaView style={styles.fill}>
      <View style={[styles.column, styles.header]}>
        <IconButton
          isRaised
          icon="chevron-left"
          label="Back"
          onPress={onBack}
        />
        <AppText
          role="heading"
          variant="screenTitle"
          numberOfLines={1}
          style={styles.fill}>
          {title}
        </AppText>
      </View>
      <ScrollView contentContainerStyle={[styles.column, styles.content]}>
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  column: {
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    padding: SPACING.lg,
  },
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  content: {gap: SPACING.xxxl},
});
