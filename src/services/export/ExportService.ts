import type {Project} from '@/engine/film/model';
import {
  FRAME_EPSILON,
  framesToMs,
  getFilmDurationMs,
  msToFrames,
} from '@/engine/film/time';
import {
  createStagingDirectory,
  removeTemporaryPath,
  toSharedFileName,
} from '@/services/paths';
import type {PartWriter, VideoFormat} from '@/services/ports/media';
import {hasErrorCode, throwIfCancelled} from '@/services/ports/PortError';
import type {Ports} from '@/services/ports/Ports';
import type {Renderer} from '@/services/render/Renderer';
import {NOT_ENOUGH_STORAGE} from '@/services/toUserError';
import {formatBytes} from '@/utils/format';
import {UserError} from '@/utils/UserError';
import type {
  ExportEvent,
  Exporter,
  ExportJob,
  ExportOptions,
  ExportResult,
} from './Exporter';
import {estimateExportBytes, listCandidateFormats} from './exportFormat';

interface ExportRun {
  project: Project;
  options: ExportOptions;
  signal: AbortSignal;
  onEvent: (event: ExportEvent) => void;
}

export class ExportService implements Exporter {
  constructor(
    private readonly ports: Pick<Ports, 'files' | 'encoder' | 'gpu' | 'device'>,
    private readonly createRenderer: () => Renderer,
  ) {}

  start(
    project: Project,
    options: ExportOptions,
    onEvent: (event: ExportEvent) => void,
  ): ExportJob {
    const controller = new AbortController();
    return {
      result: this.runExport({
        project,
        options,
        onEvent,
        signal: controller.signal,
      }),
      cancel: () => controller.abort(),
    };
  }

  private async runExport(run: ExportRun): Promise<ExportResult> {
    const {files, encoder, device} = this.ports;
    const formats = listCandidateFormats(run.project.aspect, run.options);
    await this.checkFreeSpace(run, formats[0]);
    const directory = await createStagingDirectory(files);
    const partPath = `${directory}/parts/0.mp4`;
    const path = `${directory}/${toSharedFileName(run.project.name, '.mp4')}`;
    device.setKeepAwake(true);
    try {
      await files.makeDirectory(`${directory}/parts`);
      const {writer, format} = await this.openFirstSupportedFormat(
        partPath,
        formats,
      );
      run.onEvent({type: 'started', format});
      const frameCount = await this.encodeFrames(run, writer, format);
      await encoder.assembleParts([partPath], null, path, run.signal);
      throwIfCancelled(run.signal);
      await removeTemporaryPath(files, `${directory}/parts`);
      return {path, format, frameCount};
    } catch (error) {
      await removeTemporaryPath(files, directory);
      throw error;
    } finally {
      device.setKeepAwake(false);
    }
  }

  private async checkFreeSpace(
    {project, options}: ExportRun,
    format: VideoFormat,
  ): Promise<void> {
    // The parts, the joined file and the copy in Photos exist at the same time.
    const copyCount = options.destination === 'photos' ? 3 : 2;
    const requiredBytes =
      estimateExportBytes(format, getFilmDurationMs(project)) * copyCount;
    if ((await this.ports.files.getFreeBytes()) < requiredBytes) {
      throw new UserError(
        NOT_ENOUGH_STORAGE,
        `This export needs about ${formatBytes(requiredBytes)} free.`,
      );
    }
  }

  private async openFirstSupportedFormat(
    path: string,
    formats: VideoFormat[],
  ): Promise<{writer: PartWriter; format: VideoFormat}> {
    const {encoder} = this.ports;
    for (const format of formats) {
      try {
        if (await encoder.supportsFormat(format)) {
          return {writer: await encoder.openPart(path, format), format};
        }
      } catch (error) {
        // Some encoders claim a format and then refuse to be configured with it.
        if (!hasErrorCode(error, 'unsupportedFormat')) {
          throw error;
        }
      }
    }
    throw new UserError(
      "This device can't encode this film.",
      'Try a lower frame rate.',
    );
  }

  private async encodeFrames(
    {project, signal, onEvent}: ExportRun,
    writer: PartWriter,
    format: VideoFormat,
  ): Promise<number> {
    const frameCount = Math.ceil(
      msToFrames(getFilmDurationMs(project), format.fps) - FRAME_EPSILON,
    );
    const renderer = this.createRenderer();
    let surface;
    try {
      surface = this.ports.gpu.createSurface(format);
      for (let index = 0; index < frameCount; index++) {
        throwIfCancelled(signal);
        await renderer.render(project, framesToMs(index, format.fps), surface, {
          looksAhead: true,
        });
        await writer.addFrame(surface, index);
        onEvent({type: 'progress', fraction: (index + 1) / frameCount});
      }
      await writer.finish();
      return frameCount;
    } catch (error) {
      await writer.abort();
      throw error;
    } finally {
      surface?.dispose();
      await renderer.closeDecoders();
    }
  }
}
