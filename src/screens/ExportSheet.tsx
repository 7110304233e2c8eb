import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {ExportActions} from '@/components/Export/ExportActions';
import {ExportBody, FallbackMessage} from '@/components/Export/ExportBody';
import {ExportOptionsForm} from '@/components/Export/ExportOptionsForm';
import {BottomSheet} from '@/components/ui/BottomSheet';
import {Button} from '@/components/ui/Button';
import {InlineError, InlineMessage} from '@/components/ui/InlineMessage';
import {FRAME_RATES} from '@/engine/film/constants';
import type {Project} from '@/engine/film/model';
import {getFilmDurationMs} from '@/engine/film/time';
import {useServices} from '@/hooks/useAppContext';
import {useExportPreflight} from '@/hooks/useExportPreflight';
import {useStoredProject} from '@/hooks/useStoredProject';
import type {ScreenProps} from '@/navigation/routes';
import type {ExportOptions} from '@/services/export/Exporter';
import {estimateExportBytes} from '@/services/export/exportFormat';
import {toUserError} from '@/services/toUserError';
import {createExportStore} from '@/store/exportStore';
import {formatBytes, formatDuration} from '@/utils/format';

function ExportFlow({
  project,
  onClose,
}: {
  project: Project;
  onClose: () => void;
}): ReactElement {
  const {exporter, ports} = useServices();
  const [exportStore] = useState(() => createExportStore(exporter, ports));
  const status = useStore(exportStore, state => state.status);
  const actions = exportStore.getState();
  const [options, setOptions] = useState<ExportOptions>({
    resolution: 1080,
    fps: FRAME_RATES.find(fps => fps >= project.fps) ?? project.fps,
    codec: 'h264',
    destination: 'photos',
  });
  const preflight = useExportPreflight(project, options);
  const durationMs = getFilmDurationMs(project);
  const isRunning = status.type === 'running';

  useEffect(() => actions.resetExport, [actions.resetExport]);
  // Only Cancel stops an export, so a stray back gesture cannot discard minutes of work.
  usePreventRemove(isRunning, () => undefined);

  const sizeText = preflight?.format
    ? ` · about ${formatBytes(estimateExportBytes(preflight.format, durationMs))}`
    : '';
  const footer =
    status.type === 'idle' ? (
      <>
        {preflight?.storageError ? (
          <InlineError error={preflight.storageError} />
        ) : (
          <InlineMessage
            text={`${formatDuration(durationMs)}${sizeText} · no watermark`}
          />
        )}
        <FallbackMessage options={options} format={preflight?.format} />
        <Button
          label="Export film"
          onPress={() => actions.startExport(project, options)}
        />
      </>
    ) : (
      <ExportActions status={status} actions={actions} onDone={onClose} />
    );

  return (
    <BottomSheet
      title="Export"
      isDismissible={!isRunning}
      onClose={onClose}
      footer={footer}>
      {status.type === 'idle' ? (
        <ExportOptionsForm
          options={options}
          maxShortSide={preflight?.maxShortSide ?? Infinity}
          onChange={changes => setOptions({...options, ...changes})}
        />
      ) : (
        <ExportBody status={status} options={options} />
      )}
    </BottomSheet>
  );
}

export function ExportSheet({
  navigation,
  route,
}: ScreenProps<'Export'>): ReactElement | undefined {
  const {value: project, error} = useStoredProject(route.params.projectId);
  if (error) {
    return (
      <BottomSheet title="Export" onClose={navigation.goBack}>
        <InlineError error={toUserError(error)} />
      </BottomSheet>
    );
  }
  return (
    project && <ExportFlow project={project} onClose={navigation.goBack} />
  );
}
