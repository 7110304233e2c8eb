import {createStore, type StoreApi} from 'zustand';
import type {Project} from '@/engine/film/model';
import type {
  Exporter,
  ExportJob,
  ExportOptions,
  ExportResult,
} from '@/services/export/Exporter';
import type {VideoFormat} from '@/services/ports/media';
import {hasErrorCode} from '@/services/ports/PortError';
import type {SharingPort} from '@/services/ports/system';
import {toUserError} from '@/services/toUserError';
import type {UserError} from '@/utils/UserError';

export type ExportStatus =
  | {type: 'idle'}
  | {type: 'running'; percent: number; format: VideoFormat | null}
  | {type: 'succeeded'; result: ExportResult}
  | {type: 'failed'; error: UserError};

export interface ExportState {
  status: ExportStatus;
  startExport(project: Project, options: ExportOptions): Promise<void>;
  cancelExport(): void;
  resetExport(): void;
}

export function createExportStore(
  exporter: Exporter,
  sharing: SharingPort,
): StoreApi<ExportState> {
  let job: ExportJob | null = null;

  return createStore<ExportState>((set, get) => ({
    status: {type: 'idle'},

    async startExport(project, options) {
      set({status: {type: 'running', percent: 0, format: null}});
      try {
        job = exporter.start(project, options, event => {
          const {status} = get();
          if (status.type !== 'running') {
            return;
          }
          if (event.type === 'started') {
            set({status: {...status, format: event.format}});
          } else if (Math.floor(event.fraction * 100) !== status.percent) {
            set({
              status: {...status, percent: Math.floor(event.fraction * 100)},
            });
          }
        });
        const result = await job.result;
        await (options.destination === 'photos'
          ? sharing.saveVideoToPhotos(result.path)
          : sharing.shareFile(result.path, 'video/mp4'));
        set({status: {type: 'succeeded', result}});
      } catch (error) {
        set({
          status: hasErrorCode(error, 'cancelled')
            ? {type: 'idle'}
            : {
                type: 'failed',
                error: toUserError(error, "The export didn't finish."),
              },
        });
      }
    },

    cancelExport: () => job?.cancel(),
    resetExport: () => set({status: {type: 'idle'}}),
  }));
}
