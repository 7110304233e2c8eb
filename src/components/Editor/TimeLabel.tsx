import type {ReactElement} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import Animated, {useAnimatedProps} from 'react-native-reanimated';
import {framesToMs, getFilmDurationMs} from '@/engine/film/time';
import {useDocument, useEditorSession} from '@/hooks/editor/useEditorSession';
import {useAppTheme} from '@/hooks/useAppTheme';
import {SPACING} from '@/theme/metrics';
import {MAX_FONT_SCALE, TEXT_STYLES} from '@/theme/typography';
import {formatDuration, formatTimecode} from '@/utils/format';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

/** A read-only input, because its text is a prop that the UI thread can set without a render. */
export function TimeLabel(): ReactElement {
  const {colors} = useAppTheme();
  const {playheadFrame} = useEditorSession();
  const fps = useDocument(state => state.project.fps);
  const duration = useDocument(state =>
    formatDuration(getFilmDurationMs(state.project)),
  );
  const animatedProps = useAnimatedProps<TextInputProps & {text: string}>(
    () => {
      const text = `${formatTimecode(framesToMs(playheadFrame.get(), fps))} / ${duration}`;
      return {text, defaultValue: text};
    },
  );
  return (
    <AnimatedTextInput
      aria-label="Time"
      readOnly
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      animatedProps={animatedProps}
      style={[styles.label, {color: colors.text}]}
    />
  );
}

const styles = StyleSheet.create({
  label: {
    ...TEXT_STYLES.time,
    padding: 0,
    paddingLeft: SPACING.md,
    pointerEvents: 'none',
  },
});
