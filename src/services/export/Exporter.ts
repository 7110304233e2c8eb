import type {Project} from '@/engine/film/model';
import type {VideoFormat} from '@/services/ports/media';
import type {FormatOptions} from './exportFormat';

export type ExportDestination = 'photos' | 'share';

export interface ExportOptions extends FormatOptions {
  destination: ExportDestination;
}

export type ExportEvent =
  /** `format` differs from the options when the device cannot encode them. */
  | {type: 'started'; format: VideoFormat}
  | {type: 'progress'; fraction: number}
  /** The app left the foreground, or came back. */
  | {type: 'paused' | 'resumed'};

export interface ExportResult {
  /** A temporary MP4 that is named after the film. */
  path: string;
  format: VideoFormat;
  frameCount: number;
}

export interface ExportJob {
  /** After `cancel` it rejects with the code `cancelled`. A failed job leaves no file. */
  result: Promise<ExportResult>;
  cancel(): void;
}

export interface Exporter {
  start(
    project: Project,
    options: ExportOptions,
    onEvent: (event: ExportEvent) => void,
  ): ExportJob;
}
