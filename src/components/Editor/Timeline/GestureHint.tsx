import {useIsFocused} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useStore} from 'zustand';
import {AppText} from '@/components/ui/AppText';
import {RULER_HEIGHT_PT} from '@/hooks/editor/timeline/timelineMetrics';
import {useEditor} from '@/hooks/editor/useEditorSession';
import {useGestureHints} from '@/hooks/editor/useGestureHints';
import {useAppContext} from '@/hooks/useAppContext';
import {useAppTheme} from '@/hooks/useAppTheme';
import {HINT_TEXTS, type HintId} from '@/store/hintStore';
import {FADE_MS, RADIUS, SPACING} from '@/theme/metrics';

const DISPLAY_MS = 4000;
/** A hint that is interrupted sooner was not read, and shows again. */
const MIN_READING_MS = 1000;

function HintPill({hintId}: {hintId: HintId}): ReactElement {
  const {colors} = useAppTheme();
  const {markHintRead} = useAppContext().hintStore.getState();

  useEffect(() => {
    const shownAtMs = Date.now();
    const timer = setTimeout(() => markHintRead(hintId), DISPLAY_MS);
    return () => {
      clearTimeout(timer);
      if (Date.now() - shownAtMs >= MIN_READING_MS) {
        markHintRead(hintId);
      }
    };
  }, [hintId, markHintRead]);

  return (
    <Animated.View entering={FadeIn.duration(FADE_MS)} style={styles.line}>
      <View testID="hint" style={[styles.pill, {backgroundColor: colors.text}]}>
        <AppText variant="caption" color="background" numberOfLines={1}>
          {HINT_TEXTS[hintId]}
        </AppText>
      </View>
    </Animated.View>
  );
}

/** Lies over the ruler, so it moves no control, and lets touches through. It waits for any other message. */
export function GestureHint(): ReactElement | null {
  const hintId = useStore(useAppContext().hintStore, state => state.shownHint);
  const isFocused = useIsFocused();
  const isEditorBusy = useEditor(state =>
    Boolean(
      state.notice ||
      state.textEntry ||
      state.importStatus ||
      state.isFullScreen,
    ),
  );
  useGestureHints();

  return hintId && isFocused && !isEditorBusy ? (
    <HintPill key={hintId} hintId={hintId} />
  ) : null;
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: RULER_HEIGHT_PT,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  pill: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
});
