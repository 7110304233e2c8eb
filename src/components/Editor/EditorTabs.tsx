import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Icon} from '@/components/ui/Icon';
import {PressableView} from '@/components/ui/PressableView';
import {useEditor} from '@/hooks/editor/useEditorSession';
import {useAppTheme} from '@/hooks/useAppTheme';
import {useCenteredChoice} from '@/hooks/useCenteredChoice';
import {SPACING} from '@/theme/metrics';
import {TABS} from './panelRegistry';

/** Tapping the open tab closes its panel. */
export function EditorTabs(): ReactElement {
  const {colors} = useAppTheme();
  const activePanel = useEditor(state => state.activePanel);
  const setActivePanel = useEditor(state => state.setActivePanel);
  const centering = useCenteredChoice(activePanel);
  return (
    <ScrollView
      ref={centering.scrollerRef}
      onLayout={centering.handleScrollerLayout}
      horizontal
      bounces={false}
      showsHorizontalScrollIndicator={false}
      style={[styles.scroller, {borderColor: colors.border}]}
      contentContainerStyle={styles.row}>
      <View
        role="tablist"
        aria-label="Tools"
        onLayout={centering.handleGroupLayout}
        style={styles.row}>
        {TABS.map(({id, label, icon}) => {
          const isActive = id === activePanel;
          const color = isActive ? 'accent' : 'muted';
          return (
            <PressableView
              key={id}
              role="tab"
              aria-selected={isActive}
              onLayout={centering.createChoiceLayoutHandler(id)}
              onPress={() => setActivePanel(isActive ? null : id)}
              style={styles.tab}>
              <Icon name={icon} color={color} />
              <AppText variant="tab" color={color}>
                {label}
              </AppText>
            </PressableView>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, flexShrink: 0, borderTopWidth: 1},
  row: {flexGrow: 1, flexDirection: 'row'},
  tab: {
    flexGrow: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 3,
  },
});
