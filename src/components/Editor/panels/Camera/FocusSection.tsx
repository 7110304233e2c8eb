import type {ReactElement} from 'react';
import {KeyframeControls} from '@/components/Editor/panels/KeyframeControls';
import {LayerChips} from '@/components/Editor/panels/LayerChips';
import {PanelInset} from '@/components/Editor/panels/PanelBody';
import {PropertySlider} from '@/components/Editor/panels/PropertySlider';
import {ToggleRow} from '@/components/ui/ToggleRow';
import {SUBJECT_KINDS, resolveCameraProps} from '@/engine/camera/cameraProps';
import {getRestDistance} from '@/engine/camera/lens';
import {lockFocus, setCameraProps} from '@/engine/edits/camera';
import type {Clip} from '@/engine/film/model';
import {useCameraSubjects} from '@/hooks/editor/useCameraSubjects';
import {useDocument, useEditorSession} from '@/hooks/editor/useEditorSession';
import {formatPixels} from '@/utils/format';

export function FocusSection({camera}: {camera: Clip}): ReactElement {
  const {documentStore, player} = useEditorSession();
  const {commitEdit} = documentStore.getState();
  const {focalMm, focusFollow, focusClipId} = resolveCameraProps(
    camera.payload,
  );
  const restDistance = useDocument(state =>
    getRestDistance(state.project.aspect, focalMm),
  );
  const {clips, selectedClip} = useCameraSubjects(SUBJECT_KINDS);

  function handleFollowToggle(isOn: boolean): void {
    // An export has no selection, so the selected layer is stored.
    commitEdit(project =>
      isOn
        ? setCameraProps(project, {
            focusFollow: true,
            focusClipId: selectedClip?.id ?? focusClipId,
          })
        : lockFocus(project, player.getDisplayedTimeMs()),
    );
  }

  return (
    <>
      <PanelInset>
        <ToggleRow
          label="Focus follow"
          description="Keeps one layer sharp as the camera moves."
          isOn={focusFollow}
          onToggle={handleFollowToggle}
        />
      </PanelInset>
      {focusFollow ? (
        <LayerChips
          label="Layer in focus"
          noLayerLabel="Centred layer"
          clips={clips}
          selectedClipId={focusClipId}
          onSelect={clipId =>
            commitEdit(project =>
              setCameraProps(project, {focusClipId: clipId}),
            )
          }
        />
      ) : (
        <PanelInset>
          <PropertySlider
            clip={camera}
            property="focusDistance"
            label="Focus distance"
            isLogarithmic
            min={Math.round(restDistance / 4)}
            max={Math.round(restDistance * 4)}
            defaultValue={restDistance}
            formatValue={formatPixels}
          />
          <KeyframeControls clip={camera} properties={['focusDistance']} />
        </PanelInset>
      )}
    </>
  );
}
