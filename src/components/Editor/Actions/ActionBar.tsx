import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '@/components/ui/IconButton';
import {locateClip} from '@/engine/film/queries';
import {
  useDocument,
  useEditor,
  useEditorSession,
  usePlayer,
} from '@/hooks/editor/useEditorSession';
import {useSelectedLane} from '@/hooks/editor/useSelection';
import {useAppContext, useSettings} from '@/hooks/useAppContext';
import {useAppTheme} from '@/hooks/useAppTheme';
import type {Lane} from '@/engine/film/model';
import type {Selection} from '@/store/editorStore';
import {ActionRow} from './ActionRow';
import {CLIP_ACTIONS} from './clipActions';
import {FILM_ACTIONS} from './filmActions';
import {LANE_ACTIONS} from './laneActions';
import {TRANSITION_ACTIONS} from './transitionActions';

function FilmActionRow(): ReactElement {
  const {settingsStore} = useAppContext();
  const {player} = useEditorSession();
  const isSnapping = useSettings(
    settings => settings.snapCanvas || settings.snapTimeline,
  );
  const isLooping = usePlayer(() => player.isLooping());
  return (
    <ActionRow
      actions={FILM_ACTIONS}
      subject={{
        isSnapping,
        isLooping,
        setSnapping: isOn =>
          settingsStore.setState({snapCanvas: isOn, snapTimeline: isOn}),
      }}
    />
  );
}

function SelectionActionRow({
  selection: {type, id},
  lane,
}: {
  selection: Selection;
  lane: Lane;
}): ReactElement {
  const project = useDocument(state => state.project);
  const location = type === 'clip' ? locateClip(project, id) : undefined;
  if (location && !lane.locked) {
    return <ActionRow actions={CLIP_ACTIONS} subject={location} />;
  }
  if (type === 'transition' && !lane.locked) {
    return (
      <ActionRow actions={TRANSITION_ACTIONS} subject={{transitionId: id}} />
    );
  }
  return (
    <ActionRow
      actions={LANE_ACTIONS}
      subject={{lane, laneIndex: project.lanes.indexOf(lane)}}
    />
  );
}

/** What can be done with the selection, or with the film when nothing is selected. */
export function ActionBar(): ReactElement {
  const {colors} = useAppTheme();
  const selection = useEditor(state => state.selection);
  const setSelection = useEditor(state => state.setSelection);
  const lane = useSelectedLane();
  return (
    <View
      role="toolbar"
      aria-label="Actions"
      style={[styles.bar, {borderColor: colors.border}]}>
      {selection && lane ? (
        <>
          <IconButton
            icon="chevron-left"
            label="Deselect"
            color="muted"
            onPress={() => setSelection(null)}
            style={[styles.deselect, {borderColor: colors.border}]}
          />
          <SelectionActionRow
            key={selection.id}
            selection={selection}
            lane={lane}
          />
        </>
      ) : (
        <FilmActionRow />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', borderTopWidth: 1},
  deselect: {borderRadius: 0, borderRightWidth: 1},
});
