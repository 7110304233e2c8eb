import type {SkSurface} from '@shopify/react-native-skia';
import type {Project} from '@/engine/film/model';
import {framesToMs} from '@/engine/film/time';
import {removeTemporaryPath} from '@/services/paths';
import type {VideoFormat} from '@/services/ports/media';
import {throwIfCancelled} from '@/services/ports/PortError';
import type {Ports} from '@/services/ports/Ports';
import type {Renderer} from '@/services/render/Renderer';
import {getExportFrameCount} from './exportFormat';

/** One is drawn on while the encoder reads the other. */
const SURFACE_COUNT = 2;
/** An export never goes back, so its memory need not grow with the film. */
const MAX_IDLE_SECONDS = 3;

/** Encodes a film's picture as consecutive files. Leaving the foreground ends the current one. */
export class PartSequence {
  private readonly frameCount: number;
  readonly paths: string[] = [];
  private encodedFrameCount = 0;

  constructor(
    private readonly ports: Pick<
      Ports,
      'files' | 'encoder' | 'gpu' | 'appState'
    >,
    private readonly renderer: Renderer,
    private readonly project: Project,
    private readonly format: VideoFormat,
    private readonly directory: string,
  ) {
    this.frameCount = getExportFrameCount(project, format.fps);
  }

  isComplete(): boolean {
    return this.encodedFrameCount === this.frameCount;
  }

  /** A part that fails is discarded whole, so the next call encodes its frames again. */
  async encodeNextPart(
    signal: AbortSignal,
    onProgress: (fraction: number) => void,
  ): Promise<void> {
    const {files, encoder, gpu, appState} = this.ports;
    const {format, encodedFrameCount: firstFrame} = this;
    const path = `${this.directory}/${this.paths.length}.mp4`;
    await removeTemporaryPath(files, path);
    const writer = await encoder.openPart(path, format);
    const surfaces: SkSurface[] = [];
    try {
      let frame = firstFrame;
      do {
        throwIfCancelled(signal);
        const surface = (surfaces[frame % SURFACE_COUNT] ??=
          gpu.createSurface(format));
        await this.renderer.render(
          this.project,
          framesToMs(frame, format.fps),
          surface,
          {
            looksAhead: true,
            fps: format.fps,
            maxIdleFrameCount: MAX_IDLE_SECONDS * format.fps,
            rejectsUnusableMedia: true,
          },
        );
        await writer.addFrame(surface, frame - firstFrame);
        frame++;
        onProgress(frame / this.frameCount);
      } while (frame < this.frameCount && appState.isActive());
      await writer.finish();
      this.paths.push(path);
      this.encodedFrameCount = frame;
    } catch (error) {
      await writer.abort();
      throw error;
    } finally {
      surfaces.forEach(surface => surface.dispose());
      await this.renderer.closeDecoders();
    }
  }
}
