import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ColorPicker} from '@/components/Editor/panels/ColorPicker';
import {PanelBody} from '@/components/Editor/panels/PanelBody';
import {PanelSection} from '@/components/Editor/panels/PanelColumns';
import {PanelTabs} from '@/components/Editor/panels/PanelTabs';
import {AppText} from '@/components/ui/AppText';
import {ScrollRow} from '@/components/ui/ChipRow';
import {PressableView} from '@/components/ui/PressableView';
import {setPayloadFields} from '@/engine/edits/update';
import {listColorSlots, type ColorSlot} from '@/engine/text/colorSlots';
import {resolveTextProps} from '@/engine/text/textProps';
import {useEditorSession} from '@/hooks/editor/useEditorSession';
import {useAppTheme} from '@/hooks/useAppTheme';
import {RADIUS, SPACING} from '@/theme/metrics';
import type {SectionProps} from './sectionProps';

interface ColorSlotButtonProps extends Pick<SectionProps, 'onEditColor'> {
  slot: ColorSlot;
  caption?: string;
}

export function ColorSlotButton({
  slot,
  caption = slot.name,
  onEditColor,
}: ColorSlotButtonProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <PressableView
      aria-label={`${slot.name} colour`}
      onPress={() => onEditColor(slot.key)}
      style={styles.button}>
      <View
        style={[
          styles.swatch,
          {backgroundColor: slot.color, borderColor: colors.track},
        ]}
      />
      <AppText variant="caption" color="muted" numberOfLines={1}>
        {caption}
      </AppText>
    </PressableView>
  );
}

export function ColorSlotList({clip, onEditColor}: SectionProps): ReactElement {
  const slots = listColorSlots(resolveTextProps(clip.payload)).filter(
    slot => slot.isInUse,
  );
  return (
    <ScrollRow>
      {slots.map(slot => (
        <ColorSlotButton key={slot.key} slot={slot} onEditColor={onEditColor} />
      ))}
    </ScrollRow>
  );
}

/** Takes the whole panel, which the picker needs. */
export function ColorSlotEditor({
  clip,
  slotKey,
  onEditColor,
}: SectionProps & {slotKey: string}): ReactElement {
  const {previewEdit, commitDraft} =
    useEditorSession().documentStore.getState();
  const slots = listColorSlots(resolveTextProps(clip.payload));
  const slot = slots.find(({key}) => key === slotKey) ?? slots[0];
  return (
    <>
      <PanelTabs
        label="Colours"
        choices={slots.map(({key, name}) => ({value: key, label: name}))}
        selectedValue={slot.key}
        onSelect={onEditColor}
        onBack={() => onEditColor(null)}
      />
      <PanelBody>
        <PanelSection>
          <ColorPicker
            key={`${clip.id} ${slot.key}`}
            allowsAlpha
            label={`${slot.name} colour`}
            value={slot.color}
            onChange={color =>
              previewEdit(project =>
                setPayloadFields(project, clip.id, slot.createFields(color)),
              )
            }
            onCommit={commitDraft}
          />
        </PanelSection>
      </PanelBody>
    </>
  );
}

const styles = StyleSheet.create({
  button: {minWidth: 60, alignItems: 'center', gap: SPACING.xs},
  swatch: {width: 40, height: 40, borderWidth: 1, borderRadius: RADIUS.pill},
});
