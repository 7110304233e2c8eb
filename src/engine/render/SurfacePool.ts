import type {SkSurface} from '@shopify/react-native-skia';
import type {Size} from '@/engine/geometry/rect';

export const BYTES_PER_PIXEL = 4;

interface PooledSurface extends Size {
  surface: SkSurface;
  isLeased: boolean;
  /** The number of trims since it was returned. */
  idleTrimCount: number;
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
    this.entries.push({
      surface,
      width,
      height,
      isLeased: true,
      idleTrimCount: 0,
    });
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

  /** Also frees the surfaces that have gone unused for more than `maxIdleTrimCount` earlier trims. */
  trimToBytes(maxBytes: number, maxIdleTrimCount = Infinity): void {
    let excessBytes = this.getByteCount() - maxBytes;
    this.entries = this.entries.filter(entry => {
      if (
        entry.isLeased ||
        (excessBytes <= 0 && entry.idleTrimCount++ <= maxIdleTrimCount)
      ) {
        return true;
      }
      excessBytes -= entry.width * entry.height * BYTES_PER_PIXEL;
      entry.surface.dispose();
      return false;
    });
  }
}
