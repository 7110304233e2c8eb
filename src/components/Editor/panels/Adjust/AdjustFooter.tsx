import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from '@/components/ui/Chip';
import type {Edit} from '@/engine/edits/applyEdit';
import {updateClip} from '@/engine/edits/update';
import type {Clip} from '@/engine/film/model';
import {useEditorSession} from '@/hooks/editor/useEditorSession';
import {SPACING} from '@/theme/metrics';
import {resetAdjustments} from './adjustSettings';

export function AdjustFooter({
  clip,
  isModified,
}: {
  clip: Clip;
  isModified: boolean;
}): ReactElement {
  const {commitEdit, previewEdit, discardDraft} =
    useEditorSession().documentStore.getState();
  const resetEdit: Edit = project =>
    updateClip(project, clip.id, resetAdjustments);

  // A second finger can close the panel while the first still holds the comparison.
  useEffect(() => discardDraft, [discardDraft]);

  return (
    <View style={styles.footer}>
      <Chip
        icon="eye"
        label="Hold to compare"
        disabled={!isModified}
        onPressIn={() => previewEdit(resetEdit)}
        onPressOut={discardDraft}
      />
      <Chip
        icon="rotate-ccw"
        label="Reset"
        disabled={!isModified}
        onPress={() => commitEdit(resetEdit)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
  },
});
