import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '@/components/ui/Icon';
import {IconButton} from '@/components/ui/IconButton';
import {PressableView} from '@/components/ui/PressableView';
import {
  deleteKeyframe,
  findKeyframe,
  setKeyframe,
} from '@/engine/edits/keyframes';
import {updateClip} from '@/engine/edits/update';
import {getTrack} from '@/engine/film/animation';
import type {KeyframeProperty} from '@/engine/film/constants';
import type {Clip} from '@/engine/film/model';
import {getFilmFrameCount} from '@/engine/film/time';
import {useDocument, useEditorSession} from '@/hooks/editor/useEditorSession';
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
  const filmFrameCount = useDocument(state => getFilmFrameCount(state.project));
  const playheadFrame = useSettledFrame();
  const hasKeyframe = properties.some(property =>
    findKeyframe(clip, property, playheadFrame - clip.startFrame),
  );
  const keyedFrames = properties
    .flatMap(property => getTrack(clip, property))
    .map(keyframe => Math.round(clip.startFrame + keyframe.frame))
    .filter(frame => frame >= 0 && frame <= filmFrameCount);
  const previousFrame = Math.max(
    ...keyedFrames.filter(frame => frame < playheadFrame),
  );
  const nextFrame = Math.min(
    ...keyedFrames.filter(frame => frame > playheadFrame),
  );

  function handleToggle(): void {
    const clipFrame = player.getFrame() - clip.startFrame;
    const toggleKeyframe = hasKeyframe ? deleteKeyframe : setKeyframe;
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
        disabled={!Number.isFinite(previousFrame)}
        onPress={() => player.seekToFrame(previousFrame)}
      />
      <PressableView
        aria-label={hasKeyframe ? 'Delete keyframe' : 'Set keyframe'}
        onPress={handleToggle}
        style={styles.toggle}>
        <Icon
          name="diamond"
          color={keyedFrames.length > 0 ? 'accent' : 'text'}
          isFilled={hasKeyframe}
        />
      </PressableView>
      <IconButton
        icon="chevron-right"
        label="Next keyframe"
        disabled={!Number.isFinite(nextFrame)}
        onPress={() => player.seekToFrame(nextFrame)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'center'},
  toggle: {alignItems: 'center', justifyContent: 'center'},
});
