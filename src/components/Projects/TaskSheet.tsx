import type {ReactElement} from 'react';
import {BottomSheet} from '@/components/ui/BottomSheet';
import {Button} from '@/components/ui/Button';
import {ProgressView} from '@/components/ui/ProgressView';
import {StatusView} from '@/components/ui/StatusView';
import type {TaskStatus} from '@/hooks/useCancellableTask';
import {toUserError} from '@/services/toUserError';

interface TaskSheetProps {
  title: string;
  subject: string;
  failureMessage: string;
  status: TaskStatus;
  onClose: () => void;
}

/** The progress of a cancellable task, or its failure. */
export function TaskSheet({
  title,
  subject,
  failureMessage,
  status,
  onClose,
}: TaskSheetProps): ReactElement {
  const error = status.error ? toUserError(status.error, failureMessage) : null;
  return (
    <BottomSheet
      title={title}
      isDismissible={error !== null}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          label={error ? 'OK' : 'Cancel'}
          onPress={onClose}
        />
      }>
      {error ? (
        <StatusView
          icon="alert-circle"
          iconColor="error"
          title={error.message}
          detail={error.detail}
        />
      ) : (
        <ProgressView
          label={title}
          percent={status.percent}
          statusText={subject}
        />
      )}
    </BottomSheet>
  );
}
