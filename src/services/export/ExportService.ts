import type {Project} from '@/engine/film/model';
import {framesToMs, getFilmDurationMs} from '@/engine/film/time';
import {
  createStagingDirectory,
  removeTemporaryPath,
  toSharedFileName,
} from '@/services/paths';
import type {VideoFormat} from '@/services/ports/media';
import {hasErrorCode, throwIfCancelled} from '@/services/ports/PortError';
import type {Ports} from '@/services/ports/Ports';
import type {Renderer} from '@/services/render/Renderer';
import {requireFreeSpace} from '@/services/requireFreeSpace';
import type {SoundService} from '@/services/sound/SoundService';
import {UserError} from '@/utils/UserError';
import type {
  ExportEvent,
  Exporter,
  ExportJob,
  ExportOptions,
  ExportResult,
} from './Exporter';
import {
  estimateRequiredBytes,
  getExportFrameCount,
  listCandidateFormats,
} from './exportFormat';
import {PartSequence} from './PartSequence';
import {runInForeground} from './runInForeground';

interface ExportRun {
  project: Project;
  options: ExportOptions;
  signal: AbortSignal;
  /** Stops both the picture and the sound. The job rejects with the first error given. */
  abortWithError: (error: unknown) => void;
  onEvent: (event: ExportEvent) => void;
}

export class ExportService implements Exporter {
  constructor(
    private readonly ports: Pick<
      Ports,
      'files' | 'encoder' | 'gpu' | 'device' | 'appState'
    >,
    private readonly createRenderer: () => Renderer,
    private readonly sound: SoundService,
  ) {}

  start(
    project: Project,
    options: ExportOptions,
    onEvent: (event: ExportEvent) => void,
  ): ExportJob {
    const controller = new AbortController();
    const {signal} = controller;
    let firstError: unknown;
    function abortWithError(error: unknown): void {
      firstError ??= error;
      controller.abort();
    }
    return {
      result: this.runExport({
        project,
        options,
        onEvent,
        signal,
        abortWithError,
      }).catch(error => Promise.reject(firstError ?? error)),
      cancel: () => controller.abort(),
    };
  }

  private async runExport(run: ExportRun): Promise<ExportResult> {
    const {files, device, appState} = this.ports;
    const {project, options} = run;
    const formats = listCandidateFormats(project.aspect, options);
    const directory = await createStagingDirectory(files);
    const unsubscribe = appState.subscribe(isActive =>
      run.onEvent({type: isActive ? 'resumed' : 'paused'}),
    );
    device.setKeepAwake(true);
    try {
      return await this.exportInFirstSupportedFormat(run, formats, directory);
    } catch (error) {
      await removeTemporaryPath(files, directory);
      throw error;
    } finally {
      device.setKeepAwake(false);
      unsubscribe();
    }
  }

  private async exportInFirstSupportedFormat(
    run: ExportRun,
    formats: VideoFormat[],
    directory: string,
  ): Promise<ExportResult> {
    for (const format of formats) {
      try {
        if (await this.ports.encoder.supportsFormat(format)) {
          return await this.exportInFormat(run, format, directory);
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

  private async exportInFormat(
    run: ExportRun,
    format: VideoFormat,
    directory: string,
  ): Promise<ExportResult> {
    const {files} = this.ports;
    const {project, options, signal, onEvent} = run;
    const workDirectory = `${directory}/parts`;
    const path = `${directory}/${toSharedFileName(project.name, '.mp4')}`;
    await files.removePath(workDirectory);
    await requireFreeSpace(
      files,
      estimateRequiredBytes(
        format,
        getFilmDurationMs(project),
        options.destination,
      ),
    );
    await files.makeDirectory(workDirectory);
    onEvent({type: 'started', format});

    const frameCount = getExportFrameCount(project, format.fps);
    // The sound is mixed and encoded alongside the picture.
    const soundController = new AbortController();
    signal.addEventListener('abort', () => soundController.abort());
    const pendingSoundPath = this.encodeSound(
      {...run, signal: soundController.signal},
      framesToMs(frameCount, format.fps),
      workDirectory,
    );
    pendingSoundPath.catch(error => {
      if (!soundController.signal.aborted) {
        run.abortWithError(error);
      }
    });
    try {
      let isJoined = false;
      while (!isJoined) {
        const partPaths = await this.encodePicture(run, format, workDirectory);
        isJoined = await this.joinParts(
          run,
          partPaths,
          await pendingSoundPath,
          path,
        );
      }
    } catch (error) {
      if (!hasErrorCode(error, 'unsupportedFormat')) {
        run.abortWithError(error);
      }
      soundController.abort();
      await Promise.allSettled([pendingSoundPath]);
      throw error;
    }
    throwIfCancelled(signal);
    await removeTemporaryPath(files, workDirectory);
    return {path, format, frameCount};
  }

  /** Returns the path of the encoded mix, or null for a film with no sound. */
  private encodeSound(
    {project, signal}: ExportRun,
    durationMs: number,
    directory: string,
  ): Promise<string | null> {
    const {files, encoder, appState} = this.ports;
    const pcmPath = `${directory}/mix.pcm`;
    const soundPath = `${directory}/mix.encoded`;
    return runInForeground(appState, signal, async () => {
      await files.removePath(pcmPath);
      const hasSound = await this.sound.writeMix(
        project,
        durationMs,
        pcmPath,
        signal,
      );
      if (!hasSound) {
        return null;
      }
      await encoder.encodeSound(pcmPath, soundPath, signal);
      return soundPath;
    });
  }

  /** Returns the paths of the parts. */
  private async encodePicture(
    {project, signal, onEvent}: ExportRun,
    format: VideoFormat,
    directory: string,
  ): Promise<string[]> {
    const parts = new PartSequence(
      this.ports,
      this.createRenderer(),
      project,
      format,
      directory,
    );
    while (!parts.isComplete()) {
      await runInForeground(this.ports.appState, signal, () =>
        parts.encodeNextPart(signal, fraction =>
          onEvent({type: 'progress', fraction}),
        ),
      );
    }
    return parts.paths;
  }

  /** Returns false when the parts have different codec headers, so that the picture must be encoded again. */
  private async joinParts(
    {signal}: ExportRun,
    partPaths: string[],
    soundPath: string | null,
    outputPath: string,
  ): Promise<boolean> {
    const {files, encoder, appState} = this.ports;
    try {
      await runInForeground(appState, signal, async () => {
        await files.removePath(outputPath);
        await (partPaths.length === 1 && soundPath === null
          ? files.moveFile(partPaths[0], outputPath)
          : encoder.assembleParts(partPaths, soundPath, outputPath, signal));
      });
      return true;
    } catch (error) {
      if (partPaths.length > 1 && hasErrorCode(error, 'unsupportedFormat')) {
        return false;
      }
      throw error;
    }
  }
}
