import {createStore, type StoreApi} from 'zustand';
import type {Project} from '@/engine/film/model';
import type {
  ExportDestination,
  Exporter,
  ExportEvent,
  ExportJob,
  ExportOptions,
  ExportResult,
} from '@/services/export/Exporter';
import {getParentDirectory, removeTemporaryPath} from '@/services/paths';
import type {VideoFormat} from '@/services/ports/media';
import {hasErrorCode} from '@/services/ports/PortError';
import type {Ports} from '@/services/ports/Ports';
import {toUserError} from '@/services/toUserError';
import {UserError} from '@/utils/UserError';

/** An estimate from less work than this is mostly noise. */
const MIN_ESTIMATE_ELAPSED_MS = 1000;

export interface RunningExport {
  type: 'running';
  percent: number;
  remainingMs: number | null;
  format: VideoFormat | null;
  lastPauseEvent: 'paused' | 'resumed' | null;
}

export type ExportStatus =
  | {type: 'idle'}
  | RunningExport
  | {type: 'succeeded'; result: ExportResult; destination: ExportDestination}
  /** The file is complete, but Photos or the share sheet refused it. */
  | {
      type: 'undelivered';
      result: ExportResult;
      error: UserError;
      isPhotoAccessDenied: boolean;
    }
  | {type: 'failed'; error: UserError};

export interface ExportState {
  status: ExportStatus;
  startExport(project: Project, options: ExportOptions): Promise<void>;
  deliverExport(
    result: ExportResult,
    destination: ExportDestination,
  ): Promise<void>;
  cancelExport(): void;
  /** Cancels a running export, or removes a finished file, and returns to the options. */
  resetExport(): void;
}

export function createExportStore(
  exporter: Exporter,
  {sharing, files}: Pick<Ports, 'sharing' | 'files'>,
): StoreApi<ExportState> {
  let job: ExportJob | null = null;
  /** The first progress since the start or the last pause, from which the speed is measured. */
  let baseline: {timeMs: number; fraction: number} | null = null;
  /** Another app may still be reading it, so the next launch removes it. */
  let sharedPath: string | null = null;

  function estimateRemainingMs(fraction: number): number | null {
    if (!baseline || fraction < baseline.fraction) {
      baseline = {timeMs: Date.now(), fraction};
    }
    const elapsedMs = Date.now() - baseline.timeMs;
    const doneFraction = fraction - baseline.fraction;
    return elapsedMs < MIN_ESTIMATE_ELAPSED_MS || doneFraction === 0
      ? null
      : (elapsedMs * (1 - fraction)) / doneFraction;
  }

  function applyEvent(
    status: RunningExport,
    event: ExportEvent,
  ): RunningExport {
    if (event.type === 'progress') {
      const percent = Math.floor(event.fraction * 100);
      const remainingMs = estimateRemainingMs(event.fraction);
      const isFirstEstimate =
        status.remainingMs === null && remainingMs !== null;
      return percent !== status.percent || isFirstEstimate
        ? {...status, percent, remainingMs}
        : status;
    }
    baseline = null;
    return event.type === 'started'
      ? {...status, format: event.format}
      : {...status, lastPauseEvent: event.type};
  }

  return createStore<ExportState>((set, get) => ({
    status: {type: 'idle'},

    async startExport(project, options) {
      set({
        status: {
          type: 'running',
          percent: 0,
          remainingMs: null,
          format: null,
          lastPauseEvent: null,
        },
      });
      try {
        job = exporter.start(project, options, event =>
          set(({status}) => ({
            status:
              status.type === 'running' ? applyEvent(status, event) : status,
          })),
        );
        await get().deliverExport(await job.result, options.destination);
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

    async deliverExport(result, destination) {
      const succeeded = {
        status: {type: 'succeeded', result, destination},
      } as const;
      try {
        if (destination === 'photos') {
          await sharing.saveVideoToPhotos(result.path);
          set(succeeded);
        } else {
          sharedPath = result.path;
          set(succeeded);
          await sharing.shareFile(result.path, 'video/mp4');
        }
      } catch (cause) {
        const message =
          destination === 'photos'
            ? "Your film is ready, but it isn't in Photos."
            : "Your film is ready, but it wasn't shared.";
        const isPhotoAccessDenied = hasErrorCode(cause, 'permissionDenied');
        const error = isPhotoAccessDenied
          ? new UserError(
              message,
              'Allow photo access in Settings, or share the film instead.',
            )
          : toUserError(cause, message);
        set({
          status: {type: 'undelivered', result, error, isPhotoAccessDenied},
        });
      }
    },

    cancelExport: () => job?.cancel(),

    resetExport() {
      const {status} = get();
      job?.cancel();
      if ('result' in status && status.result.path !== sharedPath) {
        removeTemporaryPath(files, getParentDirectory(status.result.path));
      }
      set({status: {type: 'idle'}});
    },
  }));
}
