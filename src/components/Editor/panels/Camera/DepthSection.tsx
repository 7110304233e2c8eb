import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyframeControls} from '@/components/Editor/panels/KeyframeControls';
import {LayerChips} from '@/components/Editor/panels/LayerChips';
import {PanelInset} from '@/components/Editor/panels/PanelBody';
import {AppText} from '@/components/ui/AppText';
import {Chip} from '@/components/ui/Chip';
import {LabeledSlider} from '@/components/ui/LabeledSlider';
import {ToggleRow} from '@/components/ui/ToggleRow';
import {SUBJECT_KINDS} from '@/engine/camera/cameraProps';
import {setDepthKeepingSize} from '@/engine/edits/depth';
import {setPropertyValue} from '@/engine/edits/keyframes';
import {setClipFields, updateClip} from '@/engine/edits/update';
import {evaluateProperty} from '@/engine/film/animation';
import type {Clip} from '@/engine/film/model';
import {useCameraSubjects} from '@/hooks/editor/useCameraSubjects';
import {useEditor, useEditorSession} from '@/hooks/editor/useEditorSession';
import {useSettledFrame} from '@/hooks/editor/useSettledFrame';
import {SPACING} from '@/theme/metrics';
import {formatPixels} from '@/utils/format';

const DEPTH_KINDS = [...SUBJECT_KINDS, 'overlay'];

function DepthControls({clip}: {clip: Clip}): ReactElement {
  const {documentStore, player} = useEditorSession();
  const {commitEdit, previewEdit, commitDraft} = documentStore.getState();
  const [keepsSize, setKeepsSize] = useState(true);
  const depth = evaluateProperty(
    clip,
    'posZ',
    useSettledFrame() - clip.startFrame,
  );

  function handleDepthChange(z: number): void {
    player.pause();
    const filmFrame = player.getFrame();
    previewEdit(project =>
      keepsSize
        ? setDepthKeepingSize(project, clip.id, filmFrame, z)
        : updateClip(project, clip.id, current =>
            setPropertyValue(current, 'posZ', filmFrame - clip.startFrame, z),
          ),
    );
  }

  return (
    <PanelInset>
      {clip.is3D ? (
        <LabeledSlider
          label="Depth"
          min={-1000}
          max={3000}
          step={10}
          defaultValue={0}
          value={depth}
          formatValue={formatPixels}
          onChange={handleDepthChange}
          onCommit={commitDraft}
        />
      ) : (
        <AppText variant="subtitle" color="muted" style={styles.message}>
          A flat layer ignores the camera.
        </AppText>
      )}
      <View style={styles.row}>
        <View style={styles.toggle}>
          <ToggleRow
            label="Flat"
            isOn={!clip.is3D}
            onToggle={isFlat =>
              commitEdit(project =>
                setClipFields(project, clip.id, {is3D: !isFlat}),
              )
            }
          />
        </View>
        {clip.is3D && <KeyframeControls clip={clip} properties={['posZ']} />}
        {clip.is3D && (
          <Chip
            role="checkbox"
            label="Keep size"
            isSelected={keepsSize}
            onPress={() => setKeepsSize(!keepsSize)}
          />
        )}
      </View>
    </PanelInset>
  );
}

export function DepthSection(): ReactElement {
  const selectClip = useEditor(state => state.selectClip);
  const {clips, selectedClip} = useCameraSubjects(DEPTH_KINDS);
  const clip = selectedClip ?? clips[0];
  if (!clip) {
    return (
      <AppText variant="subtitle" color="muted" style={styles.message}>
        Add a layer below the camera to give it a depth.
      </AppText>
    );
  }
  return (
    <>
      <LayerChips
        label="Layer"
        clips={clips}
        selectedClipId={clip.id}
        onSelect={clipId => clipId !== null && selectClip(clipId)}
      />
      <DepthControls clip={clip} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  toggle: {minWidth: 102},
  message: {paddingVertical: SPACING.xl, textAlign: 'center'},
});
