import type {ReactElement, ReactNode} from 'react';
import {describeClip, getLaneIcon} from '@/components/Editor/clipLabels';
import {Button} from '@/components/ui/Button';
import {Chip} from '@/components/ui/Chip';
import {ScrollRow} from '@/components/ui/ChipRow';
import type {IconName} from '@/components/ui/Icon';
import type {Clip} from '@/engine/film/model';
import {listNearestClips} from '@/engine/film/queries';
import {useDocument, useEditorSession} from '@/hooks/editor/useEditorSession';
import {useSettledFrame} from '@/hooks/editor/useSettledFrame';
import {PanelPrompt} from './PanelPrompt';

interface SelectLayerPromptProps {
  icon: IconName;
  message: string;
  laneKinds: readonly Clip['kind'][];
  /** A further chip, shown before the layers. */
  children?: ReactNode;
}

/** Asks for a selection, and offers the clip nearest the playhead on each suitable lane. */
export function SelectLayerPrompt({
  icon,
  message,
  laneKinds,
  children,
}: SelectLayerPromptProps): ReactElement {
  const {selectClip, setActivePanel} =
    useEditorSession().editorStore.getState();
  const project = useDocument(state => state.project);
  const frame = useSettledFrame();
  const clips = listNearestClips(
    project.lanes.filter(lane => laneKinds.includes(lane.kind)),
    frame,
  );

  return (
    <PanelPrompt icon={icon} message={message}>
      {clips.length === 0 ? (
        <Button
          isCompact
          variant="secondary"
          icon="plus"
          label="Add a layer"
          onPress={() => setActivePanel('add')}
        />
      ) : (
        <ScrollRow>
          {children}
          {clips.map(clip => (
            <Chip
              key={clip.id}
              icon={getLaneIcon(clip.kind)}
              label={describeClip(clip, project.assets)}
              onPress={() => selectClip(clip.id)}
            />
          ))}
        </ScrollRow>
      )}
    </PanelPrompt>
  );
}
