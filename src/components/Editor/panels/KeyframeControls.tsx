import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '@/components/ui/Icon';
import {IconButton} from '@/components/ui/IconButton';
import {PressableView} from '@/components/ui/PressableView';
import {
  deleteKeyframe,
  findKeyframe,
  indexKeyedFrames,
  setKeyframe,
  toClipFrame,
} from '@/engine/edits/keyframes';
import {updateClip} from '@/engine/edits/update';
import {getTrack} from '@/engine/film/animation';
import type {KeyframeProperty} from '@/engine/film/constants';
import type {Clip} from '@/engine/film/model';
import {useEditorSession} from '@/hooks/editor/useEditorSession';
import {useSettledFrame} from '@/hooks/editor/useSettledFrame';

interface KeyframeControlsProps {
  clip: Clip;
  /** Properties that are keyed together, such as both axes of the position. */
  properties: readonly KeyframeProperty[];
}

/** Previous keyframe, set or delete at the playhead, and next keyframe. */
export function KeyframeControls({
  clip,
  properties,
}: KeyframeControlsProps): ReactElement {
  const {documentStore, player} = useEditorSession();
  const settledFrame = useSettledFrame();
  const keyframes = properties.flatMap(property => getTrack(clip, property));
  const keyedFrames = [...indexKeyedFrames(clip, keyframes).keys()].map(frame =>
    Math.round(clip.startFrame + frame),
  );

  // The buttons show the state at the settled frame, and act on the player's exact one.
  const isKeyedAt = (frame: number): boolean =>
    properties.some(property =>
      findKeyframe(clip, property, toClipFrame(clip, frame)),
    );
  const getPreviousFrame = (frame: number): number =>
    Math.max(...keyedFrames.filter(keyed => keyed < frame));
  const getNextFrame = (frame: number): number =>
    Math.min(...keyedFrames.filter(keyed => keyed > frame));
  const hasKeyframe = isKeyedAt(settledFrame);

  function seekToKeyframe(frame: number): void {
    if (Number.isFinite(frame)) {
      player.seekToFrame(frame);
    }
  }

  function handleToggle(): void {
    const toggleKeyframe = isKeyedAt(player.getFrame())
      ? deleteKeyframe
      : setKeyframe;
    const clipFrame = toClipFrame(clip, player.getFrame());
    player.seekToFrame(clip.startFrame + clipFrame);
    documentStore
      .getState()
      .commitEdit(project =>
        updateClip(project, clip.id, current =>
          properties.reduce(
            (edited, property) => toggleKeyframe(edited, property, clipFrame),
            current,
          ),
        ),
      );
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label="Previous keyframe"
        disabled={!Number.isFinite(getPreviousFrame(settledFrame))}
        onPress={() => seekToKeyframe(getPreviousFrame(player.getFrame()))}
      />
      <PressableView
        aria-label={hasKeyframe ? 'Delete keyframe' : 'Set keyframe'}
        onPress={handleToggle}
        style={styles.toggle}>
        <Icon
          name="diamond"
          color={keyframes.length > 0 ? 'accent' : 'text'}
          isFilled={hasKeyframe}
        />
      </PressableView>
      <IconButton
        icon="chevron-right"
        label="Next keyframe"
        disabled={!Number.isFinite(getNextFrame(settledFrame))}
        onPress={() => seekToKeyframe(getNextFrame(player.getFrame()))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'center'},
  toggle: {alignItems: 'center', justifyContent: 'center'},
});
