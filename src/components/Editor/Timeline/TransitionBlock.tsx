import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '@/components/ui/Icon';
import {framesToMs} from '@/engine/film/time';
import type {FrameSpan} from '@/hooks/editor/timeline/timelineValues';
import {getDraftKey} from '@/hooks/editor/timeline/useDraftSpans';
import {useDocument, useEditor} from '@/hooks/editor/useEditorSession';
import {useAppTheme} from '@/hooks/useAppTheme';
import {RADIUS} from '@/theme/metrics';
import {formatTimecode} from '@/utils/format';
import {getButtonRoleProps} from './buttonRole';
import {SpanView} from './SpanView';

interface TransitionBlockProps {
  id: string;
  span: FrameSpan;
  bounds: FrameSpan;
  isSelected: boolean;
}

export function TransitionBlock({
  id,
  span,
  bounds,
  isSelected,
}: TransitionBlockProps): ReactElement {
  const {colors} = useAppTheme();
  const setSelection = useEditor(state => state.setSelection);
  const time = useDocument(state =>
    formatTimecode(framesToMs(span.startFrame, state.project.fps)),
  );
  return (
    <SpanView
      testID="transition"
      {...getButtonRoleProps(`Transition at ${time}`, () =>
        setSelection({type: 'transition', id}),
      )}
      span={span}
      draftKey={getDraftKey('transition', id)}
      bounds={bounds}
      style={styles.span}>
      <View
        style={[
          styles.block,
          isSelected && styles.selected,
          {
            backgroundColor: colors.raised,
            borderColor: isSelected ? colors.accent : colors.track,
          },
        ]}>
        <Icon
          name="transition"
          size={14}
          color={isSelected ? 'accent' : 'text'}
        />
      </View>
    </SpanView>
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
  selected: {borderWidth: 2},
});
