import {memo, useEffect, useState, type ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {getContentOriginFrame} from '@/engine/edits/clipSpan';
import type {Asset, Clip} from '@/engine/film/model';
import {findClip} from '@/engine/film/queries';
import {getEndFrame, msToFrames} from '@/engine/film/time';
import {useTimelineValues} from '@/hooks/editor/timeline/timelineValues';
import {getDraftKey} from '@/hooks/editor/timeline/useDraftSpans';
import type {FrameWindow} from '@/hooks/editor/timeline/useVisibleWindow';
import {useDocument} from '@/hooks/editor/useEditorSession';
import {useServices} from '@/hooks/useAppContext';
import {listIntervalIndexes} from './intervals';
import {SpanView} from './SpanView';

const MIN_TILE_WIDTH_PT = 32;
/** A dragged clip updates its tiles each time that it has moved by this much. */
const DRAG_STEP_PT = 200;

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
  const {pointsPerFrame, draftSpans} = useTimelineValues();
  const fps = useDocument(state => state.project.fps);
  const originFrame = getContentOriginFrame(clip, fps);
  const dragStepFrames = DRAG_STEP_PT / frameWindow.pointsPerFrame;
  const dragStepCount = useDocument(({draft}) => {
    const dragged = (isSelected && draft && findClip(draft, clip.id)) || clip;
    // Adding 0 converts -0 to 0.
    return (
      Math.round(
        (getContentOriginFrame(dragged, fps) - originFrame) / dragStepFrames,
      ) + 0
    );
  });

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
  // A selected clip also has tiles for the footage that a trim can reveal.
  const [minFrame, maxFrame] = isSelected
    ? [0, msToFrames(asset.durationMs ?? Infinity, fps) / clip.speed]
    : [clip.startFrame - originFrame, getEndFrame(clip) - originFrame];
  const windowOffset = originFrame + dragStepCount * dragStepFrames;
  const tileIndexes = listIntervalIndexes(
    {
      startFrame: Math.max(minFrame, frameWindow.startFrame - windowOffset),
      endFrame: Math.min(maxFrame, frameWindow.endFrame - windowOffset),
    },
    tileFrames,
  );

  const clipKey = getDraftKey('clip', clip.id);
  const originKey = getDraftKey('contentOrigin', clip.id);
  const {startFrame} = clip;
  const originStyle = useAnimatedStyle(() => {
    const spans = draftSpans.get();
    const viewFrame = Math.max(
      spans[clipKey]?.startFrame ?? startFrame,
      frameWindow.startFrame,
    );
    const shownOrigin = spans[originKey]?.startFrame ?? originFrame;
    return {left: (shownOrigin - viewFrame) * pointsPerFrame.get()};
  });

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
