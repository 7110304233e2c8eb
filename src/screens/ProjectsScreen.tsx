import {useFocusEffect} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useCallback, useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView, useSafeAreaFrame} from 'react-native-safe-area-context';
import {ProjectCard} from '@/components/Projects/ProjectCard';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {IconButton} from '@/components/ui/IconButton';
import {InlineError} from '@/components/ui/InlineMessage';
import {StatusView} from '@/components/ui/StatusView';
import {useAction} from '@/hooks/useAction';
import {useProjects, useServices} from '@/hooks/useAppContext';
import {useIsLandscape} from '@/hooks/useIsLandscape';
import type {ScreenProps} from '@/navigation/routes';
import {SPACING} from '@/theme/metrics';
import {formatCount} from '@/utils/format';

const MIN_CARD_WIDTH_PT = 190;

export function ProjectsScreen({
  navigation,
}: ScreenProps<'Projects'>): ReactElement {
  const {pickers} = useServices().ports;
  const summaries = useProjects(state => state.summaries);
  const unreadableIds = useProjects(state => state.unreadableIds);
  const isLoaded = useProjects(state => state.isLoaded);
  const listError = useProjects(state => state.listError);
  const refreshProjects = useProjects(state => state.refreshProjects);
  const {error: pickError, runAction} = useAction();
  const isLandscape = useIsLandscape();
  const columnCount = Math.max(
    2,
    Math.floor(useSafeAreaFrame().width / MIN_CARD_WIDTH_PT),
  );
  const cards = useMemo(
    () => [
      ...summaries.map(summary => ({
        projectId: summary.id,
        name: summary.name,
        summary,
      })),
      ...unreadableIds.map(projectId => ({
        projectId,
        name: 'Damaged film',
        summary: undefined,
      })),
    ],
    [summaries, unreadableIds],
  );
  const hasFilms = cards.length > 0;

  useFocusEffect(
    useCallback(() => {
      refreshProjects();
    }, [refreshProjects]),
  );

  function handleOpenPackage(): void {
    runAction("The file couldn't be picked.", async () => {
      const [file] = await pickers.pickFromFiles('package', {
        allowsMultiple: false,
      });
      if (file) {
        navigation.navigate('OpenPackage', {file});
      }
    });
  }

  const newFilmButton = (
    <Button
      isCompact={isLandscape && hasFilms}
      icon="plus"
      label="New film"
      onPress={() => navigation.navigate('NewProject')}
    />
  );

  return (
    <SafeAreaView style={styles.fill}>
      <View style={styles.header}>
        <View style={styles.fill}>
          <AppText role="heading" variant="screenTitle">
            Kinoply
          </AppText>
          <AppText variant="subtitle" color="muted">
            {formatCount(cards.length, 'film')}
          </AppText>
        </View>
        {hasFilms && isLandscape && newFilmButton}
        <IconButton
          isRaised
          icon="folder"
          label="Open a project file"
          onPress={handleOpenPackage}
        />
        <IconButton
          isRaised
          icon="settings"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <View style={styles.error}>
        <InlineError error={listError ?? pickError} />
      </View>
      {isLoaded && !hasFilms ? (
        <StatusView
          icon="film"
          title="No films yet"
          detail="Layer clips, titles and motion into one.">
          {newFilmButton}
        </StatusView>
      ) : (
        <FlashList
          key={columnCount}
          data={cards}
          numColumns={columnCount}
          keyExtractor={card => card.projectId}
          maintainVisibleContentPosition={{disabled: true}}
          contentContainerStyle={styles.list}
          renderItem={({item: {projectId, name, summary}}) => (
            <ProjectCard
              name={name}
              summary={summary}
              onOpen={() => navigation.navigate('Editor', {projectId})}
              onShowOptions={() =>
                navigation.navigate('ProjectOptions', {
                  projectId,
                  name,
                  isDamaged: !summary,
                })
              }
            />
          )}
        />
      )}
      {hasFilms && !isLandscape && (
        <View style={styles.footer}>{newFilmButton}</View>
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
  error: {paddingHorizontal: SPACING.lg},
  list: {
    paddingHorizontal: SPACING.lg - SPACING.md / 2,
    paddingBottom: SPACING.lg,
  },
  footer: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
  },
});
