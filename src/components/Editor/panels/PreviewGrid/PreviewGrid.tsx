import {FlashList, type ViewToken} from '@shopify/flash-list';
import {useCallback, useState, type ReactElement} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import type {Aspect} from '@/engine/film/constants';
import {getFrameSize} from '@/engine/film/frameSize';
import {useTileScheduler} from '@/hooks/editor/useTileScheduler';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {SPACING} from '@/theme/metrics';
import {LivePreview, type CreatePreview} from './LivePreview';
import {PreviewTile, TILE_PADDING_PT} from './PreviewTile';

const INSET_PT = SPACING.lg - TILE_PADDING_PT;
const MAX_PIXELS_PER_POINT = 2;
const VIEWABILITY_CONFIG = {itemVisiblePercentThreshold: 1, minimumViewTime: 0};

interface GridEntry {
  id: string;
  name: string;
}

interface PreviewGridProps<Entry> {
  /** Give the grid a new `key` with a new list, so that it starts at the selected entry or the top. */
  entries: readonly Entry[];
  /** A new function restarts every preview. */
  createPreview: CreatePreview<Entry>;
  /** The aspect of the preview films. */
  aspect?: Aspect;
  minTileWidthPt?: number;
  selectedId?: string | null;
  onSelect: (entry: Entry) => void;
}

/** A grid of catalogue entries. Each visible tile loops a small film through the real renderer. */
export function PreviewGrid<Entry extends GridEntry>({
  entries,
  createPreview,
  aspect = '16:9',
  minTileWidthPt = 108,
  selectedId,
  onSelect,
}: PreviewGridProps<Entry>): ReactElement {
  const scheduler = useTileScheduler();
  const [{width}, handleLayout] = useLayoutSize();
  const [visibleIndexes, setVisibleIndexes] = useState<(number | null)[]>([]);
  const [initialIndex] = useState(() =>
    entries.findIndex(entry => entry.id === selectedId),
  );
  const handleViewableItemsChanged = useCallback(
    ({viewableItems}: {viewableItems: ViewToken<Entry>[]}) =>
      setVisibleIndexes(viewableItems.map(token => token.index)),
    [],
  );

  const rowWidth = width - 2 * INSET_PT;
  const columnCount = Math.max(1, Math.floor(rowWidth / minTileWidthPt));
  const frameSize = getFrameSize(aspect);
  const pictureWidth = rowWidth / columnCount - 2 * TILE_PADDING_PT;
  const pictureHeight = Math.round(
    (pictureWidth * frameSize.height) / frameSize.width,
  );
  const shortSide = Math.round(
    Math.min(pictureWidth, pictureHeight) *
      Math.min(PixelRatio.get(), MAX_PIXELS_PER_POINT),
  );

  return (
    <View testID="preview-grid" onLayout={handleLayout} style={styles.grid}>
      {width > 0 && (
        <FlashList
          data={entries}
          numColumns={columnCount}
          initialScrollIndex={
            initialIndex >= columnCount ? initialIndex : undefined
          }
          keyExtractor={entry => entry.id}
          drawDistance={pictureHeight}
          viewabilityConfig={VIEWABILITY_CONFIG}
          onViewableItemsChanged={handleViewableItemsChanged}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.content}
          renderItem={({item, index}) => (
            <PreviewTile
              name={item.name}
              pictureHeight={pictureHeight}
              isSelected={item.id === selectedId}
              onPress={() => onSelect(item)}>
              <LivePreview
                entry={item}
                createPreview={createPreview}
                scheduler={scheduler}
                shortSide={shortSide}
                isVisible={visibleIndexes.includes(index)}
              />
            </PreviewTile>
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flex: 1},
  content: {paddingHorizontal: INSET_PT, paddingBottom: SPACING.xs},
});
