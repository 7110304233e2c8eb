import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActionRow} from '@/components/ui/ActionRow';
import {BottomSheet} from '@/components/ui/BottomSheet';
import {ConfirmDialog} from '@/components/ui/ConfirmDialog';
import {InlineError} from '@/components/ui/InlineMessage';
import {useAction} from '@/hooks/useAction';
import {useServices} from '@/hooks/useAppContext';
import {useAppTheme} from '@/hooks/useAppTheme';
import type {ScreenProps} from '@/navigation/routes';
import {SPACING} from '@/theme/metrics';

export function ProjectOptionsSheet({
  navigation,
  route,
}: ScreenProps<'ProjectOptions'>): ReactElement {
  const {projectId, name, isDamaged} = route.params;
  const {colors} = useAppTheme();
  const {library} = useServices();
  const {isRunning, error, runAction} = useAction();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function handleDuplicate(): void {
    runAction("The film couldn't be duplicated.", () =>
      library.duplicateProject(projectId).then(navigation.goBack),
    );
  }

  function handleDelete(): void {
    setIsConfirmingDelete(false);
    runAction("The film couldn't be deleted.", () =>
      library.deleteProject(projectId).then(navigation.goBack),
    );
  }

  return (
    <>
      <BottomSheet
        title={name}
        isDismissible={!isRunning}
        onClose={navigation.goBack}>
        <View>
          {!isDamaged && (
            <View style={[styles.actions, {borderColor: colors.border}]}>
              <ActionRow
                icon="film"
                label="Open"
                onPress={() => navigation.replace('Editor', {projectId})}
              />
              <ActionRow
                icon="edit-2"
                label="Rename"
                onPress={() =>
                  navigation.replace('RenameProject', {projectId, name})
                }
              />
              <ActionRow
                icon="copy"
                label="Duplicate"
                disabled={isRunning}
                onPress={handleDuplicate}
              />
              <ActionRow
                icon="share"
                label="Share project"
                description="One file with every layer and all media"
                onPress={() =>
                  navigation.replace('SharePackage', {projectId, name})
                }
              />
            </View>
          )}
          <ActionRow
            isDestructive
            icon="trash-2"
            label="Delete"
            disabled={isRunning}
            onPress={() => setIsConfirmingDelete(true)}
          />
        </View>
        <InlineError error={error} />
      </BottomSheet>
      {isConfirmingDelete && (
        <ConfirmDialog
          title={`Delete “${name}”?`}
          message="This can't be undone. Your originals in Photos and Files stay."
          confirmLabel="Delete film"
          onCancel={() => setIsConfirmingDelete(false)}
          onConfirm={handleDelete}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    marginBottom: SPACING.sm,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
  },
});
