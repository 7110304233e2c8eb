import type {ReactElement} from 'react';
import {PanelColumns} from '@/components/Editor/panels/PanelColumns';
import {Chip} from '@/components/ui/Chip';
import type {Choice} from '@/components/ui/ChipRow';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import type {TextAlignment} from '@/engine/film/payloads/text';
import {getOutlineSlot, getShadowSlot} from '@/engine/text/colorSlots';
import {resolveTextProps} from '@/engine/text/textProps';
import {useTextEditing} from '@/hooks/editor/useTextEditing';
import {ColorSlotButton} from './ColorSlots';
import type {SectionProps} from './sectionProps';
import {SectionRow} from './SectionRow';
import {TextSlider} from './TextSlider';

const ALIGNMENTS: Choice<TextAlignment>[] = [
  {value: 'left', label: 'Left'},
  {value: 'center', label: 'Centre'},
  {value: 'right', label: 'Right'},
];

export function LayoutSection({clip}: SectionProps): ReactElement {
  const {setTextProps} = useTextEditing();
  const props = resolveTextProps(clip.payload);
  const capitalsChip = (
    <Chip
      role="checkbox"
      label="Capitals"
      isSelected={props.uppercase}
      onPress={() => setTextProps(clip.id, {uppercase: !props.uppercase})}
    />
  );
  return (
    <>
      <SectionRow accessory={capitalsChip}>
        <SegmentedControl
          sizesToLabels
          label="Alignment"
          choices={ALIGNMENTS}
          selectedValue={props.align}
          onSelect={align => setTextProps(clip.id, {align})}
        />
      </SectionRow>
      <SectionRow>
        <TextSlider clip={clip} field="sizePt" />
      </SectionRow>
    </>
  );
}

export function SpacingSection({clip}: SectionProps): ReactElement {
  return (
    <SectionRow>
      <TextSlider clip={clip} field="trackingEm" />
      <TextSlider clip={clip} field="lineHeightEm" />
    </SectionRow>
  );
}

export function OutlineSection({
  clip,
  onEditColor,
}: SectionProps): ReactElement {
  const slot = getOutlineSlot(resolveTextProps(clip.payload));
  return (
    <SectionRow
      accessory={
        <ColorSlotButton
          slot={slot}
          caption="Colour"
          onEditColor={onEditColor}
        />
      }>
      <TextSlider clip={clip} field="outlineEm" />
    </SectionRow>
  );
}

export function ShadowSection({clip, onEditColor}: SectionProps): ReactElement {
  const slot = getShadowSlot(resolveTextProps(clip.payload));
  return (
    <>
      <SectionRow
        accessory={
          <ColorSlotButton
            slot={slot}
            caption="Colour"
            onEditColor={onEditColor}
          />
        }>
        <TextSlider clip={clip} field="shadowOpacity" />
      </SectionRow>
      {slot.isInUse && (
        <PanelColumns>
          <TextSlider clip={clip} field="shadowBlurEm" />
          <TextSlider clip={clip} field="shadowOffsetEm" />
        </PanelColumns>
      )}
    </>
  );
}
