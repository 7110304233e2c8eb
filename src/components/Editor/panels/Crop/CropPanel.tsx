import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {PanelBody} from '@/components/Editor/panels/PanelBody';
import {SelectLayerPrompt} from '@/components/Editor/panels/SelectLayerPrompt';
import {ChipRow} from '@/components/ui/ChipRow';
import {LabeledSlider} from '@/components/ui/LabeledSlider';
import {
  MIN_CROPPED_FRACTION,
  getCenteredCrop,
  getSourceSide,
  setCrop,
} from '@/engine/edits/media';
import {ASPECTS} from '@/engine/film/constants';
import {NO_CROP} from '@/engine/film/defaults';
import {getFrameSize} from '@/engine/film/frameSize';
import type {Crop} from '@/engine/film/model';
import {findAsset} from '@/engine/film/queries';
import {getMediaPlacement} from '@/engine/render/mediaPlacement';
import {useDocument, useEditorSession} from '@/hooks/editor/useEditorSession';
import {useSelectedClip} from '@/hooks/editor/useSelection';
import {SPACING} from '@/theme/metrics';
import {formatPercent} from '@/utils/format';

const SIDES: {side: keyof Crop; label: string}[] = [
  {side: 'left', label: 'Left'},
  {side: 'right', label: 'Right'},
  {side: 'top', label: 'Top'},
  {side: 'bottom', label: 'Bottom'},
];
const SHAPES = ['Original', ...ASPECTS] as const;

export function CropPanel(): ReactElement {
  const {commitEdit, previewEdit, commitDraft} =
    useEditorSession().documentStore.getState();
  const project = useDocument(state => state.project);
  const clip = useSelectedClip();
  if (clip?.kind !== 'media') {
    return (
      <SelectLayerPrompt
        icon="crop"
        message="Select a picture or video to crop it."
        laneKinds={['media']}
      />
    );
  }
  const {sourceBounds} = getMediaPlacement(
    {...clip, crop: NO_CROP},
    findAsset(project, clip.assetId),
    getFrameSize(project.aspect),
  );
  const getShapeCrop = (shape: (typeof SHAPES)[number]): Crop =>
    shape === 'Original'
      ? NO_CROP
      : getCenteredCrop(sourceBounds, getFrameSize(shape));
  const selectedShape = SHAPES.find(shape =>
    SIDES.every(({side}) => getShapeCrop(shape)[side] === clip.crop[side]),
  );

  return (
    <PanelBody>
      <ChipRow
        label="Crop ratio"
        choices={SHAPES.map(shape => ({value: shape, label: shape}))}
        selectedValue={selectedShape}
        onSelect={shape =>
          commitEdit(film => setCrop(film, clip.id, getShapeCrop(shape)))
        }
      />
      <View style={styles.grid}>
        {SIDES.map(({side, label}) => (
          <View key={side} style={styles.cell}>
            <LabeledSlider
              label={label}
              min={0}
              max={1 - MIN_CROPPED_FRACTION}
              step={0.01}
              value={clip.crop[getSourceSide(clip, side)]}
              defaultValue={0}
              formatValue={formatPercent}
              onChange={inset =>
                previewEdit(film =>
                  setCrop(film, clip.id, {[getSourceSide(clip, side)]: inset}),
                )
              }
              onCommit={commitDraft}
            />
          </View>
        ))}
      </View>
    </PanelBody>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACING.sm},
  cell: {width: '50%', paddingHorizontal: SPACING.sm},
});
