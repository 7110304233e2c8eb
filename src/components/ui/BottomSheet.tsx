import {useEffect, type ReactElement, type ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {useAppTheme} from '@/hooks/useAppTheme';
import {useIsLandscape} from '@/hooks/useIsLandscape';
import {PANEL_MS, RADIUS, SPACING, SPRING} from '@/theme/metrics';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

const DISMISS_DISTANCE_PT = 100;
const DISMISS_VELOCITY_PT_PER_S = 800;

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  /** False while the sheet shows work that only its own button may stop. */
  isDismissible?: boolean;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every sheet. It fills a transparent modal route. */
export function BottomSheet({
  title,
  onClose,
  isDismissible = true,
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const screenHeight = useSafeAreaFrame().height;
  const bottomPadding = Math.max(
    insets.bottom,
    useIsLandscape() ? SPACING.md : SPACING.xxl,
  );
  const offsetY = useSharedValue(screenHeight);

  useEffect(() => offsetY.set(withTiming(0, {duration: PANEL_MS})), [offsetY]);

  const dragGesture = usePanGesture({
    enabled: isDismissible,
    onUpdate: event => offsetY.set(Math.max(0, event.translationY)),
    onDeactivate: event => {
      if (
        event.translationY > DISMISS_DISTANCE_PT ||
        event.velocityY > DISMISS_VELOCITY_PT_PER_S
      ) {
        scheduleOnRN(onClose);
      } else {
        offsetY.set(withSpring(0, SPRING));
      }
    },
  });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offsetY.get()}],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, {paddingTop: insets.top + SPACING.sm}]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={!isDismissible}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, {backgroundColor: colors.scrim}]}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[
          styles.sheet,
          {
            backgroundColor: colors.sheet,
            borderColor: colors.border,
            paddingBottom: bottomPadding,
          },
          slideStyle,
        ]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.inset}>
            <View style={[styles.handle, {backgroundColor: colors.track}]} />
            <View style={styles.titleRow}>
              <AppText
                role="heading"
                variant="sheetTitle"
                numberOfLines={1}
                style={styles.title}>
                {title}
              </AppText>
              {isDismissible && (
                <IconButton
                  icon="x"
                  label="Close"
                  onPress={onClose}
                  style={styles.closeButton}
                />
              )}
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          bounces={false}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.inset, styles.content]}>
          {children}
        </ScrollView>
        {footer ? (
          <View style={[styles.inset, styles.footer]}>{footer}</View>
        ) : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
  sheet: {
    width: '100%',
    maxWidth: 680,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  inset: {paddingHorizontal: SPACING.xxl},
  handle: {
    width: 48,
    height: 5,
    alignSelf: 'center',
    marginTop: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  titleRow: {minHeight: 52, flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1},
  closeButton: {marginRight: -SPACING.md},
  content: {gap: SPACING.xl, paddingVertical: SPACING.sm},
  footer: {gap: SPACING.sm, paddingTop: SPACING.md},
});
