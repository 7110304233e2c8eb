import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import {ButtonRow} from '@/components/ui/ButtonRow';
import {useServices} from '@/hooks/useAppContext';
import type {ExportState, ExportStatus} from '@/store/exportStore';

interface ExportActionsProps {
  status: Exclude<ExportStatus, {type: 'idle'}>;
  actions: Omit<ExportState, 'status'>;
  onDone: () => void;
}

/** The export sheet's buttons once an export has started. */
export function ExportActions({
  status,
  actions,
  onDone,
}: ExportActionsProps): ReactElement {
  const {device} = useServices().ports;
  switch (status.type) {
    case 'running':
      return (
        <Button
          variant="secondary"
          label="Cancel"
          onPress={actions.cancelExport}
        />
      );
    case 'failed':
      return <Button label="Try again" onPress={actions.resetExport} />;
    case 'succeeded':
      return (
        <ButtonRow>
          <Button
            variant="secondary"
            icon="share"
            label="Share"
            onPress={() => actions.deliverExport(status.result, 'share')}
          />
          <Button label="Done" onPress={onDone} />
        </ButtonRow>
      );
    case 'undelivered':
      return (
        <>
          <ButtonRow>
            {status.isPhotoAccessDenied && (
              <Button
                variant="secondary"
                label="Open Settings"
                onPress={() => device.openAppSettings()}
              />
            )}
            <Button
              variant="secondary"
              label="Save to Photos"
              onPress={() => actions.deliverExport(status.result, 'photos')}
            />
          </ButtonRow>
          <Button
            icon="share"
            label="Share"
            onPress={() => actions.deliverExport(status.result, 'share')}
          />
        </>
      );
  }
}
