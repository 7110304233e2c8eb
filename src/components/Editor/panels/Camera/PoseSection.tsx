import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {KeyframeControls} from '@/components/Editor/panels/KeyframeControls';
import {PanelColumns} from '@/components/Editor/panels/PanelColumns';
import {PropertySlider} from '@/components/Editor/panels/PropertySlider';
import {AppText} from '@/components/ui/AppText';
import type {CameraPoseProperty} from '@/data/cameraMoves';
import {getPoseRange} from '@/engine/camera/poseRange';
import type {Clip} from '@/engine/film/model';
import {useDocument} from '@/hooks/editor/useEditorSession';
import {formatDegrees, formatPixels} from '@/utils/format';

export const POSE_SECTIONS = ['Orbit', 'Tilt', 'Dolly', 'Position'] as const;
type PoseSectionName = (typeof POSE_SECTIONS)[number];

interface PoseControls {
  sliders: [CameraPoseProperty, string][];
  formatValue: (value: number) => string;
  hint: string;
}

const CONTROLS: Record<PoseSectionName, PoseControls> = {
  Orbit: {
    sliders: [['orbit', 'Orbit']],
    formatValue: formatDegrees,
    hint: 'Or drag the canvas with one finger.',
  },
  Tilt: {
    sliders: [['tilt', 'Tilt']],
    formatValue: formatDegrees,
    hint: 'Or drag the canvas up and down with two fingers.',
  },
  Dolly: {
    sliders: [['dolly', 'Dolly']],
    formatValue: formatPixels,
    hint: 'Or pinch the canvas.',
  },
  Position: {
    sliders: [
      ['posX', 'X'],
      ['posY', 'Y'],
    ],
    formatValue: formatPixels,
    hint: 'Slides the camera without turning it.',
  },
};

export function PoseSection({
  camera,
  section,
}: {
  camera: Clip;
  section: PoseSectionName;
}): ReactElement {
  const aspect = useDocument(state => state.project.aspect);
  const {sliders, formatValue, hint} = CONTROLS[section];
  return (
    <>
      <PanelColumns>
        {sliders.map(([property, label]) => (
          <PropertySlider
            key={property}
            clip={camera}
            property={property}
            label={label}
            defaultValue={0}
            formatValue={formatValue}
            {...getPoseRange(aspect, camera, property)}
          />
        ))}
      </PanelColumns>
      <KeyframeControls
        clip={camera}
        properties={sliders.map(([property]) => property)}
      />
      <AppText variant="caption" color="muted" style={styles.hint}>
        {hint}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({hint: {textAlign: 'center'}});
