import type {SkSurface} from '@shopify/react-native-skia';
import {JsiSkApi} from '@shopify/react-native-skia/lib/module/skia/web';
import {JsiSkSurface} from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';
import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import canvasKitWasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import type {CSSProperties} from 'react';
import {AlphaType, ColorType} from '@/engine/render/skiaEnums';
import type {GpuPort, Viewport} from '@/services/ports/graphics';
import {PortError} from '@/services/ports/PortError';

const CANVAS_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  pointerEvents: 'none',
};

export function readSurfacePixels(surface: SkSurface): ImageData {
  const size = {width: surface.width(), height: surface.height()};
  const pixels = surface.getCanvas().readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  });
  if (!pixels) {
    throw new PortError(
      'failed',
      `readPixels failed for a ${size.width}×${size.height} surface`,
    );
  }
  return new ImageData(
    new Uint8ClampedArray(pixels.buffer as ArrayBuffer),
    size.width,
    size.height,
  );
}

/** Each viewport is an sRGB 2D canvas, so the page needs one WebGL context however many there are. */
function createViewport(): Viewport {
  let canvas: HTMLCanvasElement | null = null;
  let pixels: ImageData | null = null;

  function paintCanvas(): void {
    if (canvas && pixels) {
      canvas.width = pixels.width;
      canvas.height = pixels.height;
      canvas
        .getContext('2d', {willReadFrequently: true})
        ?.putImageData(pixels, 0, 0);
    }
  }

  function attachCanvas(element: HTMLCanvasElement | null): void {
    canvas = element;
    paintCanvas();
  }

  return {
    View: () => <canvas ref={attachCanvas} style={CANVAS_STYLE} />,
    async presentSurface(surface) {
      pixels = readSurfacePixels(surface);
      paintCanvas();
      // Yields to input and painting, as the hop to the UI thread does on the phone.
      await new Promise(resolve => setTimeout(resolve));
    },
    async dispose() {
      pixels = null;
    },
  };
}

export async function createGpu(): Promise<GpuPort> {
  await LoadSkiaWeb({locateFile: () => canvasKitWasmUrl});
  const context = CanvasKit.MakeWebGLContext(
    CanvasKit.GetWebGLContext(new OffscreenCanvas(1, 1)),
  );
  if (!context) {
    throw new PortError('failed', 'WebGL 2 is unavailable');
  }
  return {
    skia: JsiSkApi(CanvasKit),
    createViewport,
    createSurface({width, height}) {
      const surface = CanvasKit.MakeRenderTarget(context, width, height);
      if (!surface) {
        throw new PortError(
          'failed',
          `MakeRenderTarget failed for ${width}×${height}`,
        );
      }
      return new JsiSkSurface(CanvasKit, surface);
    },
  };
}
