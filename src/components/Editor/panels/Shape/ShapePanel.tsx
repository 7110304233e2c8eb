import {useState, type ReactElement} from 'react';
import {PanelBody, PanelInset} from '@/components/Editor/panels/PanelBody';
import {
  PanelColumns,
  PanelSection,
} from '@/components/Editor/panels/PanelColumns';
import {SelectLayerPrompt} from '@/components/Editor/panels/SelectLayerPrompt';
import {ChipRow} from '@/components/ui/ChipRow';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {setPayloadFields} from '@/engine/edits/update';
import type {Clip} from '@/engine/film/model';
import type {ShapeProps} from '@/engine/film/payloads/shape';
import {resolveShapeProps} from '@/engine/shapes/shapeProps';
import {useDocument} from '@/hooks/editor/useEditorSession';
import {useSelectedClip} from '@/hooks/editor/useSelection';
import {ShapeColorPicker, ShapeSlider} from './ShapeControls';

type Section = 'Size' | 'Star' | 'Fill' | 'Stroke' | 'Gradient' | 'End colour';

const GRADIENT_CHOICES = [
  {value: 'none', label: 'None'},
  {value: 'linear', label: 'Linear'},
  {value: 'radial', label: 'Radial'},
];

function listSections({shape, gradient}: ShapeProps): Section[] {
  const sections: (Section | false)[] = [
    'Size',
    shape === 'star' && 'Star',
    'Fill',
    'Gradient',
    gradient !== 'none' && 'End colour',
    'Stroke',
  ];
  return sections.filter(section => section !== false);
}

function SectionControls({
  clip,
  section,
}: {
  clip: Clip;
  section: Section;
}): ReactElement {
  const commitEdit = useDocument(state => state.commitEdit);
  const {gradient} = resolveShapeProps(clip.payload);
  switch (section) {
    case 'Size':
      return (
        <>
          <PanelColumns>
            <ShapeSlider clip={clip} field="width" />
            <ShapeSlider clip={clip} field="height" />
          </PanelColumns>
          <PanelColumns>
            <ShapeSlider clip={clip} field="cornerRadius" />
            <ShapeSlider clip={clip} field="strokeWidth" />
          </PanelColumns>
        </>
      );
    case 'Star':
      return (
        <PanelInset>
          <ShapeSlider clip={clip} field="points" />
          <ShapeSlider clip={clip} field="innerRatio" />
        </PanelInset>
      );
    case 'Gradient':
      return (
        <>
          <PanelInset>
            <SegmentedControl
              label="Gradient"
              choices={GRADIENT_CHOICES}
              selectedValue={gradient}
              onSelect={value =>
                commitEdit(project =>
                  setPayloadFields<ShapeProps>(project, clip.id, {
                    gradient: value,
                  }),
                )
              }
            />
          </PanelInset>
          {gradient === 'linear' && (
            <PanelInset>
              <ShapeSlider clip={clip} field="gradientAngle" />
            </PanelInset>
          )}
        </>
      );
    case 'Fill':
      return <ShapeColorPicker clip={clip} field="fill" label={section} />;
    case 'Stroke':
      return <ShapeColorPicker clip={clip} field="stroke" label={section} />;
    case 'End colour':
      return (
        <ShapeColorPicker clip={clip} field="gradientColor" label={section} />
      );
  }
}

export function ShapePanel(): ReactElement {
  const clip = useSelectedClip();
  const [chosenSection, setChosenSection] = useState<Section>('Size');
  if (clip?.kind !== 'shape') {
    return (
      <SelectLayerPrompt
        icon="square"
        message="Select a shape to style it."
        laneKinds={['shape']}
      />
    );
  }
  const sections = listSections(resolveShapeProps(clip.payload));
  const section = sections.includes(chosenSection) ? chosenSection : 'Size';
  return (
    <PanelBody>
      <ChipRow
        role="tab"
        label="Shape settings"
        choices={sections.map(value => ({value, label: value}))}
        selectedValue={section}
        onSelect={setChosenSection}
      />
      <PanelSection>
        <SectionControls key={section} clip={clip} section={section} />
      </PanelSection>
    </PanelBody>
  );
}
