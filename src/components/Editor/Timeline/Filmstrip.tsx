import {memo, useEffect, useState, type ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import type {Asset, Clip} from '@/engine/film/model';
import {useContentWindow} from '@/hooks/editor/timeline/useContentWindow';
import type {FrameWindow} from '@/hooks/editor/timeline/useVisibleWindow';
import {useDocument} from '@/hooks/editor/useEditorSession';
import {useServices} from '@/hooks/useAppContext';
import {listIntervalIndexes} from './intervals';
import {SpanView} from './SpanView';

const MIN_TILE_WIDTH_PT = 32;

interface TileProps {
  asset: Asset;
  timeMs: number;
  /** Counted from the content's origin. */
  startFrame: number;
  endFrame: number;
}

const Tile = memo(function TileView({
  asset,
  timeMs,
  ...span
}: TileProps): ReactElement {
  const {filmstrips} = useServices();
  const [uri, setUri] = useState(() =>
    filmstrips.findPlaceholderUri(asset, timeMs),
  );
  useEffect(
    () => filmstrips.requestTile(asset, timeMs, setUri),
    [filmstrips, asset, timeMs],
  );
  return (
    <SpanView span={span}>
      {uri && <Image source={{uri}} fadeDuration={0} style={styles.picture} />}
    </SpanView>
  );
});

interface FilmstripProps {
  clip: Clip;
  asset: Asset;
  isSelected: boolean;
  frameWindow: FrameWindow;
}

/** Tiles last a power of two of seconds of the source, so a trim, a move or a zoom reuses their pictures. */
export function Filmstrip({
  clip,
  asset,
  isSelected,
  frameWindow,
}: FilmstripProps): ReactElement {
  const fps = useDocument(state => state.project.fps);
  const {span, originStyle} = useContentWindow(
    clip,
    asset,
    isSelected,
    frameWindow,
  );
  const framesPerSourceSecond = fps / clip.speed;
  const tileSeconds =
    2 **
    Math.ceil(
      Math.log2(
        MIN_TILE_WIDTH_PT /
          (framesPerSourceSecond * frameWindow.pointsPerFrame),
      ),
    );
  const tileFrames = tileSeconds * framesPerSourceSecond;
  const tileIndexes = listIntervalIndexes(span, tileFrames);

  return (
    <Animated.View aria-hidden style={[styles.strip, originStyle]}>
      {tileIndexes.map(index => (
        <Tile
          key={index * tileSeconds}
          asset={asset}
          timeMs={index * tileSeconds * 1000}
          startFrame={index * tileFrames}
          endFrame={(index + 1) * tileFrames}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  strip: {position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none'},
  // The overlap hides the seam between tiles at fractional positions.
  picture: {position: 'absolute', top: 0, bottom: 0, left: 0, right: -1},
});
