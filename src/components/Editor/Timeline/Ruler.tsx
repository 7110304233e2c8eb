import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {framesToMs} from '@/engine/film/time';
import type {FrameWindow} from '@/hooks/editor/timeline/useVisibleWindow';
import {useDocument} from '@/hooks/editor/useEditorSession';
import {useAppTheme} from '@/hooks/useAppTheme';
import {formatDuration} from '@/utils/format';
import {listIntervalIndexes} from './intervals';
import {SpanView} from './SpanView';

const MIN_LABEL_SPACING_PT = 44;
const LABEL_WIDTH_PT = 60;
const FRAME_STEPS = [1, 2, 3, 5, 6, 10, 12, 15, 30];
const SECOND_STEPS = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 1200];
const MAX_STEP_SECONDS = 1800;

/** The frames between two labels. A step below one second divides it evenly. */
function getStepFrames(pointsPerFrame: number, fps: number): number {
  const steps = [
    ...FRAME_STEPS.filter(frames => fps % frames === 0),
    ...SECOND_STEPS.map(seconds => seconds * fps),
  ];
  return (
    steps.find(frames => frames * pointsPerFrame >= MIN_LABEL_SPACING_PT) ??
    MAX_STEP_SECONDS * fps
  );
}

interface RulerMarkProps {
  frame: number;
  stepFrames: number;
  fps: number;
}

const RulerMark = memo(function RulerMarkView({
  frame,
  stepFrames,
  fps,
}: RulerMarkProps): ReactElement {
  const {colors} = useAppTheme();
  const stepUnits = stepFrames > 2 * fps ? stepFrames / fps : stepFrames;
  const tickCount = [4, 5, 3, 2].find(count => stepUnits % count === 0) ?? 1;
  return (
    <SpanView
      span={{startFrame: frame, endFrame: frame + stepFrames}}
      style={styles.mark}>
      <AppText variant="tab" color="muted" style={styles.label}>
        {frame % fps === 0
          ? formatDuration(framesToMs(frame, fps))
          : `${frame % fps}f`}
      </AppText>
      {Array.from({length: tickCount}, (_, index) => (
        <View
          key={index}
          style={[
            styles.tick,
            index === 0 && styles.majorTick,
            {borderColor: colors.track},
          ]}
        />
      ))}
    </SpanView>
  );
});

export function Ruler({frameWindow}: {frameWindow: FrameWindow}): ReactElement {
  const fps = useDocument(state => state.project.fps);
  const stepFrames = getStepFrames(frameWindow.pointsPerFrame, fps);
  return (
    <>
      {listIntervalIndexes(frameWindow, stepFrames).map(index => (
        <RulerMark
          key={index * stepFrames}
          frame={index * stepFrames}
          stepFrames={stepFrames}
          fps={fps}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  mark: {flexDirection: 'row', alignItems: 'flex-end'},
  label: {
    position: 'absolute',
    top: 5,
    left: -LABEL_WIDTH_PT / 2,
    width: LABEL_WIDTH_PT,
    textAlign: 'center',
  },
  tick: {flex: 1, height: 3, borderLeftWidth: 1},
  majorTick: {height: 7},
});
