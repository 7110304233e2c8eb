import {useEffect, useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {ExportOptionsForm} from '@/components/Export/ExportOptionsForm';
import {AppText} from '@/components/ui/AppText';
import {BottomSheet} from '@/components/ui/BottomSheet';
import {Button} from '@/components/ui/Button';
import {ProgressBar} from '@/components/ui/ProgressBar';
import {StatusView} from '@/components/ui/StatusView';
import {useServices} from '@/hooks/useAppContext';
import {useStoredProject} from '@/hooks/useStoredProject';
import type {ScreenProps} from '@/navigation/routes';
import type {ExportOptions} from '@/services/export/Exporter';
import {createExportStore} from '@/store/exportStore';

export function ExportSheet({
  navigation,
  route,
}: ScreenProps<'Export'>): ReactElement {
  const {exporter, ports} = useServices();
  const project = useStoredProject(route.params.projectId).value;
  const [exportStore] = useState(() =>
    createExportStore(exporter, ports.sharing),
  );
  const status = useStore(exportStore, state => state.status);
  const {startExport, cancelExport, resetExport} = exportStore.getState();
  const [changes, setChanges] = useState<Partial<ExportOptions>>({});
  const options: ExportOptions = {
    resolution: 1080,
    fps: project?.fps ?? 30,
    codec: 'h264',
    destination: 'photos',
    ...changes,
  };

  useEffect(() => cancelExport, [cancelExport]);

  const footers = {
    idle: (
      <Button
        label="Export film"
        disabled={!project}
        onPress={() => project && startExport(project, options)}
      />
    ),
    running: (
      <Button variant="secondary" label="Cancel" onPress={cancelExport} />
    ),
    succeeded: <Button label="Done" onPress={navigation.goBack} />,
    failed: <Button label="Try again" onPress={resetExport} />,
  };

  return (
    <BottomSheet
      title="Export"
      isDismissible={status.type !== 'running'}
      onClose={navigation.goBack}
      footer={footers[status.type]}>
      {status.type === 'idle' && (
        <ExportOptionsForm
          options={options}
          onChange={change => setChanges({...changes, ...change})}
        />
      )}
      {status.type === 'running' && (
        <>
          <AppText variant="screenTitle">{`${status.percent}%`}</AppText>
          <ProgressBar label="Export progress" percent={status.percent} />
          {status.format && status.format.codec !== options.codec && (
            <AppText variant="subtitle" color="muted">
              This device can't encode HEVC, so the film is exported in H.264.
            </AppText>
          )}
        </>
      )}
      {status.type === 'succeeded' && (
        <StatusView
          icon="check-circle"
          iconColor="success"
          title={
            options.destination === 'photos'
              ? 'Saved to Photos'
              : 'Your film is ready'
          }
        />
      )}
      {status.type === 'failed' && (
        <StatusView
          icon="alert-circle"
          iconColor="error"
          title={status.error.message}
          detail={status.error.detail}
        />
      )}
    </BottomSheet>
  );
}
