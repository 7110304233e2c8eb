import {useState, type ReactElement} from 'react';
import {PanelBody} from '@/components/Editor/panels/PanelBody';
import {PanelSection} from '@/components/Editor/panels/PanelColumns';
import {PanelPrompt} from '@/components/Editor/panels/PanelPrompt';
import {Chip} from '@/components/ui/Chip';
import {ChipRow, ScrollRow} from '@/components/ui/ChipRow';
import {locateCamera} from '@/engine/camera/cameraProps';
import {useDocument, useEditor} from '@/hooks/editor/useEditorSession';
import {useLayerInsertion} from '@/hooks/editor/useLayerInsertion';
import {DepthSection} from './DepthSection';
import {FocusSection} from './FocusSection';
import {LensSection} from './LensSection';
import {MovesSection} from './MovesSection';
import {POSE_SECTIONS, PoseSection} from './PoseSection';
import {SpreadChip} from './SpreadChip';

const SECTIONS = ['Moves', 'Depth', 'Focus', 'Lens', ...POSE_SECTIONS] as const;
type Section = (typeof SECTIONS)[number];

const SECTION_CHOICES = SECTIONS.map(value => ({value, label: value}));

export function CameraPanel(): ReactElement {
  const camera = useDocument(state => locateCamera(state.project)?.clip);
  const selectClip = useEditor(state => state.selectClip);
  const {addCamera} = useLayerInsertion();
  const [section, setSection] = useState<Section>('Moves');

  if (!camera) {
    return (
      <PanelPrompt
        icon="orbit"
        message="A camera puts the layers below it in one 3D space.">
        <ScrollRow>
          <Chip icon="plus" label="Add 3D camera" onPress={() => addCamera()} />
          <SpreadChip />
        </ScrollRow>
      </PanelPrompt>
    );
  }

  const handleSectionSelect = (nextSection: Section): void => {
    setSection(nextSection);
    // Depth and Focus act on the selected layer. The other sections show the camera's own keyframes.
    if (nextSection !== 'Depth' && nextSection !== 'Focus') {
      selectClip(camera.id);
    }
  };

  const renderSection = (): ReactElement => {
    switch (section) {
      case 'Moves':
        return <MovesSection camera={camera} />;
      case 'Depth':
        return <DepthSection />;
      case 'Focus':
        return <FocusSection camera={camera} />;
      case 'Lens':
        return <LensSection camera={camera} />;
      default:
        return <PoseSection camera={camera} section={section} />;
    }
  };

  return (
    <PanelBody>
      <ChipRow
        role="tab"
        label="Camera settings"
        choices={SECTION_CHOICES}
        selectedValue={section}
        onSelect={handleSectionSelect}
      />
      <PanelSection>{renderSection()}</PanelSection>
    </PanelBody>
  );
}
