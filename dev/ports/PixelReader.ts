import type {SkSurface} from '@shopify/react-native-skia';
import {JsiSkSurface} from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';
import type {ImageInfo, MallocObj, Surface} from 'canvaskit-wasm';
import {BYTES_PER_PIXEL} from '@/engine/render/SurfacePool';
import {PortError} from '@/services/ports/PortError';

export function createImageInfo(width: number, height: number): ImageInfo {
  return {
    width,
    height,
    colorType: CanvasKit.ColorType.RGBA_8888,
    alphaType: CanvasKit.AlphaType.Premul,
    colorSpace: CanvasKit.ColorSpace.SRGB,
  };
}

/** Reads surfaces into one reused block of WebAssembly memory, which saves two copies of each frame. */
export class PixelReader {
  private block: MallocObj | null = null;

  readSurface(surface: SkSurface): void {
    const info = createImageInfo(surface.width(), surface.height());
    const byteCount = info.width * info.height * BYTES_PER_PIXEL;
    if (this.block?.length !== byteCount) {
      this.dispose();
      this.block = CanvasKit.Malloc(Uint8Array, byteCount);
    }
    if (
      !JsiSkSurface.fromValue<Surface>(surface)
        .getCanvas()
        .readPixels(0, 0, info, this.block)
    ) {
      throw new PortError(
        'failed',
        `readPixels failed for a ${info.width}×${info.height} surface`,
      );
    }
  }

  /** The RGBA of the last surface read. The view is valid until the next Skia call, which may grow the memory. */
  getBytes(): Uint8Array {
    return this.block!.toTypedArray() as Uint8Array;
  }

  dispose(): void {
    if (this.block) {
      CanvasKit.Free(this.block);
    }
    this.block = null;
  }
}
