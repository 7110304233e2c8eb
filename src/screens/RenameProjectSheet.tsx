import {useState, type ReactElement} from 'react';
import {ProjectNameField} from '@/components/Projects/ProjectNameField';
import {BottomSheet} from '@/components/ui/BottomSheet';
import {Button} from '@/components/ui/Button';
import {InlineError} from '@/components/ui/InlineMessage';
import {validateProjectName} from '@/engine/film/projectName';
import {useAction} from '@/hooks/useAction';
import {useServices} from '@/hooks/useAppContext';
import type {ScreenProps} from '@/navigation/routes';

export function RenameProjectSheet({
  navigation,
  route,
}: ScreenProps<'RenameProject'>): ReactElement {
  const {library} = useServices();
  const {isRunning, error, runAction} = useAction();
  const [name, setName] = useState(route.params.name);
  const canSave = !isRunning && validateProjectName(name) === null;

  function handleSave(): void {
    runAction("The film couldn't be renamed.", () =>
      library
        .renameProject(route.params.projectId, name)
        .then(navigation.goBack),
    );
  }

  return (
    <BottomSheet
      title="Rename film"
      onClose={navigation.goBack}
      footer={<Button label="Save" disabled={!canSave} onPress={handleSave} />}>
      <ProjectNameField
        autoFocus
        value={name}
        onChangeText={setName}
        onSubmitEditing={canSave ? handleSave : undefined}
      />
      <InlineError error={error} />
    </BottomSheet>
  );
}
