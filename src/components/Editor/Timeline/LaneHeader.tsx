import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getLaneIcon, getLaneLabel} from '@/components/Editor/clipLabels';
import {Icon} from '@/components/ui/Icon';
import type {Lane} from '@/engine/film/model';
import {
  CLIP_INSET_PT,
  LANE_HEADER_WIDTH_PT,
} from '@/hooks/editor/timeline/timelineMetrics';
import {useEditor} from '@/hooks/editor/useEditorSession';
import {useAppTheme} from '@/hooks/useAppTheme';
import {RADIUS, SPACING} from '@/theme/metrics';
import {getButtonRoleProps} from './buttonRole';

export function LaneHeader({
  lane,
  isSelected,
}: {
  lane: Lane;
  isSelected: boolean;
}): ReactElement {
  const {colors} = useAppTheme();
  const setSelection = useEditor(state => state.setSelection);
  const {id, kind, locked, hidden} = lane;
  const label = [
    `${getLaneLabel(kind)} lane`,
    locked && 'locked',
    hidden && 'hidden',
  ]
    .filter(Boolean)
    .join(', ');
  const stateColor = isSelected ? 'onAccent' : 'text';
  return (
    <View
      {...getButtonRoleProps(label, () => setSelection({type: 'lane', id}))}
      accessibilityState={{selected: isSelected}}
      style={[styles.header, {backgroundColor: colors.surface}]}>
      <View
        style={[
          styles.tile,
          {backgroundColor: isSelected ? colors.accent : colors.raised},
        ]}>
        <Icon
          name={getLaneIcon(kind)}
          size={16}
          color={isSelected ? 'onAccent' : 'muted'}
        />
        {(locked || hidden) && (
          <View style={styles.states}>
            {locked && <Icon name="lock" size={11} color={stateColor} />}
            {hidden && <Icon name="eye-off" size={11} color={stateColor} />}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flex: 1,
    width: LANE_HEADER_WIDTH_PT,
    paddingVertical: CLIP_INSET_PT,
    paddingHorizontal: SPACING.xs,
  },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: RADIUS.clip,
  },
  states: {flexDirection: 'row', gap: 3},
});
