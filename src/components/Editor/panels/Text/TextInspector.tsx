import {useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {PanelSection} from '@/components/Editor/panels/PanelColumns';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {ChipRow} from '@/components/ui/ChipRow';
import {Icon} from '@/components/ui/Icon';
import {IconButton} from '@/components/ui/IconButton';
import {PressableView} from '@/components/ui/PressableView';
import type {Clip} from '@/engine/film/model';
import {resolveTextProps} from '@/engine/text/textProps';
import {useTextEditing} from '@/hooks/editor/useTextEditing';
import {useAppTheme} from '@/hooks/useAppTheme';
import {SPACING} from '@/theme/metrics';
import {ColorSlotEditor, ColorSlotList} from './ColorSlots';
import {FontPicker} from './FontPicker';
import {RevealSection} from './RevealSection';
import {
  OutlineSection,
  ShadowSection,
  LayoutSection,
  SpacingSection,
} from './StyleSections';

const SECTIONS = {
  Font: FontPicker,
  Layout: LayoutSection,
  Colours: ColorSlotList,
  Reveal: RevealSection,
  Spacing: SpacingSection,
  Outline: OutlineSection,
  Shadow: ShadowSection,
};

type SectionName = keyof typeof SECTIONS;

const SECTION_CHOICES = (Object.keys(SECTIONS) as SectionName[]).map(name => ({
  value: name,
  label: name,
}));

interface TextInspectorProps {
  clip: Clip;
  onChangePreset: () => void;
  onAddText: () => void;
}

export function TextInspector({
  clip,
  onChangePreset,
  onAddText,
}: TextInspectorProps): ReactElement {
  const {colors} = useAppTheme();
  const {editWords} = useTextEditing();
  const [sectionName, setSectionName] = useState<SectionName>('Layout');
  const [colorSlotKey, setColorSlotKey] = useState<string | null>(null);
  const {text} = resolveTextProps(clip.payload);
  const Section = SECTIONS[sectionName];
  const singleLineText = text.trim().replace(/\s+/g, ' ');

  const wordsLabel = singleLineText || 'Type your words';

  if (colorSlotKey !== null) {
    return (
      <ColorSlotEditor
        clip={clip}
        slotKey={colorSlotKey}
        onEditColor={setColorSlotKey}
      />
    );
  }
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.body}>
      <View style={styles.header}>
        <PressableView
          aria-label={`Edit words: ${wordsLabel}`}
          onPress={() => editWords(clip.id, text)}
          style={styles.wordsTarget}>
          <View style={[styles.words, {borderColor: colors.track}]}>
            <Icon name="edit-2" size={16} color="muted" />
            <AppText
              variant="chip"
              color={singleLineText ? 'text' : 'muted'}
              numberOfLines={1}
              style={styles.wordsLabel}>
              {wordsLabel}
            </AppText>
          </View>
        </PressableView>
        <Button
          isCompact
          variant="secondary"
          label="Change preset"
          onPress={onChangePreset}
        />
        <IconButton icon="plus" label="Add text" onPress={onAddText} />
      </View>
      <ChipRow
        role="tab"
        label="Text settings"
        choices={SECTION_CHOICES}
        selectedValue={sectionName}
        onSelect={setSectionName}
      />
      <PanelSection key={clip.id}>
        <Section clip={clip} onEditColor={setColorSlotKey} />
      </PanelSection>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: {flexGrow: 1, paddingTop: SPACING.xs},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  wordsTarget: {flex: 1, justifyContent: 'center', marginRight: SPACING.sm},
  words: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: 12,
  },
  wordsLabel: {flex: 1},
});
