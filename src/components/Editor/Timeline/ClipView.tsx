import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {describeClip} from '@/components/Editor/clipLabels';
import type {Clip} from '@/engine/film/model';
import {findById} from '@/engine/film/queries';
import {framesToMs} from '@/engine/film/time';
import {MIN_CLIP_WIDTH_PT} from '@/hooks/editor/timeline/timelineMetrics';
import {getClipSpan, getDraftKey} from '@/hooks/editor/timeline/useDraftSpans';
import {useLiftStyle} from '@/hooks/editor/timeline/useLiftStyle';
import type {FrameWindow} from '@/hooks/editor/timeline/useVisibleWindow';
import {useDocument, useEditor} from '@/hooks/editor/useEditorSession';
import {useAppTheme} from '@/hooks/useAppTheme';
import {getLaneColor} from '@/theme/colors';
import {RADIUS} from '@/theme/metrics';
import {formatTimecode} from '@/utils/format';
import {getButtonRoleProps} from './buttonRole';
import {ClipLabel} from './ClipLabel';
import {Filmstrip} from './Filmstrip';
import {SpanView} from './SpanView';
import {Waveform} from './Waveform';

const MIN_LABELED_WIDTH_PT = 24;

interface ClipViewProps {
  clip: Clip;
  isSelected: boolean;
  frameWindow: FrameWindow;
}

export const ClipView = memo(function ClipBlock(
  props: ClipViewProps,
): ReactElement {
  const {clip, frameWindow} = props;
  const {colors, scheme} = useAppTheme();
  const assets = useDocument(state => state.project.assets);
  const fps = useDocument(state => state.project.fps);
  const selectClip = useEditor(state => state.selectClip);
  const liftStyle = useLiftStyle('clip', clip.id);
  const asset =
    clip.kind === 'media' || clip.kind === 'sound'
      ? findById(assets, clip.assetId)
      : undefined;
  const Content = clip.kind === 'sound' ? Waveform : Filmstrip;
  const name = describeClip(clip, assets);
  const hasLabel =
    props.isSelected ||
    clip.frameCount * frameWindow.pointsPerFrame >= MIN_LABELED_WIDTH_PT;
  const span = getClipSpan(clip);
  const [start, end] = [span.startFrame, span.endFrame].map(frame =>
    formatTimecode(framesToMs(frame, fps)),
  );

  return (
    <SpanView
      testID="clip"
      {...getButtonRoleProps(`${name}, ${start} to ${end}`, () =>
        selectClip(clip.id),
      )}
      accessibilityState={{selected: props.isSelected}}
      span={span}
      draftKey={getDraftKey('clip', clip.id)}
      bounds={frameWindow}
      style={[
        styles.clip,
        {
          backgroundColor: getLaneColor(clip.kind, scheme),
          borderColor: colors.surface,
        },
        liftStyle,
      ]}>
      {asset && <Content {...props} asset={asset} />}
      {hasLabel && (
        <ClipLabel {...props} name={name} isOnPicture={asset !== undefined} />
      )}
    </SpanView>
  );
});

const styles = StyleSheet.create({
  clip: {
    minWidth: MIN_CLIP_WIDTH_PT,
    borderRightWidth: 1,
    borderRadius: RADIUS.clip,
    overflow: 'hidden',
  },
});
