import type {ReactElement} from 'react';
import {PanelInset} from '@/components/Editor/panels/PanelBody';
import {PayloadSlider} from '@/components/Editor/panels/PayloadSlider';
import {LabeledSlider} from '@/components/ui/LabeledSlider';
import {
  DEFAULT_CAMERA_PROPS,
  resolveCameraProps,
} from '@/engine/camera/cameraProps';
import {setFocalLength} from '@/engine/edits/camera';
import type {Clip} from '@/engine/film/model';
import {useEditorSession} from '@/hooks/editor/useEditorSession';

export function LensSection({camera}: {camera: Clip}): ReactElement {
  const {previewEdit, commitDraft} =
    useEditorSession().documentStore.getState();
  const {focalMm, aperture} = resolveCameraProps(camera.payload);
  return (
    <PanelInset>
      <LabeledSlider
        label="Focal length"
        isLogarithmic
        min={18}
        max={200}
        value={focalMm}
        defaultValue={DEFAULT_CAMERA_PROPS.focalMm}
        formatValue={value => `${value} mm`}
        onChange={value =>
          previewEdit(project => setFocalLength(project, value))
        }
        onCommit={commitDraft}
      />
      <PayloadSlider
        clipId={camera.id}
        field="aperture"
        label="Aperture"
        isLogarithmic
        min={1.4}
        max={22}
        step={0.1}
        value={aperture}
        defaultValue={DEFAULT_CAMERA_PROPS.aperture}
        formatValue={value => `f/${value}`}
      />
    </PanelInset>
  );
}
