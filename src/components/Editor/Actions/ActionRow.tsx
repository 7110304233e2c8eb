import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Icon} from '@/components/ui/Icon';
import {PressableView} from '@/components/ui/PressableView';
import {
  useDocument,
  useEditor,
  useEditorSession,
} from '@/hooks/editor/useEditorSession';
import {useFillOffer} from '@/hooks/editor/useFillOffer';
import {useSettledFrame} from '@/hooks/editor/useSettledFrame';
import {useAppTheme} from '@/hooks/useAppTheme';
import {RADIUS, SPACING} from '@/theme/metrics';
import type {EditorAction} from './actionTypes';

interface ActionRowProps<Subject> {
  actions: readonly EditorAction<Subject>[];
  subject: Subject;
}

export function ActionRow<Subject>({
  actions,
  subject,
}: ActionRowProps<Subject>): ReactElement {
  const {colors} = useAppTheme();
  const {player, soundAnalysisStore} = useEditorSession();
  const context = {
    ...subject,
    player,
    analyzeSounds: soundAnalysisStore.getState().analyzeProject,
    project: useDocument(state => state.project),
    commitEdit: useDocument(state => state.commitEdit),
    editor: useEditor(state => state),
    playheadFrame: useSettledFrame(),
    offerToFillLane: useFillOffer(),
  };
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}>
      {actions
        .filter(action => action.isAvailable?.(context) ?? true)
        .map(action => {
          const isOn = action.isOn?.(context);
          return (
            <PressableView
              key={action.label}
              role={isOn === undefined ? 'button' : 'switch'}
              aria-checked={isOn}
              disabled={action.isDisabled?.(context)}
              onPress={() =>
                action.run({...context, playheadFrame: player.getFrame()})
              }
              style={styles.action}>
              <View
                style={[
                  styles.iconPill,
                  isOn && {backgroundColor: colors.text},
                ]}>
                <Icon
                  name={action.icon}
                  size={17}
                  color={isOn ? 'background' : 'text'}
                />
              </View>
              <AppText variant="tab">{action.label}</AppText>
            </PressableView>
          );
        })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 1},
  action: {
    flexGrow: 1,
    minWidth: 53,
    maxWidth: 120,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 3,
  },
  iconPill: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
