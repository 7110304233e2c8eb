import type {ReactElement} from 'react';
import {TaskSheet} from '@/components/Projects/TaskSheet';
import {useServices} from '@/hooks/useAppContext';
import {useCancellableTask} from '@/hooks/useCancellableTask';
import type {ScreenProps} from '@/navigation/routes';
import {PACKAGE_MIME_TYPE} from '@/services/packages/PackageService';

export function SharePackageSheet({
  navigation,
  route,
}: ScreenProps<'SharePackage'>): ReactElement {
  const {packages, projectStore, ports} = useServices();
  const status = useCancellableTask(async options => {
    const path = await packages.writePackage(
      await projectStore.getProject(route.params.projectId),
      options,
    );
    await ports.sharing.shareFile(path, PACKAGE_MIME_TYPE);
    if (!options.signal.aborted) {
      navigation.goBack();
    }
  });
  return (
    <TaskSheet
      title="Share project"
      subject={route.params.name}
      failureMessage="The project couldn't be shared."
      status={status}
      onClose={navigation.goBack}
    />
  );
}
