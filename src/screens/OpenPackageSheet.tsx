import type {ReactElement} from 'react';
import {TaskSheet} from '@/components/Projects/TaskSheet';
import {UNOPENABLE_FILM} from '@/engine/film/readDocument';
import {useServices} from '@/hooks/useAppContext';
import {useCancellableTask} from '@/hooks/useCancellableTask';
import type {ScreenProps} from '@/navigation/routes';

export function OpenPackageSheet({
  navigation,
  route,
}: ScreenProps<'OpenPackage'>): ReactElement {
  const {library} = useServices();
  const {file} = route.params;
  const status = useCancellableTask(async options => {
    const project = await library.openPickedPackage(file, options);
    if (!options.signal.aborted) {
      navigation.replace('Editor', {projectId: project.id});
    }
  });
  return (
    <TaskSheet
      title="Open project"
      subject={file.name}
      failureMessage={UNOPENABLE_FILM}
      status={status}
      onClose={navigation.goBack}
    />
  );
}
