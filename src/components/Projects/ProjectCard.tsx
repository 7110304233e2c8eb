import {formatDistanceToNowStrict} from 'date-fns/formatDistanceToNowStrict';
import {useCallback, type ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {PressableView} from '@/components/ui/PressableView';
import {useServices} from '@/hooks/useAppContext';
import {useAppTheme} from '@/hooks/useAppTheme';
import {useAsyncValue} from '@/hooks/useAsyncValue';
import type {ProjectSummary} from '@/services/ProjectStore';
import {RADIUS, SPACING} from '@/theme/metrics';
import {formatDuration} from '@/utils/format';

const MINUTE_MS = 60_000;

function formatLastEdit(updatedAt: string): string {
  return Date.now() - Date.parse(updatedAt) < MINUTE_MS
    ? 'Just now'
    : formatDistanceToNowStrict(updatedAt, {addSuffix: true});
}

interface ProjectCardProps {
  summary: ProjectSummary;
  onOpen: () => void;
}

export function ProjectCard({summary, onOpen}: ProjectCardProps): ReactElement {
  const {colors} = useAppTheme();
  const {thumbnails} = useServices();
  const {id, name, aspect, durationMs, updatedAt} = summary;
  const posterUri = useAsyncValue(
    useCallback(
      () => thumbnails.getPosterUri({id, updatedAt}),
      [thumbnails, id, updatedAt],
    ),
  ).value;
  return (
    <PressableView
      onPress={onOpen}
      style={[
        styles.card,
        {backgroundColor: colors.surface, borderColor: colors.border},
      ]}>
      <View style={[styles.poster, {backgroundColor: colors.raised}]}>
        {posterUri ? (
          <Image
            aria-hidden
            source={{uri: posterUri}}
            style={StyleSheet.absoluteFill}
          />
        ) : null}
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
      <View style={styles.texts}>
        <AppText variant="row" numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="caption" color="muted" numberOfLines={1}>
          {formatLastEdit(updatedAt)}
        </AppText>
      </View>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  card: {
    margin: SPACING.md / 2,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  poster: {
    aspectRatio: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  badge: {
    margin: SPACING.sm,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
  },
  texts: {gap: 2, padding: SPACING.md},
});
