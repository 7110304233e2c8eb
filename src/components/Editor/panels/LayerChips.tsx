import type {ReactElement} from 'react';
import {describeClip, getLaneIcon} from '@/components/Editor/clipLabels';
import {ChipRow, type Choice} from '@/components/ui/ChipRow';
import {findGroupKey, getGroupKey} from '@/engine/film/clipGroups';
import type {Clip} from '@/engine/film/model';
import {findClip} from '@/engine/film/queries';
import {useDocument} from '@/hooks/editor/useEditorSession';

/** A longer row could not be browsed, and would be slow to render. */
const MAX_CHIP_COUNT = 40;
const NO_LAYER_VALUE = -1;

interface LayerChipsProps {
  label: string;
  clips: readonly Clip[];
  selectedClipId: string | null;
  /** Adds a first chip that selects null. */
  noLayerLabel?: string;
  onSelect: (clipId: string | null) => void;
}

/** One choice among layers. The pieces of a split clip share a chip. */
export function LayerChips({
  label,
  clips,
  selectedClipId,
  noLayerLabel,
  onSelect,
}: LayerChipsProps): ReactElement {
  const project = useDocument(state => state.project);
  const selectedClip = findClip(project, selectedClipId);
  const listedClips = [
    ...clips.slice(0, MAX_CHIP_COUNT),
    ...(selectedClip ? [selectedClip] : []),
  ];
  const clipsByGroupKey = new Map<string | number, Clip>(
    listedClips.map(clip => [getGroupKey(clip), clip]),
  );
  const choices: Choice<string | number>[] = [...clipsByGroupKey].map(
    ([value, clip]) => ({
      value,
      label: describeClip(clip, project.assets),
      icon: getLaneIcon(clip.kind),
    }),
  );
  return (
    <ChipRow
      label={label}
      choices={
        noLayerLabel
          ? [{value: NO_LAYER_VALUE, label: noLayerLabel}, ...choices]
          : choices
      }
      selectedValue={findGroupKey(project, selectedClipId) ?? NO_LAYER_VALUE}
      onSelect={value => onSelect(clipsByGroupKey.get(value)?.id ?? null)}
    />
  );
}
