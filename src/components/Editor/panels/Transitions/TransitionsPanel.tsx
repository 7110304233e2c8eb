import {useCallback, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {PanelTabs} from '@/components/Editor/panels/PanelTabs';
import {PreviewGrid} from '@/components/Editor/panels/PreviewGrid/PreviewGrid';
import {Chip} from '@/components/ui/Chip';
import {LabeledSlider} from '@/components/ui/LabeledSlider';
import {
  DEFAULT_TRANSITION_ID,
  TRANSITION_GROUPS,
  getTransitionPreset,
  type TransitionPreset,
} from '@/data/transitions';
import {
  DEFAULT_TRANSITION_SECONDS,
  MAX_TRANSITION_SECONDS,
  MIN_TRANSITION_SECONDS,
} from '@/engine/edits/addTransition';
import {findById} from '@/engine/film/queries';
import {useDocument} from '@/hooks/editor/useEditorSession';
import {useTransitionEditing} from '@/hooks/editor/useTransitionEditing';
import {useServices} from '@/hooks/useAppContext';
import {useAppTheme} from '@/hooks/useAppTheme';
import {createTransitionPreview} from '@/services/render/sceneryPreviews';
import {SPACING} from '@/theme/metrics';

const GROUP_CHOICES = TRANSITION_GROUPS.map(group => ({
  value: group.id,
  label: group.name,
}));

function formatSeconds(seconds: number): string {
  return `${seconds.toFixed(1)} s`;
}

export function TransitionsPanel(): ReactElement {
  const {colors} = useAppTheme();
  const {renderResources} = useServices();
  const commitDraft = useDocument(state => state.commitDraft);
  const {transition, seconds, applyPreset, applyToAllCuts, previewSeconds} =
    useTransitionEditing();
  const [groupId, setGroupId] = useState(
    getTransitionPreset(transition?.presetId ?? DEFAULT_TRANSITION_ID).group,
  );
  const createPreview = useCallback(
    (preset: TransitionPreset) =>
      createTransitionPreview(renderResources, preset),
    [renderResources],
  );
  return (
    <>
      <PanelTabs
        label="Transition groups"
        choices={GROUP_CHOICES}
        selectedValue={groupId}
        onSelect={setGroupId}
      />
      <PreviewGrid
        key={groupId}
        entries={findById(TRANSITION_GROUPS, groupId)?.presets ?? []}
        createPreview={createPreview}
        selectedId={transition?.presetId}
        onSelect={preset => applyPreset(preset.id)}
      />
      <View style={[styles.footer, {borderColor: colors.border}]}>
        <View style={styles.slider}>
          <LabeledSlider
            label="Duration"
            value={seconds}
            defaultValue={DEFAULT_TRANSITION_SECONDS}
            min={MIN_TRANSITION_SECONDS}
            max={MAX_TRANSITION_SECONDS}
            step={0.1}
            formatValue={formatSeconds}
            onChange={previewSeconds}
            onCommit={commitDraft}
          />
        </View>
        <Chip label="Apply to all cuts" onPress={applyToAllCuts} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
  },
  slider: {flex: 1, paddingTop: SPACING.xs},
});
