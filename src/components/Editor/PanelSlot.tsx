import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useEditor} from '@/hooks/editor/useEditorSession';
import {useAppTheme} from '@/hooks/useAppTheme';
import type {PanelId} from '@/store/editorStore';
import {PANEL_MS} from '@/theme/metrics';
import {ACTION_PANELS} from './actionPanels';
import {PANELS} from './panelRegistry';
import {PanelTitleBar} from './panels/PanelTitleBar';

/** On a short screen the slot shrinks, so that the canvas keeps a third of the height. */
const PREFERRED_HEIGHT_PT = 264;

export function PanelSlot({panelId}: {panelId: PanelId}): ReactElement {
  const {colors} = useAppTheme();
  const setActivePanel = useEditor(state => state.setActivePanel);
  const actionPanel = ACTION_PANELS[panelId];
  const Panel = actionPanel?.Panel ?? PANELS[panelId];
  const height = actionPanel?.sizesToContent ? undefined : PREFERRED_HEIGHT_PT;
  return (
    <View
      testID="panel"
      role="tabpanel"
      style={[styles.slot, {height, borderColor: colors.border}]}>
      <Animated.View
        key={panelId}
        entering={FadeIn.duration(PANEL_MS)}
        style={height ? StyleSheet.absoluteFill : styles.content}>
        {actionPanel && (
          <PanelTitleBar
            title={actionPanel.title}
            onDone={() => setActivePanel(null)}
          />
        )}
        {Panel && <Panel />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    flexGrow: 1,
    flexShrink: 1,
    borderTopWidth: 1,
    overflow: 'hidden',
  },
  content: {flexShrink: 1},
});
