import type {SkSurface} from '@shopify/react-native-skia';
import type {Size} from '@/engine/geometry/rect';
import type {GpuPort, Viewport} from '@/services/ports/graphics';
import {TaskQueue} from '@/utils/TaskQueue';

/** A viewport may still read the last two surfaces that it was given. */
const SURFACE_COUNT = 3;

/** A viewport with the surfaces that it shows in turn. */
export class SwapChain {
  readonly viewport: Viewport;
  private readonly queue = new TaskQueue();
  private readonly surfaces: SkSurface[] = [];
  private nextIndex = 0;

  constructor(private readonly gpu: GpuPort) {
    this.viewport = gpu.createViewport();
  }

  /** Runs `draw` on a surface that is not on screen, then shows it. `draw` must cover it opaquely. */
  drawAndPresent(
    size: Size,
    draw: (surface: SkSurface) => Promise<void>,
  ): Promise<void> {
    return this.queue.runTask(async () => {
      let surface: SkSurface | undefined = this.surfaces[this.nextIndex];
      if (
        !surface ||
        surface.width() !== size.width ||
        surface.height() !== size.height
      ) {
        const resized = this.gpu.createSurface(size);
        surface?.dispose();
        surface = resized;
        this.surfaces[this.nextIndex] = resized;
      }
      await draw(surface);
      await this.viewport.presentSurface(surface);
      this.nextIndex = (this.nextIndex + 1) % SURFACE_COUNT;
    });
  }

  dispose(): Promise<void> {
    return this.queue.runTask(async () => {
      await this.viewport.dispose();
      this.surfaces.splice(0).forEach(surface => surface.dispose());
    });
  }
}
