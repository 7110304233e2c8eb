import {useState, type ReactElement} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {TextField} from '@/components/ui/TextField';
import {useEditor} from '@/hooks/editor/useEditorSession';
import type {TextEntry} from '@/store/editorStore';
import {SPACING} from '@/theme/metrics';

/** The numeric keypad of iOS has no minus sign. */
const SIGNED_NUMBER_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function TextEntryBar({entry}: {entry: TextEntry}): ReactElement {
  const setTextEntry = useEditor(state => state.setTextEntry);
  const [text, setText] = useState(entry.initialText);
  const errorMessage = entry.validateText?.(text);
  const isParagraph = entry.kind === 'paragraph';

  function handleChangeText(nextText: string): void {
    setText(nextText);
    if (!entry.validateText?.(nextText)) {
      entry.onChangeText?.(nextText);
    }
  }

  function handleSubmit(): void {
    if (!errorMessage) {
      setTextEntry(null);
      entry.onSubmit?.(text);
    }
  }

  return (
    <View style={styles.bar}>
      <View style={styles.header}>
        <AppText variant="panelLabel" color="muted" style={styles.label}>
          {entry.label}
        </AppText>
        {!entry.onChangeText && (
          <Button
            isCompact
            variant="secondary"
            label="Cancel"
            onPress={() => setTextEntry(null)}
          />
        )}
        <Button
          isCompact
          label="Done"
          disabled={Boolean(errorMessage)}
          onPress={handleSubmit}
        />
      </View>
      <TextField
        autoFocus
        selectTextOnFocus
        label={entry.label}
        value={text}
        errorMessage={errorMessage}
        multiline={isParagraph}
        autoCorrect={isParagraph}
        keyboardType={
          entry.kind === 'number' ? SIGNED_NUMBER_KEYBOARD : 'default'
        }
        onChangeText={handleChangeText}
        onSubmitEditing={isParagraph ? undefined : handleSubmit}
        style={styles.field}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  label: {flex: 1},
  field: {maxHeight: 92},
});
