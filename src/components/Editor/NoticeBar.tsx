import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Icon} from '@/components/ui/Icon';
import {IconButton} from '@/components/ui/IconButton';
import {useEditor} from '@/hooks/editor/useEditorSession';
import {useAppTheme} from '@/hooks/useAppTheme';
import {FADE_MS, RADIUS, SPACING} from '@/theme/metrics';

const AUTO_DISMISS_MS = 5000;

interface NoticeBarProps {
  /** Covers the folded lane instead of taking room, so that an open panel does not move under the finger. */
  isFloating: boolean;
}

/** Shows the editor's notice below the timeline. One with a detail or an action stays until dismissed. */
export function NoticeBar({isFloating}: NoticeBarProps): ReactElement | null {
  const {colors} = useAppTheme();
  const notice = useEditor(state => state.notice);
  const setNotice = useEditor(state => state.setNotice);

  useEffect(() => {
    if (!notice) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(notice.message);
    if (!notice.detail && !notice.action) {
      const timer = setTimeout(() => setNotice(null), AUTO_DISMISS_MS);
      return () => clearTimeout(timer);
    }
  }, [notice, setNotice]);

  if (!notice) {
    return null;
  }
  const {tone, message, detail, action} = notice;

  function handleAction(): void {
    setNotice(null);
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeIn.duration(FADE_MS)}
      style={[
        styles.bar,
        isFloating && styles.floating,
        {backgroundColor: colors.raised, borderColor: colors.track},
      ]}>
      <Icon
        name={tone === 'error' ? 'alert-circle' : 'info'}
        size={18}
        color={tone === 'error' ? 'error' : 'muted'}
      />
      <View role="alert" style={styles.texts}>
        <AppText variant="chip">{message}</AppText>
        {detail ? (
          <AppText variant="caption" color="muted" numberOfLines={6}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {action && (
        <Button isCompact label={action.label} onPress={handleAction} />
      )}
      <IconButton
        icon="x"
        label="Dismiss"
        color="muted"
        onPress={() => setNotice(null)}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    margin: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  floating: {position: 'absolute', left: 0, right: 0, bottom: 0},
  texts: {flex: 1, gap: 2, padding: SPACING.sm},
});
