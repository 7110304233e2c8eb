import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {describeClip, getLaneIcon} from '@/components/Editor/clipLabels';
import {AppText} from '@/components/ui/AppText';
import {Icon} from '@/components/ui/Icon';
import {PressableView} from '@/components/ui/PressableView';
import type {Lane} from '@/engine/film/model';
import {useDocument, useEditor} from '@/hooks/editor/useEditorSession';
import {useSelectedClip} from '@/hooks/editor/useSelection';
import {useAppTheme} from '@/hooks/useAppTheme';
import {getLaneColor} from '@/theme/colors';
import {RADIUS, SPACING} from '@/theme/metrics';

export const LANE_HEIGHT_PT = 48;

export function LaneRow({
  lane,
  pointsPerFrame,
}: {
  lane: Lane;
  pointsPerFrame: number;
}): ReactElement {
  const {colors, scheme} = useAppTheme();
  const assets = useDocument(state => state.project.assets);
  const selectClip = useEditor(state => state.selectClip);
  const selectedClip = useSelectedClip();
  const laneColor = getLaneColor(lane.kind, scheme);
  return (
    <View testID="lane" style={styles.lane}>
      {lane.clips.map(clip => (
        <PressableView
          key={clip.id}
          testID="clip"
          onPress={() => selectClip(clip.id)}
          style={[
            styles.clip,
            {
              left: clip.startFrame * pointsPerFrame,
              width: clip.frameCount * pointsPerFrame,
              backgroundColor: laneColor,
              borderColor: clip === selectedClip ? colors.accent : laneColor,
            },
          ]}>
          <Icon name={getLaneIcon(lane.kind)} size={14} />
          <AppText variant="caption" numberOfLines={1}>
            {describeClip(clip, assets)}
          </AppText>
        </PressableView>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lane: {height: LANE_HEIGHT_PT, justifyContent: 'center'},
  clip: {
    position: 'absolute',
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADIUS.clip,
    overflow: 'hidden',
  },
});
