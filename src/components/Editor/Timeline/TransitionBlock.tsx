import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '@/components/ui/Icon';
import {getTransitionPreset} from '@/data/transitions';
import type {Transition} from '@/engine/film/model';
import {framesToMs} from '@/engine/film/time';
import type {FrameSpan} from '@/hooks/editor/timeline/timelineValues';
import {getDraftKey} from '@/hooks/editor/timeline/useDraftSpans';
import {useDocument, useEditorSession} from '@/hooks/editor/useEditorSession';
import {useAppTheme} from '@/hooks/useAppTheme';
import {RADIUS} from '@/theme/metrics';
import {formatTimecode} from '@/utils/format';
import {getButtonRoleProps} from './buttonRole';
import {SelectionFrame} from './SelectionFrame';
import {SpanView} from './SpanView';

interface TransitionBlockProps {
  transition: Transition;
  span: FrameSpan;
  bounds: FrameSpan;
  isSelected: boolean;
  isLocked: boolean;
}

export function TransitionBlock({
  transition: {id, presetId},
  span,
  bounds,
  isSelected,
  isLocked,
}: TransitionBlockProps): ReactElement {
  const {colors} = useAppTheme();
  const {editorStore, player} = useEditorSession();
  const {setSelection, setActivePanel} = editorStore.getState();
  const time = useDocument(state =>
    formatTimecode(framesToMs(span.startFrame, state.project.fps)),
  );
  const spanProps = {span, bounds, draftKey: getDraftKey('transition', id)};

  function openDurationSlider(): void {
    player.seekToFrame(span.startFrame);
    setActivePanel('transitions');
  }

  return (
    <>
      <SpanView
        testID="transition"
        {...getButtonRoleProps(
          `${getTransitionPreset(presetId).name} transition at ${time}`,
          () => setSelection({type: 'transition', id}),
        )}
        {...spanProps}
        style={styles.span}>
        <View
          style={[
            styles.block,
            {backgroundColor: colors.raised, borderColor: colors.track},
          ]}>
          <Icon
            name="transition"
            size={14}
            color={isSelected ? 'accent' : 'text'}
          />
        </View>
      </SpanView>
      {isSelected && (
        <SpanView {...spanProps} style={styles.selection}>
          <SelectionFrame
            isLocked={isLocked}
            actionLabel="Resize"
            hint="Opens the duration slider"
            onActivateEdge={openDurationSlider}
          />
        </SpanView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  span: {overflow: 'hidden'},
  block: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: 1,
    borderWidth: 1,
    borderRadius: RADIUS.clip,
  },
  selection: {zIndex: 2, pointerEvents: 'box-none'},
});
