import type {SkSurface} from '@shopify/react-native-skia';
import type {Size} from '@/engine/geometry/rect';

export const BYTES_PER_PIXEL = 4;

interface PooledSurface extends Size {
  surface: SkSurface;
  isLeased: boolean;
}

/** Scratch surfaces, reused by exact size. A leased surface holds stale pixels. */
export class SurfacePool {
  /** Least recently leased first. */
  private entries: PooledSurface[] = [];

  constructor(private readonly createSurface: (size: Size) => SkSurface) {}

  leaseSurface({width, height}: Size): SkSurface {
    const index = this.entries.findIndex(
      entry =>
        !entry.isLeased && entry.width === width && entry.height === height,
    );
    const surface =
      index < 0
        ? this.createSurface({width, height})
        : this.entries.splice(index, 1)[0].surface;
    this.entries.push({surface, width, height, isLeased: true});
    return surface;
  }

  returnSurface(surface: SkSurface): void {
    for (const entry of this.entries) {
      if (entry.surface === surface) {
        entry.isLeased = false;
      }
    }
  }

  getByteCount(): number {
    return this.entries.reduce(
      (sum, entry) => sum + entry.width * entry.height * BYTES_PER_PIXEL,
      0,
    );
  }

  trimToBytes(maxBytes: number): void {
    while (this.getByteCount() > maxBytes) {
      const index = this.entries.findIndex(entry => !entry.isLeased);
      if (index < 0) {
        return;
      }
      this.entries.splice(index, 1)[0].surface.dispose();
    }
  }
}
