import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {useStore} from 'zustand';
import type {Asset, Clip} from '@/engine/film/model';
import {msToFrames} from '@/engine/film/time';
import {getLoudness} from '@/engine/sound/analysis';
import {useContentWindow} from '@/hooks/editor/timeline/useContentWindow';
import type {FrameWindow} from '@/hooks/editor/timeline/useVisibleWindow';
import {useDocument, useEditorSession} from '@/hooks/editor/useEditorSession';
import {useAppTheme} from '@/hooks/useAppTheme';
import {listIntervalIndexes} from './intervals';
import {SpanView} from './SpanView';

const BAR_PITCH_PT = 3;
const BEAT_DOT_SIZE_PT = 4;
/** Closer beat marks would merge into a line. */
const MIN_BEAT_SPACING_PT = 7;

interface WaveformProps {
  clip: Clip;
  asset: Asset;
  isSelected: boolean;
  frameWindow: FrameWindow;
}

/** A sound's loudness as bars, with a dot under each beat. */
export function Waveform({
  clip,
  asset,
  isSelected,
  frameWindow,
}: WaveformProps): ReactElement | null {
  const {colors} = useAppTheme();
  const framesPerMs =
    useDocument(state => msToFrames(1, state.project.fps)) / clip.speed;
  const analysis = useStore(useEditorSession().soundAnalysisStore, state =>
    state.analyses.get(asset.hash),
  );
  const {
    span: {startFrame, endFrame},
    originStyle,
  } = useContentWindow(clip, asset, isSelected, frameWindow);
  const barFrames = BAR_PITCH_PT / frameWindow.pointsPerFrame;
  const barIndexes = useMemo(
    () => listIntervalIndexes({startFrame, endFrame}, barFrames),
    [startFrame, endFrame, barFrames],
  );

  // One unit is one bar wide, and the row is two units high.
  const pathData = useMemo(() => {
    const barMs = barFrames / framesPerMs;
    return barIndexes
      .map((barIndex, x) => {
        const halfHeight =
          0.03 +
          (analysis
            ? 0.92 *
              getLoudness(analysis, barIndex * barMs, (barIndex + 1) * barMs)
            : 0);
        return `M${x} ${(1 - halfHeight).toFixed(2)}h.6V${(1 + halfHeight).toFixed(2)}h-.6z`;
      })
      .join('');
  }, [analysis, barIndexes, barFrames, framesPerMs]);

  if (!analysis || barIndexes.length === 0) {
    return null;
  }
  const span = {
    startFrame: barIndexes[0] * barFrames,
    endFrame: (barIndexes[0] + barIndexes.length) * barFrames,
  };
  const beatFractions = analysis.beatTimesMs
    .map(
      timeMs =>
        (timeMs * framesPerMs - span.startFrame) /
        (span.endFrame - span.startFrame),
    )
    .filter(fraction => fraction >= 0 && fraction <= 1);
  const showsBeats =
    beatFractions.length * MIN_BEAT_SPACING_PT <=
    barIndexes.length * BAR_PITCH_PT;

  return (
    <Animated.View aria-hidden style={[styles.strip, originStyle]}>
      <SpanView span={span}>
        <View testID="waveform" style={styles.bars}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${barIndexes.length} 2`}
            preserveAspectRatio="none">
            <Path d={pathData} fill={colors.text} fillOpacity={0.45} />
          </Svg>
        </View>
        {showsBeats &&
          beatFractions.map((fraction, index) => (
            <View
              key={index}
              testID="beat"
              style={[
                styles.beat,
                {left: `${fraction * 100}%`, backgroundColor: colors.text},
              ]}
            />
          ))}
      </SpanView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  strip: {position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none'},
  bars: {position: 'absolute', top: 4, bottom: 9, left: 0, right: 0},
  beat: {
    position: 'absolute',
    bottom: 3,
    width: BEAT_DOT_SIZE_PT,
    height: BEAT_DOT_SIZE_PT,
    marginLeft: -BEAT_DOT_SIZE_PT / 2,
    borderRadius: BEAT_DOT_SIZE_PT / 2,
  },
});
