import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useAppTheme} from '@/hooks/useAppTheme';
import type {PanelId} from '@/store/editorStore';
import {PANEL_MS} from '@/theme/metrics';
import {PANELS} from './panelRegistry';

/** On a short screen the slot shrinks to about 200 pt, so that the canvas keeps a third of the height. */
const PREFERRED_HEIGHT_PT = 264;

export function PanelSlot({panelId}: {panelId: PanelId}): ReactElement {
  const {colors} = useAppTheme();
  const Panel = PANELS[panelId];
  return (
    <View
      testID="panel"
      role="tabpanel"
      style={[styles.slot, {borderColor: colors.border}]}>
      <Animated.View
        key={panelId}
        entering={FadeIn.duration(PANEL_MS)}
        style={StyleSheet.absoluteFill}>
        {Panel && <Panel />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    height: PREFERRED_HEIGHT_PT,
    flexGrow: 1,
    flexShrink: 1,
    borderTopWidth: 1,
    overflow: 'hidden',
  },
});
