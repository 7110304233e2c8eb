import type {ReactElement} from 'react';
import {InlineMessage} from '@/components/ui/InlineMessage';
import {ProgressView} from '@/components/ui/ProgressView';
import {StatusView} from '@/components/ui/StatusView';
import type {ExportOptions} from '@/services/export/Exporter';
import type {VideoFormat} from '@/services/ports/media';
import type {ExportStatus} from '@/store/exportStore';
import {
  describeFallback,
  describeFormat,
  describeProgress,
} from './formatTexts';

const PAUSE_MESSAGES = {
  paused: 'The export is paused while Kinoply is in the background.',
  resumed:
    'The export paused while Kinoply was in the background, and has now carried on.',
};

export function FallbackMessage({
  options,
  format,
}: {
  options: ExportOptions;
  format: VideoFormat | null | undefined;
}): ReactElement | null {
  const text = describeFallback(options, format);
  return text ? <InlineMessage text={text} /> : null;
}

/** The export sheet's content once an export has started. */
export function ExportBody({
  status,
  options,
}: {
  status: Exclude<ExportStatus, {type: 'idle'}>;
  options: ExportOptions;
}): ReactElement {
  switch (status.type) {
    case 'running':
      return (
        <>
          <ProgressView
            label="Export progress"
            percent={status.percent}
            statusText={describeProgress(status)}
          />
          <InlineMessage
            text={
              status.lastPauseEvent
                ? PAUSE_MESSAGES[status.lastPauseEvent]
                : 'Keep Kinoply open. Leaving it pauses the export.'
            }
          />
          <FallbackMessage options={options} format={status.format} />
        </>
      );
    case 'succeeded':
      return (
        <>
          <StatusView
            icon="check-circle"
            iconColor="success"
            title={
              status.destination === 'photos'
                ? 'Saved to Photos'
                : 'Your film is ready'
            }
            detail={describeFormat(status.result.format)}
          />
          <FallbackMessage options={options} format={status.result.format} />
        </>
      );
    default:
      return (
        <StatusView
          icon="alert-circle"
          iconColor={status.type === 'failed' ? 'error' : 'muted'}
          title={status.error.message}
          detail={status.error.detail}
        />
      );
  }
}
