import {useState, type ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {PressableView} from '@/components/ui/PressableView';
import {FILM_FONTS} from '@/data/fonts';
import {resolveTextProps} from '@/engine/text/textProps';
import {useTextEditing} from '@/hooks/editor/useTextEditing';
import {useAppTheme} from '@/hooks/useAppTheme';
import {RADIUS, SPACING} from '@/theme/metrics';
import type {SectionProps} from './sectionProps';

const CARD_WIDTH_PT = 92;
const CARD_STEP_PT = CARD_WIDTH_PT + SPACING.sm;

export function FontPicker({clip}: SectionProps): ReactElement {
  const {colors} = useAppTheme();
  const {setTextProps} = useTextEditing();
  const {fontFamily} = resolveTextProps(clip.payload);
  const [initialIndex] = useState(() =>
    Math.max(0, FILM_FONTS.findIndex(font => font.family === fontFamily) - 1),
  );
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label="Font"
      data={FILM_FONTS}
      extraData={fontFamily}
      keyExtractor={font => font.family}
      initialScrollIndex={initialIndex}
      getItemLayout={(_fonts, index) => ({
        index,
        length: CARD_STEP_PT,
        offset: index * CARD_STEP_PT,
      })}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({item: {family, postScriptName}}) => {
        const isSelected = family === fontFamily;
        return (
          <PressableView
            role="radio"
            aria-label={family}
            aria-checked={isSelected}
            onPress={() => setTextProps(clip.id, {fontFamily: family})}
            style={[
              styles.card,
              {backgroundColor: isSelected ? colors.text : colors.raised},
            ]}>
            <AppText
              variant="screenTitle"
              color={isSelected ? 'background' : 'text'}
              maxFontSizeMultiplier={1}
              numberOfLines={1}
              style={[styles.specimen, {fontFamily: postScriptName}]}>
              Ag
            </AppText>
            <AppText
              variant="tab"
              color={isSelected ? 'background' : 'muted'}
              numberOfLines={2}
              style={styles.name}>
              {family}
            </AppText>
          </PressableView>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 0},
  content: {paddingLeft: SPACING.lg, paddingRight: SPACING.sm},
  card: {
    width: CARD_WIDTH_PT,
    minHeight: 88,
    marginRight: SPACING.sm,
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  specimen: {lineHeight: 54, textAlign: 'center'},
  name: {textAlign: 'center'},
});
