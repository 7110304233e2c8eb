import {formatDistanceToNowStrict} from 'date-fns/formatDistanceToNowStrict';
import {useCallback, type ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Icon} from '@/components/ui/Icon';
import {IconButton} from '@/components/ui/IconButton';
import {PressableView} from '@/components/ui/PressableView';
import {useServices} from '@/hooks/useAppContext';
import {useAppTheme} from '@/hooks/useAppTheme';
import {useAsyncValue} from '@/hooks/useAsyncValue';
import {useIsLandscape} from '@/hooks/useIsLandscape';
import type {ProjectSummary} from '@/services/ProjectStore';
import {RADIUS, SPACING} from '@/theme/metrics';
import {formatDuration} from '@/utils/format';

const MINUTE_MS = 60_000;

function formatLastEdit(updatedAt: string): string {
  return Date.now() - Date.parse(updatedAt) < MINUTE_MS
    ? 'Just now'
    : formatDistanceToNowStrict(updatedAt, {addSuffix: true});
}

function Poster({
  id,
  aspect,
  durationMs,
  updatedAt,
}: ProjectSummary): ReactElement {
  const {colors} = useAppTheme();
  const {thumbnails} = useServices();
  const uri = useAsyncValue(
    useCallback(
      signal => thumbnails.getPosterUri({id, updatedAt}, signal),
      [thumbnails, id, updatedAt],
    ),
  ).value;
  return (
    <>
      {uri ? (
        <Image
          aria-hidden
          testID="poster"
          source={{uri}}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      <View style={styles.badges}>
        {[aspect, formatDuration(durationMs)].map((badge, index) => (
          <View
            key={index}
            style={[styles.badge, {backgroundColor: colors.badge}]}>
            <AppText variant="caption" color="onBadge">
              {badge}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

interface ProjectCardProps {
  name: string;
  /** Undefined for a film that cannot be read. */
  summary: ProjectSummary | undefined;
  onOpen: () => void;
  onShowOptions: () => void;
}

export function ProjectCard({
  name,
  summary,
  onOpen,
  onShowOptions,
}: ProjectCardProps): ReactElement {
  const {colors} = useAppTheme();
  const aspectRatio = useIsLandscape() ? 1 : 4 / 5;
  return (
    <View
      style={[
        styles.card,
        {backgroundColor: colors.surface, borderColor: colors.border},
      ]}>
      <PressableView
        testID="project-card"
        onPress={onOpen}
        onLongPress={onShowOptions}>
        <View
          style={[
            styles.poster,
            {aspectRatio, backgroundColor: colors.raised},
          ]}>
          {summary ? (
            <Poster {...summary} />
          ) : (
            <Icon name="alert-triangle" size={32} color="muted" />
          )}
        </View>
        <View style={styles.texts}>
          <AppText variant="row" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="muted">
            {summary ? formatLastEdit(summary.updatedAt) : 'Tap for details'}
          </AppText>
        </View>
      </PressableView>
      <IconButton
        icon="more-vertical"
        color="muted"
        label={`Options for ${name}`}
        onPress={onShowOptions}
        style={styles.optionsButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    margin: SPACING.md / 2,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  poster: {alignItems: 'center', justifyContent: 'center'},
  badges: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: SPACING.sm,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  badge: {paddingHorizontal: 6, paddingVertical: 2, borderRadius: 6},
  texts: {gap: 2, padding: SPACING.md, paddingRight: SPACING.xxxl},
  optionsButton: {
    position: 'absolute',
    right: 0,
    bottom: SPACING.sm,
    paddingLeft: SPACING.sm,
  },
});
