import {useFocusEffect} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useCallback, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView, useSafeAreaFrame} from 'react-native-safe-area-context';
import {ProjectCard} from '@/components/Projects/ProjectCard';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {StatusView} from '@/components/ui/StatusView';
import {useProjects} from '@/hooks/useAppContext';
import type {ScreenProps} from '@/navigation/routes';
import {SPACING} from '@/theme/metrics';
import {formatCount} from '@/utils/format';

const MIN_CARD_WIDTH_PT = 190;

export function ProjectsScreen({
  navigation,
}: ScreenProps<'Projects'>): ReactElement {
  const summaries = useProjects(state => state.summaries);
  const isLoaded = useProjects(state => state.isLoaded);
  const refreshProjects = useProjects(state => state.refreshProjects);
  const columnCount = Math.max(
    2,
    Math.floor(useSafeAreaFrame().width / MIN_CARD_WIDTH_PT),
  );
  const isEmpty = isLoaded && summaries.length === 0;

  useFocusEffect(
    useCallback(() => {
      refreshProjects();
    }, [refreshProjects]),
  );

  const handleNew = (): void => navigation.navigate('NewProject');

  return (
    <SafeAreaView style={styles.fill}>
      <View style={styles.header}>
        <View style={styles.fill}>
          <AppText role="heading" variant="screenTitle">
            Kinoply
          </AppText>
          <AppText variant="subtitle" color="muted">
            {formatCount(summaries.length, 'film')}
          </AppText>
        </View>
        {summaries.length > 0 && (
          <Button isCompact icon="plus" label="New film" onPress={handleNew} />
        )}
      </View>
      {isEmpty ? (
        <StatusView
          icon="film"
          title="No films yet"
          detail="Layer clips, titles and motion into your first one.">
          <Button icon="plus" label="New film" onPress={handleNew} />
        </StatusView>
      ) : (
        <FlashList
          key={columnCount}
          data={summaries}
          numColumns={columnCount}
          keyExtractor={summary => summary.id}
          contentContainerStyle={styles.list}
          renderItem={({item}) => (
            <ProjectCard
              summary={item}
              onOpen={() => navigation.navigate('Editor', {projectId: item.id})}
            />
          )}
        />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  list: {
    paddingHorizontal: SPACING.lg - SPACING.md / 2,
    paddingBottom: SPACING.lg,
  },
});
